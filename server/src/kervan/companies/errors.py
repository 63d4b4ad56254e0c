from kervan.common.errors import ConflictError, ForbiddenError


class SelfEditError(ForbiddenError):
    code = "self_edit"


class UserExistsError(ConflictError):
    code = "company_user_exists"


class PhoneInUseError(ConflictError):
    code = "company_phone_in_use"
