"""Lists, cancels and reassigns the schedules of a maker who loses payment permission."""

from sqlalchemy import select

from kervan.auth.models import User
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus


def _lock_active_schedules(transaction: Transaction, maker_id: str) -> list[WaitingPayment]:
    statement = select(ScheduledTransfer).where(
        ScheduledTransfer.customer_id == transaction.get_record(User, maker_id).customer_id,
        ScheduledTransfer.status == ScheduleStatus.ACTIVE,
        ScheduledTransfer.maker_id == maker_id,
    )
    return [
        WaitingPayment(
            WaitingPaymentKind.SCHEDULED_TRANSFER,
            schedule.id,
            schedule.from_account_id,
            schedule.to_name,
            schedule.amount,
            schedule.currency,
            schedule.next_date,
        )
        for schedule in transaction.fetch_all(statement.with_for_update())
    ]


def _cancel_schedule(transaction: Transaction, schedule_id: str) -> None:
    schedule = transaction.get_record(ScheduledTransfer, schedule_id)
    transaction.update_record(
        ScheduledTransfer, schedule, status=ScheduleStatus.CANCELLED, next_date=None
    )


def _reassign_schedule(transaction: Transaction, schedule_id: str, admin_id: str) -> None:
    schedule = transaction.get_record(ScheduledTransfer, schedule_id)
    transaction.update_record(ScheduledTransfer, schedule, maker_id=admin_id)


ACTIVE_SCHEDULES = WaitingPayments(_lock_active_schedules, _cancel_schedule, _reassign_schedule)
