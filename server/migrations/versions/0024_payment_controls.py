"""Store an approval's fee, and each payment's share of a daily limit."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column(
        "approval_requests", sa.Column("fee", sa.Numeric(20, 2), nullable=False, server_default="0")
    )
    for table_name in ("transfers", "bulk_payments"):
        op.execute(
            f"UPDATE approval_requests request JOIN {table_name} payment"
            " ON payment.id = request.subject_id SET request.fee = payment.fee"
        )
    op.create_table(
        "limit_reservations",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(20, 2), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_limit_reservations_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_limit_reservations_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.Index("ix_limit_reservations_account_id", "account_id"),
        sa.Index("ix_limit_reservations_day", "day"),
        sa.Index("ix_limit_reservations_user_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
