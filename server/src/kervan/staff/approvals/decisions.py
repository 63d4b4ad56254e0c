from dataclasses import replace
from typing import Any

from kervan.common.database.transaction import Transaction
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.staff.approvals.kinds import ApprovalKind, Decision
from kervan.staff.errors import ActionConflictError, ActionForbiddenError
from kervan.staff.models import StaffUser
from kervan.staff.policy import can_change, require_access
from kervan.staff_approvals.models import StaffApproval, StaffApprovalStatus
from kervan.staff_approvals.queue import close_approval

ALREADY_CLOSED = LocalizedText(
    "Bu talep bu arada sonuçlandırıldı.", "This request was closed in the meantime."
)
OWN_REQUEST = LocalizedText(
    "Kendi talebinizi siz sonuçlandıramazsınız.", "You cannot decide your own request."
)
OTHERS_REQUEST = LocalizedText(
    "Bir talebi yalnızca sahibi geri çekebilir.", "Only its requester can withdraw a request."
)
REQUESTER_LOST_ROLE = LocalizedText(
    "Talebi açan çalışanın artık bu yetkisi yok. Talebi reddedin.",
    "The employee who asked no longer has this role. Reject the request.",
)


async def approve_request(
    services: Services, staff_user: StaffUser, kind: ApprovalKind[Any], approval_id: str
) -> None:
    prepared = None
    if kind.prepare is not None:
        decision = await services.run_in_transaction(
            _lock_for_approval, staff_user, kind, approval_id
        )
        prepared = await kind.prepare(services, decision)
    await services.run_in_transaction(_apply_request, staff_user, kind, approval_id, prepared)


def reject_request(
    transaction: Transaction,
    staff_user: StaffUser,
    kind: ApprovalKind[Any],
    approval_id: str,
    reason: str,
) -> None:
    decision = _lock_for_decision(transaction, staff_user, kind, approval_id)
    _discard_request(transaction, kind, decision, StaffApprovalStatus.REJECTED, reason)


def withdraw_request(
    transaction: Transaction, staff_user: StaffUser, kind: ApprovalKind[Any], approval_id: str
) -> None:
    decision = _lock_pending_request(transaction, staff_user, kind, approval_id)
    if decision.approval.staff_user_id != staff_user.id:
        raise ActionForbiddenError(
            f"approval_id={approval_id} has another requester", OTHERS_REQUEST
        )
    _discard_request(transaction, kind, decision, StaffApprovalStatus.WITHDRAWN, None)


def _apply_request(
    transaction: Transaction,
    staff_user: StaffUser,
    kind: ApprovalKind[Any],
    approval_id: str,
    prepared: object,
) -> None:
    decision = _lock_for_approval(transaction, staff_user, kind, approval_id)
    approval = close_approval(
        transaction, decision.approval, StaffApprovalStatus.APPROVED, staff_user.id
    )
    kind.apply(transaction, replace(decision, approval=approval, prepared=prepared))


def _discard_request(
    transaction: Transaction,
    kind: ApprovalKind[Any],
    decision: Decision[Any],
    status: StaffApprovalStatus,
    reason: str | None,
) -> None:
    approval = close_approval(transaction, decision.approval, status, decision.decider.id, reason)
    if kind.discard is not None:
        kind.discard(transaction, replace(decision, approval=approval))


def _lock_for_approval(
    transaction: Transaction, staff_user: StaffUser, kind: ApprovalKind[Any], approval_id: str
) -> Decision[Any]:
    decision = _lock_for_decision(transaction, staff_user, kind, approval_id)
    requester_id = decision.approval.staff_user_id
    if requester_id and not can_change(
        transaction.get_record(StaffUser, requester_id), [kind.role]
    ):
        raise ActionConflictError(
            f"staff_user_id={requester_id} lacks role={kind.role}", REQUESTER_LOST_ROLE
        )
    return decision


def _lock_for_decision(
    transaction: Transaction, staff_user: StaffUser, kind: ApprovalKind[Any], approval_id: str
) -> Decision[Any]:
    require_access(transaction.get_record(StaffUser, staff_user.id), [kind.role], is_change=True)
    decision = _lock_pending_request(transaction, staff_user, kind, approval_id)
    if decision.approval.staff_user_id == staff_user.id:
        raise ActionForbiddenError(
            f"approval_id={approval_id} was requested by the decider", OWN_REQUEST
        )
    return decision


def _lock_pending_request(
    transaction: Transaction, staff_user: StaffUser, kind: ApprovalKind[Any], approval_id: str
) -> Decision[Any]:
    approval = transaction.get_record(StaffApproval, approval_id, lock=True)
    if approval.status is not StaffApprovalStatus.PENDING:
        raise ActionConflictError(
            f"approval_id={approval_id} has status={approval.status}", ALREADY_CLOSED
        )
    return Decision(approval, kind.parse_payload(approval), staff_user)
