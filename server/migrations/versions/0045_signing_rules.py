"""Store approval limits, signing rules, first signatures, and who set up each user."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0045"
down_revision = "0044"


def upgrade() -> None:
    op.add_column("permissions", sa.Column("approval_limit", sa.Numeric(20, 2), nullable=True))
    op.add_column("users", sa.Column("version", sa.Integer(), nullable=False, server_default="1"))
    op.add_column("users", sa.Column("added_by_id", sa.String(length=64), nullable=True))
    op.add_column("users", sa.Column("phone_set_by_id", sa.String(length=64), nullable=True))
    op.create_table(
        "user_sponsors",
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("sponsor_id", sa.String(length=64), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sponsors_user_id")),
        sa.ForeignKeyConstraint(
            ["sponsor_id"], ["users.id"], name=op.f("fk_user_sponsors_sponsor_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "sponsor_id"),
        sa.Index("ix_user_sponsors_sponsor_id", "sponsor_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "signing_rules",
        sa.Column("account_id", sa.String(length=64), nullable=False),
        sa.Column("dual_approval_threshold", sa.Numeric(20, 2), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_signing_rules_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "approval_signatures",
        sa.Column("approval_id", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.String(length=64), nullable=False),
        sa.Column("signed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["approval_id"],
            ["approval_requests.id"],
            name=op.f("fk_approval_signatures_approval_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_approval_signatures_user_id")
        ),
        sa.PrimaryKeyConstraint("approval_id", "user_id"),
        sa.Index("ix_approval_signatures_user_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
