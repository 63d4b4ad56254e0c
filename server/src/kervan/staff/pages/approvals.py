from typing import Any, Literal

from fastapi import Response

from kervan.common.database.paging import PageRequest
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Id, PathId
from kervan.common.text import LocalizedText
from kervan.staff.approvals import decisions, queries
from kervan.staff.approvals.kinds import ApprovalKind
from kervan.staff.console import APPROVALS_PATH, SignedInStaff, StaffRequest
from kervan.staff.forms import ReasonForm
from kervan.staff.page import StaffPage
from kervan.staff.policy import WRITE_ROLES, can_read, require_access
from kervan.staff.routing import create_page_router
from kervan.staff_approvals.models import StaffApproval

APPROVED = LocalizedText("Talep onaylandı ve uygulandı.", "Request approved and applied.")
REJECTED = LocalizedText("Talep reddedildi.", "Request rejected.")
WITHDRAWN = LocalizedText("Talep geri çekildi.", "Request withdrawn.")

router = create_page_router(APPROVALS_PATH, *WRITE_ROLES)
PAGE = StaffPage(
    LocalizedText("Onaylar", "Approvals"), router, count_pending=queries.count_decidable_approvals
)


@router.get("")
async def show_approvals(
    staff: SignedInStaff, view: Literal["pending", "closed"] = "pending", cursor: Id | None = None
) -> Response:
    kinds = staff.get_approval_kinds()
    kind_names = [name for name, kind in kinds.items() if can_read(staff.user, [kind.role])]
    items, next_cursor = await staff.services.run_in_transaction(
        queries.list_approvals, kind_names, view == "pending", PageRequest(cursor=cursor)
    )
    return staff.render_page(
        "approvals/list.html", items=items, next_cursor=next_cursor, view=view, kinds=kinds
    )


@router.get("/{id}")
async def show_approval(approval_id: PathId, staff: SignedInStaff) -> Response:
    approval, kind = await _get_approval(staff, approval_id)
    item, rows = await staff.services.run_in_transaction(
        queries.load_approval_details, kind, approval
    )
    return staff.render_page("approvals/detail.html", item=item, rows=rows, kind=kind)


@router.post("/{id}/approve")
async def approve_request(approval_id: PathId, staff: SignedInStaff) -> Response:
    _, kind = await _get_approval(staff, approval_id)
    with staff.capture_errors(kind.error_texts):
        await decisions.approve_request(staff.services, staff.user, kind, approval_id)
        return staff.redirect_to(f"{APPROVALS_PATH}/{approval_id}", APPROVED)
    return await show_approval(approval_id, staff)


@router.post("/{id}/reject")
async def reject_request(approval_id: PathId, staff: SignedInStaff) -> Response:
    _, kind = await _get_approval(staff, approval_id)
    with staff.capture_errors(kind.error_texts):
        reason = staff.parse_form(ReasonForm).reason
        await staff.run_action(decisions.reject_request, kind, approval_id, reason)
        return staff.redirect_to(f"{APPROVALS_PATH}/{approval_id}", REJECTED)
    return await show_approval(approval_id, staff)


@router.post("/{id}/withdraw")
async def withdraw_request(approval_id: PathId, staff: SignedInStaff) -> Response:
    _, kind = await _get_approval(staff, approval_id)
    with staff.capture_errors(kind.error_texts):
        await staff.run_action(decisions.withdraw_request, kind, approval_id)
        return staff.redirect_to(f"{APPROVALS_PATH}/{approval_id}", WITHDRAWN)
    return await show_approval(approval_id, staff)


async def _get_approval(
    staff: StaffRequest, approval_id: str
) -> tuple[StaffApproval, ApprovalKind[Any]]:
    approval = await staff.services.run_in_transaction(
        Transaction.get_record, StaffApproval, approval_id
    )
    kind = staff.get_approval_kinds()[approval.kind]
    require_access(staff.user, [kind.role], is_change=False)
    return approval, kind
