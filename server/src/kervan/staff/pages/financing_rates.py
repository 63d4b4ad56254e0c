import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Annotated

from fastapi import Response
from pydantic import BeforeValidator, Field
from sqlalchemy import select

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import PositiveRate
from kervan.common.text import LocalizedText
from kervan.loans.published_rates import PublishedRate, RateCategory, get_effective_rate
from kervan.staff import rate_changes
from kervan.staff.console import SignedInStaff
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

MAX_MONTHLY_PERCENT = 20
LISTED_RATE_COUNT = 50
SELECT_LATEST_RATES = (
    select(PublishedRate)
    .order_by(PublishedRate.effective_date.desc(), PublishedRate.id.desc())
    .limit(LISTED_RATE_COUNT)
)

router = create_page_router("/staff/rates", StaffRole.OPERATIONS)
PAGE = StaffPage(LocalizedText("Finansman oranları", "Financing rates"), router)


def _normalize_typed_percent(text: str) -> str:
    return re.sub(r"[\s%]", "", text).replace(",", ".")


class RateForm(ReasonForm):
    category: RateCategory
    monthly_percent: Annotated[
        PositiveRate,
        BeforeValidator(_normalize_typed_percent),
        Field(le=MAX_MONTHLY_PERCENT, decimal_places=2),
    ]
    effective_date: date


@dataclass(frozen=True, slots=True)
class RateOverview:
    today: date
    current_rates: dict[RateCategory, Decimal]
    # Each rate with its status: scheduled, current, replaced or ended.
    history: list[tuple[PublishedRate, str]]


@router.get("")
async def show_rates(staff: SignedInStaff) -> Response:
    return staff.render_page(
        "operations/financing_rates.html",
        overview=await staff.services.run_in_transaction(_load_overview),
        category_names=rate_changes.CATEGORY_NAMES,
        localize_rate=rate_changes.localize_rate,
    )


@router.post("")
async def request_rate_change(staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(RateForm)
        approval = await staff.run_action(
            rate_changes.request_rate_change,
            form.category,
            form.monthly_percent / 100,
            form.effective_date,
            form.reason,
        )
        return staff.redirect_to_approval(approval)
    return await show_rates(staff)


def _load_overview(transaction: Transaction) -> RateOverview:
    today = get_local_date(transaction.now)
    rates = transaction.fetch_all(SELECT_LATEST_RATES)
    return RateOverview(
        today=today,
        current_rates={item: get_effective_rate(transaction, item, today) for item in RateCategory},
        history=[
            (rate, _get_rate_status(rate, rates[:index], today)) for index, rate in enumerate(rates)
        ],
    )


def _get_rate_status(rate: PublishedRate, later_rates: Sequence[PublishedRate], today: date) -> str:
    later_dates = [item.effective_date for item in later_rates if item.category is rate.category]
    if rate.effective_date in later_dates:
        return "replaced"
    if rate.effective_date > today:
        return "scheduled"
    return "ended" if any(day <= today for day in later_dates) else "current"
