"""What a decision does to each kind of item. A new kind needs one entry in `HANDLERS`."""

from collections.abc import Callable
from dataclasses import dataclass

from kervan.approval_requests.models import ApprovalKind
from kervan.bulk_payments.approval import (
    approve_bulk_payment,
    expire_bulk_payment,
    reject_bulk_payment,
)
from kervan.common.database import Transaction
from kervan.loans.approval import approve_repayment, expire_repayment, reject_repayment
from kervan.loans.models import LoanRepayment
from kervan.notifications.models import NotificationTarget
from kervan.transfers.approval import approve_transfer, expire_transfer, reject_transfer


@dataclass(frozen=True, slots=True)
class ApprovalHandler:
    # Takes the subject's id and the approver's id. Raises an ApiError if it can no longer be paid.
    approve: Callable[[Transaction, str, str], object]
    # Takes the subject's id, the approver's id and the reason.
    reject: Callable[[Transaction, str, str, str], object]
    expire: Callable[[Transaction, str], object]
    # What the maker's notification opens; by default the subject itself.
    target: NotificationTarget
    get_target_id: Callable[[Transaction, str], str] = lambda _, subject_id: subject_id


def _get_loan_id(transaction: Transaction, repayment_id: str) -> str:
    return transaction.get_record(LoanRepayment, repayment_id).loan_id


HANDLERS = {
    ApprovalKind.TRANSFER: ApprovalHandler(
        approve_transfer, reject_transfer, expire_transfer, NotificationTarget.TRANSFER
    ),
    ApprovalKind.LOAN_REPAYMENT: ApprovalHandler(
        approve_repayment, reject_repayment, expire_repayment, NotificationTarget.LOAN, _get_loan_id
    ),
    ApprovalKind.BULK_PAYMENT: ApprovalHandler(
        approve_bulk_payment,
        reject_bulk_payment,
        expire_bulk_payment,
        NotificationTarget.BULK_PAYMENT,
    ),
}
