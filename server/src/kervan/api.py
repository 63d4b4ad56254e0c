"""The customer API."""

from fastapi import APIRouter, FastAPI

from kervan.accounts.closing import ClosingRules
from kervan.accounts.closing_router import create_closing_router
from kervan.accounts.router import router as accounts_router
from kervan.activity.router import router as activity_router
from kervan.approvals.router import router as approvals_router
from kervan.assets.router import router as assets_router
from kervan.auth.client_address import ClientAddressMiddleware
from kervan.bills.instructions import require_no_bill_instruction
from kervan.bills.router import router as bills_router
from kervan.bulk_payments.account_closing import require_no_open_bulk_payment
from kervan.bulk_payments.router import router as bulk_payments_router
from kervan.calculators.router import router as calculators_router
from kervan.cards.account_closing import move_debit_cards
from kervan.cards.router import router as cards_router
from kervan.common.http.app import create_web_app
from kervan.common.http.configuration import router as configuration_router
from kervan.common.logs import configure_logging
from kervan.common.services import Services, create_production_services
from kervan.companies.router import create_user_change_router
from kervan.companies.router import router as companies_router
from kervan.devices.router import router as devices_router
from kervan.financing.router import router as financing_router
from kervan.gold_orders.account_closing import require_no_open_gold_order
from kervan.gold_orders.router import router as gold_orders_router
from kervan.loans.collection_accounts import require_no_collection
from kervan.loans.router import router as loans_router
from kervan.locations.router import router as locations_router
from kervan.login.router import router as login_router
from kervan.notifications.router import router as notifications_router
from kervan.onboarding.router import router as onboarding_router
from kervan.participation.account_closing import require_no_maturity_payout, require_no_running_term
from kervan.participation.router import router as participation_router
from kervan.password_reset.router import router as password_reset_router
from kervan.payment_controls.router import router as payment_controls_router
from kervan.profiles.router import router as profiles_router
from kervan.qr.router import router as qr_router
from kervan.rates.router import router as rates_router
from kervan.saved_transactions.router import router as saved_transactions_router
from kervan.saving_orders.account_closing import require_no_saving_order
from kervan.saving_orders.router import router as saving_orders_router
from kervan.scheduled_transfers.account_closing import require_no_active_schedule
from kervan.scheduled_transfers.router import router as scheduled_transfers_router
from kervan.statement_exports.router import router as statement_exports_router
from kervan.support_cases.router import router as support_cases_router
from kervan.trading.router import router as trading_router
from kervan.transfers.account_closing import enqueue_easy_address_move
from kervan.transfers.router import router as transfers_router
from kervan.upcoming_payments.router import router as upcoming_payments_router
from kervan.waiting_payments import WAITING_PAYMENTS
from kervan.zakat.router import router as zakat_router

CLOSING_RULES = ClosingRules(
    checks=[
        require_no_open_gold_order,
        require_no_running_term,
        require_no_maturity_payout,
        require_no_active_schedule,
        require_no_open_bulk_payment,
        require_no_saving_order,
        require_no_collection,
        require_no_bill_instruction,
    ],
    moves=[
        move_debit_cards,
        enqueue_easy_address_move,
    ],
)

ROUTERS: list[APIRouter] = [
    accounts_router,
    activity_router,
    approvals_router,
    assets_router,
    bills_router,
    bulk_payments_router,
    calculators_router,
    cards_router,
    companies_router,
    configuration_router,
    devices_router,
    financing_router,
    gold_orders_router,
    loans_router,
    locations_router,
    login_router,
    notifications_router,
    onboarding_router,
    participation_router,
    password_reset_router,
    payment_controls_router,
    profiles_router,
    qr_router,
    rates_router,
    saved_transactions_router,
    saving_orders_router,
    scheduled_transfers_router,
    statement_exports_router,
    support_cases_router,
    trading_router,
    transfers_router,
    upcoming_payments_router,
    zakat_router,
    create_closing_router(CLOSING_RULES),
    create_user_change_router(WAITING_PAYMENTS),
]


def build_api() -> FastAPI:
    """Build the app without services, which the OpenAPI export does not need."""
    app = create_web_app("Kervan API", ROUTERS)
    app.add_middleware(ClientAddressMiddleware)
    return app


def create_api(services: Services) -> FastAPI:
    app = build_api()
    app.state.services = services
    return app


def create_production_api() -> FastAPI:
    configure_logging()
    return create_api(create_production_services())
