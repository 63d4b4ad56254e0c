"""Creates and closes approval requests. `kervan.staff.approvals` decides them."""

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction, is_duplicate_key
from kervan.common.errors import ConflictError
from kervan.staff_approvals.models import StaffApproval, StaffApprovalStatus


class ApprovalPendingError(ConflictError):
    """The subject already has a pending request of this kind."""


def request_staff_approval(
    transaction: Transaction,
    kind: str,
    payload: BaseModel,
    *,
    subject_id: str,
    customer_id: str | None,
    staff_user_id: str | None = None,
    user_id: str | None = None,
    reason: str = "",
) -> StaffApproval:
    """Create a pending request from `staff_user_id` or `user_id`.

    `payload` is stored unencrypted, so it must contain no secret.
    """
    approval = StaffApproval(
        kind=kind,
        subject_id=subject_id,
        pending_key=_build_pending_key(kind, subject_id),
        customer_id=customer_id,
        payload=payload.model_dump(mode="json", by_alias=False),
        reason=reason,
        staff_user_id=staff_user_id,
        user_id=user_id,
        created_at=transaction.now,
    )
    try:
        transaction.insert_record(approval)
    except IntegrityError as error:
        if is_duplicate_key(error):
            raise ApprovalPendingError(f"pending_key={approval.pending_key} exists") from error
        raise
    _record_event(transaction, approval, "staff.approval_requested", staff_user_id or user_id)
    return approval


def find_pending_approval(
    transaction: Transaction, kind: str, subject_id: str, *, lock: bool = False
) -> StaffApproval | None:
    key = _build_pending_key(kind, subject_id)
    statement = select(StaffApproval).where(StaffApproval.pending_key == key)
    return transaction.fetch_one(statement.with_for_update() if lock else statement)


def withdraw_pending_approval(
    transaction: Transaction, kind: str, subject_id: str, actor_id: str | None
) -> None:
    """Withdraw the subject's pending request, if any. The kind's `discard` does not run."""
    if approval := find_pending_approval(transaction, kind, subject_id, lock=True):
        close_approval(transaction, approval, StaffApprovalStatus.WITHDRAWN, actor_id)


def close_approval(
    transaction: Transaction,
    approval: StaffApproval,
    status: StaffApprovalStatus,
    actor_id: str | None,
    rejection_reason: str | None = None,
) -> StaffApproval:
    """Set the final `status` of `approval`, which must be pending and locked by the caller."""
    _record_event(transaction, approval, f"staff.approval_{status}", actor_id)
    return transaction.update_record(
        StaffApproval,
        approval,
        status=status,
        pending_key=None,
        decider_id=None if status is StaffApprovalStatus.WITHDRAWN else actor_id,
        rejection_reason=rejection_reason,
        closed_at=transaction.now,
    )


def _build_pending_key(kind: str, subject_id: str) -> str:
    return f"{kind}/{subject_id}"


def _record_event(
    transaction: Transaction, approval: StaffApproval, action: str, actor_id: str | None
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=actor_id,
        customer_id=approval.customer_id,
        subject_id=approval.id,
        details={"kind": approval.kind, "staff_reason": approval.reason},
    )
