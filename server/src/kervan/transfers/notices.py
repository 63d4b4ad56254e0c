from decimal import Decimal

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.transfers.models import Transfer

RECEIVED_TITLE = LocalizedText(tr="Hesabınıza para geldi", en="You received money")
RECEIVED_BODY = LocalizedText(tr="{name}, {amount} gönderdi.", en="{name} sent you {amount}.")
FAILED_TITLE = LocalizedText(tr="Transferiniz iade edildi", en="Your transfer was returned")
FAILED_BODY = LocalizedText(
    tr="{name} adlı alıcıya gönderdiğiniz {amount}, işlem ücretiyle birlikte hesabınıza döndü.",
    en="The {amount} you sent to {name} is back in your account, with its fee.",
)
PAYROLL_FAILED_BODY = LocalizedText(
    tr="Bir maaş ödemesi, işlem ücretiyle birlikte hesabınıza döndü.",
    en="A payroll payment is back in your account, with its fee.",
)
QUEUED_SENT_TITLE = LocalizedText(tr="Bekleyen EFT'niz gönderildi", en="Your queued EFT was sent")
QUEUED_SENT_BODY = LocalizedText(
    tr="{name} adlı alıcıya {amount} gönderildi.", en="{amount} was sent to {name}."
)
ADDRESS_MOVED_TITLE = LocalizedText(tr="Kolay Adresiniz taşındı", en="Your Kolay Adres was moved")
ADDRESS_MOVED_BODY = LocalizedText(
    tr="···{closed} hesabı kapandığı için numaranıza gelen para artık ···{open} hesabına yatar.",
    en="You closed the account ···{closed}, so money sent to your number now goes to ···{open}.",
)


def notify_money_received(
    transaction: Transaction, account_id: str, sender_name: str, amount: Decimal, currency: Currency
) -> None:
    body = RECEIVED_BODY.fill_template(name=sender_name, amount=localize_money(amount, currency))
    notice = Notice(RECEIVED_TITLE, body, NotificationTarget.ACCOUNT, account_id)
    notify_account_users(transaction, account_id, notice)


def notify_transfer_failed(transaction: Transaction, transfer: Transfer) -> None:
    amount = localize_money(transfer.amount, transfer.currency)
    body = FAILED_BODY.fill_template(name=transfer.to_name, amount=amount)
    notice = Notice(FAILED_TITLE, body, NotificationTarget.TRANSFER, transfer.id)
    if transfer.is_payroll:
        target = NotificationTarget.BULK_PAYMENT
        notice = Notice(FAILED_TITLE, PAYROLL_FAILED_BODY, target, transfer.bulk_payment_id)
    notify_account_users(transaction, transfer.from_account_id, notice)


def notify_queued_transfer_sent(transaction: Transaction, transfer: Transfer) -> None:
    amount = localize_money(transfer.amount, transfer.currency)
    body = QUEUED_SENT_BODY.fill_template(name=transfer.to_name, amount=amount)
    notice = Notice(QUEUED_SENT_TITLE, body, NotificationTarget.TRANSFER, transfer.id)
    notify_account_users(transaction, transfer.from_account_id, notice)


def notify_easy_address_moved(
    transaction: Transaction, closed: Account, replacement: Account
) -> None:
    body = ADDRESS_MOVED_BODY.fill_template(closed=closed.iban[-4:], open=replacement.iban[-4:])
    notice = Notice(ADDRESS_MOVED_TITLE, body, NotificationTarget.ACCOUNT, replacement.id)
    notify_account_users(transaction, replacement.id, notice)
