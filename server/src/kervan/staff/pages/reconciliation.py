from datetime import timedelta
from functools import partial

import structlog
from anyio import to_thread
from fastapi import Response

from kervan.common.calendar import get_local_date
from kervan.common.errors import ServiceUnavailableError
from kervan.common.report_days import ReportDay
from kervan.common.text import LocalizedText
from kervan.gateways.http import GatewayError
from kervan.reconciliation.service import reconcile_day
from kervan.staff.audit import record_staff_action
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

MAX_LISTED_DIFFERENCE_COUNT = 200

router = create_page_router("/staff/reconciliation", StaffRole.OPERATIONS)
PAGE = StaffPage(LocalizedText("Mutabakat", "Reconciliation"), router)
logger = structlog.get_logger()


@router.get("")
async def show_reconciliation(staff: SignedInStaff, day: ReportDay | None = None) -> Response:
    today = get_local_date(staff.services.clock.get_time())
    day = day or today - timedelta(days=1)
    render_page = partial(staff.render_page, "operations/reconciliation.html", day=day, today=today)
    try:
        result = await to_thread.run_sync(reconcile_day, staff.services, day)
    except GatewayError as error:
        logger.warning("reconciliation_failed", exc_info=error)
        staff.form.status = ServiceUnavailableError.status
        return render_page(result=None)
    details = {"difference_count": str(len(result.differences))}
    await staff.run_action(record_staff_action, "reconciliation.viewed", str(day), details=details)
    return render_page(result=result, max_listed_count=MAX_LISTED_DIFFERENCE_COUNT)
