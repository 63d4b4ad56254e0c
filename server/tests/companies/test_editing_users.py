from sqlalchemy import delete

from dev.factories import PASSWORD
from kervan.auth.models import Permission, Role, User
from kervan.common.database.transaction import Transaction
from kervan.staff_approvals.models import StaffApproval
from tests.support.bank import get_error, run_in_parallel
from tests.support.cards import create_credit_card
from tests.support.corporate import (
    add_user,
    build_change,
    build_new_user,
    change_user,
    prepare_change,
    sign_in_company,
)
from tests.support.staff import decide_as_second_employee

NEW_PHONE = "5551234567"


def request_change_code(admin, user_id, **fields):
    return admin.post(f"/company/users/{user_id}/challenge", build_change(admin, user_id, **fields))


def start_login(bank, company, user):
    identity = {
        "identifier": user.national_id,
        "companyNo": company.company.customer.customer_number,
    }
    return bank.client.post("/auth/login", json={**identity, "password": PASSWORD})


def start_password_reset(bank, company, national_id):
    company_number = company.company.customer.customer_number
    identity = {"identifier": national_id, "companyNo": company_number}
    assert bank.client.post("/auth/password/reset", json=identity).status_code == 200


def test_list_contains_only_the_companys_users(bank, company):
    sign_in_company(bank)

    users = company.admin.get("/company/users").json()["items"]

    assert {user["id"] for user in users} == {user.id for user in company.users.values()}


def test_user_of_another_company_is_not_found(bank, company):
    response = sign_in_company(bank).admin.get(f"/company/users/{company.maker.user.id}")

    assert get_error(response) == (404, "not_found")


def test_role_change_takes_effect_on_the_next_request(company):
    change_user(company.admin, company.maker.user.id, role="viewer")

    assert get_error(company.maker.create_draft(company.account, "100.00")) == (403, "forbidden")


def list_cards_of_second_admin(bank, company, **changes):
    company.promote_to_admin(company.maker)
    create_credit_card(bank, company.company.customer)
    if change_user(company.admin, company.maker.user.id, **changes).json()["pendingChangeId"]:
        decide_as_second_employee(bank)
    return company.maker.get("/cards").json()["items"]


def test_demoted_admin_loses_the_credit_card(bank, company):
    assert list_cards_of_second_admin(bank, company, role="maker") == []


def test_edited_admin_keeps_the_credit_card(bank, company):
    assert len(list_cards_of_second_admin(bank, company, name="Can Yılmaz")) == 1


def test_account_left_out_of_the_permissions_becomes_invisible(company):
    change_user(company.admin, company.maker.user.id, permissions=[])

    assert company.maker.get("/accounts").json()["items"] == []


def test_permission_on_an_account_that_the_admin_cannot_see_is_kept(bank, company):
    statement = delete(Permission).where(
        Permission.user_id == company.admin.user.id, Permission.account_id == company.account.id
    )
    bank.run_function(Transaction.execute, statement)

    change_user(company.admin, company.maker.user.id, permissions=[])

    accounts = company.maker.get("/accounts").json()["items"]
    assert [account["id"] for account in accounts] == [company.account.id]


def test_admin_cannot_edit_themselves(company):
    response = request_change_code(company.admin, company.admin.user.id, role="maker")

    assert get_error(response) == (403, "self_edit")


def test_last_admin_stays_when_two_admins_demote_each_other(bank, company):
    bank.update_record(User, company.approver.user, role=Role.ADMIN)
    attempts = [
        (editor, edited.user.id, prepare_change(editor, edited.user.id, role="viewer"))
        for editor, edited in [(company.admin, company.approver), (company.approver, company.admin)]
    ]

    run_in_parallel(lambda item: item[0].put(f"/company/users/{item[1]}", item[2]), attempts)

    decide_as_second_employee(bank)

    assert len(bank.list_records(User, User.role == Role.ADMIN)) == 1
    assert bank.list_records(StaffApproval, StaffApproval.status == "pending") == []


def test_code_for_one_user_cannot_change_another(company):
    body = prepare_change(company.admin, company.maker.user.id, phone=NEW_PHONE)

    response = company.admin.put(f"/company/users/{company.viewer.user.id}", body)

    assert get_error(response) == (422, "otp_expired")


def test_deactivation_ends_the_session(company):
    change_user(company.admin, company.maker.user.id, isActive=False)

    assert company.maker.get("/accounts").status_code == 401


def test_deactivated_user_cannot_sign_in(bank, company):
    change_user(company.admin, company.maker.user.id, isActive=False)

    assert get_error(start_login(bank, company, company.maker.user))[1] == "invalid_credentials"


def test_reactivated_user_can_sign_in(bank, company):
    change_user(company.admin, company.maker.user.id, isActive=False)
    change_user(company.admin, company.maker.user.id, isActive=True)

    assert start_login(bank, company, company.maker.user).status_code == 200


def test_reactivation_is_refused_when_the_phone_has_a_new_owner(company):
    maker = company.maker.user
    change_user(company.admin, maker.id, isActive=False)
    add_user(company.admin, build_new_user(company.account, phone=maker.phone))

    response = request_change_code(company.admin, maker.id, isActive=True)

    assert get_error(response) == (409, "company_phone_in_use")


def test_change_notifies_the_user_and_the_other_admins(bank, company):
    bank.update_record(User, company.approver.user, role=Role.ADMIN)

    change_user(company.admin, company.maker.user.id, name="Can Öztürk Yılmaz")

    counts = {role: len(bank.list_notifications(user)) for role, user in company.users.items()}
    assert counts == {"admin": 0, "approver": 1, "maker": 1, "viewer": 0}


def test_phone_change_notifies_the_old_number(bank, company):
    change_user(company.admin, company.maker.user.id, phone=NEW_PHONE)

    bank.run_worker()

    assert "0555 ··· ·· 67" in bank.list_sms(company.maker.user.phone)[0].text


def test_phone_change_ends_the_session(company):
    change_user(company.admin, company.maker.user.id, phone=NEW_PHONE)

    assert company.maker.get("/accounts").status_code == 401


def test_phone_change_sends_no_password_to_the_new_number(bank, company):
    change_user(company.admin, company.maker.user.id, phone=NEW_PHONE)

    bank.run_worker()

    assert bank.list_sms(NEW_PHONE) == []


def test_phone_change_invalidates_a_code_sent_to_the_old_number(bank, company):
    maker = company.maker.user
    proof = bank.build_proof(start_login(bank, company, maker), maker.phone)

    change_user(company.admin, maker.id, phone=NEW_PHONE)

    assert get_error(bank.client.post("/auth/otp", json=proof)) == (422, "otp_expired")


def test_corrected_phone_of_a_new_user_receives_the_password_reset_code(bank, company):
    new_user = add_user(company.admin, build_new_user(company.account)).json()
    change_user(company.admin, new_user["id"], phone=NEW_PHONE)

    start_password_reset(bank, company, new_user["nationalId"])

    assert len(bank.list_sms(NEW_PHONE)) == 1


def test_admin_cannot_receive_the_password_reset_code_of_a_user(bank, company):
    maker = company.maker.user
    change_user(company.admin, maker.id, phone=NEW_PHONE, idCardSerial="Z99Z99999")

    start_password_reset(bank, company, maker.national_id)

    assert bank.list_sms(NEW_PHONE) == []
