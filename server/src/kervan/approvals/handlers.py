"""Maps each ApprovalKind to its handler. A new kind needs one entry in `HANDLERS`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from kervan.auth.actor import Actor
from kervan.bills.execution import PENDING_BILL_PAYMENTS
from kervan.bulk_payments.approval import PENDING_BULK_PAYMENTS
from kervan.common.database.transaction import Transaction
from kervan.loans.approval import PENDING_REPAYMENTS
from kervan.loans.models import LoanRepayment
from kervan.notifications.models import NotificationTarget
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.models import ApprovalKind
from kervan.payment_controls.payments import Payment
from kervan.saving_orders.progress import add_approved_trade
from kervan.trading.approval import PENDING_TRADES, apply_approver_quote
from kervan.transfers.approval import PENDING_TRANSFERS


@dataclass(frozen=True, slots=True)
class ApprovalHandler:
    subjects: ApprovalSubjects[Any]
    # The screen that the maker's notification opens. `get_target_id` returns the id that the screen
    # receives, by default `subject_id`.
    target: NotificationTarget
    get_target_id: Callable[[Transaction, str], str] = lambda _, subject_id: subject_id
    # Set for a kind whose last approver confirms a quote. Takes `subject_id` and `quote_id`.
    apply_quote: Callable[[Transaction, Actor, str, str], Payment] | None = None
    # Runs after the approved payment is executed, in the same transaction. Takes `subject_id`.
    after_execution: Callable[[Transaction, str], None] | None = None


def _get_loan_id(transaction: Transaction, repayment_id: str) -> str:
    return transaction.get_record(LoanRepayment, repayment_id).loan_id


HANDLERS = {
    ApprovalKind.TRANSFER: ApprovalHandler(PENDING_TRANSFERS, NotificationTarget.TRANSFER),
    ApprovalKind.LOAN_REPAYMENT: ApprovalHandler(
        PENDING_REPAYMENTS, NotificationTarget.LOAN, _get_loan_id
    ),
    ApprovalKind.BULK_PAYMENT: ApprovalHandler(
        PENDING_BULK_PAYMENTS, NotificationTarget.BULK_PAYMENT
    ),
    ApprovalKind.BILL_PAYMENT: ApprovalHandler(
        PENDING_BILL_PAYMENTS, NotificationTarget.BILL_PAYMENT
    ),
    ApprovalKind.TRADE: ApprovalHandler(
        PENDING_TRADES,
        NotificationTarget.TRADE,
        apply_quote=apply_approver_quote,
        after_execution=add_approved_trade,
    ),
}
