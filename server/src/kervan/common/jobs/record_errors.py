"""Keeps one record's unexpected exception from stopping the other records of a job.

A transient error is never attributed to a record, since the same record can succeed on a retry.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

import structlog

from kervan.common.jobs.parking import is_transient_error

logger = structlog.get_logger()


@contextmanager
def suppress_record_error(record_id: str) -> Iterator[None]:
    """Log and suppress a non-transient error. The block must run its own transactions."""
    try:
        yield
    except Exception as error:
        if is_transient_error(error):
            raise
        logger.error("record_failed", record_id=record_id, exc_info=error)


@dataclass(frozen=True, slots=True)
class FailedRecords:
    """For records that share a transaction: the ids to leave out when it is run again."""

    ids: set[str] = field(default_factory=set)

    @contextmanager
    def track_error(self, record_id: str) -> Iterator[None]:
        """Add `record_id` to `ids` if the block raises a non-transient error, and re-raise it."""
        try:
            yield
        except Exception as error:
            if not is_transient_error(error):
                logger.error("record_failed", record_id=record_id, exc_info=error)
                self.ids.add(record_id)
            raise
