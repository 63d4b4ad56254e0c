from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.payment_controls import outcomes
from kervan.payment_controls.outcomes import OutcomeRequest, OutcomeResponse

router = APIRouter(tags=["outcomes"])


@router.post("/outcomes")
async def resolve_outcome(
    body: OutcomeRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> OutcomeResponse:
    """Returns the key's stored response, or closes the key so that no later request can use it."""
    return await caller.run_action(Capability.VIEW, outcomes.resolve_outcome, idempotency_key, body)
