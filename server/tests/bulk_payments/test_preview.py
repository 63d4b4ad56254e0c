import io
import json
from datetime import timedelta

from openpyxl import Workbook
from openpyxl.styles import Font

from kervan.auth.models import SecurityPeriodReason, User
from tests.support.bank import OTHER_BANK_IBAN as IBAN
from tests.support.bank import get_error
from tests.support.bulk_payments import (
    HEADER,
    build_payroll,
    list_rows,
    submit_draft,
    submit_file,
    upload_file,
)
from tests.support.corporate import sign_in_company

TWO_AMOUNTS = f"Ad;IBAN;Net Maaş;Ödenecek Tutar\nAli;{IBAN};900,00;700,00".encode()
PICKED_COLUMNS = json.dumps({"name": 0, "iban": 1, "amount": 3})


def upload_as_maker(clients, content, **fields):
    return upload_file(clients.maker, clients.account, content, **fields)


def test_ambiguous_column_returns_file_header_invalid(clients):
    response = upload_as_maker(clients, TWO_AMOUNTS)

    assert get_error(response) == (422, "file_header_invalid")
    assert response.json()["detail"].endswith("amount")


def test_layout_offers_each_column_with_a_sample(clients):
    content = f"Kim;Nereye;Kaç\nAli;{IBAN};5,00".encode()

    layout = clients.maker.post(
        "/bulk-payments/layouts",
        data={"accountId": clients.account.id},
        files={"file": ("a.csv", content)},
    ).json()

    assert [(item["heading"], item["sample"]) for item in layout["columns"]] == [
        ("Kim", "Ali"),
        ("Nereye", IBAN),
        ("Kaç", "5,00"),
    ]


def test_picked_columns_are_reused_for_the_same_headings(clients):
    upload_as_maker(clients, TWO_AMOUNTS, columns=PICKED_COLUMNS)

    assert (
        upload_as_maker(clients, TWO_AMOUNTS.replace(b"700", b"650")).json()["amount"] == "650.00"
    )


def test_file_without_a_header_pays_its_first_row_too(clients):
    content = f"Ali;{IBAN};x;5,00\nVeli;{IBAN};y;6,00".encode()

    assert upload_as_maker(clients, content, columns=PICKED_COLUMNS).json()["amount"] == "11.00"


def test_file_with_a_struck_through_row_cannot_be_submitted(clients):
    workbook = Workbook()
    workbook.active.append(["Ad", "IBAN", "Tutar"])
    workbook.active.append(["Ali", IBAN, 5])
    workbook.active["A2"].font = Font(strike=True)
    content = io.BytesIO()
    workbook.save(content)
    draft = upload_as_maker(clients, content.getvalue()).json()

    response = clients.maker.post(f"/bulk-payments/{draft['id']}/challenge")

    assert get_error(response) == (422, "bulk_payment_has_invalid_rows")


def test_column_outside_the_file_is_refused(clients):
    response = upload_as_maker(clients, TWO_AMOUNTS, columns='{"name": 0, "iban": 1, "amount": -1}')

    assert get_error(response) == (422, "file_header_invalid")


def test_same_payments_in_another_order_are_flagged(clients):
    lines = [f"Ali,{IBAN},5,\n", f"Veli,{IBAN},6,\n"]
    first = submit_file(clients.admin, clients.account, (HEADER + "".join(lines)).encode()).json()

    draft = upload_as_maker(clients, (HEADER + "".join(reversed(lines))).encode()).json()

    assert draft["duplicateOf"]["id"] == first["id"]


def test_next_months_unchanged_file_is_not_flagged(bank, clients):
    submit_file(clients.maker, clients.account, build_payroll(2))
    bank.clock.advance_time(days=28)
    clients.sign_in_all()

    assert upload_as_maker(clients, build_payroll(2)).json()["duplicateOf"] is None


def test_preview_without_eligible_approvers_has_lacks_approvers(clients):
    for approver in (clients.admin, clients.approver):
        clients.update_permission(approver, approval_limit=1)

    assert upload_as_maker(clients, build_payroll(3, "5000.00")).json()["lacksApprovers"] is True


def test_security_period_counts_only_new_recipients(bank):
    clients = sign_in_company(bank, balance="900000.00", maker_limit="900000.00")
    submit_file(clients.maker, clients.account, build_payroll(1), isPayroll=True)
    bank.run_worker()
    bank.clock.advance_time(minutes=1)
    bank.update_record(
        User,
        clients.maker.user,
        security_period_reason=SecurityPeriodReason.PASSWORD_RESET,
        security_period_started_at=bank.clock.time,
        security_period_ends_at=bank.clock.time + timedelta(hours=24),
    )

    drafts = [upload_as_maker(clients, build_payroll(count, "90000.00")).json() for count in (1, 2)]

    assert [draft["willNeedApproval"] for draft in drafts] == [False, True]


def test_repeated_file_is_paid_as_edited(bank, clients):
    earlier = submit_file(clients.maker, clients.account, build_payroll(2), isPayroll=True).json()
    draft = clients.maker.post(f"/bulk-payments/{earlier['id']}/repeat").json()
    path = f"/bulk-payments/{draft['id']}/rows"
    clients.maker.delete(f"{path}/2")
    clients.maker.put(
        f"{path}/{draft['nextRowNumber']}", {"name": "Can", "iban": IBAN, "amount": "7.00"}
    )
    bank.clock.advance_time(minutes=2)

    submit_draft(clients.maker, draft)
    bank.run_worker()

    rows = list_rows(clients.maker, draft)
    assert [(row["name"], row["amount"], row["transferStatus"]) for row in rows] == [
        ("Çalışan 1", "100.00", "sent"),
        ("Can", "7.00", "sent"),
    ]


def test_edit_invalidates_an_earlier_challenge(clients):
    path = f"/bulk-payments/{upload_as_maker(clients, build_payroll(2)).json()['id']}"
    proof = clients.maker.request_proof(f"{path}/challenge")
    clients.maker.put(f"{path}/rows/2", {"name": "Can", "iban": IBAN, "amount": "9000.00"})

    assert clients.maker.post(f"{path}/submit", proof).status_code == 422


def test_edited_row_gets_the_holder_name_check(bank, clients):
    draft = upload_as_maker(clients, build_payroll(1)).json()
    row = {"name": "Başka Biri", "iban": bank.create_individual().account.iban, "amount": "5.00"}

    clients.maker.put(f"/bulk-payments/{draft['id']}/rows/2", row)

    assert list_rows(clients.maker, draft)[0]["problem"] == "recipient_name_mismatch"


def test_submitted_file_cannot_be_edited(clients):
    waiting = submit_file(clients.maker, clients.account, build_payroll(3, "5000.00")).json()

    response = clients.maker.delete(f"/bulk-payments/{waiting['id']}/rows/2")

    assert get_error(response) == (409, "bulk_payment_already_processed")
