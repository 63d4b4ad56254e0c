from datetime import timedelta

from sqlalchemy import delete, exists, select

from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import OutboxMessage, PaymentSubject, Queue, Topic, enqueue_payment
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.gateways.terminals import TerminalOrder
from kervan.qr import atms, merchants
from kervan.qr.models import QrSession, QrSessionKind, QrSessionStatus
from kervan.qr.sessions import SUBMIT_ORDER_TOPIC

CANCEL_SESSION_TOPIC = Topic("qr.cancel_atm_session", Queue.BATCH_PAYMENTS)


def submit_order(services: Services, payload: JsonObject) -> None:
    """Sends the confirmed order to the terminal. The outbox retries after a GatewayError."""
    session = services.run_in_transaction_sync(
        lambda transaction: transaction.get_record(QrSession, payload["session_id"])
    )
    is_merchant = session.kind is QrSessionKind.MERCHANT
    # After `expires_at` the customer may have left the ATM, so a delayed order is not sent.
    if not is_merchant and session.expires_at <= services.clock.get_time():
        return
    order = TerminalOrder.model_validate(session, from_attributes=True)
    is_accepted = services.gateways.terminals.submit_order(order).status == "accepted"
    if is_merchant:
        settle_payment = merchants.accept_payment if is_accepted else merchants.reverse_payment
        services.run_in_transaction_sync(settle_payment, session.id)
    elif not is_accepted:
        services.run_in_transaction_sync(atms.apply_cancellation, session.reference)


def cancel_atm_session(services: Services, payload: JsonObject) -> None:
    """Requests the cancellation of an overdue ATM session.

    The hold stays until the core service confirms that no cash was dispensed.
    """
    atms.request_cancellation(services, payload["reference"])


def _select_overdue_sessions(transaction: Transaction) -> DueRecords:
    is_cancellation_queued = exists().where(
        OutboxMessage.topic == CANCEL_SESSION_TOPIC.name, OutboxMessage.subject_id == QrSession.id
    )
    return select(QrSession.id, QrSession.account_id, QrSession.reference).where(
        QrSession.status == QrSessionStatus.CONFIRMED,
        QrSession.expires_at <= transaction.now,
        ~is_cancellation_queued,
    )


def _enqueue_cancellation(transaction: Transaction, session_id: str) -> None:
    session = transaction.get_record(QrSession, session_id, lock=True)
    if session.status is QrSessionStatus.CONFIRMED:
        subject = PaymentSubject(session.id, str(session.account_id), session.reference)
        enqueue_payment(transaction, CANCEL_SESSION_TOPIC, subject, reference=session.reference)


def delete_unused_sessions(services: Services) -> None:
    cutoff = services.clock.get_time() - UNUSED_DRAFT_RETENTION
    is_unused = (QrSession.status == QrSessionStatus.SCANNED) & (QrSession.expires_at < cutoff)
    delete_in_batches(services, delete(QrSession).where(is_unused))


OUTBOX_HANDLERS = {SUBMIT_ORDER_TOPIC: submit_order, CANCEL_SESSION_TOPIC: cancel_atm_session}
TIMED_JOBS: list[Job] = [
    RecordJob(
        "qr.cancel_overdue_atm_sessions",
        _select_overdue_sessions,
        _enqueue_cancellation,
        timedelta(seconds=2),
    ),
    TimedJob(delete_unused_sessions, timedelta(hours=1)),
]
