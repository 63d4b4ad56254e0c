"""Tests that a foreign amount is not paid as TRY, wherever the file states its currency."""

import pytest

from kervan.bulk_payments.file_format import parse_payment_rows
from kervan.bulk_payments.layouts import read_payment_sheet
from kervan.bulk_payments.schemas import ColumnField
from kervan.common.money import Currency
from tests.support.bank import OTHER_BANK_IBAN as IBAN

# Simulates the stored column choice of an earlier file with the same headings.
COLUMNS = {ColumnField.NAME: 0, ColumnField.IBAN: 1, ColumnField.AMOUNT: 2}


def list_problems(*lines):
    sheet = read_payment_sheet("\n".join(lines).encode())
    rows, _ = parse_payment_rows(sheet, COLUMNS, Currency.TRY)
    return [row.problem for row in rows]


def test_foreign_currency_in_an_unread_column_is_an_error():
    problems = list_problems("Ad;IBAN;Tutar;Birim", f"Ali;{IBAN};5,00;", f"Jo;{IBAN};6,00;USD")

    assert problems == [None, "amount_currency"]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Döviz Cinsi;USD", "amount_currency"),
        ("Para Birimi: EUR", "amount_currency"),
        ("Döviz Cinsi;TL", None),
        ("Kur;USD;43,10", None),
        ("USD MAAŞ LİSTESİ", "amount_currency"),
        ("EUR Lojistik A.Ş.", None),
    ],
)
def test_currency_label_above_the_header_applies_to_the_rows(line, expected):
    assert list_problems(line, "Ad;IBAN;Tutar", f"Jo;{IBAN};6,00") == [expected]


def test_amount_heading_in_lira_overrides_an_unread_column():
    assert list_problems("Ad;IBAN;Net (TL);Sözleşme", f"Jo;{IBAN};6,00;USD") == [None]


@pytest.mark.parametrize(
    ("unit", "expected"), [("(USD)", ["amount_currency", None]), ("(TL)", [None])]
)
def test_second_header_line_is_an_error_if_its_currency_is_foreign(unit, expected):
    assert list_problems("Ad;IBAN;Tutar", f";;{unit}", f"Jo;{IBAN};6,00") == expected


def test_second_table_with_another_amount_heading_is_an_error():
    problems = list_problems(
        "Ad;IBAN;Tutar", f"Ali;{IBAN};5,00", "Ad;IBAN;Tutar (USD)", f"Jo;{IBAN};6,00"
    )

    assert problems == [None, "amount_currency", None]
