"""Create the tables of financing."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "financing_applications",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("applicant_id", sa.String(length=64), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("price", sa.Numeric(20, 2), nullable=False),
        sa.Column("seller_iban", sa.String(length=64), nullable=False),
        sa.Column("monthly_income", sa.Numeric(20, 2), nullable=False),
        sa.Column("installment_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("total_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("reject_reason", sa.String(length=255), nullable=True),
        sa.Column("review_started_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("offer_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("accepted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("loan_id", sa.String(length=64), nullable=True),
        sa.Column("transfer_id", sa.String(length=64), nullable=True),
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
            ["applicant_id"], ["users.id"], name=op.f("fk_financing_applications_applicant_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_financing_applications_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["loan_id"], ["loans.id"], name=op.f("fk_financing_applications_loan_id")
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["transfers.id"], name=op.f("fk_financing_applications_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_financing_applications_reference")),
        sa.Index("ix_financing_applications_customer_id", "customer_id"),
        sa.Index("ix_financing_applications_customer_id_status", "customer_id", "status"),
        sa.Index("ix_financing_applications_status_id", "status", "id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
