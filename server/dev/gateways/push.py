from dev.gateways.base import StandIn
from kervan.gateways.push import PushMessage


class PushStandIn(StandIn):
    def send_push(self, message: PushMessage) -> None:
        name = f"{message.notification_id}/{message.device_token[:100]}"
        self.store.save_value("push", name, message.model_dump(mode="json"))
