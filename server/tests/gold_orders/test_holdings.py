from datetime import timedelta

import pytest

from kervan.common.money import Currency
from tests.support.markets import create_gold_draft, publish_prices


@pytest.fixture
def buyer(bank):
    publish_prices(bank, XAU=("1000", "1001"))
    individual = bank.create_individual("0.00")
    bank.deposit_cash(individual.accounts[Currency.XAU], "100.00")
    return individual


@pytest.fixture
def order_id(bank, buyer):
    client = bank.sign_in(buyer.user)
    draft = create_gold_draft(client, buyer.accounts[Currency.XAU], barGrams=100, qty=1).json()
    proof = client.request_proof(f"/gold-orders/drafts/{draft['id']}/challenge")
    return client.post("/gold-orders", {"draftId": draft["id"], **proof}).json()["id"]


def test_zakat_counts_gold_that_is_not_delivered_yet(bank, buyer, order_id):
    assert bank.sign_in(buyer.user).get("/zakat").json()["amount"] == "2500.00"


def test_total_counts_gold_that_is_not_delivered_yet(bank, buyer, order_id):
    assert bank.sign_in(buyer.user).get("/assets").json()["total"] == "100000.00"


def test_cancelled_order_is_counted_once_on_each_day(bank, buyer, order_id):
    bank.clock.time += timedelta(days=1)
    client = bank.sign_in(buyer.user)
    client.post(f"/gold-orders/{order_id}/cancel")

    history = client.get("/assets").json()["history"]

    assert [point["total"] for point in history[-2:]] == ["100000.00", "100000.00"]
