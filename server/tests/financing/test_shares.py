from decimal import Decimal

import pytest

from kervan.auth.models import Role
from kervan.financing.models import FinancingApplication
from kervan.loans.models import FinancingProduct
from tests.support.bank import get_error
from tests.support.financing import accept_offer, build_application_body, create_offer

FULL_PRICE_VEHICLE = build_application_body(product="vehicle", price="100000.00")


def get_estimate(bank, **params):
    params = {"product": "general_goods", "amount": "100000.00", "termMonths": 12, **params}
    return bank.client.get("/calculators/financing", params=params).json()


@pytest.mark.parametrize(
    ("price", "expected"),
    [
        ("400000.00", "280000.00"),
        ("400000.01", "200000.00"),
        ("1200000.00", "360000.00"),
        ("2000000.00", "400000.00"),
        ("2000000.01", "0.00"),
    ],
)
def test_vehicle_share_falls_with_the_price(bank, price, expected):
    assert get_estimate(bank, product="vehicle", price=price)["maxAmount"] == expected


@pytest.mark.parametrize(
    ("price", "energy_class", "owns_home", "expected"),
    [
        ("5000000.00", "a_or_b", False, "4500000.00"),
        ("7000000.00", "c", False, "4900000.00"),
        ("10000000.00", "other", False, "5000000.00"),
        ("20000000.00", "a_or_b", True, "2500000.00"),
        ("30000000.00", "c", False, "9000000.00"),
    ],
)
def test_housing_share_follows_value_class_and_ownership(
    bank, price, energy_class, owns_home, expected
):
    result = get_estimate(
        bank, product="housing", price=price, energyClass=energy_class, ownsHome=owns_home
    )

    assert result["maxAmount"] == expected


def test_consumer_cannot_finance_a_vehicle_at_its_full_price(bank):
    response = bank.sign_in(bank.create_individual().user).post("/financing", FULL_PRICE_VEHICLE)

    assert get_error(response) == (422, "financing_amount_above_share")
    assert response.json()["values"]["maxAmount"] == "70000.00"


def test_second_home_is_limited_to_a_quarter_of_the_share(bank):
    body = build_application_body(
        product="housing", price="400000.00", energyClass="a_or_b", ownsHome=True
    )

    response = bank.sign_in(bank.create_individual().user).post("/financing", body)

    assert response.json()["values"]["maxAmount"] == "90000.00"


def test_company_can_finance_the_full_price(bank):
    maker = bank.sign_in(bank.create_company().users[Role.MAKER])

    assert maker.post("/financing", FULL_PRICE_VEHICLE).json()["status"] == "submitted"


def test_approved_offer_above_the_share_stays_valid(bank):
    customer = bank.create_individual()
    offer = create_offer(bank, customer, product=FinancingProduct.VEHICLE)
    bank.update_record(FinancingApplication, offer, price=Decimal(100_000))

    assert accept_offer(bank.sign_in(customer.user), offer).json()["status"] == "accepted"


def test_annual_cost_rate_compounds_the_monthly_rate_with_taxes(bank):
    assert float(get_estimate(bank)["annualCostRate"]) == pytest.approx(1.05187**12 - 1, abs=1e-6)


def test_allocation_fee_and_its_bsmv_raise_the_annual_cost_rate(bank):
    result = get_estimate(bank, termMonths=1, monthlyProfitRate="0", allocationFeeRate="0.005")

    # (100,000 ÷ 99,425)^12 − 1
    assert (result["allocationFee"], result["annualCostRate"]) == ("575.00", "0.071650")


@pytest.mark.parametrize("amount", ["0.01", "999999999999999.99"])
@pytest.mark.parametrize("rate", ["0", "0.2"])
def test_annual_cost_rate_exists_for_extreme_input(bank, amount, rate):
    result = get_estimate(
        bank, amount=amount, termMonths=120, monthlyProfitRate=rate, allocationFeeRate="0.2"
    )

    assert Decimal(result["annualCostRate"]) >= 0


def test_offer_states_its_annual_cost_rate(bank):
    customer = bank.create_individual()
    create_offer(bank, customer)

    [offer] = bank.sign_in(customer.user).get("/financing").json()["items"]

    assert offer["annualCostRate"] == get_estimate(bank)["annualCostRate"]
