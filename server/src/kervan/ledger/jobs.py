from datetime import timedelta

import structlog
from sqlalchemy import insert

from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.timed_jobs import TimedJob
from kervan.common.services import Services
from kervan.ledger.models import LedgerCheck
from kervan.ledger.verification import find_ledger_violations

CLAIM_CHECK = insert(LedgerCheck).prefix_with("IGNORE")
logger = structlog.get_logger()


def check_ledger_daily(services: Services) -> None:
    services.run_in_transaction_sync(_check_ledger_once)


def _check_ledger_once(transaction: Transaction) -> None:
    """The claim commits with the result, so a check that dies is run again."""
    check = LedgerCheck(id=str(get_local_date(transaction.now)), started_at=transaction.now)
    if transaction.execute(CLAIM_CHECK, id=check.id, started_at=check.started_at).rowcount:
        violations = find_ledger_violations(transaction.connection)
        transaction.update_record(LedgerCheck, check, violation_count=len(violations))
        if violations:
            logger.error("ledger_check_failed", violation_count=len(violations))


TIMED_JOBS = [TimedJob(check_ledger_daily, timedelta(hours=1))]
