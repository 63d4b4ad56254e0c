"""Remembers the columns that a company picked for a payment file's headings."""

import sqlalchemy as sa
from alembic import op

revision = "0051"
down_revision = "0050"


def upgrade() -> None:
    op.create_table(
        "column_choices",
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("headings_hash", sa.String(length=64), nullable=False),
        sa.Column("column_indexes", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name="fk_column_choices_customer_id"
        ),
        sa.PrimaryKeyConstraint("customer_id", "headings_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
