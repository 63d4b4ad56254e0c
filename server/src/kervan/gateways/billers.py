from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Protocol

from pydantic import Field

from kervan.gateways.http import GatewayMessage, HttpService
from kervan.gateways.movements import MovementCancellation
from kervan.gateways.payments import PaymentResult

BillerAmount = Annotated[Decimal, Field(gt=0, max_digits=17, decimal_places=2)]


class BillerCategory(StrEnum):
    ELECTRICITY = "electricity"
    GAS = "gas"
    WATER = "water"
    PHONE = "phone"
    INTERNET = "internet"
    TOLL = "toll"
    SOCIAL_SECURITY = "social_security"
    CHARITY = "charity"


class BillerKind(StrEnum):
    """The kind of payment that a biller accepts."""

    BILL = "bill"
    TOP_UP = "top_up"
    DONATION = "donation"


class SubscriberNumberKind(StrEnum):
    SUBSCRIBER = "subscriber"
    CONTRACT = "contract"
    PHONE = "phone"
    TAG = "tag"
    REGISTRATION = "registration"


class SubscriberNumberFormat(GatewayMessage):
    """The type and length of a biller's subscriber numbers, which contain only digits."""

    kind: SubscriberNumberKind
    min_length: int = Field(ge=1)
    max_length: int = Field(le=32)


class Biller(GatewayMessage):
    id: str = Field(pattern="^[0-9A-Za-z_-]{1,64}$")
    name: str = Field(max_length=100)
    category: BillerCategory
    kind: BillerKind
    # None for a charity.
    subscriber_number_format: SubscriberNumberFormat | None = None
    # The amount limits and `suggested_amounts` apply to top-ups and donations.
    min_amount: BillerAmount | None = None
    max_amount: BillerAmount | None = None
    suggested_amounts: list[BillerAmount] = Field(default_factory=list)


class BillerList(GatewayMessage):
    items: list[Biller]


class SubscriberQuery(GatewayMessage):
    biller_id: str
    subscriber_number: str


class OpenBill(GatewayMessage):
    # Unique among one subscriber's bills.
    bill_number: str = Field(min_length=1, max_length=64)
    amount: BillerAmount
    due_date: date


class Subscriber(GatewayMessage):
    holder_name: str = Field(max_length=70)
    bills: list[OpenBill] = Field(default_factory=list)


class SubscriberResolution(GatewayMessage):
    subscriber: Subscriber | None


class BillerPayment(GatewayMessage):
    reference: str
    biller_id: str
    subscriber_number: str | None
    bill_number: str | None
    amount: Decimal
    is_zakat: bool
    payer_name: str


class BillerGateway(Protocol):
    def list_billers(self) -> list[Biller]: ...

    def find_subscriber(self, biller_id: str, subscriber_number: str) -> Subscriber | None: ...

    def submit_payment(self, payment: BillerPayment) -> PaymentResult:
        """Submit `payment`. A repeated `reference` returns the first result without paying."""

    def cancel_payment(self, reference: str) -> MovementCancellation:
        """Cancel a payment. After `cancelled`, even an in-flight `reference` is rejected."""


@dataclass(frozen=True, slots=True)
class HttpBillerGateway:
    """Sends subscriber numbers in the body and never in the URL, because they are personal data."""

    service: HttpService

    def list_billers(self) -> list[Biller]:
        return self.service.fetch_message(BillerList, "GET", "/billers").items

    def find_subscriber(self, biller_id: str, subscriber_number: str) -> Subscriber | None:
        query = SubscriberQuery(biller_id=biller_id, subscriber_number=subscriber_number)
        path = "/subscribers/resolve"
        return self.service.fetch_message(SubscriberResolution, "POST", path, query).subscriber

    def submit_payment(self, payment: BillerPayment) -> PaymentResult:
        return self.service.fetch_message(PaymentResult, "POST", "/bill-payments", payment)

    def cancel_payment(self, reference: str) -> MovementCancellation:
        path = f"/bill-payments/{reference}/cancel"
        return self.service.fetch_message(MovementCancellation, "POST", path)
