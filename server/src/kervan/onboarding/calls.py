"""Call links, and WebRTC signalling through the database. Media flows peer to peer."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.common.crypto import generate_token, hash_token
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.onboarding import cases
from kervan.onboarding.assignment import lock_agent_case, record_case_event
from kervan.onboarding.models import CallPeer, CallRole, OnboardingCase
from kervan.onboarding.schemas import CallJoinResponse, CallLinkResponse, CallSignal, OnboardingStep

CALL_PATH = "/onboarding/call"
# A page polls every 0.7 seconds, so a peer without a signal for this long is disconnected.
PEER_TIMEOUT = timedelta(seconds=15)

LOCK_CALL_CASE = (
    select(OnboardingCase)
    .where(OnboardingCase.call_token_hash == bindparam("token_hash"))
    .with_for_update()
)
_insert = insert(CallPeer)
SAVE_SIGNAL = _insert.on_duplicate_key_update(
    latest_signal=_insert.inserted.latest_signal, updated_at=_insert.inserted.updated_at
)
SELECT_OTHER_PEER = select(CallPeer).where(
    CallPeer.case_id == bindparam("case_id"), CallPeer.role != bindparam("role")
)


def create_call_link(transaction: Transaction, case: OnboardingCase) -> CallLinkResponse:
    """Return a URL with the token in its fragment, which browsers do not send to a server."""
    cases.require_step(transaction, case, {OnboardingStep.CALL_READY, OnboardingStep.REVIEW})
    token = generate_token()
    expires_at = transaction.now + timedelta(seconds=transaction.settings.call_link_ttl_seconds)
    cases.update_case(
        transaction, case, call_token_hash=hash_token(token), call_link_expires_at=expires_at
    )
    url = f"{CALL_PATH}?language={case.language}#{token}"
    return CallLinkResponse(url=url, expires_at=expires_at)


def join_as_applicant(transaction: Transaction, link_token: str) -> CallJoinResponse:
    """Exchange the single-use `link_token` for a token that is valid until the call is cleared."""
    case = transaction.fetch_one(LOCK_CALL_CASE, token_hash=hash_token(link_token))
    if not case or not case.call_link_expires_at or case.call_link_expires_at <= transaction.now:
        raise NotFoundError("CallLink", "X-Call-Token")
    token = generate_token()
    cases.update_case(
        transaction, case, call_token_hash=hash_token(token), call_link_expires_at=None
    )
    return CallJoinResponse(ice_servers=transaction.settings.call_ice_servers, call_token=token)


def join_as_agent(transaction: Transaction, agent_id: str, case_id: str) -> CallJoinResponse:
    lock_agent_case(transaction, agent_id, case_id)
    return CallJoinResponse(ice_servers=transaction.settings.call_ice_servers)


def exchange_applicant_signal(
    transaction: Transaction, call_token: str, signal: CallSignal
) -> CallSignal:
    case = transaction.fetch_one(LOCK_CALL_CASE, token_hash=hash_token(call_token))
    if case is None or case.call_link_expires_at is not None:
        raise NotFoundError("Call", "X-Call-Token")
    return _exchange_signal(transaction, case, CallRole.APPLICANT, signal)


def exchange_agent_signal(
    transaction: Transaction, agent_id: str, case_id: str, signal: CallSignal
) -> CallSignal:
    case = lock_agent_case(transaction, agent_id, case_id)
    applicant_signal = _exchange_signal(transaction, case, CallRole.AGENT, signal)
    if signal.is_connected and applicant_signal.is_connected and case.call_connected_at is None:
        cases.update_case(transaction, case, call_connected_at=transaction.now)
        record_case_event(transaction, agent_id, "onboarding_case.call_connected", case)
    return applicant_signal


def _exchange_signal(
    transaction: Transaction, case: OnboardingCase, role: CallRole, signal: CallSignal
) -> CallSignal:
    """Store the signal of `role` and return the peer's, or an empty one after `PEER_TIMEOUT`."""
    now = transaction.now
    transaction.execute(
        SAVE_SIGNAL, case_id=case.id, role=role, latest_signal=signal.model_dump(), updated_at=now
    )
    peer = transaction.fetch_one(SELECT_OTHER_PEER, case_id=case.id, role=role)
    if peer is None:
        return CallSignal()
    peer_signal = CallSignal.model_validate(peer.latest_signal)
    is_live = peer.updated_at > now - PEER_TIMEOUT
    return peer_signal if is_live else CallSignal(has_left=peer_signal.has_left)
