"""Fictional billers. The first lookup of a number creates a subscriber with a sample bill."""

from datetime import date, timedelta
from decimal import Decimal

from dev.gateways.base import StandIn
from dev.gateways.movements import MovementStandIn
from kervan.common.calendar import get_local_date
from kervan.common.database.models import JsonObject
from kervan.gateways.billers import Biller, BillerPayment, OpenBill, Subscriber
from kervan.gateways.http import GatewayError
from kervan.gateways.movements import MovementCancellation, MovementChannel
from kervan.gateways.payments import PaymentResult

SUBSCRIBERS = "bill_subscribers"
PAYMENTS = "bill_payments"
# Maps each settled bill to the reference of the payment that settled it.
SETTLEMENTS = "bill_settlements"
PAID_ELSEWHERE = "elsewhere"
DEFAULT_HOLDER_NAME = "Elif Yıldız"
# Subscriber number suffixes that trigger a failed lookup, a rejected payment and a gateway error.
UNKNOWN_NUMBER_ENDING = "0000"
REFUSED_NUMBER_ENDING = "1111"
FAILING_NUMBER_ENDING = "9999"


def _build_biller(
    biller_id: str, name: str, category: str, number: tuple[str, int, int] | None, **fields: object
) -> Biller:
    number_format = number and dict(zip(("kind", "minLength", "maxLength"), number, strict=True))
    values = {"id": biller_id, "name": name, "category": category, "kind": "bill"}
    return Biller.model_validate(values | {"subscriberNumberFormat": number_format} | fields)


_PHONE = ("phone", 10, 10)
_TOP_UP = {
    "kind": "top_up",
    "minAmount": "50.00",
    "maxAmount": "5000.00",
    "suggestedAmounts": ["100.00", "250.00", "500.00", "1000.00"],
}
_DONATION = {
    "kind": "donation",
    "minAmount": "10.00",
    "suggestedAmounts": ["100.00", "500.00", "1000.00"],
}
BILLERS = [
    _build_biller("lodos-elektrik", "Lodos Elektrik", "electricity", ("contract", 10, 10)),
    _build_biller("poyraz-enerji", "Poyraz Enerji", "electricity", ("subscriber", 8, 12)),
    _build_biller("ocakbasi-gaz", "Ocakbaşı Gaz", "gas", ("contract", 9, 9)),
    _build_biller("kivilcim-gaz", "Kıvılcım Doğalgaz", "gas", ("subscriber", 7, 10)),
    _build_biller("sarnic-su", "Sarnıç Su", "water", ("subscriber", 8, 8)),
    _build_biller("turna-mobil", "Turna Mobil", "phone", _PHONE),
    _build_biller("turna-hazir", "Turna Hazır Hat", "phone", _PHONE, **_TOP_UP),
    _build_biller("ulak-fiber", "Ulak Fiber", "internet", ("subscriber", 10, 10)),
    _build_biller("menzil-gecis", "Menzil Otoyol Geçiş", "toll", ("tag", 10, 10), **_TOP_UP),
    _build_biller("ahi-prim", "Ahi Sosyal Güvenlik", "social_security", ("registration", 11, 26)),
    _build_biller("bir-lokma", "Bir Lokma Aşevi Vakfı", "charity", None, **_DONATION),
    _build_biller("fidan-egitim", "Yedi Fidan Eğitim Derneği", "charity", None, **_DONATION),
]


