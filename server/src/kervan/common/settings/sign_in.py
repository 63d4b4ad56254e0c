from pydantic import Field
from pydantic_settings import BaseSettings


class SignInSettings(BaseSettings):
    max_failed_login_count: int = Field(3, description="Wrong passwords that lock sign-in")
    login_lock_hours: int = Field(24, description="Length of the sign-in lock")
    temporary_password_ttl_hours: int = Field(36, description="Life of a temporary password")
    session_idle_seconds: int = Field(300, description="Inactivity that ends a session")
    otp_ttl_seconds: int = Field(180, description="Life of a one-time code")
    max_otp_attempt_count: int = Field(3, description="Attempts allowed for a one-time code")
    otp_resend_cooldown_seconds: int = Field(30, description="Wait before a code is sent again")
