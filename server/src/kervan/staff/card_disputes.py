from kervan.cards import disputes
from kervan.cards.models import Card
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText, localize_text
from kervan.staff.approvals.kinds import DetailRows
from kervan.staff.support.dispute_kind import DisputeKind
from kervan.staff.support.labels import NO_VALUE
from kervan.staff.templating import format_datetime
from kervan.support_cases.models import CaseTopic, SupportCase


def _list_purchase_rows(transaction: Transaction, case: SupportCase) -> DetailRows:
    purchase = disputes.get_disputed_purchase(transaction, case)
    card = transaction.get_record(Card, purchase.card_id)
    return [
        (LocalizedText("Kart", "Card"), f"···· {card.last_four_digits}"),
        (LocalizedText("İş yeri", "Merchant"), purchase.merchant_name),
        (
            LocalizedText("Tarih", "Date"),
            localize_text(lambda language: format_datetime(purchase.created_at, language)),
        ),
        (LocalizedText("Tutar", "Amount"), localize_money(purchase.amount, Currency.TRY)),
        (
            LocalizedText("İade edilen", "Refunded"),
            localize_money(purchase.refunded_amount, Currency.TRY),
        ),
        (LocalizedText("İşlem referansı", "Core reference"), purchase.core_reference or NO_VALUE),
    ]


CARD_DISPUTE = DisputeKind(
    topic=CaseTopic.CARD_DISPUTE,
    list_rows=_list_purchase_rows,
    uphold=disputes.uphold_dispute,
    decline=disputes.decline_dispute,
)
