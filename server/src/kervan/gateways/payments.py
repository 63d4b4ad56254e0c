from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, Protocol

from kervan.gateways.http import GatewayMessage, HttpService


class InterbankPayment(GatewayMessage):
    reference: str
    type: str
    from_iban: str
    from_name: str
    to_iban: str
    to_name: str
    amount: Decimal
    purpose: str
    description: str


class PaymentResult(GatewayMessage):
    status: Literal["accepted", "rejected"]
    reason: str | None = None


class PaymentGateway(Protocol):
    def submit_payment(self, payment: InterbankPayment) -> PaymentResult:
        """A repeated `payment.reference` returns the first result and pays nothing more."""


@dataclass(frozen=True, slots=True)
class HttpPaymentGateway:
    service: HttpService

    def submit_payment(self, payment: InterbankPayment) -> PaymentResult:
        return self.service.fetch_message(PaymentResult, "POST", "/payments", payment)
