"""Let the daily ledger check start where the last one ended."""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"


def upgrade() -> None:
    op.add_column("ledger_checks", sa.Column("checked_posting_id", sa.BigInteger()))
