"""Tests which changes need a second approval. The admin's limit is 50,000."""

from decimal import Decimal

import pytest

from tests.support.corporate import add_user, build_new_user, change_user, preview_change

NEW_PHONE = "5551234567"


@pytest.fixture(autouse=True)
def lower_admin_limit(company):
    company.update_permission(company.admin, transaction_limit=Decimal(50_000))


def add_with_grant(company, role, **grant):
    permissions = [{"accountId": company.account.id, **grant}]
    new_user = build_new_user(company.account, role=role, permissions=permissions)
    return add_user(company.admin, new_user).json()


def has_pending_change(user):
    return user["pendingChangeId"] is not None


@pytest.mark.parametrize(("limit", "expected_pending"), [("50000.00", False), ("50000.01", True)])
def test_admin_alone_grants_a_limit_up_to_their_own(company, limit, expected_pending):
    user = add_with_grant(company, "maker", canInitiate=True, perTxLimit=limit)

    assert has_pending_change(user) is expected_pending


@pytest.mark.parametrize(
    ("limit", "expected_pending"), [("50000.00", False), ("50000.01", True), (None, True)]
)
def test_admin_alone_grants_approval_up_to_their_payment_limit(company, limit, expected_pending):
    user = add_with_grant(company, "approver", canApprove=True, approvalLimit=limit)

    assert has_pending_change(user) is expected_pending


def test_omitted_approval_limit_is_the_admins_payment_limit(company):
    user = add_with_grant(company, "approver", canApprove=True)

    assert user["permissions"][0]["approvalLimit"] == "50000.00"


def test_omitted_approval_limit_keeps_the_stored_one(company):
    grants = [{"accountId": company.account.id, "canApprove": True}]

    user = change_user(company.admin, company.approver.user.id, permissions=grants).json()

    assert (has_pending_change(user), user["permissions"][0]["approvalLimit"]) == (False, None)


def test_user_with_a_pending_addition_has_no_access_and_no_password(bank, company):
    user = add_with_grant(company, "admin", canInitiate=True, perTxLimit="99000000.00")

    bank.run_worker()

    assert (user["isActive"], user["role"], user["permissions"]) == (False, "viewer", [])
    assert bank.list_sms(user["phone"]) == []


def test_adding_an_admin_always_needs_approval(company):
    assert has_pending_change(add_with_grant(company, "admin"))


@pytest.mark.parametrize("fields", [{"role": "viewer"}, {"isActive": False}, {"phone": NEW_PHONE}])
def test_removing_an_admin_or_changing_their_phone_needs_approval(company, fields):
    second_admin = company.promote_to_admin(company.viewer)

    assert has_pending_change(change_user(company.admin, second_admin.user.id, **fields).json())


@pytest.mark.parametrize(("role", "expected_pending"), [("maker", False), ("approver", True)])
def test_new_phone_needs_approval_for_a_user_with_higher_limits(company, role, expected_pending):
    user = change_user(company.admin, getattr(company, role).user.id, phone=NEW_PHONE).json()

    assert has_pending_change(user) is expected_pending


def test_reactivation_needs_approval_for_a_user_with_higher_limits(company):
    company.update_permission(company.maker, transaction_limit=Decimal(60_000))
    change_user(company.admin, company.maker.user.id, isActive=False)

    user = change_user(company.admin, company.maker.user.id, isActive=True).json()

    assert (has_pending_change(user), user["isActive"]) == (True, False)


def test_renaming_a_user_with_higher_limits_needs_no_approval(company):
    user = change_user(company.admin, company.approver.user.id, name="Murat Demirci").json()

    assert user["name"] == "Murat Demirci"


def test_removing_the_daily_limit_of_a_user_with_higher_limits_needs_approval(company):
    company.update_permission(
        company.maker, transaction_limit=Decimal(60_000), daily_limit=Decimal(1)
    )
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": "60000.00"}]

    assert has_pending_change(
        change_user(company.admin, company.maker.user.id, permissions=grants).json()
    )


def test_any_grant_by_an_admin_with_a_daily_limit_needs_approval(company):
    company.update_permission(company.admin, daily_limit=Decimal(100_000))

    user = add_with_grant(company, "maker", canInitiate=True, perTxLimit="1.00", dailyLimit="1.00")

    assert has_pending_change(user)


def test_admin_with_a_daily_limit_revokes_without_approval(company):
    company.update_permission(company.admin, daily_limit=Decimal(100_000))

    assert not has_pending_change(
        change_user(company.admin, company.maker.user.id, isActive=False).json()
    )


def test_preview_lists_only_admins_whose_limit_covers_the_grant(company):
    company.promote_to_admin(company.approver, can_initiate=True, transaction_limit=Decimal(80_000))
    company.promote_to_admin(company.viewer, can_initiate=True, transaction_limit=Decimal(70_000))
    grants = [{"accountId": company.account.id, "canInitiate": True, "perTxLimit": "75000.00"}]

    preview = preview_change(company.admin, company.maker.user.id, permissions=grants)

    assert (preview["waitReasons"], preview["approverNames"]) == (["higher_limit"], ["Murat Demir"])


def test_preview_has_no_approver_names_when_the_bank_decides(company):
    body = {"role": "admin", "isActive": True, "permissions": []}

    preview = company.admin.post("/company/users/preview", body).json()

    assert (preview["waitReasons"], preview["approverNames"]) == (["admin_change"], [])


def test_preview_of_a_new_phone_has_becomes_unconfirmed(company):
    assert preview_change(company.admin, company.maker.user.id, phone=NEW_PHONE)[
        "becomesUnconfirmed"
    ]
