"""Debits a payroll as one sum into the bank's transit account, from which its rows are paid.

The company's statement therefore shows no employee's name, even for a refund.
"""

from decimal import Decimal

from kervan.accounts.closing import reopen_account
from kervan.common.database.transaction import Transaction
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, BankAccount, PostingKind, SubjectType


def debit_payroll(
    transaction: Transaction,
    bulk_payment_id: str,
    account: Account,
    amount: Decimal,
    fee: Decimal,
    file_name: str,
) -> None:
    lines = [
        Line(account.id, -amount, account.currency, PostingKind.PAYROLL, file_name),
        Line(account.id, -fee, account.currency, PostingKind.FEE, file_name),
        Line(BankAccount.PAYROLL, amount + fee, account.currency, PostingKind.PAYROLL),
    ]
    post_journal_entry(transaction, SubjectType.BULK_PAYMENT, bulk_payment_id, lines)


def refund_payroll(
    transaction: Transaction, bulk_payment_id: str, account_id: str, total: Decimal
) -> None:
    """Credits `total`, the amounts and fees of unpaid rows, back to the account."""
    reopen_account(transaction, account_id)
    currency = transaction.get_record(Account, account_id).currency
    lines = [
        Line(account_id, total, currency, PostingKind.PAYROLL_REFUND),
        Line(BankAccount.PAYROLL, -total, currency, PostingKind.PAYROLL_REFUND),
    ]
    post_journal_entry(transaction, SubjectType.BULK_PAYMENT, bulk_payment_id, lines)
