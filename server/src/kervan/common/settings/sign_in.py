from pydantic import Field
from pydantic_settings import BaseSettings


class SignInSettings(BaseSettings):
    max_failed_login_count: int = Field(3, description="Wrong passwords that lock sign-in")
    login_lock_hours: int = Field(24, description="Length of the sign-in lock")
    temporary_password_ttl_hours: int = Field(36, description="Life of a temporary password")
    session_idle_seconds: int = Field(300, description="Inactivity that ends a session")
    otp_ttl_seconds: int = Field(180, description="Life of a one-time code")
    max_otp_attempt_count: int = Field(3, description="Attempts allowed for a one-time code")
    daily_wrong_otp_limit: int = Field(
        10, description="Wrong codes a day after which each further one ends the user's session"
    )
    otp_resend_cooldown_seconds: int = Field(30, description="Wait before a code is sent again")
    password_reset_ttl_seconds: int = Field(600, description="Time to finish a password reset")
    hourly_password_reset_limit: int = Field(5, description="Reset codes an hour for one identity")
    hourly_signed_out_sms_limit: int = Field(
        20, description="Codes of one purpose an hour to one phone, without a session"
    )
    hourly_signed_in_sms_limit: int = Field(
        120, description="Codes of one purpose an hour to the phone of a signed-in user"
    )
    hourly_address_sms_limit: int = Field(
        600, description="Codes of one purpose an hour requested from one client address"
    )
    sign_in_history_days: int = Field(365, description="Retention of the sign-in history")
