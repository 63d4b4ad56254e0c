from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import func, select

from kervan.auth.models import Customer
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.staff.approvals.kinds import ApprovalKind, DetailRows
from kervan.staff.models import StaffUser
from kervan.staff.names import get_actor_names
from kervan.staff_approvals.models import StaffApproval, StaffApprovalStatus


@dataclass(frozen=True, slots=True)
class ApprovalSummary:
    approval: StaffApproval
    customer_name: str | None
    requester_name: str
    decider_name: str | None


def list_approvals(
    transaction: Transaction, kind_names: Collection[str], is_pending: bool, page: PageRequest
) -> tuple[list[ApprovalSummary], str | None]:
    has_pending_status = StaffApproval.status == StaffApprovalStatus.PENDING
    statement = select(StaffApproval).where(
        StaffApproval.kind.in_(kind_names),
        has_pending_status if is_pending else ~has_pending_status,
    )
    approvals, next_cursor = fetch_page(transaction, StaffApproval, statement, page)
    return summarize_approvals(transaction, approvals), next_cursor


def count_decidable_approvals(
    transaction: Transaction, staff_user: StaffUser, kind_names: Collection[str]
) -> int:
    statement = select(func.count()).where(
        StaffApproval.status == StaffApprovalStatus.PENDING,
        StaffApproval.kind.in_(kind_names),
        StaffApproval.staff_user_id.is_distinct_from(staff_user.id),
    )
    return int(transaction.execute(statement).scalar_one())


def load_approval_details(
    transaction: Transaction, kind: ApprovalKind[Any], approval: StaffApproval
) -> tuple[ApprovalSummary, DetailRows]:
    [summary] = summarize_approvals(transaction, [approval])
    return summary, kind.list_rows(transaction, kind.parse_payload(approval))


def summarize_approvals(
    transaction: Transaction, approvals: Sequence[StaffApproval]
) -> list[ApprovalSummary]:
    customers = transaction.fetch_all(
        select(Customer).where(Customer.id.in_({item.customer_id for item in approvals}))
    )
    customer_names: dict[str | None, str] = {item.id: item.name for item in customers}
    actor_names = get_actor_names(
        transaction,
        {
            actor_id
            for item in approvals
            for actor_id in (item.staff_user_id, item.user_id, item.decider_id)
        },
    )
    return [
        ApprovalSummary(
            approval=item,
            customer_name=customer_names.get(item.customer_id),
            requester_name=actor_names[item.staff_user_id or item.user_id],
            decider_name=actor_names.get(item.decider_id),
        )
        for item in approvals
    ]
