from kervan.common.errors import ConflictError, InvalidRequestError


class InsufficientFundsError(InvalidRequestError):
    code = "insufficient_funds"


class AccountClosedError(ConflictError):
    code = "account_closed"


class BalanceLimitError(InvalidRequestError):
    code = "balance_limit_exceeded"


class LedgerInvariantError(Exception):
    """Signals a bug in the calling code. The transaction rolls back and the API returns 500."""
