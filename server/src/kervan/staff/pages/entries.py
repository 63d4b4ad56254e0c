from fastapi import Response

from kervan.common.schemas import PathId
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.policy import WRITE_ROLES
from kervan.staff.routing import create_page_router
from kervan.staff.support import corrections

PATH = "/staff/entries"

router = create_page_router(PATH, *WRITE_ROLES)
support_router = create_page_router(PATH, StaffRole.SUPPORT)
ROUTERS = [router, support_router]


@router.get("/{id}")
async def show_entry(entry_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(corrections.view_entry, entry_id)
    return staff.render_page("customers/entry.html", overview=overview)


@support_router.post("/{id}/correction")
async def request_correction(entry_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(corrections.CorrectionForm)
        approval = await staff.run_action(corrections.request_correction, entry_id, form)
        return staff.redirect_to_approval(approval)
    return await show_entry(entry_id, staff)
