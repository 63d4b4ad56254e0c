"""Add a participation account's maturity instruction."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.add_column(
        "participations",
        sa.Column(
            "maturity_instruction", sa.String(32), nullable=False, server_default="renew_all"
        ),
    )
    op.add_column("participations", sa.Column("payout_account_id", sa.String(64), nullable=True))
    op.create_index("ix_participations_payout_account_id", "participations", ["payout_account_id"])
    op.create_foreign_key(
        op.f("fk_participations_payout_account_id"),
        "participations",
        "accounts",
        ["payout_account_id"],
        ["id"],
    )
