import io

from openpyxl import Workbook

from kervan.common.identifiers import build_iban

HEADER = "name,iban,amount,description\n"


def build_payroll(row_count, amount="100.00"):
    rows = [
        f"Çalışan {index},{build_iban('00062', f'7{index}1')},{amount},Maaş\n"
        for index in range(row_count)
    ]
    return (HEADER + "".join(rows)).encode()


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def upload_file(client, account, content, **fields):
    return client.post(
        "/bulk-payments/drafts",
        data={"accountId": account.id, **fields},
        files={"file": ("maaş.csv", content)},
    )


def submit_draft(client, draft):
    path = f"/bulk-payments/{draft['id']}"
    return client.post(f"{path}/submit", client.request_proof(f"{path}/challenge"))


def submit_file(client, account, content, **fields):
    return submit_draft(client, upload_file(client, account, content, **fields).json())


def submit_dated_payroll(client, account, content, payment_date):
    draft = upload_file(client, account, content).json()
    options = {"isPayroll": True, "paymentDate": payment_date}
    client.put(f"/bulk-payments/{draft['id']}/options", options).raise_for_status()
    return submit_draft(client, draft).json()


def list_rows(client, bulk_payment):
    return client.get(f"/bulk-payments/{bulk_payment['id']}/rows").json()["items"]
