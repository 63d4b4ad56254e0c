"""Loads a journal entry with its accounts, customers and reversal."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from kervan.auth.models import Customer
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.journal import SELECT_CORRECTION, SELECT_ENTRY
from kervan.ledger.models import Account, Posting, PostingKind, SubjectType
from kervan.transfers.models import IncomingPayment, Transfer


@dataclass(frozen=True, slots=True)
class Entry:
    postings: Sequence[Posting]
    accounts: dict[str, Account]
    customers: dict[str, Customer]
    # The entry that corrected or returned this one.
    reversal_id: str | None

    @property
    def id(self) -> str:
        return self.postings[0].entry_id

    @property
    def main_posting(self) -> Posting:
        """The first posting on a customer account: the payer's, if the payer is a customer."""
        return next((item for item in self.postings if item.account_id), self.postings[0])

    def get_customer(self, posting: Posting) -> Customer | None:
        account = self.accounts.get(posting.account_id or "")
        return self.customers[account.customer_id] if account else None


def load_entry(transaction: Transaction, entry_id: str, *, lock: bool = False) -> Entry:
    """Load an entry. `lock` locks its accounts, which prevents a concurrent reversal."""
    postings = transaction.fetch_all(SELECT_ENTRY, entry_id=entry_id)
    if not postings:
        raise NotFoundError("JournalEntry", entry_id)
    account_ids = {posting.account_id for posting in postings if posting.account_id}
    if lock:
        lock_accounts(transaction, account_ids)
    accounts = transaction.fetch_all(select(Account).where(Account.id.in_(account_ids)))
    customers = transaction.fetch_all(
        select(Customer).where(Customer.id.in_({account.customer_id for account in accounts}))
    )
    return Entry(
        postings=postings,
        accounts={account.id: account for account in accounts},
        customers={customer.id: customer for customer in customers},
        reversal_id=_find_reversal_id(transaction, postings[0]),
    )


def find_payment(transaction: Transaction, entry: Entry) -> Transfer | IncomingPayment | None:
    posting = entry.main_posting
    if posting.subject_type is SubjectType.TRANSFER:
        return transaction.get_record(Transfer, posting.subject_id)
    if posting.subject_type is SubjectType.INCOMING_PAYMENT:
        return transaction.get_record(IncomingPayment, posting.subject_id)
    return None


def _find_reversal_id(transaction: Transaction, posting: Posting) -> str | None:
    returns = select(Posting).where(
        Posting.subject_id == posting.subject_id,
        Posting.kind == PostingKind.REVERSAL,
        Posting.entry_id != posting.entry_id,
    )
    reversals = transaction.fetch_all(
        SELECT_CORRECTION, entry_id=posting.entry_id
    ) or transaction.fetch_all(returns)
    return reversals[0].entry_id if reversals else None
