from kervan.common.errors import ConflictError, InvalidRequestError


class SavedNameTakenError(InvalidRequestError):
    code = "saved_name_taken"


class TooManySavedTransactionsError(ConflictError):
    code = "too_many_saved_transactions"
