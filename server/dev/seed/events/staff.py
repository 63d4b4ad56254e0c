from collections.abc import Iterator

from dev.seed.context import SeedContext, SeedEvent
from dev.staff import STAFF_NAME, create_staff_user
from kervan.staff.users import StaffProfile


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    login = context.logins["staff"]
    profile = StaffProfile(username=login["username"], name=STAFF_NAME, phone=login["phone"])
    yield SeedEvent(context.start_time, lambda: create_staff_user(context.services, profile))
