"""Create the tables of qr."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "qr_sessions",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("reference", sa.String(length=64), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("payload", sa.String(length=1024), nullable=False),
        sa.Column("terminal_id", sa.String(length=64), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("city", sa.String(length=255), nullable=True),
        sa.Column("category", sa.String(32), nullable=True),
        sa.Column("to_iban", sa.String(length=64), nullable=True),
        sa.Column("accepts_deposit", sa.Boolean(), nullable=False),
        sa.Column("is_single_use", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=True),
        sa.Column("account_id", sa.String(length=64), nullable=True),
        sa.Column("hold_id", sa.String(length=64), nullable=True),
        sa.Column("card_id", sa.String(length=64), nullable=True),
        sa.Column("purchase_id", sa.String(length=64), nullable=True),
        sa.Column("paid_payload_hash", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_qr_sessions_account_id")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_qr_sessions_card_id")),
        sa.ForeignKeyConstraint(["hold_id"], ["holds.id"], name=op.f("fk_qr_sessions_hold_id")),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["card_transactions.id"], name=op.f("fk_qr_sessions_purchase_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_qr_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("paid_payload_hash", name=op.f("uq_qr_sessions_paid_payload_hash")),
        sa.UniqueConstraint("reference", name=op.f("uq_qr_sessions_reference")),
        sa.Index("ix_qr_sessions_status_expires_at", "status", "expires_at"),
        sa.Index("ix_qr_sessions_user_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
