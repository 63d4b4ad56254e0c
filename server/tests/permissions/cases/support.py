"""Support cases."""

from tests.permissions import access
from tests.permissions.route_case import RouteCase, build_request
from tests.support.support_cases import open_support_case

MESSAGE = {"message": "Kartım ne zaman gelir?"}


def prepare_case(scenario, **options):
    return build_request(open_support_case(scenario.maker).json()["id"], **options)


CASES = [
    RouteCase("GET /support-cases", access.SIGNED_IN),
    RouteCase(
        "POST /support-cases",
        access.SIGNED_IN,
        lambda scenario: build_request(json={"topic": "question", **MESSAGE}),
    ),
    RouteCase("GET /support-cases/{id}", access.MAKER_READS, prepare_case),
    RouteCase(
        "POST /support-cases/{id}/messages",
        access.MAKER_READS,
        lambda scenario: prepare_case(scenario, json=MESSAGE),
    ),
]
