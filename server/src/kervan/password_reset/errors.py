from kervan.common.errors import ApiError, InvalidRequestError


class PasswordResetExpiredError(ApiError):
    """The reset timed out, was replaced, or is already complete."""

    status = 410
    code = "password_reset_expired"


class PasswordResetLockedError(ApiError):
    status = 423
    code = "password_reset_locked"
    commits_transaction = True


class IdentityAnswerWrongError(InvalidRequestError):
    code = "identity_answer_wrong"
    commits_transaction = True
