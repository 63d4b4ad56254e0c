"""Add an application's declarations, its requested terms and the document that staff await."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0058"
down_revision = "0057"


def upgrade() -> None:
    columns: list[sa.Column[Any]] = [
        sa.Column("goods_description", sa.String(255), nullable=True),
        sa.Column("energy_class", sa.String(32), nullable=True),
        sa.Column("owns_home", sa.Boolean(), nullable=True),
        sa.Column("requested_principal", sa.Numeric(20, 2), nullable=True),
        sa.Column("requested_term_months", sa.Integer(), nullable=True),
        sa.Column("requested_document_kind", sa.String(32), nullable=True),
        sa.Column("requested_document_note", sa.String(255), nullable=True),
    ]
    for column in columns:
        op.add_column("financing_applications", column)
