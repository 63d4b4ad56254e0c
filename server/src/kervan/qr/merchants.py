"""Pays a merchant's code by card."""

from decimal import Decimal

from sqlalchemy.exc import IntegrityError

from kervan.auth.actor import Actor, record_user_action
from kervan.cards.categories import SpendingCategory
from kervan.cards.models import Card, CardChannel
from kervan.cards.notices import notify_card_transaction
from kervan.cards.purchases import Charge, charge_card, refund_purchase
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError
from kervan.common.jobs.outbox import PaymentSubject, enqueue_payment
from kervan.ledger.models import PostingKind
from kervan.qr import sessions
from kervan.qr.confirmation import require_confirmation
from kervan.qr.models import QrSession, QrSessionKind, QrSessionStatus
from kervan.qr.schemas import MerchantPaymentRequest, QrSessionResponse
from kervan.transfers.errors import QrCodeUsedError


def pay_merchant(
    transaction: Transaction, actor: Actor, session_id: str, request: MerchantPaymentRequest
) -> QrSessionResponse:
    session = sessions.lock_confirmable_session(
        transaction, actor, session_id, QrSessionKind.MERCHANT
    )
    charge = Charge(
        amount=_get_amount(session, request),
        merchant_name=session.name,
        category=session.category or SpendingCategory.OTHER,
        channel=CardChannel.QR,
        posting_kind=PostingKind.QR_PAYMENT,
        # A merchant's refund identifies the purchase by this reference.
        core_reference=session.reference,
    )
    require_confirmation(transaction, actor, session, charge.amount, request.proof)
    purchase = charge_card(transaction, actor, request.card_id, charge)
    if session.is_single_use:
        session = _claim_code(transaction, session)
    session = transaction.update_record(
        QrSession,
        session,
        status=QrSessionStatus.COMPLETED,
        amount=charge.amount,
        card_id=purchase.card_id,
        purchase_id=purchase.id,
        completed_at=transaction.now,
        is_awaiting_till=True,
    )
    card = transaction.get_record(Card, purchase.card_id)
    subject = PaymentSubject(session.id, card.account_id, session.reference)
    enqueue_payment(transaction, sessions.SUBMIT_ORDER_TOPIC, subject, session_id=session.id)
    record_user_action(
        transaction,
        actor,
        "qr_payment.completed",
        session.id,
        amount=str(charge.amount),
        currency="TRY",
        counterparty=session.name,
    )
    return QrSessionResponse.model_validate(session)


def accept_payment(transaction: Transaction, session_id: str) -> None:
    session = transaction.get_record(QrSession, session_id, lock=True)
    transaction.update_record(QrSession, session, is_awaiting_till=False)


def reverse_payment(transaction: Transaction, session_id: str) -> None:
    """Refunds a payment that the merchant's terminal rejected."""
    session = transaction.get_record(QrSession, session_id, lock=True)
    if session.status is QrSessionStatus.COMPLETED and session.purchase_id is not None:
        notify_card_transaction(transaction, refund_purchase(transaction, session.purchase_id))
        transaction.update_record(
            QrSession,
            session,
            status=QrSessionStatus.CANCELLED,
            paid_payload_hash=None,
            is_awaiting_till=False,
        )


def _get_amount(session: QrSession, request: MerchantPaymentRequest) -> Decimal:
    amount = session.amount or request.amount
    if amount is None or request.amount not in (None, amount):
        raise InvalidRequestError(
            f"amount={request.amount} is missing or differs from session amount={session.amount}",
            field="amount",
        )
    return amount


def _claim_code(transaction: Transaction, session: QrSession) -> QrSession:
    payload_hash = sessions.hash_payload(transaction, session.payload)
    try:
        return transaction.update_record(QrSession, session, paid_payload_hash=payload_hash)
    except IntegrityError:
        raise QrCodeUsedError("another session has paid the single-use code") from None
