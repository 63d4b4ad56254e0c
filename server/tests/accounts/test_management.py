from collections import Counter

import pytest

from kervan.auth.models import Role
from kervan.common.identifiers import normalize_iban
from kervan.ledger.models import Account
from tests.support.accounts import add_branch
from tests.support.bank import get_error, run_in_parallel


@pytest.mark.parametrize(
    ("currency", "expected_type"), [("TRY", "current"), ("EUR", "current"), ("XAG", "metal")]
)
def test_opened_account_has_the_type_of_its_currency(bank, currency, expected_type):
    client = bank.sign_in(bank.create_individual().user)

    account = client.post("/accounts", {"currency": currency}).json()

    assert (account["type"], account["balance"]) == (expected_type, "0.00")


def test_opened_account_has_a_valid_kervan_iban(bank):
    client = bank.sign_in(bank.create_individual().user)

    iban = client.post("/accounts", {"currency": "EUR"}).json()["iban"]

    assert (normalize_iban(iban), iban[4:9]) == (iban, "09990")


def test_repeated_request_opens_one_account(bank):
    client = bank.sign_in(bank.create_individual().user)

    run_in_parallel(
        lambda _: client.post("/accounts", {"currency": "EUR"}, idempotency_key="key"), range(4)
    )

    assert len(bank.list_records(Account, Account.currency == "EUR")) == 1


def test_account_opens_at_the_chosen_branch(bank):
    client = bank.sign_in(bank.create_individual().user)
    branch = add_branch(bank, "Üsküdar Şubesi")

    account_id = client.post("/accounts", {"currency": "EUR", "branchId": branch.id}).json()["id"]

    account = client.get(f"/accounts/{account_id}").json()
    assert (account["branchId"], account["branchName"]) == (branch.id, "Üsküdar Şubesi")


def test_branch_defaults_to_that_of_the_oldest_account(bank):
    individual = bank.create_individual()
    bank.update_record(Account, individual.account, branch_id=add_branch(bank).id)
    client = bank.sign_in(individual.user)

    account_id = client.post("/accounts", {"currency": "EUR"}).json()["id"]

    assert client.get(f"/accounts/{account_id}").json()["branchName"] == "Kadıköy Şubesi"


def test_unknown_branch_is_rejected(bank):
    client = bank.sign_in(bank.create_individual().user)

    response = client.post("/accounts", {"currency": "EUR", "branchId": "unknown"})

    assert get_error(response) == (404, "not_found")


def test_parallel_requests_stay_within_the_account_limit(bank, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "max_open_account_count", 4)
    client = bank.sign_in(bank.create_individual().user)

    responses = run_in_parallel(lambda _: client.post("/accounts", {"currency": "EUR"}), range(3))

    assert Counter(map(get_error, responses)) == {(200, None): 1, (409, "account_limit_reached"): 2}


@pytest.mark.parametrize("role", [Role.MAKER, Role.APPROVER, Role.VIEWER])
def test_only_an_admin_manages_company_accounts(bank, role):
    company = bank.create_company()
    client = bank.sign_in(company.users[role])
    path = f"/accounts/{company.account.id}"

    responses = [
        client.post("/accounts", {"currency": "EUR"}),
        client.patch(path, {"name": "Maaş"}),
        client.post(f"{path}/close"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.parametrize(("name", "expected"), [("  Tatil \n fonu ", "Tatil fonu"), (" ", None)])
def test_name_is_stored_as_one_trimmed_line(bank, name, expected):
    individual = bank.create_individual()
    client = bank.sign_in(individual.user)

    client.patch(f"/accounts/{individual.account.id}", {"name": name})

    assert client.get("/accounts").json()["items"][0]["name"] == expected


def test_another_customers_account_cannot_be_renamed(bank):
    client = bank.sign_in(bank.create_individual().user)

    response = client.patch(f"/accounts/{bank.create_individual().account.id}", {"name": "A"})

    assert get_error(response) == (404, "not_found")


def test_hold_list_matches_the_blocked_amount(bank):
    individual = bank.create_individual()
    bank.clock.advance_time(hours=10)
    client = bank.sign_in(individual.user)
    transfer = client.send_transfer(individual.account, "100.00", type="eft").json()

    [hold] = client.get(f"/accounts/{individual.account.id}/holds").json()["items"]

    assert (hold["amount"], hold["subjectId"]) == ("108.37", transfer["id"])
