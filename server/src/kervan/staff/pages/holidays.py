from datetime import date

from fastapi import Response

from kervan.common.business_days import list_statutory_holidays, load_business_calendar
from kervan.common.calendar import get_local_date
from kervan.common.schemas import Name, PathId, Schema
from kervan.common.text import LocalizedText
from kervan.staff import holiday_changes
from kervan.staff.console import SignedInStaff
from kervan.staff.effective_dates import MAX_LEAD_TIME
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

router = create_page_router("/staff/holidays", StaffRole.OPERATIONS)
PAGE = StaffPage(LocalizedText("Tatiller", "Holidays"), router)


class HolidayForm(Schema):
    day: date
    name: Name
    is_half_day: bool = False


@router.get("")
async def show_holidays(staff: SignedInStaff) -> Response:
    today = get_local_date(staff.services.clock.get_time())
    calendar = await staff.services.run_in_transaction(load_business_calendar)
    return staff.render_page(
        "operations/holidays.html",
        today=today,
        declared_holidays=[
            item for day, item in calendar.declared_holidays.items() if day >= today
        ],
        statutory_holidays=list_statutory_holidays(today, today + MAX_LEAD_TIME, staff.language),
        duration_names=holiday_changes.DURATION_NAMES,
    )


@router.post("")
async def request_holiday(staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        holiday = holiday_changes.Holiday(**dict(staff.parse_form(HolidayForm)))
        approval = await staff.run_action(holiday_changes.request_declaration, holiday)
        return staff.redirect_to_approval(approval)
    return await show_holidays(staff)


@router.post("/{id}/remove")
async def request_holiday_removal(holiday_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        approval = await staff.run_action(holiday_changes.request_revocation, holiday_id)
        return staff.redirect_to_approval(approval)
    return await show_holidays(staff)
