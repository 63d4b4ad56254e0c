"""The approval request for an access recovery, which changes the customer's phone."""

from markupsafe import Markup
from pydantic import BaseModel

from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import mask_phone
from kervan.common.text import LocalizedText
from kervan.onboarding import cases, recovery
from kervan.onboarding.errors import OnboardingStepError
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff_approvals.models import StaffApproval

CASE_LINK = Markup('<a href="/staff/onboarding/{case_id}">{name}</a>')


class RecoveryPayload(BaseModel):
    case_id: str
    name: str
    previous_masked_phone: str
    masked_phone: str


def request_recovery_approval(
    transaction: Transaction, agent: StaffUser, case_id: str
) -> StaffApproval:
    case = recovery.submit_recovery(transaction, agent.id, case_id)
    details = cases.read_details(transaction.settings, case)
    users = recovery.list_person_users(transaction, details.national_id)
    if not users:
        raise OnboardingStepError(f"the national_id of case_id={case_id} has no active user")
    payload = RecoveryPayload(
        case_id=case_id,
        name=details.name,
        previous_masked_phone=mask_phone(users[0].phone),
        masked_phone=mask_phone(details.phone),
    )
    return ACCESS_RECOVERY.request_approval(
        transaction, agent, payload, subject_id=case_id, customer_id=users[0].customer_id
    )


def _list_recovery_rows(_: Transaction, payload: RecoveryPayload) -> DetailRows:
    link = CASE_LINK.format(case_id=payload.case_id, name=payload.name)
    return [
        (LocalizedText("Başvuru ve kimlik kartı", "Case and ID card"), link),
        (LocalizedText("Kayıtlı telefon", "Registered phone"), payload.previous_masked_phone),
        (LocalizedText("Yeni telefon", "New phone"), payload.masked_phone),
    ]


def _approve_recovery(transaction: Transaction, decision: Decision[RecoveryPayload]) -> None:
    recovery.approve_recovery(transaction, decision.decider.id, decision.payload.case_id)


def _reject_recovery(transaction: Transaction, decision: Decision[RecoveryPayload]) -> None:
    recovery.reject_recovery(transaction, decision.decider.id, decision.payload.case_id)


ACCESS_RECOVERY = ApprovalKind(
    name=recovery.APPROVAL_KIND_NAME,
    title=LocalizedText("Erişim kurtarma", "Access recovery"),
    role=StaffRole.ONBOARDING,
    payload_type=RecoveryPayload,
    list_rows=_list_recovery_rows,
    apply=_approve_recovery,
    discard=_reject_recovery,
)
