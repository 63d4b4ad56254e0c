import pytest

from kervan.companies.bank_changes import set_user_permissions
from kervan.companies.schemas import PermissionGrant
from tests.support.bank import get_error
from tests.support.corporate import add_user, build_new_user, sign_in_company

CHALLENGE_PATH = "/company/users/challenge"


def sign_in_with_temporary_password(bank, customer, new_user):
    password = bank.list_sms(new_user["phone"])[0].otp_code
    identity = {"identifier": new_user["nationalId"], "companyNo": customer.customer_number}
    challenge = bank.client.post("/auth/login", json={**identity, "password": password})
    proof = bank.build_proof(challenge, new_user["phone"])
    return bank.client.post("/auth/otp", json=proof).json()["user"]


def test_new_user_signs_in_with_the_temporary_password(bank, company):
    new_user = build_new_user(company.account)
    add_user(company.admin, new_user)

    user = sign_in_with_temporary_password(bank, company.company.customer, new_user)

    assert (user["role"], user["mustChangePassword"]) == ("maker", True)


def test_new_user_has_only_the_granted_permissions(company):
    user = add_user(company.admin, build_new_user(company.account)).json()

    assert user["permissions"] == [
        {
            "accountId": company.account.id,
            "canInitiate": True,
            "canApprove": False,
            "perTxLimit": "5000.00",
            "dailyLimit": None,
            "approvalLimit": None,
        }
    ]


def test_grants_that_the_role_cannot_use_are_dropped(company):
    grant = {"accountId": company.account.id, "canInitiate": True, "canApprove": True}
    new_user = build_new_user(company.account, role="viewer", permissions=[grant])

    (permission,) = add_user(company.admin, new_user).json()["permissions"]

    assert (permission["canInitiate"], permission["canApprove"]) == (False, False)


def test_formatted_phone_is_normalised(company):
    new_user = build_new_user(company.account, phone="+90 (555) 123 45 67")

    assert add_user(company.admin, new_user).json()["phone"] == "5551234567"


def test_repeated_request_sends_one_temporary_password(bank, company):
    new_user = build_new_user(company.account)
    body = {**new_user, **company.admin.request_proof(CHALLENGE_PATH, new_user)}

    responses = [company.admin.post("/company/users", body, idempotency_key="k") for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert len(bank.list_sms(new_user["phone"])) == 1


def test_code_does_not_cover_other_values(company):
    new_user = build_new_user(company.account)
    proof = company.admin.request_proof(CHALLENGE_PATH, new_user)

    response = company.admin.post("/company/users", {**new_user, **proof, "role": "admin"})

    assert get_error(response) == (422, "otp_expired")


def test_national_id_is_unique_within_the_company(company):
    new_user = build_new_user(company.account, nationalId=company.maker.user.national_id)

    assert get_error(company.admin.post(CHALLENGE_PATH, new_user)) == (409, "company_user_exists")


def test_individual_customer_can_also_be_a_company_user(bank, company):
    person = bank.create_individual().user
    new_user = build_new_user(company.account, nationalId=person.national_id, phone=person.phone)

    assert add_user(company.admin, new_user).status_code == 200


def test_two_users_cannot_share_a_phone(company):
    new_user = build_new_user(company.account, phone=f"0{company.admin.user.phone}")

    assert get_error(company.admin.post(CHALLENGE_PATH, new_user)) == (409, "company_phone_in_use")


def test_account_of_another_company_cannot_be_granted(bank, company):
    new_user = build_new_user(sign_in_company(bank).account)

    assert get_error(company.admin.post(CHALLENGE_PATH, new_user)) == (404, "not_found")


def test_account_cannot_be_granted_twice(company):
    grants = [{"accountId": company.account.id}] * 2
    new_user = build_new_user(company.account, permissions=grants)

    assert get_error(company.admin.post(CHALLENGE_PATH, new_user)) == (422, "invalid_request")


@pytest.mark.parametrize("role", ["maker", "approver", "viewer"])
def test_only_an_admin_adds_users(company, role):
    response = getattr(company, role).post(CHALLENGE_PATH, build_new_user(company.account))

    assert get_error(response) == (403, "forbidden")


def test_staff_replace_the_permissions_of_an_admin(bank, company):
    grant = PermissionGrant(account_id=company.account.id, can_initiate=True, perTxLimit="750")

    bank.run_function(set_user_permissions, [], company.admin.user.id, [grant])

    accounts = company.admin.get("/accounts").json()["items"]
    assert [account["perTxLimit"] for account in accounts] == ["750.00"]
