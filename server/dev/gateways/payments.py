from dev.gateways.base import StandIn
from dev.gateways.movements import MovementStandIn
from kervan.common.crypto import hash_token
from kervan.common.identifiers import get_bank_code
from kervan.common.settings import Settings
from kervan.gateways.http import GatewayError
from kervan.gateways.movements import MovementChannel
from kervan.gateways.payments import (
    EasyAddressEntry,
    EasyAddressRegistration,
    InterbankPayment,
    PaymentResult,
)

# A payment to an IBAN with this suffix is rejected, so that a rejection can be tested manually.
REJECTED_IBAN_ENDING = "000000"
# A payment to an IBAN with this suffix fails with HTTP 422, so its outbox message is parked.
FAILING_IBAN_ENDING = "999999"
OWN_BANK_CODE = Settings.model_fields["bank_code"].default


class PaymentStandIn(StandIn):
    def submit_payment(self, payment: InterbankPayment) -> PaymentResult:
        if payment.to_iban.endswith(FAILING_IBAN_ENDING):
            raise GatewayError("POST /payments failed with status=422", 422)
        self.store.add_value("payments", payment.reference, payment.model_dump(mode="json"))
        if payment.to_iban.endswith(REJECTED_IBAN_ENDING):
            return PaymentResult(status="rejected", reason="account_closed")
        if payment.easy_address is not None:
            entry = self.resolve_easy_address(payment.easy_address)
            if entry is None or entry.iban != payment.to_iban:
                return PaymentResult(status="rejected", reason="name_mismatch")
        movements = MovementStandIn(self.store, self.clock)
        is_paid = movements.record_payment(
            payment.reference, MovementChannel.INTERBANK, payment.amount
        )
        return PaymentResult(status="accepted" if is_paid else "rejected")

    def resolve_easy_address(self, address: str) -> EasyAddressEntry | None:
        value = self.store.find_value("easy_addresses", hash_token(address))
        return EasyAddressEntry.model_validate(value) if value else None

    def register_easy_address(self, entry: EasyAddressEntry) -> EasyAddressRegistration:
        if self._is_registered_at_another_bank(entry.address):
            return EasyAddressRegistration(status="taken")
        self.store.save_value("easy_addresses", hash_token(entry.address), entry.model_dump())
        return EasyAddressRegistration(status="registered")

    def delete_easy_address(self, address: str) -> None:
        if not self._is_registered_at_another_bank(address):
            self.store.save_value("easy_addresses", hash_token(address), {})

    def _is_registered_at_another_bank(self, address: str) -> bool:
        entry = self.resolve_easy_address(address)
        return entry is not None and get_bank_code(entry.iban) != OWN_BANK_CODE
