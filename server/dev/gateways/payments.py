from dev.gateways.base import StandIn
from kervan.gateways.payments import InterbankPayment, PaymentResult

# A payment to an IBAN with this ending is rejected, so that the path can be tried by hand.
REJECTED_IBAN_ENDING = "000000"


class PaymentStandIn(StandIn):
    def submit_payment(self, payment: InterbankPayment) -> PaymentResult:
        self.store.add_value("payments", payment.reference, payment.model_dump(mode="json"))
        if payment.to_iban.endswith(REJECTED_IBAN_ENDING):
            return PaymentResult(status="rejected", reason="account_closed")
        return PaymentResult(status="accepted")
