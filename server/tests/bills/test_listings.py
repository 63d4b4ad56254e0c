"""How bill payments appear in the activity list and in upcoming payments."""

from tests.support.bills import create_bill, create_subscription, pay_bill, pay_elsewhere
from tests.support.cards import create_credit_card


def test_search_finds_a_bill_paid_by_credit_card(bank, customer, client):
    card = create_credit_card(bank, customer.customer)
    pay_bill(client, create_bill(bank), cardId=card.id).raise_for_status()

    lines = client.get("/transactions?searchText=lodos").json()["items"]

    assert [(line["amount"], line["cardId"]) for line in lines] == [("-300.00", card.id)]


def test_bill_rejected_as_already_paid_is_no_longer_upcoming(bank, customer, client):
    create_subscription(bank, customer.user)
    bill = create_bill(bank)
    pay_bill(client, bill, accountId=customer.account.id).raise_for_status()
    pay_elsewhere(bank, bill)

    bank.run_worker()
    bank.run_worker()

    assert client.get("/upcoming-payments").json()["items"] == []
