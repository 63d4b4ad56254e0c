"""Applies an approval decision to its subject, the payment record that awaits it."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Generic

from kervan.common.database.transaction import EntityT, Transaction
from kervan.common.errors import ApiError
from kervan.payment_controls.models import ApprovalKind


@dataclass(frozen=True)
class ApprovalSubjects(Generic[EntityT]):
    """One kind of payment. Its model has `status`, `approver_id` and `reject_reason`."""

    kind: ApprovalKind
    model: type[EntityT]
    # Has the members PENDING_APPROVAL, REJECTED, CANCELLED and EXPIRED.
    status_type: type[StrEnum]
    status_error_type: type[ApiError]
    # Raises an ApiError if the payment can no longer be made.
    execute_payment: Callable[[Transaction, EntityT], EntityT]
    # The model's column that holds the maker's id.
    maker_field: str = "maker_id"

    def mark_as_pending(self, transaction: Transaction, draft: EntityT) -> EntityT:
        status = self.status_type["PENDING_APPROVAL"]
        return transaction.update_record(self.model, draft, status=status)

    def update_subject(
        self, transaction: Transaction, subject_id: str, **values: object
    ) -> EntityT:
        """Locks the subject and writes `values` to it. Raises unless it is pending approval."""
        subject: Any = transaction.get_record(self.model, subject_id, lock=True)
        if subject.status is not self.status_type["PENDING_APPROVAL"]:
            raise self.status_error_type(f"subject_id={subject_id} has status={subject.status}")
        return transaction.update_record(self.model, subject, **values)

    def approve_subject(self, transaction: Transaction, subject_id: str, approver_id: str) -> None:
        approved = self.update_subject(transaction, subject_id, approver_id=approver_id)
        self.execute_payment(transaction, approved)

    def reject_subject(
        self, transaction: Transaction, subject_id: str, approver_id: str, reason: str
    ) -> None:
        status = self.status_type["REJECTED"]
        self.update_subject(
            transaction, subject_id, status=status, approver_id=approver_id, reject_reason=reason
        )

    def expire_subject(self, transaction: Transaction, subject_id: str) -> None:
        self.update_subject(transaction, subject_id, status=self.status_type["EXPIRED"])

    def cancel_subject(self, transaction: Transaction, subject_id: str) -> EntityT:
        return self.update_subject(transaction, subject_id, status=self.status_type["CANCELLED"])

    def reassign_subject(self, transaction: Transaction, subject_id: str, maker_id: str) -> None:
        self.update_subject(transaction, subject_id, **{self.maker_field: maker_id})
