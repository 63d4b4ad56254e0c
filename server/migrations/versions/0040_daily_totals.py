"""Store the daily totals of the trial balance. The worker fills them from the postings."""

import sqlalchemy as sa
from alembic import op

revision = "0040"
down_revision = "0039"


def upgrade() -> None:
    op.create_table(
        "daily_totals",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("is_customer_total", sa.Boolean(), nullable=False),
        sa.Column("ledger_account", sa.String(length=64), nullable=False),
        sa.Column("currency", sa.String(length=32), nullable=False),
        sa.Column("debit_total", sa.Numeric(28, 2), nullable=False),
        sa.Column("credit_total", sa.Numeric(28, 2), nullable=False),
        sa.PrimaryKeyConstraint("day", "is_customer_total", "ledger_account", "currency"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "aggregation_cursors",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("last_posting_id", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
