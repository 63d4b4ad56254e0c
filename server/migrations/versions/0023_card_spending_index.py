"""Add the index that covers a card's monthly spending."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

TABLE_NAME = "card_transactions"
INDEX_NAME = "ix_card_transactions_spending"


def upgrade() -> None:
    # MySQL has no CREATE INDEX IF NOT EXISTS.
    if not sa.inspect(op.get_bind()).has_index(TABLE_NAME, INDEX_NAME):
        op.create_index(
            INDEX_NAME,
            TABLE_NAME,
            ["card_id", "kind", "month", "category", "amount", "refunded_amount"],
        )
