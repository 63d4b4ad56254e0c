from kervan.common.errors import ApiError, FailedAttemptError, InvalidRequestError


class PasswordResetExpiredError(ApiError):
    """The reset expired, was replaced, or is already complete."""

    status = 410
    code = "password_reset_expired"


class PasswordResetLockedError(FailedAttemptError):
    status = 423
    code = "password_reset_locked"


class IdentityAnswerWrongError(FailedAttemptError, InvalidRequestError):
    code = "identity_answer_wrong"
