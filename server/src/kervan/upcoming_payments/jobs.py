"""Notifies a user once, two days ahead, of each due date on which an account will lack funds."""

from datetime import date, datetime, timedelta

from sqlalchemy import exists, insert, or_, select

from kervan.auth.actor import load_actor
from kervan.auth.models import User
from kervan.common.calendar import ISTANBUL
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.loans.document_texts import localize_date
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.automatic_payments import get_latest_due_date
from kervan.upcoming_payments.models import ShortfallCheck
from kervan.upcoming_payments.schemas import AccountProjection
from kervan.upcoming_payments.service import project_upcoming_payments
from kervan.upcoming_payments.sources import select_due_customer_ids

NOTICE_PERIOD = timedelta(days=2)
# A new hold or instruction creates no posting, so only a periodic check finds its shortfall.
MAX_CHECK_AGE = timedelta(hours=4)
INSERT_FIRST_CHECK = insert(ShortfallCheck).prefix_with("IGNORE")

SHORTFALL_TITLE = LocalizedText(
    tr="Yaklaşan ödemeniz için bakiye yetmiyor", en="Not enough money for a coming payment"
)
SHORTFALL_BODY = LocalizedText(
    tr="{date} gününe kadarki ödemeler için ···· {digits} hesabınızda {amount} eksik.",
    en="Your account ···· {digits} is {amount} short for its payments up to {date}.",
)


def select_users_to_check(transaction: Transaction) -> DueRecords:
    """Select users with a payment due soon: each morning, after a posting and at MAX_CHECK_AGE."""
    today = get_latest_due_date(transaction.settings, transaction.now)
    day_start = datetime.combine(today, transaction.settings.scheduled_transfer_time, ISTANBUL)
    stale_before = max(day_start, transaction.now - MAX_CHECK_AGE)
    customers = select_due_customer_ids(today, today + NOTICE_PERIOD).subquery()
    has_new_posting = exists().where(
        Account.customer_id == User.customer_id, Account.last_posted_at >= ShortfallCheck.checked_at
    )
    return (
        select(User.id)
        .join(customers, customers.c[0] == User.customer_id)
        .outerjoin(ShortfallCheck, ShortfallCheck.id == User.id)
        .where(
            User.is_active,
            or_(
                ShortfallCheck.id.is_(None),
                ShortfallCheck.checked_at < stale_before,
                has_new_posting,
            ),
        )
    )


def announce_shortfalls(transaction: Transaction, user_id: str) -> None:
    transaction.execute(
        INSERT_FIRST_CHECK, id=user_id, checked_at=transaction.now, announced_dates={}
    )
    check = transaction.get_record(ShortfallCheck, user_id, lock=True)
    # `today` advances at `scheduled_transfer_time`, so that no notification is sent at midnight.
    today = get_latest_due_date(transaction.settings, transaction.now)
    upcoming = project_upcoming_payments(
        transaction, load_actor(transaction, user_id), today + NOTICE_PERIOD
    )
    announced_dates = {
        account_id: [day for day in days if date.fromisoformat(day) > today]
        for account_id, days in check.announced_dates.items()
    }
    for projection in upcoming.accounts:
        announced_days = announced_dates.setdefault(projection.account_id, [])
        for item in upcoming.items:
            is_upcoming = item.account_id == projection.account_id and item.due_date > today
            if is_upcoming and item.shortfall and item.due_date.isoformat() not in announced_days:
                _notify_shortfall(transaction, user_id, projection, item.due_date)
                announced_days.append(item.due_date.isoformat())
    transaction.update_record(
        ShortfallCheck, check, checked_at=transaction.now, announced_dates=announced_dates
    )


def _notify_shortfall(
    transaction: Transaction, user_id: str, projection: AccountProjection, day: date
) -> None:
    account = transaction.get_record(Account, projection.account_id)
    balance = next(point.balance for point in projection.balances if point.day == day)
    body = SHORTFALL_BODY.fill_template(
        date=localize_date(day),
        digits=account.iban[-4:],
        amount=localize_money(-balance, account.currency),
    )
    notice = Notice(SHORTFALL_TITLE, body, NotificationTarget.UPCOMING_PAYMENTS, account.id)
    notify_users(transaction, [user_id], notice)


TIMED_JOBS: list[Job] = [
    RecordJob(
        "upcoming_payments.announce_shortfalls",
        select_users_to_check,
        announce_shortfalls,
        timedelta(minutes=15),
    )
]
