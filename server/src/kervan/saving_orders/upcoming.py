from datetime import date
from itertools import count, takewhile

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind
from kervan.rates.current import get_current_rates
from kervan.saving_orders import estimates
from kervan.saving_orders.models import SavingOrder
from kervan.saving_orders.queries import fetch_active_orders
from kervan.scheduled_transfers.recurrence import is_overdue


def list_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> list[UpcomingPayment]:
    """Returns the runs due by `end_date`, omitting those after the goal is expected to be reached.

    A fixed `quantity` is priced at the latest stored rate.
    """
    orders = fetch_active_orders(transaction, actor)
    if not orders:
        return []
    rates = get_current_rates(transaction)
    payments = []
    for order in orders:
        rate = rates[order.currency]
        run_quantity = estimates.estimate_run(transaction.settings, order, rate).quantity
        run_count = estimates.count_runs_to_goal(order, order.saved_quantity, run_quantity)
        payments += [
            UpcomingPayment(
                kind=UpcomingPaymentKind.SAVING_ORDER,
                subject_id=order.id,
                counterparty=estimates.format_counterparty(order),
                due_date=due_date,
                amount=estimates.estimate_debit(transaction.settings, order, rate),
                currency=Currency.TRY,
                account_id=order.from_account_id,
                is_automatic=True,
            )
            for due_date in _list_payable_dates(transaction, order, end_date)[:run_count]
        ]
    return payments


def _list_payable_dates(transaction: Transaction, order: SavingOrder, end_date: date) -> list[date]:
    dates = (estimates.get_run_date(order, index) for index in count(order.run_count))
    due_dates = takewhile(lambda due_date: due_date <= end_date, dates)
    return [due_date for due_date in due_dates if not is_overdue(due_date, transaction.now)]
