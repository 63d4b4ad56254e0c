from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal, Protocol

from pydantic import AfterValidator

from kervan.gateways.http import GatewayMessage, HttpService

MAX_REASON_LENGTH = 200


class InterbankPayment(GatewayMessage):
    reference: str
    type: str
    from_iban: str
    from_name: str
    to_iban: str
    to_name: str
    # When set, the core service takes the recipient's name from this Kolay Adres.
    easy_address: str | None = None
    amount: Decimal
    purpose: str
    description: str
    # `sale_reference` and `invoice_reference` come from the scanned QR code, if there is one.
    sale_reference: str | None = None
    invoice_reference: str | None = None


class PaymentResult(GatewayMessage):
    status: Literal["accepted", "rejected"]
    # A long reason is truncated, because a validation error would prevent the customer's refund.
    reason: Annotated[str, AfterValidator(lambda text: text[:MAX_REASON_LENGTH])] | None = None


class EasyAddressQuery(GatewayMessage):
    address: str


class EasyAddressEntry(GatewayMessage):
    address: str
    iban: str
    holder_name: str


class EasyAddressResolution(GatewayMessage):
    entry: EasyAddressEntry | None


class EasyAddressRegistration(GatewayMessage):
    status: Literal["registered", "taken"]


class PaymentGateway(Protocol):
    def submit_payment(self, payment: InterbankPayment) -> PaymentResult:
        """Submit `payment`. A repeated `reference` returns the first result without paying."""

    def resolve_easy_address(self, address: str) -> EasyAddressEntry | None: ...

    def register_easy_address(self, entry: EasyAddressEntry) -> EasyAddressRegistration:
        """Create or replace this bank's entry. Return `taken` if another bank has the address."""

    def delete_easy_address(self, address: str) -> None:
        """Delete the entry for `address` if this bank registered it."""


@dataclass(frozen=True, slots=True)
class HttpPaymentGateway:
    """Sends a Kolay Adres in the body and never in the URL, because it is personal data."""

    service: HttpService

    def submit_payment(self, payment: InterbankPayment) -> PaymentResult:
        return self.service.fetch_message(PaymentResult, "POST", "/payments", payment)

    def resolve_easy_address(self, address: str) -> EasyAddressEntry | None:
        query = EasyAddressQuery(address=address)
        path = "/easy-addresses/resolve"
        return self.service.fetch_message(EasyAddressResolution, "POST", path, query).entry

    def register_easy_address(self, entry: EasyAddressEntry) -> EasyAddressRegistration:
        path = "/easy-addresses/register"
        return self.service.fetch_message(EasyAddressRegistration, "POST", path, entry)

    def delete_easy_address(self, address: str) -> None:
        query = EasyAddressQuery(address=address)
        self.service.send_request("POST", "/easy-addresses/delete", query)
