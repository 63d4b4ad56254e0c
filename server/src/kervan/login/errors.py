from kervan.common.errors import ApiError, InvalidRequestError


class InvalidCredentialsError(ApiError):
    status = 401
    code = "invalid_credentials"


class TemporaryPasswordExpiredError(ApiError):
    status = 401
    code = "temporary_password_expired"


class LoginLockedError(ApiError):
    status = 423
    code = "login_locked"


class CurrentPasswordWrongError(InvalidRequestError):
    code = "current_password_wrong"
