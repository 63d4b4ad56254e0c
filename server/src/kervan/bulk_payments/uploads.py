"""Reads an uploaded file with columns that are detected, picked by the user or stored earlier."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.bulk_payments import drafts, layouts
from kervan.bulk_payments.file_format import MAX_NAME_LENGTH, parse_payment_rows
from kervan.bulk_payments.layouts import PaymentSheet
from kervan.bulk_payments.models import ColumnChoice
from kervan.bulk_payments.schemas import (
    BulkPaymentResponse,
    ColumnField,
    ColumnIndexes,
    FileLayoutResponse,
    LayoutColumn,
)
from kervan.common.database.transaction import Transaction
from kervan.common.files.sheets import FileEmptyError, FileHeaderError
from kervan.common.schemas import normalize_line
from kervan.ledger.models import Account

SAMPLE_ROW_COUNT = 20


@dataclass(frozen=True, slots=True)
class Upload:
    account_id: str
    content: bytes
    sheet_name: str | None


async def upload_file(
    caller: Caller,
    upload: Upload,
    file_name: str,
    picked_columns: ColumnIndexes | None,
    *,
    is_payroll: bool,
) -> BulkPaymentResponse:
    source, sheet = await _read_sheet(caller, upload)
    if picked_columns is None:
        columns, unresolved_fields = await _suggest_columns(caller, sheet)
    else:
        columns, unresolved_fields = picked_columns, _list_invalid_fields(sheet, picked_columns)
    if unresolved_fields:
        raise FileHeaderError(f"columns are missing or ambiguous: {', '.join(unresolved_fields)}")
    rows, reading = await caller.services.spreadsheet_pool.run_function(
        parse_payment_rows, sheet, columns, source.currency
    )
    if not rows:
        raise FileEmptyError("the file has no visible payment row")
    content = drafts.DraftContent(
        source.id, normalize_line(file_name)[:MAX_NAME_LENGTH], rows, is_payroll, reading
    )
    draft = await caller.run_long_action(Capability.PAY, drafts.insert_draft, content)
    if picked_columns is not None and sheet.headings_hash is not None:
        await caller.run_action(Capability.PAY, _store_choice, sheet.headings_hash, picked_columns)
    return draft


async def inspect_file(caller: Caller, upload: Upload) -> FileLayoutResponse:
    _, sheet = await _read_sheet(caller, upload)
    columns, _ = await _suggest_columns(caller, sheet)
    fields_by_index = {index: field for field, index in columns.items()}
    items = [
        LayoutColumn(index=index, heading=heading, sample=sample, field=fields_by_index.get(index))
        for index, heading in enumerate(sheet.headings)
        if (sample := _get_sample(sheet, index)) or heading
    ]
    return FileLayoutResponse(sheet_name=sheet.name, sheet_names=sheet.sheet_names, columns=items)


async def _read_sheet(caller: Caller, upload: Upload) -> tuple[Account, PaymentSheet]:
    source = await caller.run_action(Capability.PAY, drafts.get_source_account, upload.account_id)
    return source, await caller.services.spreadsheet_pool.run_function(
        layouts.read_payment_sheet, upload.content, upload.sheet_name
    )


async def _suggest_columns(
    caller: Caller, sheet: PaymentSheet
) -> tuple[ColumnIndexes, list[ColumnField]]:
    """Returns the columns, and the fields that the user still has to pick."""
    stored_columns = await caller.run_action(Capability.PAY, _find_choice, sheet.headings_hash)
    if stored_columns is not None and not _list_invalid_fields(sheet, stored_columns):
        return stored_columns, []
    columns = await caller.services.spreadsheet_pool.run_function(layouts.detect_columns, sheet)
    return columns, layouts.list_unresolved_fields(sheet, columns)


def _list_invalid_fields(sheet: PaymentSheet, columns: ColumnIndexes) -> list[ColumnField]:
    indexes = list(columns.values())
    return [field for field in layouts.REQUIRED_FIELDS if field not in columns] + [
        field
        for field, index in columns.items()
        if not 0 <= index < len(sheet.headings) or indexes.count(index) > 1
    ]


def _get_sample(sheet: PaymentSheet, index: int) -> str:
    rows = (row for row in sheet.rows[:SAMPLE_ROW_COUNT] if not row.is_hidden)
    texts = (str(layouts.get_cell(row, index)) for row in rows)
    return next(filter(None, texts), "")[:MAX_NAME_LENGTH]


def _find_choice(
    transaction: Transaction, actor: Actor, headings_hash: str | None
) -> ColumnIndexes | None:
    choice = transaction.fetch_one(
        select(ColumnChoice).where(
            ColumnChoice.customer_id == actor.customer_id,
            ColumnChoice.headings_hash == (headings_hash or ""),
        )
    )
    if choice is None:
        return None
    return {ColumnField(field): index for field, index in choice.column_indexes.items()}


def _store_choice(
    transaction: Transaction, actor: Actor, headings_hash: str, columns: ColumnIndexes
) -> None:
    statement = insert(ColumnChoice).values(
        customer_id=actor.customer_id, headings_hash=headings_hash, column_indexes=columns
    )
    transaction.execute(
        statement.on_duplicate_key_update(column_indexes=statement.inserted.column_indexes)
    )
