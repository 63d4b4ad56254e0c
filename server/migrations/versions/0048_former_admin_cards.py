"""Take the company's credit cards from users who are no longer admins."""

from alembic import op

revision = "0048"
down_revision = "0047"


def upgrade() -> None:
    op.execute(
        "DELETE permissions FROM permissions"
        " JOIN users ON users.id = permissions.user_id"
        " JOIN accounts ON accounts.id = permissions.account_id"
        " WHERE accounts.type = 'credit_card' AND users.role <> 'admin'"
    )
