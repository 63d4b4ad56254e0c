from kervan.common.errors import ConflictError, ForbiddenError


class SelfApprovalError(ForbiddenError):
    code = "self_approval"


class MakerNotPermittedError(ConflictError):
    code = "maker_not_permitted"
