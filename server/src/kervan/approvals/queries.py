"""Reads the approval requests that other users made on accounts where the actor can approve."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, and_, exists, func, select

from kervan.approvals.errors import SelfApprovalError
from kervan.approvals.responses import build_approval_responses
from kervan.approvals.schemas import (
    ApprovalListRequest,
    ApprovalResponse,
    ApprovalSummary,
)
from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.common.database.paging import fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.schemas import Page
from kervan.payment_controls.models import ApprovalRequest, ApprovalSignature, ApprovalStatus


def list_approvals(
    transaction: Transaction, actor: Actor, query: ApprovalListRequest
) -> Page[ApprovalResponse]:
    is_pending = _build_pending_condition(transaction)
    if query.view == "pending":
        condition, index_name = is_pending, "ix_approval_requests_account_id_status"
    else:
        condition, index_name = ~is_pending, "ix_approval_requests_customer_id"
    statement = _select_visible(transaction, actor).where(condition)
    requests, next_cursor = fetch_page(transaction, ApprovalRequest, statement, query, index_name)
    items = build_approval_responses(transaction, actor, requests)
    return Page[ApprovalResponse](items=items, next_cursor=next_cursor)


def get_summary(transaction: Transaction, actor: Actor) -> ApprovalSummary:
    """Counts the pending requests, except those that `actor` has already signed."""
    has_signed = exists().where(
        ApprovalSignature.approval_id == ApprovalRequest.id,
        ApprovalSignature.user_id == actor.user_id,
    )
    statement = _select_visible(transaction, actor).where(
        _build_pending_condition(transaction), ~has_signed
    )
    count_statement = statement.with_only_columns(func.count(), maintain_column_froms=True)
    return ApprovalSummary(pending_count=transaction.execute(count_statement).scalar_one())


def get_approval(transaction: Transaction, actor: Actor, approval_id: str) -> ApprovalResponse:
    return get_approvals(transaction, actor, [approval_id]).items[0]


def get_approvals(
    transaction: Transaction, actor: Actor, approval_ids: Sequence[str]
) -> Page[ApprovalResponse]:
    # The lock waits for a decision in progress, so a client that polls after a lost response reads
    # the committed outcome.
    requests = lock_requests(transaction, actor, approval_ids)
    return Page[ApprovalResponse](items=build_approval_responses(transaction, actor, requests))


def lock_requests(
    transaction: Transaction, actor: Actor, approval_ids: Sequence[str]
) -> Sequence[ApprovalRequest]:
    """Locks the requests in id order. Raises unless `actor` may decide all of them."""
    requests = transaction.fetch_all(
        select(ApprovalRequest)
        .where(
            ApprovalRequest.id.in_(approval_ids), ApprovalRequest.customer_id == actor.customer_id
        )
        .order_by(ApprovalRequest.id)
        .with_for_update()
    )
    accesses = {access.account.id: access for access in list_account_access(transaction, actor)}
    visible_ids = {request.id for request in requests if request.account_id in accesses}
    if missing_ids := set(approval_ids) - visible_ids:
        raise NotFoundError("ApprovalRequest", min(missing_ids))
    for request in requests:
        if request.maker_id == actor.user_id:
            raise SelfApprovalError(f"user_id={actor.user_id} made approval_id={request.id}")
        if not accesses[request.account_id].can_approve:
            raise ForbiddenError(
                f"user_id={actor.user_id} cannot approve on account_id={request.account_id}"
            )
    return requests


def _select_visible(transaction: Transaction, actor: Actor) -> Select[ApprovalRequest]:
    accesses = list_account_access(transaction, actor)
    account_ids = [access.account.id for access in accesses if access.can_approve]
    return select(ApprovalRequest).where(
        ApprovalRequest.customer_id == actor.customer_id,
        ApprovalRequest.account_id.in_(account_ids),
        ApprovalRequest.maker_id != actor.user_id,
    )


def _build_pending_condition(transaction: Transaction) -> ColumnElement[bool]:
    return and_(
        ApprovalRequest.status == ApprovalStatus.PENDING,
        ApprovalRequest.expires_at > transaction.now,
    )
