"""Give cards a status, a statement cycle and virtual cards.

An existing card is active, and its cut-off day is the day of the month on which it was issued.
"""

import sqlalchemy as sa
from alembic import op

revision = "0052"
down_revision = "0051"


def upgrade() -> None:
    op.add_column(
        "cards", sa.Column("status", sa.String(32), nullable=False, server_default="active")
    )
    op.add_column("cards", sa.Column("primary_card_id", sa.String(length=64), nullable=True))
    op.add_column("cards", sa.Column("name", sa.String(length=255), nullable=True))
    op.add_column("cards", sa.Column("monthly_spending_limit", sa.Numeric(20, 2), nullable=True))
    op.add_column(
        "cards",
        sa.Column("over_limit_amount", sa.Numeric(20, 2), nullable=False, server_default="0"),
    )
    op.add_column(
        "cards", sa.Column("cut_off_day", sa.Integer(), nullable=False, server_default="1")
    )
    op.add_column("cards", sa.Column("period_start_date", sa.Date(), nullable=True))
    op.add_column("cards", sa.Column("next_cut_off_date", sa.Date(), nullable=True))
    op.create_index(
        op.f("ix_cards_expiry_year_expiry_month"),
        "cards",
        ["expiry_year", "expiry_month"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cards_kind_next_cut_off_date"),
        "cards",
        ["kind", "next_cut_off_date"],
        unique=False,
    )
    op.create_index(op.f("ix_cards_primary_card_id"), "cards", ["primary_card_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_cards_primary_card_id"), "cards", "cards", ["primary_card_id"], ["id"]
    )
    fill_new_columns()


def fill_new_columns() -> None:
    op.execute("UPDATE cards SET cut_off_day = LEAST(DAY(created_at + INTERVAL 3 HOUR), 28)")
