from collections import Counter

import pytest

from kervan.common.money import Currency
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import authorize_purchase, get_card, list_installments


@pytest.fixture
def create_draft(bank, holder, client, credit_card):
    """Returns a function that creates a draft for a card with 900.00 of debt in 3 installments."""
    authorize_purchase(bank, credit_card, "900.00", installmentCount=3)

    def post_draft(amount, **fields):
        body = {"cardId": credit_card.id, "fromAccountId": holder.account.id, "amount": amount}
        return client.post("/card-payments/drafts", {**body, **fields})

    return post_draft


def submit_draft(client, draft, **options):
    return client.post("/card-payments", {"draftId": draft.json()["id"]}, **options)


def test_payment_moves_money_from_the_account_to_the_card(
    bank, holder, client, credit_card, create_draft
):
    submit_draft(client, create_draft("300.00"))

    card = get_card(client, credit_card)
    assert (card["debt"], card["dueDebt"], card["available"]) == ("600.00", "0.00", "4400.00")
    assert bank.get_balance(holder.account) == "700.00"


def test_payment_above_the_due_debt_settles_the_earliest_installments(
    client, credit_card, create_draft
):
    submit_draft(client, create_draft("700.00"))

    assert list_installments(client, credit_card) == [("2027-04-01", "200.00")]


def test_payment_above_the_debt_is_refused(create_draft):
    assert get_error(create_draft("900.01")) == (422, "payment_exceeds_debt")


def test_debit_card_has_no_debt_to_pay(holder, create_draft):
    response = create_draft("1.00", cardId=holder.debit_card.id)

    assert get_error(response) == (422, "payment_exceeds_debt")


def test_payment_above_the_balance_is_refused(bank, holder, create_draft):
    authorize_purchase(bank, holder.debit_card, "500.00")

    assert get_error(create_draft("900.00")) == (422, "insufficient_funds")


def test_source_must_be_in_lira(holder, create_draft):
    response = create_draft("1.00", fromAccountId=holder.accounts[Currency.USD].id)

    assert get_error(response) == (409, "account_not_usable")


def test_frozen_card_can_be_paid(client, credit_card, create_draft):
    client.patch(f"/cards/{credit_card.id}", {"frozen": True})

    assert submit_draft(client, create_draft("100.00")).json()["status"] == "completed"


def test_draft_executes_once_under_different_keys(bank, holder, client, create_draft):
    draft = create_draft("100.00")

    responses = run_in_parallel(lambda _: submit_draft(client, draft), range(5))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 4}
    assert bank.get_balance(holder.account) == "900.00"


def test_same_key_replays_the_receipt(client, create_draft):
    draft = create_draft("100.00")
    first = submit_draft(client, draft, idempotency_key="K1")

    assert submit_draft(client, draft, idempotency_key="K1").json() == first.json()


def test_two_drafts_cannot_overpay_the_debt(client, create_draft):
    first, second = create_draft("500.00"), create_draft("500.00")
    submit_draft(client, first)

    assert get_error(submit_draft(client, second)) == (422, "payment_exceeds_debt")


def test_draft_expires_after_ten_minutes(bank, holder, create_draft):
    draft = create_draft("100.00")
    bank.clock.advance_time(minutes=10)

    response = submit_draft(bank.sign_in(holder.user), draft)

    assert get_error(response) == (409, "debt_payment_closed")


def test_submitted_payment_is_returned_as_completed(client, create_draft):
    payment = submit_draft(client, create_draft("100.00")).json()

    assert client.get(f"/card-payments/{payment['id']}").json() == payment


def test_draft_of_another_customer_is_not_found(bank, create_draft):
    other_client = bank.sign_in(bank.create_individual().user)

    assert get_error(submit_draft(other_client, create_draft("1.00"))) == (404, "not_found")
