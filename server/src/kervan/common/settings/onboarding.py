from pydantic import Field
from pydantic_settings import BaseSettings


class OnboardingSettings(BaseSettings):
    onboarding_retention_days: int = Field(
        30, description="Retention of an abandoned onboarding case"
    )
    onboarding_cases_per_hour: int = Field(
        20, description="Maximum new onboarding cases per client address and hour"
    )
    call_center_opening_hour: int = Field(
        8, ge=0, le=23, description="Istanbul hour at which video calls start, every day"
    )
    call_center_closing_hour: int = Field(
        22, ge=1, le=24, description="Istanbul hour at which video calls end"
    )
    call_slot_minutes: int = Field(30, ge=5, description="Length of a bookable call slot")
    call_slot_capacity: int = Field(3, ge=1, description="Maximum bookings per call slot")
    call_booking_days: int = Field(5, ge=1, le=14, description="Days ahead that can be booked")
    call_link_ttl_seconds: int = Field(120, description="Time in which a call link can be opened")
    call_ice_servers: list[dict[str, str | list[str]]] = Field(
        [], description="The bank's STUN and TURN servers, as a JSON list of RTCIceServer objects"
    )
    staff_session_idle_minutes: int = Field(30, description="Inactivity that ends a staff session")
    staff_session_max_hours: int = Field(12, description="Maximum lifetime of a staff session")
