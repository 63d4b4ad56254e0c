"""Creates, applies and closes company changes. Callers must first call `lock_company`."""

from datetime import timedelta

from sqlalchemy import ColumnElement, Select, delete, select

from kervan.auth.actor import Actor, load_actor
from kervan.auth.models import Customer, Role, User
from kervan.auth.policy import Capability, require_capability
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.companies import notices
from kervan.companies.authority import load_admins
from kervan.companies.errors import ChangeNotPendingError
from kervan.companies.lost_rights import WaitingKinds
from kervan.companies.models import CompanyChange, CompanyChangeKind, CompanyChangeStatus
from kervan.companies.schemas import ChangeReference
from kervan.companies.states import SigningRuleState, UserState
from kervan.companies.user_updates import apply_user_change, get_user_action
from kervan.payment_controls.models import SigningRule
from kervan.staff_approvals.queue import (
    find_pending_approval,
    request_staff_approval,
    withdraw_pending_approval,
)

STAFF_APPROVAL_KIND = "company_change"

State = UserState | SigningRuleState


def lock_company(transaction: Transaction, actor: Actor) -> Customer:
    """Serialises the company's changes and checks the actor's role again under the lock."""
    company = transaction.get_record(Customer, actor.customer_id, lock=True)
    require_capability(load_actor(transaction, actor.user_id), Capability.MANAGE_USERS)
    return company


def select_pending_changes(transaction: Transaction) -> Select[CompanyChange]:
    return select(CompanyChange).where(
        CompanyChange.status == CompanyChangeStatus.PENDING,
        CompanyChange.expires_at > transaction.now,
    )


def get_current_status(transaction: Transaction, change: CompanyChange) -> CompanyChangeStatus:
    """Returns EXPIRED from `expires_at` on, even before the worker has stored that status."""
    is_pending = change.status is CompanyChangeStatus.PENDING
    is_overdue = is_pending and change.expires_at <= transaction.now
    return CompanyChangeStatus.EXPIRED if is_overdue else change.status


def require_pending(transaction: Transaction, change: CompanyChange) -> None:
    status = get_current_status(transaction, change)
    if status is not CompanyChangeStatus.PENDING:
        raise ChangeNotPendingError(f"change_id={change.id} has status={status}")


def insert_change(
    transaction: Transaction,
    customer_id: str,
    requester_id: str | None,
    subject_id: str,
    old: State,
    new: State,
) -> CompanyChange:
    """Inserts a pending change, and cancels any earlier pending change of `subject_id`."""
    _cancel_changes(transaction, customer_id, CompanyChange.subject_id == subject_id, requester_id)
    is_user = isinstance(new, UserState)
    return transaction.insert_record(
        CompanyChange(
            customer_id=customer_id,
            kind=CompanyChangeKind.USER if is_user else CompanyChangeKind.SIGNING_RULE,
            subject_id=subject_id,
            requester_id=requester_id,
            old_values=old.model_dump(mode="json"),
            new_values=new.model_dump(mode="json"),
            created_at=transaction.now,
            expires_at=transaction.now + timedelta(days=transaction.settings.approval_ttl_days),
        )
    )


def request_approval(transaction: Transaction, change: CompanyChange) -> None:
    approvers = load_admins(transaction, change.customer_id).list_change_approvers(change)
    notices.notify_change_request(transaction, change, approvers)
    _record_change(transaction, change, "company_change.requested", change.requester_id)
    _request_staff_approvals(transaction, change.customer_id)


def apply_change(
    transaction: Transaction,
    kinds: WaitingKinds,
    change: CompanyChange,
    decider_id: str | None = None,
) -> CompanyChange:
    """Applies the change. `decider_id` is its approver, or None if it needed no approval."""
    change = transaction.update_record(
        CompanyChange,
        change,
        status=CompanyChangeStatus.APPLIED,
        decider_id=decider_id,
        decided_at=transaction.now,
    )
    if decider_id is not None:
        withdraw_pending_approval(transaction, STAFF_APPROVAL_KIND, change.id, decider_id)
        notices.notify_change_outcome(transaction, change)
        _record_change(transaction, change, "company_change.approved", decider_id)
    if change.kind is CompanyChangeKind.SIGNING_RULE:
        _write_signing_rule(transaction, change)
        notices.notify_rule_change(transaction, change)
        _record_change(transaction, change, "signing_rule.updated", change.requester_id)
        return change

    apply_user_change(transaction, kinds, change)
    old, new = map(UserState.model_validate, (change.old_values, change.new_values))
    if new.role is not Role.ADMIN or not new.is_active:
        is_their_request = CompanyChange.requester_id == change.subject_id
        _cancel_changes(transaction, change.customer_id, is_their_request, change.requester_id)
    _request_staff_approvals(transaction, change.customer_id)
    action = get_user_action(old, new)
    notices.notify_user_change(transaction, change, action)
    _record_change(transaction, change, f"company_user.{action}", change.requester_id)
    return change


def close_change(
    transaction: Transaction,
    change: CompanyChange,
    status: CompanyChangeStatus,
    decider_id: str | None,
    reject_reason: str | None = None,
) -> CompanyChange:
    """Ends a pending change without applying it."""
    change = transaction.update_record(
        CompanyChange,
        change,
        status=status,
        decider_id=decider_id,
        reject_reason=reject_reason,
        decided_at=transaction.now,
    )
    withdraw_pending_approval(transaction, STAFF_APPROVAL_KIND, change.id, decider_id)
    if decider_id != change.requester_id:
        notices.notify_change_outcome(transaction, change)
    _record_change(transaction, change, f"company_change.{status}", decider_id)
    return change


def _request_staff_approvals(transaction: Transaction, customer_id: str) -> None:
    """Requests staff approval for each pending change that no admin can approve."""
    statement = select_pending_changes(transaction).where(CompanyChange.customer_id == customer_id)
    admins = load_admins(transaction, customer_id)
    for change in transaction.fetch_all(statement):
        is_queued = find_pending_approval(transaction, STAFF_APPROVAL_KIND, change.id) is not None
        if not is_queued and not admins.list_change_approvers(change):
            request_staff_approval(
                transaction,
                STAFF_APPROVAL_KIND,
                ChangeReference(change_id=change.id),
                subject_id=change.id,
                customer_id=customer_id,
                user_id=change.requester_id,
            )


def _cancel_changes(
    transaction: Transaction,
    customer_id: str,
    condition: ColumnElement[bool],
    decider_id: str | None,
) -> None:
    statement = select_pending_changes(transaction).where(
        CompanyChange.customer_id == customer_id, condition
    )
    for change in transaction.fetch_all(statement):
        close_change(transaction, change, CompanyChangeStatus.CANCELLED, decider_id)


def _write_signing_rule(transaction: Transaction, change: CompanyChange) -> None:
    threshold = SigningRuleState.model_validate(change.new_values).dual_approval_threshold
    transaction.execute(delete(SigningRule).where(SigningRule.account_id == change.subject_id))
    if threshold is not None:
        transaction.insert_record(
            SigningRule(account_id=change.subject_id, dual_approval_threshold=threshold)
        )


def _record_change(
    transaction: Transaction, change: CompanyChange, action: str, actor_id: str | None
) -> None:
    details = {"change_id": change.id}
    if change.kind is CompanyChangeKind.USER:
        details["counterparty"] = transaction.get_record(User, change.subject_id).name
    record_audit_event(
        transaction,
        action,
        actor_id=actor_id,
        customer_id=change.customer_id,
        subject_id=change.subject_id,
        details=details,
    )
