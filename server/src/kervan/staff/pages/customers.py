from typing import Annotated

from fastapi import Query, Response

from kervan.common.database.paging import PageRequest
from kervan.common.schemas import Id, PathId, normalize_line
from kervan.common.text import LocalizedText
from kervan.staff import customers
from kervan.staff.console import CUSTOMERS_PATH, SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.page import StaffPage
from kervan.staff.pages import accounts, customer_setup, entries, users
from kervan.staff.policy import WRITE_ROLES
from kervan.staff.routing import create_page_router
from kervan.staff.support import contact_details
from kervan.staff.support.search import search_customers

MAX_SEARCH_LENGTH = 100
DETAILS_SAVED = LocalizedText(
    "Bilgiler kaydedildi ve müşteriye bildirildi.", "Details saved. The customer was notified."
)

router = create_page_router(CUSTOMERS_PATH, *WRITE_ROLES)
contact_router = create_page_router(CUSTOMERS_PATH, StaffRole.SUPPORT, StaffRole.ONBOARDING)
PAGE = StaffPage(
    LocalizedText("Müşteriler", "Customers"),
    router,
    [customer_setup.router, contact_router, *users.ROUTERS, *accounts.ROUTERS, *entries.ROUTERS],
)


@router.get("")
async def show_customers(
    staff: SignedInStaff,
    search_text: Annotated[str, Query(max_length=MAX_SEARCH_LENGTH)] = "",
    cursor: Id | None = None,
) -> Response:
    search_text = normalize_line(search_text)
    result = await staff.services.run_in_transaction(
        search_customers, search_text, PageRequest(cursor=cursor)
    )
    return staff.render_page("customers/list.html", result=result, search_text=search_text)


@router.get("/{id}")
async def show_customer(customer_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(customers.view_customer, customer_id)
    return staff.render_page(
        "customers/detail.html", overview=overview, kinds=staff.get_approval_kinds()
    )


@router.get("/{id}/audit-trail")
async def show_audit_trail(
    customer_id: PathId, staff: SignedInStaff, cursor: Id | None = None
) -> Response:
    customer, trail = await staff.run_action(
        customers.view_audit_trail, customer_id, PageRequest(cursor=cursor)
    )
    return staff.render_page("customers/audit_trail.html", customer=customer, trail=trail)


@contact_router.get("/{id}/contact-details")
async def show_contact_form(customer_id: PathId, staff: SignedInStaff) -> Response:
    customer = await staff.run_action(customers.view_customer_record, customer_id)
    return staff.render_page("customers/contact_details.html", customer=customer)


@contact_router.post("/{id}/contact-details")
async def save_contact_details(customer_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(contact_details.ContactForm)
        await staff.run_action(contact_details.update_contact_details, customer_id, form)
        return staff.redirect_to(f"{CUSTOMERS_PATH}/{customer_id}", DETAILS_SAVED)
    return await show_contact_form(customer_id, staff)
