"""The app for the bank's own network: core-service callbacks, the staff console and metrics."""

from typing import Any

from fastapi import APIRouter, FastAPI

from kervan.auth.client_address import ClientAddressMiddleware
from kervan.branch_cash.internal_router import router as branch_cash_router
from kervan.cards.internal_router import router as cards_router
from kervan.common.http.app import create_web_app
from kervan.common.logs import configure_logging
from kervan.common.services import Services, create_production_services
from kervan.metrics.internal_router import router as metrics_router
from kervan.qr.internal_router import router as qr_router
from kervan.staff.approvals.kinds import ApprovalKind
from kervan.staff.card_limits import CARD_LIMIT
from kervan.staff.company_changes import COMPANY_CHANGE
from kervan.staff.financing_offers import FINANCING_OFFER
from kervan.staff.holiday_changes import HOLIDAY_DECLARATION, HOLIDAY_REVOCATION
from kervan.staff.onboarding_recovery import ACCESS_RECOVERY
from kervan.staff.page import StaffPage
from kervan.staff.pages import (
    approvals,
    cards,
    customers,
    financing,
    financing_rates,
    gold_orders,
    holidays,
    onboarding,
    parked_work,
    reconciliation,
    support_cases,
    trial_balance,
)
from kervan.staff.rate_changes import RATE_CHANGE
from kervan.staff.shell import router as staff_shell_router
from kervan.staff.support.access import ACCESS_REOPENING
from kervan.staff.support.admin_limits import ADMIN_LIMITS
from kervan.staff.support.companies import NEW_ADMIN, NEW_COMPANY
from kervan.staff.support.corrections import CORRECTION
from kervan.staff.support.disputes import DISPUTE_UPHOLDING
from kervan.staff.support.individuals import NEW_INDIVIDUAL
from kervan.staff.support.phones import PHONE_CHANGE
from kervan.transfers.internal_router import router as transfers_router

# In the order of the console's menu.
STAFF_PAGES: list[StaffPage] = [
    customers.PAGE,
    support_cases.PAGE,
    approvals.PAGE,
    onboarding.PAGE,
    financing.PAGE,
    cards.PAGE,
    gold_orders.PAGE,
    parked_work.PAGE,
    reconciliation.PAGE,
    trial_balance.PAGE,
    financing_rates.PAGE,
    holidays.PAGE,
]

# The changes that a second employee approves.
APPROVAL_KINDS: list[ApprovalKind[Any]] = [
    ACCESS_REOPENING,
    ADMIN_LIMITS,
    CARD_LIMIT,
    COMPANY_CHANGE,
    CORRECTION,
    FINANCING_OFFER,
    DISPUTE_UPHOLDING,
    NEW_ADMIN,
    NEW_COMPANY,
    NEW_INDIVIDUAL,
    PHONE_CHANGE,
    ACCESS_RECOVERY,
    HOLIDAY_DECLARATION,
    HOLIDAY_REVOCATION,
    RATE_CHANGE,
]

ROUTERS: list[APIRouter] = [
    branch_cash_router,
    cards_router,
    metrics_router,
    qr_router,
    transfers_router,
    staff_shell_router,
    *(router for page in STAFF_PAGES for router in (*page.other_routers, page.router)),
]


def create_internal_api(services: Services) -> FastAPI:
    app = create_web_app("Kervan internal API", ROUTERS)
    app.add_middleware(ClientAddressMiddleware)
    app.state.services = services
    app.state.staff_pages = STAFF_PAGES
    app.state.approval_kinds = APPROVAL_KINDS
    return app


def create_production_internal_api() -> FastAPI:
    configure_logging()
    return create_internal_api(create_production_services())
