"""Billers, saved bills and their payments."""

from itertools import count

from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.permissions.scenario import ABOVE_MAKER_LIMIT
from tests.support import bills

SUBSCRIBER = {"billerId": bills.BILLER_ID, "subscriberNumber": bills.SUBSCRIBER_NUMBER}
INSTRUCTION_PATH = "/bill-subscriptions/{id}/automatic-payment"
_subscriber_numbers = map(str, count(5_000_002_000))


def create_subscription_id(scenario):
    number = next(_subscriber_numbers)
    return bills.create_subscription(scenario.bank, scenario.maker.user, number=number).id


def prepare_subscription(scenario):
    return build_request(create_subscription_id(scenario), json={"name": "Depo"})


def prepare_instruction_challenge(scenario):
    body = {"accountId": scenario.account.id, "cap": "500.00"}
    return build_request(create_subscription_id(scenario), json=body)


def prepare_instruction(scenario):
    request = prepare_instruction_challenge(scenario)
    [subscription_id], body = request.path_values, request.options["json"]
    path = f"{INSTRUCTION_PATH.format(id=subscription_id)}/challenge"
    return build_request(subscription_id, json=body | scenario.client.request_proof(path, body))


def build_donation(scenario, amount="100.00"):
    return {"billerId": "bir-lokma", "amount": amount, "accountId": scenario.account.id}


def prepare_challenge(scenario):
    draft = scenario.maker.post("/bill-payments/drafts", build_donation(scenario))
    return build_request(draft.json()["id"])


def prepare_submission(scenario):
    return build_request(json=bills.prepare_bill_payment(scenario.maker, build_donation(scenario)))


def prepare_pending_payment(scenario):
    body = bills.prepare_bill_payment(scenario.maker, build_donation(scenario, ABOVE_MAKER_LIMIT))
    return build_request(scenario.maker.post("/bill-payments", body).json()["id"])


CASES = [
    RouteCase("GET /billers", access.SIGNED_IN),
    RouteCase("POST /bills/lookup", access.PAYING_ROLES, lambda _: build_request(json=SUBSCRIBER)),
    RouteCase("GET /bill-subscriptions", access.SIGNED_IN),
    RouteCase(
        "POST /bill-subscriptions",
        access.PAYING_ROLES,
        lambda _: build_request(json=SUBSCRIBER | {"name": "Ofis"}),
    ),
    RouteCase(
        "GET /bill-subscriptions/{id}",
        access.COMPANY_READERS,
        lambda scenario: build_request(create_subscription_id(scenario)),
    ),
    RouteCase("PATCH /bill-subscriptions/{id}", access.COMPANY_PAYERS, prepare_subscription),
    *(
        RouteCase(
            f"DELETE {path}",
            access.COMPANY_PAYERS,
            lambda scenario: build_request(create_subscription_id(scenario)),
        )
        for path in ("/bill-subscriptions/{id}", INSTRUCTION_PATH)
    ),
    RouteCase(
        f"POST {INSTRUCTION_PATH}/challenge", access.ACCOUNT_PAYERS, prepare_instruction_challenge
    ),
    RouteCase(f"POST {INSTRUCTION_PATH}", access.ACCOUNT_PAYERS, prepare_instruction),
    RouteCase("GET /bill-payments", access.SIGNED_IN),
    RouteCase(
        "POST /bill-payments/drafts",
        access.ACCOUNT_PAYERS,
        lambda scenario: build_request(json=build_donation(scenario)),
    ),
    RouteCase("POST /bill-payments/drafts/{id}/challenge", access.MAKER_CHANGES, prepare_challenge),
    RouteCase("POST /bill-payments", access.MAKER_CHANGES, prepare_submission),
    RouteCase("GET /bill-payments/{id}", access.ACCOUNT_READERS, prepare_pending_payment),
    RouteCase("POST /bill-payments/{id}/cancel", access.MAKER_CANCELS, prepare_pending_payment),
]
