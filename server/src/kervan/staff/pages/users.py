from fastapi import Response

from kervan.common.database.paging import PageRequest
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.staff.console import SignedInStaff
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole
from kervan.staff.policy import WRITE_ROLES
from kervan.staff.routing import create_page_router
from kervan.staff.support import access, phones, waiting_payments

PATH = "/staff/users"
SIGN_IN_PAGE_SIZE = 20
NOTICES = {
    "block": LocalizedText("Erişim kapatıldı.", "Access blocked."),
    "unblock": LocalizedText("Bankanın engeli kaldırıldı.", "The bank's block was lifted."),
    "end_sessions": LocalizedText("Oturumlar kapatıldı.", "Sessions ended."),
    "clear_lock": LocalizedText("Giriş kilidi kaldırıldı.", "Sign-in lock cleared."),
}
PAYMENT_STOPPED = LocalizedText("Ödeme durduruldu.", "Payment stopped.")

router = create_page_router(PATH, *WRITE_ROLES)
support_router = create_page_router(PATH, StaffRole.SUPPORT)
ROUTERS = [router, support_router]


@router.get("/{id}")
async def show_user(user_id: PathId, staff: SignedInStaff, cursor: Id | None = None) -> Response:
    page = PageRequest(cursor=cursor, limit=SIGN_IN_PAGE_SIZE)
    overview = await staff.run_action(access.view_user, user_id, page)
    return staff.render_page(
        "customers/user.html", overview=overview, channel_names=access.CHANNEL_NAMES
    )


@support_router.post("/{id}/access")
async def change_user_access(user_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(access.AccessForm)
        await staff.run_action(access.change_access, user_id, form)
        return staff.redirect_to(f"{PATH}/{user_id}", NOTICES[form.intent])
    return await show_user(user_id, staff)


@support_router.post("/{id}/reopening")
async def request_access_reopening(user_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(access.ReopeningForm)
        approval = await staff.run_action(access.request_reopening, user_id, form)
        return staff.redirect_to_approval(approval)
    return await show_user(user_id, staff)


@support_router.post("/{id}/phone")
async def request_phone_change(user_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(phones.PhoneForm)
        approval = await staff.run_action(phones.request_phone_change, user_id, form)
        return staff.redirect_to_approval(approval)
    return await show_user(user_id, staff)


@support_router.post("/{id}/waiting-payments/{subject_id}/stop")
async def stop_waiting_payment(user_id: PathId, subject_id: Id, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        reason = staff.parse_form(ReasonForm).reason
        await staff.run_action(waiting_payments.stop_waiting_payment, user_id, subject_id, reason)
        return staff.redirect_to(f"{PATH}/{user_id}", PAYMENT_STOPPED)
    return await show_user(user_id, staff)
