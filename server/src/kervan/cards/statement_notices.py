from decimal import Decimal

from kervan.cards.arrears import get_remaining_debt, get_remaining_minimum
from kervan.cards.models import Card
from kervan.cards.notices import CardNotice, notify_card_users
from kervan.cards.statement_models import CardStatement
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText

AMOUNTS_DUE = LocalizedText(
    tr="{digits} ile biten kart: son ödeme {date}, dönem borcu {debt}, asgari ödeme {minimum}.",
    en="Card ending in {digits}: {debt} is due on {date}, and the minimum is {minimum}.",
)
STATEMENT_READY = CardNotice(
    LocalizedText(tr="Ekstreniz hazır", en="Your card statement is ready"), AMOUNTS_DUE
)
DUE_SOON = CardNotice(
    LocalizedText(tr="Son ödeme gününüz yaklaşıyor", en="Your card payment is due soon"),
    AMOUNTS_DUE,
)
MINIMUM_MISSED = CardNotice(
    LocalizedText(tr="Kart ödemeniz gecikti", en="Your card payment is overdue"),
    LocalizedText(
        tr="{digits} ile biten kartın {minimum} tutarındaki asgari ödemesi {date} tarihinde "
        "yapılmadı. Kartınızın harcamaya kapanmaması için lütfen ödeyin.",
        en="The minimum of {minimum} on your card ending in {digits} was due on {date}. "
        "Please pay it to keep using the card.",
    ),
)
AUTOMATIC_PAYMENT_MADE = CardNotice(
    LocalizedText(tr="Otomatik kart ödemesi yapıldı", en="Automatic card payment made"),
    LocalizedText(
        tr="{digits} ile biten kartınıza {amount} ödendi.",
        en="{amount} was paid to your card ending in {digits}.",
    ),
)
AUTOMATIC_PAYMENT_SHORT = CardNotice(
    LocalizedText(tr="Otomatik kart ödemesi yapılamadı", en="Automatic card payment not made"),
    LocalizedText(
        tr="Bakiyeniz, {digits} ile biten kartın {amount} tutarındaki ödemesine yetmedi. "
        "Yettiğinde tamamı ödenecek.",
        en="Your balance does not cover {amount} for the card ending in {digits}. "
        "It will be paid as soon as it does.",
    ),
)
AUTOMATIC_PAYMENT_CANCELLED = CardNotice(
    LocalizedText(tr="Otomatik kart ödemesi durduruldu", en="Automatic card payment stopped"),
    LocalizedText(
        tr="Talimatı veren kullanıcı artık bu tutarı hesaptan ödeyemiyor. {digits} ile biten "
        "kartın borcunu ödeyip talimatı yenileyin.",
        en="The user who set it up can no longer pay this amount from the account. Pay the card "
        "ending in {digits} and set it up again.",
    ),
)


def notify_statement_ready(transaction: Transaction, card: Card, statement: CardStatement) -> None:
    _notify_amounts_due(transaction, card, statement, STATEMENT_READY)


def notify_due_soon(transaction: Transaction, card: Card, statement: CardStatement) -> None:
    _notify_amounts_due(transaction, card, statement, DUE_SOON)


def notify_minimum_missed(transaction: Transaction, card: Card, statement: CardStatement) -> None:
    _notify_amounts_due(transaction, card, statement, MINIMUM_MISSED)


def notify_amount(
    transaction: Transaction, card: Card, notice: CardNotice, amount: Decimal
) -> None:
    notify_card_users(transaction, card, notice, amount=localize_money(amount, Currency.TRY))


def _notify_amounts_due(
    transaction: Transaction, card: Card, statement: CardStatement, notice: CardNotice
) -> None:
    notify_card_users(
        transaction,
        card,
        notice,
        date=f"{statement.due_date:%d.%m.%Y}",
        debt=localize_money(get_remaining_debt(statement), Currency.TRY),
        minimum=localize_money(get_remaining_minimum(statement), Currency.TRY),
    )
