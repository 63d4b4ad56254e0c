"""Add saved subscriber numbers, their open bills and their automatic payments."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0060"
down_revision = "0059"


def upgrade() -> None:
    op.create_table(
        "bill_subscriptions",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("biller_id", sa.String(length=64), nullable=False),
        sa.Column("biller_name", sa.String(length=255), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("subscriber_number", sa.String(length=64), nullable=False),
        sa.Column("masked_holder_name", sa.String(length=255), nullable=False),
        sa.Column("checked_date", sa.Date(), nullable=True),
        sa.Column("next_check_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bill_subscriptions_customer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "customer_id",
            "biller_id",
            "subscriber_number",
            name=op.f("uq_bill_subscriptions_customer_id_biller_id_subscriber_number"),
        ),
        sa.Index("ix_bill_subscriptions_next_check_at", "next_check_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "bill_instructions",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("cap", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_bill_instructions_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["maker_id"], ["users.id"], name=op.f("fk_bill_instructions_maker_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_bill_instructions_account_id", "account_id"),
        sa.Index("ix_bill_instructions_maker_id", "maker_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "bills",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("subscription_id", sa.String(length=64), nullable=False),
        sa.Column("bill_number", sa.String(length=64), nullable=False),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("is_reminded", sa.Boolean(), nullable=False),
        sa.Column("error_code", sa.String(length=64), nullable=True),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["bill_subscriptions.id"], name=op.f("fk_bills_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_bills_due_date", "due_date"),
        sa.Index("ix_bills_subscription_id", "subscription_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
