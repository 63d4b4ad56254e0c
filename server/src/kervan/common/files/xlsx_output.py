"""Streams one table as an XLSX file.

XlsxWriter and openpyxl hold the table in a temporary file until its last row. XlsxWriter also
takes about 10 s for 100,000 rows.
"""

import re
import zipfile
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal
from xml.sax.saxutils import escape, quoteattr

OutputCell = str | Decimal | date

# Excel's limit, header included. Further rows go to another sheet.
MAX_SHEET_ROW_COUNT = 1_048_576
# Day 0 of a spreadsheet's serial dates.
EPOCH_ORDINAL = date(1899, 12, 30).toordinal()
# Matches the characters that XML forbids, and the underscore of text such as `_x0041_`, which Excel
# would decode as an escape sequence.
UNSAFE_TEXT = re.compile("[\x00-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")

DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>'
MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
PACKAGE = "http://schemas.openxmlformats.org/package/2006"
RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml"
# The cell formats, by index: plain, date, amount and heading.
STYLES = (
    f'<styleSheet xmlns="{MAIN}">'
    '<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>'
    '<font><b/><sz val="11"/><name val="Calibri"/></font></fonts>'
    '<fills count="2"><fill><patternFill patternType="none"/></fill>'
    '<fill><patternFill patternType="gray125"/></fill></fills>'
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>'
    '<cellStyleXfs count="1"><xf/></cellStyleXfs>'
    '<cellXfs count="4"><xf xfId="0"/><xf xfId="0" numFmtId="14" applyNumberFormat="1"/>'
    '<xf xfId="0" numFmtId="4" applyNumberFormat="1"/><xf xfId="0" fontId="1" applyFont="1"/>'
    "</cellXfs>"
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>'
    "</styleSheet>"
)


class _ChunkBuffer:
    """A write-only stream for ZipFile. It has no `seek`, so ZipFile never rewrites sent bytes."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: bytes, /) -> int:
        self._chunks.append(data)
        return len(data)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def drain_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


class XlsxStream:
    """Writes an XLSX file incrementally: each public method returns the file's next bytes.

    Text cells are written as inline strings, so they are never evaluated as formulas.
    """

    def __init__(self, sheet_name: str, widths_by_heading: Mapping[str, int]) -> None:
        self._sheet_name = sheet_name
        self._widths_by_heading = widths_by_heading
        self._buffer = _ChunkBuffer()
        self._archive = zipfile.ZipFile(self._buffer, "w", zipfile.ZIP_DEFLATED)
        self._sheet_count = 0
        self._start_sheet()

    def write_rows(self, rows: Iterable[Iterable[OutputCell]]) -> bytes:
        for row in rows:
            if self._row_count == MAX_SHEET_ROW_COUNT:
                self._end_sheet()
                self._start_sheet()
            self._row_count += 1
            cells = "".join(map(_format_cell, row))
            self._sheet.write(f'<row r="{self._row_count}">{cells}</row>'.encode())
        return self._buffer.drain_bytes()

    def close(self) -> bytes:
        self._end_sheet()
        for path, xml in _build_package_parts(self._sheet_name, self._sheet_count).items():
            self._archive.writestr(path, DECLARATION + xml)
        self._archive.close()
        return self._buffer.drain_bytes()

    def _start_sheet(self) -> None:
        self._sheet_count += 1
        self._row_count = 1
        self._sheet = self._archive.open(f"xl/worksheets/sheet{self._sheet_count}.xml", "w")
        columns = "".join(
            f'<col min="{number}" max="{number}" width="{width}" customWidth="1"/>'
            for number, width in enumerate(self._widths_by_heading.values(), start=1)
        )
        headings = "".join(
            f'<c s="3" t="inlineStr"><is><t>{escape(heading)}</t></is></c>'
            for heading in self._widths_by_heading
        )
        self._sheet.write(
            f'{DECLARATION}<worksheet xmlns="{MAIN}"><sheetViews><sheetView workbookViewId="0">'
            '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>'
            f"</sheetView></sheetViews><cols>{columns}</cols><sheetData>"
            f'<row r="1">{headings}</row>'.encode()
        )

    def _end_sheet(self) -> None:
        self._sheet.write(b"</sheetData></worksheet>")
        self._sheet.close()


def _format_cell(value: OutputCell) -> str:
    if isinstance(value, Decimal):
        return f'<c s="2"><v>{value:f}</v></c>'
    if isinstance(value, date):
        return f'<c s="1"><v>{value.toordinal() - EPOCH_ORDINAL}</v></c>'
    if not value:
        return "<c/>"
    text = UNSAFE_TEXT.sub(_escape_character, escape(value))
    return f'<c t="inlineStr"><is><t>{text}</t></is></c>'


def _escape_character(match: re.Match[str]) -> str:
    return f"_x{ord(match[0]):04X}_"


def _build_package_parts(sheet_name: str, sheet_count: int) -> dict[str, str]:
    numbers = range(1, sheet_count + 1)
    names = {number: f"{sheet_name} {number}" for number in numbers} | {1: sheet_name}
    sheets = "".join(
        f'<sheet name={quoteattr(name)} sheetId="{number}" r:id="rId{number}"/>'
        for number, name in names.items()
    )
    workbook_parts = [("worksheet", f"worksheets/sheet{number}.xml") for number in numbers]
    workbook_parts.append(("styles", "styles.xml"))
    overrides = "".join(
        f'<Override PartName="/xl/{path}" ContentType="{CONTENT_TYPE}.{kind}+xml"/>'
        for kind, path in [("sheet.main", "workbook.xml"), *workbook_parts]
    )
    return {
        "[Content_Types].xml": f'<Types xmlns="{PACKAGE}/content-types"><Default Extension="rels" '
        f'ContentType="application/vnd.openxmlformats-package.relationships+xml"/>{overrides}</Types>',
        "_rels/.rels": _format_relationships([("officeDocument", "xl/workbook.xml")]),
        "xl/_rels/workbook.xml.rels": _format_relationships(workbook_parts),
        "xl/styles.xml": STYLES,
        "xl/workbook.xml": f'<workbook xmlns="{MAIN}" xmlns:r="{RELATIONSHIPS}">'
        f"<bookViews><workbookView/></bookViews><sheets>{sheets}</sheets></workbook>",
    }


def _format_relationships(parts: Iterable[tuple[str, str]]) -> str:
    """Format a relationships part from the `(kind, path)` pairs in `parts`."""
    items = "".join(
        f'<Relationship Id="rId{number}" Type="{RELATIONSHIPS}/{kind}" Target="{path}"/>'
        for number, (kind, path) in enumerate(parts, start=1)
    )
    return f'<Relationships xmlns="{PACKAGE}/relationships">{items}</Relationships>'
