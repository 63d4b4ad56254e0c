from typing import Literal

from dev.gateways.base import StandIn
from dev.gateways.movements import MovementStandIn
from dev.qr_codes import ATM_CODE, BAKERY_CODE, BAKERY_SHORT_CODE, WITHDRAWAL_ONLY_ATM_CODE
from dev.store import StandInStore
from kervan.gateways.terminals import (
    Atm,
    CancellationResult,
    OrderResult,
    ResolvedAtm,
    ResolvedCode,
    TerminalOrder,
)

ORDERS = "terminal_orders"
ATM_OUTCOMES = "atm_outcomes"
ATMS = {
    ATM_CODE: Atm(terminal_id="34001", name="Kadıköy İskele ATM", accepts_deposit=True),
    WITHDRAWAL_ONLY_ATM_CODE: Atm(terminal_id="34002", name="Moda ATM", accepts_deposit=False),
}
OTHER_ATM = Atm(terminal_id="00000", name="Ortak ATM", accepts_deposit=True)


def record_atm_outcome(
    store: StandInStore, reference: str, status: Literal["cancelled", "completed"]
) -> CancellationResult:
    """Stores `status` unless the session has an outcome already, and returns the stored outcome."""
    outcome = store.add_value(ATM_OUTCOMES, reference, {"reference": reference, "status": status})
    return CancellationResult.model_validate(outcome)


def list_orders(store: StandInStore) -> list[TerminalOrder]:
    return [TerminalOrder.model_validate(value) for value in store.list_values(ORDERS)]


class TerminalStandIn(StandIn):
    def resolve_short_code(self, payload: str) -> ResolvedCode:
        return ResolvedCode(payload=BAKERY_CODE if payload == BAKERY_SHORT_CODE else None)

    def resolve_atm_code(self, payload: str) -> ResolvedAtm:
        return ResolvedAtm(atm=ATMS.get(payload, OTHER_ATM))

    def submit_order(self, order: TerminalOrder) -> OrderResult:
        self.store.add_value(ORDERS, order.reference, order.model_dump(mode="json"))
        movements = MovementStandIn(self.store, self.clock)
        is_accepted = movements.record_order(order.reference, order.kind, order.amount)
        return OrderResult(status="accepted" if is_accepted else "rejected")

    def cancel_atm_session(self, reference: str) -> CancellationResult:
        return record_atm_outcome(self.store, reference, "cancelled")
