from datetime import timedelta

from sqlalchemy import delete

from kervan.common.jobs.timed_jobs import TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.gold_orders.models import GoldOrder, GoldOrderStatus
from kervan.trading.jobs import UNUSED_QUOTE_RETENTION


def delete_unused_gold_drafts(services: Services) -> None:
    end = services.clock.get_time() - UNUSED_QUOTE_RETENTION
    is_unused = (GoldOrder.status == GoldOrderStatus.DRAFT) & (GoldOrder.expires_at < end)
    delete_in_batches(services, delete(GoldOrder).where(is_unused))


TIMED_JOBS = [TimedJob(delete_unused_gold_drafts, timedelta(hours=1))]
