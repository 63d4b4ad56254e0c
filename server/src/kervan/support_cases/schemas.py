import re
from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from kervan.common.money import Amount, Currency
from kervan.common.schemas import Id, Schema, normalize_line
from kervan.ledger.models import PostingKind
from kervan.support_cases.models import MAX_MESSAGE_LENGTH, CaseStatus, CaseTopic, DisputeOutcome


def normalize_message(text: str) -> str:
    """Normalise each line, and keep at most one blank line between paragraphs."""
    return re.sub("\n{3,}", "\n\n", "\n".join(map(normalize_line, text.splitlines()))).strip()


MessageText = Annotated[
    str, AfterValidator(normalize_message), Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
]


class StatementLineReference(Schema):
    account_id: Id
    line_id: str = Field(pattern="^[0-9]{1,18}$")


class SupportMessageRequest(Schema):
    message: MessageText


class SupportCaseRequest(SupportMessageRequest):
    topic: Literal["fraud", "transaction", "complaint", "question"]
    transaction: StatementLineReference | None = None


class SupportCaseSummary(Schema):
    id: str
    reference: str
    topic: CaseTopic
    status: CaseStatus
    outcome: DisputeOutcome | None = Field(description="Set once a dispute is decided")
    created_at: datetime
    due_at: datetime
    answered_at: datetime | None


class CaseTransactionResponse(Schema):
    kind: PostingKind
    amount: Amount
    currency: Currency
    counterparty: str
    posted_at: datetime = Field(alias="date")


class SupportMessageResponse(Schema):
    id: str
    author: Literal["customer", "bank"]
    text: str
    created_at: datetime


class SupportCaseResponse(SupportCaseSummary):
    transaction: CaseTransactionResponse | None
    messages: list[SupportMessageResponse] = Field(description="Oldest first")
