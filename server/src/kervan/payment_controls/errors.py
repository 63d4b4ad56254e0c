from kervan.common.errors import ConflictError, ForbiddenError


class DraftExpiredError(ConflictError):
    code = "draft_expired"


class DraftChangedError(ConflictError):
    code = "draft_changed"


class LimitExceededError(ForbiddenError):
    code = "limit_exceeded"


class NoEligibleApproverError(ConflictError):
    code = "no_eligible_approver"


class ApprovalNotPendingError(ConflictError):
    code = "approval_not_pending"
