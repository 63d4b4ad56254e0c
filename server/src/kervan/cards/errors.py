from kervan.common.errors import ConflictError, FailedAttemptError, InvalidRequestError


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


class CardClosedError(ConflictError):
    code = "card_closed"


class CardNotActivatedError(ConflictError):
    code = "card_not_activated"


class CardExpiredError(ConflictError):
    code = "card_expired"


class CardSuspendedError(ConflictError):
    code = "card_suspended"


class CardPaymentOverdueError(ConflictError):
    code = "card_payment_overdue"


class SpendingLimitExceededError(InvalidRequestError):
    code = "card_spending_limit_exceeded"


class MerchantNotPermittedError(InvalidRequestError):
    code = "merchant_not_permitted"


class CardFeatureUnavailableError(ConflictError):
    code = "card_feature_unavailable"


class NotEnoughPointsError(InvalidRequestError):
    code = "not_enough_points"


class NoCreditBalanceError(ConflictError):
    code = "no_credit_balance"


class CardNotSettledError(ConflictError):
    code = "card_not_settled"


class WrongCardDigitsError(FailedAttemptError, InvalidRequestError):
    code = "wrong_card_digits"


class CardAlreadyExistsError(ConflictError):
    code = "card_already_exists"


class VirtualCardCountError(ConflictError):
    code = "too_many_virtual_cards"


class CardApplicationPendingError(ConflictError):
    code = "card_application_pending"


class CardApplicationClosedError(ConflictError):
    code = "card_application_closed"


class LimitAboveIncomeError(InvalidRequestError):
    code = "card_limit_above_income"


class LimitNotHigherError(InvalidRequestError):
    code = "card_limit_not_higher"


class LimitOutOfRangeError(InvalidRequestError):
    code = "card_limit_out_of_range"


class NotDisputableError(ConflictError):
    code = "purchase_not_disputable"


class CardOfAnotherUserError(ConflictError):
    code = "card_of_another_user"
