import pytest

from kervan.bulk_payments.layouts import detect_columns, list_unresolved_fields, read_payment_sheet
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.bulk_payments import build_workbook


@pytest.mark.parametrize(("second_cell", "expected"), [("Işık", ["surname"]), (None, [])])
def test_text_under_a_merged_name_heading_leaves_the_surname_unresolved(second_cell, expected):
    rows = [["Adı Soyadı", None, "IBAN", "Tutar"], ["Şükrü", second_cell, OTHER_BANK_IBAN, 5]]

    sheet = read_payment_sheet(build_workbook(rows))

    assert list_unresolved_fields(sheet, detect_columns(sheet)) == expected
