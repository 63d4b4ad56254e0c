from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from kervan.auth.schemas import OtpProof
from kervan.common.database.paging import PageRequest
from kervan.common.http.problems import Problem
from kervan.common.money import Amount, Currency
from kervan.common.schemas import Description, Id, Schema
from kervan.payment_controls.approval_rules import ApprovalObstacle
from kervan.payment_controls.models import ApprovalKind, ApprovalStatus
from kervan.transfers.models import TransferPurpose, TransferStatus, TransferType

MAX_BATCH_SIZE = 50

# Ids sort by creation time, so requests are locked and paid oldest first.
ApprovalIds = Annotated[
    list[Id],
    Field(min_length=1, max_length=MAX_BATCH_SIZE),
    AfterValidator(lambda approval_ids: sorted(set(approval_ids))),
]


class ApprovalDecision(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"


class ApprovalListRequest(PageRequest):
    view: Literal["pending", "history"] = "pending"


class DecisionChallengeRequest(Schema):
    decision: ApprovalDecision


class Decision(DecisionChallengeRequest, OtpProof):
    reason: Description | None = None

    @model_validator(mode="after")
    def require_rejection_reason(self) -> Self:
        if self.decision is ApprovalDecision.REJECT and not self.reason:
            raise ValueError("reason is required when decision=reject")
        return self


class DecisionRequest(Decision):
    # From POST /approvals/{id}/quote. The last approval of a trade needs it.
    quote_id: Id | None = None


class ApprovalSelection(Schema):
    approval_ids: ApprovalIds


class BatchChallengeRequest(ApprovalSelection, DecisionChallengeRequest):
    pass


class BatchDecisionRequest(ApprovalSelection, Decision):
    pass


class ApprovalTransfer(Schema):
    type: TransferType
    status: TransferStatus
    is_awaiting_core: bool = False
    # When a staff correction reversed the transfer.
    corrected_at: datetime | None = None
    to_iban: str
    fee: Amount
    purpose: TransferPurpose
    description: str


class ApprovalTrade(Schema):
    """Until the trade is executed, its non-fixed amount is an estimate from the maker's quote."""

    to_account_id: str
    to_amount: Amount
    to_currency: Currency
    is_to_amount_fixed: bool


class SignatureResponse(Schema):
    name: str
    signed_at: datetime


class ApprovalResponse(Schema):
    id: str
    kind: ApprovalKind
    subject_id: str
    status: ApprovalStatus
    amount: Amount
    # Debited on top of `amount`.
    fee: Amount
    currency: Currency
    counterparty: str
    # Set when `kind` is `transfer`.
    transfer: ApprovalTransfer | None
    # Set when `kind` is `trade`.
    trade: ApprovalTrade | None
    account_id: str
    available_balance: Amount
    has_sufficient_funds: bool
    maker_id: str
    maker_name: str
    required_approval_count: int
    # The approvals before the last one. `approver_name` names the last approver.
    signatures: list[SignatureResponse]
    # Why the caller cannot approve this pending request. The caller can still reject it.
    obstacle: ApprovalObstacle | None
    # True if the caller's approval would execute the payment.
    is_last_approval: bool
    approver_name: str | None
    reject_reason: str | None
    created_at: datetime
    expires_at: datetime
    decided_at: datetime | None


class ApprovalSummary(Schema):
    pending_count: int


class BatchItemResult(Schema):
    approval: ApprovalResponse
    # Why the decision did not apply to this item.
    problem: Problem | None


class BatchDecisionResponse(Schema):
    results: list[BatchItemResult]
