from datetime import timedelta

from sqlalchemy import delete, select

from kervan.auth.models import Customer
from kervan.cards import lifecycle, orders, settlement, statement_cycle
from kervan.cards.lifecycle_models import CardOrder
from kervan.cards.models import Card, CardKind, CardTransaction, DebtPayment, DebtPaymentStatus
from kervan.cards.statement_models import CardStatement
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.consumers import OutboxHandler
from kervan.common.jobs.outbox import Topic
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.payment_controls.automatic_payments import get_latest_due_date

MINUTE = timedelta(minutes=1)


def delete_unused_payment_drafts(services: Services) -> None:
    statement = delete(DebtPayment).where(
        DebtPayment.status == DebtPaymentStatus.DRAFT,
        DebtPayment.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


def _select_ended_periods(transaction: Transaction) -> DueRecords:
    """Selects the credit cards whose statement period has ended or is not set.

    A period closes at `scheduled_transfer_time`, so that no notification is sent at midnight.
    """
    today = get_latest_due_date(transaction.settings, transaction.now)
    return select(Card.id).where(
        Card.kind == CardKind.CREDIT,
        Card.primary_card_id.is_(None),
        (Card.next_cut_off_date < today) | Card.next_cut_off_date.is_(None),
    )


def _select_due_reminders(transaction: Transaction) -> DueRecords:
    today = get_latest_due_date(transaction.settings, transaction.now)
    return select(CardStatement.card_id).where(CardStatement.next_reminder_date <= today)


def _select_expired_holds(transaction: Transaction) -> DueRecords:
    return select(CardTransaction.id).where(CardTransaction.hold_expires_at <= transaction.now)


def _select_addressed_orders(_: Transaction) -> DueRecords:
    return (
        select(CardOrder.id)
        .join(Customer)
        .where(Customer.has_unaddressed_card_order, Customer.address != "", orders.IS_UNADDRESSED)
    )


CLOSE_PERIODS = RecordJob(
    "cards.close_periods", _select_ended_periods, statement_cycle.close_ended_periods, MINUTE
)
TIMED_JOBS: list[Job] = [
    CLOSE_PERIODS,
    RecordJob("cards.remind", _select_due_reminders, statement_cycle.send_reminder, MINUTE),
    RecordJob("cards.expire_holds", _select_expired_holds, settlement.expire_hold, MINUTE),
    RecordJob(
        "cards.renew", lifecycle.select_renewable_card_ids, lifecycle.renew_card, timedelta(hours=1)
    ),
    RecordJob("cards.dispatch", _select_addressed_orders, orders.dispatch_addressed_order, MINUTE),
    TimedJob(delete_unused_payment_drafts, timedelta(hours=1)),
]
OUTBOX_HANDLERS: dict[Topic, OutboxHandler] = {
    orders.ISSUE_TOPIC: orders.issue_ordered_card,
    orders.CLOSE_TOPIC: orders.close_card_token,
}
