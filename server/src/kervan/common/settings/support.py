from pydantic import Field
from pydantic_settings import BaseSettings


class SupportSettings(BaseSettings):
    support_phone: str | None = Field(
        None, pattern=r"^\+?[0-9 ]{7,20}$", description="The bank's phone number on the Help screen"
    )
    fraud_case_answer_hours: int = Field(4, gt=0, description="Deadline of a fraud report")
    support_case_answer_hours: int = Field(72, gt=0, description="Deadline of any other case")
    daily_support_message_limit: int = Field(
        30, gt=0, description="Cases and replies that one user may send in a day"
    )
