from collections import Counter

import pytest

from dev.factories import grant_role_permissions
from dev.gateways.rates import set_feed_outage
from kervan.auth.models import Role
from kervan.cards.models import Card
from kervan.common.money import Currency
from tests.support.bank import get_error, get_wrong_code, run_in_parallel
from tests.support.cards import create_credit_card
from tests.support.markets import (
    create_gold_draft,
    open_account,
    place_gold_order,
    prepare_gold_order,
    publish_prices,
)


@pytest.fixture
def company(bank):
    return bank.create_company()


@pytest.fixture
def company_gold(bank, company):
    """An XAU account with 100 g, on which the maker's limit is 10 g."""
    account = open_account(bank, company.customer, Currency.XAU, "100")
    bank.run_function(grant_role_permissions, company.users, account, 10)
    return account


def cancel_order(client, order):
    return client.post(f"/gold-orders/{order['id']}/cancel")


def test_account_pays_bar_grams_times_quantity(bank, client, gold):
    order = place_gold_order(client, gold)

    assert (order["status"], bank.get_balance(gold)) == ("placed", "15.00")


def test_branch_order_has_the_branch_address(client, gold, branch):
    order = place_gold_order(client, gold, delivery="branch", branchId=branch.id)

    assert (order["branchName"], order["address"]) == (branch.name, branch.address)


def test_order_above_the_gold_balance_returns_insufficient_funds(client, gold):
    response = create_gold_draft(client, gold, barGrams=10, qty=3)

    assert get_error(response) == (422, "insufficient_funds")


def test_account_must_be_in_gold(client, buyer):
    assert get_error(create_gold_draft(client, buyer.account)) == (409, "account_not_usable")


@pytest.mark.parametrize(
    "fields",
    [
        {"barGrams": 2},
        {"qty": 0},
        {"qty": 1.5},
        {"qty": 10**30},
        {"address": "Moda" + " " * 10},
        {"city": None},
        {"delivery": "branch"},
    ],
)
def test_invalid_order_is_rejected(client, gold, fields):
    assert create_gold_draft(client, gold, **fields).status_code == 422


def test_sms_names_the_bars_and_the_destination(bank, client, gold):
    prepare_gold_order(client, gold)

    text = bank.list_sms(client.user.phone)[0].text

    assert "2 x 5 gr külçe siparişi (teslimat: İstanbul, Moda Cad. No: 12" in text


def test_wrong_code_leaves_the_balance_unchanged(bank, client, gold):
    body = prepare_gold_order(client, gold)

    response = client.post("/gold-orders", body | {"otpCode": get_wrong_code(body["otpCode"])})

    assert (get_error(response), bank.get_balance(gold)) == ((422, "otp_invalid"), "25.00")


def test_draft_submitted_in_parallel_is_paid_once(bank, client, gold):
    body = prepare_gold_order(client, gold)

    responses = run_in_parallel(lambda _: client.post("/gold-orders", body), range(4))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 3}
    assert bank.get_balance(gold) == "15.00"


def test_card_is_charged_the_quoted_price_rounded_up(bank, client, buyer):
    body = prepare_gold_order(client, buyer.debit_card)
    publish_prices(bank, XAU=("7000", "7100"))

    order = client.post("/gold-orders", body).json()

    assert (order["amount"], bank.get_balance(buyer.account)) == ("60114.10", "39885.90")


def test_expired_draft_returns_410(bank, client, buyer):
    body = prepare_gold_order(client, buyer.debit_card)
    bank.clock.advance_time(seconds=301)

    response = bank.sign_in(buyer.user).post("/gold-orders", body)

    assert get_error(response) == (410, "quote_expired")


def test_card_frozen_after_the_summary_is_rejected(bank, client, buyer):
    body = prepare_gold_order(client, buyer.debit_card)
    bank.update_record(Card, buyer.debit_card, is_frozen=True)

    assert get_error(client.post("/gold-orders", body)) == (409, "card_frozen")


def test_order_above_the_credit_card_limit_returns_insufficient_funds(bank, client, buyer):
    card = create_credit_card(bank, buyer.customer, limit="60114.09")

    assert get_error(create_gold_draft(client, card)) == (422, "insufficient_funds")


def test_feed_outage_rejects_only_card_orders(bank, client, buyer, gold):
    set_feed_outage(bank.services.store, True)

    assert get_error(create_gold_draft(client, buyer.debit_card)) == (503, "rates_unavailable")
    assert create_gold_draft(client, gold).status_code == 200


def test_parallel_cancellations_return_the_grams_once(bank, client, gold):
    order = place_gold_order(client, gold)

    responses = run_in_parallel(lambda _: cancel_order(client, order), range(4))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 3}
    assert bank.get_balance(gold) == "25.00"


def test_cancelling_refunds_a_card_in_full_after_the_price_fell(bank, client, buyer):
    order = place_gold_order(client, buyer.debit_card)
    publish_prices(bank, XAU=("5000", "5100"))

    cancel_order(client, order)

    assert bank.get_balance(buyer.account) == "100000.00"


def test_account_with_an_open_order_cannot_be_closed(client, gold):
    place_gold_order(client, gold, qty=5)

    assert get_error(client.post(f"/accounts/{gold.id}/close")) == (409, "account_has_gold_order")


def test_list_excludes_drafts(client, gold):
    order = place_gold_order(client, gold)
    create_gold_draft(client, gold)

    assert [item["id"] for item in client.get("/gold-orders").json()["items"]] == [order["id"]]


def test_another_customer_can_neither_read_nor_cancel_an_order(bank, client, gold):
    order = place_gold_order(client, gold)
    other_client = bank.sign_in(bank.create_individual().user)

    assert other_client.get(f"/gold-orders/{order['id']}").status_code == 404
    assert cancel_order(other_client, order).status_code == 404


def test_order_above_a_makers_limit_is_rejected(bank, company, company_gold):
    maker = bank.sign_in(company.users[Role.MAKER])

    assert get_error(create_gold_draft(maker, company_gold, qty=3)) == (403, "limit_exceeded")


@pytest.mark.parametrize(
    ("role", "expected_status"), [(Role.ADMIN, 200), (Role.APPROVER, 403), (Role.VIEWER, 403)]
)
def test_only_an_admin_cancels_a_colleagues_order(
    bank, company, company_gold, role, expected_status
):
    order = place_gold_order(bank.sign_in(company.users[Role.MAKER]), company_gold)

    assert cancel_order(bank.sign_in(company.users[role]), order).status_code == expected_status
