"""Store the admin whose limits apply to a company's debit card."""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    op.add_column("cards", sa.Column("limit_user_id", sa.String(length=64)))
