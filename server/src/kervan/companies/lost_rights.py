"""Stops or reassigns a user's waiting payments on accounts that they can no longer pay from."""

from collections.abc import Iterator, Sequence

from kervan.auth.actor import load_actor
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.companies.models import CompanyChange
from kervan.companies.states import UserState
from kervan.ledger.accounts import lock_accounts
from kervan.payment_controls.approval_rules import ApprovalRules
from kervan.payment_controls.limits import can_pay_alone
from kervan.payment_controls.salaries import can_view_payroll
from kervan.payment_controls.signers import load_signers
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)

WaitingKinds = Sequence[WaitingPayments]


def lock_affected_payments(
    transaction: Transaction, kinds: WaitingKinds, user_id: str, old: UserState, new: UserState
) -> Iterator[tuple[WaitingPayments, WaitingPayment]]:
    lost_account_ids = _list_payable_account_ids(old) - _list_payable_account_ids(new)
    if not lost_account_ids:
        return
    # A payment in progress holds its account's lock, so it either commits before the listing below
    # or runs after the permission change.
    lock_accounts(transaction, lost_account_ids)
    for kind in kinds:
        for payment in kind.lock_payments(transaction, user_id):
            if payment.account_id in lost_account_ids:
                yield kind, payment


def can_take_over(
    transaction: Transaction, admin_id: str, maker_id: str, payment: WaitingPayment
) -> bool:
    """Returns whether `admin_id` can become the payment's maker.

    A payroll's maker can see its rows, so the admin must already have access to them.
    """
    if payment.payroll_id is not None and not can_view_payroll(
        transaction, load_actor(transaction, admin_id), payment.payroll_id, maker_id
    ):
        return False
    signers = load_signers(transaction, payment.account_id)
    if not can_pay_alone(transaction, signers, [admin_id], payment.amount):
        return False
    if payment.kind is not WaitingPaymentKind.PENDING_APPROVAL:
        return True
    approver_ids = ApprovalRules(transaction, signers, admin_id, payment.amount).list_approver_ids()
    return any(approver_id != maker_id for approver_id in approver_ids)


def settle_waiting_payments(
    transaction: Transaction,
    kinds: WaitingKinds,
    change: CompanyChange,
    old: UserState,
    new: UserState,
) -> set[str]:
    """Stops each affected payment or reassigns it to the requester. Returns the stopped ids."""
    maker_id, admin_id = change.subject_id, change.requester_id
    stopped_ids = set()
    for kind, payment in lock_affected_payments(transaction, kinds, maker_id, old, new):
        if (
            admin_id is not None
            and payment.subject_id in new.take_over_ids
            and can_take_over(transaction, admin_id, maker_id, payment)
        ):
            kind.reassign_payment(transaction, payment.subject_id, admin_id)
            action = "waiting_payment.taken_over"
        else:
            kind.stop_payment(transaction, payment.subject_id)
            stopped_ids.add(payment.subject_id)
            action = "waiting_payment.stopped"
        record_audit_event(
            transaction,
            action,
            actor_id=admin_id,
            customer_id=change.customer_id,
            subject_id=payment.subject_id,
            details={
                "amount": str(payment.amount),
                "currency": payment.currency,
                "counterparty": payment.counterparty,
            },
        )
    return stopped_ids


def _list_payable_account_ids(state: UserState) -> set[str]:
    grants = state.grants.values() if state.is_active else ()
    return {grant.account_id for grant in grants if grant.can_initiate}
