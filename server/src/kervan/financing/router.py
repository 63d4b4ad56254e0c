from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.financing import offers, service
from kervan.financing.schemas import (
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
