import io
import zipfile

import pytest

from kervan.bulk_payments.file_format import parse_payment_file
from kervan.common.files import spreadsheets
from kervan.common.money import Currency
from tests.support.bank import OTHER_BANK_IBAN as IBAN
from tests.support.bulk_payments import HEADER, build_payroll, build_workbook

EXPECTED = [("Şükrü Işık", IBAN, "1250.75", "Ocak maaşı", None)]
TURKISH_TEXT = (
    "Ocak bordrosu;;;\r\n;;;\r\nADI SOYADI;İBAN;TUTAR;AÇIKLAMA\r\n"
    f"Şükrü Işık;{IBAN.lower()};1.250,75 TL;Ocak maaşı\r\n;;;\r\nToplam;;1.250,75;\r\n"
)


def parse_rows(content):
    rows = parse_payment_file(content, Currency.TRY)
    return [(row.name, row.iban, str(row.amount), row.description, row.problem) for row in rows]


def parse_amounts(*texts):
    lines = "".join(f"Ali;{IBAN};{text}\n" for text in texts)
    rows = parse_payment_file(f"ad;iban;tutar\n{lines}".encode(), Currency.TRY)
    return [row.problem or str(row.amount) for row in rows]


def test_clean_file_is_read():
    assert parse_rows(f"{HEADER}Şükrü Işık,{IBAN},1250.75,Ocak maaşı".encode()) == EXPECTED


@pytest.mark.parametrize("encoding", ["cp1254", "utf-8", "utf-8-sig", "utf-16"])
def test_file_from_turkish_excel_equals_the_clean_one(encoding):
    assert parse_rows(TURKISH_TEXT.encode(encoding)) == EXPECTED


def test_workbook_equals_the_clean_file():
    rows = [
        ["Bordro"],
        [],
        ["Alıcı", "IBAN", "Tutar", "Açıklama"],
        ["Şükrü Işık", IBAN, 1250.75, "Ocak maaşı"],
    ]

    assert parse_rows(build_workbook(rows)) == EXPECTED


@pytest.mark.parametrize(("number", "expected"), [(0.1 + 0.2, None), (10.005, "amount_invalid")])
def test_workbook_number_may_have_float_noise_but_no_third_decimal(number, expected):
    rows = [["ad", "iban", "tutar"], ["Ali", IBAN, number]]

    assert parse_rows(build_workbook(rows))[0][-1] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,250.75", "1250.75"),
        ("₺1 250,5", "1250.50"),
        ("1.000.000", "1000000.00"),
        ("15.000", "amount_ambiguous"),
        ("990,098", "amount_ambiguous"),
        ("$100", "amount_currency"),
        ("-5", "amount_invalid"),
        ("0", "amount_invalid"),
        ("1e3", "amount_invalid"),
        ("12 50", "amount_invalid"),
    ],
)
def test_amount_text_is_read_or_refused(text, expected):
    assert parse_amounts(text) == [expected]


def test_other_amounts_settle_a_lone_thousands_separator():
    assert parse_amounts("15.000", "20,50") == ["15000.00", "20.50"]


def test_decimal_comma_that_spills_into_the_description_is_refused():
    assert parse_rows(f"{HEADER}Ali,{IBAN},1250,75".encode())[0][-1] == "amount_ambiguous"


def test_garbled_name_is_refused():
    assert parse_rows(f"{HEADER}IÅŸÄ±k,{IBAN},5,".encode())[0][-1] == "text_unreadable"


def test_missing_column_is_named():
    with pytest.raises(spreadsheets.FileHeaderError, match="lacks the columns amount"):
        parse_rows(f"ad;iban\nAli;{IBAN}".encode())


def test_row_beyond_the_limit_is_refused():
    with pytest.raises(spreadsheets.FileTooLargeError):
        parse_rows(build_payroll(5001))


def test_workbook_that_unpacks_beyond_the_limit_is_refused():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", " " * 34_000_000)

    with pytest.raises(spreadsheets.FileTooLargeError):
        parse_rows(content.getvalue())


def test_damaged_workbook_is_unreadable():
    with pytest.raises(spreadsheets.FileUnreadableError):
        parse_rows(build_workbook([["ad"]])[:500])
