"""Renders an offer's murabaha contract: its terms, the template's clauses and the schedule."""

import tomllib
from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from pathlib import Path
from string import Template
from textwrap import wrap

from pydantic import BaseModel

from kervan.common.money import ZERO, Currency, format_money
from kervan.common.settings import Settings
from kervan.common.text import Language, LocalizedText
from kervan.financing.models import FinancingApplication
from kervan.financing.terms import get_annual_cost_rate
from kervan.loans import document_texts as texts
from kervan.loans.products import build_agreed_schedule
from kervan.loans.schedule import ScheduleRow
from kervan.loans.schemas import DocumentSection, DocumentTable, LegalDocument

DEFAULT_TEMPLATE_PATH = Path(__file__).with_name("contract_template.toml")
# Keyed by template placeholder, in the order in which the contract lists its terms.
TERM_LABELS = {
    "customer": texts.CUSTOMER,
    "goods": texts.GOODS,
    "seller": texts.SELLER,
    "seller_iban": LocalizedText("Satıcı IBAN", "Seller's IBAN"),
    "price": LocalizedText("Satıcının fiyatı", "Seller's price"),
    "down_payment": LocalizedText("Peşinat", "Down payment"),
    "cost": LocalizedText("Bankanın maliyeti", "Bank's cost"),
    "profit": LocalizedText("Bankanın kârı", "Bank's profit"),
    "sale_price": LocalizedText("Vadeli satış bedeli", "Deferred sale price"),
    "tax": LocalizedText("KKDF ve BSMV", "KKDF and BSMV"),
    "total": LocalizedText("Toplam ödeme", "Total payable"),
    "term_months": LocalizedText("Taksit sayısı", "Installments"),
    "monthly_rate": LocalizedText("Aylık kâr oranı", "Monthly profit rate"),
    "annual_cost_rate": LocalizedText("Yıllık maliyet oranı", "Annual cost rate"),
}
SCHEDULE_HEADING = LocalizedText("Ödeme planı", "Schedule")
SCHEDULE_COLUMNS = [
    LocalizedText("No", "No."),
    LocalizedText("Taksit", "Installment"),
    LocalizedText("Anapara", "Principal"),
    LocalizedText("Kâr payı", "Profit"),
    LocalizedText("Vergi ve fon", "Taxes"),
    LocalizedText("Kalan anapara", "Remaining"),
]


class TemplateSection(BaseModel, extra="forbid"):
    heading: str
    text: str
    is_consumer_only: bool = False


class ContractTemplate(BaseModel, extra="forbid"):
    title: str
    sections: list[TemplateSection]


def render_contract(
    settings: Settings, offer: FinancingApplication, customer_name: str
) -> dict[Language, LegalDocument]:
    path = settings.financing_contract_template_path or DEFAULT_TEMPLATE_PATH
    templates = tomllib.loads(path.read_text(encoding="utf-8-sig"))
    schedule = build_agreed_schedule(offer)
    documents = {}
    for language in Language:
        template = ContractTemplate.model_validate(templates[language])
        values = _format_terms(offer, schedule, language) | {
            "customer": customer_name,
            "withdrawal_days": str(settings.financing_withdrawal_days),
        }
        documents[language] = LegalDocument(
            title=template.title,
            reference=offer.reference,
            facts=texts.build_facts(
                ((label, values[name]) for name, label in TERM_LABELS.items()), language
            ),
            sections=[
                DocumentSection(heading=item.heading, text=Template(item.text).substitute(values))
                for item in template.sections
                if not (item.is_consumer_only and offer.is_commercial)
            ],
            table=_build_schedule_table(schedule, language),
        )
    return documents


def _format_terms(
    offer: FinancingApplication, schedule: Sequence[ScheduleRow], language: Language
) -> dict[str, str]:
    profit = sum((row.profit for row in schedule), ZERO)
    amounts = {
        "price": offer.price,
        "down_payment": offer.price - offer.principal,
        "cost": offer.principal,
        "profit": profit,
        "sale_price": offer.principal + profit,
        "tax": offer.total_amount - offer.principal - profit,
        "total": offer.total_amount,
    }
    annual_cost_rate = get_annual_cost_rate(offer).quantize(Decimal("0.0001"), ROUND_HALF_UP)
    return {
        **{name: format_money(amount, Currency.TRY, language) for name, amount in amounts.items()},
        "goods": offer.goods_description or texts.GOODS_NAMES[offer.product].get_text(language),
        "seller": offer.seller_name,
        "seller_iban": " ".join(wrap(offer.seller_iban, 4)),
        "term_months": str(offer.term_months),
        "monthly_rate": texts.localize_percent(offer.monthly_profit_rate).get_text(language),
        "annual_cost_rate": texts.localize_percent(annual_cost_rate).get_text(language),
    }


def _build_schedule_table(schedule: Sequence[ScheduleRow], language: Language) -> DocumentTable:
    def format_row(row: ScheduleRow) -> list[str]:
        amounts = [row.amount, row.principal, row.profit, row.kkdf + row.bsmv, row.remaining]
        return [str(row.number), *(format_money(item, Currency.TRY, language) for item in amounts)]

    return DocumentTable(
        heading=SCHEDULE_HEADING.get_text(language),
        columns=[column.get_text(language) for column in SCHEDULE_COLUMNS],
        rows=[format_row(row) for row in schedule],
    )
