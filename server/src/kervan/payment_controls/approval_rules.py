"""Decides which users can approve a payment."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from itertools import combinations

from kervan.common.database.transaction import Transaction
from kervan.payment_controls.limits import can_pay_alone
from kervan.payment_controls.signers import AccountSigners, Signer


class ApprovalObstacle(StrEnum):
    """Why a user cannot approve an item. Each value is also the error code of an attempt."""

    MAKER_NOT_PERMITTED = "maker_not_permitted"
    APPROVAL_LIMIT_EXCEEDED = "approval_limit_exceeded"
    APPROVER_NOT_INDEPENDENT = "approver_not_independent"
    ALREADY_SIGNED = "already_signed"


@dataclass(frozen=True, slots=True)
class ApprovalRules:
    """The current approval rules for a payment of `amount` by `maker_id`."""

    transaction: Transaction
    signers: AccountSigners
    maker_id: str
    amount: Decimal

    @property
    def required_count(self) -> int:
        return self.signers.get_required_approval_count(self.amount)

    def list_shared_identity_ids(self, first_id: str, second_id: str) -> frozenset[str]:
        first, second = self.signers.get_signer(first_id), self.signers.get_signer(second_id)
        return first.identity_ids & second.identity_ids

    def list_valid_signer_ids(self, signed_ids: Sequence[str]) -> list[str]:
        """Returns the `signed_ids` of the users who could still approve the payment now."""
        return [user_id for user_id in signed_ids if self.find_obstacle(user_id) is None]

    def is_last_approval(self, approver_id: str, signed_ids: Sequence[str]) -> bool:
        return len({approver_id, *self.list_valid_signer_ids(signed_ids)}) >= self.required_count

    def find_obstacle(
        self, approver_id: str, signed_ids: Sequence[str] = ()
    ) -> ApprovalObstacle | None:
        if not self.signers.get_signer(self.maker_id).can_initiate:
            return ApprovalObstacle.MAKER_NOT_PERMITTED
        # If one admin could control both the maker and the approver, the amount must be within that
        # admin's own limits.
        shared_ids = self.list_shared_identity_ids(self.maker_id, approver_id)
        if not can_pay_alone(self.transaction, self.signers, shared_ids, self.amount):
            return ApprovalObstacle.APPROVER_NOT_INDEPENDENT
        if not self._is_within_approval_limit(self.signers.get_signer(approver_id)):
            return ApprovalObstacle.APPROVAL_LIMIT_EXCEEDED
        if self.required_count == 1:
            return None
        for signed_id in self.list_valid_signer_ids(signed_ids):
            if signed_id == approver_id:
                return ApprovalObstacle.ALREADY_SIGNED
            if self.list_shared_identity_ids(signed_id, approver_id):
                return ApprovalObstacle.APPROVER_NOT_INDEPENDENT
        return None

    def list_approver_ids(self, signed_ids: Sequence[str] = ()) -> list[str]:
        return [
            user_id
            for user_id in self.signers.signers_by_id
            if user_id != self.maker_id and self.find_obstacle(user_id, signed_ids) is None
        ]

    def has_enough_approvers(self) -> bool:
        approver_ids = self.list_approver_ids()
        if self.required_count == 1:
            return bool(approver_ids)
        return any(
            not self.list_shared_identity_ids(*pair) for pair in combinations(approver_ids, 2)
        )

    def _is_within_approval_limit(self, approver: Signer) -> bool:
        """Checks that `approver` can approve `amount` and each sponsor can approve or pay it."""
        sponsors = map(self.signers.get_signer, approver.sponsor_ids)
        return approver.can_approve_amount(self.amount) and all(
            sponsor.can_approve_amount(self.amount) or sponsor.can_pay_amount(self.amount)
            for sponsor in sponsors
        )
