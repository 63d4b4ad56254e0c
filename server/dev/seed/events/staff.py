from collections.abc import Iterator
from functools import partial

from dev.seed.context import SeedContext, SeedEvent
from dev.staff import SECOND_STAFF_NAME, STAFF_NAME, create_staff_user
from kervan.staff.users import StaffProfile

NAMES_BY_LOGIN = {"staff": STAFF_NAME, "secondStaff": SECOND_STAFF_NAME}


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    for key, name in NAMES_BY_LOGIN.items():
        login = context.logins[key]
        profile = StaffProfile(username=login["username"], name=name, phone=login["phone"])
        yield SeedEvent(context.start_time, partial(create_staff_user, context.services, profile))
