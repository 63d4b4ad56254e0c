"""Approves or rejects a pending change for a second admin, or cancels it for its requester."""

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import require_no_security_period
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.text import LocalizedText
from kervan.companies import changes
from kervan.companies.authority import load_admins
from kervan.companies.change_queries import get_change, get_company_change
from kervan.companies.errors import ChangeAuthorityError
from kervan.companies.lost_rights import WaitingKinds
from kervan.companies.models import CompanyChange, CompanyChangeStatus
from kervan.companies.notices import get_subject_text
from kervan.companies.schemas import ChangeDecisionRequest, CompanyChangeResponse

CHALLENGE_PURPOSE = "company_change"
ACTIONS = {
    "approve": LocalizedText(
        tr="{subject} ile ilgili değişikliği onaylamak", en="approve the change to {subject}"
    ),
    "reject": LocalizedText(
        tr="{subject} ile ilgili değişikliği reddetmek", en="reject the change to {subject}"
    ),
}


def send_decision_challenge(
    transaction: Transaction, actor: Actor, change_id: str, decision: str
) -> ChallengeResponse:
    change = _lock_decidable_change(transaction, actor, change_id, decision)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=f"{decision},{change_id}",
        action=ACTIONS[decision].fill_template(subject=get_subject_text(transaction, change)),
    )


def decide_change(
    transaction: Transaction,
    actor: Actor,
    change_id: str,
    request: ChangeDecisionRequest,
    kinds: WaitingKinds,
) -> CompanyChangeResponse:
    change = _lock_decidable_change(transaction, actor, change_id, request.decision)
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=f"{request.decision},{change_id}",
    )
    if request.decision == "approve":
        changes.apply_change(transaction, kinds, change, actor.user_id)
    else:
        status = CompanyChangeStatus.REJECTED
        changes.close_change(transaction, change, status, actor.user_id, request.reason)
    return get_change(transaction, actor, change_id)


def cancel_change(transaction: Transaction, actor: Actor, change_id: str) -> CompanyChangeResponse:
    """Cancels the change. An already cancelled change succeeds, so the request is idempotent."""
    changes.lock_company(transaction, actor)
    change = get_company_change(transaction, actor, change_id)
    if change.requester_id != actor.user_id:
        raise ForbiddenError(f"user_id={actor.user_id} did not request change_id={change_id}")
    if change.status is not CompanyChangeStatus.CANCELLED:
        changes.require_pending(transaction, change)
        changes.close_change(transaction, change, CompanyChangeStatus.CANCELLED, actor.user_id)
    return get_change(transaction, actor, change_id)


def _lock_decidable_change(
    transaction: Transaction, actor: Actor, change_id: str, decision: str
) -> CompanyChange:
    changes.lock_company(transaction, actor)
    change = get_company_change(transaction, actor, change_id)
    changes.require_pending(transaction, change)
    approvers = load_admins(transaction, actor.customer_id).list_change_approvers(change)
    if all(admin.id != actor.user_id for admin in approvers):
        raise ChangeAuthorityError(f"user_id={actor.user_id} cannot decide change_id={change_id}")
    if decision == "approve":
        require_no_security_period(transaction, actor)
    return change
