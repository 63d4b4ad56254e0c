from kervan.common.errors import ConflictError, ForbiddenError


class SelfEditError(ForbiddenError):
    code = "self_edit"


class UserExistsError(ConflictError):
    code = "company_user_exists"


class PhoneInUseError(ConflictError):
    code = "company_phone_in_use"


class StaleUserError(ConflictError):
    code = "company_user_changed"


class ChangeNotPendingError(ConflictError):
    code = "company_change_not_pending"


class ChangeAuthorityError(ForbiddenError):
    code = "company_change_authority"


class TakeOverError(ForbiddenError):
    code = "take_over_exceeds_limit"
