import pytest

from tests.support import cards
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import authorize_purchase, get_card, list_statements


@pytest.fixture
def refunded_card(bank, holder, client, credit_card):
    """A card with a positive balance of 300.00. The holder's account has 700.00."""
    authorize_purchase(bank, credit_card, "300.00", reference="P1")
    cards.pay_card(client, credit_card, holder.account, "300.00")
    cards.send_refund(bank, "P1", "300.00")
    return credit_card


def test_refund_above_the_debt_creates_a_credit_balance(client, refunded_card):
    assert get_card(client, refunded_card)["billing"]["creditBalance"] == "300.00"


def test_positive_balance_counts_in_assets(client, refunded_card):
    assert client.get("/assets").json()["total"] == "1000.00"


def test_debt_does_not_count_in_assets(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "300.00")

    assert client.get("/assets").json()["total"] == "1000.00"


def test_parallel_transfers_move_the_positive_balance_once(bank, holder, client, refunded_card):
    body = {"toAccountId": holder.account.id, "amount": "300.00"}

    run_in_parallel(
        lambda _: client.post(f"/cards/{refunded_card.id}/balance-transfers", body), range(4)
    )

    assert bank.get_balance(holder.account) == "1000.00"


def test_credit_limit_cannot_move_to_an_account(holder, client, refunded_card):
    body = {"toAccountId": holder.account.id, "amount": "300.01"}

    response = client.post(f"/cards/{refunded_card.id}/balance-transfers", body)

    assert get_error(response) == (409, "no_credit_balance")


def test_points_pay_the_debt(sign_in, billed_card):
    sign_in().post(f"/cards/{billed_card.id}/point-redemptions", {"amount": "2.25"})

    card = get_card(sign_in(), billed_card)
    assert (card["debt"], card["rewardPoints"]) == ("997.75", "0.25")


def test_more_points_than_earned_are_refused(sign_in, billed_card):
    response = sign_in().post(f"/cards/{billed_card.id}/point-redemptions", {"amount": "2.51"})

    assert get_error(response) == (422, "not_enough_points")


def test_payment_from_another_bank_pays_the_statement(bank, sign_in, billed_card):
    cards.pay_from_other_bank(bank, billed_card, "1000.00")

    assert list_statements(sign_in(), billed_card)[0]["status"] == "paid"


def test_closed_card_rejects_a_payment_from_another_bank(bank, client, credit_card):
    client.post(f"/cards/{credit_card.id}/close")

    assert cards.pay_from_other_bank(bank, credit_card, "5.00").json()["status"] == "rejected"
