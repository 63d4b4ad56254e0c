"""Access blocks, which deny sign-in and password reset. `blocking.py` adds and removes them."""

from collections.abc import Collection, Sequence
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint, select
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity, TextColumn
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError


class BlockOrigin(StrEnum):
    STAFF = "staff"
    CUSTOMER = "customer"


class AccessBlock(Entity, kw_only=True):
    """One row per user and origin, so removing a staff block keeps the customer's own block."""

    __tablename__ = "access_blocks"
    __table_args__ = (UniqueConstraint("user_id", "origin"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    origin: Mapped[BlockOrigin]
    # The id of the user or staff user who created the block.
    actor_id: Mapped[str]
    reason: Mapped[TextColumn]
    created_at: Mapped[datetime]


class AccessBlockedError(ForbiddenError):
    code = "access_blocked"


class AccessClosedError(ForbiddenError):
    code = "access_closed"


def list_access_blocks(
    transaction: Transaction, user_ids: Collection[str]
) -> Sequence[AccessBlock]:
    return transaction.fetch_all(select(AccessBlock).where(AccessBlock.user_id.in_(user_ids)))


def find_access_block(
    transaction: Transaction, user_id: str, origin: BlockOrigin
) -> AccessBlock | None:
    blocks = list_access_blocks(transaction, [user_id])
    return next((block for block in blocks if block.origin is origin), None)


def require_open_access(transaction: Transaction, user_id: str) -> None:
    """Raise if the user has an access block.

    The caller must hold the user's row lock and must have verified the password or a one-time code,
    because the error reveals that the user exists.
    """
    origins = {block.origin for block in list_access_blocks(transaction, [user_id])}
    if BlockOrigin.STAFF in origins:
        raise AccessBlockedError(f"staff blocked user_id={user_id}")
    if origins:
        raise AccessClosedError(f"user_id={user_id} closed their access")
