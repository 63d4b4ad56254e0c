from collections import Counter

from kervan.auth.models import Role
from kervan.cards.models import Card
from kervan.common.money import Currency
from kervan.ledger.models import AccountStatus
from kervan.transfers.execution import fail_transfer
from kervan.transfers.models import Transfer
from tests.support.accounts import add_account, open_participation, post_line
from tests.support.bank import get_error, run_in_parallel


def close_account(client, account):
    return client.post(f"/accounts/{account.id}/close")


def test_closed_account_moves_to_the_closed_list(bank):
    individual = bank.create_individual()
    client = bank.sign_in(individual.user)

    close_account(client, individual.accounts[Currency.USD])

    assert [item["currency"] for item in client.get("/accounts").json()["items"]] == ["TRY", "XAU"]
    assert [item["currency"] for item in client.get("/closed-accounts").json()["items"]] == ["USD"]


def test_closing_twice_succeeds(bank):
    individual = bank.create_individual()
    client = bank.sign_in(individual.user)
    close_account(client, individual.accounts[Currency.USD])

    assert close_account(client, individual.accounts[Currency.USD]).json()["status"] == "closed"


def test_account_with_a_balance_stays_open(bank):
    individual = bank.create_individual()
    bank.deposit_cash(individual.accounts[Currency.USD], "0.01")

    response = close_account(bank.sign_in(individual.user), individual.accounts[Currency.USD])

    assert get_error(response) == (409, "account_has_balance")


def test_account_with_a_hold_stays_open(bank):
    individual = bank.create_individual()
    add_account(bank, individual)
    bank.clock.advance_time(hours=10)
    client = bank.sign_in(individual.user)
    client.send_transfer(individual.account, "100.00", type="eft")

    assert get_error(close_account(client, individual.account)) == (409, "account_has_hold")


def test_last_try_account_stays_open(bank):
    individual = bank.create_individual("0.00")

    response = close_account(bank.sign_in(individual.user), individual.account)

    assert get_error(response) == (409, "last_try_account")


def test_participation_account_does_not_count_as_the_remaining_try_account(bank):
    individual = bank.create_individual("10200.00")
    open_participation(bank, individual)

    response = close_account(bank.sign_in(individual.user), individual.account)

    assert get_error(response) == (409, "last_try_account")


def test_parallel_requests_leave_one_try_account(bank):
    company = bank.create_company("0.00")
    accounts = [company.account, add_account(bank, company)]
    client = bank.sign_in(company.users[Role.ADMIN])

    responses = run_in_parallel(lambda account: close_account(client, account), accounts)

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "last_try_account"): 1}


def test_account_with_a_pending_approval_stays_open(bank):
    company = bank.create_company("20000.00")
    add_account(bank, company)
    bank.sign_in(company.users[Role.MAKER]).send_transfer(company.account, "15000.00")
    post_line(bank, company.account, "-20000.00")

    response = close_account(bank.sign_in(company.users[Role.ADMIN]), company.account)

    assert get_error(response) == (409, "account_has_pending_item")


def test_another_customers_account_cannot_be_closed(bank):
    account = bank.create_individual().accounts[Currency.USD]

    response = close_account(bank.sign_in(bank.create_individual().user), account)

    assert get_error(response) == (404, "not_found")
    assert bank.get_account(account).status is AccountStatus.OPEN


def test_debit_card_moves_to_the_remaining_try_account(bank):
    individual = bank.create_individual("0.00")
    remaining_account = add_account(bank, individual)

    close_account(bank.sign_in(individual.user), individual.account)

    assert [card.account_id for card in bank.list_records(Card)] == [remaining_account.id]


def test_returned_payment_reopens_the_closed_account(bank):
    individual = bank.create_individual("108.37")
    add_account(bank, individual)
    client = bank.sign_in(individual.user)
    transfer = client.send_transfer(individual.account, "100.00").json()
    assert close_account(client, individual.account).json()["status"] == "closed"

    [record] = bank.list_records(Transfer, Transfer.id == transfer["id"])
    bank.run_function(fail_transfer, record, None)

    account = client.get(f"/accounts/{individual.account.id}").json()
    assert (account["status"], account["balance"]) == ("open", "108.37")
