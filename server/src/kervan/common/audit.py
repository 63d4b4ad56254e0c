from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, JsonObject
from kervan.common.database.transaction import Transaction


class ActivityCategory(StrEnum):
    PAYMENTS = "payments"
    APPROVALS = "approvals"
    USERS = "users"
    SIGN_INS = "sign_ins"
    PRODUCTS = "products"


# An event's category is stored, so a change to these prefixes needs a migration for older events.
# The company's activity log omits internal staff actions, such as viewing a customer.
BANK_ONLY_ACTION_PREFIXES = ("staff.", "staff_approval.", "confirmation.signed")
# The action prefixes of each category. `products` covers the actions that match none of them.
CATEGORY_PREFIXES = {
    ActivityCategory.PAYMENTS: (
        "transfer.",
        "scheduled_transfer.",
        "saving_order.",
        "bulk_payment.",
        "loan_repayment.",
        "fx_trade.",
        "gold_order.",
        "qr_payment.",
        "atm_",
        "bill",
        "card.debt_paid",
        "waiting_payment.",
    ),
    ActivityCategory.APPROVALS: ("approval.",),
    ActivityCategory.USERS: ("company_user.", "company_change.", "signing_rule."),
    ActivityCategory.SIGN_INS: ("session.", "password.", "device.", "access.", "security_period."),
}


class AuditEvent(Entity, kw_only=True):
    """An append-only record of an action, its actor and its time."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "customer_id", "id"),
        Index(None, "customer_id", "created_at"),
        Index(None, "customer_id", "actor_id", "created_at"),
        Index(None, "customer_id", "category", "created_at"),
    )

    # The id of a user or staff user. It is None for the worker and the core service.
    actor_id: Mapped[str | None]
    customer_id: Mapped[str | None]
    action: Mapped[str]
    # Derived from `action`. It is None for an event that only the bank sees.
    category: Mapped[ActivityCategory | None]
    subject_id: Mapped[str | None]
    details: Mapped[JsonObject | None] = mapped_column(default=None)
    created_at: Mapped[datetime]


def get_action_category(action: str) -> ActivityCategory | None:
    if action.startswith(BANK_ONLY_ACTION_PREFIXES):
        return None
    for category, prefixes in CATEGORY_PREFIXES.items():
        if action.startswith(prefixes):
            return category
    return ActivityCategory.PRODUCTS


def record_audit_event(
    transaction: Transaction,
    action: str,
    *,
    actor_id: str | None,
    customer_id: str | None,
    subject_id: str | None = None,
    details: dict[str, str] | None = None,
) -> None:
    """Insert an event. `action` has the form `transfer.sent`, and `details` must hold no secret."""
    transaction.insert_record(
        AuditEvent(
            actor_id=actor_id,
            customer_id=customer_id,
            action=action,
            category=get_action_category(action),
            subject_id=subject_id,
            details=details,
            created_at=transaction.now,
        )
    )
