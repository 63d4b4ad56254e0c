from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kervan.cards.categories import SpendingCategory
from kervan.common.database.models import Entity, TextColumn

MAX_PAYLOAD_LENGTH = 1024


class QrSessionKind(StrEnum):
    # An ATM session is a withdrawal until the customer confirms a deposit.
    ATM_WITHDRAW = "atm_withdraw"
    ATM_DEPOSIT = "atm_deposit"
    MERCHANT = "merchant"
    # Only prefills a transfer, so it is never confirmed.
    TRANSFER = "transfer"


class QrSessionStatus(StrEnum):
    SCANNED = "scanned"
    # The customer has confirmed, and the ATM's result is pending.
    CONFIRMED = "confirmed"
    COMPLETED = "completed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class QrSession(Entity, kw_only=True):
    """One scan. An expired `scanned` row keeps its status and is reported as `expired`."""

    __tablename__ = "qr_sessions"
    __table_args__ = (Index(None, "status", "expires_at"),)

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    reference: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[QrSessionKind]
    status: Mapped[QrSessionStatus] = mapped_column(default=QrSessionStatus.SCANNED)
    payload: Mapped[str] = mapped_column(String(MAX_PAYLOAD_LENGTH))
    terminal_id: Mapped[str]
    name: Mapped[TextColumn]
    city: Mapped[TextColumn | None]
    category: Mapped[SpendingCategory | None]
    to_iban: Mapped[str | None]
    accepts_deposit: Mapped[bool]
    is_single_use: Mapped[bool]
    # The code's amount at first, then the confirmed amount, and finally what the ATM counted.
    amount: Mapped[Decimal | None]
    account_id: Mapped[str | None] = mapped_column(ForeignKey("accounts.id"), default=None)
    hold_id: Mapped[str | None] = mapped_column(ForeignKey("holds.id"), default=None)
    card_id: Mapped[str | None] = mapped_column(ForeignKey("cards.id"), default=None)
    purchase_id: Mapped[str | None] = mapped_column(
        ForeignKey("card_transactions.id"), default=None
    )
    # Set when a single-use code is paid. The unique index prevents a second payment.
    paid_payload_hash: Mapped[str | None] = mapped_column(unique=True, default=None)
    sale_reference: Mapped[TextColumn | None] = mapped_column(default=None)
    invoice_reference: Mapped[TextColumn | None] = mapped_column(default=None)
    # True until the merchant's terminal accepts or rejects a `completed` payment.
    is_awaiting_till: Mapped[bool] = mapped_column(default=False, server_default="0")
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    completed_at: Mapped[datetime | None] = mapped_column(default=None)
