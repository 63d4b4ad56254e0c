"""Which changes an admin makes alone. The admin's limit is 50,000."""

from decimal import Decimal

import pytest

from tests.support.corporate import add_user, build_new_user, change_user, preview_change

NEW_PHONE = "5551234567"


@pytest.fixture(autouse=True)
def limit_admin(company):
    company.update_permission(company.admin, transaction_limit=Decimal(50_000))


def add_with_grant(company, role, **grant):
    permissions = [{"accountId": company.account.id, **grant}]
    new_user = build_new_user(company.account, role=role, permissions=permissions)
    return add_user(company.admin, new_user).json()


def is_waiting(user):
    return user["pendingChangeId"] is not None


@pytest.mark.parametrize(("limit", "expected_wait"), [("50000.00", False), ("50000.01", True)])
def test_admin_alone_grants_a_limit_up_to_their_own(company, limit, expected_wait):
    user = add_with_grant(company, "maker", canInitiate=True, perTxLimit=limit)

    assert is_waiting(user) is expected_wait


@pytest.mark.parametrize(
    ("limit", "expected_wait"), [("50000.00", False), ("50000.01", True), (None, True)]
)
def test_admin_alone_grants_approval_up_to_their_payment_limit(company, limit, expected_wait):
    user = add_with_grant(company, "approver", canApprove=True, approvalLimit=limit)

    assert is_waiting(user) is expected_wait


def test_omitted_approval_limit_is_the_admins_payment_limit(company):
    user = add_with_grant(company, "approver", canApprove=True)

    assert user["permissions"][0]["approvalLimit"] == "50000.00"


def test_omitted_approval_limit_leaves_an_approvers_as_it_is(company):
    grants = [{"accountId": company.account.id, "canApprove": True}]

    user = change_user(company.admin, company.approver.user.id, permissions=grants).json()

    assert (is_waiting(user), user["permissions"][0]["approvalLimit"]) == (False, None)


def test_user_whose_addition_waits_has_no_access_and_no_password(bank, company):
    user = add_with_grant(company, "admin", canInitiate=True, perTxLimit="99000000.00")

    bank.run_worker()

    assert (user["isActive"], user["role"], user["permissions"]) == (False, "viewer", [])
    assert bank.list_sms(user["phone"]) == []


def test_adding_an_admin_waits_whatever_their_limit(company):
    assert is_waiting(add_with_grant(company, "admin"))


@pytest.mark.parametrize("fields", [{"role": "viewer"}, {"isActive": False}, {"phone": NEW_PHONE}])
def test_removing_an_admin_or_taking_their_phone_waits(company, fields):
    second_admin = company.promote_to_admin(company.viewer)

    assert is_waiting(change_user(company.admin, second_admin.user.id, **fields).json())


@pytest.mark.parametrize(("role", "expected_wait"), [("maker", False), ("approver", True)])
def test_new_phone_waits_for_a_user_who_has_more(company, role, expected_wait):
    user = change_user(company.admin, getattr(company, role).user.id, phone=NEW_PHONE).json()

    assert is_waiting(user) is expected_wait


def test_reactivation_waits_for_a_user_who_has_more(company):
    company.update_permission(company.maker, transaction_limit=Decimal(60_000))
    change_user(company.admin, company.maker.user.id, isActive=False)

    user = change_user(company.admin, company.maker.user.id, isActive=True).json()

    assert (is_waiting(user), user["isActive"]) == (True, False)


def test_user_who_has_more_can_be_renamed_at_once(company):
    user = change_user(company.admin, company.approver.user.id, name="Murat Demirci").json()

    assert user["name"] == "Murat Demirci"


def test_removing_the_daily_limit_of_a_user_who_has_more_waits(company):
    company.update_permission(
        company.maker, transaction_limit=Decimal(60_000), daily_limit=Decimal(1)
    )
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": "60000.00"}]

    assert is_waiting(change_user(company.admin, company.maker.user.id, permissions=grants).json())


def test_any_grant_by_an_admin_with_a_daily_limit_waits(company):
    company.update_permission(company.admin, daily_limit=Decimal(100_000))

    user = add_with_grant(company, "maker", canInitiate=True, perTxLimit="1.00", dailyLimit="1.00")

    assert is_waiting(user)


def test_admin_with_a_daily_limit_revokes_at_once(company):
    company.update_permission(company.admin, daily_limit=Decimal(100_000))

    assert not is_waiting(change_user(company.admin, company.maker.user.id, isActive=False).json())


def test_preview_names_the_admin_who_holds_the_authority(company):
    company.promote_to_admin(company.approver, can_initiate=True, transaction_limit=Decimal(80_000))
    company.promote_to_admin(company.viewer, can_initiate=True, transaction_limit=Decimal(70_000))
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": "75000.00"}]

    preview = preview_change(company.admin, company.maker.user.id, permissions=grants)

    assert (preview["waitReasons"], preview["approverNames"]) == (["higher_limit"], ["Murat Demir"])


def test_preview_of_a_new_admin_names_nobody_when_the_bank_decides(company):
    body = {"role": "admin", "isActive": True, "permissions": []}

    preview = company.admin.post("/company/users/preview", body).json()

    assert (preview["waitReasons"], preview["approverNames"]) == (["admin_change"], [])


def test_preview_says_that_a_new_phone_makes_a_user_unconfirmed(company):
    assert preview_change(company.admin, company.maker.user.id, phone=NEW_PHONE)[
        "becomesUnconfirmed"
    ]
