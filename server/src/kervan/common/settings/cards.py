from decimal import Decimal

from pydantic import Field
from pydantic_settings import BaseSettings


class CardSettings(BaseSettings):
    card_reward_rate: Decimal = Field(
        Decimal("0.0025"), ge=0, description="Reward points per TRY of a credit card purchase"
    )
    max_card_installment_count: int = Field(12, description="Maximum installments per purchase")
    card_payment_draft_ttl_seconds: int = Field(600, description="Lifetime of a debt payment draft")
    card_due_days: int = Field(10, ge=10, le=20, description="Days from a cut-off to its due date")
    card_minimum_payment_rate: Decimal = Field(
        Decimal("0.20"), gt=0, le=1, description="Share of a statement that is its minimum payment"
    )
    card_high_limit_threshold: Decimal = Field(
        Decimal(100_000),
        description="Card limit above which the higher minimum rate applies, in TRY",
    )
    card_high_limit_minimum_payment_rate: Decimal = Field(
        Decimal("0.40"),
        gt=0,
        le=1,
        description="Minimum payment rate above `CARD_HIGH_LIMIT_THRESHOLD`",
    )
    card_reminder_days: int = Field(
        3, ge=1, le=9, description="Days before a statement is due that a reminder is sent"
    )
    card_overdue_decline_days: int = Field(
        3, ge=1, description="Days that a minimum payment is overdue before purchases are declined"
    )
    card_suspension_missed_count: int = Field(
        3, ge=1, description="Consecutive missed minimum payments that suspend a card"
    )
    card_first_year_income_multiple: int = Field(
        2, description="Cap on total card limits in the first year, as a multiple of monthly income"
    )
    card_income_multiple: int = Field(
        4, description="Cap on total card limits after the first year, as a multiple of income"
    )
    card_hold_days: int = Field(30, ge=1, description="Lifetime of an uncaptured pre-authorisation")
    card_renewal_days: int = Field(45, description="Days before its expiry that a card is renewed")
    card_dispute_days: int = Field(120, description="Days in which a purchase can be disputed")
    card_dispute_answer_days: int = Field(20, description="Days in which a dispute is answered")
    card_number_display_seconds: int = Field(30, description="How long a card number is shown")
    max_daily_card_activation_count: int = Field(
        5, description="Maximum activation attempts per card and day"
    )
    max_virtual_card_count: int = Field(5, description="Maximum open virtual cards per card")
    prohibited_merchant_category_codes: list[str] = Field(
        ["5715", "5813", "5921", "7800", "7801", "7802", "7995", "9406"],
        description="Liquor and betting merchant codes, which are declined",
    )
    atm_note_size: int = Field(10, gt=0, description="A withdrawal is a multiple of this, in TRY")
    qr_session_ttl_seconds: int = Field(120, description="Lifetime of a QR session")
    max_qr_scans_per_minute: int = Field(30, description="Maximum QR scans per user and minute")
