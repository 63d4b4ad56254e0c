from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kervan.gateways.http import GatewayError
from kervan.gateways.pools import HttpPoolGateway
from kervan.participation.rules import calculate_claim, calculate_units
from tests.support.accounts import publish_pool
from tests.support.bank import get_error
from tests.support.http_server import serve_json


def get_estimate(bank, amount="100000.00", currency="TRY", term_months=1):
    query = {"amount": amount, "currency": currency, "termMonths": term_months}
    return bank.client.get("/calculators/profit-share", params=query)


def test_estimate_applies_the_past_rate_to_the_days_of_the_term(bank):
    publish_pool(bank)

    estimate = get_estimate(bank).json()

    # 2% in 30 days is 24.33% a year, and 100,000 * 0.2433 * 28 / 365 = 1,866.41.
    assert (estimate["annualGrossRate"], estimate["dayCount"]) == ("0.2433", 28)
    assert (estimate["grossProfit"], estimate["withholding"], estimate["netProfit"]) == (
        "1866.41",
        "326.62",
        "1539.79",
    )


@pytest.mark.parametrize(
    ("currency", "term_months", "expected"),
    [
        ("TRY", 1, ("0.85", "0.175")),
        ("TRY", 6, ("0.88", "0.175")),
        ("TRY", 12, ("0.90", "0.15")),
        ("USD", 3, ("0.40", "0.25")),
        ("XAU", 12, ("0.10", "0.15")),
    ],
)
def test_ratio_and_withholding_follow_currency_and_term(bank, currency, term_months, expected):
    bank.run_worker()

    estimate = get_estimate(bank, currency=currency, term_months=term_months).json()

    assert (estimate["sharingRatio"], estimate["withholdingRate"]) == expected


@pytest.mark.parametrize(("amount", "currency"), [("249.99", "TRY"), ("49.99", "XAG")])
def test_amount_below_the_minimum_is_refused(bank, amount, currency):
    assert get_error(get_estimate(bank, amount, currency)) == (422, "participation_below_minimum")


def test_term_of_two_months_is_refused(bank):
    assert get_error(get_estimate(bank, term_months=2)) == (422, "invalid_request")


def test_pool_without_history_gives_no_estimate(bank):
    assert get_error(get_estimate(bank)) == (503, "unit_value_unavailable")


@given(
    principal=st.decimals("0.01", "999999999999999.99", places=2),
    unit_value=st.decimals("1", "100000", places=6),
)
def test_unchanged_unit_value_returns_exactly_the_principal(principal, unit_value):
    assert calculate_claim(calculate_units(principal, unit_value), unit_value) == principal


def test_gateway_reads_the_unit_values_of_a_day():
    item = {"currency": "TRY", "termMonths": 1, "unitValue": "102.500001"}
    with serve_json({"items": [item]}) as (service, requests):
        [value] = HttpPoolGateway(service).fetch_unit_values(date(2027, 2, 1))

    assert (requests[0]["path"], value.unit_value) == (
        "/unit-values/2027-02-01",
        Decimal("102.500001"),
    )


def test_gateway_refuses_a_unit_value_of_zero():
    item = {"currency": "TRY", "termMonths": 1, "unitValue": "0"}
    with serve_json({"items": [item]}) as (service, _), pytest.raises(GatewayError):
        HttpPoolGateway(service).fetch_unit_values(date(2027, 2, 1))
