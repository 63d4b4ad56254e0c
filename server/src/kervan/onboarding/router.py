from fastapi import APIRouter

from kervan.auth.client_address import client_address
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.common.files.storage import MAX_IMAGE_UPLOAD_BYTE_COUNT, reencode_image
from kervan.common.http.admission import accept_upload
from kervan.common.http.app import AppServices
from kervan.common.http.networks import get_subscriber_network
from kervan.onboarding import call_routes, calls, drafts, scheduling
from kervan.onboarding.applicant import CaseApplicant
from kervan.onboarding.models import IdCardSide
from kervan.onboarding.responses import build_onboarding_response
from kervan.onboarding.schemas import (
    ApplicantDetails,
    ApplicantDevice,
    CallBookingRequest,
    CallLinkResponse,
    IdImageRequest,
    OnboardingAvailabilityResponse,
    OnboardingCaseResponse,
    OnboardingStartRequest,
    OnboardingStartResponse,
)

MAX_ID_IMAGE_SIDE = 1600

router = APIRouter(prefix="/onboarding", tags=["onboarding"])
router.include_router(call_routes.router, prefix="/call", include_in_schema=False)


@router.get("/availability")
async def get_onboarding_availability(services: AppServices) -> OnboardingAvailabilityResponse:
    return await services.run_in_transaction(scheduling.get_availability)


@router.post("")
async def start_onboarding(
    body: OnboardingStartRequest, services: AppServices
) -> OnboardingStartResponse:
    """Create a case. Only this route returns `caseToken`; others take it in `X-Case-Token`."""
    network = get_subscriber_network(client_address.get() or "")
    return await services.run_in_transaction(
        drafts.start_case, body.language, network, body.purpose
    )


@router.get("/case")
async def get_onboarding_case(applicant: CaseApplicant) -> OnboardingCaseResponse:
    return await applicant.run_action(build_onboarding_response)


@router.delete("/case", status_code=204)
async def withdraw_onboarding_case(applicant: CaseApplicant) -> None:
    await applicant.run_action(drafts.withdraw_case)


@router.put("/case/id-images/{side}")
@accept_upload(MAX_IMAGE_UPLOAD_BYTE_COUNT)
async def save_id_image(
    side: IdCardSide, body: IdImageRequest, applicant: CaseApplicant
) -> OnboardingCaseResponse:
    await applicant.run_action(drafts.reserve_upload)
    jpeg = await applicant.services.image_pool.run_function(
        reencode_image, body.image_base64, MAX_ID_IMAGE_SIDE
    )
    return await applicant.change_case(drafts.save_id_image, side, jpeg)


@router.put("/case/details")
async def save_applicant_details(
    body: ApplicantDetails, applicant: CaseApplicant
) -> OnboardingCaseResponse:
    return await applicant.change_case(drafts.save_details, body)


@router.post("/case/phone/challenge")
async def send_applicant_code(applicant: CaseApplicant) -> ChallengeResponse:
    return await applicant.run_action(drafts.send_phone_code)


@router.post("/case/phone")
async def verify_applicant_phone(
    body: OtpProof, applicant: CaseApplicant
) -> OnboardingCaseResponse:
    return await applicant.change_case(drafts.verify_phone, body)


@router.put("/case/device", status_code=204)
async def save_applicant_device(body: ApplicantDevice, applicant: CaseApplicant) -> None:
    await applicant.run_action(drafts.save_push_device, body)


@router.put("/case/booking")
async def book_call(body: CallBookingRequest, applicant: CaseApplicant) -> OnboardingCaseResponse:
    return await applicant.change_case(scheduling.book_slot, body.starts_at)


@router.post("/case/queue")
async def join_call_queue(applicant: CaseApplicant) -> OnboardingCaseResponse:
    return await applicant.change_case(scheduling.join_queue)


@router.delete("/case/booking")
async def cancel_call(applicant: CaseApplicant) -> OnboardingCaseResponse:
    """Cancel the booking, or leave the queue."""
    return await applicant.change_case(scheduling.cancel_call)


@router.post("/case/call-link")
async def create_call_link(applicant: CaseApplicant) -> CallLinkResponse:
    return await applicant.run_action(calls.create_call_link)
