from kervan.common.errors import ConflictError, InvalidRequestError


class BulkPaymentStatusError(ConflictError):
    code = "bulk_payment_already_processed"


class BulkPaymentExpiredError(ConflictError):
    code = "bulk_payment_expired"


class BulkPaymentInvalidRowsError(InvalidRequestError):
    code = "bulk_payment_has_invalid_rows"


class PaymentDateError(InvalidRequestError):
    code = "bulk_payment_date_invalid"
