"""Add the derived columns and indexes that keep reads and polls from scanning growing tables."""

import sqlalchemy as sa
from alembic import op

revision = "0065"
down_revision = "0064"


def upgrade() -> None:
    add_saving_totals()
    add_unaddressed_order_flag()
    add_audit_category()
    add_transfer_search_index()


def add_saving_totals() -> None:
    for name in ("saved_quantity", "total_cost"):
        op.add_column(
            "saving_orders", sa.Column(name, sa.Numeric(20, 2), nullable=False, server_default="0")
        )
    op.execute(
        """
        UPDATE saving_orders JOIN (
            SELECT run.order_id, SUM(trade.to_amount) AS quantity,
                SUM(trade.from_amount + trade.tax) AS cost
            FROM saving_runs run JOIN fx_trades trade ON trade.id = run.trade_id
            WHERE trade.status = 'completed' AND NOT EXISTS (
                SELECT 1 FROM postings original
                JOIN postings correction ON correction.subject_id = original.entry_id
                WHERE original.subject_id = trade.id AND correction.subject_type = 'correction'
            )
            GROUP BY run.order_id
        ) totals ON totals.order_id = saving_orders.id
        SET saved_quantity = totals.quantity, total_cost = totals.cost
        """
    )


def add_unaddressed_order_flag() -> None:
    name = "has_unaddressed_card_order"
    op.add_column("customers", sa.Column(name, sa.Boolean(), nullable=False, server_default="0"))
    op.execute(
        "UPDATE customers JOIN card_orders ON card_orders.customer_id = customers.id"
        f" SET {name} = 1 WHERE card_orders.status = 'requested' AND card_orders.address IS NULL"
    )
    op.create_index(op.f(f"ix_customers_{name}_address"), "customers", [name, "address"])


def add_audit_category() -> None:
    op.add_column("audit_events", sa.Column("category", sa.String(32), nullable=True))
    op.execute(
        """
        UPDATE audit_events SET category = CASE
            WHEN SUBSTRING_INDEX(action, '.', 1) IN ('staff', 'staff_approval')
                OR action = 'confirmation.signed' THEN NULL
            WHEN SUBSTRING_INDEX(action, '.', 1) IN (
                'transfer', 'scheduled_transfer', 'saving_order', 'bulk_payment', 'loan_repayment',
                'fx_trade', 'gold_order', 'qr_payment', 'waiting_payment'
            ) OR LEFT(action, 4) IN ('atm_', 'bill') OR action = 'card.debt_paid' THEN 'payments'
            WHEN SUBSTRING_INDEX(action, '.', 1) = 'approval' THEN 'approvals'
            WHEN SUBSTRING_INDEX(action, '.', 1) IN (
                'company_user', 'company_change', 'signing_rule'
            ) THEN 'users'
            WHEN SUBSTRING_INDEX(action, '.', 1) IN (
                'session', 'password', 'device', 'access', 'security_period'
            ) THEN 'sign_ins'
            ELSE 'products'
        END
        """
    )
    op.create_index(
        op.f("ix_audit_events_customer_id_category_created_at"),
        "audit_events",
        ["customer_id", "category", "created_at"],
    )


def add_transfer_search_index() -> None:
    op.alter_column("transfers", "to_iban", type_=sa.String(34), existing_nullable=False)
    searched_names = ["to_name", "description", "reference", "to_iban", "amount"]
    op.create_index(
        "ix_transfers_search", "transfers", ["customer_id", sa.desc("id"), *searched_names]
    )
