"""The forms that request a new customer, a new admin or a change of an admin's limits."""

from fastapi import Response

from kervan.common.schemas import Id, PathId
from kervan.staff.console import CUSTOMERS_PATH, SignedInStaff
from kervan.staff.models import StaffRole
from kervan.staff.routing import create_page_router
from kervan.staff.support import admin_limits, companies, individuals

router = create_page_router(CUSTOMERS_PATH, StaffRole.ONBOARDING)


@router.get("/new-individual")
async def show_individual_form(staff: SignedInStaff) -> Response:
    return staff.render_page("customers/new_individual.html")


@router.post("/new-individual")
async def request_individual(staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(individuals.IndividualForm)
        approval = await staff.run_action(individuals.request_individual, form)
        return staff.redirect_to_approval(approval)
    return await show_individual_form(staff)


@router.get("/new-company")
async def show_company_form(staff: SignedInStaff) -> Response:
    return staff.render_page("customers/new_company.html")


@router.post("/new-company")
async def request_company(staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(companies.CompanyForm)
        return staff.redirect_to_approval(await staff.run_action(companies.request_company, form))
    return await show_company_form(staff)


@router.get("/{id}/new-admin")
async def show_admin_form(company_id: PathId, staff: SignedInStaff) -> Response:
    company = await staff.services.run_in_transaction(companies.get_company, company_id)
    return staff.render_page("customers/new_admin.html", company=company)


@router.post("/{id}/new-admin")
async def request_admin(company_id: PathId, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(companies.AdminForm)
        approval = await staff.run_action(companies.request_admin, company_id, form)
        return staff.redirect_to_approval(approval)
    return await show_admin_form(company_id, staff)


@router.get("/admins/{id}")
async def show_admin(user_id: PathId, staff: SignedInStaff) -> Response:
    overview = await staff.services.run_in_transaction(admin_limits.get_admin_overview, user_id)
    return staff.render_page("customers/admin.html", overview=overview)


@router.post("/admins/{id}/permissions/{account_id}")
async def request_admin_limits(user_id: PathId, account_id: Id, staff: SignedInStaff) -> Response:
    with staff.capture_errors():
        form = staff.parse_form(admin_limits.PermissionForm)
        approval = await staff.run_action(
            admin_limits.request_admin_limits, user_id, account_id, form
        )
        return staff.redirect_to_approval(approval)
    return await show_admin(user_id, staff)
