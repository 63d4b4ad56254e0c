"""Add recovery and an address to cases, and end the tokens of customers who have signed in."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0044"
down_revision = "0043"


def upgrade() -> None:
    op.add_column("users", sa.Column("phone_confirmed_at", mysql.DATETIME(fsp=6)))
    op.add_column("password_resets", sa.Column("password_hash", sa.String(length=255)))
    for column in (
        sa.Column("purpose", sa.String(length=32), nullable=False, server_default="new_customer"),
        sa.Column("address", sa.String(length=255)),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6)),
        sa.Column("has_password_sms_failed", sa.Boolean(), nullable=False, server_default="0"),
    ):
        op.add_column("onboarding_cases", column)
    op.alter_column(
        "onboarding_cases", "token_hash", existing_type=sa.String(length=64), nullable=True
    )
    op.execute(
        "UPDATE onboarding_cases application JOIN users ON users.id = application.user_id"
        " SET application.token_hash = NULL"
        " WHERE users.temporary_password_issued_at IS NULL OR EXISTS ("
        "SELECT 1 FROM sign_in_events WHERE user_id = users.id AND outcome = 'succeeded')"
    )
    # Of several open cases of one person, the older ones return to the phone step.
    op.execute(
        "UPDATE onboarding_cases older JOIN onboarding_cases newer"
        " ON newer.national_id = older.national_id AND newer.id > older.id"
        " SET older.status = 'draft', older.call_due_at = NULL, older.booking_index = NULL"
        " WHERE older.status = 'video_pending' AND newer.status = 'video_pending'"
        " AND older.agent_id IS NULL"
    )
