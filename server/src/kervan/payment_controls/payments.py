from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from kervan.common.money import ZERO


class PaymentKind(StrEnum):
    TRANSFER = "transfer"
    BULK_PAYMENT = "bulk_payment"
    BILL_PAYMENT = "bill_payment"
    LOAN_REPAYMENT = "loan_repayment"
    TRADE = "trade"
    GOLD_ORDER = "gold_order"
    PARTICIPATION_DEPOSIT = "participation_deposit"
    # A card charge that starts in the app, such as a QR payment.
    CARD_PURCHASE = "card_purchase"
    CARD_DEBT_PAYMENT = "card_debt_payment"
    ATM_WITHDRAWAL = "atm_withdrawal"


@dataclass(frozen=True, slots=True)
class Payment:
    """The input of limit and approval checks. Amounts are in the account's currency."""

    kind: PaymentKind
    # The id of the payment's record, which `release_limit` later takes.
    subject_id: str
    amount: Decimal
    fee: Decimal = ZERO
    counterparty: str = ""
    # The part of `amount` that a security period does not count, because it stays with the
    # customer or goes to a recipient who was paid before the period.
    exempt_amount: Decimal = ZERO
    # Set for an automatic payment: when the user gave the standing instruction.
    instructed_at: datetime | None = None
