"""Seeds one year of activity by calling the product's own services.

Each module in `events/` has `list_events(context)`. The events of all modules run in time order
with the clock set to each event's time, so that every statement has correct running balances.
"""

import json
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from pathlib import Path

from sqlalchemy import URL, select, update

from dev import factories
from dev.clocks import FrozenClock
from dev.discovery import import_submodules
from dev.seed.context import SeedContext, SeedEvent
from dev.seed.core_movements import copy_movements_to_core
from dev.services import DevServices
from dev.store import StandInStore
from kervan.auth.models import Customer, User
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"
HISTORY_LENGTH = timedelta(days=365)


def seed_database(url: URL, store: StandInStore) -> None:
    """Creates the sample customers and their history, unless the database has a customer."""
    end_time = datetime.now(UTC)
    clock = FrozenClock(end_time - HISTORY_LENGTH)
    services = DevServices(url, store, clock)
    if services.run_in_transaction_sync(Transaction.fetch_all, select(Customer).limit(1)):
        return

    logins = json.loads(LOGINS_PATH.read_text("utf-8"))
    context = SeedContext(
        services=services,
        individual=factories.create_individual(services, Decimal(640_000)),
        relative=factories.create_individual(services, Decimal(18_500), "Ayşe Yıldız"),
        company=factories.create_company(services, Decimal(2_400_000), Decimal(10_000)),
        logins=logins,
        start_time=clock.time,
        end_time=end_time,
    )
    events: list[SeedEvent] = [
        event
        for module in import_submodules("dev.seed.events")
        for event in module.list_events(context)
        if event.time <= end_time
    ]
    for event in sorted(events, key=lambda event: event.time):
        clock.time = event.time
        event.action()
    services.run_in_transaction_sync(_assign_logins, context)
    copy_movements_to_core(context)
    services.engine.dispose()


def _assign_logins(transaction: Transaction, context: SeedContext) -> None:
    for individual, name in ((context.individual, "individual"), (context.relative, "relative")):
        login = context.logins[name]
        transaction.execute(
            update(Customer).where(Customer.id == individual.customer.id),
            customer_number=login["customerNo"],
            national_id=login["nationalId"],
        )
        _assign_identity(transaction, individual.user, login)

    company_logins = context.logins["company"]
    transaction.update_record(
        Customer, context.company.customer, customer_number=company_logins["companyNo"]
    )
    for role, user in context.company.users.items():
        _assign_identity(transaction, user, company_logins["users"][role])


def _assign_identity(transaction: Transaction, user: User, login: JsonObject) -> None:
    transaction.update_record(User, user, national_id=login["nationalId"], phone=login["phone"])
