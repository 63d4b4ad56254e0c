"""Creates a session from a scanned code, and locks it for the later steps."""

from dataclasses import asdict
from datetime import timedelta

from anyio import to_thread
from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.cards.restrictions import require_permitted_merchant
from kervan.common.crypto import hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.jobs.outbox import Queue, Topic
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.references import generate_reference
from kervan.common.services import Services
from kervan.payment_controls.drafts import DraftKind, lock_draft
from kervan.qr import errors
from kervan.qr.intents import Intent, read_intent
from kervan.qr.karekod import CHECKSUM_LENGTH, CodeFormat, parse_code
from kervan.qr.models import QrSession, QrSessionKind, QrSessionStatus
from kervan.qr.schemas import QrSessionResponse
from kervan.transfers.errors import QrCodeUsedError
from kervan.transfers.models import ScannedTransferCode
from kervan.transfers.scanned_codes import require_unpaid_code

SUBMIT_ORDER_TOPIC = Topic("qr.submit_order", Queue.PAYMENTS)
SELECT_PAID_SESSION = select(QrSession).where(QrSession.paid_payload_hash == bindparam("hash"))

SCANNED_SESSIONS = DraftKind(
    QrSession,
    get_owner_id=lambda session: session.user_id,
    is_unsubmitted=lambda session: session.status is QrSessionStatus.SCANNED,
    get_expiry_time=lambda session, _: session.expires_at,
    status_error_type=errors.QrSessionStatusError,
    expiry_error_type=errors.QrSessionExpiredError,
)


async def start_session(caller: Caller, payload: str) -> QrSessionResponse:
    await caller.run_action(Capability.PAY, _consume_scan_limit)
    payload, intent = await to_thread.run_sync(_resolve_code, caller.services, payload)
    return await caller.run_action(Capability.PAY, _insert_session, payload, intent)


def get_session(transaction: Transaction, actor: Actor, session_id: str) -> QrSessionResponse:
    # The lock waits for a confirmation in progress, so a client that polls after a lost response
    # reads the committed outcome.
    session = lock_session(transaction, actor, session_id)
    response = QrSessionResponse.model_validate(session)
    response.is_accepted = (
        session.status is QrSessionStatus.COMPLETED and not session.is_awaiting_till
    )
    if session.status is QrSessionStatus.SCANNED and session.expires_at <= transaction.now:
        response.status = QrSessionStatus.EXPIRED
    return response


def lock_session(transaction: Transaction, actor: Actor, session_id: str) -> QrSession:
    session = transaction.get_record(QrSession, session_id, lock=True)
    if session.user_id != actor.user_id:
        raise NotFoundError("QrSession", session_id)
    return session


def lock_confirmable_session(
    transaction: Transaction, actor: Actor, session_id: str, kind: QrSessionKind
) -> QrSession:
    session = lock_draft(transaction, actor, SCANNED_SESSIONS, session_id)
    if session.kind is not kind:
        raise errors.QrSessionStatusError(f"session_id={session.id} has kind={session.kind}")
    return session


def hash_payload(transaction: Transaction, payload: str) -> str:
    """Hashes the payload without its CRC, which is valid in either letter case."""
    return hash_with_key(transaction.settings, "qr_payload", payload[:-CHECKSUM_LENGTH])


def _consume_scan_limit(transaction: Transaction, actor: Actor) -> None:
    limit = transaction.settings.max_qr_scans_per_minute
    consume_rate_limit(transaction, "qr_scan", actor.user_id, limit, timedelta(minutes=1))


def _resolve_code(services: Services, payload: str) -> tuple[str, Intent]:
    """Returns the full payload, with a short code resolved, and its Intent."""
    terminals = services.gateways.terminals
    code = parse_code(payload)
    if code.format is CodeFormat.SHORT:
        full_payload = terminals.resolve_short_code(payload).payload
        if full_payload is None:
            raise errors.QrCodeUnknownError("the core service does not know the short code")
        payload, code = full_payload, parse_code(full_payload)
    if code.format is not CodeFormat.ATM:
        require_permitted_merchant(services.settings, code.fields.get("52"))
        return payload, read_intent(code, services.clock.get_time())

    atm = terminals.resolve_atm_code(payload).atm
    if atm is None:
        raise errors.QrCodeUnknownError("the core service does not know the ATM code")
    return payload, Intent(
        kind=QrSessionKind.ATM_WITHDRAW,
        name=atm.name,
        terminal_id=atm.terminal_id,
        accepts_deposit=atm.accepts_deposit,
    )


def _insert_session(
    transaction: Transaction, actor: Actor, payload: str, intent: Intent
) -> QrSessionResponse:
    payload_hash = hash_payload(transaction, payload)
    if transaction.fetch_one(SELECT_PAID_SESSION, hash=payload_hash):
        raise QrCodeUsedError("the single-use code is already paid")
    require_unpaid_code(transaction, payload_hash)
    values = asdict(intent)
    code_expires_at = values.pop("code_expires_at")
    session = QrSession(
        user_id=actor.user_id,
        reference=generate_reference(transaction.now),
        payload=payload,
        created_at=transaction.now,
        expires_at=transaction.now + timedelta(seconds=transaction.settings.qr_session_ttl_seconds),
        **values,
    )
    if intent.to_iban is not None:
        transaction.insert_record(
            ScannedTransferCode(
                id=session.id,
                user_id=actor.user_id,
                to_iban=intent.to_iban,
                amount=intent.amount,
                sale_reference=intent.sale_reference,
                invoice_reference=intent.invoice_reference,
                payload_hash=payload_hash if intent.is_single_use else None,
                expires_at=code_expires_at,
                created_at=transaction.now,
            )
        )
    return QrSessionResponse.model_validate(transaction.insert_record(session))
