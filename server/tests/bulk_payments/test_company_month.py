"""Tests one month of a company, from uploading an irregular payroll file to the MT940 export."""

import io
from decimal import Decimal

import mt940
import xlsxwriter

from kervan.common.identifiers import build_iban
from tests.support import corporate
from tests.support.bulk_payments import list_rows, submit_draft, upload_file

IBANS = [build_iban("00062", f"71{index}") for index in range(4)]


def build_irregular_payroll():
    rows = [
        ["Şubat 2027 bordrosu"],
        ["Sıra", "Adı", "Soyadı", "IBAN Numarası", "Brüt Maaş", "Net Maaş", "Döviz Cinsi"],
        [1, "Şükrü", "Işık", IBANS[0], 40000, 28333.3305, "TL"],
        [2, "Ayrılan", "Personel", IBANS[1], 30000, 21000, "TL"],
        [3, "Gülşen", "Çağlar", IBANS[2], 45000, 31000, "TL"],
        [4, "John", "Smith", IBANS[3], 1500, 1000, "USD"],
        ["TOPLAM", None, None, None, None, 60333.33],
    ]
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet("Bordro")
        sheet.set_column(4, 5, 14, workbook.add_format({"num_format": "#,##0.00"}))
        sheet.set_row(3, options={"hidden": True})
        for index, row in enumerate(rows):
            sheet.write_row(index, 0, row)
    return output.getvalue()


def test_edited_payroll_with_two_approvals_and_a_return_matches_the_mt940(bank):
    clients = corporate.sign_in_company(bank, balance="150000.00", maker_limit="10000.00")
    account, extra_clients = clients.account, {}

    def advance_time(**duration):
        bank.clock.advance_time(**duration)
        bank.run_worker()
        clients.sign_in_all()
        extra_clients.update(
            {name: bank.sign_in(client.user) for name, client in extra_clients.items()}
        )

    # Adding an approver whose limit exceeds the first admin's needs the second admin's approval.
    extra_clients["admin"] = clients.promote_to_admin(clients.viewer, can_approve=True)
    clients.update_permission(clients.admin, transaction_limit=50000)
    grant = {"accountId": account.id, "canApprove": True, "approvalLimit": "200000.00"}
    new_user = corporate.build_new_user(account, role="approver", permissions=[grant])
    added = corporate.add_user(clients.admin, new_user).json()
    corporate.decide_change(extra_clients["admin"], added["pendingChangeId"]).raise_for_status()
    extra_clients["approver"] = clients.sign_in_user(added["id"])
    advance_time(minutes=2)
    clients.set_dual_approval("50000.00").raise_for_status()

    # The maker corrects the dollar row, and dates the payroll for the 26th.
    advance_time(days=21)
    draft = upload_file(clients.maker, account, build_irregular_payroll(), isPayroll=True).json()
    assert (draft["invalidCount"], draft["reading"]["hiddenRowCount"]) == (1, 1)
    path = f"/bulk-payments/{draft['id']}"
    clients.maker.put(
        f"{path}/rows/6", {"name": "John Smith", "iban": IBANS[3], "amount": "43000.00"}
    )
    clients.maker.put(f"{path}/options", {"isPayroll": True, "paymentDate": "2027-02-26"})
    payroll = submit_draft(clients.maker, draft).json()
    assert (payroll["status"], payroll["amount"]) == ("pending_approval", "102333.33")

    request = clients.find_request(payroll["id"])
    corporate.send_decision(clients.approver, request).raise_for_status()
    assert clients.maker.get(path).json()["status"] == "pending_approval"
    corporate.send_decision(extra_clients["approver"], request).raise_for_status()
    assert clients.maker.get(path).json()["status"] == "scheduled"

    # A supplier is paid before the payroll date, and the other bank returns one salary.
    advance_time(days=1)
    supplier = clients.maker.send_transfer(account, "4000.00", description="Kumaş").json()
    advance_time(days=3)
    rows = list_rows(clients.approver, payroll)
    assert [(row["name"], row["amount"], row["transferStatus"]) for row in rows] == [
        ("Şükrü Işık", "28333.33", "sent"),
        ("Gülşen Çağlar", "31000.00", "sent"),
        ("John Smith", "43000.00", "sent"),
    ]
    returned = clients.maker.get(f"/transfers/{rows[1]['transferId']}").json()
    bank.send_callback("/core/payments/returns", {"reference": returned["reference"]})

    advance_time(days=3)
    period = {"from": "2027-02-02", "to": "2027-02-28"}
    text = (
        extra_clients["admin"]
        .get("/statement-export", format="mt940", accountId=account.id, **period)
        .text
    )
    statement = mt940.parse(io.StringIO(text))
    amounts = [item.data["amount"].amount for item in statement]
    assert amounts == [
        Decimal("-4000.00"),
        -Decimal(supplier["fee"]),
        Decimal("-102333.33"),
        -Decimal(payroll["fee"]),
        Decimal("31000.00") + Decimal(returned["fee"]),
    ]
    closing_balance = statement.data["final_closing_balance"].amount.amount
    assert 150000 + sum(amounts) == closing_balance == Decimal(bank.get_balance(account))
    assert not any(secret in text.replace("\r\n", "") for secret in ("Sukru", "Gulsen", *IBANS))
