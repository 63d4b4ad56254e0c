import pytest

from kervan.common.identifiers import build_iban
from tests.support.transfers import set_local_time

LANDLORD_IBAN = build_iban("00064", "5501234987")


@pytest.fixture
def client(bank):
    sender = bank.create_individual("50000.00")
    set_local_time(bank, "2027-02-01T23:58")
    bank.sign_in(sender.user).send_transfer(
        sender.account, "27500.00", LANDLORD_IBAN, toName="İlkay Işık", description="Şubat kirası"
    )
    set_local_time(bank, "2027-02-02T00:01")
    client = bank.sign_in(sender.user)
    client.send_transfer(sender.account, "27.50", toName="Deniz Aksoy")
    return client


def list_names(client, **params):
    return [item["toName"] for item in client.get("/transfers", **params).json()["items"]]


@pytest.mark.parametrize(
    "text", ["ilkay isik", "IŞIK", "subat kirasi", "27500", "27.500", "27,500.00", "5501 2349 87"]
)
def test_search_finds_the_transfer(client, text):
    assert list_names(client, searchText=text) == ["İlkay Işık"]


def test_search_parses_a_decimal_comma(client):
    assert list_names(client, searchText="27,5") == ["Deniz Aksoy"]


def test_percent_sign_is_not_a_wildcard(client):
    assert list_names(client, searchText="%") == []


def test_dates_are_istanbul_days(client):
    assert list_names(client, to="2027-02-01") == ["İlkay Işık"]
    assert list_names(client, **{"from": "2027-02-02"}) == ["Deniz Aksoy"]
