from datetime import timedelta

from sqlalchemy import delete

from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.trading.models import FxTrade, FxTradeStatus

UNUSED_QUOTE_RETENTION = timedelta(days=7)


def delete_unused_quotes(services: Services) -> None:
    end = services.clock.get_time() - UNUSED_QUOTE_RETENTION
    is_unused = (FxTrade.status == FxTradeStatus.QUOTED) & (FxTrade.expires_at < end)
    delete_in_batches(services, delete(FxTrade).where(is_unused))


TIMED_JOBS = [TimedJob(delete_unused_quotes, timedelta(minutes=10))]
