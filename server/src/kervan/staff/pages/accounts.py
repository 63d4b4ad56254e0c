from typing import Annotated

from fastapi import Query, Response

from kervan.accounts.schemas import StatementDate
from kervan.common.errors import ConflictError
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.ledger.errors import InsufficientFundsError
from kervan.staff.console import SignedInStaff
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole
from kervan.staff.policy import WRITE_ROLES
from kervan.staff.routing import create_page_router
from kervan.staff.support import accounts

PATH = "/staff/accounts"
MAX_POSTING_ID = 2**63 - 1
HOLD_PLACED = LocalizedText(
    "Bloke kondu ve müşteriye bildirildi.", "Hold placed. The customer was notified."
)
HOLD_RELEASED = LocalizedText(
    "Bloke kaldırıldı ve müşteriye bildirildi.", "Hold released. The customer was notified."
)
ERROR_TEXTS = {
    ConflictError.code: LocalizedText(
        "Bu form zaten kaydedildi; yeniden göndermenize gerek yok.",
        "This form was already saved; there is no need to send it again.",
    ),
    InsufficientFundsError.code: LocalizedText(
        "Bloke, kullanılabilir bakiyeyi aşamaz.", "A hold cannot exceed the available balance."
    ),
}

router = create_page_router(PATH, *WRITE_ROLES)
support_router = create_page_router(PATH, StaffRole.SUPPORT)
ROUTERS = [router, support_router]


@router.get("/{id}")
async def show_account(
    account_id: PathId,
    staff: SignedInStaff,
    last_day: StatementDate | None = None,
    cursor: Annotated[int | None, Query(gt=0, le=MAX_POSTING_ID)] = None,
) -> Response:
    overview = await staff.run_action(accounts.view_account, account_id, last_day, cursor)
    return staff.render_page("customers/account.html", overview=overview, last_day=last_day)


@support_router.post("/{id}/holds")
async def place_hold(account_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(accounts.HoldForm)
        await staff.run_action(accounts.place_staff_hold, account_id, form)
        return staff.redirect_to(f"{PATH}/{account_id}", HOLD_PLACED)
    return await show_account(account_id, staff)


@support_router.post("/{id}/holds/{hold_id}/release")
async def release_hold(account_id: PathId, hold_id: Id, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        reason = staff.parse_form(ReasonForm).reason
        await staff.run_action(accounts.release_staff_hold, account_id, hold_id, reason)
        return staff.redirect_to(f"{PATH}/{account_id}", HOLD_RELEASED)
    return await show_account(account_id, staff)
