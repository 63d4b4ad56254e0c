"""Add card orders and applications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0055"
down_revision = "0054"


def upgrade() -> None:
    op.create_table(
        "card_applications",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=True),
        sa.Column("holder_name", sa.String(length=255), nullable=False),
        sa.Column("requested_limit", sa.Numeric(20, 2), nullable=False),
        sa.Column("monthly_income", sa.Numeric(20, 2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("verified_income", sa.Numeric(20, 2), nullable=True),
        sa.Column("approved_limit", sa.Numeric(20, 2), nullable=True),
        sa.Column("rejection_reason", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_card_applications_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_card_applications_customer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_index(
        op.f("ix_card_applications_card_id"), "card_applications", ["card_id"], unique=False
    )
    op.create_index(
        op.f("ix_card_applications_customer_id"), "card_applications", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_card_applications_status_id"), "card_applications", ["status", "id"], unique=False
    )
    op.create_table(
        "card_orders",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("holder_name", sa.String(length=255), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("address", sa.String(length=255), nullable=True),
        sa.Column("card_token", sa.String(length=64), nullable=True),
        sa.Column("last_four_digits", sa.String(length=64), nullable=False),
        sa.Column("last_six_digits_hash", sa.String(length=64), nullable=False),
        sa.Column("expiry_month", sa.Integer(), nullable=False),
        sa.Column("expiry_year", sa.Integer(), nullable=False),
        sa.Column("replaced_card_token", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_card_orders_account_id")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_orders_card_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_card_orders_customer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("card_token", name=op.f("uq_card_orders_card_token")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_index(op.f("ix_card_orders_account_id"), "card_orders", ["account_id"], unique=False)
    op.create_index(op.f("ix_card_orders_card_id"), "card_orders", ["card_id"], unique=False)
    op.create_index(
        op.f("ix_card_orders_customer_id"), "card_orders", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_card_orders_replaced_card_token"),
        "card_orders",
        ["replaced_card_token"],
        unique=False,
    )
    op.create_index(op.f("ix_card_orders_status"), "card_orders", ["status"], unique=False)
