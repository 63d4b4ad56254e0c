"""The few customers whose accounts all clients contend for."""

from dataclasses import dataclass
from decimal import Decimal

from dev import factories
from dev.staff import create_staff_user
from kervan.auth.sessions import start_session
from kervan.common.crypto import hash_token
from kervan.notifications.models import DevicePlatform, PushDevice
from kervan.staff.sessions import start_staff_session

INDIVIDUAL_COUNT = 4
OPENING_BALANCE = Decimal("5000.00")
PAYROLL_BALANCE = Decimal("900000.00")
# This is below every amount that a client sends, so each transfer of the maker needs approval.
MAKER_LIMIT = Decimal("1.00")


@dataclass
class Customers:
    individuals: list
    company: factories.Company
    employer: factories.Company
    # Session tokens by user id.
    tokens: dict
    # The console sessions of two employees.
    staff_tokens: list


def create_customers(services):
    individuals = [
        factories.create_individual(services, OPENING_BALANCE) for _ in range(INDIVIDUAL_COUNT)
    ]
    company = factories.create_company(services, OPENING_BALANCE, MAKER_LIMIT)
    employer = factories.create_company(services, PAYROLL_BALANCE, MAKER_LIMIT)
    users = [item.user for item in individuals]
    users += [*company.users.values(), *employer.users.values()]
    tokens = {user.id: services.run_in_transaction_sync(start_session, user.id) for user in users}
    for user in users:
        services.run_in_transaction_sync(_register_push_device, user.id)
    staff_tokens = [
        services.run_in_transaction_sync(start_staff_session, create_staff_user(services))
        for _ in range(2)
    ]
    return Customers(individuals, company, employer, tokens, staff_tokens)


def _register_push_device(transaction, user_id):
    device = PushDevice(
        id=hash_token(user_id), user_id=user_id, platform=DevicePlatform.IOS, device_token=user_id
    )
    transaction.insert_record(device)
