from kervan.common.errors import ConflictError, InvalidRequestError


class InsufficientFundsError(InvalidRequestError):
    code = "insufficient_funds"


class AccountClosedError(ConflictError):
    code = "account_closed"


class BalanceLimitError(InvalidRequestError):
    code = "balance_limit_exceeded"


class LedgerInvariantError(Exception):
    """A caller's bug. It rolls the transaction back and is answered with 500."""
