"""Rates, trades, gold orders and locations."""

from kervan.common.money import Currency
from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support import markets

RATE_ALERT = {"currency": "USD", "direction": "above", "price": "900.00"}


def prepare_alert(scenario):
    return build_request(scenario.maker.post("/rate-alerts", RATE_ALERT).json()["id"])


def prepare_quote(scenario):
    body = {
        "fromAccountId": scenario.account.id,
        "toAccountId": scenario.company.accounts[Currency.USD].id,
        "fromAmount": "500.00",
    }
    return build_request(json=body)


def prepare_trade(scenario):
    return build_request(json={"quoteId": scenario.request_quote().json()["quoteId"]})


def prepare_gold_draft(scenario):
    body = {
        "source": "card",
        "sourceId": scenario.debit_card.id,
        "barGrams": 1,
        "qty": 1,
        "delivery": "address",
        "city": "İstanbul",
        "address": "Moda Cad. No: 12, Kadıköy",
    }
    return build_request(json=body)


def prepare_gold_challenge(scenario):
    draft = markets.create_gold_draft(scenario.maker, scenario.debit_card, barGrams=1, qty=1)
    return build_request(draft.json()["id"])


def prepare_gold_order(scenario):
    body = markets.prepare_gold_order(scenario.maker, scenario.debit_card, barGrams=1, qty=1)
    return build_request(json=body)


CASES = [
    RouteCase("GET /branches", access.PUBLIC),
    RouteCase("GET /locations", access.PUBLIC),
    RouteCase("GET /rates", access.PUBLIC),
    RouteCase(
        "GET /rates/{currency}/history",
        access.PUBLIC,
        lambda _: build_request("USD", params={"range": "day"}),
    ),
    RouteCase("GET /rate-alerts", access.SIGNED_IN),
    RouteCase("POST /rate-alerts", access.SIGNED_IN, lambda _: build_request(json=RATE_ALERT)),
    RouteCase("DELETE /rate-alerts/{id}", access.MAKER_READS, prepare_alert),
    RouteCase("POST /quotes", access.ACCOUNT_PAYERS, prepare_quote),
    RouteCase("POST /fx-trades", access.MAKER_CHANGES, prepare_trade),
    RouteCase(
        "GET /fx-trades/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.trade["id"]),
    ),
    RouteCase("GET /gold-orders/options", access.PUBLIC),
    RouteCase("GET /gold-orders", access.SIGNED_IN),
    RouteCase("POST /gold-orders/drafts", access.ACCOUNT_PAYERS, prepare_gold_draft),
    RouteCase(
        "POST /gold-orders/drafts/{id}/challenge", access.MAKER_CHANGES, prepare_gold_challenge
    ),
    RouteCase("POST /gold-orders", access.MAKER_CHANGES, prepare_gold_order),
    RouteCase(
        "GET /gold-orders/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.gold_order["id"]),
    ),
    RouteCase(
        "POST /gold-orders/{id}/cancel",
        access.MAKER_OR_ADMIN,
        lambda scenario: build_request(scenario.place_gold_order()["id"]),
    ),
]
