"""Add a user's security period, and the outflows that it and the cash limit count."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0042"
down_revision = "0041"


def upgrade() -> None:
    op.add_column("users", sa.Column("security_period_reason", sa.String(length=32), nullable=True))
    for name in ("security_period_started_at", "security_period_ends_at"):
        op.add_column("users", sa.Column(name, mysql.DATETIME(fsp=6), nullable=True))
    op.create_table(
        "outflows",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=True),
        sa.Column("is_cash", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("try_value", sa.Numeric(20, 2), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_outflows_customer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_outflows_created_at", "created_at"),
        sa.Index("ix_outflows_customer_id_created_at", "customer_id", "created_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "outflow_locks",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
