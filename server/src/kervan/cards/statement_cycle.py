"""Closes a credit card's statement periods and sends the payment reminders."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from decimal import ROUND_UP, Decimal

from kervan.auth.models import Customer
from kervan.cards import arrears, statement_notices
from kervan.cards.balances import get_credit_limit
from kervan.cards.models import Card, CardStatus
from kervan.cards.periods import ONE_DAY, get_cut_off_date, get_due_date, get_open_period
from kervan.cards.statement_lines import list_lines
from kervan.cards.statement_models import CardStatement
from kervan.cards.statement_schemas import CardStatementLineResponse
from kervan.common.business_days import BusinessCalendar, load_business_calendar
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, round_amount
from kervan.common.settings import Settings
from kervan.ledger.models import Account
from kervan.payment_controls.automatic_payments import get_latest_due_date


def close_ended_periods(transaction: Transaction, card_id: str) -> None:
    """Creates a statement for each ended period and stores the dates of the open period.

    The loop runs more than once only after worker downtime.
    """
    card = transaction.get_record(Card, card_id, lock=True)
    today = get_local_date(transaction.now)
    start_date, cut_off_date = get_open_period(card, today)
    calendar = load_business_calendar(transaction)
    statement = None
    while cut_off_date < get_latest_due_date(transaction.settings, transaction.now):
        statement = _close_period(transaction, card, start_date, cut_off_date, calendar)
        start_date = cut_off_date + ONE_DAY
        cut_off_date = _get_following_cut_off(transaction.settings, card, cut_off_date, calendar)
    transaction.update_record(
        Card, card, period_start_date=start_date, next_cut_off_date=cut_off_date
    )
    if statement is not None and arrears.get_remaining_debt(statement):
        statement_notices.notify_statement_ready(transaction, card, statement)


def send_reminder(transaction: Transaction, card_id: str) -> None:
    card = transaction.get_record(Card, card_id, lock=True)
    statement = arrears.find_latest_statement(transaction, card_id)
    today = get_local_date(transaction.now)
    if not statement or not statement.next_reminder_date or statement.next_reminder_date > today:
        return
    is_past_due = today > statement.due_date
    if is_past_due and arrears.get_remaining_minimum(statement):
        statement_notices.notify_minimum_missed(transaction, card, statement)
    elif not is_past_due and arrears.get_remaining_debt(statement):
        statement_notices.notify_due_soon(transaction, card, statement)
    next_date = None if is_past_due else statement.due_date + ONE_DAY
    transaction.update_record(CardStatement, statement, next_reminder_date=next_date)


def _get_following_cut_off(
    settings: Settings, card: Card, cut_off_date: date, calendar: BusinessCalendar
) -> date:
    """Returns the cut-off date that follows `cut_off_date`.

    If `cut_off_day` has changed, the result is after the due date of the current statement.
    """
    due_date = get_due_date(settings, calendar, cut_off_date)
    earliest_date = cut_off_date if cut_off_date.day == card.cut_off_day else due_date
    return get_cut_off_date(card.cut_off_day, earliest_date + ONE_DAY)


def _calculate_due_date(
    transaction: Transaction, calendar: BusinessCalendar, cut_off_date: date
) -> date:
    """Returns the due date for `cut_off_date`.

    If that date is fewer than `card_reminder_days` away, as after worker downtime, the due date is
    calculated from today instead.
    """
    settings, today = transaction.settings, get_local_date(transaction.now)
    due_date = get_due_date(settings, calendar, cut_off_date)
    is_late = (due_date - today).days < settings.card_reminder_days
    return get_due_date(settings, calendar, today) if is_late else due_date


def _close_period(
    transaction: Transaction,
    card: Card,
    start_date: date,
    cut_off_date: date,
    calendar: BusinessCalendar,
) -> CardStatement | None:
    settings = transaction.settings
    account = transaction.get_record(Account, card.account_id)
    unbilled_lines = list_lines(transaction, card.id, start_date)
    lines = [line for line in unbilled_lines if line.date <= cut_off_date]
    later_lines = [line for line in unbilled_lines if line.date > cut_off_date]
    # The opening debt comes from the ledger, so a card's first statement carries its older debt.
    opening_debt = -account.balance - _sum_amounts(unbilled_lines)
    if card.status is CardStatus.CLOSED and not opening_debt and not lines:
        return None

    closing_debt = opening_debt + _sum_amounts(lines)
    limit = get_credit_limit(card, account)
    due_date = _calculate_due_date(transaction, calendar, cut_off_date)
    next_cut_off_date = _get_following_cut_off(settings, card, cut_off_date, calendar)
    statement = CardStatement(
        card_id=card.id,
        period_start_date=start_date,
        cut_off_date=cut_off_date,
        due_date=due_date,
        next_cut_off_date=next_cut_off_date,
        next_due_date=get_due_date(settings, calendar, next_cut_off_date),
        holder_name=card.holder_name,
        address=transaction.get_record(Customer, card.customer_id).address,
        last_four_digits=card.last_four_digits,
        credit_limit=limit,
        opening_debt=opening_debt,
        charge_total=_sum_amounts(line for line in lines if line.amount > 0),
        credit_total=_sum_credits(lines),
        closing_debt=closing_debt,
        minimum_payment=_calculate_minimum(settings, limit, closing_debt),
        next_reminder_date=due_date - timedelta(days=settings.card_reminder_days),
        created_at=transaction.now,
    )
    if previous := arrears.find_latest_statement(transaction, card.id):
        _carry_over_arrears(transaction, previous, statement, lines)
    if not statement.minimum_payment:
        statement.minimum_paid_date = cut_off_date
    return _apply_later_credits(transaction, transaction.insert_record(statement), later_lines)


def _carry_over_arrears(
    transaction: Transaction,
    previous: CardStatement,
    statement: CardStatement,
    lines: Sequence[CardStatementLineResponse],
) -> None:
    """Stores `previous`'s paid amount at the cut-off and carries its arrears into `statement`."""
    previous = transaction.update_record(
        CardStatement,
        previous,
        is_latest=False,
        next_reminder_date=None,
        paid_amount=_sum_credits(_list_payments(previous, lines)),
    )
    day = statement.cut_off_date + ONE_DAY
    statement.carried_missed_count = arrears.count_missed_minimums(
        transaction.settings, previous, day
    )
    if unpaid := arrears.find_arrears(previous, day):
        statement.carried_arrears, statement.carried_arrears_date = unpaid.amount, unpaid.due_date
        statement.minimum_payment = max(statement.minimum_payment, unpaid.amount)


