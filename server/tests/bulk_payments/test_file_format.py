import io
import zipfile

import pytest
import xlsxwriter

from kervan.bulk_payments.file_format import parse_payment_rows
from kervan.bulk_payments.layouts import detect_columns, read_payment_sheet
from kervan.common.files import sheets
from kervan.common.money import Currency
from tests.support.bank import OTHER_BANK_IBAN as IBAN
from tests.support.bulk_payments import HEADER, build_payroll, build_workbook

EXPECTED = [("Şükrü Işık", IBAN, "1250.75", "Ocak maaşı", None)]
TURKISH_TEXT = (
    "Ocak bordrosu;;;\r\n;;;\r\nADI SOYADI;İBAN;TUTAR;AÇIKLAMA\r\n"
    f"Şükrü Işık;{IBAN.lower()};1.250,75 TL;Ocak maaşı\r\n;;;\r\nToplam;;1.250,75;\r\n"
)


def parse_file(content):
    sheet = read_payment_sheet(content)
    return parse_payment_rows(sheet, detect_columns(sheet), Currency.TRY)


def parse_rows(content):
    rows, _ = parse_file(content)
    return [(row.name, row.iban, str(row.amount), row.description, row.problem) for row in rows]


def parse_amounts(*texts):
    lines = "".join(f"Ali;{IBAN};{text}\n" for text in texts)
    rows, _ = parse_file(f"ad;iban;tutar\n{lines}".encode())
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


def test_other_amounts_disambiguate_a_lone_thousands_separator():
    assert parse_amounts("15.000", "20,50") == ["15000.00", "20.50"]


def test_unquoted_decimal_comma_in_a_comma_delimited_file_is_refused():
    assert parse_rows(f"{HEADER}Ali,{IBAN},1250,75".encode())[0][-1] == "amount_ambiguous"


def test_garbled_name_is_refused():
    assert parse_rows(f"{HEADER}IÅŸÄ±k,{IBAN},5,".encode())[0][-1] == "text_unreadable"


def test_row_beyond_the_limit_is_refused():
    with pytest.raises(sheets.FileTooLargeError):
        parse_rows(build_payroll(5001))


def test_workbook_that_unpacks_beyond_the_limit_is_refused():
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", " " * 34_000_000)

    with pytest.raises(sheets.FileTooLargeError):
        parse_rows(content.getvalue())


def test_damaged_workbook_is_unreadable():
    with pytest.raises(sheets.FileUnreadableError):
        parse_rows(build_workbook([["ad"]])[:500])


