from kervan.common.errors import ConflictError, InvalidRequestError


class AccountLimitError(ConflictError):
    code = "account_limit_reached"


class AccountHasBalanceError(ConflictError):
    code = "account_has_balance"


class AccountHasHoldError(ConflictError):
    code = "account_has_hold"


class AccountHasPendingItemError(ConflictError):
    code = "account_has_pending_item"


class AccountHasGoldOrderError(ConflictError):
    code = "account_has_gold_order"


class LastTryAccountError(ConflictError):
    code = "last_try_account"


class StatementRangeError(InvalidRequestError):
    code = "statement_range_invalid"


class StatementTooLongError(InvalidRequestError):
    code = "statement_too_long"
