from datetime import timedelta

from sqlalchemy import bindparam, delete

from kervan.common.database import Transaction
from kervan.common.services import Services
from kervan.common.timed_jobs import TimedJob
from kervan.trading.models import FxTrade, FxTradeStatus

UNUSED_QUOTE_RETENTION = timedelta(days=7)
DELETE_UNUSED_QUOTES = delete(FxTrade).where(
    FxTrade.status == FxTradeStatus.QUOTED, FxTrade.expires_at < bindparam("end")
)


def delete_unused_quotes(services: Services) -> None:
    end = services.clock.get_time() - UNUSED_QUOTE_RETENTION
    services.run_in_transaction_sync(Transaction.execute, DELETE_UNUSED_QUOTES, end=end)


TIMED_JOBS = [TimedJob(delete_unused_quotes, timedelta(minutes=10))]
