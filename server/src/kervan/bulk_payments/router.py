from typing import Annotated

from fastapi import APIRouter, Form, Query, UploadFile

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.bulk_payments import drafts, queries, service
from kervan.bulk_payments.schemas import (
    BulkPaymentResponse,
    BulkPaymentSummary,
    BulkRowResponse,
    BulkRowsRequest,
)
from kervan.common.database.paging import PageQuery
from kervan.common.files.spreadsheets import MAX_SPREADSHEET_UPLOAD_BYTE_COUNT
from kervan.common.http.admission import accept_upload
from kervan.common.schemas import ID_PATTERN, Page, PathId

router = APIRouter(prefix="/bulk-payments", tags=["bulk payments"])


@router.get("")
async def list_bulk_payments(page: PageQuery, caller: SignedInCaller) -> Page[BulkPaymentSummary]:
    return await caller.run_action(Capability.VIEW, queries.list_bulk_payments, page)


@router.post("/drafts")
@accept_upload(MAX_SPREADSHEET_UPLOAD_BYTE_COUNT)
async def upload_bulk_payment_file(
    account_id: Annotated[str, Form(alias="accountId", pattern=ID_PATTERN)],
    file: UploadFile,
    caller: SignedInCaller,
    # Phones percent-encode a part's own file name, or send that of a temporary copy.
    file_name: Annotated[str, Form(alias="fileName", max_length=255)] = "",
) -> BulkPaymentResponse:
    """Preview a CSV or XLSX file of at most 5,000 rows and 2 MiB. No money moves."""
    return await drafts.upload_file(caller, account_id, file_name or file.filename or "", file)


@router.get("/{id}")
async def get_bulk_payment(bulk_payment_id: PathId, caller: SignedInCaller) -> BulkPaymentResponse:
    return await caller.run_action(Capability.VIEW, queries.get_bulk_payment, bulk_payment_id)


@router.get("/{id}/rows")
async def list_bulk_payment_rows(
    bulk_payment_id: PathId, query: Annotated[BulkRowsRequest, Query()], caller: SignedInCaller
) -> Page[BulkRowResponse]:
    return await caller.run_action(Capability.VIEW, queries.list_rows, bulk_payment_id, query)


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
    """Withdraw a file that is waiting for approval."""
    return await caller.run_action(Capability.PAY, service.cancel_bulk_payment, bulk_payment_id)
