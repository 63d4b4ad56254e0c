"""Loads each open bill's active payment, and whether its instruction will pay it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import exists, or_, select

from kervan.bills.models import (
    ACTIVE_STATUSES,
    Bill,
    BillInstruction,
    BillPayment,
    BillPaymentStatus,
)
from kervan.bills.schemas import BillResponse
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ServiceUnavailableError
from kervan.ledger.errors import InsufficientFundsError

# An automatic payment is retried only after these errors. After any other error, the bill must be
# paid manually.
RETRIED_ERROR_CODES = (InsufficientFundsError.code, ServiceUnavailableError.code)
# An earlier automatic payment blocks a new one, even if it was refunded, rejected or expired.
BLOCKS_AUTOMATIC_PAYMENT = or_(BillPayment.status.in_(ACTIVE_STATUSES), BillPayment.is_automatic)
HAS_BLOCKING_PAYMENT = exists().where(BillPayment.bill_id == Bill.id, BLOCKS_AUTOMATIC_PAYMENT)


@dataclass(frozen=True, slots=True)
class BillState:
    bill: Bill
    # The payment with status `pending_approval` or `in_progress`, if there is one.
    active_payment: BillPayment | None
    will_be_paid_automatically: bool


def load_bill_states(
    transaction: Transaction, bills: Sequence[Bill], instructions: dict[str, BillInstruction]
) -> list[BillState]:
    """Returns the states of the unpaid `bills`, ordered by due date."""
    payments = transaction.fetch_all(
        select(BillPayment).where(
            BillPayment.bill_id.in_([bill.id for bill in bills]), BLOCKS_AUTOMATIC_PAYMENT
        )
    )
    blocked_ids = {payment.bill_id for payment in payments}
    paid_ids = {item.bill_id for item in payments if item.status is BillPaymentStatus.PAID}
    active_payments = {item.bill_id: item for item in payments if item.status in ACTIVE_STATUSES}
    return [
        BillState(
            bill,
            active_payments.get(bill.id),
            bill.id not in blocked_ids
            and _is_covered_by_instruction(bill, instructions.get(bill.subscription_id)),
        )
        for bill in sorted(bills, key=lambda bill: (bill.due_date, bill.bill_number))
        if bill.id not in paid_ids
    ]


def fetch_bills(transaction: Transaction, subscription_ids: Collection[str]) -> Sequence[Bill]:
    return transaction.fetch_all(select(Bill).where(Bill.subscription_id.in_(subscription_ids)))


def fetch_instructions(
    transaction: Transaction, subscription_ids: Collection[str]
) -> dict[str, BillInstruction]:
    statement = select(BillInstruction).where(BillInstruction.id.in_(subscription_ids))
    return {instruction.id: instruction for instruction in transaction.fetch_all(statement)}


def build_bill_response(state: BillState) -> BillResponse:
    response = BillResponse.model_validate(state.bill)
    response.will_be_paid_automatically = state.will_be_paid_automatically
    if payment := state.active_payment:
        response.payment_id, response.payment_status = payment.id, payment.status
    return response


def _is_covered_by_instruction(bill: Bill, instruction: BillInstruction | None) -> bool:
    is_retried = bill.error_code is None or bill.error_code in RETRIED_ERROR_CODES
    return instruction is not None and bill.amount <= instruction.cap and is_retried
