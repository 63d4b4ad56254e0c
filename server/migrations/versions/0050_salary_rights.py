"""Marks a payroll's transfers, and the users who may see salaries."""

import sqlalchemy as sa
from alembic import op

revision = "0050"
down_revision = "0049"


def upgrade() -> None:
    op.add_column(
        "transfers", sa.Column("is_payroll", sa.Boolean(), server_default="0", nullable=False)
    )
    op.add_column(
        "users", sa.Column("can_view_salaries", sa.Boolean(), server_default="0", nullable=False)
    )
