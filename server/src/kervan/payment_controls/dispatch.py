"""Executes a confirmed draft, or submits it for approval."""

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess
from kervan.common.database.transaction import EntityT, Transaction
from kervan.payment_controls.approval_requests import submit_for_approval
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.limits import reserve_limit
from kervan.payment_controls.payments import Payment


def execute_or_request_approval(
    transaction: Transaction,
    maker: Actor,
    access: AccountAccess,
    subjects: ApprovalSubjects[EntityT],
    draft: EntityT,
    payment: Payment,
) -> EntityT:
    """Returns the locked `draft` as executed, or as pending if it is above `maker`'s limit."""
    if reserve_limit(transaction, maker, access, payment):
        return subjects.execute_payment(transaction, draft)
    submit_for_approval(transaction, maker, access.account, subjects.kind, payment)
    return subjects.mark_as_pending(transaction, draft)
