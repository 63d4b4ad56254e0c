"""Staff actions on a financing application."""

from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal
from typing import Any

from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.financing.contracts import get_or_create_contract
from kervan.financing.models import DocumentKind, FinancingApplication, FinancingStatus
from kervan.financing.notices import notify_document_request, notify_status_change
from kervan.financing.service import OFFER_APPROVAL_KIND, require_status
from kervan.financing.terms import calculate_totals, require_valid_terms
from kervan.loans.products import get_agreed_pricing
from kervan.staff_approvals.queue import withdraw_pending_approval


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


def request_document(
    transaction: Transaction, staff_id: str, application_id: str, kind: DocumentKind, note: str
) -> None:
    """Requests a document, replacing any earlier request. Attaching one of `kind` clears it."""
    application = transaction.update_record(
        FinancingApplication,
        _lock_application_in_review(transaction, application_id),
        requested_document_kind=kind,
        requested_document_note=note or None,
    )
    _record_event(transaction, staff_id, application, "financing.document_requested")
    notify_document_request(transaction, application, kind)


def lock_offerable_application(
    transaction: Transaction, application_id: str, amount: Decimal, term_months: int
) -> FinancingApplication:
    """Locks the application. Raises unless it is in review and the given terms are valid."""
    application = _lock_application_in_review(transaction, application_id)
    require_valid_terms(transaction.settings, application, amount, term_months)
    return application


def approve_application(
    transaction: Transaction, staff_id: str, application_id: str, amount: Decimal, term_months: int
) -> None:
    """Creates the offer and stores its contract. The profit rate stays that of the application."""
    application = lock_offerable_application(transaction, application_id, amount, term_months)
    is_changed = (amount, term_months) != (application.principal, application.term_months)
    offer = change_status(
        transaction,
        staff_id,
        application,
        FinancingStatus.APPROVED,
        decided_at=transaction.now,
        offer_expires_at=transaction.now
        + timedelta(days=transaction.settings.financing_offer_ttl_days),
        principal=amount,
        term_months=term_months,
        requested_principal=application.principal if is_changed else None,
        requested_term_months=application.term_months if is_changed else None,
        requested_document_kind=None,
        **asdict(calculate_totals(amount, term_months, get_agreed_pricing(application))),
    )
    get_or_create_contract(transaction, offer)


def reject_application(
    transaction: Transaction, staff_id: str, application_id: str, reason: str
) -> None:
    application = _lock_application_in_review(transaction, application_id)
    withdraw_pending_approval(transaction, OFFER_APPROVAL_KIND, application.id, staff_id)
    change_status(
        transaction,
        staff_id,
        application,
        FinancingStatus.REJECTED,
        decided_at=transaction.now,
        reject_reason=reason,
        requested_document_kind=None,
    )


def change_status(
    transaction: Transaction,
    staff_id: str | None,
    application: FinancingApplication,
    status: FinancingStatus,
    **values: Any,
) -> FinancingApplication:
    """Updates the status, audits it and notifies the customer. `staff_id` is None for a job."""
    changed = transaction.update_record(FinancingApplication, application, status=status, **values)
    _record_event(transaction, staff_id, changed, f"financing.{status}")
    notify_status_change(transaction, changed)
    return changed


def _record_event(
    transaction: Transaction, staff_id: str | None, application: FinancingApplication, action: str
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=staff_id,
        customer_id=application.customer_id,
        subject_id=application.id,
        details={
            "amount": str(application.principal),
            "currency": Currency.TRY,
            "counterparty": application.seller_name,
        },
    )


def _lock_application_in_review(
    transaction: Transaction, application_id: str
) -> FinancingApplication:
    application = transaction.get_record(FinancingApplication, application_id, lock=True)
    require_status(application, FinancingStatus.REVIEWING)
    return application
