"""Checks the routes of each production app, and the authentication of the internal ones."""

import re

from fastapi.routing import iter_route_contexts

from kervan.api import create_api
from kervan.internal_api import create_internal_api
from tests.permissions.cases import ROUTE_CASES
from tests.support.staff import StaffClient, sign_in_staff

# Only the applicant's browser calls these routes, so openapi.json omits them.
CALL_PAGE_ROUTES = {
    "GET /onboarding/call",
    "GET /onboarding/call/assets/{name}",
    "POST /onboarding/call/join",
    "POST /onboarding/call/signal",
}
SIGNED_OUT_STAFF_PATHS = ("/staff/sign-in", "/staff/language", "/staff/static/")


def list_routes(app):
    return [
        (method, route.path)
        for route in iter_route_contexts(app.routes)
        for method in route.methods
    ]


def list_internal_routes(bank, path_prefix):
    """Return the protected routes under `path_prefix`, with "1" for each path parameter."""
    routes = list_routes(bank.internal_client.app)
    return [
        (method, re.sub(r"\{\w+\}", "1", path))
        for method, path in routes
        if path.startswith(path_prefix) and not path.startswith(SIGNED_OUT_STAFF_PATHS)
    ]


def test_customer_app_has_only_the_permission_table_and_the_call_page(bank):
    routes = {f"{method} {path}" for method, path in list_routes(create_api(bank.services))}

    assert routes == {case.route for case in ROUTE_CASES} | CALL_PAGE_ROUTES


def test_customer_app_has_no_dev_or_internal_route(bank):
    first_segments = {path.split("/")[1] for _, path in list_routes(create_api(bank.services))}

    assert first_segments.isdisjoint({"dev", "core", "staff", "metrics"})


def test_internal_app_has_no_dev_or_customer_route(bank):
    routes = list_routes(create_internal_api(bank.services))

    assert {path.split("/")[1] for _, path in routes} == {
        "core",
        "staff",
        "metrics",
        "health",
        "ready",
    }


def test_every_callback_needs_a_signature(bank):
    statuses = {
        bank.internal_client.request(method, path, json={}).status_code
        for method, path in list_internal_routes(bank, "/core")
    }

    assert statuses == {401}


def test_every_staff_page_needs_a_session(bank):
    browser = StaffClient(bank)

    locations = {
        browser.send_request(method, path).headers.get("location")
        for method, path in list_internal_routes(bank, "/staff")
    }

    assert locations == {"/staff/sign-in"}


def test_every_staff_change_needs_the_csrf_token(bank):
    browser = sign_in_staff(bank)

    statuses = {
        browser.send_request(method, path).status_code
        for method, path in list_internal_routes(bank, "/staff")
        if method != "GET"
    }

    assert statuses == {403}
