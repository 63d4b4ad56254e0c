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


def upload_file(client, account, content):
    return client.post(
        "/bulk-payments/drafts",
        data={"accountId": account.id},
        files={"file": ("maaş.csv", content)},
    )


def submit_file(client, account, content):
    path = f"/bulk-payments/{upload_file(client, account, content).json()['id']}"
    return client.post(f"{path}/submit", client.request_proof(f"{path}/challenge"))
