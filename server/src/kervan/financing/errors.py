from kervan.common.errors import ConflictError, InvalidRequestError


class AmountTooLowError(InvalidRequestError):
    code = "financing_amount_too_low"


class AmountAbovePriceError(InvalidRequestError):
    code = "financing_amount_above_price"


class AmountAboveShareError(InvalidRequestError):
    code = "financing_amount_above_share"


class PriceTooHighError(InvalidRequestError):
    code = "financing_price_too_high"


class TermTooLongError(InvalidRequestError):
    code = "financing_term_too_long"


class SellerAccountError(InvalidRequestError):
    code = "seller_account_unusable"


class SellerIsApplicantError(InvalidRequestError):
    code = "seller_is_applicant"


class TooManyApplicationsError(ConflictError):
    code = "too_many_financing_applications"


class ArrearsError(ConflictError):
    code = "financing_in_arrears"


class ApplicationStatusError(ConflictError):
    code = "financing_already_processed"


class OfferExpiredError(ConflictError):
    code = "financing_offer_expired"


class DocumentUnreadableError(InvalidRequestError):
    code = "financing_document_unreadable"


class DocumentTooLargeError(InvalidRequestError):
    code = "financing_document_too_large"


class TooManyDocumentsError(ConflictError):
    code = "too_many_financing_documents"
