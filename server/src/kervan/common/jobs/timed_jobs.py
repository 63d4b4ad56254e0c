from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import Delete, Select

from kervan.common.database.transaction import Transaction
from kervan.common.services import Services

DELETE_BATCH_SIZE = 1000
# The app may still ask whether a draft whose response it lost was executed.
UNUSED_DRAFT_RETENTION = timedelta(days=30)
logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class TimedJob:
    """Every worker runs `function` once per `interval`, so it must be safe to run concurrently."""

    function: Callable[[Services], None]
    interval: timedelta


def process_each_record(
    services: Services, select_ids: Select[str], process: Callable[[Transaction, str], object]
) -> None:
    """Run `process` in its own transaction for each id, so one failure does not stop the rest.

    `process` locks the record and checks again that it is due: another worker may have got there.
    """
    record_ids = services.run_in_transaction_sync(
        lambda transaction: transaction.execute(select_ids).scalars().all()
    )
    for record_id in record_ids:
        try:
            services.run_in_transaction_sync(process, record_id)
        except Exception as error:
            logger.error("record_processing_failed", record_id=record_id, exc_info=error)


def delete_in_batches(
    services: Services, statement: Delete, batch_size: int = DELETE_BATCH_SIZE
) -> None:
    """Commit after each batch, so that a large clean-up holds no lock for long."""
    batch = statement.with_dialect_options(mysql_limit=batch_size)
    while services.run_in_transaction_sync(Transaction.execute, batch).rowcount:
        pass
