"""Edits the core service's daily movement list, to produce reconciliation differences."""

from decimal import Decimal
from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response

from dev.gateways.movements import MovementStandIn
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import Panel, PanelRoute, redirect_to_panel
from kervan.common.calendar import get_local_date
from kervan.common.references import generate_reference
from kervan.gateways.movements import MovementChannel

LISTED_ROW_COUNT = 30
SignedAmount = Annotated[Decimal, Form(max_digits=17, decimal_places=2)]
EntryKey = Annotated[str, Form(max_length=100)]

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    entries = _get_stand_in(services).list_entries(get_local_date(services.clock.get_time()))
    return {"entries": entries[:LISTED_ROW_COUNT], "channels": list(MovementChannel)}


@router.post("/add")
def add_movement(
    channel: Annotated[MovementChannel, Form()],
    amount: SignedAmount,
    request: Request,
    services: DevAppServices,
) -> Response:
    reference = generate_reference(services.clock.get_time())
    _get_stand_in(services).record_movement(reference, channel, amount)
    return redirect_to_panel(request, f"The core service now lists {reference}.")


@router.post("/change")
def change_movement(
    key: EntryKey, amount: SignedAmount, request: Request, services: DevAppServices
) -> Response:
    _get_stand_in(services).change_amount(key, amount)
    return redirect_to_panel(request, f"The core service now lists {amount} for {key}.")


@router.post("/delete")
def delete_movement(key: EntryKey, request: Request, services: DevAppServices) -> Response:
    _get_stand_in(services).delete_movement(key)
    return redirect_to_panel(request, f"The core service no longer lists {key}.")


def _get_stand_in(services: DevServices) -> MovementStandIn:
    return MovementStandIn(services.store, services.clock)


PANEL = Panel("Core movements", order=70, load_context=load_context)
