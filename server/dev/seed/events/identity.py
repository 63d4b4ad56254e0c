"""Seeds sign-in history, read notifications and a customer with an expired temporary password."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from functools import partial

from sqlalchemy import update

from dev import factories
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.models import Customer, User
from kervan.auth.passwords import hash_password_sync, replace_password
from kervan.common.database.transaction import Transaction
from kervan.login.models import SignInEvent, SignInOutcome
from kervan.notifications.models import Notification

TEMPORARY_PASSWORD_AGE = timedelta(hours=37)
UNREAD_PERIOD = timedelta(days=14)
# This address is in a range that RFC 5737 reserves for documentation.
CLIENT_ADDRESS = "203.0.113.24"
SIGN_INS = (
    (timedelta(days=12, hours=3), SignInOutcome.SUCCEEDED),
    (timedelta(days=8, minutes=41), SignInOutcome.SUCCEEDED),
    (timedelta(days=5, hours=2, minutes=1), SignInOutcome.WRONG_PASSWORD),
    (timedelta(days=5, hours=2), SignInOutcome.SUCCEEDED),
    (timedelta(days=1, minutes=17), SignInOutcome.SUCCEEDED),
)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    end_time = context.end_time
    for user in (context.individual.user, *context.company.users.values()):
        for age, outcome in SIGN_INS:
            event = SignInEvent(
                user_id=user.id,
                outcome=outcome,
                client_address=CLIENT_ADDRESS,
                created_at=end_time - age,
            )
            yield context.create_event(event.created_at, Transaction.insert_record, event)
    yield context.create_event(end_time - UNREAD_PERIOD, _mark_notifications_read)
    yield SeedEvent(end_time - TEMPORARY_PASSWORD_AGE, partial(_create_new_customer, context))


def _mark_notifications_read(transaction: Transaction) -> None:
    transaction.execute(update(Notification), read_at=transaction.now, is_push_pending=False)


def _create_new_customer(context: SeedContext) -> None:
    services, login = context.services, context.logins["temporaryPassword"]
    individual = factories.create_individual(services, Decimal(500), "Emre Şahin")
    password_hash = hash_password_sync(services.settings, login["password"])

    def assign_login(transaction: Transaction) -> None:
        transaction.update_record(
            Customer,
            individual.customer,
            customer_number=login["customerNo"],
            national_id=login["nationalId"],
        )
        user = transaction.update_record(
            User,
            individual.user,
            national_id=login["nationalId"],
            phone=login["phone"],
            password_hash=None,
        )
        replace_password(transaction, user, password_hash, is_temporary=True)

    services.run_in_transaction_sync(assign_login)
