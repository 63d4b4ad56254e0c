"""Create the tables of rates."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "current_rates",
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("buy", sa.Numeric(20, 6), nullable=False),
        sa.Column("sell", sa.Numeric(20, 6), nullable=False),
        sa.Column("quoted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("currency"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "rate_samples",
        sa.Column("chart_range", sa.String(32), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("period_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("buy", sa.Numeric(20, 6), nullable=False),
        sa.Column("sell", sa.Numeric(20, 6), nullable=False),
        sa.Column("quoted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("chart_range", "currency", "period_start"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "rate_alerts",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("direction", sa.String(32), nullable=False),
        sa.Column("price", sa.Numeric(20, 6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rate_alerts_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_rate_alerts_currency_direction_price", "currency", "direction", "price"),
        sa.Index("ix_rate_alerts_user_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
