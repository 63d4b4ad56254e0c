from kervan.common.errors import ConflictError, InvalidRequestError


class SubscriberNumberError(InvalidRequestError):
    code = "subscriber_number_invalid"


class SubscriberNotFoundError(InvalidRequestError):
    code = "subscriber_not_found"


class BillerAmountError(InvalidRequestError):
    code = "biller_amount_out_of_range"


class BillNotOpenError(ConflictError):
    code = "bill_not_open"


class BillHasPaymentError(ConflictError):
    code = "bill_has_payment"


class BillPaymentStatusError(ConflictError):
    code = "bill_payment_status_changed"


class SubscriptionLimitError(ConflictError):
    code = "bill_subscription_limit_reached"


class AccountPaysBillsError(ConflictError):
    code = "account_pays_bills"
