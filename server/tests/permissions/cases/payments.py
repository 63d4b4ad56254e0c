"""Transfers, schedules, saved transactions and QR sessions."""

from dev.factories import generate_phone
from dev.qr_codes import ATM_CODE, BAKERY_CODE
from kervan.common.database.models import generate_id
from kervan.gateways.payments import EasyAddressEntry
from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.permissions.scenario import ABOVE_MAKER_LIMIT
from tests.support import qr, transfers
from tests.support.bank import OTHER_BANK_IBAN

START_DATE = "2027-02-03"


def build_transfer(scenario):
    return {
        "fromAccountId": scenario.account.id,
        "toIban": OTHER_BANK_IBAN,
        "toName": "Mehmet Işık",
        "amount": "100.00",
        "description": "Şubat kirası",
    }


def prepare_transfer_body(scenario):
    return build_request(json=build_transfer(scenario))


def prepare_transfer_challenge(scenario):
    return build_request(scenario.maker.create_draft(scenario.account, "100.00").json()["id"])


def prepare_transfer(scenario):
    return build_request(json=scenario.maker.prepare_transfer(scenario.account, "100.00"))


def prepare_transfer_cancellation(scenario):
    return build_request(scenario.company_clients.submit_transfer(ABOVE_MAKER_LIMIT).subject_id)


def prepare_address_lookup(scenario):
    entry = EasyAddressEntry(address=generate_phone(), iban=OTHER_BANK_IBAN, holder_name="Ali Er")
    scenario.bank.services.gateways.payments.register_easy_address(entry)
    return build_request(json={"easyAddress": entry.address})


def prepare_limit(_scenario):
    return build_request(json={"limit": "5000.00"})


def prepare_schedule_draft(scenario):
    dates = {"frequency": "monthly", "startDate": START_DATE, "endDate": "2027-12-03"}
    return build_request(json=build_transfer(scenario) | dates)


def prepare_schedule_challenge(scenario):
    draft = transfers.create_schedule_draft(scenario.maker, scenario.account)
    return build_request(draft.json()["id"])


def prepare_schedule(scenario):
    return build_request(json=transfers.prepare_schedule(scenario.maker, scenario.account))


def prepare_schedule_change(scenario):
    schedule = transfers.create_schedule(scenario.maker, scenario.account)
    body = transfers.prepare_schedule_change(scenario.maker, schedule, amount="120.00")
    return build_request(schedule["id"], json=body)


def create_schedule(scenario):
    return transfers.create_schedule(scenario.maker, scenario.account, startDate=START_DATE)["id"]


def build_saved_transfer(scenario):
    return {"kind": "transfer", "name": generate_id(), "payload": build_transfer(scenario)}


def save_transfer(scenario):
    return scenario.maker.post("/saved-transactions", build_saved_transfer(scenario)).json()["id"]


def scan_code(scenario, payload):
    return qr.start_session(scenario.maker, payload)["id"]


def prepare_merchant_payment(scenario):
    body = {"cardId": scenario.debit_card.id, "amount": "45.00"}
    return build_request(scan_code(scenario, BAKERY_CODE), json=body)


def prepare_cash(scenario):
    body = {"kind": "atm_withdraw", "accountId": scenario.account.id, "amount": "200.00"}
    return build_request(scan_code(scenario, ATM_CODE), json=body)


def prepare_cash_cancellation(scenario):
    session = qr.start_session(scenario.maker, ATM_CODE)
    qr.confirm_cash(scenario.maker, session, scenario.account, "200.00")
    return build_request(session["id"])


