"""Compares the database with the clients' history and the fake core service's records."""

from collections import Counter
from decimal import Decimal

from sqlalchemy import case, func, or_, select

from kervan.bulk_payments.models import BulkPaymentRow
from kervan.cards.models import CardTransaction, CardTransactionKind
from kervan.ledger.models import Account, AccountType, BankAccount, Posting, SubjectType
from kervan.ledger.verification import find_ledger_violations
from kervan.qr.models import QrSession
from kervan.scheduled_transfers.models import ScheduledRun
from kervan.transfers.models import IncomingPayment, Transfer
from kervan.transfers.schemas import TransferResponse
from tests.faults.card_statements import CARD_PAYMENTS
from tests.faults.operations import SCHEDULE_RUN_COUNT
from tests.faults.saving_orders import fetch_saving_totals, record_saving_runs

# The refund of a QR payment that the terminal rejected has no reference of its own.
QR_REFUNDS = "qr_refunds"
_reference = func.coalesce(
    Transfer.reference,
    IncomingPayment.reference,
    QrSession.reference,
    CardTransaction.core_reference,
    case(
        (CardTransaction.kind == CardTransactionKind.DEBT_PAYMENT, CARD_PAYMENTS),
        (CardTransaction.id.is_not(None), QR_REFUNDS),
        else_=Posting.subject_id,
    ),
).label("operation_reference")
SELECT_CHANGES = (
    select(_reference, Posting.account_id, func.sum(Posting.amount))
    .select_from(Posting)
    .outerjoin(Transfer, Transfer.id == Posting.subject_id)
    .outerjoin(IncomingPayment, IncomingPayment.id == Posting.subject_id)
    .outerjoin(QrSession, QrSession.id == Posting.subject_id)
    .outerjoin(CardTransaction, CardTransaction.id == Posting.subject_id)
    .where(Posting.account_id.is_not(None), Posting.subject_type != SubjectType.BRANCH_DEPOSIT)
    .group_by(_reference, Posting.account_id)
)
SELECT_WORKER_TRANSFERS = select(Transfer).where(
    or_(
        Transfer.id.in_(select(ScheduledRun.transfer_id)),
        Transfer.id.in_(select(BulkPaymentRow.transfer_id)),
    )
)
SELECT_CURRENCY_TOTALS = select(Posting.currency, func.sum(Posting.amount)).group_by(
    Posting.currency
)
SELECT_PAYROLL_TOTALS = SELECT_CURRENCY_TOTALS.where(Posting.bank_account == BankAccount.PAYROLL)
SELECT_OVERDRAFTS = (
    select(Posting.id, Posting.balance_after)
    .join(Account, Account.id == Posting.account_id)
    .where(Posting.balance_after < 0, Account.type != AccountType.CREDIT_CARD)
)
SELECT_RUN_COUNTS = select(ScheduledRun.schedule_id, func.count()).group_by(
    ScheduledRun.schedule_id
)


def find_violations(connection, history, core):
    def fetch_mapping(statement):
        return dict(connection.execute(statement).all())

    _record_core_outcomes(history, core)
    record_saving_runs(connection, history)
    for row in connection.execute(SELECT_WORKER_TRANSFERS):
        transfer = TransferResponse.model_validate(row)
        history.record_sent_transfer(transfer.model_dump(mode="json", by_alias=True))
        if row.is_payroll:
            # A payroll debits the account once, so each row's change moves to `bulk_payment_id`.
            change = history.changes.pop((row.reference, row.from_account_id), 0)
            history.record_change(row.bulk_payment_id, row.from_account_id, change)

    changes = {(key, account): total for key, account, total in connection.execute(SELECT_CHANGES)}
    payments = {
        key: (item["toIban"], Decimal(item["amount"])) for key, item in core.payments.items()
    }
    payroll_ibans = set(connection.scalars(select(BulkPaymentRow.iban)))
    payroll_counts = Counter(iban for iban, _ in payments.values() if iban in payroll_ibans)
    run_counts = dict.fromkeys(history.schedule_ids, SCHEDULE_RUN_COUNT)
    comparisons = {
        "currency total": ({}, fetch_mapping(SELECT_CURRENCY_TOTALS)),
        "payroll in transit": ({}, fetch_mapping(SELECT_PAYROLL_TOTALS)),
        "overdraft": ({}, fetch_mapping(SELECT_OVERDRAFTS)),
        "balance change": (history.changes, changes),
        "blocked": (history.holds, fetch_mapping(select(Account.id, Account.blocked))),
        "payment at the core service": (history.interbank_payments, payments),
        "payroll payment count": (dict.fromkeys(payroll_ibans, 1), payroll_counts),
        "scheduled run count": (run_counts, fetch_mapping(SELECT_RUN_COUNTS)),
        "saving order totals": fetch_saving_totals(connection),
    }
    return [
        *find_ledger_violations(connection),
        *history.violations,
        *(f"reference={item} was sent with two bodies" for item in core.conflicting_references),
        *(
            f"{name} of {key}: expected={expected.get(key, 0)}, actual={actual.get(key, 0)}"
            for name, (expected, actual) in comparisons.items()
            for key in expected.keys() | actual.keys()
            if expected.get(key, 0) != actual.get(key, 0)
        ),
    ]


def _record_core_outcomes(history, core):
    for reference, (account_id, change) in history.atm_sessions.items():
        if core.atm_outcomes[reference] == "completed":
            history.record_change(reference, account_id, change)
    for reference, (account_id, change) in history.merchant_payments.items():
        history.record_change(reference, account_id, change)
        if core.merchant_results[reference] == "rejected":
            history.record_change(QR_REFUNDS, account_id, -change)
