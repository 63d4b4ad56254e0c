"""Restrictions that prevent a card from paying, at a terminal or in the app."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, select

from kervan.cards import errors
from kervan.cards.arrears import find_arrears, find_latest_statement, is_suspended
from kervan.cards.installments import get_current_month
from kervan.cards.models import (
    Card,
    CardKind,
    CardStatus,
    CardTransaction,
    CardTransactionKind,
    DeclineReason,
)
from kervan.cards.statement_models import CardStatement
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.money import ZERO
from kervan.common.settings import Settings

RESTRICTION_ERRORS: dict[DeclineReason, type[ApiError]] = {
    DeclineReason.CARD_CLOSED: errors.CardClosedError,
    DeclineReason.CARD_NOT_ACTIVATED: errors.CardNotActivatedError,
    DeclineReason.CARD_EXPIRED: errors.CardExpiredError,
    DeclineReason.CARD_FROZEN: errors.CardFrozenError,
    DeclineReason.CARD_SUSPENDED: errors.CardSuspendedError,
    DeclineReason.PAYMENT_OVERDUE: errors.CardPaymentOverdueError,
}
SELECT_MONTHLY_TOTALS = (
    select(
        CardTransaction.card_id,
        func.sum(CardTransaction.amount - CardTransaction.refunded_amount).label("total"),
    )
    .where(
        CardTransaction.card_id.in_(bindparam("card_ids", expanding=True)),
        CardTransaction.kind.in_([CardTransactionKind.PURCHASE, CardTransactionKind.PENDING]),
        CardTransaction.month == bindparam("month"),
    )
    .group_by(CardTransaction.card_id)
)


def get_expiry_date(card: Card) -> date:
    """Returns the last day on which `card` is valid."""
    return date(card.expiry_year, card.expiry_month, 1) + relativedelta(day=31)


def find_restriction(
    settings: Settings, card: Card, statement: CardStatement | None, today: date
) -> DeclineReason | None:
    """Returns the reason why `card` cannot pay `today`, or None.

    `statement` is the latest statement of the card that `card` is billed to.
    """
    if card.status in (CardStatus.LOST, CardStatus.CLOSED):
        return DeclineReason.CARD_CLOSED
    if card.status is CardStatus.INACTIVE:
        return DeclineReason.CARD_NOT_ACTIVATED
    if today > get_expiry_date(card):
        return DeclineReason.CARD_EXPIRED
    if card.is_frozen:
        return DeclineReason.CARD_FROZEN
    if statement is None:
        return None
    if is_suspended(settings, statement, today):
        return DeclineReason.CARD_SUSPENDED
    arrears = find_arrears(statement, today)
    if arrears and (today - arrears.due_date).days >= settings.card_overdue_decline_days:
        return DeclineReason.PAYMENT_OVERDUE
    return None


def load_restriction(transaction: Transaction, card: Card) -> DeclineReason | None:
    statement = None
    if card.kind is CardKind.CREDIT:
        statement = find_latest_statement(transaction, card.primary_card_id or card.id)
    return find_restriction(transaction.settings, card, statement, get_local_date(transaction.now))


def require_usable_card(transaction: Transaction, card: Card) -> None:
    if reason := load_restriction(transaction, card):
        raise RESTRICTION_ERRORS[reason](f"card_id={card.id} has restriction={reason}")


def require_open_card(card: Card) -> None:
    if card.status is CardStatus.CLOSED:
        raise errors.CardClosedError(f"card_id={card.id} is closed")


def require_permitted_merchant(settings: Settings, category_code: str | None) -> None:
    if category_code in settings.prohibited_merchant_category_codes:
        raise errors.MerchantNotPermittedError(f"category_code={category_code} is prohibited")


def get_monthly_totals(transaction: Transaction, card_ids: Iterable[str]) -> dict[str, Decimal]:
    """Return, by card id, this month's purchases and holds, less their refunds."""
    month = get_current_month(transaction)
    rows = transaction.execute(SELECT_MONTHLY_TOTALS, card_ids=list(card_ids), month=month)
    return {row.card_id: row.total for row in rows}


def exceeds_spending_limit(transaction: Transaction, card: Card, amount: Decimal) -> bool:
    if card.monthly_spending_limit is None:
        return False
    spent_amount = get_monthly_totals(transaction, [card.id]).get(card.id, ZERO)
    return spent_amount + amount > card.monthly_spending_limit
