"""Lets staff cancel the pending payments of a blocked user, who cannot sign in to do so."""

from collections.abc import Iterator

from kervan.auth.access_blocks import list_access_blocks
from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.payment_controls.waiting_payments import WaitingPayment, WaitingPayments
from kervan.staff.audit import record_staff_action
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffUser
from kervan.waiting_payments import WAITING_PAYMENTS

NOT_WAITING = LocalizedText(
    "Bu ödeme artık beklemiyor veya kullanıcının erişimi yeniden açıldı.",
    "This payment is no longer waiting, or the user's access is open again.",
)
NOTICE_TITLE = LocalizedText("Bekleyen bir ödeme durduruldu", "A waiting payment was stopped")
NOTICE_BODY = LocalizedText(
    "{name} adlı alıcıya gidecek {amount} tutarındaki ödemeyi güvenliğiniz için iptal ettik.",
    "To protect you, we cancelled the payment of {amount} to {name}.",
)


def list_stoppable_payments(transaction: Transaction, user: User) -> list[WaitingPayment]:
    return [payment for _, payment in _lock_stoppable_payments(transaction, user)]


def stop_waiting_payment(
    transaction: Transaction, staff_user: StaffUser, user_id: str, subject_id: str, reason: str
) -> None:
    user = transaction.get_record(User, user_id, lock=True)
    for kind, payment in _lock_stoppable_payments(transaction, user):
        if payment.subject_id == subject_id:
            kind.stop_payment(transaction, subject_id)
            _audit_and_notify(transaction, staff_user, user, payment, reason)
            return
    raise ActionConflictError(f"subject_id={subject_id} is not stoppable", NOT_WAITING)


def _lock_stoppable_payments(
    transaction: Transaction, user: User
) -> Iterator[tuple[WaitingPayments, WaitingPayment]]:
    if not list_access_blocks(transaction, [user.id]):
        return
    for kind in WAITING_PAYMENTS:
        for payment in kind.lock_payments(transaction, user.id):
            # Skip a financing's payment to its seller: this user created it, but it debits the
            # bank's account.
            if transaction.get_record(Account, payment.account_id).customer_id == user.customer_id:
                yield kind, payment


def _audit_and_notify(
    transaction: Transaction,
    staff_user: StaffUser,
    user: User,
    payment: WaitingPayment,
    reason: str,
) -> None:
    record_staff_action(
        transaction,
        staff_user,
        "waiting_payment.stopped",
        payment.subject_id,
        customer_id=user.customer_id,
        details={
            "amount": str(payment.amount),
            "currency": payment.currency,
            "counterparty": payment.counterparty,
            "staff_reason": reason,
        },
    )
    amount = localize_money(payment.amount, payment.currency)
    body = NOTICE_BODY.fill_template(name=payment.counterparty, amount=amount)
    notice = Notice(NOTICE_TITLE, body, NotificationTarget.ACCOUNT, payment.account_id)
    notify_account_users(transaction, payment.account_id, notice)
