from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from kervan.common.database.models import Entity

MAX_MESSAGE_LENGTH = 2000


class CaseTopic(StrEnum):
    FRAUD = "fraud"
    TRANSACTION = "transaction"
    COMPLAINT = "complaint"
    QUESTION = "question"
    CARD_DISPUTE = "card_dispute"


class CaseStatus(StrEnum):
    # Staff must answer by `due_at`.
    OPEN = "open"
    ANSWERED = "answered"


class DisputeOutcome(StrEnum):
    UPHELD = "upheld"
    DECLINED = "declined"


class SupportCase(Entity, kw_only=True):
    """A support request. Only the user `user_id` can see it, since it may concern a colleague."""

    __tablename__ = "support_cases"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "customer_id", "id"),
        Index(None, "status", "due_at"),
    )

    reference: Mapped[str] = mapped_column(unique=True)
    customer_id: Mapped[str] = mapped_column(ForeignKey("customers.id"))
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    topic: Mapped[CaseTopic]
    # The statement line that the case is about.
    posting_id: Mapped[int | None] = mapped_column(BigInteger)
    # The id of the disputed record. `topic` determines its table.
    subject_id: Mapped[str | None]
    status: Mapped[CaseStatus] = mapped_column(default=CaseStatus.OPEN)
    outcome: Mapped[DisputeOutcome | None] = mapped_column(default=None)
    created_at: Mapped[datetime]
    due_at: Mapped[datetime]
    answered_at: Mapped[datetime | None] = mapped_column(default=None)


class SupportMessage(Entity, kw_only=True):
    __tablename__ = "support_messages"

    case_id: Mapped[str] = mapped_column(ForeignKey("support_cases.id"), index=True)
    # None for the customer's message.
    staff_user_id: Mapped[str | None] = mapped_column(ForeignKey("staff_users.id"), index=True)
    text: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    created_at: Mapped[datetime]
