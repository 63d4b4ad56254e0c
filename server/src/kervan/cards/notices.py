from kervan.cards.models import Card, CardTransaction, CardTransactionKind
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users

PIN_TITLE = LocalizedText(tr="Kart şifreniz değişti", en="Your card PIN was changed")
PIN_BODY = LocalizedText(
    tr="{digits} ile biten kartınızın şifresi değişti. Siz değiştirmediyseniz kartı dondurun.",
    en="The PIN of your card ending in {digits} was changed. Freeze the card if it was not you.",
)
TRANSACTION_TITLES = {
    CardTransactionKind.PURCHASE: LocalizedText(tr="Kart harcaması", en="Card purchase"),
    CardTransactionKind.DECLINED: LocalizedText(tr="Harcama reddedildi", en="Purchase declined"),
    CardTransactionKind.REFUND: LocalizedText(tr="Kartınıza iade yapıldı", en="Card refund"),
}
TRANSACTION_BODY = LocalizedText(
    tr="{merchant}: {amount}, {digits} ile biten kart.",
    en="{merchant}: {amount}, card ending in {digits}.",
)


def notify_pin_changed(transaction: Transaction, card: Card) -> None:
    body = PIN_BODY.fill_template(digits=card.last_four_digits)
    notice = Notice(PIN_TITLE, body, NotificationTarget.CARD, card.id)
    notify_account_users(transaction, card.account_id, notice)


def notify_card_transaction(transaction: Transaction, record: CardTransaction) -> None:
    card = transaction.get_record(Card, record.card_id)
    body = TRANSACTION_BODY.fill_template(
        merchant=record.merchant_name,
        amount=localize_money(record.amount, Currency.TRY),
        digits=card.last_four_digits,
    )
    notice = Notice(TRANSACTION_TITLES[record.kind], body, NotificationTarget.CARD, card.id)
    notify_account_users(transaction, card.account_id, notice)
