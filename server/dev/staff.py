"""Builds staff users for the seed, the /dev routes and the tests."""

from functools import cache

from dev.factories import generate_phone
from kervan.auth.passwords import hash_password_sync
from kervan.common.crypto import generate_digits
from kervan.common.services import Services
from kervan.staff import users
from kervan.staff.models import StaffUser

STAFF_NAME = "Deniz Aksoy"
STAFF_PASSWORD = "kervan-console-2027!"


def create_staff_user(services: Services, profile: users.StaffProfile | None = None) -> StaffUser:
    profile = profile or users.StaffProfile(
        username=f"agent{generate_digits(8)}", name=STAFF_NAME, phone=generate_phone()
    )
    return services.run_in_transaction_sync(
        users.create_staff_user, profile, _get_password_hash(services)
    )


@cache
def _get_password_hash(services: Services) -> str:
    return hash_password_sync(services.settings, STAFF_PASSWORD)
