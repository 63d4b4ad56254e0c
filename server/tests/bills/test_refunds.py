from kervan.ledger.models import Account, AccountStatus
from tests.support.bills import create_bill, pay_bill, pay_elsewhere


def test_refund_reopens_an_account_that_closed_meanwhile(bank, customer, client):
    client.post("/accounts", {"currency": "TRY"}).raise_for_status()
    bill = create_bill(bank, "1000.00")
    pay_bill(client, bill, accountId=customer.account.id).raise_for_status()
    client.post(f"/accounts/{customer.account.id}/close").raise_for_status()
    pay_elsewhere(bank, bill)

    bank.run_worker()

    [account] = bank.list_records(Account, Account.id == customer.account.id)
    assert (account.status, str(account.balance)) == (AccountStatus.OPEN, "1000.00")
