"""The core service's card messages, and the card that each one refers to."""

from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator
from sqlalchemy import bindparam, select

from kervan.cards.access import lock_card
from kervan.cards.categories import get_spending_category
from kervan.cards.lifecycle_models import CardOrder
from kervan.cards.models import Card, CardChannel, CardTransaction, DeclineReason, EarlyCardMessage
from kervan.cards.purchases import Charge
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError, NotFoundError
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id, Name, Schema
from kervan.ledger.models import PostingKind

HOME_COUNTRY_CODE = "TR"

SELECT_CARD_ID = select(Card.id).where(Card.card_token == bindparam("token"))
SELECT_ORDERED_CARD_ID = (
    select(CardOrder.card_id)
    .where(
        (CardOrder.card_token == bindparam("token"))
        | (CardOrder.replaced_card_token == bindparam("token"))
    )
    .limit(1)
)
SELECT_BY_CORE_REFERENCE = select(CardTransaction).where(
    CardTransaction.core_reference == bindparam("reference")
)
SELECT_EARLY_MESSAGES = (
    select(EarlyCardMessage)
    .where(EarlyCardMessage.purchase_reference == bindparam("reference"))
    .order_by(EarlyCardMessage.id)
)

# Some currencies have three decimal places.
ForeignAmount = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,15}(\.[0-9]{1,3})?$")]


class CardPurchaseMessage(Schema):
    reference: Id
    card_token: Id
    amount: PositiveAmount
    merchant_name: Name
    merchant_category_code: str = Field(pattern="^[0-9]{4}$")
    country_code: str = Field(HOME_COUNTRY_CODE, pattern="^[A-Z]{2}$")
    channel: Literal["chip", "contactless", "online", "atm"]
    installment_count: int = Field(1, ge=1, le=99)
    original_amount: ForeignAmount | None = None
    original_currency: str | None = Field(None, pattern="^[A-Z]{3}$")

    @model_validator(mode="after")
    def require_currency_with_amount(self) -> Self:
        if (self.original_amount is None) != (self.original_currency is None):
            raise ValueError("originalAmount and originalCurrency must be sent together")
        return self


class CardAuthorizationRequest(CardPurchaseMessage):
    is_pre_authorization: bool = False


class CardAuthorizationResponse(Schema):
    status: Literal["approved", "declined"]
    decline_reason: DeclineReason | None


class CardReversalRequest(Schema):
    reference: Id
    purchase_reference: Id
    card_token: Id


class CardRefundRequest(Schema):
    reference: Id
    purchase_reference: Id
    amount: PositiveAmount
    card_token: Id | None = Field(None, description="Required if the purchase may arrive later.")


def lock_card_by_token(transaction: Transaction, token: str) -> Card:
    """Locks and returns the card whose current, replaced or not yet activated token is `token`.

    The lock serialises the card's messages.
    """
    card_id = (
        transaction.execute(SELECT_CARD_ID, token=token).scalar()
        or transaction.execute(SELECT_ORDERED_CARD_ID, token=token).scalar()
    )
    if card_id is None:
        raise NotFoundError("Card", token)
    return lock_card(transaction, card_id)


def find_card_transaction(
    transaction: Transaction, card: Card, reference: str
) -> CardTransaction | None:
    record = transaction.fetch_one(SELECT_BY_CORE_REFERENCE, reference=reference)
    if record is not None and record.card_id != card.id:
        raise build_reference_conflict(reference)
    return record


def build_reference_conflict(reference: str) -> ConflictError:
    return ConflictError(f"reference={reference} belongs to another transaction")


def build_charge(message: CardPurchaseMessage) -> Charge:
    is_cash = message.channel == "atm"
    return Charge(
        amount=message.amount,
        merchant_name=message.merchant_name,
        category=get_spending_category(int(message.merchant_category_code)),
        channel=CardChannel(message.channel),
        posting_kind=PostingKind.CASH_WITHDRAWAL if is_cash else PostingKind.CARD_PURCHASE,
        installment_count=message.installment_count,
        core_reference=message.reference,
        original_amount=Decimal(message.original_amount) if message.original_amount else None,
        original_currency=message.original_currency,
    )
