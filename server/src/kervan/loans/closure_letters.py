"""The letter that confirms that a loan is repaid."""

from datetime import datetime

from kervan.auth.actor import Actor
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency, localize_money
from kervan.common.text import Language, LocalizedText
from kervan.loans import document_texts as texts
from kervan.loans import queries
from kervan.loans.errors import LoanNotRepaidError
from kervan.loans.models import LoanStatus, RepaymentStatus
from kervan.loans.schemas import DocumentSection, LegalDocument

TITLE = LocalizedText("Finansman kapanış yazısı", "Financing closure letter")
HEADING = LocalizedText("İlgili makama", "To whom it may concern")
REPAID_TEXT = LocalizedText(
    "{customer}, {reference} numaralı finansmanın tamamını {date} tarihinde ödemiştir. "
    "Bu finansmandan doğan hiçbir borcu kalmamıştır.",
    "{customer} repaid financing {reference} in full on {date}, and owes nothing under it.",
)
WITHDRAWN_TEXT = LocalizedText(
    "{customer}, {reference} numaralı finansmanda cayma hakkını {date} tarihinde kullanmış, "
    "anaparayı ve işleyen kâr payını ödemiştir. Bu finansmandan doğan hiçbir borcu kalmamıştır.",
    "{customer} withdrew from financing {reference} on {date}, repaid the principal with the "
    "profit accrued, and owes nothing under it.",
)


def get_closure_letter(
    transaction: Transaction, actor: Actor, loan_id: str, language: Language
) -> LegalDocument:
    loan = queries.get_own_loan(transaction, actor, loan_id)
    if loan.status is not LoanStatus.REPAID or loan.closed_at is None:
        raise LoanNotRepaidError(f"loan_id={loan.id} has status={loan.status}")
    repayments = transaction.fetch_all(
        queries.SELECT_REPAYMENTS_BY_STATUS, loan_id=loan.id, status=RepaymentStatus.PAID
    )
    amounts = [
        (LocalizedText("Finansman tutarı", "Financing amount"), loan.principal),
        (
            LocalizedText("Toplam ödenen", "Total paid"),
            sum((item.amount for item in repayments), ZERO),
        ),
        (LocalizedText("İndirim", "Rebate"), sum((item.rebate for item in repayments), ZERO)),
    ]
    facts: list[tuple[LocalizedText, str | LocalizedText]] = [
        (texts.CUSTOMER, actor.customer_name),
        (texts.GOODS, texts.GOODS_NAMES[loan.product]),
        (texts.SELLER, loan.seller_name),
        (LocalizedText("Kullandırım tarihi", "Start date"), _localize_date(loan.created_at)),
        (LocalizedText("Kapanış tarihi", "Closing date"), _localize_date(loan.closed_at)),
        *((label, localize_money(amount, Currency.TRY)) for label, amount in amounts),
    ]
    text = (WITHDRAWN_TEXT if loan.is_withdrawn else REPAID_TEXT).fill_template(
        customer=actor.customer_name, reference=loan.reference, date=_localize_date(loan.closed_at)
    )
    return LegalDocument(
        title=TITLE.get_text(language),
        reference=loan.reference,
        facts=texts.build_facts(facts, language),
        sections=[
            DocumentSection(heading=HEADING.get_text(language), text=text.get_text(language))
        ],
    )


def _localize_date(moment: datetime) -> LocalizedText:
    return texts.localize_date(get_local_date(moment))