CASES = [
    RouteCase("GET /transfers", access.SIGNED_IN),
    RouteCase("POST /transfers/preview", access.ACCOUNT_PAYERS, prepare_transfer_body),
    RouteCase("POST /transfers/drafts", access.ACCOUNT_PAYERS, prepare_transfer_body),
    RouteCase(
        "POST /transfers/drafts/{id}/challenge", access.MAKER_CHANGES, prepare_transfer_challenge
    ),
    RouteCase("POST /transfers", access.MAKER_CHANGES, prepare_transfer),
    RouteCase(
        "GET /transfers/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.transfer["id"]),
    ),
    RouteCase("POST /transfers/{id}/cancel", access.MAKER_CANCELS, prepare_transfer_cancellation),
    RouteCase("GET /recipients", access.PAYING_ROLES),
    RouteCase(
        "PUT /recipients",
        access.PAYING_ROLES,
        lambda scenario: build_request(json={"iban": OTHER_BANK_IBAN, "name": "Mehmet Işık"}),
    ),
    RouteCase(
        "POST /recipients/removal",
        access.PAYING_ROLES,
        lambda scenario: build_request(json={"iban": OTHER_BANK_IBAN}),
    ),
    RouteCase(
        "POST /recipients/iban-lookup",
        access.PAYING_ROLES,
        lambda scenario: build_request(json={"iban": scenario.account.iban}),
    ),
    RouteCase("POST /recipients/easy-address-lookup", access.PAYING_ROLES, prepare_address_lookup),
    RouteCase("GET /easy-address", access.INDIVIDUALS),
    RouteCase(
        "PUT /easy-address",
        access.INDIVIDUALS,
        lambda scenario: build_request(json={"accountId": scenario.individual.account.id}),
    ),
    RouteCase("DELETE /easy-address", access.INDIVIDUALS),
    RouteCase("GET /transfer-limit", access.INDIVIDUALS),
    RouteCase("POST /transfer-limit/challenge", access.INDIVIDUALS, prepare_limit),
    RouteCase("PUT /transfer-limit", access.INDIVIDUALS, prepare_limit),
    RouteCase("GET /scheduled-transfers", access.SIGNED_IN),
    RouteCase("GET /scheduled-transfers/ended", access.SIGNED_IN),
    RouteCase("POST /scheduled-transfers/drafts", access.ACCOUNT_PAYERS, prepare_schedule_draft),
    RouteCase(
        "POST /scheduled-transfers/drafts/{id}/challenge",
        access.MAKER_CHANGES,
        prepare_schedule_challenge,
    ),
    RouteCase("POST /scheduled-transfers", access.MAKER_CHANGES, prepare_schedule),
    RouteCase(
        "GET /scheduled-transfers/{id}",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(scenario.schedule["id"]),
    ),
    RouteCase(
        "POST /scheduled-transfers/{id}/changes/challenge",
        access.MAKER_CANCELS,
        lambda scenario: build_request(create_schedule(scenario), json={"amount": "120.00"}),
    ),
    RouteCase(
        "POST /scheduled-transfers/{id}/changes", access.MAKER_CANCELS, prepare_schedule_change
    ),
    RouteCase(
        "POST /scheduled-transfers/{id}/skip",
        access.MAKER_OR_APPROVERS,
        lambda scenario: build_request(create_schedule(scenario), json={"dueDate": START_DATE}),
    ),
    RouteCase(
        "POST /scheduled-transfers/{id}/cancel",
        access.MAKER_OR_APPROVERS,
        lambda scenario: build_request(create_schedule(scenario)),
    ),
    RouteCase("GET /saved-transactions", access.PAYING_ROLES),
    RouteCase(
        "POST /saved-transactions",
        access.ACCOUNT_PAYERS,
        lambda scenario: build_request(json=build_saved_transfer(scenario)),
    ),
    RouteCase(
        "PATCH /saved-transactions/{id}",
        access.MAKER_CHANGES,
        lambda scenario: build_request(save_transfer(scenario), json={"name": generate_id()}),
    ),
    RouteCase(
        "DELETE /saved-transactions/{id}",
        access.MAKER_CHANGES,
        lambda scenario: build_request(save_transfer(scenario)),
    ),
    RouteCase(
        "POST /qr/sessions",
        access.PAYING_ROLES,
        lambda _: build_request(json={"payload": BAKERY_CODE}),
    ),
    RouteCase(
        "GET /qr/sessions/{id}",
        access.MAKER_READS,
        lambda scenario: build_request(scan_code(scenario, ATM_CODE)),
    ),
    RouteCase(
        "POST /qr/sessions/{id}/challenge",
        access.MAKER_CHANGES,
        lambda scenario: build_request(scan_code(scenario, ATM_CODE), json={"amount": "6000.00"}),
    ),
    RouteCase("POST /qr/sessions/{id}/payment", access.MAKER_CHANGES, prepare_merchant_payment),
    RouteCase("POST /qr/sessions/{id}/cash", access.MAKER_CHANGES, prepare_cash),
    RouteCase("POST /qr/sessions/{id}/cancel", access.MAKER_CHANGES, prepare_cash_cancellation),
    RouteCase(
        "GET /qr/receive-code",
        access.ACCOUNT_READERS,
        lambda scenario: build_request(params={"accountId": scenario.account.id}),
    ),
]
