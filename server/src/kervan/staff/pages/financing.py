from typing import Literal

from fastapi import Response

from kervan.common.database.paging import PageRequest
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Id, Name, PathId, Schema
from kervan.common.text import LocalizedText
from kervan.financing import review, review_queries
from kervan.financing.errors import ApplicationStatusError
from kervan.financing.models import UNDECIDED_STATUSES, FinancingStatus
from kervan.staff.audit import record_staff_action
from kervan.staff.console import SignedInStaff
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

PATH = "/staff/financing"

STATUSES_BY_VIEW = {
    "waiting": UNDECIDED_STATUSES,
    "decided": tuple(status for status in FinancingStatus if status not in UNDECIDED_STATUSES),
}
APPROVED = LocalizedText(
    "Başvuru onaylandı. Teklif müşteriye iletildi.",
    "Application approved. The offer was sent to the customer.",
)
REJECTED = LocalizedText(
    "Başvuru reddedildi. Gerekçe müşteriye iletildi.",
    "Application rejected. The reason was sent to the customer.",
)
ERROR_TEXTS = {
    ApplicationStatusError.code: LocalizedText(
        "Başvurunun durumu bu arada değişti. Güncel durumu aşağıda.",
        "The application's status changed in the meantime and is shown below.",
    )
}

router = create_page_router(PATH, StaffRole.CREDIT)
PAGE = StaffPage(LocalizedText("Finansman", "Financing"), router)


class RejectionForm(Schema):
    reason: Name


@router.get("")
async def show_financing_applications(
    staff: SignedInStaff, view: Literal["waiting", "decided"] = "waiting", cursor: Id | None = None
) -> Response:
    page = await staff.services.run_in_transaction(
        review_queries.list_applications_by_status,
        STATUSES_BY_VIEW[view],
        PageRequest(cursor=cursor),
    )
    return staff.render_page("financing/list.html", page=page, view=view)


@router.get("/{id}")
async def show_financing_application(application_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(_view_application, application_id)
    return staff.render_page("financing/detail.html", overview=overview)


@router.post("/{id}/review")
async def start_financing_review(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        await staff.services.run_in_transaction(review.start_review, staff.user.id, application_id)
        return staff.redirect_to(f"{PATH}/{application_id}")
    return await show_financing_application(application_id, staff)


@router.post("/{id}/approve")
async def approve_financing_application(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        await staff.services.run_in_transaction(
            review.approve_application, staff.user.id, application_id
        )
        return staff.redirect_to(PATH, APPROVED)
    return await show_financing_application(application_id, staff)


@router.post("/{id}/reject")
async def reject_financing_application(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        reason = staff.parse_form(RejectionForm).reason
        await staff.services.run_in_transaction(
            review.reject_application, staff.user.id, application_id, reason
        )
        return staff.redirect_to(PATH, REJECTED)
    return await show_financing_application(application_id, staff)


def _view_application(
    transaction: Transaction, staff_user: StaffUser, application_id: str
) -> review_queries.ApplicationOverview:
    overview = review_queries.get_application_overview(transaction, application_id)
    record_staff_action(
        transaction,
        staff_user,
        "staff.financing_viewed",
        application_id,
        customer_id=overview.customer.id,
    )
    return overview
