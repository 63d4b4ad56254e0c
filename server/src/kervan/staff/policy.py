"""The console's permission policy. Each router and each approval kind names its roles."""

from collections.abc import Collection

from kervan.common.text import LocalizedText
from kervan.staff.errors import ActionForbiddenError
from kervan.staff.models import StaffRole, StaffUser

# The roles with write access: all but the read-only auditor.
WRITE_ROLES = tuple(role for role in StaffRole if role is not StaffRole.AUDITOR)
ROLE_NAMES = {
    StaffRole.SUPPORT: LocalizedText("Destek", "Support"),
    StaffRole.ONBOARDING: LocalizedText("Müşteri edinimi", "Onboarding"),
    StaffRole.CREDIT: LocalizedText("Tahsis", "Credit"),
    StaffRole.OPERATIONS: LocalizedText("Operasyon", "Operations"),
    StaffRole.AUDITOR: LocalizedText("Denetçi", "Auditor"),
}
ROLE_REQUIRED = LocalizedText(
    "Rolünüz buna izin vermiyor. Erişim için sistem yöneticinize başvurun.",
    "Your role does not allow this. Ask your system administrator for access.",
)


def can_change(user: StaffUser, roles: Collection[StaffRole]) -> bool:
    return user.is_active and any(role in user.roles for role in roles if role in WRITE_ROLES)


def can_read(user: StaffUser, roles: Collection[StaffRole]) -> bool:
    """Return whether `user` has one of `roles` or is an auditor, who can read every page."""
    return can_change(user, roles) or (user.is_active and StaffRole.AUDITOR in user.roles)


def require_access(user: StaffUser, roles: Collection[StaffRole], *, is_change: bool) -> None:
    if not (can_change if is_change else can_read)(user, roles):
        raise ActionForbiddenError(
            f"staff_user_id={user.id} has none of roles={','.join(roles)}", ROLE_REQUIRED
        )
