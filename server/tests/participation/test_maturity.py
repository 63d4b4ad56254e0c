import pytest

from dev.gateways.pools import PoolStandIn
from kervan.participation.jobs import MATURITY_JOB
from tests.support.accounts import open_participation, publish_unit_value
from tests.support.bank import run_in_parallel

TERM_DAY_COUNT = 28


@pytest.fixture
def individual(bank):
    return bank.create_individual("10200.00")


@pytest.fixture
def read_account(bank, individual):
    """Opens an account with 100 units at 102 and returns a function that GETs a path under it."""
    account_id = open_participation(bank, individual)
    return lambda path="": bank.sign_in(individual.user).get(f"/accounts/{account_id}{path}").json()


def advance_to_maturity(bank, unit_value):
    bank.clock.advance_time(days=TERM_DAY_COUNT)
    publish_unit_value(bank, unit_value)


def test_profit_less_withholding_is_added_at_maturity(bank, read_account):
    advance_to_maturity(bank, "104")

    bank.run_worker()

    lines = read_account("/statements")["items"]
    assert [(line["kind"], line["amount"], line["balanceAfter"]) for line in lines[:2]] == [
        ("tax", "-35.00", "10365.00"),
        ("profit_share", "200.00", "10400.00"),
    ]


def test_loss_reduces_the_principal_without_withholding(bank, read_account):
    advance_to_maturity(bank, "101")

    bank.run_worker()

    line = read_account("/statements")["items"][0]
    assert (line["kind"], line["balanceAfter"]) == ("participation_loss", "10100.00")


def test_account_renews_with_its_new_balance(bank, read_account):
    advance_to_maturity(bank, "104")

    bank.run_worker()

    term = read_account("/participation")["currentTerm"]
    assert (term["principal"], term["openingUnitValue"], term["maturityDate"]) == (
        "10365.00",
        "104.000000",
        "2027-04-01",
    )


def test_payout_includes_its_calculation(bank, read_account):
    advance_to_maturity(bank, "104")
    bank.run_worker()

    [payout] = read_account("/participation/payouts")["items"]

    expected = {
        "units": "100.00000000",
        "openingUnitValue": "102.000000",
        "unitValue": "104.000000",
        "claim": "10400.00",
        "withholding": "35.00",
        "netProfit": "165.00",
    }
    assert {name: payout[name] for name in expected} == expected


@pytest.mark.parametrize(("unit_value", "expected"), [("104", "10365.00"), ("101", "10100.00")])
def test_parallel_workers_settle_once(bank, read_account, unit_value, expected):
    advance_to_maturity(bank, unit_value)

    run_in_parallel(lambda _: MATURITY_JOB.run_to_completion(bank.services), range(4))

    assert read_account()["balance"] == expected
    assert len(read_account("/participation/payouts")["items"]) == 1


def test_nothing_is_paid_the_day_before_maturity(bank, read_account):
    bank.clock.advance_time(days=TERM_DAY_COUNT - 1)

    bank.run_worker()

    assert read_account()["balance"] == "10200.00"


def test_late_worker_pays_each_missed_term_at_its_own_maturity_date(bank, read_account):
    bank.clock.advance_time(days=70)

    bank.run_worker()
    bank.run_worker()

    payouts = read_account("/participation/payouts")["items"]
    assert [payout["valuationDate"] for payout in payouts] == ["2027-04-01", "2027-03-01"]


def test_payout_is_deferred_until_its_unit_value_is_published(bank, read_account, monkeypatch):
    monkeypatch.setattr(PoolStandIn, "fetch_unit_values", lambda self, day: [])
    bank.clock.advance_time(days=TERM_DAY_COUNT)

    bank.run_worker()

    assert read_account("/participation/payouts")["items"] == []


def test_customer_is_notified_of_the_net_profit(bank, individual, read_account):
    advance_to_maturity(bank, "104")

    bank.run_worker()

    [notification] = bank.list_notifications(individual.user)
    assert "165,00 TL" in notification.body["tr"]
