from dev.gateways.base import StandIn
from kervan.gateways.push import PushMessage, PushResult

UNREGISTERED_TOKEN = "unregistered"


class PushStandIn(StandIn):
    def send_push(self, message: PushMessage) -> PushResult:
        if message.device_token == UNREGISTERED_TOKEN:
            return PushResult(status="unregistered")
        self.store.save_value("push", message.notification_id, message.model_dump(mode="json"))
        return PushResult(status="accepted")
