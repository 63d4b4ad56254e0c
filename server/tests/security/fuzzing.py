"""Sends variants of a route's valid request, and checks each response against openapi.json."""

import json
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from urllib.parse import quote, urlencode

import schemathesis

from tests.permissions.route_case import RouteCase, RouteRequest

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
API_SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@dataclass
class RouteFuzzer:
    """An input is a dict with the keys `path`, `params`, `json`, `data` and `files`."""

    scenario: object
    case: RouteCase

    @cached_property
    def valid_input(self):
        request = self.scenario.prepare_request(self.case, self.case.owner)
        return {"path": list(request.path_values), "params": {}, **request.options}

    @property
    def operation(self):
        return API_SCHEMA[self.case.path_template][self.case.method]

    def check_input(self, request_input):
        response = self.scenario.send_request(
            self.case, self.case.owner, encode_input(request_input)
        )

        assert response.status_code < 500, ascii(request_input)
        self.operation.validate_response(response)
        if response.is_success and self.case.method != "GET":
            # The request may have consumed its draft or one-time code, so the next one is prepared
            # anew.
            del self.valid_input


def encode_input(request_input):
    """Encode by hand, because the HTTP client refuses lone surrogates and NaN."""
    path_values = [quote(str(value), "", errors="surrogatepass") for value in request_input["path"]]
    options = {"params": urlencode(request_input["params"], doseq=True, errors="surrogatepass")}
    if "json" in request_input:
        options["content"] = json.dumps(request_input["json"])
        options["headers"] = {"Content-Type": "application/json"}
    if "files" in request_input:
        fields = request_input.get("data", {})
        options["data"] = {name: encode_text(value) for name, value in fields.items()}
        options["files"] = request_input["files"]
    return RouteRequest(tuple(path_values), options)


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")
