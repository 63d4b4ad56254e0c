import pytest

from tests.support.bank import get_error
from tests.support.financing import build_application_body


def request_estimate(bank, **fields):
    query = {"product": "general_goods", "amount": "100000", "termMonths": 12, **fields}
    return bank.client.get("/calculators/financing", params=query)


def list_amounts(estimate):
    return [row["amount"] for row in estimate["schedule"]]


def test_zero_rate_divides_the_amount_by_the_term(bank):
    estimate = request_estimate(bank, amount="12000", monthlyProfitRate="0").json()

    assert estimate["installmentAmount"] == "1000.00"
    assert list_amounts(estimate) == ["1000.00"] * 12


def test_last_installment_absorbs_rounding(bank):
    estimate = request_estimate(bank, product="housing", monthlyProfitRate="0.03").json()

    assert list_amounts(estimate) == ["10046.21"] * 11 + ["10046.19"]


def test_general_goods_schedule_includes_kkdf_and_bsmv(bank):
    estimate = request_estimate(bank, monthlyProfitRate="0.0399").json()

    assert estimate["installmentAmount"] == "10649.04"
    assert estimate["installmentAmountWithTax"] == "11401.85"
    assert estimate["totalAmount"] == "136822.12"


def test_commercial_schedule_includes_only_bsmv(bank):
    estimate = request_estimate(
        bank, amount="300000", termMonths=24, monthlyProfitRate="0.0195", isCommercial=True
    ).json()

    assert estimate["installmentAmount"] == "15771.63"
    assert estimate["schedule"][0] == {
        "number": 1,
        "amount": "15946.80",
        "principal": "9804.30",
        "profit": "5850.00",
        "kkdf": "0.00",
        "bsmv": "292.50",
        "remaining": "290195.70",
    }


def test_estimate_at_the_published_rate_equals_the_application(bank):
    client = bank.sign_in(bank.create_individual().user)

    application = client.post("/financing", build_application_body()).json()

    assert request_estimate(bank).json()["schedule"] == application["schedule"]


@pytest.mark.parametrize(
    ("product", "amount", "price", "expected_months"),
    [
        ("general_goods", "125000.00", "900000", 36),
        ("general_goods", "125000.01", "900000", 24),
        ("general_goods", "250000.00", "900000", 24),
        ("general_goods", "250000.01", "900000", 12),
        ("vehicle", "1000", "400000.00", 48),
        ("vehicle", "1000", "400000.01", 36),
        ("vehicle", "1000", "800000.01", 24),
        ("vehicle", "1000", "1200000.01", 12),
        ("vehicle", "1000", "2000000.00", 12),
        ("vehicle", "1000", "2000000.01", 0),
        ("housing", "5000000", "9000000", 120),
    ],
)
def test_longest_term_follows_the_tiers(bank, product, amount, price, expected_months):
    estimate = request_estimate(bank, product=product, amount=amount, price=price).json()

    assert estimate["maxTermMonths"] == expected_months


def test_largest_input_is_computed(bank):
    response = request_estimate(
        bank, amount="999999999999999.99", termMonths=120, monthlyProfitRate="0.2"
    )

    assert response.json()["schedule"][-1]["remaining"] == "0.00"


@pytest.mark.parametrize(
    "fields",
    [
        {"amount": "0"},
        {"amount": "1e3"},
        {"amount": "0.005"},
        {"termMonths": 0},
        {"termMonths": 121},
        {"monthlyProfitRate": "3"},
        {"monthlyProfitRate": "-0.01"},
        {"monthlyProfitRate": "NaN"},
        {"product": "yacht"},
    ],
)
def test_invalid_input_is_rejected(bank, fields):
    assert get_error(request_estimate(bank, **fields)) == (422, "invalid_request")
