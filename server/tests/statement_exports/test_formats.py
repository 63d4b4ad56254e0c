import csv
import io
import re
from datetime import datetime
from decimal import Decimal

import mt940
import pytest
from openpyxl import load_workbook

from kervan.common.files import xlsx_output
from kervan.statement_exports import queries
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.corporate import sign_in_company


@pytest.fixture
def individual(bank):
    return bank.create_individual("1000.00")


@pytest.fixture
def client(bank, individual):
    bank.clock.advance_time(days=1)
    return bank.sign_in(individual.user)


def request_export(client, export_format, **parameters):
    return client.get("/statement-export", format=export_format, **parameters).raise_for_status()


def read_csv(client, **parameters):
    text = request_export(client, "csv", **parameters).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=";"))


def read_workbook(client):
    return load_workbook(io.BytesIO(request_export(client, "xlsx").content))


def read_mt940(client, **parameters):
    return mt940.parse(io.StringIO(request_export(client, "mt940", **parameters).text))


def test_csv_row_has_the_other_partys_iban_and_the_reference(individual, client):
    transfer = client.send_transfer(individual.account, "70.50", description="=1+1").json()

    assert list(read_csv(client)[1].values())[:-1] == [
        *("2027-02-02", "10:00:00", individual.account.iban, "FAST", "Mehmet Işık"),
        *(OTHER_BANK_IBAN, "'=1+1", transfer["reference"], "-70,50", "929,50", "TRY"),
    ]


def test_recipient_sees_the_senders_iban(bank, individual, client):
    recipient = bank.create_individual()
    client.send_transfer(individual.account, "5.00", recipient.account.iban)

    assert read_csv(bank.sign_in(recipient.user))[-1]["Karşı IBAN"] == individual.account.iban


def test_every_page_is_exported_once(bank, individual, client, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_ROW_COUNT", 2)
    for amount in "123":
        bank.deposit_cash(individual.account, amount)

    assert [row["Tutar"] for row in read_csv(client)] == ["1000,00", "1,00", "2,00", "3,00"]


@pytest.mark.parametrize("parameters", [{"kind": "fast"}, {"searchText": "KIRA"}])
def test_filters_limit_the_exported_rows(individual, client, parameters):
    client.send_transfer(individual.account, "5.00", description="Kira")

    assert [row["Tutar"] for row in read_csv(client, **parameters)] == ["-5,00"]


def test_workbook_has_typed_cells_and_no_formula(individual, client):
    client.send_transfer(individual.account, "70.50", description="=A1&<b>")

    cells = read_workbook(client).active[3]

    assert [(cells[index].value, cells[index].data_type) for index in (0, 6, 8)] == [
        (datetime.fromisoformat("2027-02-02"), "d"),
        ("=A1&<b>", "s"),
        (-70.5, "n"),
    ]


def test_full_sheet_continues_on_another(individual, client, monkeypatch):
    monkeypatch.setattr(xlsx_output, "MAX_SHEET_ROW_COUNT", 3)
    client.send_transfer(individual.account, "5.00")

    assert [sheet.max_row for sheet in read_workbook(client)] == [3, 2]


def test_mt940_opening_balance_plus_movements_equals_the_closing_balance(bank, individual, client):
    client.send_transfer(individual.account, "70.50")
    bank.deposit_cash(individual.account, "20.00")

    statement = read_mt940(client, accountId=individual.account.id, **{"from": "2027-02-02"})

    assert [
        statement.data["final_opening_balance"].amount.amount,
        *(item.data["amount"].amount for item in statement),
        statement.data["final_closing_balance"].amount.amount,
    ] == list(map(Decimal, ["1000.00", "-70.50", "-8.37", "20.00", "941.13"]))


def test_mt940_keeps_a_long_turkish_description(individual, client):
    transfer = client.send_transfer(
        individual.account, "5.00", description="ÇĞİÖŞÜ çğıöşü." * 14
    ).json()

    movement = read_mt940(client)[1].data

    assert movement["transaction_details"].replace("\n", "") == (
        f"/NAME/Mehmet Isik/IBAN/{OTHER_BANK_IBAN}/EREF/{transfer['reference']}"
        f"/REMI/{'CGIOSU cgiosu.' * 14}"
    )
    assert movement["customer_reference"] == transfer["reference"].replace("-", "")


@pytest.mark.parametrize(
    "description", [":61:" * 50, "-" * 200, "€😀" * 50], ids=["tag", "end", "symbols"]
)
def test_mt940_text_cannot_open_a_field_or_end_the_message(individual, client, description):
    client.send_transfer(individual.account, "5.00", description=description)

    text = request_export(client, "mt940", accountId=individual.account.id).text

    assert re.findall("^(:61:|-)", text, re.MULTILINE) == [":61:"] * 3 + ["-"]
    assert max(len(line.removeprefix(":86:")) for line in text.splitlines()) <= 65


def test_export_of_all_accounts_has_each_visible_one(bank):
    clients = sign_in_company(bank)

    ibans = re.findall(r":25:(\w+)", request_export(clients.viewer, "mt940").text)

    assert ibans == [account.iban for account in clients.company.accounts.values()]


@pytest.mark.parametrize(
    "parameters", [{"format": "mt940", "kind": "fee"}, {"format": "csv", "from": "2020-01-01"}]
)
def test_bad_request_is_rejected_before_the_stream_starts(client, parameters):
    assert client.get("/statement-export", **parameters).status_code == 422
