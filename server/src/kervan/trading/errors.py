from kervan.common.errors import ApiError, ConflictError, InvalidRequestError


class QuoteExpiredError(ApiError):
    status = 410
    code = "quote_expired"


class QuoteUsedError(ConflictError):
    code = "quote_used"


class SameCurrencyError(InvalidRequestError):
    code = "trade_same_currency"


class TradeTooSmallError(InvalidRequestError):
    code = "trade_too_small"


class TradeTooLargeError(InvalidRequestError):
    code = "trade_too_large"
