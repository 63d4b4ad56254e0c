from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.schemas import PathId
from kervan.trading import quotes, service
from kervan.trading.schemas import FxTradeRequest, FxTradeResponse, QuoteRequest, QuoteResponse

router = APIRouter(tags=["trading"])


@router.post("/quotes")
async def create_quote(body: QuoteRequest, caller: SignedInCaller) -> QuoteResponse:
    return await quotes.request_quote(caller, body)


@router.post("/fx-trades")
async def create_fx_trade(
    body: FxTradeRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> FxTradeResponse:
    """Execute the quote. Above the user's limit, the trade gets the status `pending_approval`."""
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, FxTradeResponse, service.submit_trade, body
    )


@router.get("/fx-trades/{id}")
async def get_fx_trade(trade_id: PathId, caller: SignedInCaller) -> FxTradeResponse:
    """Return a trade by its quote's id. The status is `quoted` until the quote is submitted."""
    return await caller.run_action(Capability.VIEW, service.get_trade, trade_id)


@router.post("/fx-trades/{id}/cancel")
async def cancel_fx_trade(trade_id: PathId, caller: SignedInCaller) -> FxTradeResponse:
    """Cancel a trade that is pending approval."""
    return await caller.run_action(Capability.PAY, service.cancel_trade, trade_id)
