from decimal import Decimal

import pytest

from kervan.loans.published_rates import PublishedRate
from tests.support.onboarding import override_settings
from tests.support.staff import (
    decide_as_second_employee,
    get_page_text,
    get_pending_approval_path,
)
from tests.support.transfers import set_local_time

DEFAULT_RATE = Decimal("0.0399")


def request_change(staff, **fields):
    defaults = {
        "category": "general_goods",
        "monthly_percent": "3.49",
        "effective_date": "2027-02-01",
        "reason": "Committee decision",
    }
    return staff.post("/staff/rates", **defaults | fields)


def publish_rate(bank, staff, **fields):
    request_change(staff, **fields)
    assert decide_as_second_employee(bank).status_code == 303


def get_calculator_rate(bank, product="general_goods"):
    params = {"product": product, "amount": "50000.00", "termMonths": 12}
    estimate = bank.client.get("/calculators/financing", params=params).json()
    return Decimal(estimate["publishedProfitRate"])


def test_request_alone_changes_nothing(bank, staff):
    request_change(staff)

    assert get_calculator_rate(bank) == DEFAULT_RATE


def test_requester_cannot_approve(bank, staff):
    request_change(staff)

    assert staff.post(f"{get_pending_approval_path(bank)}/approve").status_code == 403


@pytest.mark.parametrize("typed", ["3.49", "3,49", "%3,49", " 3.49 % "])
def test_approved_rate_applies_at_once(bank, staff, typed):
    publish_rate(bank, staff, monthly_percent=typed)

    assert get_calculator_rate(bank) == Decimal("0.0349")


def test_other_products_keep_their_rate(bank, staff):
    publish_rate(bank, staff)

    assert get_calculator_rate(bank, "housing") == Decimal("0.0289")


@pytest.mark.parametrize(
    ("local_time", "rate"), [("2027-02-04T23:59:59", "0.0399"), ("2027-02-05T00:00:00", "0.0349")]
)
def test_rate_applies_from_midnight_of_its_effective_date(bank, staff, local_time, rate):
    publish_rate(bank, staff, effective_date="2027-02-05")

    set_local_time(bank, local_time)

    assert get_calculator_rate(bank) == Decimal(rate)


def test_later_change_for_the_same_date_replaces_the_first(bank, staff):
    publish_rate(bank, staff)

    publish_rate(bank, staff, monthly_percent="3.59")

    assert get_calculator_rate(bank) == Decimal("0.0359")
    assert "3.59% In effect 01/02/2027 General goods 3.49% Replaced" in get_page_text(
        staff.get("/staff/rates")
    )


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"monthly_percent": "349"}, "Enter the rate as 3.49."),
        ({"monthly_percent": "0.0349"}, "Enter the rate as 3.49."),
        ({"monthly_percent": "0"}, "Enter the rate as 3.49."),
        ({"monthly_percent": "3.99"}, "This rate already applies"),
        ({"effective_date": "2027-01-31"}, "This date has passed."),
        ({"effective_date": "2072-02-01"}, "at most one year"),
    ],
)
def test_invalid_change_is_rejected_and_keeps_the_form(staff, fields, message):
    page_text = get_page_text(request_change(staff, **fields))

    assert message in page_text
    assert "Committee decision" in page_text


def test_approval_after_the_effective_date_is_rejected(bank, staff):
    request_change(staff)
    bank.clock.advance_time(days=1)

    assert "This date has passed." in get_page_text(decide_as_second_employee(bank))
    assert bank.list_records(PublishedRate) == []


def test_approval_is_rejected_when_the_previous_rate_changed(bank, staff, monkeypatch):
    request_change(staff)
    override_settings(monkeypatch, bank, general_goods_profit_rate=Decimal("0.03"))

    assert "The previous rate changed" in get_page_text(decide_as_second_employee(bank))
