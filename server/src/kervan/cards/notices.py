from dataclasses import dataclass

from kervan.cards.models import Card, CardTransaction, CardTransactionKind
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users


@dataclass(frozen=True, slots=True)
class CardNotice:
    """`body` is a template, in which `{digits}` is the card's `last_four_digits`."""

    title: LocalizedText
    body: LocalizedText


PIN_CHANGED = CardNotice(
    LocalizedText(tr="Kart şifreniz değişti", en="Your card PIN was changed"),
    LocalizedText(
        tr="{digits} ile biten kartınızın şifresi değişti. Siz değiştirmediyseniz kartı dondurun.",
        en="The PIN of your card ending in {digits} was changed. "
        "Freeze the card if it was not you.",
    ),
)
CARD_SHIPPED = CardNotice(
    LocalizedText(tr="Yeni kartınız yolda", en="Your new card is on its way"),
    LocalizedText(
        tr="Kartınız adresinize gönderildi. Elinize ulaşınca uygulamadan etkinleştirin.",
        en="Your card was sent to your address. Activate it in the app when it arrives.",
    ),
)
ADDRESS_NEEDED = CardNotice(
    LocalizedText(tr="Yeni kartınız için adres gerekli", en="We need an address for your new card"),
    LocalizedText(
        tr="{digits} ile biten kartın yenisini gönderebilmemiz için adresinizi ekleyin.",
        en="Add your address so that we can replace your card ending in {digits}.",
    ),
)
CARD_CLOSED = CardNotice(
    LocalizedText(tr="Kartınız kapatıldı", en="Your card was closed"),
    LocalizedText(
        tr="{digits} ile biten kart artık kullanılamaz.",
        en="The card ending in {digits} can no longer be used.",
    ),
)
VIRTUAL_CARD_CREATED = CardNotice(
    LocalizedText(tr="Sanal kart oluşturuldu", en="Virtual card created"),
    LocalizedText(
        tr="{digits} ile biten sanal kartınız hazır. Siz oluşturmadıysanız kartı kapatın.",
        en="Your virtual card ending in {digits} is ready. Close it if it was not you.",
    ),
)
TRANSACTION_TITLES = {
    CardTransactionKind.PURCHASE: LocalizedText(tr="Kart harcaması", en="Card purchase"),
    CardTransactionKind.DECLINED: LocalizedText(tr="Harcama reddedildi", en="Purchase declined"),
    CardTransactionKind.REFUND: LocalizedText(tr="Kartınıza iade yapıldı", en="Card refund"),
    CardTransactionKind.PENDING: LocalizedText(tr="Provizyon alındı", en="Pending card purchase"),
    CardTransactionKind.RELEASED: LocalizedText(tr="Provizyon kaldırıldı", en="Card hold released"),
    CardTransactionKind.CASH_WITHDRAWAL: LocalizedText(tr="Para çekildi", en="Cash withdrawal"),
    CardTransactionKind.DEBT_PAYMENT: LocalizedText(
        tr="Kartınıza ödeme geldi", en="Card payment received"
    ),
}
TRANSACTION_BODY = LocalizedText(
    tr="{merchant}: {amount}, {digits} ile biten kart.",
    en="{merchant}: {amount}, card ending in {digits}.",
)


def notify_card_users(
    transaction: Transaction, card: Card, notice: CardNotice, **values: str | LocalizedText
) -> None:
    body = notice.body.fill_template(digits=card.last_four_digits, **values)
    notify_account_users(
        transaction, card.account_id, Notice(notice.title, body, NotificationTarget.CARD, card.id)
    )


def notify_card_transaction(transaction: Transaction, record: CardTransaction) -> None:
    notify_card_users(
        transaction,
        transaction.get_record(Card, record.card_id),
        CardNotice(TRANSACTION_TITLES[record.kind], TRANSACTION_BODY),
        merchant=record.merchant_name,
        amount=localize_money(record.amount, Currency.TRY),
    )
