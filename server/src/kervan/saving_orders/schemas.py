from datetime import date, datetime
from typing import Annotated, Self

from pydantic import Field, model_validator

from kervan.common.money import ZERO, Amount, Currency, PositiveAmount, PositiveRate, Rate
from kervan.common.schemas import Id, NormalizedLine, Schema
from kervan.saving_orders.models import SavingFrequency, SavingOrderStatus, SavingRunStatus
from kervan.trading.models import FxTradeStatus


class SavingTerms(Schema):
    """Requires exactly one of `amount` (TRY, tax included) and `quantity`."""

    amount: PositiveAmount | None = None
    quantity: PositiveAmount | None = None
    max_price: PositiveRate | None = None
    name: Annotated[NormalizedLine, Field(max_length=40)] = ""
    goal_quantity: PositiveAmount | None = None

    @model_validator(mode="after")
    def require_one_amount(self) -> Self:
        if (self.amount is None) == (self.quantity is None):
            raise ValueError("exactly one of amount and quantity is required")
        return self


class SavingOrderRequest(SavingTerms):
    from_account_id: Id
    to_account_id: Id
    frequency: SavingFrequency
    start_date: date


class SavingSkipRequest(Schema):
    due_date: date


class SavingEstimate(Schema):
    """The estimate for one run at the latest stored rate."""

    price: Rate
    quantity: Amount
    tax: Amount
    # In TRY, tax included.
    total: Amount
    is_above_max_price: bool


class SavingProgress(Schema):
    """The totals of the order's completed trades, except those that staff reversed.

    Later sales from the account do not reduce them.
    """

    quantity: Amount
    # In TRY, tax included.
    cost: Amount
    # `cost` divided by `quantity`. None before the first trade.
    average_cost: Rate | None


NO_PROGRESS = SavingProgress(quantity=ZERO, cost=ZERO, average_cost=None)


class SavingPlan(Schema):
    estimate: SavingEstimate
    # The date of the run that reaches the goal at the latest stored rate. None beyond 50 years.
    estimated_goal_date: date | None
    will_need_approval: bool


class SavingOrderResponse(Schema):
    id: str
    from_account_id: str
    to_account_id: str
    currency: Currency
    amount: Amount | None
    quantity: Amount | None
    max_price: Rate | None
    name: str
    goal_quantity: Amount | None
    frequency: SavingFrequency
    start_date: date
    next_date: date | None
    status: SavingOrderStatus
    created_at: datetime
    progress: SavingProgress = NO_PROGRESS


class SavingRunResponse(Schema):
    id: str
    due_date: date
    status: SavingRunStatus
    error_code: str | None
    trade_id: str | None
    trade_status: FxTradeStatus | None
    # True if a staff correction reversed the trade, whose status remains `completed`.
    is_corrected: bool = False
    price: Rate | None
    quantity: Amount | None
    total: Amount | None


class SavingOrderDetailResponse(SavingOrderResponse):
    # None once the order has ended.
    plan: SavingPlan | None
    # The TRY value of `progress.quantity` at the bank's current buying rate.
    current_value: Amount
    # True if a run is due but the stored rate is stale.
    is_waiting_for_rate: bool
    can_manage: bool
    can_change: bool
    # Ordered by `due_date`, newest first.
    runs: list[SavingRunResponse]
