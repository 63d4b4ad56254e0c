"""Creates and manages saving orders. As with a trade, no one-time code is needed."""

from datetime import date, timedelta

from sqlalchemy import bindparam, func, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import AccountAccess, get_payment_access
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.money import MINOR_UNIT, ZERO, Currency
from kervan.ledger.accounts import lock_accounts
from kervan.payment_controls.approval_requests import require_eligible_approvers
from kervan.rates.current import get_current_rates
from kervan.rates.errors import RatesUnavailableError
from kervan.saving_orders import errors, queries
from kervan.saving_orders.estimates import format_counterparty
from kervan.saving_orders.models import SavingOrder, SavingOrderStatus, SavingRunStatus
from kervan.saving_orders.progress import is_goal_reached
from kervan.saving_orders.runs import end_order, record_run
from kervan.saving_orders.schemas import (
    SavingOrderDetailResponse,
    SavingOrderRequest,
    SavingPlan,
    SavingTerms,
)
from kervan.trading import pricing
from kervan.trading.errors import TradeTooLargeError, TradeTooSmallError
from kervan.trading.quotes import MAX_LEG_AMOUNT, get_tax_rate, get_trade_accounts

MAX_START_DELAY = timedelta(days=366)

COUNT_ACTIVE_ORDERS = select(func.count()).where(
    SavingOrder.customer_id == bindparam("customer_id"),
    SavingOrder.status == SavingOrderStatus.ACTIVE,
)


def preview_order(
    transaction: Transaction, actor: Actor, request: SavingOrderRequest
) -> SavingPlan:
    order, _ = _build_order(transaction, actor, request)
    return _validate_terms(transaction, actor, order)


def create_order(
    transaction: Transaction, actor: Actor, request: SavingOrderRequest
) -> SavingOrderDetailResponse:
    """Creates an order. Funds are checked at each run, not here."""
    # This checks access before locking. `_build_order` checks again under the lock, which prevents
    # either account from being closed concurrently.
    get_trade_accounts(transaction, actor, request.from_account_id, request.to_account_id)
    lock_accounts(transaction, [request.from_account_id, request.to_account_id])
    order, access = _build_order(transaction, actor, request)
    _validate_terms(transaction, actor, order)
    _record_order_action(transaction, actor, "created", transaction.insert_record(order))
    return queries.build_order_response(transaction, actor, access, order)


def change_order(
    transaction: Transaction, actor: Actor, order_id: str, terms: SavingTerms
) -> SavingOrderDetailResponse:
    """Replaces the order's terms. Only its maker may, because each run uses the maker's limits."""
    order, _ = queries.lock_order(transaction, actor, order_id)
    if order.maker_id != actor.user_id:
        raise ForbiddenError(f"user_id={actor.user_id} is not the maker of order_id={order_id}")
    access = get_payment_access(transaction, actor, order.from_account_id)
    _require_active(order)
    order = transaction.update_record(SavingOrder, order, **dict(terms))
    _validate_terms(transaction, actor, order)
    if is_goal_reached(order):
        raise errors.SavingGoalReachedError(
            f"goal_quantity={order.goal_quantity} is already saved", field="goalQuantity"
        )
    _record_order_action(transaction, actor, "changed", order)
    return queries.build_order_response(transaction, actor, access, order)


def skip_run(
    transaction: Transaction, actor: Actor, order_id: str, due_date: date
) -> SavingOrderDetailResponse:
    order, access = _lock_manageable_order(transaction, actor, order_id)
    if order.next_date != due_date:
        raise errors.SavingOrderChangedError(f"due_date={due_date} is not the next run's date")
    order = record_run(transaction, order, SavingRunStatus.SKIPPED)
    _record_order_action(transaction, actor, "skipped", order)
    return queries.build_order_response(transaction, actor, access, order)


def cancel_order(
    transaction: Transaction, actor: Actor, order_id: str
) -> SavingOrderDetailResponse:
    """Cancels an active order. Idempotent."""
    order, access = _lock_manageable_order(transaction, actor, order_id)
    if order.status is not SavingOrderStatus.CANCELLED:
        _require_active(order)
        order = end_order(transaction, order, SavingOrderStatus.CANCELLED)
        _record_order_action(transaction, actor, "cancelled", order)
    return queries.build_order_response(transaction, actor, access, order)


def _build_order(
    transaction: Transaction, actor: Actor, request: SavingOrderRequest
) -> tuple[SavingOrder, AccountAccess]:
    access, target = get_trade_accounts(
        transaction, actor, request.from_account_id, request.to_account_id
    )
    if access.account.currency is not Currency.TRY:
        raise AccountNotUsableError(f"from_account_id={access.account.id} is not in TRY")
    today = get_local_date(transaction.now)
    if not today < request.start_date <= today + MAX_START_DELAY:
        raise errors.SavingDateError(
            f"start_date={request.start_date} must be within the year after {today}",
            field="startDate",
        )
    count = transaction.execute(COUNT_ACTIVE_ORDERS, customer_id=actor.customer_id).scalar_one()
    if count >= transaction.settings.max_saving_order_count:
        raise errors.TooManySavingOrdersError(
            f"customer_id={actor.customer_id} already has active_count={count}"
        )
    order = SavingOrder(
        **dict(request),
        customer_id=actor.customer_id,
        maker_id=actor.user_id,
        currency=target.currency,
        next_date=request.start_date,
        created_at=transaction.now,
    )
    return order, access


def _validate_terms(transaction: Transaction, actor: Actor, order: SavingOrder) -> SavingPlan:
    """Returns the plan with zero progress. Raises if a run at the latest stored rate would fail."""
    rate = get_current_rates(transaction).get(order.currency)
    if rate is None:
        raise RatesUnavailableError(f"no rate is known for currency={order.currency}")
    plan = queries.build_plan(transaction, actor, order, rate, ZERO)
    estimate = plan.estimate
    field = "quantity" if order.amount is None else "amount"
    if not estimate.quantity:
        tax_rate = get_tax_rate(transaction.settings, Currency.TRY, order.currency)
        unit_cost = pricing.calculate_cost(MINOR_UNIT, rate.sell)
        minimum = pricing.calculate_cost(unit_cost, 1 + tax_rate)
        raise TradeTooSmallError(
            f"amount={order.amount} is below minimum={minimum}",
            field=field,
            values={"minimum": str(minimum), "currency": Currency.TRY},
        )
    if estimate.total >= MAX_LEG_AMOUNT:
        raise TradeTooLargeError(f"{field} costs {MAX_LEG_AMOUNT} or more", field=field)
    if plan.will_need_approval:
        amount = estimate.total - estimate.tax
        require_eligible_approvers(transaction, actor, order.from_account_id, amount)
    return plan


def _require_active(order: SavingOrder) -> None:
    if order.status is not SavingOrderStatus.ACTIVE:
        raise errors.SavingOrderChangedError(f"order_id={order.id} has status={order.status}")


def _lock_manageable_order(
    transaction: Transaction, actor: Actor, order_id: str
) -> tuple[SavingOrder, AccountAccess]:
    order, access = queries.lock_order(transaction, actor, order_id)
    if not queries.can_manage_order(actor, access, order):
        raise ForbiddenError(f"user_id={actor.user_id} cannot manage order_id={order_id}")
    return order, access


def _record_order_action(
    transaction: Transaction, actor: Actor, verb: str, order: SavingOrder
) -> None:
    record_user_action(
        transaction,
        actor,
        f"saving_order.{verb}",
        order.id,
        amount=str(order.amount or order.quantity),
        currency=Currency.TRY if order.amount else order.currency,
        counterparty=format_counterparty(order),
    )
