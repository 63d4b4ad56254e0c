"""Reads the visible sheets of an XLSX file row by row, and marks hidden rows and columns."""

import io
import zipfile
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import partial
from typing import Any
from xml.etree import ElementTree
from xml.parsers import expat

from openpyxl import load_workbook
from openpyxl.packaging.relationship import get_dependents

from kervan.common.files.sheets import (
    MAX_COLUMN_COUNT,
    FileLimits,
    FileTooLargeError,
    FileUnreadableError,
    Sheet,
    SheetRow,
    require_at_most,
)

# The number of XML tags in a cell that has a formula or an inline string.
TAGS_PER_CELL = 8
MAX_STYLE_TAG_COUNT = 100_000
MAX_SHEET_COUNT = 24
UNPACK_CHUNK_BYTE_COUNT = 256 * 1024
STYLES_PATH = "xl/styles.xml"
WORKBOOK_PATH = "xl/workbook.xml"
RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels"
RELATIONSHIP_ID = "{http://schemas.openxmlformats.org/officeDocument/2006/relationships}id"


@dataclass(slots=True)
class _HiddenCells:
    """Collects a sheet's hidden rows and columns, which openpyxl's read-only mode omits."""

    row_numbers: set[int] = field(default_factory=set)
    column_indexes: set[int] = field(default_factory=set)
    current_row_number: int = 0

    def handle_element(self, name: str, attributes: dict[str, str]) -> None:
        if name.endswith(" row"):
            self.current_row_number = int(attributes.get("r", self.current_row_number + 1))
            if _is_hidden(attributes, "ht"):
                self.row_numbers.add(self.current_row_number)
        elif name.endswith(" col") and _is_hidden(attributes, "width"):
            first_index = max(int(attributes["min"]) - 1, 0)
            end_index = min(int(attributes["max"]), MAX_COLUMN_COUNT)
            self.column_indexes.update(range(first_index, end_index))


def list_worksheets(content: bytes, limits: FileLimits) -> list[Sheet]:
    """Return the visible sheets, with the active sheet first."""
    with _convert_parse_errors():
        archive = zipfile.ZipFile(io.BytesIO(content))
        _check_workbook_size(archive, limits)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        paths = _get_sheet_paths(archive)
        visible = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        visible.sort(key=lambda sheet: sheet is not workbook.active)
        return [
            Sheet(partial(_read_rows, sheet, archive, paths[sheet.title]), name=sheet.title)
            for sheet in visible[:MAX_SHEET_COUNT]
        ]


@contextmanager
def _convert_parse_errors() -> Iterator[None]:
    try:
        yield
    except FileTooLargeError:
        raise
    except Exception as error:
        # openpyxl raises no specific exception type for a corrupt file.
        raise FileUnreadableError("the file is not a readable XLSX workbook") from error


def _read_rows(worksheet: Any, archive: zipfile.ZipFile, path: str) -> Iterator[SheetRow]:
    with _convert_parse_errors():
        hidden = _HiddenCells()
        parser = expat.ParserCreate(namespace_separator=" ")
        parser.StartElementHandler = hidden.handle_element
        parser.Parse(archive.read(path), True)
        # The file's own dimension record can be too small, which would drop rows.
        worksheet.reset_dimensions()
        for number, cells in enumerate(worksheet.iter_rows(max_col=MAX_COLUMN_COUNT + 1), start=1):
            values = [cell.value for cell in cells]
            number_formats = {
                index: cells[index].number_format
                for index, value in enumerate(values)
                if value and isinstance(value, int | float)
            }
            struck_indexes = [
                index for index, value in enumerate(values) if value and cells[index].font.strike
            ]
            is_hidden = number in hidden.row_numbers
            yield SheetRow(
                number, values, is_hidden, hidden.column_indexes, number_formats, struck_indexes
            )


def _is_hidden(attributes: dict[str, str], size_name: str) -> bool:
    return attributes.get("hidden") in ("1", "true") or float(attributes.get(size_name, 1)) == 0


def _get_sheet_paths(archive: zipfile.ZipFile) -> dict[str, str]:
    targets = {item.Id: item.Target for item in get_dependents(archive, RELATIONSHIPS_PATH)}
    sheets = ElementTree.fromstring(archive.read(WORKBOOK_PATH)).iterfind(".//{*}sheet")
    return {sheet.attrib["name"]: targets[sheet.attrib[RELATIONSHIP_ID]] for sheet in sheets}


def _check_workbook_size(archive: zipfile.ZipFile, limits: FileLimits) -> None:
    """Check the size limits by counting XML tags, which is about 100 times faster than parsing."""
    tag_counts: Counter[str] = Counter()
    cell_count = 0
    byte_count = sum(item.file_size for item in archive.infolist())
    require_at_most("unpacked_byte_count", byte_count, limits.max_unpacked_byte_count)
    for item in archive.infolist():
        with archive.open(item) as part:
            previous_end = b""
            while chunk := part.read(UNPACK_CHUNK_BYTE_COUNT):
                tag_counts[item.filename] += chunk.count(b"<")
                cell_count += (previous_end + chunk).count(b"</c>")
                previous_end = chunk[-3:]
    require_at_most("cell_count", cell_count, limits.max_cell_count)
    require_at_most("tag_count", tag_counts.total(), TAGS_PER_CELL * limits.max_cell_count)
    require_at_most("style_tag_count", tag_counts[STYLES_PATH], MAX_STYLE_TAG_COUNT)