def _apply_later_credits(
    transaction: Transaction, statement: CardStatement, lines: Sequence[CardStatementLineResponse]
) -> CardStatement:
    """Records the payments that were made between the cut-off and the closing of the period."""
    for line in _list_payments(statement, lines):
        statement = arrears.record_statement_payment(
            transaction, statement, -line.amount, line.date
        )
    return statement


def _list_payments(
    statement: CardStatement, later_lines: Sequence[CardStatementLineResponse]
) -> list[CardStatementLineResponse]:
    return [
        line
        for line in later_lines
        if line.amount < 0 and arrears.is_statement_credit(statement, line.purchase_date)
    ]


def _calculate_minimum(settings: Settings, limit: Decimal, debt: Decimal) -> Decimal:
    rate = (
        settings.card_high_limit_minimum_payment_rate
        if limit > settings.card_high_limit_threshold
        else settings.card_minimum_payment_rate
    )
    return round_amount(max(ZERO, debt) * rate, ROUND_UP)


def _sum_amounts(lines: Iterable[CardStatementLineResponse]) -> Decimal:
    return sum((line.amount for line in lines), ZERO)


def _sum_credits(lines: Iterable[CardStatementLineResponse]) -> Decimal:
    return sum((-line.amount for line in lines if line.amount < 0), ZERO)
