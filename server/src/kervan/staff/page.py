from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass

from fastapi import APIRouter

from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.staff.models import StaffRole, StaffUser


class PageRouter(APIRouter):
    """Built by `create_page_router`."""

    roles: Collection[StaffRole]


@dataclass(frozen=True, slots=True)
class StaffPage:
    """An entry of the console's menu and its routes. `kervan.internal_api` lists every page."""

    title: LocalizedText
    router: PageRouter
    # For actions that need other roles, and for pages below this one. They are matched first.
    other_routers: Sequence[PageRouter] = ()
    # The number beside the menu entry. It also gets the names of the kinds that the user decides.
    count_waiting: Callable[[Transaction, StaffUser, Collection[str]], int] | None = None

    @property
    def path(self) -> str:
        return self.router.prefix
