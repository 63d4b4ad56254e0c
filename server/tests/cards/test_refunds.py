from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import authorize_purchase, get_card, list_installments, send_refund


def test_full_refund_reverses_debt_installments_and_points(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "900.00", reference="P1", installmentCount=3)

    send_refund(bank, "P1", "900.00")

    card = get_card(client, credit_card)
    assert (card["debt"], card["rewardPoints"]) == ("0.00", "0.00")
    assert list_installments(client, credit_card) == []


def test_partial_refund_reduces_the_latest_installments(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "900.00", reference="P1", installmentCount=3)

    send_refund(bank, "P1", "400.00")

    assert list_installments(client, credit_card) == [("2027-03-01", "200.00")]


def test_partial_refunds_reverse_exactly_the_points_earned(bank, client, credit_card):
    authorize_purchase(bank, credit_card, "100.00", reference="P1")

    for amount in ("33.33", "33.33", "33.34"):
        send_refund(bank, "P1", amount)

    assert get_card(client, credit_card)["rewardPoints"] == "0.00"


def test_refunds_cannot_exceed_the_purchase(bank, holder):
    authorize_purchase(bank, holder.debit_card, "100.00", reference="P1")
    send_refund(bank, "P1", "60.00")

    response = send_refund(bank, "P1", "40.01")

    assert get_error(response) == (422, "refund_exceeds_purchase")


def test_declined_purchase_cannot_be_refunded(bank, holder):
    authorize_purchase(bank, holder.debit_card, "5000.00", reference="P1")

    assert get_error(send_refund(bank, "P1", "1.00")) == (422, "refund_exceeds_purchase")


def test_parallel_repeats_credit_once(bank, holder):
    authorize_purchase(bank, holder.debit_card, "100.00", reference="P1")

    responses = run_in_parallel(lambda _: send_refund(bank, "P1", "10.00", "R1"), range(6))

    assert {response.status_code for response in responses} == {204}
    assert bank.get_balance(holder.account) == "910.00"


def test_frozen_card_can_be_refunded(bank, holder, client):
    authorize_purchase(bank, holder.debit_card, "100.00", reference="P1")
    client.patch(f"/cards/{holder.debit_card.id}", {"frozen": True})

    send_refund(bank, "P1", "100.00")

    assert bank.get_balance(holder.account) == "1000.00"
