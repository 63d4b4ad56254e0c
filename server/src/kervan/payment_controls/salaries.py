"""Checks who may see the names and amounts in a payroll."""

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.approval_rules import ApprovalRules
from kervan.payment_controls.models import ApprovalRequest, ApprovalSignature, ApprovalStatus
from kervan.payment_controls.signers import load_signers


def can_view_payroll(
    transaction: Transaction, actor: Actor, bulk_payment_id: str, maker_id: str
) -> bool:
    """Returns True for the maker, the approvers and users with `can_view_salaries`.

    The caller has checked that `actor` can see the account.
    """
    return (
        actor.user_id == maker_id
        or transaction.get_record(User, actor.user_id).can_view_salaries
        or _is_approver(transaction, actor.user_id, bulk_payment_id)
    )


def _is_approver(transaction: Transaction, user_id: str, subject_id: str) -> bool:
    request = transaction.fetch_one(
        select(ApprovalRequest).where(ApprovalRequest.subject_id == subject_id)
    )
    if request is None:
        return False
    if request.status is ApprovalStatus.APPROVED:
        signers = select(ApprovalSignature.user_id).where(
            ApprovalSignature.approval_id == request.id
        )
        return user_id in {request.approver_id, *transaction.execute(signers).scalars()}
    # Any approver can reject, so a rejecting user sees the rows only if they could have approved.
    if request.status is not ApprovalStatus.PENDING and request.approver_id != user_id:
        return False
    account_signers = load_signers(transaction, request.account_id)
    rules = ApprovalRules(transaction, account_signers, request.maker_id, request.amount)
    return user_id in rules.list_approver_ids()
