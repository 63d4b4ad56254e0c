"""Record whether the core service or the till has yet to accept a payment."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"

# A payment is unanswered for as long as its outbox message exists.
MARK_UNANSWERED_TRANSFERS = """
    UPDATE transfers
    JOIN outbox_messages ON outbox_messages.topic = 'transfer.submit'
        AND transfers.id = JSON_UNQUOTE(JSON_EXTRACT(outbox_messages.payload, '$.transfer_id'))
    SET transfers.is_awaiting_core = TRUE
    WHERE transfers.status = 'sent'
"""
MARK_UNANSWERED_SESSIONS = """
    UPDATE qr_sessions
    JOIN outbox_messages ON outbox_messages.topic = 'qr.submit_order'
        AND qr_sessions.id = JSON_UNQUOTE(JSON_EXTRACT(outbox_messages.payload, '$.session_id'))
    SET qr_sessions.is_awaiting_till = TRUE
    WHERE qr_sessions.kind = 'merchant' AND qr_sessions.status = 'completed'
"""


def upgrade() -> None:
    op.add_column(
        "transfers", sa.Column("is_awaiting_core", sa.Boolean(), server_default="0", nullable=False)
    )
    op.add_column(
        "qr_sessions",
        sa.Column("is_awaiting_till", sa.Boolean(), server_default="0", nullable=False),
    )
    op.execute(MARK_UNANSWERED_TRANSFERS)
    op.execute(MARK_UNANSWERED_SESSIONS)
