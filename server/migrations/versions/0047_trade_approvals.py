"""Let a trade wait for approval."""

import sqlalchemy as sa
from alembic import op

revision = "0047"
down_revision = "0046"


def upgrade() -> None:
    op.add_column(
        "fx_trades",
        sa.Column("is_to_amount_fixed", sa.Boolean(), nullable=False, server_default="0"),
    )
    op.add_column("fx_trades", sa.Column("pending_trade_id", sa.String(length=64), nullable=True))
    op.add_column("fx_trades", sa.Column("approver_id", sa.String(length=64), nullable=True))
    op.add_column("fx_trades", sa.Column("reject_reason", sa.String(length=255), nullable=True))
    op.create_foreign_key(
        op.f("fk_fx_trades_approver_id"), "fx_trades", "users", ["approver_id"], ["id"]
    )
