import pytest

from kervan.auth.models import User
from kervan.common.identifiers import build_iban
from kervan.ledger.models import Account, AccountStatus, BankAccount, Posting
from kervan.reconciliation.service import reconcile_day
from kervan.staff.parked_payments import PAYMENT_FINDERS
from kervan.transfers.execution import SUBMIT_PAYMENT_TOPIC
from kervan.transfers.models import Transfer
from tests.support import corporate
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.bulk_payments import HEADER, build_payroll, list_rows, submit_file

REJECTED_IBAN = build_iban("00062", "1000000")
ROWS = f"{HEADER}Gizli Bir,{OTHER_BANK_IBAN},1111.00,Gizli prim\nGizli İki,{REJECTED_IBAN},2222.00,"


def pay_payroll(clients, content):
    payroll = submit_file(clients.maker, clients.account, content, isPayroll=True).json()
    clients.bank.run_worker()
    return payroll


def list_lines(clients):
    lines = clients.viewer.get(f"/accounts/{clients.account.id}/statements").json()["items"]
    return [(line["kind"], line["amount"], line["counterparty"]) for line in lines[:-1]]


def get_transit_balance(bank):
    postings = bank.list_records(Posting, Posting.bank_account == BankAccount.PAYROLL)
    return sum(posting.amount for posting in postings)


def get_row_status(client, payroll):
    return client.get(f"/bulk-payments/{payroll['id']}/rows").status_code


def test_statement_has_the_total_and_its_fees_only(clients):
    pay_payroll(clients, build_payroll(3))

    assert list_lines(clients) == [
        ("fee", "-25.11", "maaş.csv"),
        ("payroll", "-300.00", "maaş.csv"),
    ]


def test_rows_have_the_employee_purpose(bank, clients):
    pay_payroll(clients, build_payroll(2))

    assert [transfer.purpose for transfer in bank.list_records(Transfer)] == ["employee"] * 2


def test_no_route_shows_an_employee_to_an_admin_without_salary_access(bank, clients):
    payroll = pay_payroll(clients, ROWS.encode())
    account_path = f"/accounts/{clients.account.id}"
    paths = [
        f"{account_path}/statements",
        f"{account_path}/statements?searchText=gizli",
        f"{account_path}/holds",
        *(f"/statement-export?format={name}" for name in ("csv", "mt940")),
        "/transfers",
        "/transfers?searchText=1111",
        "/recipients",
        "/notifications",
        "/company/activity",
        "/company/activity/export",
        "/bulk-payments",
        f"/bulk-payments/{payroll['id']}",
    ]

    texts = {path: clients.admin.get(path).raise_for_status().text for path in paths}

    secrets = ("Gizli", OTHER_BANK_IBAN, REJECTED_IBAN, "1111.00", "2222.00", "2.222,00")
    assert [path for path, text in texts.items() if any(item in text for item in secrets)] == []


def test_admin_without_salary_access_cannot_read_rows_or_receipts(clients):
    payroll = pay_payroll(clients, build_payroll(1))
    transfer_path = f"/transfers/{list_rows(clients.maker, payroll)[0]['transferId']}"

    assert [
        get_row_status(clients.admin, payroll),
        clients.admin.post(f"/bulk-payments/{payroll['id']}/repeat").status_code,
        clients.admin.get(transfer_path).status_code,
        clients.admin.post(f"{transfer_path}/cancel").status_code,
        clients.maker.get(transfer_path).status_code,
    ] == [403, 403, 404, 404, 200]


def test_approvers_see_the_rows_until_one_of_them_approves(clients):
    payroll = pay_payroll(clients, build_payroll(3, "5000.00"))
    users = (clients.approver, clients.admin, clients.viewer)
    statuses_before = [get_row_status(client, payroll) for client in users]

    corporate.send_decision(clients.approver, clients.find_request(payroll["id"]))

    assert statuses_before == [200, 200, 403]
    assert [get_row_status(client, payroll) for client in users] == [200, 403, 403]


