from typing import Any

from fastapi import FastAPI

from kervan.common.errors import ApiError
from kervan.common.http.problems import PROBLEM_MEDIA_TYPE, Problem

SCHEMA_REFERENCE = "#/components/schemas/{model}"


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    """Return the OpenAPI document of `app`, with `Problem` as every operation's error response."""
    document = app.openapi()
    schemas = document["components"]["schemas"]
    schemas.pop("HTTPValidationError", None)
    schemas.pop("ValidationError", None)

    problem = Problem.model_json_schema(ref_template=SCHEMA_REFERENCE)
    problem["properties"]["errorCode"] = {"$ref": SCHEMA_REFERENCE.format(model="ErrorCode")}
    schemas.update(problem.pop("$defs"))
    schemas["Problem"] = problem
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(ApiError.codes)}

    error_response = {
        "description": "Error",
        "content": {
            PROBLEM_MEDIA_TYPE: {"schema": {"$ref": SCHEMA_REFERENCE.format(model="Problem")}}
        },
    }
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"].pop("422", None)
            operation["responses"]["default"] = error_response
    return document
