from datetime import date

from fastapi import Response

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.report_days import ReportDay
from kervan.common.text import LocalizedText
from kervan.staff.audit import record_staff_action
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router
from kervan.trial_balance.report import TrialBalance, build_trial_balance, format_csv

router = create_page_router("/staff/trial-balance", StaffRole.OPERATIONS)
PAGE = StaffPage(LocalizedText("Mizan", "Trial balance"), router)


@router.get("")
async def show_trial_balance(staff: SignedInStaff, day: ReportDay | None = None) -> Response:
    report = await staff.run_action(_read_trial_balance, day, "trial_balance.viewed")
    today = get_local_date(staff.services.clock.get_time())
    return staff.render_page("operations/trial_balance.html", report=report, today=today)


@router.get("/csv")
async def export_trial_balance(staff: SignedInStaff, day: ReportDay | None = None) -> Response:
    report = await staff.run_action(_read_trial_balance, day, "trial_balance.exported")
    disposition = f'attachment; filename="trial-balance-{report.day}.csv"'
    return Response(
        format_csv(report), media_type="text/csv", headers={"Content-Disposition": disposition}
    )


def _read_trial_balance(
    transaction: Transaction, staff_user: StaffUser, day: date | None, action: str
) -> TrialBalance:
    day = day or get_local_date(transaction.now)
    record_staff_action(transaction, staff_user, action, str(day))
    return build_trial_balance(transaction.connection, day)
