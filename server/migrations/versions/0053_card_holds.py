"""Store a card transaction's hold, foreign amount and share of a statement."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0053"
down_revision = "0052"


def upgrade() -> None:
    op.create_table(
        "early_card_messages",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("purchase_reference", sa.String(length=64), nullable=False),
        sa.Column("refund_amount", sa.Numeric(20, 2), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_early_card_messages_reference")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_index(
        op.f("ix_early_card_messages_purchase_reference"),
        "early_card_messages",
        ["purchase_reference"],
        unique=False,
    )
    op.add_column(
        "card_transactions", sa.Column("original_amount", sa.Numeric(20, 3), nullable=True)
    )
    op.add_column(
        "card_transactions", sa.Column("original_currency", sa.String(length=64), nullable=True)
    )
    op.add_column(
        "card_transactions", sa.Column("authorized_amount", sa.Numeric(20, 2), nullable=True)
    )
    op.add_column("card_transactions", sa.Column("hold_id", sa.String(length=64), nullable=True))
    op.add_column(
        "card_transactions", sa.Column("hold_expires_at", mysql.DATETIME(fsp=6), nullable=True)
    )
    op.add_column(
        "card_transactions",
        sa.Column("is_captured", sa.Boolean(), nullable=False, server_default="0"),
    )
    op.add_column(
        "card_transactions",
        sa.Column("uncollected_amount", sa.Numeric(20, 2), nullable=False, server_default="0"),
    )
    op.add_column("card_transactions", sa.Column("dispute_status", sa.String(32), nullable=True))
    op.add_column(
        "card_transactions", sa.Column("dispute_case_id", sa.String(length=64), nullable=True)
    )
    op.add_column(
        "card_transactions",
        sa.Column("billed_amount", sa.Numeric(20, 2), nullable=False, server_default="0"),
    )
    op.add_column("card_transactions", sa.Column("billing_date", sa.Date(), nullable=True))
    op.add_column("card_transactions", sa.Column("purchase_date", sa.Date(), nullable=True))
    op.create_index(
        op.f("ix_card_transactions_card_id_billing_date"),
        "card_transactions",
        ["card_id", "billing_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_transactions_hold_expires_at"),
        "card_transactions",
        ["hold_expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_transactions_uncollected_amount"),
        "card_transactions",
        ["uncollected_amount"],
        unique=False,
    )
    fill_new_columns()


def fill_new_columns() -> None:
    op.execute(
        "UPDATE card_transactions record JOIN cards card ON card.id = record.card_id"
        " SET record.billing_date = DATE(record.created_at + INTERVAL 3 HOUR),"
        " record.billed_amount = CASE"
        " WHEN record.kind <> 'purchase' THEN -record.amount"
        " WHEN record.installment_count = 1 THEN record.amount ELSE 0 END"
        " WHERE card.kind = 'credit' AND record.kind <> 'declined'"
    )
