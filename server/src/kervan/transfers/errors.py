from kervan.common.errors import (
    ConflictError,
    FailedAttemptError,
    InvalidRequestError,
    RateLimitedError,
)


class RecipientNotFoundError(InvalidRequestError):
    code = "recipient_not_found"


class RecipientNameMismatchError(FailedAttemptError, InvalidRequestError):
    code = "recipient_name_mismatch"


class NameCheckLimitError(FailedAttemptError, RateLimitedError):
    """Raised for a name mismatch that exceeds the lookup rate limit."""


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


class EasyAddressNotFoundError(FailedAttemptError, InvalidRequestError):
    code = "easy_address_not_found"


class EasyAddressHolderChangedError(FailedAttemptError, InvalidRequestError):
    code = "easy_address_holder_changed"


class TooManyRecipientsError(ConflictError):
    code = "too_many_recipients"


class QrCodeError(InvalidRequestError):
    """Base class of the errors for a scanned code that cannot be paid."""


class QrCodeExpiredError(QrCodeError):
    code = "qr_code_expired"


class QrCodeUsedError(QrCodeError):
    code = "qr_code_used"


class QrCodeMismatchError(QrCodeError):
    code = "qr_code_mismatch"


class EasyAddressTakenError(ConflictError):
    code = "easy_address_taken"


class DailyTransferLimitError(InvalidRequestError):
    code = "daily_transfer_limit_exceeded"


class LimitCodeRequiredError(InvalidRequestError):
    code = "limit_code_required"
