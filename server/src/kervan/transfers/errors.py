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


class TransferStatusError(ConflictError):
    code = "transfer_already_processed"


class TransferNotCancellableError(ConflictError):
    code = "transfer_not_cancellable"


class PaymentReferenceReusedError(ConflictError):
    code = "payment_reference_reused"


class EasyAddressNotFoundError(InvalidRequestError):
    code = "easy_address_not_found"


class EasyAddressTakenError(ConflictError):
    code = "easy_address_taken"


class DailyTransferLimitError(InvalidRequestError):
    code = "daily_transfer_limit_exceeded"


class LimitCodeRequiredError(InvalidRequestError):
    code = "limit_code_required"
