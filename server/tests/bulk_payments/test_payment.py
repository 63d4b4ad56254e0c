import pytest

from kervan.auth.models import Role
from kervan.bulk_payments.jobs import PAYMENT_JOB
from kervan.bulk_payments.models import BulkPayment
from kervan.common.money import Currency
from kervan.ledger.models import Account, AccountStatus
from kervan.payment_controls.models import ApprovalRequest
from kervan.transfers.models import Transfer
from tests.support.bank import OTHER_BANK_IBAN, get_error, run_in_parallel
from tests.support.bulk_payments import HEADER, build_payroll, list_rows, submit_file, upload_file
from tests.support.corporate import send_decision
from tests.support.staff import correct_entry_of


@pytest.fixture
def company(bank):
    return bank.create_company("100000.00", maker_limit="10000.00")


@pytest.fixture
def maker(bank, company):
    return bank.sign_in(company.users[Role.MAKER])


def list_flagged_rows(client, bulk_payment):
    path = f"/bulk-payments/{bulk_payment['id']}/rows"
    return client.get(path, needsAttention=True).json()["items"]


def test_preview_has_the_count_total_and_fees(company, maker):
    draft = upload_file(maker, company.account, build_payroll(3)).json()

    assert (draft["paymentCount"], draft["amount"], draft["fee"]) == (3, "300.00", "25.11")


def test_preview_lists_each_invalid_row_with_its_problem(company, maker):
    content = f"{HEADER}Ali,TR00,5,\n\n,{OTHER_BANK_IBAN},5,\nBiz,{company.account.iban},5,"

    rows = list_flagged_rows(maker, upload_file(maker, company.account, content.encode()).json())

    assert [(row["number"], row["problem"]) for row in rows] == [
        (2, "iban_invalid"),
        (4, "name_missing"),
        (5, "same_account"),
    ]


def test_preview_marks_a_repeated_row(company, maker):
    content = HEADER + f"Ali,{OTHER_BANK_IBAN},5,\n" * 2

    rows = list_flagged_rows(maker, upload_file(maker, company.account, content.encode()).json())

    assert [(row["number"], row["repeatedRowNumber"]) for row in rows] == [(3, 2)]


def test_file_with_an_invalid_row_cannot_be_submitted(company, maker):
    draft = upload_file(maker, company.account, build_payroll(1) + b"Ali,TR00,5,").json()

    response = maker.post(f"/bulk-payments/{draft['id']}/challenge")

    assert get_error(response) == (422, "bulk_payment_has_invalid_rows")


def test_submission_holds_the_whole_total(bank, company, maker):
    submit_file(maker, company.account, build_payroll(3))

    assert str(bank.get_account(company.account).blocked) == "325.11"


def test_two_workers_pay_each_row_once(bank, company, maker):
    submit_file(maker, company.account, build_payroll(20))

    run_in_parallel(PAYMENT_JOB.run_to_completion, [bank.services] * 2)

    assert len(bank.list_records(Transfer)) == 20
    assert bank.get_balance(company.account) == "97832.60"
    assert bank.list_records(BulkPayment)[0].status == "completed"


def test_row_whose_recipient_closed_fails_alone(bank, company, maker):
    recipient = bank.create_individual("0").account
    content = build_payroll(1) + f"Elif Yıldız,{recipient.iban},50,".encode()
    submitted = submit_file(maker, company.account, content).json()
    bank.update_record(Account, recipient, status=AccountStatus.CLOSED)

    bank.run_worker()

    assert [row["problem"] for row in list_flagged_rows(maker, submitted)] == [
        "recipient_not_found"
    ]
    account = bank.get_account(company.account)
    assert (str(account.balance), account.blocked) == ("99891.63", 0)


def test_total_above_the_limit_needs_approval_though_each_row_is_below_it(bank, company, maker):
    response = submit_file(maker, company.account, build_payroll(3, "5000.00"))
    bank.run_worker()

    assert response.json()["status"] == "pending_approval"
    assert bank.list_records(Transfer) == []


@pytest.mark.parametrize(
    ("decision", "expected"), [("approve", "completed"), ("reject", "rejected")]
)
def test_decision_sets_the_status_of_a_pending_file(bank, company, maker, decision, expected):
    submit_file(maker, company.account, build_payroll(3, "5000.00"))
    approver = bank.sign_in(company.users[Role.APPROVER])

    send_decision(approver, bank.list_records(ApprovalRequest)[0], decision, reason="Eksik")
    bank.run_worker()

    assert bank.list_records(BulkPayment)[0].status == expected


def test_approver_sees_the_fees_of_a_pending_file(bank, company, maker):
    waiting = submit_file(maker, company.account, build_payroll(3, "5000.00")).json()

    [approval] = bank.sign_in(company.users[Role.APPROVER]).get("/approvals").json()["items"]

    assert approval["fee"] == waiting["fee"] == "25.11"


def test_pending_file_lacks_funds_when_only_its_fees_are_missing(bank):
    company = bank.create_company("15030.00", maker_limit="10000.00")
    maker = bank.sign_in(company.users[Role.MAKER])
    submit_file(maker, company.account, build_payroll(3, "5000.00"))
    maker.send_transfer(company.account, "10.00")

    [approval] = bank.sign_in(company.users[Role.APPROVER]).get("/approvals").json()["items"]

    assert (approval["availableBalance"], approval["hasSufficientFunds"]) == ("15011.63", False)


def test_maker_cancels_a_pending_file(company, maker):
    waiting = submit_file(maker, company.account, build_payroll(3, "5000.00")).json()

    assert maker.post(f"/bulk-payments/{waiting['id']}/cancel").json()["status"] == "cancelled"


def test_rows_of_a_dollar_account_cannot_go_to_another_bank(company, maker):
    draft = upload_file(maker, company.accounts[Currency.USD], build_payroll(1)).json()

    assert list_flagged_rows(maker, draft)[0]["problem"] == "interbank_requires_try"


def test_only_the_row_that_staff_reversed_has_a_correction_time(bank, company, maker):
    submitted = submit_file(maker, company.account, build_payroll(2)).json()
    bank.run_worker()
    transfer = bank.list_records(Transfer)[0]

    correct_entry_of(bank, transfer.id)

    rows = list_rows(maker, submitted)
    assert [row["transferId"] for row in rows if row["correctedAt"]] == [transfer.id]


def test_row_that_staff_reversed_counts_as_unpaid(bank, company, maker):
    submitted = submit_file(maker, company.account, build_payroll(2)).json()
    bank.run_worker()

    correct_entry_of(bank, bank.list_records(Transfer)[0].id)

    assert maker.get(f"/bulk-payments/{submitted['id']}").json()["unpaidCount"] == 1


def test_individual_cannot_upload(bank):
    individual = bank.create_individual()

    response = upload_file(bank.sign_in(individual.user), individual.account, build_payroll(1))

    assert get_error(response) == (403, "forbidden")
