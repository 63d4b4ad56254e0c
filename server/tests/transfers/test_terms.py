import pytest

from kervan.common.money import Currency
from tests.support.bank import get_error
from tests.support.markets import publish_prices
from tests.support.transfers import preview_transfer, set_local_time


@pytest.mark.parametrize(
    ("amount", "fee"),
    [
        ("0.01", "8.37"),
        ("8300.00", "8.37"),
        ("8300.01", "16.76"),
        ("399000.00", "16.76"),
        ("399000.01", "209.38"),
    ],
)
def test_interbank_fee_follows_the_tiers(sender, client, amount, fee):
    assert preview_transfer(client, sender.account, amount).json()["fee"] == fee


@pytest.mark.parametrize(
    ("amount", "fee"), [("8300.00", "4.19"), ("8300.01", "8.38"), ("399000.01", "104.69")]
)
def test_havale_fee_is_half_rounded_up(bank, sender, client, amount, fee):
    iban = bank.create_individual().account.iban

    assert preview_transfer(client, sender.account, amount, iban).json()["fee"] == fee


def test_havale_in_another_currency_is_free(bank, sender, client):
    publish_prices(bank, USD=("50", "51"))
    iban = bank.create_individual().accounts[Currency.USD].iban

    preview = preview_transfer(client, sender.accounts[Currency.USD], "100.00", iban).json()

    assert (preview["type"], preview["fee"]) == ("havale", "0.00")


@pytest.mark.parametrize(
    ("amount", "expected_types"), [("100000.00", ["fast", "eft"]), ("100000.01", ["eft"])]
)
def test_fast_is_suggested_up_to_its_limit(sender, client, amount, expected_types):
    preview = preview_transfer(client, sender.account, amount).json()

    assert (preview["type"], preview["availableTypes"]) == (expected_types[0], expected_types)


def test_fast_above_its_limit_is_rejected(sender, client):
    response = preview_transfer(client, sender.account, "100000.01", type="fast")

    assert get_error(response) == (422, "transfer_type_unavailable")


def test_non_try_transfer_to_another_bank_is_rejected(sender, client):
    response = preview_transfer(client, sender.accounts[Currency.USD], "1.00")

    assert get_error(response) == (422, "interbank_requires_try")


def test_havale_between_currencies_is_rejected(sender, client):
    response = preview_transfer(client, sender.account, "1.00", sender.accounts[Currency.USD].iban)

    assert get_error(response) == (422, "currency_mismatch")


def test_shortfall_counts_the_fee_and_the_blocked_amount(bank, sender):
    set_local_time(bank, "2027-02-01T20:00")
    client = bank.sign_in(sender.user)
    client.send_transfer(sender.account, "91.63", type="eft")

    assert preview_transfer(client, sender.account, "400.00").json()["shortfall"] == "8.37"


@pytest.mark.parametrize(
    ("local_time", "is_queued", "execution_date"),
    [
        ("2027-02-01T08:29:59", True, "2027-02-01"),
        ("2027-02-01T08:30", False, "2027-02-01"),
        ("2027-02-01T16:59:59", False, "2027-02-01"),
        ("2027-02-01T17:00", True, "2027-02-02"),
        ("2027-02-05T17:00", True, "2027-02-08"),
        ("2027-02-06T11:00", True, "2027-02-08"),
        ("2027-03-08T12:29", False, "2027-03-08"),
        ("2027-03-08T14:00", True, "2027-03-12"),
        ("2027-04-23T11:00", True, "2027-04-26"),
    ],
)
def test_eft_execution_date_depends_on_eft_hours(
    bank, sender, local_time, is_queued, execution_date
):
    set_local_time(bank, local_time)

    preview = preview_transfer(bank.sign_in(sender.user), sender.account, "1.00", type="eft").json()

    assert (preview["isQueued"], preview["executionDate"]) == (is_queued, execution_date)


def test_fast_is_sent_on_a_sunday_night(bank, sender):
    set_local_time(bank, "2027-02-07T03:00")

    transfer = bank.sign_in(sender.user).send_transfer(sender.account, "1.00").json()

    assert transfer["status"] == "sent"
