"""Store what a transfer pays: a scanned code with its references, or a bulk payment's row."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    for table_name in ("transfers", "qr_sessions"):
        op.add_column(table_name, sa.Column("sale_reference", sa.String(255), nullable=True))
        op.add_column(table_name, sa.Column("invoice_reference", sa.String(255), nullable=True))
    op.add_column("transfers", sa.Column("qr_session_id", sa.String(64), nullable=True))
    op.add_column("transfers", sa.Column("bulk_payment_id", sa.String(64), nullable=True))
    op.create_table(
        "scanned_transfer_codes",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("user_id", sa.String(64), nullable=False),
        sa.Column("to_iban", sa.String(64), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=True),
        sa.Column("sale_reference", sa.String(255), nullable=True),
        sa.Column("invoice_reference", sa.String(255), nullable=True),
        sa.Column("payload_hash", sa.String(64), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scanned_transfer_codes_user_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_index(
        op.f("ix_scanned_transfer_codes_created_at"), "scanned_transfer_codes", ["created_at"]
    )
    op.create_table(
        "code_claims",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("transfer_id", sa.String(64), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
