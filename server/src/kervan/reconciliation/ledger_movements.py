"""Reads the ledger's side of a reconciliation: postings with the core service's references."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, exists, select, true
from sqlalchemy.orm import InstrumentedAttribute

from kervan.bills.models import BillPayment, BillPaymentStatus
from kervan.branch_cash.models import BranchCashTransaction
from kervan.cards.models import CardTransaction
from kervan.common.calendar import get_start_of_day
from kervan.common.database.models import Entity
from kervan.common.database.transaction import Transaction
from kervan.gateways.movements import Movement, MovementChannel
from kervan.ledger.models import BankAccount, Posting, SubjectType
from kervan.qr.models import QrSession, QrSessionStatus
from kervan.transfers.models import IncomingPayment, Transfer


@dataclass(frozen=True, slots=True)
class MovementSource:
    """The postings on `bank_account` that a record of `model` caused."""

    channel: MovementChannel
    bank_account: BankAccount
    subject_type: SubjectType
    model: type[Entity]
    reference: InstrumentedAttribute[str] | InstrumentedAttribute[str | None]
    # Excludes the records whose postings the core service did not book.
    condition: ColumnElement[bool] | None = None


# The core service books neither a rejected QR payment nor its refund, which has no reference.
IS_REJECTED_QR_PAYMENT = exists().where(
    QrSession.purchase_id == CardTransaction.id, QrSession.status == QrSessionStatus.CANCELLED
)

SOURCES = [
    MovementSource(
        MovementChannel.INTERBANK,
        BankAccount.CLEARING,
        SubjectType.TRANSFER,
        Transfer,
        Transfer.reference,
    ),
    MovementSource(
        MovementChannel.INTERBANK,
        BankAccount.CLEARING,
        SubjectType.INCOMING_PAYMENT,
        IncomingPayment,
        IncomingPayment.reference,
    ),
    MovementSource(
        MovementChannel.CARD,
        BankAccount.CARD_SETTLEMENT,
        SubjectType.CARD_TRANSACTION,
        CardTransaction,
        CardTransaction.core_reference,
        ~IS_REJECTED_QR_PAYMENT,
    ),
    MovementSource(
        MovementChannel.ATM,
        BankAccount.CASH,
        SubjectType.QR_SESSION,
        QrSession,
        QrSession.reference,
    ),
    MovementSource(
        MovementChannel.BRANCH,
        BankAccount.CASH,
        SubjectType.BRANCH_CASH,
        BranchCashTransaction,
        BranchCashTransaction.reference,
    ),
    MovementSource(
        MovementChannel.BILL,
        BankAccount.BILLERS,
        SubjectType.BILL_PAYMENT,
        BillPayment,
        BillPayment.reference,
    ),
    MovementSource(
        MovementChannel.BILL,
        BankAccount.BILLERS,
        SubjectType.CARD_TRANSACTION,
        BillPayment,
        BillPayment.reference,
        # A card's refund is a separate CardTransaction, which has no reference.
        BillPayment.status != BillPaymentStatus.REFUNDED,
    ),
]


def list_ledger_movements(transaction: Transaction, day: date) -> list[Movement]:
    is_on_day = and_(
        Posting.posted_at >= get_start_of_day(day),
        Posting.posted_at < get_start_of_day(day + timedelta(days=1)),
    )
    return [item for source in SOURCES for item in _fetch_movements(transaction, source, is_on_day)]


def search_ledger_movements(transaction: Transaction, references: Sequence[str]) -> list[Movement]:
    return [
        movement
        for source in SOURCES
        for movement in _fetch_movements(transaction, source, source.reference.in_(references))
    ]


def _fetch_movements(
    transaction: Transaction, source: MovementSource, condition: ColumnElement[bool]
) -> list[Movement]:
    statement = (
        select(source.reference, Posting.amount, Posting.currency)
        .join_from(Posting, source.model, source.model.id == Posting.subject_id)
        .where(
            condition,
            Posting.bank_account == source.bank_account,
            Posting.subject_type == source.subject_type,
            source.reference.is_not(None),
            true() if source.condition is None else source.condition,
        )
    )
    # A Movement has the customer's sign, which is the opposite of the bank account's posting.
    return [
        Movement(
            reference=reference, channel=source.channel, amount=-amount, currency=currency.value
        )
        for reference, amount, currency in transaction.execute(statement)
    ]
