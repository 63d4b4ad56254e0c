"""Finds the conventional modules of the domain packages, such as every `router.py`."""

import importlib
import pkgutil
from importlib.util import find_spec
from types import ModuleType


def import_domain_modules(module_name: str) -> list[ModuleType]:
    root = importlib.import_module("kervan")
    packages = [item.name for item in pkgutil.iter_modules(root.__path__, "kervan.") if item.ispkg]
    names = [f"{package}.{module_name}" for package in packages]
    return [importlib.import_module(name) for name in names if find_spec(name)]
