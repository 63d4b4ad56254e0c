"""A correction is the opposite of an entry, and has that entry's id as its `subject_id`."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import aliased

from kervan.common.database.transaction import Transaction
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, Posting, PostingKind, SubjectType

# These accounts mirror the core service's movements, which a correction cannot undo.
EXTERNAL_ACCOUNTS = frozenset({BankAccount.CLEARING, BankAccount.CASH})

_correction = aliased(Posting)
# Without the index hints, outdated table statistics can make MySQL scan all postings.
SELECT_CORRECTED_SUBJECT_IDS = (
    select(Posting.subject_id)
    .join_from(_correction, Posting, Posting.entry_id == _correction.subject_id)
    .with_hint(_correction, "FORCE INDEX (ix_postings_kind)")
    .with_hint(Posting, "FORCE INDEX (ix_postings_entry_id)")
    .where(
        _correction.account_id.in_(bindparam("account_ids", expanding=True)),
        _correction.kind == PostingKind.REVERSAL,
        _correction.subject_type == SubjectType.CORRECTION,
    )
    .distinct()
)
SELECT_SUBJECT_ENTRY_IDS = (
    select(Posting.entry_id)
    .with_hint(Posting, "FORCE INDEX (ix_postings_subject_id)")
    .where(Posting.subject_id == bindparam("subject_id"))
)
SELECT_CORRECTED_ENTRY_IDS = (
    select(Posting.subject_id)
    .with_hint(Posting, "FORCE INDEX (ix_postings_subject_id)")
    .where(Posting.subject_type == SubjectType.CORRECTION)
)
SELECT_CORRECTION_TIMES = (
    SELECT_CORRECTED_ENTRY_IDS.add_columns(func.min(Posting.posted_at).label("corrected_at"))
    .where(Posting.subject_id.in_(bindparam("entry_ids", expanding=True)))
    .group_by(Posting.subject_id)
)
SELECT_LINE = select(Posting.entry_id, Posting.account_id).where(Posting.id == bindparam("line_id"))


def fetch_corrected_subject_ids(transaction: Transaction, account_ids: Sequence[str]) -> list[str]:
    """Return the ids of the transfers, trades and other records corrected on `account_ids`."""
    rows = transaction.execute(SELECT_CORRECTED_SUBJECT_IDS, account_ids=account_ids)
    return list(rows.scalars())


def fetch_correction_times(
    transaction: Transaction, entry_ids: Iterable[str | None]
) -> dict[str | None, datetime]:
    """Return when each corrected entry in `entry_ids` was reversed, keyed by entry id.

    None, the `entry_id` of a transfer that was never debited, is ignored.
    """
    posted_ids = [entry_id for entry_id in entry_ids if entry_id is not None]
    rows = transaction.execute(SELECT_CORRECTION_TIMES, entry_ids=posted_ids)
    return {row.subject_id: row.corrected_at for row in rows}


def fetch_subject_correction_time(transaction: Transaction, subject_id: str) -> datetime | None:
    """Return when a correction reversed the entry of `subject_id`, or None."""
    entry_ids = transaction.execute(SELECT_SUBJECT_ENTRY_IDS, subject_id=subject_id).scalars()
    return min(fetch_correction_times(transaction, entry_ids).values(), default=None)


def fetch_line_correction_time(transaction: Transaction, line_id: str) -> datetime | None:
    """Return when a correction reversed the statement line on its own account, or None."""
    line = transaction.execute(SELECT_LINE, line_id=int(line_id)).one()
    statement = SELECT_CORRECTION_TIMES.where(Posting.account_id == line.account_id)
    correction = transaction.execute(statement, entry_ids=[line.entry_id]).first()
    return correction.corrected_at if correction else None


def post_correction(
    transaction: Transaction, postings: Sequence[Posting], spared_account_ids: Collection[str] = ()
) -> str:
    """Reverse `postings`, which are all the postings of one entry.

    The caller has validated the entry and locked its accounts. A posting on EXTERNAL_ACCOUNTS or
    `spared_account_ids` is reversed on BankAccount.CORRECTIONS instead.
    """

    def get_reversal_account(posting: Posting) -> str | BankAccount:
        if posting.bank_account in EXTERNAL_ACCOUNTS or posting.account_id in spared_account_ids:
            return BankAccount.CORRECTIONS
        return posting.bank_account or str(posting.account_id)

    lines = [
        Line(
            get_reversal_account(posting),
            -posting.amount,
            posting.currency,
            PostingKind.REVERSAL,
            posting.counterparty,
            posting.description,
        )
        for posting in postings
    ]
    return post_journal_entry(transaction, SubjectType.CORRECTION, postings[0].entry_id, lines)
