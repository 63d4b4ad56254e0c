from typing import Annotated, Any

import segno
from fastapi import APIRouter, Form, Request, Response

from dev import qr_codes
from dev.callbacks import post_signed_callback
from dev.gateways.terminals import ATM_OUTCOMES, list_orders, record_atm_outcome
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import InternalClient, Panel, PanelRoute, redirect_to_panel
from kervan.common.errors import ConflictError
from kervan.common.schemas import Id
from kervan.qr.schemas import CodeAmount

MAX_ORDER_COUNT = 10

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    store = services.store
    return {
        "code_images": {
            label: segno.make_qr(payload, encoding="utf-8").svg_data_uri(light="white")
            for label, payload in qr_codes.list_sample_codes(store).items()
        },
        "sale_amount": qr_codes.get_sale_amount(store),
        "orders": list_orders(store)[:MAX_ORDER_COUNT],
        "outcomes": {item["reference"]: item["status"] for item in store.list_values(ATM_OUTCOMES)},
    }


@router.post("/sale")
def set_till_amount(
    amount: Annotated[CodeAmount, Form()], request: Request, services: DevAppServices
) -> Response:
    qr_codes.save_sale_amount(services.store, amount)
    return redirect_to_panel(request, f"The till now asks for {amount} TRY.")


@router.post("/complete")
def complete_atm_order(
    reference: Annotated[Id, Form()],
    amount: Annotated[CodeAmount, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
) -> Response:
    if record_atm_outcome(services.store, reference, "completed").status != "completed":
        raise ConflictError(f"reference={reference} is already cancelled")
    path = f"/core/atm-sessions/{reference}/completed"
    response = post_signed_callback(services, client, path, {"amount": str(amount)})
    if response.is_error:
        return redirect_to_panel(request, response.json()["detail"], is_error=True)
    return redirect_to_panel(request, f"The ATM counted {amount} TRY.")


@router.post("/cancel")
def cancel_atm_order(
    reference: Annotated[Id, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
) -> Response:
    if record_atm_outcome(services.store, reference, "cancelled").status != "cancelled":
        raise ConflictError(f"reference={reference} is already completed")
    post_signed_callback(services, client, f"/core/atm-sessions/{reference}/cancelled", {})
    return redirect_to_panel(request, "The ATM cancelled the session.")


PANEL = Panel("ATM and till", order=40, load_context=load_context)
