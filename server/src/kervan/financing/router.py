from typing import Annotated

from fastapi import APIRouter, Form, Path, UploadFile

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.paging import PageQuery
from kervan.common.http.admission import accept_upload
from kervan.common.schemas import ID_PATTERN, Page, PathId
from kervan.common.text import Language
from kervan.financing import contracts, documents, offers, service
from kervan.financing.models import DocumentKind
from kervan.financing.schemas import (
    ContractResponse,
    FinancingApplicationDetailResponse,
    FinancingApplicationRequest,
    FinancingApplicationResponse,
    OfferAcceptanceRequest,
)

router = APIRouter(tags=["financing"])


@router.post("/financing")
async def submit_financing_application(
    body: FinancingApplicationRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> FinancingApplicationDetailResponse:
    return await caller.run_idempotent_action(
        Capability.APPLY_FOR_FINANCING,
        idempotency_key,
        FinancingApplicationDetailResponse,
        service.submit_application,
        body,
    )


@router.get("/financing")
async def list_financing_applications(
    page: PageQuery, caller: SignedInCaller
) -> Page[FinancingApplicationResponse]:
    return await caller.run_action(Capability.VIEW, service.list_applications, page)


@router.get("/financing/{id}")
async def get_financing_application(
    application_id: PathId, caller: SignedInCaller
) -> FinancingApplicationDetailResponse:
    return await caller.run_action(Capability.VIEW, service.get_application, application_id)


@router.post("/financing/{id}/cancel")
async def cancel_financing_application(
    application_id: PathId, caller: SignedInCaller
) -> FinancingApplicationDetailResponse:
    return await caller.run_action(
        Capability.APPLY_FOR_FINANCING, service.cancel_application, application_id
    )


@router.post("/financing/{id}/documents")
@accept_upload(documents.MAX_DOCUMENT_BYTE_COUNT)
async def attach_financing_document(
    application_id: PathId,
    kind: Annotated[DocumentKind, Form()],
    file: UploadFile,
    caller: SignedInCaller,
    # The name is a separate field because phones percent-encode the multipart file name, or send
    # the name of a temporary copy.
    file_name: Annotated[str, Form(alias="fileName", max_length=255)] = "",
) -> FinancingApplicationDetailResponse:
    """Attaches a PDF, JPEG, PNG or WebP file of at most 5 MB."""
    return await documents.upload_document(caller, application_id, kind, file_name, file)


@router.delete("/financing/{id}/documents/{documentId}")
async def remove_financing_document(
    application_id: PathId,
    document_id: Annotated[str, Path(alias="documentId", pattern=ID_PATTERN)],
    caller: SignedInCaller,
) -> FinancingApplicationDetailResponse:
    return await caller.run_action(
        Capability.APPLY_FOR_FINANCING, documents.remove_document, application_id, document_id
    )


@router.get("/financing/{id}/contract")
async def get_financing_contract(
    application_id: PathId, caller: SignedInCaller, language: Language = Language.TR
) -> ContractResponse:
    return await caller.run_action(
        Capability.VIEW, contracts.get_contract, application_id, language
    )


@router.post("/financing/{id}/challenge")
async def send_financing_challenge(
    application_id: PathId, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        Capability.ACCEPT_FINANCING, offers.send_offer_challenge, application_id
    )


@router.post("/financing/{id}/accept")
async def accept_financing_offer(
    application_id: PathId,
    body: OfferAcceptanceRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> FinancingApplicationDetailResponse:
    return await caller.run_idempotent_action(
        Capability.ACCEPT_FINANCING,
        idempotency_key,
        FinancingApplicationDetailResponse,
        offers.accept_offer,
        application_id,
        body,
    )
