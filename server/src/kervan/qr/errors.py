from kervan.common.errors import ConflictError, InvalidRequestError
from kervan.transfers.errors import QrCodeError


class QrMalformedError(QrCodeError):
    code = "qr_malformed"


class QrChecksumError(QrCodeError):
    code = "qr_checksum_invalid"


class QrFormatUnsupportedError(QrCodeError):
    code = "qr_format_unsupported"


class QrRefundUnsupportedError(QrCodeError):
    code = "qr_refund_unsupported"


class QrCurrencyUnsupportedError(QrCodeError):
    code = "qr_currency_unsupported"


class QrIbanInvalidError(QrCodeError):
    code = "qr_iban_invalid"


class QrCodeUnknownError(QrCodeError):
    code = "qr_code_unknown"


class QrSessionExpiredError(ConflictError):
    code = "qr_session_expired"


class QrSessionStatusError(ConflictError):
    code = "qr_session_status"


class NoteSizeError(InvalidRequestError):
    code = "atm_note_size"


class DepositUnavailableError(InvalidRequestError):
    code = "atm_deposit_unavailable"
