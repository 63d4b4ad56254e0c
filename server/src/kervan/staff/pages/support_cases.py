from fastapi import Response

from kervan.common.database.paging import PageRequest
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router
from kervan.staff.support import cases
from kervan.support_cases.models import CaseStatus
from kervan.support_cases.queries import count_open_cases

PATH = "/staff/support-cases"
REPLY_SENT = LocalizedText("Yanıt müşteriye iletildi.", "The reply was sent to the customer.")

router = create_page_router(PATH, StaffRole.SUPPORT)
PAGE = StaffPage(
    LocalizedText("Destek talepleri", "Support cases"),
    router,
    count_pending=lambda transaction, *_: count_open_cases(transaction),
)


@router.get("")
async def show_support_cases(
    staff: SignedInStaff, status: CaseStatus = CaseStatus.OPEN, cursor: Id | None = None
) -> Response:
    listing = await staff.services.run_in_transaction(
        cases.list_cases, status, PageRequest(cursor=cursor)
    )
    return staff.render_page("support_cases/list.html", listing=listing, status=status)


@router.get("/{id}")
async def show_support_case(case_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(cases.view_case, case_id)
    return staff.render_page("support_cases/detail.html", overview=overview)


@router.post("/{id}/reply")
async def send_support_reply(case_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(cases.ReplyForm)
        if approval := await staff.run_action(cases.submit_reply, case_id, form):
            return staff.redirect_to_approval(approval)
        return staff.redirect_to(f"{PATH}/{case_id}", REPLY_SENT)
    return await show_support_case(case_id, staff)
