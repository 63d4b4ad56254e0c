from kervan.common.errors import (
    ConflictError,
    FailedAttemptError,
    ForbiddenError,
    InvalidRequestError,
)


class PasswordChangeRequiredError(ForbiddenError):
    code = "password_change_required"


class OtpInvalidError(FailedAttemptError, InvalidRequestError):
    code = "otp_invalid"


class OtpExpiredError(InvalidRequestError):
    """The code expired, was replaced, was already used, or has no attempts left."""

    code = "otp_expired"


class SecurityPeriodActiveError(ConflictError):
    code = "security_period_active"


class AccountNotUsableError(ConflictError):
    code = "account_not_usable"


class PasswordTooSimpleError(InvalidRequestError):
    code = "password_too_simple"


class PasswordIsBirthDateError(InvalidRequestError):
    code = "password_is_birth_date"


class PasswordRecentlyUsedError(InvalidRequestError):
    code = "password_recently_used"
