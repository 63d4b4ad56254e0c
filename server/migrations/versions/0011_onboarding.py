"""Create the tables of onboarding."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "onboarding_cases",
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("push_device", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("front_file_id", sa.String(length=64), nullable=True),
        sa.Column("back_file_id", sa.String(length=64), nullable=True),
        sa.Column("national_id", sa.String(length=64), nullable=True),
        sa.Column("name", sa.String(length=255), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("encrypted_id_card_serial", sa.String(length=255), nullable=True),
        sa.Column("phone", sa.String(length=64), nullable=True),
        sa.Column("call_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("booking_index", sa.Integer(), nullable=True),
        sa.Column("has_missed_call", sa.Boolean(), nullable=False),
        sa.Column("agent_id", sa.String(length=64), nullable=True),
        sa.Column("call_token_hash", sa.String(length=64), nullable=True),
        sa.Column("call_link_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("call_connected_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("rejection_reason", sa.String(32), nullable=True),
        sa.Column("user_id", sa.String(length=64), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["back_file_id"], ["stored_files.id"], name=op.f("fk_onboarding_cases_back_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["front_file_id"], ["stored_files.id"], name=op.f("fk_onboarding_cases_front_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_onboarding_cases_user_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("agent_id", name=op.f("uq_onboarding_cases_agent_id")),
        sa.UniqueConstraint(
            "call_due_at",
            "booking_index",
            name=op.f("uq_onboarding_cases_call_due_at_booking_index"),
        ),
        sa.UniqueConstraint("call_token_hash", name=op.f("uq_onboarding_cases_call_token_hash")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_onboarding_cases_token_hash")),
        sa.Index("ix_onboarding_cases_national_id", "national_id"),
        sa.Index("ix_onboarding_cases_status_updated_at", "status", "updated_at"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "call_peers",
        sa.Column("case_id", sa.String(length=64), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("latest_signal", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"], ["onboarding_cases.id"], name=op.f("fk_call_peers_case_id")
        ),
        sa.PrimaryKeyConstraint("case_id", "role"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
