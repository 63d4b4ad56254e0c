"""Executes the due runs of saving orders. A run and the new `next_date` commit together.

Gateways are never called inside a transaction, so a run uses the rate that `refresh_rates` last
stored, with the same maximum age as a quote in the app.
"""

from datetime import date

from sqlalchemy import Select, select

from kervan.auth.actor import load_actor
from kervan.auth.policy import get_payment_access
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.references import derive_reference
from kervan.gateways.rates import FeedRate
from kervan.payment_controls.automatic_payments import AutomaticPayments
from kervan.rates.current import get_current_rates
from kervan.rates.models import CurrentRate
from kervan.rates.prices import is_rate_stale
from kervan.saving_orders import notices
from kervan.saving_orders.estimates import calculate_budget, get_run_date, round_max_price
from kervan.saving_orders.models import SavingOrder, SavingOrderStatus, SavingRun, SavingRunStatus
from kervan.saving_orders.progress import add_completed_trade, is_goal_reached
from kervan.scheduled_transfers.recurrence import is_overdue
from kervan.scheduled_transfers.runs import OVERDUE_ERROR_CODE
from kervan.trading.models import FxTrade, FxTradeStatus
from kervan.trading.quotes import build_quote
from kervan.trading.schemas import FxTradeRequest, QuoteRequest
from kervan.trading.service import submit_trade

PRICE_ERROR_CODE = "price_above_maximum"


def select_due_account_ids(latest_due_date: date) -> Select[str]:
    return _select_due_orders(latest_due_date).with_only_columns(SavingOrder.from_account_id)


def execute_due_runs(
    transaction: Transaction, account_id: str, latest_due_date: date, failures: FailedRecords
) -> None:
    """Executes the account's due runs. An order with a stale rate stays due and blocks no other."""
    lock_due_orders = (
        _select_due_orders(latest_due_date)
        .where(SavingOrder.from_account_id == account_id, SavingOrder.id.not_in(failures.ids))
        .with_for_update()
    )
    orders = []
    for order in transaction.fetch_all(lock_due_orders):
        with failures.track_error(order.id):
            # A trade that was approved after its run may have reached the goal.
            if not _complete_if_goal_reached(transaction, order):
                orders.append(_skip_overdue_runs(transaction, order))
    for order in sorted(orders, key=lambda order: (_get_due_date(order), order.id)):
        rate = get_current_rates(transaction)[order.currency]
        is_due = _get_due_date(order) <= latest_due_date
        if is_due and not is_rate_stale(transaction, rate.quoted_at):
            with failures.track_error(order.id):
                _execute_run(transaction, order, rate)


SAVING_ORDERS = AutomaticPayments(select_due_account_ids, execute_due_runs)


def record_run(
    transaction: Transaction,
    order: SavingOrder,
    status: SavingRunStatus,
    *,
    trade_id: str | None = None,
    error_code: str | None = None,
) -> SavingOrder:
    """Stores the result of the next run, and returns `order` with `next_date` advanced."""
    run = SavingRun(
        order_id=order.id,
        due_date=_get_due_date(order),
        status=status,
        trade_id=trade_id,
        error_code=error_code,
        created_at=transaction.now,
    )
    transaction.insert_record(run)
    run_count = order.run_count + 1
    return transaction.update_record(
        SavingOrder, order, run_count=run_count, next_date=get_run_date(order, run_count)
    )


def end_order(
    transaction: Transaction, order: SavingOrder, status: SavingOrderStatus
) -> SavingOrder:
    return transaction.update_record(SavingOrder, order, status=status, next_date=None)


def _select_due_orders(latest_due_date: date) -> Select[SavingOrder]:
    return select(SavingOrder).where(
        SavingOrder.status == SavingOrderStatus.ACTIVE, SavingOrder.next_date <= latest_due_date
    )


def _get_due_date(order: SavingOrder) -> date:
    if order.next_date is None:
        raise ValueError(f"order_id={order.id} has ended")
    return order.next_date


def _complete_if_goal_reached(transaction: Transaction, order: SavingOrder) -> bool:
    if order.goal_quantity is None or not is_goal_reached(order):
        return False
    end_order(transaction, order, SavingOrderStatus.COMPLETED)
    notices.notify_goal_reached(transaction, order, order.goal_quantity)
    return True


def _skip_overdue_runs(transaction: Transaction, order: SavingOrder) -> SavingOrder:
    """Records each overdue run as skipped, and sends one notification for all of them."""
    first_date, first_index = _get_due_date(order), order.run_count
    while is_overdue(_get_due_date(order), transaction.now):
        order = record_run(
            transaction, order, SavingRunStatus.SKIPPED, error_code=OVERDUE_ERROR_CODE
        )
    if order.run_count > first_index:
        notices.notify_runs_overdue(transaction, order, first_date, order.run_count - first_index)
    return order


def _execute_run(transaction: Transaction, order: SavingOrder, rate: CurrentRate) -> None:
    max_price = round_max_price(order)
    if max_price is not None and rate.sell > max_price:
        record_run(transaction, order, SavingRunStatus.SKIPPED, error_code=PRICE_ERROR_CODE)
        notices.notify_price_too_high(transaction, order, rate.sell, max_price)
        return
    try:
        with roll_back_on_api_error(transaction):
            trade = _submit_trade(transaction, order, rate)
    except ApiError as error:
        record_run(transaction, order, SavingRunStatus.FAILED, error_code=error.code)
        notices.notify_run_failed(transaction, order, error.code)
        return
    order = record_run(transaction, order, SavingRunStatus.SUBMITTED, trade_id=trade.id)
    if trade.status is FxTradeStatus.COMPLETED:
        order = add_completed_trade(transaction, order, trade)
        notices.notify_purchase_completed(transaction, order, trade)
        _complete_if_goal_reached(transaction, order)


def _submit_trade(transaction: Transaction, order: SavingOrder, rate: CurrentRate) -> FxTrade:
    """Submits the trade as the order's maker, with that user's permissions and limits."""
    maker = load_actor(transaction, order.maker_id)
    source = get_payment_access(transaction, maker, order.from_account_id).account
    request = QuoteRequest(
        from_account_id=order.from_account_id,
        to_account_id=order.to_account_id,
        from_amount=calculate_budget(transaction.settings, order),
        to_amount=order.quantity,
    )
    feed_rate = FeedRate.model_validate(rate, from_attributes=True)
    quote = build_quote(transaction, maker, request, source, order.currency, [feed_rate])
    quote.reference = derive_reference(_get_due_date(order), order.id)
    transaction.insert_record(quote)
    submit_trade(transaction, maker, FxTradeRequest(quote_id=quote.id))
    return transaction.get_record(FxTrade, quote.id)
