from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from kervan.bulk_payments.models import BulkPaymentStatus, RowProblem
from kervan.common.database.paging import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from kervan.common.identifiers import Iban
from kervan.common.money import Amount, Currency, PositiveAmount
from kervan.common.schemas import Description, Name, Schema
from kervan.transfers.models import TransferStatus


class ColumnField(StrEnum):
    NAME = "name"
    MIDDLE_NAME = "middle_name"
    SURNAME = "surname"
    IBAN = "iban"
    AMOUNT = "amount"
    CURRENCY = "currency"
    DESCRIPTION = "description"


# The zero-based column of each field that is read.
ColumnIndexes = dict[ColumnField, int]


class SkipReason(StrEnum):
    HIDDEN = "hidden"
    ABOVE_HEADER = "above_header"
    REPEATED_HEADER = "repeated_header"
    TOTAL = "total"
    # The row has neither an IBAN nor an amount.
    NOTE = "note"


class SkippedRow(Schema):
    number: int
    reason: SkipReason
    text: str


class ReadColumn(Schema):
    field: ColumnField
    index: int
    heading: str


class FileReading(Schema):
    """Lists the sheet and columns that were read, and the rows that were skipped."""

    # None for a CSV file.
    sheet_name: str | None
    unread_sheet_names: list[str]
    columns: list[ReadColumn]
    unread_headings: list[str]
    # At most 100 of `skipped_row_count`, hidden rows first.
    skipped_rows: list[SkippedRow]
    skipped_row_count: int
    hidden_row_count: int
    # The amount of the total row below the last payee.
    stated_total: Amount | None


class LayoutColumn(Schema):
    index: int
    heading: str
    # The column's first value.
    sample: str
    # None if the column is not read or is ambiguous.
    field: ColumnField | None


class FileLayoutResponse(Schema):
    sheet_name: str | None
    sheet_names: list[str]
    columns: list[LayoutColumn]


class BulkOptionsRequest(Schema):
    is_payroll: bool
    payment_date: date | None


class BulkRowRequest(Schema):
    name: Name
    iban: Iban
    amount: PositiveAmount
    description: Description = ""


class BulkPaymentSummary(Schema):
    id: str
    account_id: str
    file_name: str
    reference: str
    status: BulkPaymentStatus
    currency: Currency
    payment_count: int
    invalid_count: int
    repeated_count: int
    processed_count: int
    amount: Amount
    fee: Amount
    is_payroll: bool
    payment_date: date | None
    is_awaiting_funds: bool
    created_at: datetime
    # None for a user who cannot see a payroll's rows, since the reason may name an employee.
    reject_reason: str | None


class BulkPaymentResponse(BulkPaymentSummary):
    total: Amount
    # Counts the rows with a problem, and those whose transfer failed or was cancelled.
    unpaid_count: int
    can_cancel: bool
    can_view_rows: bool
    can_repeat: bool
    reading: FileReading | None
    # A recent file with the same IBANs and amounts. Always None once this file has started.
    duplicate_of: BulkPaymentSummary | None
    # The amount that the account lacks to pay a draft or a scheduled file. A shortfall blocks
    # submission unless `payment_date` is in the future.
    shortfall: Amount | None
    # The remaining fields apply only to a draft.
    edit_count: int
    will_need_approval: bool
    lacks_approvers: bool
    # The number under which a row can be added.
    next_row_number: int | None


class BulkRowsRequest(Schema):
    cursor: str = Field("0", pattern="^[0-9]{1,7}$")
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    # If True, only invalid, repeated or unpaid rows are returned.
    needs_attention: bool = False


class BulkRowResponse(Schema):
    number: int
    name: str
    iban: str
    amount: Amount | None
    description: str
    problem: RowProblem | None
    repeated_row_number: int | None
    transfer_id: str | None
    transfer_status: TransferStatus | None
    is_awaiting_core: bool | None
    # When a staff correction reversed the row's transfer.
    corrected_at: datetime | None = None
