from dev.gateways.base import StandIn
from kervan.gateways.terminals import CancellationResult


class TerminalStandIn(StandIn):
    def cancel_atm_session(self, reference: str) -> CancellationResult:
        outcome = self.store.add_value("atm_outcomes", reference, {"status": "cancelled"})
        return CancellationResult.model_validate(outcome)
