from collections import Counter

from sqlalchemy import delete

from kervan.auth.models import Permission, Role
from kervan.common.database.transaction import Transaction
from tests.support.bank import get_error, run_in_parallel


def test_accounts_are_listed_with_decimal_string_balances(bank):
    individual = bank.create_individual("9007199254740993.01")

    items = bank.sign_in(individual.user).get("/accounts").json()["items"]

    assert [(item["currency"], item["balance"]) for item in items] == [
        ("TRY", "9007199254740993.01"),
        ("USD", "0.00"),
        ("XAU", "0.00"),
    ]


def test_another_customers_account_is_not_found(bank):
    client = bank.sign_in(bank.create_individual().user)

    response = client.get(f"/accounts/{bank.create_individual().account.id}")

    assert get_error(response) == (404, "not_found")


def test_company_user_sees_only_accounts_with_a_permission(bank):
    company = bank.create_company()
    bank.run_function(
        Transaction.execute, delete(Permission).where(Permission.account_id != company.account.id)
    )

    items = bank.sign_in(company.users[Role.MAKER]).get("/accounts").json()["items"]

    assert [item["id"] for item in items] == [company.account.id]


def test_256_concurrent_requests_all_succeed(bank):
    client = bank.sign_in(bank.create_individual().user)

    responses = run_in_parallel(lambda _: client.get("/accounts"), range(256))

    assert Counter(response.status_code for response in responses) == {200: 256}
