"""Give staff users roles, and add the queue of requests that a second employee approves."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    op.add_column("staff_users", sa.Column("roles", sa.JSON(), nullable=True))
    # Until now every staff user had every page.
    op.execute(
        "UPDATE staff_users SET roles ="
        " JSON_ARRAY('support', 'onboarding', 'credit', 'operations', 'auditor')"
        " WHERE roles IS NULL"
    )
    op.alter_column("staff_users", "roles", existing_type=sa.JSON(), nullable=False)
    op.create_table(
        "staff_approvals",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("kind", sa.String(length=64), nullable=False),
        sa.Column("subject_id", sa.String(length=64), nullable=False),
        sa.Column("pending_key", sa.String(length=160), nullable=True),
        sa.Column("customer_id", sa.String(length=64), nullable=True),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("reason", sa.String(length=255), nullable=False),
        sa.Column("staff_user_id", sa.String(length=64), nullable=True),
        sa.Column("user_id", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("decider_id", sa.String(length=64), nullable=True),
        sa.Column("rejection_reason", sa.String(length=255), nullable=True),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_staff_approvals_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["decider_id"], ["staff_users.id"], name=op.f("fk_staff_approvals_decider_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_user_id"], ["staff_users.id"], name=op.f("fk_staff_approvals_staff_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_approvals_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("pending_key", name=op.f("uq_staff_approvals_pending_key")),
        sa.Index("ix_staff_approvals_customer_id_id", "customer_id", "id"),
        sa.Index("ix_staff_approvals_decider_id", "decider_id"),
        sa.Index("ix_staff_approvals_staff_user_id", "staff_user_id"),
        sa.Index("ix_staff_approvals_status_id", "status", "id"),
        sa.Index("ix_staff_approvals_subject_id_id", "subject_id", "id"),
        sa.Index("ix_staff_approvals_user_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
