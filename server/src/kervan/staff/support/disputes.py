"""Decides disputes.

Upholding one moves money, so it needs a second approval; declining does not.
"""

from pydantic import BaseModel

from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.card_disputes import CARD_DISPUTE
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.support.dispute_kind import DisputeKind
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import withdraw_pending_approval
from kervan.support_cases.answers import answer_case
from kervan.support_cases.models import DisputeOutcome, SupportCase

DISPUTE_KINDS: list[DisputeKind] = [CARD_DISPUTE]

NOT_UNDECIDED = LocalizedText(
    "Bu talepte karara bağlanacak bir itiraz yok.", "This case has no dispute left to decide."
)


class UpheldDispute(BaseModel):
    case_id: str
    answer: str


def find_dispute_kind(case: SupportCase) -> DisputeKind | None:
    return next((kind for kind in DISPUTE_KINDS if kind.topic is case.topic), None)


def is_undecided_dispute(case: SupportCase) -> bool:
    return find_dispute_kind(case) is not None and case.outcome is None


def list_dispute_rows(transaction: Transaction, case: SupportCase) -> DetailRows:
    kind = find_dispute_kind(case)
    return kind.list_rows(transaction, case) if kind else []


def request_upholding(
    transaction: Transaction, staff_user: StaffUser, case: SupportCase, answer: str
) -> StaffApproval:
    _require_undecided(case)
    return DISPUTE_UPHOLDING.request_approval(
        transaction,
        staff_user,
        UpheldDispute(case_id=case.id, answer=answer),
        subject_id=case.id,
        customer_id=case.customer_id,
    )


def decline_dispute(
    transaction: Transaction, staff_user: StaffUser, case: SupportCase, answer: str
) -> None:
    _require_undecided(case).decline(transaction, case)
    withdraw_pending_approval(transaction, DISPUTE_UPHOLDING.name, case.id, staff_user.id)
    answer_case(transaction, case, staff_user.id, answer, DisputeOutcome.DECLINED)


def _require_undecided(case: SupportCase) -> DisputeKind:
    kind = find_dispute_kind(case)
    if kind is None or case.outcome is not None:
        raise ActionConflictError(f"case_id={case.id} has no undecided dispute", NOT_UNDECIDED)
    return kind


def _list_upholding_rows(transaction: Transaction, payload: UpheldDispute) -> DetailRows:
    case = transaction.get_record(SupportCase, payload.case_id)
    return [
        (LocalizedText("Talep no", "Case number"), case.reference),
        *list_dispute_rows(transaction, case),
        (LocalizedText("Müşteriye yanıt", "Answer to the customer"), payload.answer),
    ]


def _uphold_dispute(transaction: Transaction, decision: Decision[UpheldDispute]) -> None:
    case = transaction.get_record(SupportCase, decision.payload.case_id, lock=True)
    _require_undecided(case).uphold(transaction, case)
    answer_case(
        transaction, case, decision.decider.id, decision.payload.answer, DisputeOutcome.UPHELD
    )


DISPUTE_UPHOLDING = ApprovalKind(
    name="dispute_upholding",
    title=LocalizedText("İtirazın kabulü", "Upholding a dispute"),
    role=StaffRole.SUPPORT,
    payload_type=UpheldDispute,
    list_rows=_list_upholding_rows,
    apply=_uphold_dispute,
)
