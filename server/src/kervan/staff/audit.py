from typing import Any

from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.staff.approvals.kinds import Decision
from kervan.staff.models import StaffUser


def record_staff_action(
    transaction: Transaction,
    staff_user: StaffUser,
    action: str,
    subject_id: str | None,
    *,
    customer_id: str | None = None,
    details: dict[str, str] | None = None,
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=staff_user.id,
        customer_id=customer_id,
        subject_id=subject_id,
        details=details,
    )


def record_decision(
    transaction: Transaction, decision: Decision[Any], action: str, subject_id: str, **details: str
) -> None:
    """Record an audit event for an approved request, with the approver as its actor."""
    approval = decision.approval
    record_staff_action(
        transaction,
        decision.decider,
        action,
        subject_id,
        customer_id=approval.customer_id,
        details={"approval_id": approval.id, "staff_reason": approval.reason, **details},
    )
