from dev import qr_codes
from tests.support.cards import authorize_purchase
from tests.support.qr import confirm_cash, start_session
from tests.support.simulator import submit_simulator_form


def test_atm_dispenses_a_confirmed_withdrawal(bank, customer, client):
    session = start_session(client, qr_codes.ATM_CODE)
    confirm_cash(client, session, customer.account, "200.00")
    bank.run_worker()

    page = submit_simulator_form(
        bank, "terminals/complete", reference=session["reference"], amount="200.00"
    )

    assert session["reference"] in page.text
    assert bank.get_balance(customer.account) == "800.00"


def test_scanner_is_offered_the_amount_on_the_till(bank, client):
    submit_simulator_form(bank, "terminals/sale", amount="75.25")

    payload = bank.client.get("/dev/qr-codes").json()["Shop till"]

    assert start_session(client, payload)["amount"] == "75.25"


def test_declined_purchase_shows_its_reason(bank, customer):
    token = customer.debit_card.card_token

    page = submit_simulator_form(
        bank, "cards/purchase", card_token=token, merchant="hotel_abroad", amount="10"
    )

    assert "Declined: abroad_disabled." in page.text


def test_purchase_can_be_refunded(bank, customer):
    authorize_purchase(bank, customer.debit_card, "100.00", reference="P1")

    submit_simulator_form(bank, "cards/refund", purchase_reference="P1", amount="40")

    assert bank.get_balance(customer.account) == "940.00"
