"""Create the tables of trading."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "fx_trades",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("from_account_id", sa.String(length=64), nullable=False),
        sa.Column("to_account_id", sa.String(length=64), nullable=False),
        sa.Column("from_currency", sa.String(32), nullable=False),
        sa.Column("to_currency", sa.String(32), nullable=False),
        sa.Column("base_currency", sa.String(32), nullable=False),
        sa.Column("buy", sa.Numeric(20, 6), nullable=False),
        sa.Column("sell", sa.Numeric(20, 6), nullable=False),
        sa.Column("from_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("to_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("tax", sa.Numeric(20, 2), nullable=False),
        sa.Column("tax_rate", sa.Numeric(20, 6), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("quoted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["from_account_id"], ["accounts.id"], name=op.f("fk_fx_trades_from_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_account_id"], ["accounts.id"], name=op.f("fk_fx_trades_to_account_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_fx_trades_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_fx_trades_reference")),
        sa.Index("ix_fx_trades_status_expires_at", "status", "expires_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
