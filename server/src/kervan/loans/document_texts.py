"""The wording that a contract and a closure letter share."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from kervan.common.text import Language, LocalizedText
from kervan.loans.models import FinancingProduct
from kervan.loans.schemas import DocumentFact

CUSTOMER = LocalizedText("Müşteri", "Customer")
SELLER = LocalizedText("Satıcı", "Seller")
GOODS = LocalizedText("Mal", "Goods")
GOODS_NAMES = {
    FinancingProduct.GENERAL_GOODS: LocalizedText("Mal veya hizmet", "Goods or services"),
    FinancingProduct.VEHICLE: LocalizedText("Taşıt", "Vehicle"),
    FinancingProduct.HOUSING: LocalizedText("Taşınmaz", "Real estate"),
}


def localize_date(day: date) -> LocalizedText:
    return LocalizedText(tr=f"{day:%d.%m.%Y}", en=f"{day:%d/%m/%Y}")


def localize_percent(ratio: Decimal) -> LocalizedText:
    number = f"{(ratio * 100).normalize():f}"
    return LocalizedText(tr=f"%{number.replace('.', ',')}", en=f"{number}%")


def build_facts(
    facts: Iterable[tuple[LocalizedText, str | LocalizedText]], language: Language
) -> list[DocumentFact]:
    return [
        DocumentFact(
            label=label.get_text(language),
            value=value if isinstance(value, str) else value.get_text(language),
        )
        for label, value in facts
    ]
