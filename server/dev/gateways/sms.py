import re
from datetime import datetime

from dev.gateways.base import StandIn
from dev.store import StandInStore
from kervan.common.database.models import generate_id
from kervan.common.schemas import Schema
from kervan.gateways.sms import SimCheckError

SIM_CHANGES = "sim_changes"


class SentSms(Schema):
    id: str
    phone: str
    text: str
    otp_code: str | None


class SmsStandIn(StandIn):
    def send_sms(self, phone: str, text: str, sim_unchanged_since: datetime | None = None) -> None:
        change = self.store.find_value(SIM_CHANGES, phone)
        if (
            sim_unchanged_since
            and change
            and datetime.fromisoformat(change["time"]) > sim_unchanged_since
        ):
            raise SimCheckError("the SIM changed after sim_unchanged_since")
        codes = re.findall(r"\b[0-9]{6}\b", text)
        sms = SentSms(
            id=generate_id(), phone=phone, text=text, otp_code=codes[-1] if codes else None
        )
        self.store.save_value(f"sms/{phone}", sms.id, sms.model_dump())
        self.store.save_value("sms", "latest", sms.model_dump())
        print(f"SMS to {phone}: {text}", flush=True)


def record_sim_change(store: StandInStore, phone: str, time: datetime) -> None:
    store.save_value(SIM_CHANGES, phone, {"phone": phone, "time": time.isoformat()})


def list_sent_sms(store: StandInStore, phone: str | None) -> list[SentSms]:
    """Returns the messages to `phone`, newest first, or the latest message if `phone` is None."""
    values = store.list_values(f"sms/{phone}" if phone else "sms")
    return [SentSms.model_validate(value) for value in values]
