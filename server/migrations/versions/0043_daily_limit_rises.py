"""Add a pending rise of the daily limit, and exempt running schedules from its new default."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0043"
down_revision = "0042"


def upgrade() -> None:
    op.add_column("daily_transfer_limits", sa.Column("pending_amount", sa.Numeric(20, 2)))
    op.add_column("daily_transfer_limits", sa.Column("pending_effective_at", mysql.DATETIME(fsp=6)))
    op.add_column(
        "scheduled_transfers",
        sa.Column("is_exempt_from_default_limit", sa.Boolean(), nullable=False, server_default="0"),
    )
    op.execute(
        "UPDATE scheduled_transfers SET is_exempt_from_default_limit = 1 WHERE status = 'active'"
    )
