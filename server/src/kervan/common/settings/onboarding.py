from pydantic import Field
from pydantic_settings import BaseSettings


class OnboardingSettings(BaseSettings):
    onboarding_retention_days: int = Field(30, description="Time an abandoned case is kept")
