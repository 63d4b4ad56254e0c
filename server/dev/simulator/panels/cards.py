from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import select

from dev.callbacks import post_signed_callback
from dev.merchants import MERCHANTS, build_authorization
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import InternalClient, Panel, PanelRoute, redirect_to_panel
from kervan.cards.models import Card, CardTransaction
from kervan.common.database.models import JsonObject, generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id

SELECT_CARDS = select(Card).order_by(Card.id).limit(100)
SELECT_LATEST_PURCHASES = (
    select(CardTransaction, Card.card_token)
    .join(Card)
    .where(
        CardTransaction.channel.is_not(None),
        CardTransaction.core_reference.is_not(None),
        CardTransaction.decline_reason.is_(None),
        CardTransaction.refunded_amount < CardTransaction.amount,
    )
    .order_by(CardTransaction.id.desc())
    .limit(10)
)
MERCHANT_KEYS = {merchant.name: key for key, merchant in MERCHANTS.items()}

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    run = services.run_in_transaction_sync
    issued_cards = services.store.list_values("cards")
    return {
        "cards": run(Transaction.fetch_all, SELECT_CARDS),
        "merchants": MERCHANTS,
        "merchant_keys": MERCHANT_KEYS,
        "purchases": run(lambda transaction: transaction.execute(SELECT_LATEST_PURCHASES).all()),
        "shipped_cards": [card for card in issued_cards if card.get("deliveryAddress")][:10],
    }


@router.post("/purchase")
def send_purchase_callback(
    card_token: Annotated[Id, Form()],
    merchant: Annotated[Id, Form()],
    amount: Annotated[PositiveAmount, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
    installment_count: Annotated[int, Form()] = 1,
    message: Annotated[str, Form()] = "authorization",
    reference: Annotated[str, Form()] = "",
) -> Response:
    """Sends one callback of a purchase. Reusing `reference` repeats or reorders its callbacks."""
    if merchant not in MERCHANTS:
        raise NotFoundError("Merchant", merchant)
    purchase = build_authorization(card_token, MERCHANTS[merchant], amount, installment_count)
    purchase["reference"] = reference or purchase["reference"]
    response = post_signed_callback(services, client, *_build_callback(message, purchase))
    if response.is_error:
        return redirect_to_panel(request, response.json()["detail"], is_error=True)
    if not response.content:
        return redirect_to_panel(request, f"The {message} was accepted.")
    if decline_reason := response.json()["declineReason"]:
        return redirect_to_panel(request, f"Declined: {decline_reason}.", is_error=True)
    return redirect_to_panel(request, "Approved.")


@router.post("/refund")
def send_refund_callback(
    purchase_reference: Annotated[Id, Form()],
    amount: Annotated[PositiveAmount, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
) -> Response:
    payload = {
        "reference": generate_id(),
        "purchaseReference": purchase_reference,
        "amount": str(amount),
    }
    response = post_signed_callback(services, client, "/core/card-refunds", payload)
    if response.is_error:
        return redirect_to_panel(request, response.json()["detail"], is_error=True)
    return redirect_to_panel(request, "Refunded.")


def _build_callback(message: str, purchase: JsonObject) -> tuple[str, JsonObject]:
    if message == "capture":
        return "/core/card-captures", purchase
    if message in ("reversal", "refund"):
        references = {"reference": generate_id(), "purchaseReference": purchase["reference"]}
        return f"/core/card-{message}s", purchase | references
    is_hold = message == "pre-authorization"
    return "/core/card-authorizations", purchase | {"isPreAuthorization": is_hold}


PANEL = Panel("Card purchases", order=35, load_context=load_context)
