"""A card's transactions, spending and upcoming installments."""

from dateutil.relativedelta import relativedelta
from sqlalchemy import bindparam, func, select

from kervan.auth.actor import Actor
from kervan.auth.policy import Capability, has_capability
from kervan.cards.access import get_card_access, get_card_record
from kervan.cards.disputes import is_disputable
from kervan.cards.installments import SELECT_UPCOMING, get_current_month
from kervan.cards.models import CardTransaction, CardTransactionKind
from kervan.cards.schemas import (
    CardInstallmentResponse,
    CardTransactionFilter,
    CardTransactionResponse,
    CategorySpendingResponse,
    MonthlySpendingResponse,
)
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.schemas import Page

SPENDING_MONTH_COUNT = 12

IS_SPENDING = (CardTransaction.kind == CardTransactionKind.PURCHASE) & (
    CardTransaction.refunded_amount < CardTransaction.amount
)
_net_amount = func.sum(CardTransaction.amount - CardTransaction.refunded_amount).label("amount")
SELECT_SPENDING = (
    select(
        CardTransaction.month,
        CardTransaction.category,
        _net_amount,
        func.count().label("transaction_count"),
    )
    .where(
        CardTransaction.card_id == bindparam("card_id"),
        CardTransaction.month >= bindparam("first_month"),
        IS_SPENDING,
    )
    .group_by(CardTransaction.month, CardTransaction.category)
    .order_by(_net_amount.desc(), CardTransaction.category)
)
SELECT_UPCOMING_WITH_PURCHASE = SELECT_UPCOMING.join(CardTransaction).add_columns(
    CardTransaction.installment_count, CardTransaction.merchant_name, CardTransaction.category
)


def list_card_transactions(
    transaction: Transaction, actor: Actor, card_id: str, query: CardTransactionFilter
) -> Page[CardTransactionResponse]:
    get_card_access(transaction, actor, card_id)
    statement = select(CardTransaction).where(CardTransaction.card_id == card_id)
    index_name = "ix_card_transactions_card_id_id"
    if query.month is not None:
        index_name = "ix_card_transactions_card_id_month_id"
        statement = statement.where(CardTransaction.month == query.month.replace(day=1))
    if query.category is not None:
        statement = statement.where(CardTransaction.category == query.category, IS_SPENDING)
    records, next_cursor = fetch_page(transaction, CardTransaction, statement, query, index_name)
    items = [_build_transaction_response(transaction, actor, record) for record in records]
    return Page[CardTransactionResponse](items=items, next_cursor=next_cursor)


def get_card_transaction(
    transaction: Transaction, actor: Actor, record_id: str
) -> CardTransactionResponse:
    record = get_card_record(transaction, actor, CardTransaction, record_id)
    return _build_transaction_response(transaction, actor, record)


def list_monthly_spending(
    transaction: Transaction, actor: Actor, card_id: str
) -> Page[MonthlySpendingResponse]:
    """Returns the spending by category of each month, newest first.

    A refund is subtracted in the month of its purchase, so no total is negative.
    """
    get_card_access(transaction, actor, card_id)
    current_month = get_current_month(transaction)
    months = [current_month - relativedelta(months=age) for age in range(SPENDING_MONTH_COUNT)]
    rows = transaction.execute(SELECT_SPENDING, card_id=card_id, first_month=months[-1]).all()
    items = []
    for month in months:
        categories = [
            CategorySpendingResponse.model_validate(row) for row in rows if row.month == month
        ]
        total = sum((category.amount for category in categories), ZERO)
        items.append(MonthlySpendingResponse(month=month, total=total, categories=categories))
    return Page[MonthlySpendingResponse](items=items)


def list_upcoming_installments(
    transaction: Transaction, actor: Actor, card_id: str
) -> Page[CardInstallmentResponse]:
    get_card_access(transaction, actor, card_id)
    today = get_local_date(transaction.now)
    rows = transaction.execute(SELECT_UPCOMING_WITH_PURCHASE, card_id=card_id, today=today)
    items = [CardInstallmentResponse.model_validate(dict(row)) for row in rows.mappings()]
    return Page[CardInstallmentResponse](items=items)


def _build_transaction_response(
    transaction: Transaction, actor: Actor, record: CardTransaction
) -> CardTransactionResponse:
    response = CardTransactionResponse.model_validate(record)
    can_manage = has_capability(actor, Capability.MANAGE_CARDS)
    response.can_dispute = can_manage and is_disputable(transaction, record)
    response.dispute_case_id = record.dispute_case_id if can_manage else None
    return response
