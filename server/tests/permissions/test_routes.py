import json
from pathlib import Path

import pytest

from tests.permissions.access import OK, OUTSIDERS
from tests.permissions.cases import CASE_GROUPS, ROUTE_CASES

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def send_as_every_caller(scenario, case):
    """Return each caller's response.

    The denied callers send the owner's request first. The owner's success afterwards shows that the
    request was valid.
    """
    request = scenario.prepare_request(case, case.owner)
    denied_callers = [caller for caller, status in case.expected_statuses.items() if status != OK]
    responses = {
        caller: scenario.send_request(case, caller, request)
        for caller in [*denied_callers, case.owner]
    }
    for caller in case.expected_statuses:
        if caller not in responses:
            request = scenario.prepare_request(case, caller)
            responses[caller] = scenario.send_request(case, caller, request)
    return responses


def list_leaked_ids(scenario, response):
    """Return the company's ids that are in the response and were not in its request."""
    request_text = f"{response.request.url} {response.request.read()}"
    return [
        record_id
        for record_id in scenario.list_private_ids()
        if record_id in response.text and record_id not in request_text
    ]


def test_table_lists_every_route_once():
    paths = json.loads(OPENAPI_PATH.read_text("utf-8"))["paths"]
    routes = [f"{method.upper()} {path}" for path in paths for method in paths[path]]

    assert sorted(case.route for case in ROUTE_CASES) == sorted(routes)


@pytest.mark.parametrize("group_name", CASE_GROUPS)
def test_each_caller_gets_only_what_the_table_grants(scenario, subtests, group_name):
    for case in CASE_GROUPS[group_name]:
        with subtests.test(case.route):
            responses = send_as_every_caller(scenario, case)

            statuses = {
                caller: OK if response.is_success else response.status_code
                for caller, response in responses.items()
            }
            assert statuses == case.expected_statuses, responses[case.owner].text
            for caller in OUTSIDERS:
                assert list_leaked_ids(scenario, responses[caller]) == [], caller
