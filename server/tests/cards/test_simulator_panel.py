from tests.support.simulator import submit_simulator_form


def send_message(bank, card, message, amount):
    fields = {"card_token": card.card_token, "merchant": "hotel", "reference": "H1"}
    return submit_simulator_form(bank, "cards/purchase", message=message, amount=amount, **fields)


def test_pending_purchase_offers_its_capture(bank, holder):
    page = send_message(bank, holder.debit_card, "pre-authorization", "300")

    assert 'aria-label="Final amount"' in page.text


def test_reversal_releases_the_hold(bank, holder):
    send_message(bank, holder.debit_card, "pre-authorization", "300")

    send_message(bank, holder.debit_card, "reversal", "300")

    assert bank.get_account(holder.account).blocked == 0
