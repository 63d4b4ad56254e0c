"""Tests payrolls that are scheduled, pending approval or queued for EFT hours."""

from decimal import Decimal

import pytest

from kervan.ledger.models import BankAccount, Posting
from kervan.transfers.models import Transfer
from tests.support import corporate
from tests.support.bulk_payments import build_payroll, list_rows, submit_dated_payroll, submit_file

OPENING_BALANCE = Decimal("900000.00")
# Above the FAST limit.
EFT_AMOUNT = "123456.78"


@pytest.fixture
def evening_clients(bank):
    bank.clock.advance_time(hours=10)
    return corporate.sign_in_company(bank, balance=str(OPENING_BALANCE), maker_limit="900000.00")


def queue_payroll(clients):
    content = build_payroll(3, EFT_AMOUNT)
    payroll = submit_file(clients.maker, clients.account, content, isPayroll=True).json()
    clients.bank.run_worker()
    return payroll


def request_takeover(clients, subject_id):
    """Requests the maker's deactivation with a takeover, and returns the HTTP status."""
    maker_id = clients.maker.user.id
    change = corporate.build_change(
        clients.admin, maker_id, isActive=False, takeOverIds=[subject_id]
    )
    return clients.admin.post(f"/company/users/{maker_id}/challenge", change).status_code


def test_admin_without_salary_access_cannot_take_over_a_dated_payroll(clients):
    payroll = submit_dated_payroll(clients.maker, clients.account, build_payroll(3), "2027-02-02")

    assert request_takeover(clients, payroll["id"]) == 403


def test_admin_without_salary_access_cannot_take_over_a_queued_payroll(evening_clients):
    payroll = queue_payroll(evening_clients)

    assert request_takeover(evening_clients, payroll["id"]) == 403


@pytest.mark.parametrize(("can_approve", "expected"), [(False, 403), (True, 200)])
def test_only_an_approver_takes_over_a_pending_payroll(clients, can_approve, expected):
    clients.update_permission(clients.admin, can_approve=can_approve)
    content = build_payroll(3, "5000.00")
    payroll = submit_file(clients.maker, clients.account, content, isPayroll=True).json()

    assert request_takeover(clients, clients.find_request(payroll["id"]).id) == expected


def test_removed_makers_queued_rows_are_refunded_with_their_fees(bank, evening_clients):
    queue_payroll(evening_clients)

    corporate.change_user(evening_clients.admin, evening_clients.maker.user.id, isActive=False)

    assert Decimal(bank.get_balance(evening_clients.account)) == OPENING_BALANCE


def test_debit_equals_the_paid_row_after_a_cancellation_and_a_return(bank, evening_clients):
    rows = list_rows(evening_clients.maker, queue_payroll(evening_clients))
    evening_clients.maker.post(f"/transfers/{rows[0]['transferId']}/cancel").raise_for_status()
    bank.clock.advance_time(hours=14)
    bank.run_worker()
    returned, paid = bank.list_records(Transfer, Transfer.status == "sent")

    bank.send_callback("/core/payments/returns", {"reference": returned.reference})

    balance = Decimal(bank.get_balance(evening_clients.account))
    transit_postings = bank.list_records(Posting, Posting.bank_account == BankAccount.PAYROLL)
    assert OPENING_BALANCE - balance == paid.amount + paid.fee
    assert sum(posting.amount for posting in transit_postings) == 0


def test_home_and_search_show_a_viewer_no_queued_row(bank, evening_clients):
    queue_payroll(evening_clients)
    paths = [
        "/transactions",
        "/transactions?searchText=calisan",
        "/upcoming-payments",
        "/transfers?group=waiting",
        f"/accounts/{evening_clients.account.id}/holds",
    ]

    texts = [evening_clients.viewer.get(path).raise_for_status().text for path in paths]

    assert [text for text in texts if "Çalışan" in text or EFT_AMOUNT in text] == []
