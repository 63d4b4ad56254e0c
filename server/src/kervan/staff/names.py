from collections.abc import Collection

from sqlalchemy import select

from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.staff.models import StaffUser


def get_actor_names(
    transaction: Transaction, actor_ids: Collection[str | None]
) -> dict[str | None, str]:
    """Return the names of the users and staff users among `actor_ids`, by id."""
    users = select(User.id, User.name).where(User.id.in_(actor_ids))
    staff_users = select(StaffUser.id, StaffUser.name).where(StaffUser.id.in_(actor_ids))
    return {row.id: row.name for row in transaction.execute(users.union_all(staff_users))}
