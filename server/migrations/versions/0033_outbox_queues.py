"""Give each outbox message a queue and its payment, and let it be parked."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0033"
down_revision = "0032"

TABLE = "outbox_messages"


def upgrade() -> None:
    for column in (
        sa.Column("queue", sa.String(32), nullable=False, server_default="payments"),
        sa.Column("account_id", sa.String(64), nullable=False, server_default=""),
        sa.Column("subject_id", sa.String(64)),
        sa.Column("reference", sa.String(64)),
        sa.Column("error_type", sa.String(255)),
        sa.Column("error_status", sa.Integer()),
        sa.Column("parked_at", mysql.DATETIME(fsp=6)),
        sa.Column("customer_notified_at", mysql.DATETIME(fsp=6)),
    ):
        op.add_column(TABLE, column)
    op.create_index("ix_outbox_due", TABLE, ["parked_at", "queue", "account_id", "available_at"])
    op.create_index("ix_outbox_messages_subject_id", TABLE, ["subject_id"])
    op.drop_index("ix_outbox_messages_available_at", TABLE)

    op.execute(f"UPDATE {TABLE} SET queue = 'sms' WHERE topic = 'sms.send'")
    op.execute(f"UPDATE {TABLE} SET queue = 'push' WHERE topic IN ('push.send', 'onboarding.push')")
    for table_name, payload_key, account_column in (
        ("transfers", "transfer_id", "from_account_id"),
        ("qr_sessions", "session_id", "account_id"),
    ):
        op.execute(
            f"UPDATE {TABLE} message JOIN {table_name} payment"
            f" ON payment.id = JSON_UNQUOTE(JSON_EXTRACT(message.payload, '$.{payload_key}'))"
            " SET message.subject_id = payment.id, message.reference = payment.reference,"
            f" message.account_id = COALESCE(payment.{account_column}, '')"
        )
