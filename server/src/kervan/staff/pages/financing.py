from typing import Literal

from fastapi import Response

from kervan.common.database.paging import PageRequest
from kervan.common.database.transaction import Transaction
from kervan.common.files.storage import read_file
from kervan.common.schemas import Description, Id, Name, PathId, Schema
from kervan.common.text import LocalizedText
from kervan.financing import review, review_queries
from kervan.financing.models import (
    UNDECIDED_STATUSES,
    DocumentKind,
    FinancingApplication,
    FinancingDocument,
    FinancingStatus,
)
from kervan.financing.notices import DOCUMENT_NAMES
from kervan.loans.arrears_report import AgeGroup, get_arrears_report
from kervan.loans.schemas import MonthCount
from kervan.staff.audit import record_staff_action
from kervan.staff.console import SignedInStaff
from kervan.staff.financing_offers import ERROR_TEXTS, propose_offer
from kervan.staff.forms import TypedPositiveAmount
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

PATH = "/staff/financing"

STATUSES_BY_VIEW = {
    "waiting": UNDECIDED_STATUSES,
    "decided": tuple(status for status in FinancingStatus if status not in UNDECIDED_STATUSES),
}
DOCUMENT_REQUESTED = LocalizedText(
    "Belge talebi müşteriye iletildi.", "The customer was asked for the document."
)
REJECTED = LocalizedText(
    "Başvuru reddedildi. Gerekçe müşteriye iletildi.",
    "Application rejected. The reason was sent to the customer.",
)

router = create_page_router(PATH, StaffRole.CREDIT)
PAGE = StaffPage(LocalizedText("Finansman", "Financing"), router)


class OfferForm(Schema):
    amount: TypedPositiveAmount | None = None
    term_months: MonthCount | None = None


class DocumentRequestForm(Schema):
    kind: DocumentKind
    note: Description = ""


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


@router.get("/arrears")
async def show_arrears(
    staff: SignedInStaff, age: AgeGroup = "all", cursor: Id | None = None
) -> Response:
    report = await staff.services.run_in_transaction(
        get_arrears_report, age, PageRequest(cursor=cursor)
    )
    return staff.render_page("financing/arrears.html", report=report, age=age)


@router.get("/documents/{id}")
async def download_financing_document(document_id: PathId, staff: SignedInStaff) -> Response:
    """Return the document. A PDF is sent as an attachment, because it can contain scripts."""
    document, content = await staff.run_action(_view_document, document_id)
    if not document.is_pdf:
        return Response(content, media_type="image/jpeg")
    disposition = f'attachment; filename="{document.kind}-{document.id}.pdf"'
    return Response(
        content, media_type="application/pdf", headers={"Content-Disposition": disposition}
    )


@router.get("/{id}")
async def show_financing_application(application_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(_view_application, application_id)
    return staff.render_page(
        "financing/detail.html", overview=overview, document_names=DOCUMENT_NAMES
    )


@router.post("/{id}/review")
async def start_financing_review(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        await staff.services.run_in_transaction(review.start_review, staff.user.id, application_id)
        return staff.redirect_to(f"{PATH}/{application_id}")
    return await show_financing_application(application_id, staff)


@router.post("/{id}/approve")
async def approve_financing_application(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(OfferForm)
        approval = await staff.run_action(
            propose_offer, application_id, form.amount, form.term_months
        )
        return staff.redirect_to_approval(approval)
    return await show_financing_application(application_id, staff)


@router.post("/{id}/request-document")
async def request_financing_document(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(DocumentRequestForm)
        await staff.services.run_in_transaction(
            review.request_document, staff.user.id, application_id, form.kind, form.note
        )
        return staff.redirect_to(f"{PATH}/{application_id}", DOCUMENT_REQUESTED)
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


def _view_document(
    transaction: Transaction, staff_user: StaffUser, document_id: str
) -> tuple[FinancingDocument, bytes]:
    document = transaction.get_record(FinancingDocument, document_id)
    application = transaction.get_record(FinancingApplication, document.application_id)
    record_staff_action(
        transaction,
        staff_user,
        "staff.financing_document_viewed",
        document_id,
        customer_id=application.customer_id,
    )
    return document, read_file(transaction, document.file_id)
