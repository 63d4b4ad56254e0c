"""Add a repayment's kind, its rebate and the rebate's working."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0057"
down_revision = "0056"


def upgrade() -> None:
    columns: list[sa.Column[Any]] = [
        sa.Column("kind", sa.String(32), nullable=False, server_default="installments"),
        sa.Column("rebate", sa.Numeric(20, 2), nullable=False, server_default="0"),
        sa.Column("due_amount", sa.Numeric(20, 2), nullable=False, server_default="0"),
        sa.Column("elapsed_day_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("period_day_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("priced_on", sa.Date(), nullable=True),
    ]
    for column in columns:
        op.add_column("loan_repayments", column)
