"""Sends a draft's challenge, submits the draft, and cancels a file that has not started."""

from datetime import datetime, timedelta

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import AccountAccess, get_account_access, get_payment_access
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.bulk_payments import errors
from kervan.bulk_payments.approval import PENDING_BULK_PAYMENTS
from kervan.bulk_payments.execution import get_audit_details, start_file
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.bulk_payments.payment_dates import is_dated_ahead, require_payment_date
from kervan.bulk_payments.payments import build_bulk_payment, needs_approval
from kervan.bulk_payments.queries import build_bulk_response, can_cancel_file
from kervan.bulk_payments.scheduling import close_scheduled_file
from kervan.bulk_payments.schemas import BulkPaymentResponse
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import localize_money
from kervan.common.settings import Settings
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import require_funds
from kervan.payment_controls.approval_requests import (
    cancel_approval_request,
    require_eligible_approvers,
)
from kervan.payment_controls.dispatch import execute_or_request_approval
from kervan.payment_controls.drafts import DraftKind, lock_draft

CHALLENGE_PURPOSE = "bulk_payment"
CHALLENGE_ACTION = LocalizedText(
    tr="{count} alıcıya toplam {amount} toplu ödeme", en="pay {count} recipients {amount} in total"
)


def _get_expiry_time(draft: BulkPayment, settings: Settings) -> datetime:
    return (draft.edited_at or draft.created_at) + timedelta(seconds=settings.draft_ttl_seconds)


BULK_PAYMENT_DRAFTS = DraftKind(
    BulkPayment,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is BulkPaymentStatus.DRAFT,
    get_expiry_time=_get_expiry_time,
    status_error_type=errors.BulkPaymentStatusError,
    expiry_error_type=errors.BulkPaymentExpiredError,
)


def send_bulk_challenge(transaction: Transaction, actor: Actor, draft_id: str) -> ChallengeResponse:
    draft, access = _lock_submittable_draft(transaction, actor, draft_id)
    if needs_approval(transaction, actor, access, draft):
        require_eligible_approvers(transaction, actor, draft.account_id, draft.amount)
    action = CHALLENGE_ACTION.fill_template(
        count=str(draft.payment_count), amount=localize_money(draft.amount, draft.currency)
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(draft),
        action=action,
    )


def submit_bulk_payment(
    transaction: Transaction, actor: Actor, draft_id: str, proof: OtpProof
) -> BulkPaymentResponse:
    draft, access = _lock_submittable_draft(transaction, actor, draft_id)
    consume_challenge(
        transaction,
        proof,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_subject(draft),
    )
    if is_dated_ahead(transaction, draft) and not needs_approval(transaction, actor, access, draft):
        # The daily limit is reserved on `payment_date`, not at submission.
        return _audit_and_build_response(transaction, actor, start_file(transaction, draft))
    payment = build_bulk_payment(transaction, actor, draft)
    bulk_payment = execute_or_request_approval(
        transaction, actor, access, PENDING_BULK_PAYMENTS, draft, payment
    )
    return _audit_and_build_response(transaction, actor, bulk_payment)


def cancel_bulk_payment(
    transaction: Transaction, actor: Actor, bulk_payment_id: str
) -> BulkPaymentResponse:
    bulk_payment = transaction.get_record(BulkPayment, bulk_payment_id)
    if bulk_payment.status is BulkPaymentStatus.SCHEDULED:
        cancelled = _cancel_scheduled_file(transaction, actor, bulk_payment_id)
    elif bulk_payment.maker_id == actor.user_id:
        # Locks the request before the bulk payment, as a decision does, to avoid a deadlock.
        cancel_approval_request(transaction, bulk_payment_id)
        cancelled = PENDING_BULK_PAYMENTS.cancel_subject(transaction, bulk_payment_id)
    else:
        raise NotFoundError("BulkPayment", bulk_payment_id)
    return _audit_and_build_response(transaction, actor, cancelled)


def _cancel_scheduled_file(
    transaction: Transaction, actor: Actor, bulk_payment_id: str
) -> BulkPayment:
    bulk_payment = transaction.get_record(BulkPayment, bulk_payment_id, lock=True)
    access = get_account_access(transaction, actor, bulk_payment.account_id)
    if bulk_payment.status is not BulkPaymentStatus.SCHEDULED:
        raise errors.BulkPaymentStatusError(f"bulk_payment_id={bulk_payment_id} has started")
    if not can_cancel_file(actor, access, bulk_payment):
        raise NotFoundError("BulkPayment", bulk_payment_id)
    return close_scheduled_file(transaction, bulk_payment, BulkPaymentStatus.CANCELLED)


def _build_subject(draft: BulkPayment) -> str:
    return f"{draft.id}/{draft.edit_count}"


def _audit_and_build_response(
    transaction: Transaction, actor: Actor, bulk_payment: BulkPayment
) -> BulkPaymentResponse:
    action = f"bulk_payment.{bulk_payment.status}"
    record_user_action(
        transaction, actor, action, bulk_payment.id, **get_audit_details(bulk_payment)
    )
    return build_bulk_response(transaction, actor, bulk_payment)


def _lock_submittable_draft(
    transaction: Transaction, actor: Actor, draft_id: str
) -> tuple[BulkPayment, AccountAccess]:
    draft = lock_draft(transaction, actor, BULK_PAYMENT_DRAFTS, draft_id)
    access = get_payment_access(transaction, actor, draft.account_id)
    if draft.invalid_count:
        raise errors.BulkPaymentInvalidRowsError(f"invalid_count={draft.invalid_count}")
    require_payment_date(transaction, draft.payment_date)
    if not is_dated_ahead(transaction, draft):
        require_funds(access.account, draft.amount + draft.fee)
    return draft, access
