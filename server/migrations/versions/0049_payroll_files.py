"""Bulk payments gain a payroll mark, a payment date, edits and a report of how they were read."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0049"
down_revision = "0048"


def upgrade() -> None:
    op.add_column(
        "bulk_payments", sa.Column("is_payroll", sa.Boolean(), server_default="0", nullable=False)
    )
    op.add_column(
        "bulk_payments",
        sa.Column("is_awaiting_funds", sa.Boolean(), server_default="0", nullable=False),
    )
    op.add_column("bulk_payments", sa.Column("payment_date", sa.Date(), nullable=True))
    op.add_column("bulk_payments", sa.Column("reading", sa.JSON(), nullable=True))
    op.add_column(
        "bulk_payments", sa.Column("edit_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column("bulk_payments", sa.Column("edited_at", mysql.DATETIME(fsp=6), nullable=True))
    op.create_index(
        "ix_bulk_payments_customer_id_amount_created_at",
        "bulk_payments",
        ["customer_id", "amount", "created_at"],
    )
