from dataclasses import dataclass

from fastapi import APIRouter

from kervan.common.text import LocalizedText


@dataclass(frozen=True, slots=True)
class StaffPage:
    """An entry of the console's menu and its routes. `kervan.internal_api` lists every page."""

    title: LocalizedText
    router: APIRouter

    @property
    def path(self) -> str:
        return self.router.prefix
