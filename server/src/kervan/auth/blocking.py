"""Blocks and unblocks a user's access. The caller authorises the action and notifies the user."""

from sqlalchemy import delete

from kervan.auth.access_blocks import AccessBlock, BlockOrigin, find_access_block
from kervan.auth.models import User
from kervan.auth.sessions import revoke_access
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction


def block_access(
    transaction: Transaction, user: User, origin: BlockOrigin, *, actor_id: str, reason: str = ""
) -> bool:
    """End the user's session and deny new ones. Return False if `origin` already has a block."""
    transaction.get_record(User, user.id, lock=True)
    if find_access_block(transaction, user.id, origin) is not None:
        return False
    transaction.insert_record(
        AccessBlock(
            user_id=user.id,
            origin=origin,
            actor_id=actor_id,
            reason=reason,
            created_at=transaction.now,
        )
    )
    revoke_access(transaction, user.id)
    _record_event(transaction, "access.blocked", user, origin, actor_id, reason)
    return True


def unblock_access(
    transaction: Transaction, user: User, origin: BlockOrigin, *, actor_id: str, reason: str = ""
) -> bool:
    """Remove the block of `origin`. Return False if there is none."""
    transaction.get_record(User, user.id, lock=True)
    block = find_access_block(transaction, user.id, origin)
    if block is None:
        return False
    transaction.execute(delete(AccessBlock).where(AccessBlock.id == block.id))
    _record_event(transaction, "access.unblocked", user, origin, actor_id, reason)
    return True


def _record_event(
    transaction: Transaction,
    action: str,
    user: User,
    origin: BlockOrigin,
    actor_id: str,
    reason: str,
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=actor_id,
        customer_id=user.customer_id,
        subject_id=user.id,
        # The key is `staff_reason`, because a company's activity log displays `reason` and this
        # text is for staff only.
        details={"counterparty": user.name, "origin": origin, "staff_reason": reason},
    )
