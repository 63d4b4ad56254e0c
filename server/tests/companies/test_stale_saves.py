import pytest

from tests.support.bank import get_error
from tests.support.corporate import build_change, change_user, prepare_change


@pytest.fixture
def second_admin(company):
    return company.promote_to_admin(company.approver)


@pytest.mark.parametrize("fields", [{"isActive": False}, {"role": "viewer"}])
def test_save_from_a_stale_form_is_refused(company, second_admin, fields):
    user_id = company.maker.user.id
    stale_form = build_change(company.admin, user_id, name="Can Yılmaz")
    change_user(second_admin, user_id, **fields)

    response = company.admin.post(f"/company/users/{user_id}/challenge", stale_form)

    assert get_error(response) == (409, "company_user_changed")


def test_change_between_the_code_and_the_save_is_refused(company, second_admin):
    user_id = company.maker.user.id
    body = prepare_change(company.admin, user_id, name="Can Yılmaz")
    change_user(second_admin, user_id, isActive=False)

    response = company.admin.put(f"/company/users/{user_id}", body)

    assert get_error(response) == (409, "company_user_changed")


def test_changes_since_a_version_have_the_requester_and_differences(company, second_admin):
    user_id = company.maker.user.id
    version = change_user(company.admin, user_id, name="Can Yılmaz").json()["version"]
    change_user(second_admin, user_id, isActive=False)

    page = company.admin.get(f"/company/users/{user_id}/changes", sinceVersion=version)

    (change,) = page.json()["items"]
    assert change["requesterName"] == "Murat Demir"
    assert [(item["field"], item["after"]) for item in change["differences"]] == [
        ("is_active", "false")
    ]


def test_repeated_deactivation_replays_its_response(company):
    user_id = company.maker.user.id
    body = prepare_change(company.admin, user_id, isActive=False)

    first, second = (
        company.admin.send_request("PUT", f"/company/users/{user_id}", "key", json=body)
        for _ in range(2)
    )

    assert (second.status_code, second.json()) == (200, first.json())


def test_save_without_a_version_or_a_key_is_accepted(bank, company):
    user_id = company.maker.user.id
    body = prepare_change(company.admin, user_id, name="Can Yılmaz", version=None)
    headers = {"Authorization": f"Bearer {company.admin.token}"}

    response = bank.client.put(f"/company/users/{user_id}", json=body, headers=headers)

    assert response.json()["name"] == "Can Yılmaz"
