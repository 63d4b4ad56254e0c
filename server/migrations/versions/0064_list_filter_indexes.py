"""Index the filters that would otherwise read a customer's whole history."""

from alembic import op

revision = "0064"
down_revision = "0063"

INDEXES = [
    ("transfers", ["customer_id", "created_at"]),
    ("audit_events", ["customer_id", "created_at"]),
    ("audit_events", ["customer_id", "actor_id", "created_at"]),
    ("bill_payments", ["customer_id", "biller_id", "subscriber_number"]),
    ("card_applications", ["customer_id", "status"]),
    ("card_orders", ["customer_id", "status"]),
    ("gold_orders", ["account_id", "delivered_at"]),
    ("gold_orders", ["account_id", "cancelled_at"]),
]


def upgrade() -> None:
    for table_name, column_names in INDEXES:
        op.create_index(op.f(f"ix_{table_name}_{'_'.join(column_names)}"), table_name, column_names)
