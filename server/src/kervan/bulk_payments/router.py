from typing import Annotated

from fastapi import APIRouter, Form, Path, Query, UploadFile
from pydantic import TypeAdapter, ValidationError

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.bulk_payments import editing, queries, service, uploads
from kervan.bulk_payments.schemas import (
    BulkOptionsRequest,
    BulkPaymentResponse,
    BulkPaymentSummary,
    BulkRowRequest,
    BulkRowResponse,
    BulkRowsRequest,
    ColumnIndexes,
    FileLayoutResponse,
)
from kervan.common.database.paging import PageQuery
from kervan.common.errors import InvalidRequestError
from kervan.common.files.spreadsheets import MAX_SPREADSHEET_UPLOAD_BYTE_COUNT
from kervan.common.http.admission import accept_upload
from kervan.common.schemas import ID_PATTERN, Page, PathId

router = APIRouter(prefix="/bulk-payments", tags=["bulk payments"])

AccountIdField = Annotated[str, Form(alias="accountId", pattern=ID_PATTERN)]
SheetNameField = Annotated[str | None, Form(alias="sheetName", max_length=255)]
RowNumber = Annotated[int, Path(ge=1, le=999_999)]
COLUMN_INDEXES = TypeAdapter(ColumnIndexes)


@router.get("")
async def list_bulk_payments(page: PageQuery, caller: SignedInCaller) -> Page[BulkPaymentSummary]:
    return await caller.run_action(Capability.VIEW, queries.list_bulk_payments, page)


@router.post("/drafts")
@accept_upload(MAX_SPREADSHEET_UPLOAD_BYTE_COUNT)
async def upload_bulk_payment_file(
    account_id: AccountIdField,
    file: UploadFile,
    caller: SignedInCaller,
    # The name is a separate field because phones percent-encode the multipart file name, or send
    # the name of a temporary copy.
    file_name: Annotated[str, Form(alias="fileName", max_length=255)] = "",
    is_payroll: Annotated[bool, Form(alias="isPayroll")] = False,
    sheet_name: SheetNameField = None,
    columns: Annotated[str | None, Form(max_length=255)] = None,
) -> BulkPaymentResponse:
    """Previews a CSV or XLSX file of at most 5,000 rows and 2 MiB. No money moves.

    `columns` is JSON such as `{"name": 0, "iban": 2, "amount": 5}`, and is stored for the
    file's headings.
    """
    try:
        picked_columns = COLUMN_INDEXES.validate_json(columns) if columns else None
    except ValidationError as error:
        raise InvalidRequestError("columns must map fields to indexes", field="columns") from error
    upload = uploads.Upload(account_id, await file.read(), sheet_name)
    return await uploads.upload_file(
        caller, upload, file_name or file.filename or "", picked_columns, is_payroll=is_payroll
    )


@router.post("/layouts")
@accept_upload(MAX_SPREADSHEET_UPLOAD_BYTE_COUNT)
async def inspect_bulk_payment_file(
    account_id: AccountIdField,
    file: UploadFile,
    caller: SignedInCaller,
    sheet_name: SheetNameField = None,
) -> FileLayoutResponse:
    """Lists a file's sheets and columns for the user to pick from. Nothing is stored."""
    upload = uploads.Upload(account_id, await file.read(), sheet_name)
    return await uploads.inspect_file(caller, upload)


@router.get("/{id}")
async def get_bulk_payment(bulk_payment_id: PathId, caller: SignedInCaller) -> BulkPaymentResponse:
    return await caller.run_action(Capability.VIEW, queries.get_bulk_payment, bulk_payment_id)


@router.get("/{id}/rows")
async def list_bulk_payment_rows(
    bulk_payment_id: PathId, query: Annotated[BulkRowsRequest, Query()], caller: SignedInCaller
) -> Page[BulkRowResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_rows, bulk_payment_id, query)


@router.put("/{id}/rows/{number}")
async def put_bulk_payment_row(
    draft_id: PathId, number: RowNumber, body: BulkRowRequest, caller: SignedInCaller
) -> BulkPaymentResponse:
    """Replaces a row of a draft, or adds one if `number` is the draft's `nextRowNumber`."""
    return await caller.run_long_action(Capability.PAY, editing.put_row, draft_id, number, body)


@router.delete("/{id}/rows/{number}")
async def remove_bulk_payment_row(
    draft_id: PathId, number: RowNumber, caller: SignedInCaller
) -> BulkPaymentResponse:
    return await caller.run_long_action(Capability.PAY, editing.remove_row, draft_id, number)


@router.put("/{id}/options")
async def set_bulk_payment_options(
    draft_id: PathId, body: BulkOptionsRequest, caller: SignedInCaller
) -> BulkPaymentResponse:
    return await caller.run_action(Capability.PAY, editing.set_options, draft_id, body)


@router.post("/{id}/repeat")
async def repeat_bulk_payment(
    bulk_payment_id: PathId, caller: SignedInCaller
) -> BulkPaymentResponse:
    """Copies a submitted file into a new draft. No money moves."""
    return await caller.run_long_action(Capability.PAY, editing.repeat_file, bulk_payment_id)


@router.post("/{id}/challenge")
async def send_bulk_payment_challenge(
    draft_id: PathId, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, service.send_bulk_challenge, draft_id)


@router.post("/{id}/submit")
async def submit_bulk_payment(
    draft_id: PathId, body: OtpProof, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> BulkPaymentResponse:
    return await caller.run_idempotent_action(
        Capability.PAY,
        idempotency_key,
        BulkPaymentResponse,
        service.submit_bulk_payment,
        draft_id,
        body,
    )


@router.post("/{id}/cancel")
async def cancel_bulk_payment(
    bulk_payment_id: PathId, caller: SignedInCaller
) -> BulkPaymentResponse:
    """Cancels a file whose status is `pending_approval` or `scheduled`."""
    return await caller.run_action(Capability.PAY, service.cancel_bulk_payment, bulk_payment_id)
