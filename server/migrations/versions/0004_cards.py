"""Create the tables of cards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "cards",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("holder_name", sa.String(length=255), nullable=False),
        sa.Column("card_token", sa.String(length=64), nullable=False),
        sa.Column("last_four_digits", sa.String(length=64), nullable=False),
        sa.Column("last_six_digits_hash", sa.String(length=64), nullable=False),
        sa.Column("expiry_month", sa.Integer(), nullable=False),
        sa.Column("expiry_year", sa.Integer(), nullable=False),
        sa.Column("is_frozen", sa.Boolean(), nullable=False),
        sa.Column("is_online_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_abroad_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_contactless_enabled", sa.Boolean(), nullable=False),
        sa.Column("reward_points", sa.Numeric(20, 2), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_cards_account_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_cards_customer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("card_token", name=op.f("uq_cards_card_token")),
        sa.Index("ix_cards_account_id", "account_id"),
        sa.Index("ix_cards_customer_id", "customer_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
