"""The dates of a credit card's statement periods. A period includes its cut-off date."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from kervan.cards.models import Card
from kervan.common.business_days import BusinessCalendar
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.settings import Settings

# The 28th is the last day that exists in every month.
MAX_CUT_OFF_DAY = 28
ONE_DAY = timedelta(days=1)


def get_cut_off_date(cut_off_day: int, earliest_date: date) -> date:
    """Returns the first date on or after `earliest_date` whose day of month is `cut_off_day`."""
    cut_off_date = earliest_date.replace(day=cut_off_day)
    return cut_off_date if cut_off_date >= earliest_date else cut_off_date + relativedelta(months=1)


def get_due_date(settings: Settings, calendar: BusinessCalendar, cut_off_date: date) -> date:
    return calendar.get_business_day_on_or_after(
        cut_off_date + timedelta(days=settings.card_due_days)
    )


def get_open_period(card: Card, today: date) -> tuple[date, date]:
    """Returns the first and last day of the card's open period.

    A card without a stored period gets the month that ends at its next cut-off date.
    """
    if card.period_start_date is not None and card.next_cut_off_date is not None:
        return card.period_start_date, card.next_cut_off_date
    cut_off_date = get_cut_off_date(card.cut_off_day, today)
    return cut_off_date - relativedelta(months=1) + ONE_DAY, cut_off_date


def get_billing_date(transaction: Transaction, card: Card) -> date:
    """Returns today, or the start of the open period if that is later.

    The worker can close today's period while this transaction waits for `card`'s lock.
    """
    today = get_local_date(transaction.now)
    return max(today, card.period_start_date or today)
