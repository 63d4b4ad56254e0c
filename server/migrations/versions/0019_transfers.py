"""Create the tables of transfers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "daily_transfer_limits",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "incoming_payments",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("from_iban", sa.String(length=64), nullable=False),
        sa.Column("from_name", sa.String(length=255), nullable=False),
        sa.Column("to_iban", sa.String(length=64), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("description", sa.String(length=255), nullable=False),
        sa.Column("reject_reason", sa.String(32), nullable=True),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_incoming_payments_reference")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "transfers",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("from_account_id", sa.String(length=64), nullable=False),
        sa.Column("from_iban", sa.String(length=64), nullable=False),
        sa.Column("from_name", sa.String(length=255), nullable=False),
        sa.Column("to_account_id", sa.String(length=64), nullable=True),
        sa.Column("to_iban", sa.String(length=64), nullable=False),
        sa.Column("to_name", sa.String(length=255), nullable=False),
        sa.Column("easy_address", sa.String(length=255), nullable=True),
        sa.Column("is_own_account", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("fee", sa.Numeric(20, 2), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("description", sa.String(length=255), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("execution_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("approver_id", sa.String(length=64), nullable=True),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("hold_id", sa.String(length=64), nullable=True),
        sa.Column("entry_id", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_transfers_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_transfers_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_account_id"], ["accounts.id"], name=op.f("fk_transfers_from_account_id")
        ),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_transfers_hold_id")),
        sa.ForeignKeyConstraint(["maker_id"], ["users.id"], name=op.f("fk_transfers_maker_id")),
        sa.ForeignKeyConstraint(
            ["to_account_id"], ["accounts.id"], name=op.f("fk_transfers_to_account_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_transfers_reference")),
        sa.Index("ix_transfers_customer_id", "customer_id"),
        sa.Index("ix_transfers_customer_id_execution_date", "customer_id", "execution_date"),
        sa.Index("ix_transfers_from_account_id_status", "from_account_id", "status"),
        sa.Index("ix_transfers_status_execution_date", "status", "execution_date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
