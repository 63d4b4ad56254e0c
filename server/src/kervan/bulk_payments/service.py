"""What a maker does with a draft: ask for a code, submit it, or withdraw it from approval."""

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import AccountAccess, get_payment_access
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.bulk_payments import errors
from kervan.bulk_payments.approval import PENDING_BULK_PAYMENTS
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.bulk_payments.queries import describe_bulk_payment
from kervan.bulk_payments.schemas import BulkPaymentResponse
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import require_funds
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.payment_controls.dispatch import execute_or_request_approval
from kervan.payment_controls.drafts import DraftKind, get_default_expiry_time, lock_draft
from kervan.payment_controls.payments import Payment, PaymentKind

CHALLENGE_PURPOSE = "bulk_payment"
CHALLENGE_ACTION = LocalizedText(
    tr="{count} alıcıya toplam {amount} toplu ödeme", en="pay {count} recipients {amount} in total"
)

BULK_PAYMENT_DRAFTS = DraftKind(
    BulkPayment,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is BulkPaymentStatus.DRAFT,
    get_expiry_time=get_default_expiry_time,
    status_error_type=errors.BulkPaymentStatusError,
    expiry_error_type=errors.BulkPaymentExpiredError,
)


def send_bulk_challenge(transaction: Transaction, actor: Actor, draft_id: str) -> ChallengeResponse:
    draft, _ = _lock_submittable_draft(transaction, actor, draft_id)
    action = CHALLENGE_ACTION.fill_template(
        count=str(draft.payment_count), amount=localize_money(draft.amount, draft.currency)
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=draft.id,
        action=action,
    )


def submit_bulk_payment(
    transaction: Transaction, actor: Actor, draft_id: str, proof: OtpProof
) -> BulkPaymentResponse:
    draft, access = _lock_submittable_draft(transaction, actor, draft_id)
    consume_challenge(
        transaction, proof, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=draft.id
    )
    payment = Payment(PaymentKind.BULK_PAYMENT, draft.id, draft.amount, draft.fee, draft.file_name)
    bulk_payment = execute_or_request_approval(
        transaction, actor, access, PENDING_BULK_PAYMENTS, draft, payment
    )
    return _finish_action(transaction, actor, bulk_payment)


def cancel_bulk_payment(
    transaction: Transaction, actor: Actor, bulk_payment_id: str
) -> BulkPaymentResponse:
    if transaction.get_record(BulkPayment, bulk_payment_id).maker_id != actor.user_id:
        raise NotFoundError("BulkPayment", bulk_payment_id)
    # The request is locked before its subject, as an approver does.
    cancel_approval_request(transaction, bulk_payment_id)
    cancelled = PENDING_BULK_PAYMENTS.update_subject(
        transaction, bulk_payment_id, status=BulkPaymentStatus.CANCELLED
    )
    return _finish_action(transaction, actor, cancelled)


def _finish_action(
    transaction: Transaction, actor: Actor, bulk_payment: BulkPayment
) -> BulkPaymentResponse:
    record_user_action(
        transaction,
        actor,
        f"bulk_payment.{bulk_payment.status}",
        bulk_payment.id,
        amount=str(bulk_payment.amount),
        currency=bulk_payment.currency,
        counterparty=bulk_payment.file_name,
    )
    return describe_bulk_payment(transaction, actor, bulk_payment)


def _lock_submittable_draft(
    transaction: Transaction, actor: Actor, draft_id: str
) -> tuple[BulkPayment, AccountAccess]:
    draft = lock_draft(transaction, actor, BULK_PAYMENT_DRAFTS, draft_id)
    access = get_payment_access(transaction, actor, draft.account_id)
    if draft.invalid_count:
        raise errors.BulkPaymentInvalidRowsError(f"invalid_count={draft.invalid_count}")
    require_funds(access.account, draft.amount + draft.fee)
    return draft, access
