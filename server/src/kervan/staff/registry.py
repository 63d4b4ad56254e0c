"""Finds the console's pages. Each module of `pages/` has a `router` and a `MENU_ITEM`."""

import importlib
import pkgutil
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from types import ModuleType

from kervan.common.text import LocalizedText

PAGES_DIRECTORY = Path(__file__).parent / "pages"


@dataclass(frozen=True, slots=True)
class MenuItem:
    path: str
    title: LocalizedText
    sort_order: int


@cache
def list_page_modules() -> list[ModuleType]:
    names = [module.name for module in pkgutil.iter_modules([str(PAGES_DIRECTORY)])]
    return [importlib.import_module(f"kervan.staff.pages.{name}") for name in names]


def list_menu_items() -> list[MenuItem]:
    items = [module.MENU_ITEM for module in list_page_modules()]
    return sorted(items, key=lambda item: item.sort_order)
