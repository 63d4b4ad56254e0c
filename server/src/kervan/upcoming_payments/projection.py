"""Subtracts upcoming payments from the current balances. It does no I/O and assumes no income."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from datetime import date, timedelta

from kervan.common.money import ZERO, Currency
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.models import Account, AccountType
from kervan.payment_controls.upcoming_payments import UpcomingPayment, UpcomingPaymentKind
from kervan.upcoming_payments.schemas import (
    AccountProjection,
    AccountShortfall,
    ProjectedBalance,
    UpcomingPaymentResponse,
)

KIND_ORDER = list(UpcomingPaymentKind)
PAYING_TYPES = (AccountType.CURRENT, AccountType.COMMERCIAL)


def project_payments(
    payments: Iterable[UpcomingPayment], accounts: Sequence[Account], today: date
) -> list[UpcomingPaymentResponse]:
    """Apply `payments` in the worker's collection order, and return them in date order.

    `accounts` are the open accounts, oldest first.
    """
    balances = {account.id: get_available_balance(account) for account in accounts}
    default_account_id = next(
        (
            item.id
            for item in accounts
            if item.currency is Currency.TRY and item.type in PAYING_TYPES
        ),
        None,
    )
    items = []
    for payment in sorted(payments, key=lambda payment: _get_payment_order(payment, today)):
        # An automatic payment has no `account_id` if the user cannot see its paying account.
        account_id = payment.account_id or (None if payment.is_automatic else default_account_id)
        shortfall = None
        if account_id in balances:
            if payment.amount <= balances[account_id]:
                balances[account_id] -= payment.amount
            else:
                shortfall = payment.amount - balances[account_id]
        fields = asdict(payment) | {"account_id": account_id, "shortfall": shortfall}
        items.append(UpcomingPaymentResponse(**fields))
    return sorted(items, key=lambda item: item.due_date)


def project_account(
    account: Account, items: Sequence[UpcomingPaymentResponse], today: date, end_date: date
) -> AccountProjection:
    """Project the account's daily balance from `today` to `end_date`.

    Every item is subtracted even without funds, so a negative balance is the shortfall.
    """
    available = get_available_balance(account)
    own_items = [item for item in items if item.account_id == account.id]
    days = [today + timedelta(days=offset) for offset in range((end_date - today).days + 1)]
    balances = [
        ProjectedBalance(
            day=day,
            balance=available - sum((i.amount for i in own_items if i.due_date <= day), ZERO),
        )
        for day in days
    ]
    shortfalls = (
        AccountShortfall(day=point.day, amount=-point.balance)
        for point in balances
        if point.balance < 0
    )
    return AccountProjection(
        account_id=account.id,
        currency=account.currency,
        available=available,
        balances=balances,
        first_shortfall=next(shortfalls, None),
    )


def _get_payment_order(payment: UpcomingPayment, today: date) -> tuple[date, int, date, str]:
    """Return the sort key of `payment`. An overdue payment sorts as if it were due today."""
    kind_index = KIND_ORDER.index(payment.kind)
    return max(payment.due_date, today), kind_index, payment.due_date, payment.subject_id