class BillerStandIn(StandIn):
    def list_billers(self) -> list[Biller]:
        return BILLERS

    def find_subscriber(self, biller_id: str, subscriber_number: str) -> Subscriber | None:
        if subscriber_number.endswith(UNKNOWN_NUMBER_ENDING):
            return None
        key = f"{biller_id}/{subscriber_number}"
        record = self.store.find_value(SUBSCRIBERS, key) or self.store.add_value(
            SUBSCRIBERS, key, self._build_sample_subscriber(biller_id, subscriber_number)
        )
        if record.get("isDown"):
            raise GatewayError("POST /subscribers/resolve failed with status=503", 503)
        return Subscriber(holder_name=record["holderName"], bills=self.list_open_bills(record))

    def submit_payment(self, payment: BillerPayment) -> PaymentResult:
        if (payment.subscriber_number or "").endswith(FAILING_NUMBER_ENDING):
            raise GatewayError("POST /bill-payments failed with status=422", 422)
        record = self.store.find_value(PAYMENTS, payment.reference)
        if record is None:
            reason = self._settle_payment(payment)
            result = {"status": "rejected" if reason else "accepted", "reason": reason}
            record = payment.model_dump(mode="json") | result
            record = self.store.add_value(PAYMENTS, payment.reference, record)
        return PaymentResult.model_validate(record)

    def cancel_payment(self, reference: str) -> MovementCancellation:
        return MovementStandIn(self.store, self.clock).cancel_movement(reference)

    def list_open_bills(self, record: JsonObject) -> list[OpenBill]:
        key = f"{record['billerId']}/{record['subscriberNumber']}"
        return [
            OpenBill.model_validate(bill)
            for bill in record["bills"]
            if not self.store.find_value(SETTLEMENTS, f"{key}/{bill['billNumber']}")
        ]

    def update_subscriber(self, biller_id: str, subscriber_number: str, **values: object) -> None:
        """Merges `values` into the subscriber's record, creating it without bills if absent."""
        record = self._get_subscriber_record(biller_id, subscriber_number)
        self.store.save_value(SUBSCRIBERS, f"{biller_id}/{subscriber_number}", record | values)

    def issue_bill(
        self, biller_id: str, subscriber_number: str, amount: Decimal, due_date: date
    ) -> OpenBill:
        bills = self._get_subscriber_record(biller_id, subscriber_number)["bills"]
        bill_number = f"{due_date:%Y%m}{len(bills) + 1:04}"
        bill = OpenBill(bill_number=bill_number, amount=amount, due_date=due_date)
        self.update_subscriber(
            biller_id, subscriber_number, bills=[*bills, bill.model_dump(mode="json")]
        )
        return bill

    def settle_bill(
        self,
        biller_id: str,
        subscriber_number: str,
        bill_number: str,
        reference: str = PAID_ELSEWHERE,
    ) -> bool:
        """Marks the bill as settled by `reference`. Returns False if another payment did first."""
        key = f"{biller_id}/{subscriber_number}/{bill_number}"
        settlement = self.store.add_value(SETTLEMENTS, key, {"reference": reference})
        return bool(settlement["reference"] == reference)

    def _settle_payment(self, payment: BillerPayment) -> str | None:
        """Records the payment and returns None, or returns the reason for rejecting it."""
        number, reference = payment.subscriber_number or "", payment.reference
        if number.endswith(REFUSED_NUMBER_ENDING):
            return "subscription_closed"
        if payment.bill_number is not None:
            bills = self._get_subscriber_record(payment.biller_id, number)["bills"]
            amounts = {bill["billNumber"]: Decimal(bill["amount"]) for bill in bills}
            if amounts.get(payment.bill_number) != payment.amount:
                return "amount_changed"
            if not self.settle_bill(payment.biller_id, number, payment.bill_number, reference):
                return "already_paid"
        movements = MovementStandIn(self.store, self.clock)
        is_paid = movements.record_payment(reference, MovementChannel.BILL, payment.amount)
        return None if is_paid else "cancelled"

    def _get_subscriber_record(self, biller_id: str, subscriber_number: str) -> JsonObject:
        return self.store.find_value(SUBSCRIBERS, f"{biller_id}/{subscriber_number}") or {
            "billerId": biller_id,
            "subscriberNumber": subscriber_number,
            "holderName": DEFAULT_HOLDER_NAME,
            "bills": [],
        }

    def _build_sample_subscriber(self, biller_id: str, subscriber_number: str) -> JsonObject:
        record = self._get_subscriber_record(biller_id, subscriber_number)
        if get_biller(biller_id).kind != "bill":
            return record
        due_date = get_local_date(self.clock.get_time()) + timedelta(days=10)
        amount = Decimal(20_000 + int(subscriber_number) % 60_000).scaleb(-2)
        bill = OpenBill(bill_number=f"{due_date:%Y%m}0001", amount=amount, due_date=due_date)
        return record | {"bills": [bill.model_dump(mode="json")]}


def get_biller(biller_id: str) -> Biller:
    return next(biller for biller in BILLERS if biller.id == biller_id)
