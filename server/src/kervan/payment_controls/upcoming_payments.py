"""Defines the types in which each package reports its upcoming payments."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency


class UpcomingPaymentKind(StrEnum):
    """Members are in the order in which an account pays them on the same day."""

    FINANCING_INSTALLMENT = "financing_installment"
    CARD_STATEMENT = "card_statement"
    BILL = "bill"
    SCHEDULED_TRANSFER = "scheduled_transfer"
    PAYROLL = "payroll"
    SAVING_ORDER = "saving_order"


@dataclass(frozen=True, slots=True)
class UpcomingPayment:
    kind: UpcomingPaymentKind
    # The record that the app opens: a loan, card, subscription, schedule, bulk payment or order.
    subject_id: str
    counterparty: str
    # In the past for an overdue item.
    due_date: date
    # Fees included.
    amount: Decimal
    currency: Currency
    # None if the customer has not chosen a paying account.
    account_id: str | None
    is_automatic: bool


# Returns the unpaid items that the actor can see, due on or before the date.
UpcomingPaymentSource = Callable[[Transaction, Actor, date], list[UpcomingPayment]]
