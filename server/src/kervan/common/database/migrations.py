from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

ALEMBIC_CONFIG_PATH = Path(__file__).parents[4] / "alembic.ini"


def migrate_database(engine: Engine, revision: str = "head") -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"engine": engine}), revision)
