from datetime import timedelta

from kervan.common.database.models import JsonObject
from kervan.common.jobs.timed_jobs import TimedJob
from kervan.common.services import Services
from kervan.notifications.parked_payments import announce_parked_payments
from kervan.notifications.push import PUSH_TOPIC, deliver_push, queue_pending_pushes
from kervan.notifications.sending import SMS_TOPIC


def deliver_sms(services: Services, payload: JsonObject) -> None:
    services.gateways.sms.send_sms(payload["phone"], payload["text"])


OUTBOX_HANDLERS = {SMS_TOPIC: deliver_sms, PUSH_TOPIC: deliver_push}
TIMED_JOBS = [
    TimedJob(queue_pending_pushes, timedelta(seconds=1)),
    TimedJob(announce_parked_payments, timedelta(seconds=30)),
]
