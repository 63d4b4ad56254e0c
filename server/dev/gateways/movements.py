"""The core service's list of movements, built from submitted payments and accepted callbacks."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from dev.gateways.base import StandIn
from kervan.common.calendar import get_local_date
from kervan.common.database.models import JsonObject
from kervan.gateways.movements import Movement, MovementCancellation, MovementChannel

MOVEMENTS = "movements"
# Maps a payment's reference to "paid" or "cancelled", whichever request arrived first.
OUTCOMES = "movement_outcomes"
# Maps a purchase's reference to its first capture or reversal message.
FINAL_CARD_MESSAGES = "final_card_messages"
ATM_ORDER_KINDS = "atm_order_kinds"


class MovementStandIn(StandIn):
    def list_movements(self, day: date) -> list[Movement]:
        return [Movement.model_validate(entry) for entry in self.list_entries(day)]

    def search_movements(self, references: Sequence[str]) -> list[Movement]:
        entries = filter(None, self.store.list_values(MOVEMENTS))
        return [
            Movement.model_validate(item) for item in entries if item["reference"] in references
        ]

    def cancel_movement(self, reference: str) -> MovementCancellation:
        outcome = self.store.add_value(OUTCOMES, reference, {"status": "cancelled"})
        return MovementCancellation.model_validate(outcome)

    def list_entries(self, day: date) -> list[JsonObject]:
        """Returns the stored movements of `day`. A deleted one is `{}`, so it never matches."""
        return [item for item in self.store.list_values(MOVEMENTS) if item.get("day") == str(day)]

    def record_movement(
        self,
        reference: str,
        channel: MovementChannel,
        amount: Decimal,
        currency: str = "TRY",
        key: str | None = None,
    ) -> None:
        """Records a movement dated today, at most once per `key`, which defaults to `reference`."""
        entry = {
            "key": key or reference,
            "day": str(get_local_date(self.clock.get_time())),
            "reference": reference,
            "channel": channel,
            "amount": str(amount),
            "currency": currency,
        }
        self.store.add_value(MOVEMENTS, entry["key"], entry)

    def change_amount(self, key: str, amount: Decimal) -> None:
        if entry := self.store.find_value(MOVEMENTS, key):
            self.store.save_value(MOVEMENTS, key, entry | {"amount": str(amount)})

    def delete_movement(self, key: str) -> None:
        self.store.save_value(MOVEMENTS, key, {})

    def record_payment(self, reference: str, channel: MovementChannel, amount: Decimal) -> bool:
        """Records a payment that Kervan submitted. Returns False if it was cancelled first."""
        is_paid = self.store.add_value(OUTCOMES, reference, {"status": "paid"})["status"] == "paid"
        if is_paid:
            self.record_movement(reference, channel, -amount)
        return bool(is_paid)

    def record_order(self, reference: str, kind: str, amount: Decimal) -> bool:
        """Records a merchant order as a payment. An ATM order's movement comes on completion."""
        if kind == "merchant":
            return self.record_payment(reference, MovementChannel.CARD, amount)
        self.store.add_value(ATM_ORDER_KINDS, reference, {"kind": kind})
        return True

    def record_callback(self, path: str, payload: JsonObject, result: JsonObject) -> None:
        """Records the movement of a callback whose response was a 2xx with the body `result`."""
        if result.get("status") in ("rejected", "declined"):
            return
        reference, amount = payload.get("reference", ""), Decimal(payload.get("amount") or 0)
        match path.removeprefix("/core/").split("/"):
            case ["payments", "incoming"]:
                self.record_movement(reference, MovementChannel.INTERBANK, amount)
            case ["payments", "returns"]:
                self._record_return(reference)
            case ["card-authorizations"] if not payload.get("isPreAuthorization"):
                self.record_movement(reference, MovementChannel.CARD, -amount)
            case ["card-captures"]:
                self.record_movement(reference, MovementChannel.CARD, -amount)
                self.store.add_value(FINAL_CARD_MESSAGES, reference, {"id": reference})
            case ["card-reversals"]:
                self._record_reversal(reference, payload["purchaseReference"])
            case ["card-refunds"]:
                self.record_movement(reference, MovementChannel.CARD, amount)
            case ["atm-sessions", session_reference, "completed"]:
                self._record_atm_completion(session_reference, amount)
            case ["branch-cash"]:
                change = amount if payload["kind"] == "deposit" else -amount
                self.record_movement(reference, MovementChannel.BRANCH, change, payload["currency"])

    def _record_return(self, reference: str) -> None:
        if payment := self.store.find_value(MOVEMENTS, reference):
            amount, key = -Decimal(payment["amount"]), f"{reference}/return"
            self.record_movement(reference, MovementChannel.INTERBANK, amount, key=key)

    def _record_reversal(self, reference: str, purchase_reference: str) -> None:
        """Records the opposite movement, unless the purchase has none or was captured first."""
        purchase = self.store.find_value(MOVEMENTS, purchase_reference)
        first = self.store.add_value(FINAL_CARD_MESSAGES, purchase_reference, {"id": reference})
        if purchase and first["id"] == reference:
            self.record_movement(reference, MovementChannel.CARD, -Decimal(purchase["amount"]))

    def _record_atm_completion(self, reference: str, amount: Decimal) -> None:
        if order := self.store.find_value(ATM_ORDER_KINDS, reference):
            change = amount if order["kind"] == "atm_deposit" else -amount
            self.record_movement(reference, MovementChannel.ATM, change)
