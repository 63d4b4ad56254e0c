"""Handles the core service's callbacks for incoming payments and returned transfers."""

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.accounts.service import can_take_payments, find_account_by_iban
from kervan.cards.credit_operations import is_payable_card_account, record_incoming_payment
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, AccountStatus, BankAccount, PostingKind, SubjectType
from kervan.transfers.errors import PaymentReferenceReusedError
from kervan.transfers.execution import fail_transfer
from kervan.transfers.models import IncomingPayment, IncomingRejectReason, Transfer, TransferStatus
from kervan.transfers.notices import notify_money_received
from kervan.transfers.schemas import (
    IncomingPaymentRequest,
    IncomingPaymentResponse,
    PaymentReturnRequest,
)

INSERT_PAYMENT_ONCE = insert(IncomingPayment).on_duplicate_key_update(id=IncomingPayment.id)
SELECT_PAYMENT = select(IncomingPayment).where(IncomingPayment.reference == bindparam("reference"))
LOCK_SUBMITTED_TRANSFER = (
    select(Transfer)
    .where(
        Transfer.reference == bindparam("reference"),
        Transfer.to_account_id.is_(None),
        Transfer.status.in_([TransferStatus.SENT, TransferStatus.FAILED]),
    )
    .with_for_update()
)


def receive_payment(
    transaction: Transaction, request: IncomingPaymentRequest
) -> IncomingPaymentResponse:
    """Credits the payment once. A repeated `reference` returns the first call's result."""
    account = _lock_account(transaction, request.to_iban)
    payment_id = generate_id()
    transaction.execute(
        INSERT_PAYMENT_ONCE,
        **dict(request),
        id=payment_id,
        reject_reason=_get_reject_reason(account),
        received_at=transaction.now,
    )
    [payment] = transaction.fetch_all(SELECT_PAYMENT, reference=request.reference)
    if (payment.to_iban, payment.amount) != (request.to_iban, request.amount):
        raise PaymentReferenceReusedError(
            f"reference={request.reference} was used with another to_iban or amount"
        )
    if payment.id == payment_id and payment.reject_reason is None and account is not None:
        _credit_account(transaction, account, payment)
    return IncomingPaymentResponse(
        status="rejected" if payment.reject_reason else "accepted", reason=payment.reject_reason
    )


def return_payment(transaction: Transaction, request: PaymentReturnRequest) -> None:
    transfer = transaction.fetch_one(LOCK_SUBMITTED_TRANSFER, reference=request.reference)
    if transfer is None:
        raise NotFoundError("Interbank payment", request.reference)
    fail_transfer(transaction, transfer, request.reason)


def _lock_account(transaction: Transaction, iban: str) -> Account | None:
    account = find_account_by_iban(transaction, iban)
    return None if account is None else transaction.get_record(Account, account.id, lock=True)


def _get_reject_reason(account: Account | None) -> IncomingRejectReason | None:
    if account is None:
        return IncomingRejectReason.ACCOUNT_NOT_FOUND
    if account.status is AccountStatus.CLOSED:
        return IncomingRejectReason.ACCOUNT_CLOSED
    is_payable = can_take_payments(account) or is_payable_card_account(account)
    if account.currency is not Currency.TRY or not is_payable:
        return IncomingRejectReason.ACCOUNT_NOT_ELIGIBLE
    return None


def _credit_account(transaction: Transaction, account: Account, payment: IncomingPayment) -> None:
    kind, amount, currency = PostingKind(payment.type), payment.amount, account.currency
    lines = [
        Line(account.id, amount, currency, kind, payment.from_name, payment.description),
        Line(BankAccount.CLEARING, -amount, currency, kind),
    ]
    post_journal_entry(transaction, SubjectType.INCOMING_PAYMENT, payment.id, lines)
    if is_payable_card_account(account):
        record_incoming_payment(transaction, account.id, amount, payment.from_name)
    else:
        notify_money_received(transaction, account.id, payment.from_name, amount, currency)
