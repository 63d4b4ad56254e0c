from kervan.common.errors import ApiError, ConflictError, ForbiddenError
from kervan.payment_controls.approval_rules import ApprovalObstacle


class SelfApprovalError(ForbiddenError):
    code = "self_approval"


class MakerNotPermittedError(ConflictError):
    code = "maker_not_permitted"


class ApprovalLimitExceededError(ForbiddenError):
    code = "approval_limit_exceeded"


class ApproverNotIndependentError(ForbiddenError):
    code = "approver_not_independent"


class AlreadySignedError(ConflictError):
    code = "already_signed"


OBSTACLE_ERRORS: dict[ApprovalObstacle, type[ApiError]] = {
    ApprovalObstacle.MAKER_NOT_PERMITTED: MakerNotPermittedError,
    ApprovalObstacle.APPROVAL_LIMIT_EXCEEDED: ApprovalLimitExceededError,
    ApprovalObstacle.APPROVER_NOT_INDEPENDENT: ApproverNotIndependentError,
    ApprovalObstacle.ALREADY_SIGNED: AlreadySignedError,
}
