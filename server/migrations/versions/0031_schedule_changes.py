"""Store when a schedule was changed, and what resolving its Kolay Adres found.

Also has the worker move each Kolay Adres that still leads to a closed account.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0031"
down_revision = "0030"

ENQUEUE_ADDRESS_MOVES = """
    INSERT IGNORE INTO outbox_messages (id, topic, payload, attempt_count, created_at, available_at)
    SELECT accounts.id, 'easy_address.move', JSON_OBJECT('account_id', accounts.id), 0,
        UTC_TIMESTAMP(), accounts.opened_at
    FROM accounts JOIN customers ON customers.id = accounts.customer_id
    WHERE accounts.status = 'closed' AND accounts.type = 'current' AND accounts.currency = 'TRY'
        AND customers.kind = 'individual'
"""


def upgrade() -> None:
    op.add_column(
        "scheduled_transfers", sa.Column("address_resolved_date", sa.Date(), nullable=True)
    )
    op.add_column("scheduled_transfers", sa.Column("address_problem", sa.String(32), nullable=True))
    op.add_column("scheduled_transfers", sa.Column("new_holder_iban", sa.String(64), nullable=True))
    op.add_column(
        "scheduled_transfers", sa.Column("new_holder_name", sa.String(255), nullable=True)
    )
    op.add_column(
        "scheduled_transfers", sa.Column("extended_at", mysql.DATETIME(fsp=6), nullable=True)
    )
    op.create_table(
        "iban_holders",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("name_hash", sa.String(64), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.execute(ENQUEUE_ADDRESS_MOVES)
