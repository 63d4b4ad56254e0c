from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from dev.gateways.rates import simulate_rates
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.money import Currency
from kervan.rates.current import store_current_rates
from kervan.rates.prices import round_feed_rate
from kervan.saving_orders.models import SavingFrequency
from kervan.saving_orders.runs import execute_due_runs
from kervan.saving_orders.schemas import SavingOrderRequest
from kervan.saving_orders.service import create_order

PAST_RUN_COUNT = 7


def start_order(transaction: Transaction, user: User, request: SavingOrderRequest) -> None:
    create_order(transaction, load_actor(transaction, user.id), request)


def execute_runs(transaction: Transaction, account_id: str) -> None:
    rates = [round_feed_rate(rate) for rate in simulate_rates(transaction.now)]
    store_current_rates(transaction, rates)
    execute_due_runs(transaction, account_id, get_local_date(transaction.now), FailedRecords())


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    run_times = list(context.list_monthly_times(day=18, hour=9))[-PAST_RUN_COUNT:]
    individual, company = context.individual, context.company
    gold_request = SavingOrderRequest(
        from_account_id=individual.account.id,
        to_account_id=individual.accounts[Currency.XAU].id,
        amount=Decimal(5000),
        max_price=Decimal(9000),
        name="Umre",
        goal_quantity=Decimal(15),
        frequency=SavingFrequency.MONTHLY,
        start_date=get_local_date(run_times[0]),
    )
    euro_request = SavingOrderRequest(
        from_account_id=company.account.id,
        to_account_id=company.accounts[Currency.EUR].id,
        quantity=Decimal(150),
        name="Fuar bütçesi",
        goal_quantity=Decimal(2400),
        frequency=SavingFrequency.MONTHLY,
        start_date=get_local_date(run_times[0]),
    )
    creation_time = run_times[0] - timedelta(days=4, hours=13)
    for user, request in [
        (individual.user, gold_request),
        (company.users[Role.ADMIN], euro_request),
    ]:
        yield context.create_event(creation_time, start_order, user, request)
        for run_time in run_times:
            yield context.create_event(run_time, execute_runs, request.from_account_id)