def test_approver_below_the_total_cannot_open_the_rows_by_rejecting(clients):
    clients.update_permission(clients.approver, approval_limit=1)
    payroll = pay_payroll(clients, build_payroll(3, "5000.00"))

    corporate.send_decision(
        clients.approver, clients.find_request(payroll["id"]), "reject", reason="x"
    )

    assert get_row_status(clients.approver, payroll) == 403


@pytest.mark.parametrize(("has_right", "expected"), [(True, 200), (False, 403)])
def test_only_an_admin_with_salary_access_grants_it_alone(bank, clients, has_right, expected):
    payroll = pay_payroll(clients, build_payroll(1))
    bank.update_record(User, clients.admin.user, can_view_salaries=has_right)

    saved = corporate.change_user(
        clients.admin, clients.viewer.user.id, canViewSalaries=True
    ).json()

    assert (saved["pendingChangeId"] is None, get_row_status(clients.viewer, payroll)) == (
        has_right,
        expected,
    )


def test_new_phone_for_a_user_with_salary_access_needs_approval(bank, clients):
    bank.update_record(User, clients.viewer.user, can_view_salaries=True)

    preview = corporate.preview_change(clients.admin, clients.viewer.user.id, phone="+905321112233")

    assert preview["waitReasons"] == ["salary_access"]


def test_rejected_row_is_refunded_with_its_fee_and_no_name(bank, clients):
    pay_payroll(clients, ROWS.encode())

    assert list_lines(clients)[0] == ("payroll_refund", "2230.37", "")
    assert (bank.get_balance(clients.account), get_transit_balance(bank)) == ("98880.63", 0)


def test_row_whose_recipient_closed_is_refunded(bank, clients):
    recipient = bank.create_individual("0").account
    content = f"{HEADER}Elif Yıldız,{recipient.iban},50,".encode()
    submit_file(clients.maker, clients.account, content, isPayroll=True)
    bank.update_record(Account, recipient, status=AccountStatus.CLOSED)

    bank.run_worker()

    assert (bank.get_balance(clients.account), get_transit_balance(bank)) == ("100000.00", 0)


def test_parked_row_is_refunded_once(bank, clients):
    pay_payroll(clients, f"{HEADER}Ali,{build_iban('00064', '1999999')},50,".encode())
    [transfer] = bank.list_records(Transfer)
    payment = bank.run_function(PAYMENT_FINDERS[SUBMIT_PAYMENT_TOPIC.name], transfer.id)

    for _ in range(2):
        bank.run_function(payment.refund, payment.id)

    assert (bank.get_balance(clients.account), get_transit_balance(bank)) == ("100000.00", 0)


def test_rows_reconcile_with_the_core_by_reference(bank, clients):
    pay_payroll(clients, ROWS.encode())

    reconciliation = reconcile_day(bank.services, bank.clock.time.date())

    assert reconciliation.differences == []


def test_payroll_can_empty_the_account(bank):
    clients = corporate.sign_in_company(bank, balance="325.11")

    payroll = pay_payroll(clients, build_payroll(3))

    assert [row["transferStatus"] for row in list_rows(clients.maker, payroll)] == ["sent"] * 3


class TestRowOutsideEftHours:
    @pytest.fixture
    def clients(self, bank):
        bank.clock.advance_time(hours=10)
        clients = corporate.sign_in_company(bank, balance="900000.00", maker_limit="900000.00")
        pay_payroll(clients, build_payroll(2, "300000.00"))
        return clients

    def test_row_is_sent_next_morning(self, bank, clients):
        bank.clock.advance_time(hours=14)
        bank.run_worker()

        assert [transfer.status for transfer in bank.list_records(Transfer)] == ["sent"] * 2
        assert get_transit_balance(bank) == 0

    def test_maker_removal_preview_lists_the_file_and_no_employee(self, clients):
        preview = corporate.preview_change(clients.admin, clients.maker.user.id, isActive=False)

        [item] = preview["waitingPayments"]
        assert (item["counterparty"], item["amount"]) == ("maaş.csv", "600000.00")

    def test_maker_removal_refunds_the_row(self, bank, clients):
        corporate.change_user(clients.admin, clients.maker.user.id, isActive=False)

        assert (bank.get_balance(clients.account), get_transit_balance(bank)) == ("900000.00", 0)
