from typing import Annotated, Literal

from fastapi import Query, Response

from kervan.common.database.paging import PageRequest
from kervan.common.schemas import Id, PathId, Schema
from kervan.common.text import LocalizedText
from kervan.onboarding import assignment, calls, decisions
from kervan.onboarding.call_page import CallAssetName, get_call_asset, render_call_page
from kervan.onboarding.models import CallRole, IdCardSide, OnboardingRejection
from kervan.onboarding.schemas import CallJoinResponse, CallSignal
from kervan.staff import onboarding_cases
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.onboarding_recovery import request_recovery_approval
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

PATH = "/staff/onboarding"
DECIDED_PAGE_SIZE = 20

NOTHING_TAKEN = LocalizedText(
    "Alınacak başvuru kalmadı; liste yenilendi.",
    "No case is left to take. The list was refreshed.",
)
APPROVED = LocalizedText(
    "Başvuru onaylandı. Geçici şifre SMS ile gönderildi.",
    "Case approved. The temporary password was sent by SMS.",
)
REJECTED = LocalizedText("Başvuru reddedildi.", "Case rejected.")
RELEASED = LocalizedText(
    "Başvuru sahibinden yeni bir zaman seçmesi istendi.",
    "The applicant was asked to choose a new time.",
)
PASSWORD_SENT = LocalizedText("Yeni geçici şifre gönderildi.", "A new temporary password was sent.")
APPROVAL_ERROR_TEXTS = {
    "onboarding_step_mismatch": LocalizedText(
        "Yalnızca görüşmesi yapılmış, açık bir başvuru onaylanabilir.",
        "Only an open case whose call has connected can be approved.",
    ),
    "already_customer": LocalizedText(
        "Bu kimlik numarası zaten bir müşteriye ait.",
        "This national ID already belongs to a customer.",
    ),
}

router = create_page_router(PATH, StaffRole.ONBOARDING)
PAGE = StaffPage(LocalizedText("Müşteri edinimi", "Onboarding"), router)


class TakeForm(Schema):
    case_id: Id | None = None


class ApprovalForm(Schema):
    is_identity_confirmed: Literal["true"]


class RejectionForm(Schema):
    reason: OnboardingRejection


@router.get("")
async def show_queue(
    staff: SignedInStaff,
    national_id: Annotated[str, Query(max_length=64)] = "",
    cursor: Id | None = None,
) -> Response:
    page = PageRequest(cursor=cursor, limit=DECIDED_PAGE_SIZE)
    national_id = "".join(national_id.split())
    overview = await staff.run_action(onboarding_cases.get_queue_overview, national_id, page)
    return staff.render_page("onboarding/queue.html", overview=overview, national_id=national_id)


@router.post("/take")
async def take_case(staff: SignedInStaff) -> Response:
    case = await staff.run_action(onboarding_cases.take_case, staff.parse_form(TakeForm).case_id)
    if case is None:
        return staff.redirect_to(PATH, NOTHING_TAKEN)
    return staff.redirect_to(f"{PATH}/{case.id}")


@router.get("/{id}")
async def show_case(case_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(onboarding_cases.view_case, case_id)
    return staff.render_page("onboarding/case.html", case=overview.case, overview=overview)


@router.get("/{id}/id-images/{side}")
async def show_id_image(case_id: PathId, side: IdCardSide, staff: SignedInStaff) -> Response:
    jpeg = await staff.run_action(onboarding_cases.view_id_image, case_id, side)
    return Response(jpeg, media_type="image/jpeg")


@router.post("/{id}/approve")
async def approve_case(case_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(APPROVAL_ERROR_TEXTS):
        staff.parse_form(ApprovalForm)
        is_sent = await decisions.approve_case(staff.services, staff.user.id, case_id)
        return staff.redirect_to(f"{PATH}/{case_id}", APPROVED if is_sent else None)
    return await show_case(case_id, staff)


@router.post("/{id}/recover")
async def request_recovery(case_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(APPROVAL_ERROR_TEXTS):
        staff.parse_form(ApprovalForm)
        return staff.redirect_to_approval(
            await staff.run_action(request_recovery_approval, case_id)
        )
    return await show_case(case_id, staff)


@router.post("/{id}/reject")
async def reject_case(case_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        reason = staff.parse_form(RejectionForm).reason
        await staff.services.run_in_transaction(
            decisions.reject_case, staff.user.id, case_id, reason
        )
        return staff.redirect_to(f"{PATH}/{case_id}", REJECTED)
    return await show_case(case_id, staff)


@router.post("/{id}/release")
async def release_case(case_id: PathId, staff: SignedInStaff) -> Response:
    await staff.services.run_in_transaction(assignment.release_case, staff.user.id, case_id)
    return staff.redirect_to(PATH, RELEASED)


@router.post("/{id}/temporary-password")
async def resend_temporary_password(case_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        is_sent = await decisions.resend_temporary_password(staff.services, staff.user.id, case_id)
        return staff.redirect_to(f"{PATH}/{case_id}", PASSWORD_SENT if is_sent else None)
    return await show_case(case_id, staff)


@router.get("/{id}/call")
async def show_agent_call(case_id: PathId, staff: SignedInStaff) -> Response:
    base_path = f"{PATH}/{case_id}/call"
    return render_call_page(CallRole.AGENT, staff.language, base_path, staff.csrf_token)


@router.get("/{id}/call/assets/{name}")
async def get_agent_call_asset(name: CallAssetName) -> Response:
    return get_call_asset(name)


@router.post("/{id}/call/join")
async def join_agent_call(case_id: PathId, staff: SignedInStaff) -> CallJoinResponse:
    return await staff.services.run_in_transaction(calls.join_as_agent, staff.user.id, case_id)


@router.post("/{id}/call/signal")
async def exchange_agent_signal(
    case_id: PathId, body: CallSignal, staff: SignedInStaff
) -> CallSignal:
    return await staff.services.run_in_transaction(
        calls.exchange_agent_signal, staff.user.id, case_id, body
    )