def build_sheet(edit_workbook):
    """Creates a workbook that pays Ali 100 and Veli 200, and passes it to `edit_workbook`."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet("Ocak")
        for index, row in enumerate(
            [["Ad", "IBAN", "Tutar"], ["Ali", IBAN, 100], ["Veli", IBAN, 200]]
        ):
            sheet.write_row(index, 0, row)
        edit_workbook(workbook, sheet)
    return output.getvalue()


def test_hidden_row_is_skipped_and_listed():
    rows, reading = parse_file(
        build_sheet(lambda _, sheet: sheet.set_row(1, options={"hidden": 1}))
    )

    assert [row.name for row in rows] == ["Veli"]
    assert [(row.number, row.reason) for row in reading.skipped_rows] == [(2, "hidden")]


def list_problems_with_struck_cell(column_index, value):
    def write_struck_cell(workbook, sheet):
        sheet.write(0, 3, "Eski Maaş")
        sheet.write(1, column_index, value, workbook.add_format({"font_strikeout": True}))

    return [row[-1] for row in parse_rows(build_sheet(write_struck_cell))]


@pytest.mark.parametrize(("column_index", "value"), [(0, "Ali"), (1, IBAN), (1, "TR00"), (2, 100)])
def test_struck_through_name_iban_or_amount_is_a_row_error(column_index, value):
    assert list_problems_with_struck_cell(column_index, value) == ["struck_through", None]


def test_struck_through_cell_in_an_unread_column_is_ignored():
    assert list_problems_with_struck_cell(3, 90) == [None, None]


def test_hidden_column_is_not_read():
    def replace_amounts(_, sheet):
        sheet.set_column(2, 2, options={"hidden": 1})
        sheet.write_column(0, 3, ["Net Maaş", 5, 6])

    assert [row[2] for row in parse_rows(build_sheet(replace_amounts))] == ["5.00", "6.00"]


def test_active_sheet_is_read_and_the_other_is_listed():
    def add_february(workbook, _):
        sheet = workbook.add_worksheet("Şubat")
        sheet.write_row(0, 0, ["Ad", "IBAN", "Tutar"])
        sheet.write_row(1, 0, ["Can", IBAN, 7])
        sheet.activate()

    _, reading = parse_file(build_sheet(add_february))

    assert (reading.sheet_name, reading.unread_sheet_names) == ("Şubat", ["Ocak"])


def test_active_sheet_is_chosen_even_if_only_another_has_known_headings():
    def add_february(workbook, _):
        sheet = workbook.add_worksheet("Şubat")
        sheet.write_row(0, 0, ["Kim", "Nereye", "Kaç"])
        sheet.write_row(1, 0, ["Can", IBAN, 7])
        sheet.activate()

    assert read_payment_sheet(build_sheet(add_february)).name == "Şubat"


@pytest.mark.parametrize(
    ("number", "number_format", "expected"),
    [
        (28333.3305, "#,##0.00", "28333.33"),
        (28333.335, '#,##0.00 "TL"', "28333.34"),
        (1250.5, "_-* #,##0.00\\ _€_-;-* #,##0.00", "1250.50"),
        (1250.5, "[$₺-41F]#,##0.00", "1250.50"),
        (1250.75, "#,##0", "amount_rounded"),
        (1000, "[$$-409]#,##0.00", "amount_currency"),
        (0.5, "0%", "amount_invalid"),
    ],
)
def test_workbook_number_is_read_as_it_is_shown(number, number_format, expected):
    def write_amount(workbook, sheet):
        sheet.write(1, 2, number, workbook.add_format({"num_format": number_format}))

    row = parse_file(build_sheet(write_amount))[0][0]

    assert (row.problem or str(row.amount)) == expected


@pytest.mark.parametrize(
    "text",
    [
        f"Adı;Soyadı;IBAN;Tutar;Açıklama\nŞükrü;Işık;{IBAN};1250,75;Ocak maaşı",
        "Sıra;Personel Adı Soyadı;IBAN Numarası;Brüt Maaş;Net Maaş;Döviz Cinsi;Açıklama\n"
        f"1;Şükrü Işık;{IBAN};2.000,00;1.250,75;T.L.;Ocak maaşı\nTOPLAM;;;2.000,00;1.250,75;;\n"
        "Hazırlayan: Ayşe;;;;;;",
        f"{HEADER}Şükrü Işık,{IBAN},1250.75,Ocak maaşı\n{HEADER},,1250.75,",
        f'Ad;IBAN;Tutar;Açıklama\nŞükrü Işık;{IBAN};1250,75;"Ocak\nmaaşı"',
    ],
)
def test_payroll_program_layout_equals_the_clean_file(text):
    assert parse_rows(text.encode()) == EXPECTED


@pytest.mark.parametrize(
    "text",
    [
        f"Ad;IBAN;Tutar;Döviz Cinsi\nAli;{IBAN};1000,00;USD",
        f"Ad;IBAN;Tutar;Birim\nAli;{IBAN};1000,00;Dolar",
        f"Ad;IBAN;Tutar (USD)\nAli;{IBAN};1000,00",
    ],
)
def test_foreign_currency_is_never_paid_as_lira(text):
    assert parse_rows(text.encode())[0][-1] == "amount_currency"


@pytest.mark.parametrize(("ending", "row_count"), [("", 1), ('"', 1), ("", 4000)])
def test_unclosed_quote_names_its_row(ending, row_count):
    later_rows = f"\nVeli;{IBAN};200,00;Ocak" * row_count
    text = f'Ad;IBAN;Tutar;Açıklama\nAli;{IBAN};100,00;"Ocak{later_rows}{ending}'

    with pytest.raises(sheets.FileQuoteError, match="row 2"):
        parse_rows(text.encode())


@pytest.mark.parametrize("heading", ["İkinci Adı", "İKİNCİ İSİM", "2. Ad", "Middle Name"])
def test_middle_name_column_is_read_between_name_and_surname(heading):
    text = f"Adı;Soyadı;{heading};IBAN;Tutar\nAli;Işık;Can;{IBAN};5,00"

    assert parse_rows(text.encode())[0][0] == "Ali Can Işık"


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ("Ali;;Işık", "Ali Işık"),
        ("Ali;-;Işık", "Ali Işık"),
        ("Ali Can;Can;Işık", "Ali Can Işık"),
        ("Ali Işık;Can;Işık", "Ali Can Işık"),
        ("Ali Can Işık;Can;Işık", "Ali Can Işık"),
        ("Cansu;Can;Işık", "Cansu Can Işık"),
    ],
)
def test_full_name_has_each_part_once(cells, expected):
    text = f"Adı;İkinci Adı;Soyadı;IBAN;Tutar\n{cells};{IBAN};5,00"

    assert parse_rows(text.encode())[0][0] == expected


def test_middle_name_is_not_appended_to_a_full_name_column():
    text = f"Adı Soyadı;İkinci Adı;IBAN;Tutar\nAli Işık;Can;{IBAN};5,00"

    assert parse_rows(text.encode())[0][0] == "Ali Can Işık"


def test_payee_without_an_iban_is_an_error_and_not_skipped():
    assert parse_rows(f"{HEADER}Ali,,5,Toplam prim".encode())[0][-1] == "iban_invalid"
