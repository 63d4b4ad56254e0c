from typing import Literal

from fastapi import Response

from kervan.auth.models import Customer
from kervan.common.database.paging import PageRequest
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.staff import card_arrears, card_limits
from kervan.staff.card_limits import ERROR_TEXTS
from kervan.staff.console import SignedInStaff
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.routing import create_page_router

PATH = "/staff/cards"

REJECTED = LocalizedText(
    "Başvuru reddedildi. Gerekçe müşteriye iletildi.",
    "Application rejected. The reason was sent to the customer.",
)

router = create_page_router(PATH, StaffRole.CREDIT)
PAGE = StaffPage(
    LocalizedText("Kartlar", "Cards"),
    router,
    count_pending=lambda transaction, *_: card_limits.count_pending_applications(transaction),
)


@router.get("")
async def show_card_applications(
    staff: SignedInStaff, view: Literal["waiting", "decided"] = "waiting", cursor: Id | None = None
) -> Response:
    applications, next_cursor = await staff.services.run_in_transaction(
        card_limits.list_applications, view == "waiting", PageRequest(cursor=cursor)
    )
    return staff.render_page(
        "cards/list.html", applications=applications, next_cursor=next_cursor, view=view
    )


@router.get("/arrears")
async def show_card_arrears(staff: SignedInStaff, cursor: Id | None = None) -> Response:
    cards, next_cursor = await staff.services.run_in_transaction(
        card_arrears.list_overdue_cards, PageRequest(cursor=cursor)
    )
    return staff.render_page("cards/arrears.html", cards=cards, next_cursor=next_cursor)


@router.get("/new")
async def show_branch_application_form(customer_id: Id, staff: SignedInStaff) -> Response:
    customer = await staff.services.run_in_transaction(
        Transaction.get_record, Customer, customer_id
    )
    return staff.render_page("cards/new.html", customer=customer)


@router.post("/new")
async def propose_branch_card(customer_id: Id, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(card_limits.BranchApplicationForm)
        approval = await staff.run_action(card_limits.propose_branch_card, customer_id, form)
        return staff.redirect_to_approval(approval)
    return await show_branch_application_form(customer_id, staff)


@router.get("/{id}")
async def show_card_application(application_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(card_limits.view_application, application_id)
    return staff.render_page("cards/detail.html", overview=overview)


@router.post("/{id}/approve")
async def propose_card_limit(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(card_limits.LimitForm)
        approval = await staff.run_action(card_limits.propose_limit, application_id, form)
        return staff.redirect_to_approval(approval)
    return await show_card_application(application_id, staff)


@router.post("/{id}/reject")
async def reject_card_application(application_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        reason = staff.parse_form(ReasonForm).reason
        await staff.run_action(card_limits.reject_application, application_id, reason)
        return staff.redirect_to(PATH, REJECTED)
    return await show_card_application(application_id, staff)
