"""Replaces each field of each valid request, one at a time, with boundary values of its type."""

import re
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest
from structlog.testing import capture_logs

from tests.permissions.cases import CASE_GROUPS
from tests.security.fuzzing import OPENAPI_DOCUMENT, RouteFuzzer

# NFC turns this character into three.
EXPANDING_CHARACTER = "\ufb2c"
MALFORMED_TEXT = "\x00\ud800"
TEXTS = ["{0} %s '\"\\ <b> \x00\u202e😀", EXPANDING_CHARACTER * 100, "😀" * 100, "😀" * 200]
NUMBERS = [0, 2**31, 10**30, float("nan")]
AMOUNTS = ["0", "0.01", "999999999999999.99"]
DATES = ["0001-01-01", "9999-12-31"]
TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
# The boundary values for a field of the valid request, by the pattern of its value.
VALUES_BY_PATTERN = {
    r"[0-9]+\.[0-9]{2}": AMOUNTS,
    "[0-9]{4}-[0-9]{2}-[0-9]{2}": DATES,
    "[0-9]{4}-[0-9]{2}-[0-9]{2}T.*": TIMES,
    "[0-9]+": NUMBERS,
    "[0-9a-f]{32}": [],
    ".*": TEXTS,
}
# The boundary values for a field that the valid request omits, by a fragment of its JSON schema.
VALUES_BY_SCHEMA_FRAGMENT = {
    "integer": NUMBERS,
    "'date'": DATES,
    "{1,15}": AMOUNTS,
    "{1,12}": ["0", "999999999999.999999"],
    "maxLength": TEXTS,
    "": [],
}


def list_values_for_example(example):
    return next(
        values
        for pattern, values in VALUES_BY_PATTERN.items()
        if re.fullmatch(pattern, str(example))
    )


def list_values_for_schema(schema):
    return next(
        values for fragment, values in VALUES_BY_SCHEMA_FRAGMENT.items() if fragment in str(schema)
    )


def list_leaves(value, keys=()):
    """Return the key path and the value of each scalar inside `value`."""
    if not isinstance(value, dict | list):
        return [(keys, value)]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [leaf for key, item in items for leaf in list_leaves(item, (*keys, key))]


def get_field_schemas(case):
    """Return the schema of each query parameter and top-level body field, by key path."""
    operation = OPENAPI_DOCUMENT["paths"][case.path_template][case.method.lower()]
    parameters = [item for item in operation.get("parameters", []) if item["in"] == "query"]
    schemas = {("params", item["name"]): item["schema"] for item in parameters}
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        if reference := content["schema"].get("$ref"):
            body = reduce(getitem, reference.split("/")[1:], OPENAPI_DOCUMENT)
            location = "json" if media_type == "application/json" else "data"
            schemas |= {(location, name): schema for name, schema in body["properties"].items()}
    return schemas


def list_replacements(fuzzer):
    """Return pairs of a key path and an edge value. Uploaded files stay as they are."""
    leaves = list_leaves(fuzzer.valid_input)
    sent_names = {keys[1] for keys, _ in leaves}
    values_by_keys = {
        keys: list_values_for_example(value) for keys, value in leaves if keys[0] != "files"
    }
    for keys, schema in get_field_schemas(fuzzer.case).items():
        if keys[1] not in sent_names:
            values_by_keys[keys] = list_values_for_schema(schema)
    return [
        (keys, value)
        for keys, values in values_by_keys.items()
        for value in [MALFORMED_TEXT, *values]
    ]


def replace_value(request_input, keys, value):
    changed = deepcopy(request_input)
    reduce(getitem, keys[:-1], changed)[keys[-1]] = value
    return changed


@pytest.mark.parametrize("group_name", CASE_GROUPS)
def test_response_to_boundary_values_matches_the_schema(scenario, subtests, group_name):
    cases = CASE_GROUPS[group_name]
    for case in cases:
        with subtests.test(case.route):
            fuzzer = RouteFuzzer(scenario, case)
            for keys, value in list_replacements(fuzzer):
                fuzzer.check_input(replace_value(fuzzer.valid_input, keys, value))

    with (
        subtests.test("accepted values can be read and processed by the worker"),
        capture_logs() as logs,
    ):
        for fuzzer in (RouteFuzzer(scenario, case) for case in cases if case.method == "GET"):
            fuzzer.check_input(fuzzer.valid_input)
        scenario.bank.run_worker()

        assert [line for line in logs if line["log_level"] == "error"] == []
