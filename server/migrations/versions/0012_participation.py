"""Create the tables of participation."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "pool_unit_values",
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("value", sa.Numeric(20, 6), nullable=False),
        sa.PrimaryKeyConstraint("currency", "term_months", "day"),
        sa.Index("ix_pool_unit_values_day", "day"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "participations",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("customer_id", sa.String(length=64), nullable=False),
        sa.Column("maker_id", sa.String(length=64), nullable=False),
        sa.Column("from_account_id", sa.String(length=64), nullable=False),
        sa.Column("branch_id", sa.String(length=64), nullable=True),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("term_months", sa.Integer(), nullable=False),
        sa.Column("opening_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=True),
        sa.Column("to_account_id", sa.String(length=64), nullable=True),
        sa.Column("payout_amount", sa.Numeric(20, 2), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_participations_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["locations.id"], name=op.f("fk_participations_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_participations_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_account_id"], ["accounts.id"], name=op.f("fk_participations_from_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["maker_id"], ["users.id"], name=op.f("fk_participations_maker_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_account_id"], ["accounts.id"], name=op.f("fk_participations_to_account_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("account_id", name=op.f("uq_participations_account_id")),
        sa.Index("ix_participations_customer_id", "customer_id"),
        sa.Index("ix_participations_status_created_at", "status", "created_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "participation_terms",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("participation_id", sa.String(length=64), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("maturity_date", sa.Date(), nullable=False),
        sa.Column("principal", sa.Numeric(20, 2), nullable=False),
        sa.Column("sharing_ratio", sa.Numeric(20, 6), nullable=False),
        sa.Column("withholding_rate", sa.Numeric(20, 6), nullable=False),
        sa.Column("opening_unit_value", sa.Numeric(20, 6), nullable=False),
        sa.Column("units", sa.Numeric(32, 8), nullable=False),
        sa.Column("closing_date", sa.Date(), nullable=True),
        sa.Column("closing_unit_value", sa.Numeric(20, 6), nullable=True),
        sa.Column("gross_profit", sa.Numeric(20, 2), nullable=False),
        sa.Column("withholding", sa.Numeric(20, 2), nullable=False),
        sa.ForeignKeyConstraint(
            ["participation_id"],
            ["participations.id"],
            name=op.f("fk_participation_terms_participation_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "participation_id",
            "start_date",
            name=op.f("uq_participation_terms_participation_id_start_date"),
        ),
        sa.Index("ix_participation_terms_participation_id_id", "participation_id", "id"),
        sa.Index("ix_participation_terms_participation_id_status", "participation_id", "status"),
        sa.Index("ix_participation_terms_status_maturity_date", "status", "maturity_date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
