"""Create the tables of scheduled transfers."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "scheduled_transfers",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("from_account_id", sa.String(length=64), nullable=False),
        sa.Column("to_iban", sa.String(length=64), nullable=False),
        sa.Column("to_name", sa.String(length=255), nullable=False),
        sa.Column("easy_address", sa.String(length=255), nullable=True),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("estimated_fee", sa.Numeric(20, 2), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=True),
        sa.Column("description", sa.String(length=255), nullable=False),
        sa.Column("frequency", sa.String(32), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_scheduled_transfers_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_account_id"],
            ["accounts.id"],
            name=op.f("fk_scheduled_transfers_from_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["maker_id"], ["users.id"], name=op.f("fk_scheduled_transfers_maker_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_scheduled_transfers_customer_id_id", "customer_id", "id"),
        sa.Index("ix_scheduled_transfers_customer_id_status", "customer_id", "status"),
        sa.Index("ix_scheduled_transfers_status_next_date", "status", "next_date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "scheduled_runs",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("schedule_id", sa.String(length=64), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("transfer_id", sa.String(length=64), nullable=True),
        sa.Column("error_code", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["scheduled_transfers.id"], name=op.f("fk_scheduled_runs_schedule_id")
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["transfers.id"], name=op.f("fk_scheduled_runs_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "schedule_id", "due_date", name=op.f("uq_scheduled_runs_schedule_id_due_date")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
