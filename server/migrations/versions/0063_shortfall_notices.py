"""Record when each user's coming shortfalls were checked, and which were announced."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0063"
down_revision = "0062"


def upgrade() -> None:
    op.create_table(
        "shortfall_checks",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("checked_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("announced_dates", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
