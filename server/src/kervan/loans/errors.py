from kervan.common.errors import ConflictError, InvalidRequestError


class LoanClosedError(ConflictError):
    code = "loan_closed"


class InstallmentCountError(InvalidRequestError):
    code = "installment_count_too_high"


class InstallmentPaidError(ConflictError):
    code = "installment_already_paid"


class RepaymentCurrencyError(InvalidRequestError):
    code = "repayment_requires_try"


class RepaymentPendingError(ConflictError):
    code = "repayment_awaiting_approval"


class RepaymentStatusError(ConflictError):
    code = "repayment_already_processed"


class WithdrawalUnavailableError(ConflictError):
    code = "withdrawal_unavailable"


class CollectionAccountError(ConflictError):
    code = "account_collects_financing"


class CollectionLimitError(ConflictError):
    code = "collection_above_limit"


class LoanNotRepaidError(ConflictError):
    code = "loan_not_repaid"
