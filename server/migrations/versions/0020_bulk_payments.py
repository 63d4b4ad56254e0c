"""Create the tables of bulk payments."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "bulk_payments",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("payment_count", sa.Integer(), nullable=False),
        sa.Column("invalid_count", sa.Integer(), nullable=False),
        sa.Column("repeated_count", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("fee", sa.Numeric(20, 2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("processed_count", sa.Integer(), nullable=False),
        sa.Column("hold_id", sa.String(length=64), nullable=True),
        sa.Column("approver_id", sa.String(length=64), nullable=True),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_bulk_payments_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_bulk_payments_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bulk_payments_customer_id")
        ),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_bulk_payments_hold_id")),
        sa.ForeignKeyConstraint(["maker_id"], ["users.id"], name=op.f("fk_bulk_payments_maker_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_bulk_payments_reference")),
        sa.Index("ix_bulk_payments_customer_id_id", "customer_id", "id"),
        sa.Index("ix_bulk_payments_status_created_at", "status", "created_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "bulk_payment_rows",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("bulk_payment_id", sa.String(length=64), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("iban", sa.String(length=64), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=True),
        sa.Column("description", sa.String(length=255), nullable=False),
        sa.Column("fee", sa.Numeric(20, 2), nullable=False),
        sa.Column("problem", sa.String(32), nullable=True),
        sa.Column("repeated_row_number", sa.Integer(), nullable=True),
        sa.Column("transfer_id", sa.String(length=64), nullable=True),
        sa.ForeignKeyConstraint(
            ["bulk_payment_id"],
            ["bulk_payments.id"],
            name=op.f("fk_bulk_payment_rows_bulk_payment_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["transfers.id"], name=op.f("fk_bulk_payment_rows_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "bulk_payment_id", "number", name=op.f("uq_bulk_payment_rows_bulk_payment_id_number")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
