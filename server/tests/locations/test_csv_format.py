from dataclasses import replace
from decimal import Decimal
from pathlib import Path

import pytest

from kervan.locations.csv_format import LocationFileError, parse_locations

SAMPLE = Path(__file__).with_name("locations.csv").read_text("utf-8")
TURKISH_SPREADSHEET = """Şube ve ATM listesi;;;;;;;;

Kod;Tür;Ad;İl;Adres;Enlem;Boylam;Çalışma Saatleri;Para Yatırma;Not
B001;Şube;Kadıköy Şubesi;ISTANBUL;Bahariye Cad. No: 41, Kadıköy;40,9876;29,0297;9.00 - 17.00;Evet;
;;;;;;;;;
A001;ATM; Iğdır  Çarşı ATM ;igdir;Cumhuriyet Cad. No: 7, Merkez;39,9237;44,045;7/24;HAYIR;yeni
A002;ATM;Şanlıurfa Otogar ATM;Şanlıurfa;Gazi Cad. No: 112, Haliliye;37,1674;38,7955;7/24;DOĞRU;
"""


def parse_without_ids(content):
    return [replace(location, id="") for location in parse_locations(content)]


def test_row_becomes_a_location():
    branch = parse_locations(SAMPLE.encode())[0]

    assert (branch.code, branch.kind, branch.city) == ("B001", "branch", "İstanbul")
    assert (branch.latitude, branch.accepts_deposit) == (Decimal("40.9876"), True)


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1254"])
def test_encoding_does_not_change_the_result(encoding):
    assert parse_without_ids(SAMPLE.encode(encoding)) == parse_without_ids(SAMPLE.encode())


def test_turkish_spreadsheet_gives_the_same_result():
    content = TURKISH_SPREADSHEET.replace("\n", "\r\n").encode("cp1254")

    assert parse_without_ids(content) == parse_without_ids(SAMPLE.encode())


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("39.9237,44.045", "44.045,39.9237", "row 3: latitude='44.045'"),
        ("39.9237", "NaN", "row 3: latitude='NaN'"),
        ("39.9237", "39,9237", "row 3: has more cells than the header"),
        (",Iğdır,", ",Gotham,", "row 3: city='Gotham'"),
        ("09:00-17:00", "17:00-09:00", "row 2: hours='17:00-09:00'"),
        ("24/7,no", "24/7", "row 3: accepts_deposit=''"),
        ("A002", "A001", "row 4: code='A001' is also in row 3"),
        ("hours,", "", "lacks the columns hours"),
        ("hours,", "hours,lat,", "row 1: column latitude is repeated"),
    ],
)
def test_error_names_the_row_and_the_value(old_text, new_text, expected_message):
    with pytest.raises(LocationFileError, match=expected_message):
        parse_locations(SAMPLE.replace(old_text, new_text).encode())


def test_every_invalid_row_is_reported():
    with pytest.raises(LocationFileError, match=r"row 3: kind.*\nrow 4: kind"):
        parse_locations(SAMPLE.replace(",atm,", ",kiosk,").encode())


def test_file_without_rows_is_rejected():
    with pytest.raises(LocationFileError, match="no rows"):
        parse_locations(SAMPLE.splitlines()[0].encode())
