"""Create the tables of cards."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0005"
down_revision = "0004"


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
    op.create_table(
        "card_debt_payments",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=False),
        sa.Column("from_account_id", sa.String(length=64), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_card_debt_payments_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_account_id"], ["accounts.id"], name=op.f("fk_card_debt_payments_from_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_card_debt_payments_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_card_debt_payments_reference")),
        sa.Index("ix_card_debt_payments_card_id", "card_id"),
        sa.Index("ix_card_debt_payments_from_account_id", "from_account_id"),
        sa.Index("ix_card_debt_payments_status_created_at", "status", "created_at"),
        sa.Index("ix_card_debt_payments_user_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "card_transactions",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("core_reference", sa.String(length=64), nullable=True),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("merchant_name", sa.String(length=255), nullable=False),
        sa.Column("category", sa.String(32), nullable=True),
        sa.Column("channel", sa.String(32), nullable=True),
        sa.Column("installment_count", sa.Integer(), nullable=False),
        sa.Column("reward_points", sa.Numeric(20, 2), nullable=False),
        sa.Column("refunded_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("bank_account", sa.String(32), nullable=True),
        sa.Column("decline_reason", sa.String(32), nullable=True),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_card_transactions_card_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("core_reference", name=op.f("uq_card_transactions_core_reference")),
        sa.Index("ix_card_transactions_card_id_id", "card_id", "id"),
        sa.Index("ix_card_transactions_card_id_month_id", "card_id", "month", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "card_installments",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=False),
        sa.Column("purchase_id", sa.String(length=64), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_card_installments_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["card_transactions.id"], name=op.f("fk_card_installments_purchase_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_card_installments_card_id_due_date", "card_id", "due_date"),
        sa.Index("ix_card_installments_purchase_id", "purchase_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
