from datetime import datetime
from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from kervan.auth.schemas import OtpProof
from kervan.common.money import Amount, Currency, Rate
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.gold_orders.models import GoldDelivery, GoldOrderSource, GoldOrderStatus

BarGrams = Literal[1, 5, 10, 20, 50, 100]


class GoldOrderOptionsResponse(Schema):
    bar_grams: list[BarGrams]
    max_quantity: int


class GoldOrderDraftRequest(Schema):
    """`delivery=branch` requires `branchId`. `delivery=address` requires `city` and `address`."""

    source: GoldOrderSource
    source_id: Id
    bar_grams: BarGrams
    quantity: int = Field(alias="qty", ge=1, strict=True)
    delivery: GoldDelivery
    branch_id: Id | None = None
    city: Name | None = None
    address: Annotated[Description, StringConstraints(min_length=10)] | None = None

    @model_validator(mode="after")
    def require_destination(self) -> Self:
        if self.delivery is GoldDelivery.BRANCH and not self.branch_id:
            raise ValueError("delivery=branch requires branchId")
        if self.delivery is GoldDelivery.ADDRESS and not (self.city and self.address):
            raise ValueError("delivery=address requires city and address")
        return self


class GoldOrderSubmitRequest(OtpProof):
    draft_id: Id


class GoldOrderResponse(Schema):
    id: str
    reference: str
    recipient_name: str
    source: GoldOrderSource
    source_id: str = ""
    source_last_digits: str
    bar_grams: int
    quantity: int = Field(alias="qty")
    amount: Amount
    currency: Currency
    gram_price: Rate | None
    delivery: GoldDelivery
    branch_id: str | None
    branch_name: str | None
    city: str
    address: str
    status: GoldOrderStatus
    created_at: datetime
    expires_at: datetime
    placed_at: datetime | None
    preparing_at: datetime | None
    ready_at: datetime | None
    delivered_at: datetime | None
    cancelled_at: datetime | None
    can_cancel: bool = False
    # Set while the order is `ready`, and only for the user who placed it.
    delivery_code: str | None = None
