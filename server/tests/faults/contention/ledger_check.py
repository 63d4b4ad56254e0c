"""Times the daily ledger check after a short history and after one ten times as long."""

import time
from datetime import UTC, datetime
from decimal import Decimal
from statistics import median

from benchmarks import row_copies
from dev.clocks import FrozenClock
from dev.factories import deposit_cash
from kervan.ledger.jobs import check_ledger_daily
from kervan.ledger.verification import find_ledger_violations

CUSTOMER_COPY_COUNT = 100
DAILY_ENTRY_COUNT = 300
ROUND_COUNT = 5
SHORT_HISTORY_DAY_COUNT = 20


async def measure_ledger_check(client):
    services = client.cluster.services
    services.clock = FrozenClock(datetime.now(UTC))
    accounts = [individual.account for individual in client.customers.individuals]
    row_copies.copy_customers(services.engine, CUSTOMER_COPY_COUNT)

    def post_entries(transaction):
        for index in range(DAILY_ENTRY_COUNT):
            deposit_cash(transaction, accounts[index % len(accounts)], Decimal(1))

    def run_day():
        services.run_in_transaction_sync(post_entries)
        services.clock.advance_time(days=1)
        return _measure_milliseconds(check_ledger_daily, services)

    figures, elapsed_day_count = {}, 0
    for day_count in (SHORT_HISTORY_DAY_COUNT, 10 * SHORT_HISTORY_DAY_COUNT):
        durations = [run_day() for _ in range(day_count - elapsed_day_count)]
        elapsed_day_count = day_count
        with services.engine.connect() as connection:
            figures[f"after_{day_count}_days"] = {
                "daily_ms": median(durations[-ROUND_COUNT:]),
                "full_ms": _measure_milliseconds(find_ledger_violations, connection),
            }
    return figures


def _measure_milliseconds(function, argument):
    start_time = time.perf_counter()
    function(argument)
    return round((time.perf_counter() - start_time) * 1000, 1)
