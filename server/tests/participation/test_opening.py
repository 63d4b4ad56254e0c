from collections import Counter
from types import SimpleNamespace

import pytest

from kervan.auth.models import Role
from kervan.ledger.models import Account, AccountType
from kervan.participation.models import Participation
from tests.support.accounts import (
    create_participation_draft,
    open_participation,
    post_line,
    publish_pool,
    publish_unit_value,
)
from tests.support.bank import get_error, run_in_parallel


@pytest.fixture
def individual(bank):
    publish_pool(bank)
    return bank.create_individual("30000.00")


def create_open_request(bank, individual):
    draft = create_participation_draft(bank.sign_in(individual.user), individual.account)
    return {"draftId": draft.json()["id"]}


def test_opening_moves_the_amount_into_the_new_account(bank, individual):
    account_id = open_participation(bank, individual)

    account = bank.sign_in(individual.user).get(f"/accounts/{account_id}").json()

    assert (account["type"], account["balance"]) == ("participation", "10200.00")
    assert bank.get_balance(individual.account) == "19800.00"


def test_deposit_buys_units_at_the_unit_value_of_the_day(bank, individual):
    account_id = open_participation(bank, individual)

    detail = bank.sign_in(individual.user).get(f"/accounts/{account_id}/participation").json()

    term = detail["currentTerm"]
    assert (term["units"], term["maturityDate"]) == ("100.00000000", "2027-03-01")


def test_detail_shows_the_profit_so_far_and_the_days_left(bank, individual):
    account_id = open_participation(bank, individual)
    bank.clock.advance_time(days=16)
    publish_unit_value(bank, "103")

    detail = bank.sign_in(individual.user).get(f"/accounts/{account_id}/participation").json()

    assert (detail["currentTerm"]["netProfit"], detail["daysToMaturity"]) == ("82.50", 12)


def test_maturities_list_only_the_callers_accounts(bank, individual):
    account_id = open_participation(bank, individual)
    open_participation(bank, bank.create_individual("30000.00"))

    items = bank.sign_in(individual.user).get("/participation-maturities").json()["items"]

    assert items == [{"accountId": account_id, "maturityDate": "2027-03-01", "daysToMaturity": 28}]


def test_draft_opens_once_under_different_keys(bank, individual):
    body = create_open_request(bank, individual)
    client = bank.sign_in(individual.user)

    responses = run_in_parallel(lambda _: client.post("/participations", body), range(4))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 3}
    assert bank.get_balance(individual.account) == "19800.00"


def test_lost_response_is_resolved_by_reading_the_draft(bank, individual):
    body = create_open_request(bank, individual)
    client = bank.sign_in(individual.user)
    opened = client.post("/participations", body).json()

    assert client.get(f"/participations/{body['draftId']}").json() == {**opened, "status": "open"}


def test_expired_draft_is_refused(bank, individual):
    body = create_open_request(bank, individual)
    bank.clock.advance_time(minutes=10)

    response = bank.sign_in(individual.user).post("/participations", body)

    assert get_error(response) == (409, "participation_draft_expired")


def test_worker_deletes_only_abandoned_drafts(bank, individual):
    open_participation(bank, individual)
    create_open_request(bank, individual)
    bank.clock.advance_time(days=2)

    bank.run_worker()

    assert [item.status for item in bank.list_records(Participation)] == ["open"]


def test_funds_spent_after_the_draft_leave_no_account(bank, individual):
    body = create_open_request(bank, individual)
    post_line(bank, individual.account, "-25000.00")

    response = bank.sign_in(individual.user).post("/participations", body)

    assert get_error(response) == (422, "insufficient_funds")
    assert bank.list_records(Account, Account.type == AccountType.PARTICIPATION) == []


def test_deposit_is_not_priced_at_an_earlier_days_unit_value(bank, individual):
    bank.clock.advance_time(days=1)
    body = create_open_request(bank, individual)

    response = bank.sign_in(individual.user).post("/participations", body)

    assert get_error(response) == (503, "unit_value_unavailable")


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [("249.99", "participation_below_minimum"), ("30000.01", "insufficient_funds")],
)
def test_draft_checks_the_amount(bank, individual, amount, expected_code):
    response = create_participation_draft(bank.sign_in(individual.user), individual.account, amount)

    assert get_error(response) == (422, expected_code)


def test_another_customers_draft_is_not_found(bank, individual):
    body = create_open_request(bank, individual)
    client = bank.sign_in(bank.create_individual().user)

    assert get_error(client.post("/participations", body)) == (404, "not_found")
    assert get_error(client.get(f"/participations/{body['draftId']}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("role", "expected_code"), [(Role.MAKER, "forbidden"), (Role.ADMIN, "limit_exceeded")]
)
def test_company_deposit_needs_an_admin_within_the_limit(bank, role, expected_code):
    company = bank.create_company("2000000.00")
    client = bank.sign_in(company.users[role])

    response = create_participation_draft(client, company.account, "1000000.01")

    assert get_error(response) == (403, expected_code)


def test_transfers_from_and_to_the_account_are_refused(bank, individual):
    account_id = open_participation(bank, individual)
    client = bank.sign_in(individual.user)
    account = SimpleNamespace(**client.get(f"/accounts/{account_id}").json())

    outgoing = client.create_draft(account, "10.00")
    incoming = client.create_draft(individual.account, "10.00", account.iban)

    assert get_error(outgoing)[1] == "account_not_usable"
    assert get_error(incoming)[1] == "recipient_not_found"
