"""Debits and refunds bill payments. A caller that passes a `BillPayment` must hold its lock."""

from datetime import datetime

from sqlalchemy.exc import IntegrityError

from kervan.accounts.closing import reopen_account
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import AccountAccess
from kervan.bills import notices
from kervan.bills.errors import BillHasPaymentError, BillPaymentStatusError
from kervan.bills.models import BillPayment, BillPaymentStatus
from kervan.cards.access import lock_card
from kervan.cards.categories import SpendingCategory
from kervan.cards.errors import SpendingLimitExceededError
from kervan.cards.purchases import Charge, insert_card_transaction, post_purchase, refund_purchase
from kervan.cards.restrictions import exceeds_spending_limit, require_usable_card
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import PaymentSubject, Queue, Topic, enqueue_payment
from kervan.common.money import Currency
from kervan.gateways.billers import BillerKind
from kervan.ledger.journal import Line, post_journal_entry, reverse_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.dispatch import execute_or_request_approval
from kervan.payment_controls.limits import release_limit
from kervan.payment_controls.models import ApprovalKind
from kervan.payment_controls.payments import Payment, PaymentKind

SUBMIT_BILL_PAYMENT_TOPIC = Topic("bill_payment.submit", Queue.PAYMENTS)


def execute_payment(transaction: Transaction, payment: BillPayment) -> BillPayment:
    """Debits the account or card, and enqueues the payment for the biller."""
    try:
        payment = transaction.update_record(
            BillPayment,
            payment,
            status=BillPaymentStatus.IN_PROGRESS,
            debited_bill_id=payment.bill_id,
            debited_at=transaction.now,
        )
    except IntegrityError:
        raise BillHasPaymentError(f"bill_id={payment.bill_id} is already debited") from None
    subject = PaymentSubject(payment.id, payment.account_id, payment.reference)
    enqueue_payment(transaction, SUBMIT_BILL_PAYMENT_TOPIC, subject, payment_id=payment.id)
    if payment.card_id is not None:
        _charge_card(transaction, payment, payment.card_id)
        return payment
    entry_id = _debit_account(transaction, payment)
    return transaction.update_record(BillPayment, payment, entry_id=entry_id)


PENDING_BILL_PAYMENTS = ApprovalSubjects(
    ApprovalKind.BILL_PAYMENT,
    BillPayment,
    BillPaymentStatus,
    BillPaymentStatusError,
    execute_payment,
)


def dispatch_payment(
    transaction: Transaction,
    maker: Actor,
    access: AccountAccess,
    draft: BillPayment,
    instructed_at: datetime | None = None,
) -> BillPayment:
    limited_payment = build_limited_payment(draft, instructed_at)
    payment = execute_or_request_approval(
        transaction, maker, access, PENDING_BILL_PAYMENTS, draft, limited_payment
    )
    record_payment_action(transaction, maker, payment)
    return payment


def build_limited_payment(draft: BillPayment, instructed_at: datetime | None = None) -> Payment:
    return Payment(
        PaymentKind.BILL_PAYMENT,
        draft.id,
        draft.amount,
        counterparty=draft.biller_name,
        instructed_at=instructed_at,
    )


def accept_payment(transaction: Transaction, payment_id: str) -> None:
    payment = transaction.get_record(BillPayment, payment_id, lock=True)
    if payment.status is BillPaymentStatus.IN_PROGRESS:
        transaction.update_record(BillPayment, payment, status=BillPaymentStatus.PAID)
        if payment.is_automatic:
            notices.notify_about_payment(transaction, payment, notices.PAID)


def refund_payment(transaction: Transaction, payment_id: str, reason: str | None = None) -> None:
    """Refunds an `in_progress` payment that the biller did not accept. Idempotent."""
    payment = transaction.get_record(BillPayment, payment_id, lock=True)
    if payment.status is not BillPaymentStatus.IN_PROGRESS:
        return
    if payment.entry_id is None:
        refund_purchase(transaction, payment.id)
    else:
        reopen_account(transaction, payment.account_id)
        reverse_journal_entry(transaction, payment.entry_id)
        release_limit(transaction, payment.id)
    transaction.update_record(
        BillPayment,
        payment,
        status=BillPaymentStatus.REFUNDED,
        debited_bill_id=None,
        reject_reason=reason,
    )
    record_audit_event(
        transaction,
        "bill_payment.refunded",
        actor_id=None,
        customer_id=payment.customer_id,
        subject_id=payment.id,
        details=_get_audit_details(payment),
    )
    notices.notify_about_payment(transaction, payment, notices.REFUNDED)


def record_payment_action(transaction: Transaction, actor: Actor, payment: BillPayment) -> None:
    """Records an audit event whose action is named after the current status of `payment`."""
    action = f"bill_payment.{payment.status}"
    record_user_action(transaction, actor, action, payment.id, **_get_audit_details(payment))


def _get_audit_details(payment: BillPayment) -> dict[str, str]:
    return {
        "amount": str(payment.amount),
        "currency": Currency.TRY,
        "counterparty": payment.biller_name,
    }


def _get_posting_kind(payment: BillPayment) -> PostingKind:
    return PostingKind.DONATION if payment.kind is BillerKind.DONATION else PostingKind.BILL_PAYMENT


def _debit_account(transaction: Transaction, payment: BillPayment) -> str:
    kind, amount = _get_posting_kind(payment), payment.amount
    description = payment.subscriber_number or ""
    lines = [
        Line(payment.account_id, -amount, Currency.TRY, kind, payment.biller_name, description),
        Line(BankAccount.BILLERS, amount, Currency.TRY, kind),
    ]
    return post_journal_entry(transaction, SubjectType.BILL_PAYMENT, payment.id, lines)


def _charge_card(transaction: Transaction, payment: BillPayment, card_id: str) -> None:
    """Charges the card after validating it again.

    The card may have been frozen while the payment was pending approval.
    """
    card = lock_card(transaction, card_id)
    require_usable_card(transaction, card)
    if exceeds_spending_limit(transaction, card, payment.amount):
        raise SpendingLimitExceededError(
            f"amount={payment.amount} exceeds the spending limit of card_id={card_id}"
        )
    is_donation = payment.kind is BillerKind.DONATION
    charge = Charge(
        payment.amount,
        payment.biller_name,
        SpendingCategory.OTHER if is_donation else SpendingCategory.BILLS,
        bank_account=BankAccount.BILLERS,
        posting_kind=_get_posting_kind(payment),
        id=payment.id,
    )
    post_purchase(transaction, card, insert_card_transaction(transaction, card, charge), charge)
