"""What an approver can see: others' items on the accounts where they may approve."""

from collections.abc import Collection, Sequence

from sqlalchemy import ColumnElement, Select, and_, func, select

from kervan.approvals.errors import SelfApprovalError
from kervan.approvals.schemas import (
    ApprovalListRequest,
    ApprovalResponse,
    ApprovalSummary,
    ApprovalTransfer,
)
from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.auth.policy import list_account_access
from kervan.common.database.paging import fetch_page
from kervan.common.database.transaction import EntityT, Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.models import Account
from kervan.payment_controls.models import ApprovalRequest, ApprovalStatus
from kervan.transfers.models import Transfer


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
    items = describe_approvals(transaction, requests)
    return Page[ApprovalResponse](items=items, next_cursor=next_cursor)


def get_summary(transaction: Transaction, actor: Actor) -> ApprovalSummary:
    statement = _select_visible(transaction, actor).where(_build_pending_condition(transaction))
    count_statement = statement.with_only_columns(func.count(), maintain_column_froms=True)
    return ApprovalSummary(pending_count=transaction.execute(count_statement).scalar_one())


def get_approval(transaction: Transaction, actor: Actor, approval_id: str) -> ApprovalResponse:
    return get_approvals(transaction, actor, [approval_id]).items[0]


def get_approvals(
    transaction: Transaction, actor: Actor, approval_ids: Sequence[str]
) -> Page[ApprovalResponse]:
    # The lock waits for a decision in progress, so a client that lost its response learns the
    # outcome rather than the state before it.
    requests = lock_requests(transaction, actor, approval_ids)
    return Page[ApprovalResponse](items=describe_approvals(transaction, requests))


def lock_requests(
    transaction: Transaction, actor: Actor, approval_ids: Sequence[str]
) -> Sequence[ApprovalRequest]:
    """Lock the items in id order, and raise unless `actor` may decide every one of them."""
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


def get_current_status(transaction: Transaction, request: ApprovalRequest) -> ApprovalStatus:
    """An item is expired from `expires_at` on, even before the worker has recorded that."""
    is_overdue = request.status is ApprovalStatus.PENDING and request.expires_at <= transaction.now
    return ApprovalStatus.EXPIRED if is_overdue else request.status


def describe_approvals(
    transaction: Transaction, requests: Sequence[ApprovalRequest]
) -> list[ApprovalResponse]:
    accounts = _fetch_by_id(transaction, Account, {item.account_id for item in requests})
    subject_ids = {item.subject_id for item in requests}
    transfers = _fetch_by_id(transaction, Transfer, subject_ids)
    user_ids = {user_id for item in requests for user_id in (item.maker_id, item.approver_id)}
    users = _fetch_by_id(transaction, User, user_ids)

    def describe_request(request: ApprovalRequest) -> ApprovalResponse:
        transfer = transfers.get(request.subject_id)
        available_balance = get_available_balance(accounts[request.account_id])
        return ApprovalResponse(
            id=request.id,
            kind=request.kind,
            subject_id=request.subject_id,
            status=get_current_status(transaction, request),
            amount=request.amount,
            fee=request.fee,
            currency=request.currency,
            counterparty=request.counterparty,
            transfer=ApprovalTransfer.model_validate(transfer) if transfer else None,
            account_id=request.account_id,
            available_balance=available_balance,
            has_sufficient_funds=request.amount + request.fee <= available_balance,
            maker_id=request.maker_id,
            maker_name=users[request.maker_id].name,
            approver_name=users[request.approver_id].name if request.approver_id else None,
            reject_reason=request.reject_reason,
            created_at=request.created_at,
            expires_at=request.expires_at,
            decided_at=request.decided_at,
        )

    return [describe_request(request) for request in requests]


def _fetch_by_id(
    transaction: Transaction, model: type[EntityT], record_ids: Collection[str | None]
) -> dict[str, EntityT]:
    records = transaction.fetch_all(select(model).where(model.id.in_(record_ids)))
    return {record.id: record for record in records}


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
