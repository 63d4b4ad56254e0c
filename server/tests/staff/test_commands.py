import pytest
from typer.testing import CliRunner

from kervan.cli import cli
from kervan.staff.models import StaffUser
from tests.support.staff import StaffClient

PASSWORD = "a long pass phrase 42"
CREATE_ARGUMENTS = ["create-staff-user", "deniz", "--name=Deniz Aksoy", "--phone=0534 000 00 30"]


@pytest.fixture(autouse=True)
def _use_test_services(bank, monkeypatch):
    monkeypatch.setattr("kervan.staff.commands.create_production_services", lambda: bank.services)


def run_command(arguments, password=PASSWORD):
    return CliRunner().invoke(cli, arguments, input=f"{password}\n{password}\n")


def submit_password(bank, password):
    browser = StaffClient(bank)
    browser.get("/staff/sign-in")
    return browser.post("/staff/sign-in", username="deniz", password=password).status_code


def test_created_user_can_sign_in(bank):
    run_command(CREATE_ARGUMENTS)

    assert submit_password(bank, PASSWORD) == 200


@pytest.mark.parametrize(
    "password", ["short-pass-1", "12345678901234", "abababababababab", "Deniz-is-my-password"]
)
def test_weak_password_creates_no_user(bank, password):
    assert run_command(CREATE_ARGUMENTS, password).exit_code == 2
    assert bank.list_records(StaffUser) == []


def test_taken_username_is_rejected():
    run_command(CREATE_ARGUMENTS)

    assert "username=deniz is taken" in run_command(CREATE_ARGUMENTS).output


def test_password_reset_clears_the_lock(bank):
    run_command(CREATE_ARGUMENTS)
    for _ in range(3):
        submit_password(bank, "wrong")

    run_command(["reset-staff-password", "deniz"], "another pass phrase 43")

    assert submit_password(bank, "another pass phrase 43") == 200


def test_deactivated_user_cannot_sign_in(bank):
    run_command(CREATE_ARGUMENTS)

    run_command(["deactivate-staff-user", "deniz"])

    assert submit_password(bank, PASSWORD) == 401


def test_created_user_has_only_the_named_roles(bank):
    run_command([*CREATE_ARGUMENTS, "--role=support", "--role=credit"])

    assert bank.list_records(StaffUser)[0].roles == ["support", "credit"]


def test_roles_are_replaced(bank):
    run_command(CREATE_ARGUMENTS)

    run_command(["set-staff-roles", "deniz", "auditor"])

    assert bank.list_records(StaffUser)[0].roles == ["auditor"]
