from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import select

from dev.callbacks import post_signed_callback
from dev.merchants import MERCHANTS, build_authorization
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import InternalClient, Panel, PanelRoute, redirect_to_panel
from kervan.cards.models import Card, CardTransaction, CardTransactionKind
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id

SELECT_CARDS = select(Card).order_by(Card.id).limit(100)
SELECT_REFUNDABLE_PURCHASES = (
    select(CardTransaction)
    .where(
        CardTransaction.kind == CardTransactionKind.PURCHASE,
        CardTransaction.core_reference.is_not(None),
        CardTransaction.refunded_amount < CardTransaction.amount,
    )
    .order_by(CardTransaction.id.desc())
    .limit(10)
)

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    run = services.run_in_transaction_sync
    return {
        "cards": run(Transaction.fetch_all, SELECT_CARDS),
        "merchants": MERCHANTS,
        "purchases": run(Transaction.fetch_all, SELECT_REFUNDABLE_PURCHASES),
    }


@router.post("/purchase")
def make_card_purchase(
    card_token: Annotated[Id, Form()],
    merchant: Annotated[Id, Form()],
    amount: Annotated[PositiveAmount, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
    installment_count: Annotated[int, Form()] = 1,
) -> Response:
    if merchant not in MERCHANTS:
        raise NotFoundError("Merchant", merchant)
    payload = build_authorization(card_token, MERCHANTS[merchant], amount, installment_count)
    response = post_signed_callback(services, client, "/core/card-authorizations", payload)
    if response.is_error:
        return redirect_to_panel(request, response.json()["detail"], is_error=True)
    if decline_reason := response.json()["declineReason"]:
        return redirect_to_panel(request, f"Declined: {decline_reason}.", is_error=True)
    return redirect_to_panel(request, "Approved.")


@router.post("/refund")
def make_card_refund(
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


PANEL = Panel("Card purchases", order=35, load_context=load_context)
