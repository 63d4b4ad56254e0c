from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass

from fastapi import APIRouter

from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.staff.models import StaffRole, StaffUser


class PageRouter(APIRouter):
    """A router with the roles that may use it. Create one with `create_page_router`."""

    roles: Collection[StaffRole]


@dataclass(frozen=True, slots=True)
class StaffPage:
    """An entry of the console's menu and its routes. `kervan.internal_api` lists every page."""

    title: LocalizedText
    router: PageRouter
    # The routers of sub-pages and of actions that need other roles. They are matched before
    # `router`.
    other_routers: Sequence[PageRouter] = ()
    # Returns the count for the menu entry. Its third argument is the names of the approval kinds
    # that the user can decide.
    count_pending: Callable[[Transaction, StaffUser, Collection[str]], int] | None = None

    @property
    def path(self) -> str:
        return self.router.prefix
