from datetime import timedelta

import structlog
from sqlalchemy import bindparam, delete, select

from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.gateways.terminals import TerminalOrder
from kervan.qr import atms, merchants
from kervan.qr.models import QrSession, QrSessionKind, QrSessionStatus
from kervan.qr.sessions import SUBMIT_ORDER_TOPIC

logger = structlog.get_logger()

SELECT_OVERDUE_SESSIONS = select(QrSession).where(
    QrSession.status == QrSessionStatus.CONFIRMED, QrSession.expires_at <= bindparam("now")
)


def submit_order(services: Services, payload: JsonObject) -> None:
    """Tell the terminal what the customer confirmed. The outbox retries a GatewayError."""
    session = services.run_in_transaction_sync(
        lambda transaction: transaction.get_record(QrSession, payload["session_id"])
    )
    is_merchant = session.kind is QrSessionKind.MERCHANT
    # After 120 s the customer may have left, so a delayed order must not open the cash slot.
    if not is_merchant and session.expires_at <= services.clock.get_time():
        return
    order = TerminalOrder.model_validate(session, from_attributes=True)
    is_accepted = services.gateways.terminals.submit_order(order).status == "accepted"
    if is_merchant:
        settle_payment = merchants.accept_payment if is_accepted else merchants.reverse_payment
        services.run_in_transaction_sync(settle_payment, session.id)
    elif not is_accepted:
        services.run_in_transaction_sync(atms.apply_cancellation, session.reference)


def cancel_overdue_atm_sessions(services: Services) -> None:
    """A session whose cancellation fails keeps its hold and is tried again on the next run."""
    overdue_sessions = services.run_in_transaction_sync(
        Transaction.fetch_all, SELECT_OVERDUE_SESSIONS, now=services.clock.get_time()
    )
    for session in overdue_sessions:
        try:
            atms.request_cancellation(services, session.reference)
        except Exception as error:
            logger.warning("atm_cancellation_failed", session_id=session.id, exc_info=error)


def delete_unused_sessions(services: Services) -> None:
    cutoff = services.clock.get_time() - UNUSED_DRAFT_RETENTION
    is_unused = (QrSession.status == QrSessionStatus.SCANNED) & (QrSession.expires_at < cutoff)
    delete_in_batches(services, delete(QrSession).where(is_unused))


OUTBOX_HANDLERS = {SUBMIT_ORDER_TOPIC: submit_order}
TIMED_JOBS = [
    TimedJob(cancel_overdue_atm_sessions, timedelta(seconds=2)),
    TimedJob(delete_unused_sessions, timedelta(hours=1)),
]
