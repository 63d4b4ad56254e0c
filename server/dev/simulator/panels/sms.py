from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response

from dev.gateways.sms import SIM_CHANGES, record_sim_change
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import Panel, PanelRoute, redirect_to_panel
from kervan.common.identifiers import Phone

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    return {"phones": [change["phone"] for change in services.store.list_values(SIM_CHANGES)]}


@router.post("/sim-change")
def change_simulator_sim(
    phone: Annotated[Phone, Form()], request: Request, services: DevAppServices
) -> Response:
    record_sim_change(services.store, phone, services.clock.get_time())
    return redirect_to_panel(request, f"0{phone} has a new SIM.")


PANEL = Panel("SMS", order=80, load_context=load_context)
