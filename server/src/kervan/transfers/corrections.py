"""Finds the staff corrections that reversed transfers.

A correction is stored only in the ledger, so the status of its transfer remains `sent`.
"""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import bindparam, exists, func, select

from kervan.common.database.transaction import Transaction
from kervan.ledger.models import Posting, SubjectType
from kervan.transfers.models import Transfer

# Costs one index lookup for each transfer. A long history uses `fetch_corrected_subject_ids`.
IS_CORRECTED = exists().where(
    Posting.subject_id == Transfer.entry_id, Posting.subject_type == SubjectType.CORRECTION
)
SELECT_CORRECTION_TIMES = (
    select(Posting.subject_id, func.min(Posting.posted_at).label("corrected_at"))
    .where(
        Posting.subject_id.in_(bindparam("entry_ids", expanding=True)),
        Posting.subject_type == SubjectType.CORRECTION,
    )
    .group_by(Posting.subject_id)
)


def fetch_correction_times(
    transaction: Transaction, entry_ids: Iterable[str | None]
) -> dict[str | None, datetime]:
    """Returns when each corrected entry in `entry_ids` was reversed, keyed by entry id.

    None, the `entry_id` of a transfer that was never debited, is ignored.
    """
    posted_ids = [entry_id for entry_id in entry_ids if entry_id is not None]
    rows = transaction.execute(SELECT_CORRECTION_TIMES, entry_ids=posted_ids)
    return {row.subject_id: row.corrected_at for row in rows}
