from decimal import Decimal

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.qr.models import QrSession, QrSessionKind

CASH_TITLES = {
    QrSessionKind.ATM_WITHDRAW: LocalizedText(tr="ATM’den para çekildi", en="Cash withdrawn"),
    QrSessionKind.ATM_DEPOSIT: LocalizedText(tr="ATM’den para yatırıldı", en="Cash deposited"),
}
CASH_BODY = LocalizedText(tr="{atm}: {amount}.", en="{atm}: {amount}.")


def notify_cash_transaction(
    transaction: Transaction, session: QrSession, account_id: str, amount: Decimal
) -> None:
    body = CASH_BODY.fill_template(atm=session.name, amount=localize_money(amount, Currency.TRY))
    notice = Notice(CASH_TITLES[session.kind], body, NotificationTarget.ACCOUNT, account_id)
    notify_account_users(transaction, account_id, notice)
