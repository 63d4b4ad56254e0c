from kervan.common.errors import ConflictError, InvalidRequestError, ServiceUnavailableError


class BelowMinimumError(InvalidRequestError):
    code = "participation_below_minimum"


class WithdrawalAccountError(InvalidRequestError):
    code = "participation_withdrawal_account_invalid"


class ParticipationStatusError(ConflictError):
    code = "participation_status_conflict"


class ParticipationDraftExpiredError(ConflictError):
    code = "participation_draft_expired"


class WithdrawalAmountChangedError(ConflictError):
    code = "participation_withdrawal_changed"


class MaturityPendingError(ConflictError):
    code = "participation_maturity_pending"


class UnitValueUnavailableError(ServiceUnavailableError):
    code = "unit_value_unavailable"


class AccountReceivesPayoutError(ConflictError):
    code = "account_receives_maturity_payout"
