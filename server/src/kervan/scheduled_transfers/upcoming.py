from datetime import date

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus
from kervan.scheduled_transfers.queries import select_visible_schedules
from kervan.scheduled_transfers.recurrence import is_overdue, list_dates_until


def list_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> list[UpcomingPayment]:
    statement = select_visible_schedules(transaction, actor, [ScheduleStatus.ACTIVE])
    schedules = transaction.fetch_all(statement.order_by(ScheduledTransfer.id))
    return [
        UpcomingPayment(
            kind=UpcomingPaymentKind.SCHEDULED_TRANSFER,
            subject_id=schedule.id,
            counterparty=schedule.to_name,
            due_date=due_date,
            amount=schedule.amount + schedule.estimated_fee,
            currency=schedule.currency,
            account_id=schedule.from_account_id,
            is_automatic=True,
        )
        for schedule in schedules
        for due_date in list_dates_until(schedule, end_date)
        if not is_overdue(due_date, transaction.now)
    ]
