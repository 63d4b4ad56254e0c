import asyncio
from types import SimpleNamespace

import pytest

from dev.databases import get_database_url
from dev.factories import ID_CARD_SERIAL
from tests.deployment.installation import (
    STAFF_PASSWORD,
    install_bank,
    list_code_blocks,
    run_commands,
)
from tests.faults.waiting import wait_until
from tests.support.bank import UserClient
from tests.support.branch_cash import send_branch_cash
from tests.support.identity import NEW_PASSWORD, post_login, reset_password
from tests.support.staff import StaffClient, get_field_value, get_page_text

CUSTOMER = SimpleNamespace(national_id="19090909018", phone="5321112233")


@pytest.fixture
def installed_bank(tmp_path):
    with install_bank(get_database_url("_deployment"), tmp_path) as bank:
        yield bank


def sign_in_to_console(bank, username, phone):
    staff = StaffClient(bank)
    staff.get("/staff/sign-in")
    code_page = staff.post("/staff/sign-in", username=username, password=STAFF_PASSWORD)
    challenge_id = get_field_value(code_page, "challenge_id")
    staff.post("/staff/sign-in/code", challenge_id=challenge_id, otp_code=bank.read_code(phone))
    return staff


def create_individual_at_branch(bank):
    requester = sign_in_to_console(bank, "deniz", "5340000030")
    request = requester.post(
        "/staff/customers/new-individual",
        name="Işıl Çınar",
        national_id=CUSTOMER.national_id,
        id_card_serial=ID_CARD_SERIAL,
        birth_date="1994-06-17",
        phone=CUSTOMER.phone,
        address="Bahariye Cad. No: 12 D: 4, Kadıköy, İstanbul",
    )
    assert request.status_code == 303, get_page_text(request)
    approver = sign_in_to_console(bank, "kerem", "5340000031")
    approver.follow_redirect(approver.post(f"{request.headers['location']}/approve"))


def sign_in_with_first_password(bank):
    reset_password(bank, CUSTOMER).raise_for_status()
    proof = bank.build_proof(post_login(bank, CUSTOMER.national_id, NEW_PASSWORD), CUSTOMER.phone)
    return UserClient(bank, CUSTOMER, bank.client.post("/auth/otp", json=proof).json()["token"])


def test_deployment_guide_leads_from_an_empty_mysql_to_a_reconciled_payment(installed_bank):
    bank = installed_bank
    create_individual_at_branch(bank)
    client = sign_in_with_first_password(bank)
    account = SimpleNamespace(**client.get("/accounts").json()["items"][0])
    send_branch_cash(bank, account, "deposit", "1000.00")

    reference = client.send_transfer(account, "250.00").json()["reference"]
    asyncio.run(wait_until(lambda: reference in bank.core.payments, "the core has the payment"))
    *_, trial_balance = run_commands(list_code_blocks("sh")[1], bank.environment, bank.directory)

    assert bank.core.payments[reference]["amount"] == "250.00"
    assert client.get(f"/accounts/{account.id}").json()["balance"] == "741.63"
    assert [item["name"] for item in client.get("/branches").json()["items"]] == ["Kadıköy Şubesi"]
    assert ",TRY,customers,current," in trial_balance
