from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class SignInSettings(BaseSettings):
    max_failed_login_count: int = Field(3, description="Wrong passwords that lock sign-in")
    login_lock_hours: int = Field(24, description="Duration of the sign-in lock")
    temporary_password_ttl_hours: int = Field(36, description="Lifetime of a temporary password")
    session_idle_seconds: int = Field(300, description="Inactivity that ends a session")
    session_max_seconds: int = Field(12 * 3600, description="Maximum lifetime of a session")
    otp_ttl_seconds: int = Field(180, description="Lifetime of a one-time code")
    max_otp_attempt_count: int = Field(3, description="Attempts allowed for a one-time code")
    daily_wrong_otp_limit: int = Field(
        10, description="Wrong codes a day after which each further one ends the user's session"
    )
    otp_resend_cooldown_seconds: int = Field(30, description="Wait before a code is sent again")
    password_reset_ttl_seconds: int = Field(600, description="Time to finish a password reset")
    hourly_password_reset_limit: int = Field(
        5, description="Maximum password-reset codes per identity and hour"
    )
    hourly_signed_out_sms_limit: int = Field(
        20, description="Maximum codes per purpose, phone and hour without a session"
    )
    hourly_signed_in_sms_limit: int = Field(
        120, description="Maximum codes per purpose, phone and hour for a signed-in user"
    )
    hourly_address_sms_limit: int = Field(
        600, description="Maximum codes per purpose, client address and hour"
    )
    sign_in_history_days: int = Field(365, description="Retention of the sign-in history")
    sim_distrust_days: int = Field(
        90, description="Days after a SIM change in which the number receives no one-time code"
    )
    min_app_version: str | None = Field(
        None,
        pattern=r"^[0-9]+\.[0-9]+\.[0-9]+$",
        description="Oldest app version, such as 1.2.0, that is not asked to update",
    )
    security_period_hours: int = Field(
        24,
        description="Security period after a password reset, new number or new device",
    )
    security_period_limit: Decimal = Field(
        Decimal("10000.00"), description="Maximum outgoing total in a security period, in TRY"
    )
    default_daily_transfer_limit: Decimal = Field(
        Decimal("500000.00"), description="An individual's daily limit until they change it, in TRY"
    )
    max_daily_transfer_limit: Decimal = Field(
        Decimal("5000000.00"), description="Highest daily limit that an individual can set, in TRY"
    )
    limit_rise_delay_hours: int = Field(
        24, description="Delay of a limit increase that the active device did not confirm"
    )
    daily_cash_limit: Decimal = Field(
        Decimal("25000.00"), description="Daily ATM withdrawal limit per customer, in TRY"
    )
    qr_confirmation_threshold: Decimal = Field(
        Decimal("5000.00"), description="Largest QR payment or withdrawal without confirmation"
    )
