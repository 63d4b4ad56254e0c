from typing import Annotated

from anyio import to_thread
from fastapi import Query, Response

from kervan.auth.passwords import generate_temporary_password
from kervan.cards.models import CardKind
from kervan.common.database.paging import PageRequest
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.gateways.cards import CardIssueRequest
from kervan.staff import customers
from kervan.staff.console import SignedInStaff
from kervan.staff.page import StaffPage
from kervan.staff.policy import WORKING_ROLES
from kervan.staff.routing import create_page_router

PATH = "/staff/customers"

COMPANY_CREATED = LocalizedText(
    "Şirket oluşturuldu. Yöneticinin geçici şifresi SMS ile gönderildi.",
    "Company created. The admin's temporary password was sent by SMS.",
)
PERMISSION_SAVED = LocalizedText("Yetkiler kaydedildi.", "Permissions saved.")
CARD_ISSUED = LocalizedText("Kredi kartı tanımlandı.", "Credit card issued.")
ERROR_TEXTS = {
    "conflict": LocalizedText(
        "Bu form zaten kaydedildi; yeniden göndermenize gerek yok.",
        "This form was already saved; there is no need to send it again.",
    )
}

router = create_page_router(PATH, *WORKING_ROLES)
PAGE = StaffPage(LocalizedText("Müşteriler", "Customers"), router)


@router.get("")
async def show_customers(
    staff: SignedInStaff,
    search_text: Annotated[str, Query(max_length=64)] = "",
    cursor: Id | None = None,
) -> Response:
    items, next_cursor = await staff.services.run_in_transaction(
        customers.list_customers, search_text, PageRequest(cursor=cursor)
    )
    return staff.render_page(
        "customers/list.html", customers=items, next_cursor=next_cursor, search_text=search_text
    )


@router.get("/new-company")
async def show_company_form(staff: SignedInStaff) -> Response:
    return staff.render_page("customers/new_company.html")


@router.post("/new-company")
async def create_company(staff: SignedInStaff) -> Response:
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(customers.CompanyForm)
        temporary = await generate_temporary_password(staff.services)
        company = await staff.run_action(customers.create_company, form, temporary)
        return staff.redirect_to(f"{PATH}/{company.id}", COMPANY_CREATED)
    return await show_company_form(staff)


@router.get("/admins/{id}")
async def show_admin(user_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.services.run_in_transaction(customers.get_admin_overview, user_id)
    return staff.render_page("customers/admin.html", overview=overview)


@router.post("/admins/{id}/permissions/{account_id}")
async def set_admin_permission(user_id: PathId, account_id: Id, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(customers.PermissionForm)
        await staff.run_action(customers.set_admin_permission, user_id, account_id, form)
        return staff.redirect_to(f"{PATH}/admins/{user_id}", PERMISSION_SAVED)
    return await show_admin(user_id, staff)


@router.get("/{id}")
async def show_customer(customer_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.run_action(customers.view_customer, customer_id)
    return staff.render_page("customers/detail.html", overview=overview)


@router.post("/{id}/credit-cards")
async def issue_credit_card(customer_id: PathId, staff: SignedInStaff) -> Response:
    await staff.services.run_in_transaction(customers.get_customer, customer_id)
    with staff.capture_errors(ERROR_TEXTS):
        form = staff.parse_form(customers.CreditCardForm)
        request = CardIssueRequest(
            reference=form.form_id, kind=CardKind.CREDIT, holder_name=form.holder_name
        )
        issued = await to_thread.run_sync(staff.services.gateways.cards.issue_card, request)
        await staff.run_action(customers.record_credit_card, customer_id, form, issued)
        return staff.redirect_to(f"{PATH}/{customer_id}", CARD_ISSUED)
    return await show_customer(customer_id, staff)
