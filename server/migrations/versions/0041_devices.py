"""Add the active phone, and the sessions and challenges that belong to it."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0041"
down_revision = "0040"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("public_key", sa.String(length=255), nullable=False),
        sa.Column("activated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("user_id", name=op.f("uq_devices_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.add_column("user_sessions", sa.Column("device_id", sa.String(length=64), nullable=True))
    op.add_column("challenges", sa.Column("device_id", sa.String(length=64), nullable=True))
    op.add_column("challenges", sa.Column("signing_text", sa.Text(), nullable=True))
    op.alter_column("challenges", "code_hash", existing_type=sa.String(length=64), nullable=True)
