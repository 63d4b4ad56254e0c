"""Builds staff users for the seed, the /dev routes and the tests."""

from collections.abc import Sequence
from functools import cache

from dev.factories import generate_phone
from kervan.auth.passwords import hash_password_sync
from kervan.common.crypto import generate_digits
from kervan.common.services import Services
from kervan.staff import users
from kervan.staff.models import StaffRole, StaffUser

STAFF_NAME = "Deniz Aksoy"
SECOND_STAFF_NAME = "Kerem Yalçın"
STAFF_PASSWORD = "kervan-console-2027!"


def build_staff_profile(
    roles: Sequence[StaffRole] = (), name: str = STAFF_NAME
) -> users.StaffProfile:
    """Builds a profile with a random username and `roles`, or every role if `roles` is empty."""
    return users.StaffProfile(
        username=f"agent{generate_digits(8)}",
        name=name,
        phone=generate_phone(),
        roles=list(roles or StaffRole),
    )


def create_staff_user(services: Services, profile: users.StaffProfile | None = None) -> StaffUser:
    return services.run_in_transaction_sync(
        users.create_staff_user, profile or build_staff_profile(), _get_password_hash(services)
    )


@cache
def _get_password_hash(services: Services) -> str:
    return hash_password_sync(services.settings, STAFF_PASSWORD)
