"""Errors that become problem+json responses. Each package defines its own in `errors.py`."""

from datetime import datetime
from typing import ClassVar, TypedDict, Unpack


class ProblemExtensions(TypedDict, total=False):
    """Values that the app shows beside its translation of `errorCode`."""

    field: str
    values: dict[str, str]
    attempts_left: int
    locked_until: datetime
    retry_after_seconds: int


class ApiError(Exception):
    """The base of all API errors. `detail` is for developers and names the values involved."""

    codes: ClassVar[set[str]] = set()
    status: ClassVar[int]
    code: ClassVar[str]

    def __init_subclass__(cls) -> None:
        if "code" in vars(cls):
            ApiError.codes.add(cls.code)

    def __init__(self, detail: str, **extensions: Unpack[ProblemExtensions]) -> None:
        super().__init__(detail)
        self.detail = detail
        self.extensions = extensions


class FailedAttemptError(ApiError):
    """A failed verification. The transaction still commits, to persist the attempt counter."""


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """The record does not exist or belongs to another customer. Both cases look the same."""

    status = 404
    code = "not_found"

    def __init__(self, record_type: str, record_id: str) -> None:
        super().__init__(f"{record_type} with id={record_id} does not exist")


class ConflictError(ApiError):
    status = 409
    code = "conflict"


class SimChangedError(ConflictError):
    code = "sim_changed"


class RequestTooLargeError(ApiError):
    status = 413
    code = "request_too_large"


class InvalidRequestError(ApiError):
    status = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"


class InternalError(ApiError):
    status = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
