"""Each module's ROLE_CASES maps `METHOD path` to the roles that may send the request."""

from importlib import import_module
from pkgutil import iter_modules

from kervan.staff.models import StaffRole

SUPPORT, ONBOARDING, CREDIT, OPERATIONS, AUDITOR = ({role} for role in StaffRole)
WRITERS = SUPPORT | ONBOARDING | CREDIT | OPERATIONS
EVERYONE = WRITERS | AUDITOR


def load_role_cases():
    modules = [import_module(f"{__name__}.{item.name}") for item in iter_modules(__path__)]
    return {route: roles for module in modules for route, roles in module.ROLE_CASES.items()}
