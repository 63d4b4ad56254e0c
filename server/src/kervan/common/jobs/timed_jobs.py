from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Delete

from kervan.common.database.transaction import Transaction
from kervan.common.services import Services

DELETE_BATCH_SIZE = 1000
# Drafts are kept this long because the app can still query the outcome of a lost response.
UNUSED_DRAFT_RETENTION = timedelta(days=30)


@dataclass(frozen=True, slots=True)
class TimedJob:
    """Every worker runs `function` once per `interval`, so it must be safe to run concurrently."""

    function: Callable[[Services], None]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__

    def run(self, services: Services) -> None:
        self.function(services)


def delete_in_batches(
    services: Services, statement: Delete, batch_size: int = DELETE_BATCH_SIZE
) -> None:
    """Commit after each batch, so that a large clean-up holds no lock for long."""
    batch = statement.with_dialect_options(mysql_limit=batch_size)
    while services.run_in_transaction_sync(Transaction.execute, batch).rowcount:
        pass
