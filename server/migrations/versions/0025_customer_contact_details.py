"""Add a customer's tax number, address and e-mail."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("customers", sa.Column("tax_number", sa.String(length=64), nullable=True))
    op.add_column("customers", sa.Column("address", sa.String(length=255), nullable=True))
    op.add_column("customers", sa.Column("email", sa.String(length=255), nullable=True))
    op.create_unique_constraint(op.f("uq_customers_tax_number"), "customers", ["tax_number"])
