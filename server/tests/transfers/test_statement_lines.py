from kervan.common.identifiers import build_iban
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.transfers import mark_account_closed


def get_latest_line(client, account, kind):
    path = f"/accounts/{account.id}/statements"
    return client.get(f"{path}/{client.get(path, kind=kind).json()['items'][0]['id']}").json()


def test_outgoing_line_has_the_recipients_iban(sender, client):
    client.send_transfer(sender.account, "1.00")

    assert get_latest_line(client, sender.account, "fast")["counterpartyIban"] == OTHER_BANK_IBAN


def test_fee_line_has_no_iban(sender, client):
    client.send_transfer(sender.account, "1.00")

    assert get_latest_line(client, sender.account, "fee")["counterpartyIban"] is None


def test_received_havale_has_the_senders_iban(bank, sender, client):
    recipient = bank.create_individual()
    client.send_transfer(sender.account, "1.00", recipient.account.iban)

    line = get_latest_line(bank.sign_in(recipient.user), recipient.account, "havale")

    assert (line["counterpartyIban"], line["isCounterpartyPayable"]) == (sender.account.iban, True)


def test_closed_account_is_not_payable(bank, sender, client):
    recipient = bank.create_individual()
    client.send_transfer(sender.account, "1.00", recipient.account.iban)
    mark_account_closed(bank, recipient.account)

    assert get_latest_line(client, sender.account, "havale")["isCounterpartyPayable"] is False


def test_payment_from_another_bank_has_the_senders_iban(bank, sender, client):
    from_iban = build_iban("00064", "7")
    payment = {"reference": "1", "type": "eft", "fromName": "Hakan Çelik", "amount": "5.00"}
    bank.send_callback(
        "/core/payments/incoming", {**payment, "fromIban": from_iban, "toIban": sender.account.iban}
    )

    assert get_latest_line(client, sender.account, "eft")["counterpartyIban"] == from_iban
