"""Copies the seeded ledger movements to the core service's stand-in, so that both reconcile."""

from datetime import timedelta

from dev.clocks import FrozenClock
from dev.gateways.movements import MovementStandIn
from dev.seed.context import SeedContext
from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.reconciliation.ledger_movements import list_ledger_movements


def copy_movements_to_core(context: SeedContext) -> None:
    services, day = context.services, get_local_date(context.start_time)
    while day <= get_local_date(context.end_time):
        core = MovementStandIn(services.store, FrozenClock(get_start_of_day(day)))
        for item in services.run_in_transaction_sync(list_ledger_movements, day):
            core.record_movement(item.reference, item.channel, item.amount, item.currency)
        day += timedelta(days=1)
