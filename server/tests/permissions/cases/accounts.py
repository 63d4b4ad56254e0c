"""Accounts, participation accounts and cards."""

from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support.accounts import add_account, create_participation_draft


def prepare_account_request(scenario):
    return build_request(scenario.account.id)


def prepare_participation_request(scenario):
    return build_request(scenario.participation["accountId"])


def prepare_card_request(scenario):
    return build_request(scenario.credit_card.id)


def prepare_statement_search(scenario):
    params = {"from": "2027-01-01", "to": "2027-02-01", "searchText": "Mehmet"}
    return build_request(scenario.account.id, params=params)


def prepare_statement_line(scenario):
    lines = scenario.admin.get(f"/accounts/{scenario.account.id}/statements", limit=1).json()
    return build_request(scenario.account.id, lines["items"][0]["id"])


def prepare_participation_draft(scenario):
    body = {"fromAccountId": scenario.account.id, "amount": "1000.00", "termMonths": 1}
    return build_request(json=body)


def prepare_participation(scenario):
    draft = create_participation_draft(scenario.admin, scenario.account)
    return build_request(json={"draftId": draft.json()["id"]})


def prepare_withdrawal(scenario):
    participation = scenario.open_participation()
    body = {"toAccountId": scenario.account.id, "payoutAmount": participation["openingAmount"]}
    return build_request(participation["accountId"], json=body)


def prepare_pin(scenario):
    proof = scenario.admin.request_proof(f"/cards/{scenario.credit_card.id}/pin/challenge")
    return build_request(scenario.credit_card.id, json={"pin": "8203", **proof})


def build_card_payment(scenario):
    return {
        "cardId": scenario.credit_card.id,
        "fromAccountId": scenario.account.id,
        "amount": "1.00",
    }


def create_card_payment_draft(scenario):
    return scenario.maker.post("/card-payments/drafts", build_card_payment(scenario)).json()["id"]


CASES = [
    RouteCase(
        "POST /outcomes",
        access.SIGNED_IN,
        lambda scenario: build_request(json={"sentAt": "2027-02-01T07:00:00Z"}),
    ),
    RouteCase("GET /accounts", access.SIGNED_IN),
    RouteCase("GET /closed-accounts", access.SIGNED_IN),
    RouteCase("GET /assets", access.SIGNED_IN),
    RouteCase("GET /zakat", access.INDIVIDUALS),
    RouteCase(
        "POST /accounts", access.OPENING_ROLES, lambda _: build_request(json={"currency": "USD"})
    ),
    RouteCase("GET /accounts/{id}", access.ACCOUNT_READERS, prepare_account_request),
    RouteCase("GET /accounts/{id}/holds", access.ACCOUNT_READERS, prepare_account_request),
    RouteCase("GET /accounts/{id}/statements", access.ACCOUNT_READERS, prepare_account_request),
    RouteCase(
        "GET /accounts/{id}/statements/{lineId}", access.ACCOUNT_READERS, prepare_statement_line
    ),
    RouteCase(
        "GET /accounts/{id}/statement-summary", access.ACCOUNT_READERS, prepare_statement_search
    ),
    RouteCase(
        "PATCH /accounts/{id}",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(scenario.account.id, json={"name": "Tahsilat"}),
    ),
    RouteCase(
        "POST /accounts/{id}/close",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(add_account(scenario.bank, scenario.company).id),
    ),
    RouteCase("GET /participation-products", access.PUBLIC),
    RouteCase(
        "GET /calculators/profit-share",
        access.PUBLIC,
        lambda _: build_request(params={"amount": "1000.00", "termMonths": 1}),
    ),
    RouteCase("GET /participation-maturities", access.SIGNED_IN),
    RouteCase("POST /participations/drafts", access.ACCOUNT_MANAGERS, prepare_participation_draft),
    RouteCase("POST /participations", access.ACCOUNT_MANAGERS, prepare_participation),
    RouteCase(
        "GET /participations/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.participation["id"]),
    ),
    RouteCase(
        "GET /accounts/{id}/participation", access.ACCOUNT_READERS, prepare_participation_request
    ),
    RouteCase(
        "GET /accounts/{id}/participation/payouts",
        access.ACCOUNT_READERS,
        prepare_participation_request,
    ),
    RouteCase(
        "GET /accounts/{id}/participation/withdrawal",
        access.ACCOUNT_READERS,
        prepare_participation_request,
    ),
    RouteCase(
        "POST /accounts/{id}/participation/withdrawal", access.ACCOUNT_MANAGERS, prepare_withdrawal
    ),
    RouteCase(
        "PUT /accounts/{id}/participation/instruction",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(
            scenario.participation["accountId"], json={"instruction": "renew_all"}
        ),
    ),
    RouteCase("GET /cards", access.SIGNED_IN),
    RouteCase("GET /cards/{id}/transactions", access.ACCOUNT_READERS, prepare_card_request),
    RouteCase("GET /cards/{id}/spending", access.ACCOUNT_READERS, prepare_card_request),
    RouteCase("GET /cards/{id}/installments", access.ACCOUNT_READERS, prepare_card_request),
    RouteCase(
        "PATCH /cards/{id}",
        access.ACCOUNT_MANAGERS,
        lambda scenario: build_request(scenario.credit_card.id, json={"abroadOn": True}),
    ),
    RouteCase("POST /cards/{id}/pin/challenge", access.ACCOUNT_MANAGERS, prepare_card_request),
    RouteCase("POST /cards/{id}/pin", access.ACCOUNT_MANAGERS, prepare_pin),
    RouteCase(
        "POST /card-payments/drafts",
        access.ACCOUNT_PAYERS,
        lambda scenario: build_request(json=build_card_payment(scenario)),
    ),
    RouteCase(
        "POST /card-payments",
        access.MAKER_CHANGES,
        lambda scenario: build_request(json={"draftId": create_card_payment_draft(scenario)}),
    ),
    RouteCase(
        "GET /card-payments/{id}",
        access.MAKER_READS,
        lambda scenario: build_request(create_card_payment_draft(scenario)),
    ),
]
