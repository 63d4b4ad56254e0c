import importlib
import pkgutil
from types import ModuleType


def import_submodules(package_name: str) -> list[ModuleType]:
    package = importlib.import_module(package_name)
    modules = pkgutil.iter_modules(package.__path__, f"{package_name}.")
    return [importlib.import_module(module.name) for module in modules]
