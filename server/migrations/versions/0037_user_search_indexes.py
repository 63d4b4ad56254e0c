"""Index users by national ID and phone, for the console's search."""

from alembic import op

revision = "0037"
down_revision = "0036"


def upgrade() -> None:
    op.create_index(op.f("ix_users_national_id"), "users", ["national_id"])
    op.create_index(op.f("ix_users_phone"), "users", ["phone"])
