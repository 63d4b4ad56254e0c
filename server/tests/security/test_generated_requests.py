"""Requests generated from openapi.json. Set FUZZ_EXAMPLE_COUNT for a deeper run."""

import os

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.permissions.cases import CASE_GROUPS
from tests.security.fuzzing import RouteFuzzer, encode_text

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3))
# Most fields keep their valid value, so that a generated value passes the earlier validation.
KEEPS_VALID_VALUE = st.sampled_from([True, True, False])


def mix_fields(data, valid, generated):
    if not isinstance(generated, dict):
        return generated
    return generated | {name: valid[name] for name in valid if data.draw(KEEPS_VALID_VALUE)}


def draw_input(data, fuzzer):
    mode = data.draw(st.sampled_from([GenerationMode.POSITIVE, GenerationMode.NEGATIVE]))
    generated = data.draw(fuzzer.operation.as_strategy(mode))
    valid = fuzzer.valid_input
    request_input = valid | {"params": mix_fields(data, valid["params"], generated.query or {})}
    if generated.path_parameters and not data.draw(KEEPS_VALID_VALUE):
        request_input["path"] = list(generated.path_parameters.values())
    if "json" in valid and isinstance(generated.body, dict | list | str | int | float | None):
        request_input["json"] = mix_fields(data, valid["json"], generated.body)
    if "files" in valid and not data.draw(KEEPS_VALID_VALUE):
        content = encode_text(data.draw(st.binary() | st.text()))
        request_input["files"] = dict.fromkeys(valid["files"], ("upload", content))
    return request_input


def check_generated_requests(fuzzer):
    # The database changes between examples, so a failure is reported without shrinking.
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(st.data())
    def check_request(data):
        fuzzer.check_input(draw_input(data, fuzzer))

    check_request()


@pytest.mark.parametrize("group_name", CASE_GROUPS)
def test_response_to_generated_requests_matches_the_schema(scenario, subtests, group_name):
    for case in CASE_GROUPS[group_name]:
        with subtests.test(case.route):
            check_generated_requests(RouteFuzzer(scenario, case))
