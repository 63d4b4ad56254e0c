"""Turns errors into RFC 9457 responses."""

from datetime import datetime
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import InterfaceError, OperationalError
from starlette.exceptions import HTTPException

from kervan.common.errors import (
    ApiError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from kervan.common.idempotency import OutdatedResponseError
from kervan.common.schemas import Schema
from kervan.gateways.http import GatewayError

PROBLEM_MEDIA_TYPE = "application/problem+json"
STATUS_ERROR_CODES = {
    error.status: error.code
    for error in (NotFoundError, RequestTooLargeError, ServiceUnavailableError)
}
OUTAGE_ERRORS = (OperationalError, InterfaceError, ConnectionError, TimeoutError, GatewayError)
logger = structlog.get_logger()


class FieldError(Schema):
    field: str
    detail: str


class Problem(Schema):
    title: str
    status: int
    error_code: str
    detail: str
    field_errors: list[FieldError] | None = None
    values: dict[str, str] | None = None
    attempts_left: int | None = None
    locked_until: datetime | None = None
    retry_after_seconds: int | None = None


def build_problem(error: ApiError) -> Problem:
    field = error.extensions.get("field")
    return Problem.model_validate(
        {
            "title": HTTPStatus(error.status).phrase,
            "status": error.status,
            "error_code": error.code,
            "detail": error.detail,
            "field_errors": [FieldError(field=field, detail=error.detail)] if field else None,
            **error.extensions,
        }
    )


def render_problem(problem: Problem) -> Response:
    retry_after = problem.retry_after_seconds
    return Response(
        problem.model_dump_json(exclude_none=True),
        problem.status,
        headers=None if retry_after is None else {"Retry-After": str(retry_after)},
        media_type=PROBLEM_MEDIA_TYPE,
    )


def add_problem_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return render_problem(build_problem(error))

    @app.exception_handler(OutdatedResponseError)
    async def replay_outdated_response(_: Request, error: OutdatedResponseError) -> Response:
        return Response(error.response_body, media_type="application/json")

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        problem = build_problem(InvalidRequestError("the request does not match its schema"))
        # The invalid input is omitted, because it can be a password or a NaN, which JSON lacks.
        problem.field_errors = [
            FieldError(field=".".join(map(str, item["loc"][1:])), detail=item["msg"])
            for item in error.errors()
        ]
        return render_problem(problem)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        status = HTTPStatus(error.status_code)
        code = STATUS_ERROR_CODES.get(status, InvalidRequestError.code)
        problem = Problem(title=status.phrase, status=status, error_code=code, detail=error.detail)
        response = render_problem(problem)
        response.headers.update(error.headers or {})
        return response

    async def handle_outage(_: Request, error: Exception) -> Response:
        logger.error("dependency_unavailable", exc_info=error)
        outage = ServiceUnavailableError("a dependency is unavailable", retry_after_seconds=1)
        return render_problem(build_problem(outage))

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_outage)
