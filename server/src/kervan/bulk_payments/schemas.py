from datetime import datetime

from pydantic import Field

from kervan.bulk_payments.models import BulkPaymentStatus, RowProblem
from kervan.common.database.paging import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from kervan.common.money import Amount, Currency
from kervan.common.schemas import Schema
from kervan.transfers.models import TransferStatus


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
    reject_reason: str | None
    created_at: datetime


class BulkPaymentResponse(BulkPaymentSummary):
    total: Amount
    # Rows that could not be paid, or whose transfer came back or was cancelled.
    unpaid_count: int
    can_cancel: bool
    # These two describe a draft.
    will_need_approval: bool
    shortfall: Amount | None


class BulkRowsRequest(Schema):
    cursor: str = Field("0", pattern="^[0-9]{1,7}$")
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    # Only the rows that are invalid, repeated or unpaid.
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
