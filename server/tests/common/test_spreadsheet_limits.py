import io
import zipfile

import pytest
import xlsxwriter

from kervan.common.files.sheets import FileHeaderError, FileTooLargeError
from kervan.common.files.spreadsheets import TableFormat, read_table

FORMAT = TableFormat({"ad": "name"}, ["name"], max_row_count=5000, max_byte_count=2 * 1024 * 1024)


def build_workbook(rows):
    """Build an XLSX file that uses shared strings, as Excel does."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        for index, row in enumerate(rows):
            sheet.write_row(index, 0, row)
    return output.getvalue()


def build_archive(path, text):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(path, text)
    return output.getvalue()


def test_workbook_of_5000_rows_and_8_columns_is_read():
    rows = [[f"Çalışan {index} {column}" for column in range(8)] for index in range(5000)]

    assert len(read_table(build_workbook([["ad", *"bcdefgh"], *rows]), FORMAT).rows) == 5000


@pytest.mark.parametrize(
    ("build_content", "limit_name"),
    [
        (lambda: build_workbook([["ad"], ["x" * 5001]]), "cell_length"),
        (lambda: build_workbook([["ad"], *[["x" * 5000]] * 2000]), "text_length"),
        (lambda: build_workbook([["ad"], range(1, 102)]), "columns"),
        (lambda: b"ad," * 500_000, "columns"),
        (lambda: b"ad" + b"\n" * 200_000, "row_number"),
        (lambda: build_archive("xl/worksheets/sheet1.xml", "<c></c>" * 300_001), "cell_count"),
        (lambda: build_archive("xl/sharedStrings.xml", "<si/>" * 2_500_000), "^tag_count"),
        (lambda: build_archive("xl/styles.xml", "<xf/>" * 100_001), "style_tag_count"),
    ],
)
def test_file_past_a_limit_is_rejected(build_content, limit_name):
    with pytest.raises(FileTooLargeError, match=limit_name):
        read_table(build_content(), FORMAT)


def test_repeated_heading_is_named():
    with pytest.raises(FileHeaderError, match="column name is repeated"):
        read_table(b"ad,ad\nAli,Veli", FORMAT)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1254"])
@pytest.mark.parametrize("name", ["Şükrü Işık", "Gül — €5", "ŞŞ"])
def test_short_text_is_decoded_exactly(name, encoding):
    assert read_table(f"ad\n{name}".encode(encoding), FORMAT).rows[0].cells == {"name": name}
