"""Create the tables of saving orders."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0062"
down_revision = "0061"


def upgrade() -> None:
    op.create_table(
        "saving_orders",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("customer_id", sa.String(64), sa.ForeignKey("customers.id"), nullable=False),
        sa.Column("maker_id", sa.String(64), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("from_account_id", sa.String(64), sa.ForeignKey("accounts.id"), nullable=False),
        sa.Column("to_account_id", sa.String(64), sa.ForeignKey("accounts.id"), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=True),
        sa.Column("quantity", sa.Numeric(20, 2), nullable=True),
        sa.Column("max_price", sa.Numeric(20, 6), nullable=True),
        sa.Column("name", sa.String(255), nullable=False),
        sa.Column("goal_quantity", sa.Numeric(20, 2), nullable=True),
        sa.Column("frequency", sa.String(32), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Index("ix_saving_orders_customer_id_id", "customer_id", "id"),
        sa.Index("ix_saving_orders_customer_id_status", "customer_id", "status"),
        sa.Index("ix_saving_orders_status_next_date", "status", "next_date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "saving_runs",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("order_id", sa.String(64), sa.ForeignKey("saving_orders.id"), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("trade_id", sa.String(64), sa.ForeignKey("fx_trades.id"), nullable=True),
        sa.Column("error_code", sa.String(64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.UniqueConstraint("order_id", "due_date", name=op.f("uq_saving_runs_order_id_due_date")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
