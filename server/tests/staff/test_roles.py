import re

import pytest

from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.users import set_staff_roles
from tests.staff.role_cases import load_role_cases
from tests.support.staff import get_page_text, sign_in_staff

ROLE_CASES = load_role_cases()
PATHS_WITHOUT_ROLE = ("/staff/sign-", "/staff/language", "/staff/static/")


def list_console_routes(bank):
    return {
        f"{method.upper()} {path}"
        for path, operations in bank.internal_client.app.openapi()["paths"].items()
        for method in operations
        if path.startswith("/staff/") and not path.startswith(PATHS_WITHOUT_ROLE)
    }


def is_allowed(staff, route):
    method, template = route.split()
    path = re.sub("{[^}]+}", "unknown", template)
    response = staff.get(path) if method == "GET" else staff.post(path)
    return response.status_code != 403


def test_every_route_has_a_role_case(bank):
    assert list_console_routes(bank) == set(ROLE_CASES)


@pytest.mark.parametrize("role", StaffRole)
def test_role_can_access_exactly_its_routes(bank, role):
    staff = sign_in_staff(bank, role)

    allowed_routes = {route for route in ROLE_CASES if is_allowed(staff, route)}

    assert allowed_routes == {route for route, roles in ROLE_CASES.items() if role in roles}


def test_menu_omits_the_pages_of_other_roles(bank):
    page = sign_in_staff(bank, StaffRole.CREDIT).get("/staff/customers").text

    assert 'href="/staff/financing"' in page
    assert 'href="/staff/onboarding"' not in page


def test_forbidden_page_explains_the_missing_role(bank):
    response = sign_in_staff(bank, StaffRole.CREDIT).get("/staff/onboarding")

    assert "Your role does not allow this." in get_page_text(response)


def test_removed_role_stops_applying_in_an_open_session(bank):
    staff = sign_in_staff(bank)

    bank.run_function(set_staff_roles, staff.user.username, [StaffRole.SUPPORT])

    assert bank.list_records(StaffUser)[0].roles == ["support"]
    assert staff.get("/staff/financing").status_code == 403
