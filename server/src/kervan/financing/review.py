"""What bank staff do with an application."""

from datetime import timedelta
from typing import Any

from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.financing.models import FinancingApplication, FinancingStatus
from kervan.financing.notices import notify_status_change
from kervan.financing.service import require_status


def start_review(transaction: Transaction, staff_id: str, application_id: str) -> None:
    application = transaction.get_record(FinancingApplication, application_id, lock=True)
    require_status(application, FinancingStatus.SUBMITTED)
    change_status(
        transaction,
        staff_id,
        application,
        FinancingStatus.REVIEWING,
        review_started_at=transaction.now,
    )


def approve_application(transaction: Transaction, staff_id: str, application_id: str) -> None:
    offer_ttl = timedelta(days=transaction.settings.financing_offer_ttl_days)
    change_status(
        transaction,
        staff_id,
        _lock_application_in_review(transaction, application_id),
        FinancingStatus.APPROVED,
        decided_at=transaction.now,
        offer_expires_at=transaction.now + offer_ttl,
    )


def reject_application(
    transaction: Transaction, staff_id: str, application_id: str, reason: str
) -> None:
    change_status(
        transaction,
        staff_id,
        _lock_application_in_review(transaction, application_id),
        FinancingStatus.REJECTED,
        decided_at=transaction.now,
        reject_reason=reason,
    )


def change_status(
    transaction: Transaction,
    staff_id: str | None,
    application: FinancingApplication,
    status: FinancingStatus,
    **values: Any,
) -> None:
    """Store, audit and announce a change that the bank made. `staff_id` is None for the worker."""
    changed = transaction.update_record(FinancingApplication, application, status=status, **values)
    record_audit_event(
        transaction,
        f"financing.{status}",
        actor_id=staff_id,
        customer_id=changed.customer_id,
        subject_id=changed.id,
        details={
            "amount": str(changed.principal),
            "currency": Currency.TRY,
            "counterparty": changed.seller_name,
        },
    )
    notify_status_change(transaction, changed)


def _lock_application_in_review(
    transaction: Transaction, application_id: str
) -> FinancingApplication:
    application = transaction.get_record(FinancingApplication, application_id, lock=True)
    require_status(application, FinancingStatus.REVIEWING)
    return application
