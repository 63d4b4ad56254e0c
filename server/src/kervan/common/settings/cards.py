from pydantic import Field
from pydantic_settings import BaseSettings


class CardSettings(BaseSettings):
    atm_note_size: int = Field(10, description="A withdrawal is a multiple of this, in TRY")
    qr_session_ttl_seconds: int = Field(120, description="Life of a QR session")
