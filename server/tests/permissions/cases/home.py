"""Upcoming payments, and activity across accounts."""

from tests.permissions import access
from tests.permissions.route_case import RouteCase

CASES = [
    RouteCase("GET /upcoming-payments", access.SIGNED_IN),
    RouteCase("GET /transactions", access.SIGNED_IN),
]
