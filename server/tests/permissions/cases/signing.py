"""Changes that wait for a second admin, signing rules, and trades that wait for approval."""

from kervan.auth.models import Role
from kervan.common.money import Currency
from tests.permissions import access
from tests.permissions.access import Caller
from tests.permissions.route_case import RouteCase, build_request
from tests.support import corporate, markets

# The threshold exceeds every payment of the scenario, so the rule affects none of them.
RULE = {"dualApprovalThreshold": "900000000.00"}
REQUESTER_ONLY = access.COMPANY_ADMINS | {Caller.UNGRANTED_ADMIN: 403}


def request_new_admin(scenario, requester):
    new_user = corporate.build_new_user(scenario.account, role="admin", permissions=[])
    return corporate.add_user(requester, new_user).json()["pendingChangeId"]


def request_as_third_admin(scenario):
    return request_new_admin(scenario, scenario.bank.sign_in(scenario.add_user(Role.ADMIN)))


def prepare_own_change(scenario):
    return build_request(request_new_admin(scenario, scenario.admin))


def prepare_decision_challenge(scenario):
    return build_request(request_as_third_admin(scenario), json={"decision": "reject"})


def prepare_decision(scenario):
    change_id = request_as_third_admin(scenario)
    body = corporate.prepare_change_decision(scenario.client, change_id, "reject", reason="Yok")
    return build_request(change_id, json=body)


def prepare_preview(scenario):
    change = corporate.build_change(scenario.admin, scenario.maker.user.id)
    return build_request(json={"userId": scenario.maker.user.id, **change})


def prepare_rule(scenario):
    path = f"/company/signing-rules/{scenario.account.id}/challenge"
    return build_request(scenario.account.id, json=RULE | scenario.admin.request_proof(path, RULE))


def submit_trade(scenario):
    dollars = scenario.company.accounts[Currency.USD]
    quote = markets.request_quote(scenario.maker, scenario.account, dollars, fromAmount="15000.00")
    return markets.confirm_quote(scenario.maker, quote).json()["id"]


CASES = [
    RouteCase("POST /company/users/preview", access.ACCOUNT_GRANTORS, prepare_preview),
    RouteCase(
        "GET /company/users/{id}/changes",
        access.COMPANY_ADMINS,
        lambda scenario: build_request(scenario.maker.user.id, params={"sinceVersion": 1}),
    ),
    RouteCase("GET /company/changes", access.ADMIN_ROLE),
    RouteCase("GET /company/changes/{id}", access.COMPANY_ADMINS, prepare_own_change),
    RouteCase(
        "POST /company/changes/{id}/challenge", access.COMPANY_ADMINS, prepare_decision_challenge
    ),
    RouteCase("POST /company/changes/{id}/decision", access.COMPANY_ADMINS, prepare_decision),
    RouteCase("POST /company/changes/{id}/cancel", REQUESTER_ONLY, prepare_own_change),
    RouteCase("GET /company/signing-rules", access.ADMIN_ROLE),
    RouteCase(
        "POST /company/signing-rules/{id}/challenge",
        access.ACCOUNT_GRANTORS,
        lambda scenario: build_request(scenario.account.id, json=RULE),
    ),
    RouteCase("PUT /company/signing-rules/{id}", access.ACCOUNT_GRANTORS, prepare_rule),
    RouteCase("GET /company/activity/export", access.ADMIN_ROLE),
    RouteCase(
        "POST /approvals/{id}/quote",
        access.ACCOUNT_APPROVERS,
        lambda scenario: build_request(
            scenario.company_clients.find_request(submit_trade(scenario)).id
        ),
    ),
    RouteCase(
        "POST /fx-trades/{id}/cancel",
        access.MAKER_CANCELS,
        lambda scenario: build_request(submit_trade(scenario)),
    ),
]
