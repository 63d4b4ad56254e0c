"""Add a loan's remaining principal, closing and automatic collection."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0056"
down_revision = "0055"


def upgrade() -> None:
    columns: list[sa.Column[Any]] = [
        sa.Column("remaining_principal", sa.Numeric(20, 2), nullable=False, server_default="0"),
        sa.Column("next_due_date", sa.Date(), nullable=True),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False, server_default="0"),
        sa.Column("collection_account_id", sa.String(64), nullable=True),
        sa.Column("collection_user_id", sa.String(64), nullable=True),
        sa.Column("reminded_installment_number", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("missed_installment_number", sa.Integer(), nullable=False, server_default="0"),
    ]
    for column in columns:
        op.add_column("loans", column)
    op.create_index("ix_loans_status_next_due_date", "loans", ["status", "next_due_date"])
    op.create_index("ix_loans_collection_account_id", "loans", ["collection_account_id"])
    op.create_foreign_key(
        "fk_loans_collection_account_id", "loans", "accounts", ["collection_account_id"], ["id"]
    )
    op.create_foreign_key(
        "fk_loans_collection_user_id", "loans", "users", ["collection_user_id"], ["id"]
    )
    fill_loan_columns()


def fill_loan_columns() -> None:
    op.execute(
        """
        UPDATE loans
        JOIN loan_installments AS installment
            ON installment.loan_id = loans.id
            AND installment.number = loans.paid_installment_count + 1
        SET loans.remaining_principal = installment.principal + installment.remaining,
            loans.next_due_date = installment.due_date
        WHERE loans.status = 'active'
        """
    )
    op.execute(
        """
        UPDATE loans
        SET closed_at = (SELECT MAX(paid_at) FROM loan_repayments WHERE loan_id = loans.id)
        WHERE status = 'repaid'
        """
    )
