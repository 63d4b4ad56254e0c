from kervan.common.errors import ConflictError, InvalidRequestError


class CardFrozenError(ConflictError):
    code = "card_frozen"


class WeakPinError(InvalidRequestError):
    code = "weak_pin"


class PaymentExceedsDebtError(InvalidRequestError):
    code = "payment_exceeds_debt"


class DebtPaymentClosedError(ConflictError):
    """The draft has expired or is already paid."""

    code = "debt_payment_closed"


class RefundExceedsPurchaseError(InvalidRequestError):
    code = "refund_exceeds_purchase"
