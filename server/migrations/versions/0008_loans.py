"""Create the tables of loans."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "loans",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("paid_installment_count", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("product", sa.String(32), nullable=False),
        sa.Column("is_commercial", sa.Boolean(), nullable=False),
        sa.Column("seller_name", sa.String(length=255), nullable=False),
        sa.Column("principal", sa.Numeric(20, 2), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column("monthly_profit_rate", sa.Numeric(20, 6), nullable=False),
        sa.Column("kkdf_rate", sa.Numeric(20, 6), nullable=False),
        sa.Column("bsmv_rate", sa.Numeric(20, 6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_loans_customer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_loans_reference")),
        sa.Index("ix_loans_customer_id", "customer_id"),
        sa.Index("ix_loans_customer_id_status", "customer_id", "status"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "loan_installments",
        sa.Column("loan_id", sa.String(length=64), nullable=False),
        sa.Column("number", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("principal", sa.Numeric(20, 2), nullable=False),
        sa.Column("profit", sa.Numeric(20, 2), nullable=False),
        sa.Column("kkdf", sa.Numeric(20, 2), nullable=False),
        sa.Column("bsmv", sa.Numeric(20, 2), nullable=False),
        sa.Column("remaining", sa.Numeric(20, 2), nullable=False),
        sa.ForeignKeyConstraint(
            ["loan_id"], ["loans.id"], name=op.f("fk_loan_installments_loan_id")
        ),
        sa.PrimaryKeyConstraint("loan_id", "number"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "loan_repayments",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("loan_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("first_installment_number", sa.Integer(), nullable=False),
        sa.Column("installment_count", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("principal", sa.Numeric(20, 2), nullable=False),
        sa.Column("profit", sa.Numeric(20, 2), nullable=False),
        sa.Column("tax", sa.Numeric(20, 2), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("approver_id", sa.String(length=64), nullable=True),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_loan_repayments_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_loan_repayments_approver_id")
        ),
        sa.ForeignKeyConstraint(["loan_id"], ["loans.id"], name=op.f("fk_loan_repayments_loan_id")),
        sa.ForeignKeyConstraint(
            ["maker_id"], ["users.id"], name=op.f("fk_loan_repayments_maker_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_loan_repayments_reference")),
        sa.Index("ix_loan_repayments_loan_id_id", "loan_id", "id"),
        sa.Index("ix_loan_repayments_loan_id_status", "loan_id", "status"),
        sa.Index("ix_loan_repayments_status_created_at", "status", "created_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
