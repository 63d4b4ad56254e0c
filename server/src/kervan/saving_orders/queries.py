"""Reads the saving orders that are paid from the accounts that a user can see."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import Select, bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.policy import (
    AccountAccess,
    Capability,
    get_account_access,
    has_capability,
    list_account_access,
)
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import round_amount
from kervan.common.schemas import Page
from kervan.ledger.corrections import fetch_corrected_subject_ids
from kervan.payment_controls.automatic_payments import get_latest_due_date
from kervan.payment_controls.limits import always_exceeds_limit
from kervan.rates.current import get_current_rates
from kervan.rates.models import CurrentRate
from kervan.rates.prices import is_rate_stale
from kervan.saving_orders.estimates import (
    count_runs_to_goal,
    estimate_run,
    get_run_date,
    round_max_price,
)
from kervan.saving_orders.models import SavingOrder, SavingOrderStatus, SavingRun
from kervan.saving_orders.progress import build_progress
from kervan.saving_orders.schemas import (
    SavingOrderDetailResponse,
    SavingOrderResponse,
    SavingPlan,
    SavingRunResponse,
)
from kervan.trading.models import FxTrade

LISTED_RUN_COUNT = 24

SELECT_LATEST_RUNS = (
    select(
        SavingRun,
        FxTrade.status.label("trade_status"),
        FxTrade.id.in_(bindparam("corrected_ids", expanding=True)).is_(True).label("is_corrected"),
        FxTrade.sell.label("price"),
        FxTrade.to_amount.label("quantity"),
        (FxTrade.from_amount + FxTrade.tax).label("total"),
    )
    .outerjoin(FxTrade)
    .with_hint(SavingRun, "FORCE INDEX (uq_saving_runs_order_id_due_date)")
    .where(SavingRun.order_id == bindparam("order_id"))
    .order_by(SavingRun.due_date.desc())
    .limit(LISTED_RUN_COUNT)
)


def list_active_orders(transaction: Transaction, actor: Actor) -> Page[SavingOrderResponse]:
    """Returns all active orders by `next_date`. Their count is capped, so there is one page."""
    orders = fetch_active_orders(transaction, actor)
    return Page[SavingOrderResponse](items=[_build_summary(order) for order in orders])


def list_ended_orders(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[SavingOrderResponse]:
    statement = _select_visible_orders(transaction, actor).where(
        SavingOrder.status != SavingOrderStatus.ACTIVE
    )
    orders, next_cursor = fetch_page(
        transaction, SavingOrder, statement, page, "ix_saving_orders_customer_id_id"
    )
    items = [_build_summary(order) for order in orders]
    return Page[SavingOrderResponse](items=items, next_cursor=next_cursor)


def get_order(transaction: Transaction, actor: Actor, order_id: str) -> SavingOrderDetailResponse:
    order, access = lock_order(transaction, actor, order_id)
    return build_order_response(transaction, actor, access, order)


def fetch_active_orders(transaction: Transaction, actor: Actor) -> Sequence[SavingOrder]:
    return transaction.fetch_all(
        _select_visible_orders(transaction, actor)
        .where(SavingOrder.status == SavingOrderStatus.ACTIVE)
        .order_by(SavingOrder.next_date, SavingOrder.id)
    )


def lock_order(
    transaction: Transaction, actor: Actor, order_id: str
) -> tuple[SavingOrder, AccountAccess]:
    order = transaction.get_record(SavingOrder, order_id, lock=True)
    if order.customer_id != actor.customer_id:
        raise NotFoundError("SavingOrder", order_id)
    return order, get_account_access(transaction, actor, order.from_account_id)


def can_manage_order(actor: Actor, access: AccountAccess, order: SavingOrder) -> bool:
    is_maker = order.maker_id == actor.user_id and has_capability(actor, Capability.PAY)
    return is_maker or access.can_approve


def build_plan(
    transaction: Transaction,
    actor: Actor,
    order: SavingOrder,
    rate: CurrentRate,
    saved_quantity: Decimal,
) -> SavingPlan:
    estimate = estimate_run(transaction.settings, order, rate)
    run_count = count_runs_to_goal(order, saved_quantity, estimate.quantity)
    goal_date = get_run_date(order, order.run_count + run_count - 1) if run_count else None
    return SavingPlan(
        estimate=estimate,
        estimated_goal_date=goal_date,
        will_need_approval=order.maker_id == actor.user_id
        and always_exceeds_limit(
            transaction, actor, order.from_account_id, estimate.total - estimate.tax
        ),
    )


def build_order_response(
    transaction: Transaction, actor: Actor, access: AccountAccess, order: SavingOrder
) -> SavingOrderDetailResponse:
    saved_quantity = order.saved_quantity
    rate = get_current_rates(transaction)[order.currency]
    is_active = order.status is SavingOrderStatus.ACTIVE
    latest_due_date = get_latest_due_date(transaction.settings, transaction.now)
    is_due = order.next_date is not None and order.next_date <= latest_due_date
    corrected_ids = fetch_corrected_subject_ids(transaction, [order.from_account_id])
    runs = transaction.execute(SELECT_LATEST_RUNS, order_id=order.id, corrected_ids=corrected_ids)
    return SavingOrderDetailResponse(
        **dict(_build_summary(order)),
        plan=build_plan(transaction, actor, order, rate, saved_quantity) if is_active else None,
        current_value=round_amount(saved_quantity * rate.buy),
        is_waiting_for_rate=is_due and is_rate_stale(transaction, rate.quoted_at),
        can_manage=is_active and can_manage_order(actor, access, order),
        can_change=is_active and order.maker_id == actor.user_id and access.can_initiate,
        runs=[SavingRunResponse.model_validate(run) for run in runs],
    )


def _select_visible_orders(transaction: Transaction, actor: Actor) -> Select[SavingOrder]:
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    return select(SavingOrder).where(
        SavingOrder.customer_id == actor.customer_id, SavingOrder.from_account_id.in_(account_ids)
    )


def _build_summary(order: SavingOrder) -> SavingOrderResponse:
    summary = SavingOrderResponse.model_validate(order)
    return summary.model_copy(
        update={"max_price": round_max_price(order), "progress": build_progress(order)}
    )
