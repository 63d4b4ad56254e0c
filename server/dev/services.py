from pydantic import SecretStr
from sqlalchemy import URL

from dev.gateways import create_stand_in_gateways
from dev.store import StandInStore
from kervan.common.clock import Clock
from kervan.common.services import Services
from kervan.common.settings import Settings

DEVELOPMENT_SECRET = SecretStr("development-only-secret-0123456789")
UNLIMITED = 1_000_000


class DevServices(Services):
    """Services whose gateways are stand-ins."""

    def __init__(self, url: URL, store: StandInStore, clock: Clock) -> None:
        settings = Settings(
            database_url=SecretStr(url.render_as_string(hide_password=False)),
            password_pepper=DEVELOPMENT_SECRET,
            hash_key=DEVELOPMENT_SECRET,
            encryption_key=DEVELOPMENT_SECRET,
            core_callback_secret=DEVELOPMENT_SECRET,
            support_phone="0850 000 00 00",
            # Development requests come from one IP address at any hour, so the rate limits are off
            # and the call centre is always open.
            address_requests_per_second=UNLIMITED,
            hourly_signed_out_sms_limit=UNLIMITED,
            hourly_signed_in_sms_limit=UNLIMITED,
            hourly_address_sms_limit=UNLIMITED,
            onboarding_cases_per_hour=UNLIMITED,
            call_center_opening_hour=0,
            call_center_closing_hour=24,
            call_slot_capacity=100,
        )
        super().__init__(settings, clock, create_stand_in_gateways(store, clock))
        self.store = store
