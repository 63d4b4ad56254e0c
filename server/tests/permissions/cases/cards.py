"""A card's statements and life cycle. Most requests change the card, so each gets a new one."""

from datetime import timedelta

from kervan.cards.lifecycle_models import CardApplication, CardApplicationStatus
from kervan.cards.models import Card
from kervan.cards.statement_cycle import close_ended_periods
from kervan.cards.statement_models import CardStatement
from kervan.common.calendar import get_local_date
from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support import cards
from tests.support.accounts import add_account

VIRTUAL_CARD = {"name": "Abonelikler", "monthlyLimit": "500.00"}
APPLICATION = {"requestedLimit": "1000.00", "monthlyIncome": "90000.00"}


def create_card(scenario):
    return cards.create_credit_card(scenario.bank, scenario.company.customer, "50000.00")


def build_card_case(route, body=None):
    options = {} if body is None else {"json": body}
    return RouteCase(
        route,
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(create_card(scenario).id, **options),
    )


def prepare_statement_request(scenario):
    bank, card = scenario.bank, scenario.credit_card
    is_latest = (CardStatement.card_id == card.id) & CardStatement.is_latest
    if not bank.list_records(CardStatement, is_latest):
        day = get_local_date(bank.clock.time) - timedelta(days=1)
        bank.update_record(Card, card, period_start_date=day, next_cut_off_date=day)
        bank.run_function(close_ended_periods, card.id)
    return build_request(bank.list_records(CardStatement, is_latest)[0].id)


def prepare_automatic_payment(scenario):
    body = {"mode": "full", "accountId": scenario.account.id}
    return build_request(scenario.credit_card.id, json=body)


def prepare_balance_transfer(scenario):
    card = create_card(scenario)
    cards.pay_from_other_bank(scenario.bank, card, "20.00")
    return build_request(card.id, json={"toAccountId": scenario.account.id, "amount": "10.00"})


def prepare_application(scenario):
    is_pending = CardApplication.status == CardApplicationStatus.PENDING
    is_own = CardApplication.customer_id == scenario.company.customer.id
    for application in scenario.bank.list_records(CardApplication, is_pending, is_own):
        status = CardApplicationStatus.WITHDRAWN
        scenario.bank.update_record(CardApplication, application, status=status)
    return build_request(json=APPLICATION)


def prepare_application_request(scenario):
    prepare_application(scenario)
    return build_request(scenario.admin.post("/card-applications", APPLICATION).json()["id"])


def prepare_debit_card_order(scenario):
    account = add_account(scenario.bank, scenario.company)
    return build_request(json={"accountId": account.id})


def create_virtual_card(scenario):
    return cards.create_virtual_card(scenario.bank, scenario.admin, create_card(scenario))


def prepare_number(scenario):
    card_id = create_virtual_card(scenario).id
    proof = scenario.admin.request_proof(f"/cards/{card_id}/number/challenge")
    return build_request(card_id, json=proof)


def create_purchase(scenario):
    cards.authorize_purchase(scenario.bank, scenario.debit_card, "10.00")
    return cards.list_transactions(scenario.admin, scenario.debit_card)[0]["id"]


def prepare_dispute(scenario):
    return build_request(create_purchase(scenario), json={"message": "Bu harcamayı tanımıyorum."})


CASES = [
    RouteCase(
        "GET /cards/{id}/statements",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.credit_card.id),
    ),
    RouteCase("GET /card-statements/{id}", access.ACCOUNT_READERS, prepare_statement_request),
    build_card_case("PUT /cards/{id}/cut-off-day", {"cutOffDay": 15}),
    RouteCase(
        "PUT /cards/{id}/automatic-payment", access.ACCOUNT_MANAGERS, prepare_automatic_payment
    ),
    build_card_case("DELETE /cards/{id}/automatic-payment"),
    RouteCase(
        "POST /cards/{id}/point-redemptions",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(scenario.credit_card.id, json={"amount": "0.01"}),
    ),
    RouteCase(
        "POST /cards/{id}/balance-transfers", access.ACCOUNT_MANAGERS, prepare_balance_transfer
    ),
    RouteCase("GET /card-applications", access.OPENING_ROLES),
    RouteCase("POST /card-applications", access.OPENING_ROLES, prepare_application),
    RouteCase(
        "POST /card-applications/{id}/withdraw",
        access.COMPANY_SIGNATORIES,
        prepare_application_request,
    ),
    RouteCase("GET /card-orders", access.OPENING_ROLES),
    RouteCase("POST /card-orders", access.ACCOUNT_MANAGERS, prepare_debit_card_order),
    build_card_case("POST /cards/{id}/activate", {"lastSixDigits": "119034"}),
    build_card_case("POST /cards/{id}/loss-reports", {"reason": "lost"}),
    build_card_case("POST /cards/{id}/close"),
    build_card_case("PUT /cards/{id}/limit", {"limit": "1000.00"}),
    build_card_case("POST /cards/{id}/virtual-cards", VIRTUAL_CARD),
    RouteCase(
        "PUT /cards/{id}/virtual-settings",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(create_virtual_card(scenario).id, json=VIRTUAL_CARD),
    ),
    RouteCase(
        "POST /cards/{id}/number/challenge",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(create_virtual_card(scenario).id),
    ),
    RouteCase("POST /cards/{id}/number", access.ACCOUNT_MANAGERS, prepare_number),
    RouteCase(
        "GET /card-transactions/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(create_purchase(scenario)),
    ),
    RouteCase("POST /card-transactions/{id}/dispute", access.ACCOUNT_MANAGERS, prepare_dispute),
]
