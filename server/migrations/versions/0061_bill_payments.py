"""Add payments of bills, top-ups and donations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0061"
down_revision = "0060"


def upgrade() -> None:
    op.create_table(
        "bill_payments",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=True),
        sa.Column("biller_id", sa.String(length=64), nullable=False),
        sa.Column("biller_name", sa.String(length=255), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("kind", sa.String(length=32), nullable=False),
        sa.Column("subscriber_number", sa.String(length=64), nullable=True),
        sa.Column("masked_holder_name", sa.String(length=255), nullable=True),
        sa.Column("bill_id", sa.String(length=64), nullable=True),
        sa.Column("debited_bill_id", sa.String(length=64), nullable=True),
        sa.Column("bill_number", sa.String(length=64), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("is_zakat", sa.Boolean(), nullable=False),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("will_need_approval", sa.Boolean(), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("entry_id", sa.String(length=64), nullable=True),
        sa.Column("approver_id", sa.String(length=64), nullable=True),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("debited_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_bill_payments_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_bill_payments_approver_id")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_bill_payments_card_id")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_bill_payments_customer_id")
        ),
        sa.ForeignKeyConstraint(["maker_id"], ["users.id"], name=op.f("fk_bill_payments_maker_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("debited_bill_id", name=op.f("uq_bill_payments_debited_bill_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_bill_payments_reference")),
        sa.Index("ix_bill_payments_account_id", "account_id"),
        sa.Index("ix_bill_payments_approver_id", "approver_id"),
        sa.Index("ix_bill_payments_bill_id", "bill_id"),
        sa.Index("ix_bill_payments_card_id", "card_id"),
        sa.Index("ix_bill_payments_customer_id_id", "customer_id", "id"),
        sa.Index("ix_bill_payments_maker_id", "maker_id"),
        sa.Index("ix_bill_payments_status_created_at", "status", "created_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
