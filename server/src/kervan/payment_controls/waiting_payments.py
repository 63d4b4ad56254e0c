"""Defines how each package lists, stops and reassigns a company user's unexecuted payments."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency


class WaitingPaymentKind(StrEnum):
    PENDING_APPROVAL = "pending_approval"
    QUEUED_TRANSFER = "queued_transfer"
    AUTOMATIC_BILL = "automatic_bill"
    SCHEDULED_TRANSFER = "scheduled_transfer"
    BULK_PAYMENT = "bulk_payment"
    SAVING_ORDER = "saving_order"


@dataclass(frozen=True, slots=True)
class WaitingPayment:
    kind: WaitingPaymentKind
    # The id that `stop_payment` and `reassign_payment` receive.
    subject_id: str
    account_id: str
    counterparty: str
    # For a recurring payment, the most that one run pays.
    amount: Decimal
    currency: Currency
    due_date: date | None = None
    # The id of the bulk payment, if it is a payroll.
    payroll_id: str | None = None


@dataclass(frozen=True, slots=True)
class WaitingPayments:
    """One kind of payment that is stopped or reassigned when its maker loses the right to pay."""

    # Takes the maker's id, and locks the records that it returns.
    lock_payments: Callable[[Transaction, str], list[WaitingPayment]]
    # Takes the subject's id.
    stop_payment: Callable[[Transaction, str], None]
    # Takes the subject's id and the id of the admin who becomes its maker.
    reassign_payment: Callable[[Transaction, str, str], None]
