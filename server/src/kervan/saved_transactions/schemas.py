from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from kervan.common.money import Currency, PositiveAmount
from kervan.common.schemas import Id, Name, Schema
from kervan.loans.schemas import RepaymentDraftRequest
from kervan.saved_transactions.models import SavedKind
from kervan.transfers.schemas import TransferDraftRequest


class SavedTradeInputs(Schema):
    from_account_id: Id
    to_account_id: Id
    from_amount: PositiveAmount | None = None
    to_amount: PositiveAmount | None = None

    @model_validator(mode="after")
    def require_one_amount(self) -> Self:
        if (self.from_amount is None) == (self.to_amount is None):
            raise ValueError("exactly one of fromAmount and toAmount must be given")
        return self


class SavedNameRequest(Schema):
    name: Name


class SavedTransferRequest(SavedNameRequest):
    kind: Literal[SavedKind.TRANSFER]
    payload: TransferDraftRequest

    def list_account_ids(self) -> list[str]:
        """Return the payload's account ids, with the paying account first."""
        return [self.payload.from_account_id]


class SavedTradeRequest(SavedNameRequest):
    kind: Literal[SavedKind.FX]
    payload: SavedTradeInputs

    def list_account_ids(self) -> list[str]:
        return [self.payload.from_account_id, self.payload.to_account_id]


class SavedRepaymentRequest(SavedNameRequest):
    kind: Literal[SavedKind.LOAN_REPAY]
    payload: RepaymentDraftRequest

    def list_account_ids(self) -> list[str]:
        return [self.payload.account_id]


SavedTransactionRequest = Annotated[
    SavedTransferRequest | SavedTradeRequest | SavedRepaymentRequest, Field(discriminator="kind")
]


class SavedAvailability(StrEnum):
    AVAILABLE = "available"
    ACCOUNT_CLOSED = "account_closed"
    NO_PERMISSION = "no_permission"


class SavedState(Schema):
    id: str
    user_id: str
    availability: SavedAvailability
    # The currencies of the paying account and of a trade's receiving account. Each is None if the
    # user can no longer see that account.
    currency: Currency | None
    to_currency: Currency | None


# These subclasses exist because a model that is in both a request and a response would get two
# names in the OpenAPI document.
class SavedTransferPayload(TransferDraftRequest):
    pass


class SavedTradePayload(SavedTradeInputs):
    pass


class SavedRepaymentPayload(RepaymentDraftRequest):
    pass


class SavedTransferResponse(SavedState, SavedTransferRequest):
    payload: SavedTransferPayload


class SavedTradeResponse(SavedState, SavedTradeRequest):
    payload: SavedTradePayload


class SavedRepaymentResponse(SavedState, SavedRepaymentRequest):
    payload: SavedRepaymentPayload


SavedTransactionResponse = Annotated[
    SavedTransferResponse | SavedTradeResponse | SavedRepaymentResponse,
    Field(discriminator="kind"),
]


class SavedTransactionList(Schema):
    """The list has one page, because `max_saved_transaction_count` limits its length."""

    items: list[SavedTransactionResponse]
    next_cursor: None = None
