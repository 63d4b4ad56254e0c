"""One row of the permission table: a route, who may call it, and a valid request for it."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field

from tests.permissions.access import OK, Caller

# A request is prepared for the first of these callers that the route permits.
OWNER_ORDER = [Caller.MAKER, Caller.ADMIN, *Caller]


@dataclass(frozen=True)
class RouteRequest:
    path_values: tuple = ()
    # Arguments of the HTTP client: json, params, data or files.
    options: dict = field(default_factory=dict)


def build_request(*path_values, **options):
    return RouteRequest(path_values, options)


@dataclass(frozen=True)
class RouteCase:
    # The method and path template, such as `GET /accounts/{id}`.
    route: str
    expected_statuses: dict
    # Takes the Scenario, creates the records that one request consumes, and returns a RouteRequest.
    prepare_request: Callable = lambda scenario: RouteRequest()
    ends_session: bool = False

    @property
    def method(self):
        return self.route.split()[0]

    @property
    def path_template(self):
        return self.route.split()[1]

    @property
    def owner(self):
        return next(caller for caller in OWNER_ORDER if self.expected_statuses.get(caller) == OK)

    def format_path(self, request):
        return re.sub(r"\{\w+\}", "{}", self.path_template).format(*request.path_values)
