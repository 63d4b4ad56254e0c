from datetime import timedelta

from sqlalchemy import bindparam, delete

from kervan.common.database import Transaction
from kervan.common.services import Services
from kervan.common.timed_jobs import TimedJob
from kervan.gold_orders.models import GoldOrder, GoldOrderStatus
from kervan.trading.jobs import UNUSED_QUOTE_RETENTION

DELETE_UNUSED_DRAFTS = delete(GoldOrder).where(
    GoldOrder.status == GoldOrderStatus.DRAFT, GoldOrder.expires_at < bindparam("end")
)


def delete_unused_gold_drafts(services: Services) -> None:
    end = services.clock.get_time() - UNUSED_QUOTE_RETENTION
    services.run_in_transaction_sync(Transaction.execute, DELETE_UNUSED_DRAFTS, end=end)


TIMED_JOBS = [TimedJob(delete_unused_gold_drafts, timedelta(hours=1))]
