from kervan.common.errors import ConflictError, FailedAttemptError, InvalidRequestError


class GoldOrderStatusError(ConflictError):
    code = "gold_order_status_changed"


class GoldQuantityError(InvalidRequestError):
    code = "gold_quantity_too_large"


class DeliveryCodeInvalidError(FailedAttemptError, InvalidRequestError):
    code = "delivery_code_invalid"
