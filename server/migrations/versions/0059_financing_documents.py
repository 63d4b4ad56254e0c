"""Create the tables of financing documents and contracts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0059"
down_revision = "0058"


def upgrade() -> None:
    op.add_column("loans", sa.Column("contract_id", sa.String(64), nullable=True))
    op.create_table(
        "financing_documents",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("application_id", sa.String(64), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("file_id", sa.String(64), nullable=False),
        sa.Column("file_name", sa.String(255), nullable=False),
        sa.Column("is_pdf", sa.Boolean(), nullable=False),
        sa.Column("content_hash", sa.String(64), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["financing_applications.id"],
            name=op.f("fk_financing_documents_application_id"),
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_financing_documents_file_id")
        ),
        sa.UniqueConstraint(
            "application_id",
            "kind",
            "content_hash",
            name=op.f("uq_financing_documents_application_id_kind_content_hash"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
    op.create_table(
        "financing_contracts",
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("documents", sa.JSON(), nullable=False),
        sa.Column("content_hash", sa.String(64), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
        if_not_exists=True,
    )
