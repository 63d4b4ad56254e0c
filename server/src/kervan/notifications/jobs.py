from kervan.common.models import JsonObject
from kervan.common.services import Services
from kervan.notifications.sending import SMS_TOPIC


def deliver_sms(services: Services, payload: JsonObject) -> None:
    services.gateways.sms.send_sms(payload["phone"], payload["text"])


OUTBOX_HANDLERS = {SMS_TOPIC: deliver_sms}
