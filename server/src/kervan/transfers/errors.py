from kervan.common.errors import ConflictError, InvalidRequestError


class RecipientNotFoundError(InvalidRequestError):
    code = "recipient_not_found"


class SameAccountError(InvalidRequestError):
    code = "same_account"


class CurrencyMismatchError(InvalidRequestError):
    code = "currency_mismatch"


class InterbankCurrencyError(InvalidRequestError):
    code = "interbank_requires_try"


class TransferTypeUnavailableError(InvalidRequestError):
    code = "transfer_type_unavailable"


class DraftExpiredError(ConflictError):
    code = "draft_expired"


class DraftChangedError(ConflictError):
    code = "draft_changed"


class TransferStatusError(ConflictError):
    code = "transfer_already_processed"
