from kervan.common.errors import ConflictError, InvalidRequestError


class SavingDateError(InvalidRequestError):
    code = "saving_date_invalid"


class SavingGoalReachedError(InvalidRequestError):
    code = "saving_goal_reached"


class SavingOrderChangedError(ConflictError):
    code = "saving_order_changed"


class TooManySavingOrdersError(ConflictError):
    code = "too_many_saving_orders"
