"""Reserved."""

revision = "0069"
down_revision = "0068"


def upgrade() -> None:
    pass
