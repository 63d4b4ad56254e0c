from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class CardSettings(BaseSettings):
    card_reward_rate: Decimal = Field(
        Decimal("0.0025"), ge=0, description="Reward points per TRY of a credit card purchase"
    )
    max_card_installment_count: int = Field(12, description="Most installments of one purchase")
    card_payment_draft_ttl_seconds: int = Field(600, description="Life of a debt payment draft")
    atm_note_size: int = Field(10, gt=0, description="A withdrawal is a multiple of this, in TRY")
    qr_session_ttl_seconds: int = Field(120, description="Life of a QR session")
    max_qr_scans_per_minute: int = Field(30, description="QR codes that one user may submit")
