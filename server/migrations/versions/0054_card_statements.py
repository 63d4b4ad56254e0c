"""Add card statements and their automatic payment."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0054"
down_revision = "0053"


def upgrade() -> None:
    op.create_table(
        "card_payment_instructions",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_card_payment_instructions_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_card_payment_instructions_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_index(
        op.f("ix_card_payment_instructions_account_id"),
        "card_payment_instructions",
        ["account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_payment_instructions_user_id"),
        "card_payment_instructions",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "card_statements",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("card_id", sa.String(length=64), nullable=False),
        sa.Column("period_start_date", sa.Date(), nullable=False),
        sa.Column("cut_off_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("next_cut_off_date", sa.Date(), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=False),
        sa.Column("holder_name", sa.String(length=255), nullable=False),
        sa.Column("address", sa.String(length=255), nullable=True),
        sa.Column("last_four_digits", sa.String(length=64), nullable=False),
        sa.Column("credit_limit", sa.Numeric(20, 2), nullable=False),
        sa.Column("opening_debt", sa.Numeric(20, 2), nullable=False),
        sa.Column("charge_total", sa.Numeric(20, 2), nullable=False),
        sa.Column("credit_total", sa.Numeric(20, 2), nullable=False),
        sa.Column("closing_debt", sa.Numeric(20, 2), nullable=False),
        sa.Column("minimum_payment", sa.Numeric(20, 2), nullable=False),
        sa.Column("carried_arrears", sa.Numeric(20, 2), nullable=False),
        sa.Column("carried_arrears_date", sa.Date(), nullable=True),
        sa.Column("carried_missed_count", sa.Integer(), nullable=False),
        sa.Column("paid_amount", sa.Numeric(20, 2), nullable=False),
        sa.Column("minimum_paid_date", sa.Date(), nullable=True),
        sa.Column("is_latest", sa.Boolean(), nullable=False),
        sa.Column("next_reminder_date", sa.Date(), nullable=True),
        sa.Column("has_automatic_payment_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_statements_card_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "card_id", "cut_off_date", name=op.f("uq_card_statements_card_id_cut_off_date")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_index(
        op.f("ix_card_statements_card_id_is_latest"),
        "card_statements",
        ["card_id", "is_latest"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_statements_is_latest_due_date"),
        "card_statements",
        ["is_latest", "due_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_statements_next_reminder_date"),
        "card_statements",
        ["next_reminder_date"],
        unique=False,
    )
    op.create_index(op.f("ix_card_statements_card_id_id"), "card_statements", ["card_id", "id"])
