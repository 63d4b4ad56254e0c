"""Card installments. A purchase uses the limit in full at once and is billed monthly."""

from collections.abc import Iterable
from datetime import date, timedelta
from decimal import ROUND_DOWN, Decimal

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, select

from kervan.cards.models import Card, CardTransaction, Installment
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, round_amount
from kervan.ledger.models import Account

IS_UPCOMING = (Installment.due_date > bindparam("today")) & (Installment.amount > 0)
SELECT_UPCOMING = (
    select(Installment)
    .where(Installment.card_id == bindparam("card_id"), IS_UPCOMING)
    .order_by(Installment.due_date, Installment.id)
)
SELECT_UPCOMING_TOTALS = (
    select(Installment.card_id, func.sum(Installment.amount).label("total"))
    .where(Installment.card_id.in_(bindparam("card_ids", expanding=True)), IS_UPCOMING)
    .group_by(Installment.card_id)
)
SELECT_LATEST_FIRST = (
    select(Installment)
    .where(Installment.purchase_id == bindparam("purchase_id"), IS_UPCOMING)
    .order_by(Installment.index.desc())
)


def get_current_month(transaction: Transaction) -> date:
    return get_local_date(transaction.now).replace(day=1)


def get_debt(account: Account) -> Decimal:
    """Returns the debt, or zero if the balance is positive, for example after a refund."""
    return max(ZERO, -account.balance)


def get_upcoming_totals(transaction: Transaction, card_ids: Iterable[str]) -> dict[str, Decimal]:
    """Return, by card id, the part of the debt that is not yet due."""
    today = get_local_date(transaction.now)
    rows = transaction.execute(SELECT_UPCOMING_TOTALS, card_ids=list(card_ids), today=today)
    return {row.card_id: row.total for row in rows}


def create_installments(
    transaction: Transaction, card: Card, purchase: CardTransaction, first_date: date
) -> None:
    """Creates monthly installments on the primary `card`. The last has the rounding remainder."""
    count = purchase.installment_count
    regular_amount = round_amount(purchase.amount / count, ROUND_DOWN)
    last_amount = purchase.amount - regular_amount * (count - 1)
    transaction.insert_records(
        [
            Installment(
                card_id=card.id,
                purchase_id=purchase.id,
                index=index,
                due_date=_get_due_date(card, first_date, index),
                amount=last_amount if index == count else regular_amount,
            )
            for index in range(1, count + 1)
        ]
    )


def cancel_installments(
    transaction: Transaction, purchase_id: str, amount: Decimal, today: date
) -> Decimal:
    """Reduces the upcoming installments by up to `amount`, latest first. Returns the reduction."""
    installments = transaction.fetch_all(SELECT_LATEST_FIRST, purchase_id=purchase_id, today=today)
    reductions = _reduce_installments(transaction, installments, amount)
    return sum((reduction for _, reduction in reductions), ZERO)


def settle_prepaid_installments(transaction: Transaction, card: Card, today: date) -> None:
    """Applies a credit that exceeds the due debt to the earliest upcoming installments.

    The caller has locked and credited `card`. The paid part becomes an installment due `today`, so
    that one statement lists both it and the payment.
    """
    installments = transaction.fetch_all(SELECT_UPCOMING, card_id=card.id, today=today)
    debt = get_debt(transaction.get_record(Account, card.account_id))
    prepaid_amount = sum((installment.amount for installment in installments), ZERO) - debt
    transaction.insert_records(
        [
            Installment(
                card_id=card.id,
                purchase_id=installment.purchase_id,
                index=installment.index,
                due_date=today,
                amount=amount,
            )
            for installment, amount in _reduce_installments(
                transaction, installments, prepaid_amount
            )
        ]
    )


def _get_due_date(card: Card, first_date: date, index: int) -> date:
    due_date = first_date + relativedelta(months=index - 1)
    # A short month can clamp `due_date` to the cut-off day, which is in the previous installment's
    # period.
    is_in_previous_period = due_date.day <= card.cut_off_day < first_date.day
    return due_date + timedelta(days=1) if is_in_previous_period else due_date


def _reduce_installments(
    transaction: Transaction, installments: Iterable[Installment], amount: Decimal
) -> list[tuple[Installment, Decimal]]:
    reductions = []
    for installment in installments:
        if amount <= 0:
            break
        reduction = min(amount, installment.amount)
        transaction.update_record(Installment, installment, amount=installment.amount - reduction)
        reductions.append((installment, reduction))
        amount -= reduction
    return reductions
