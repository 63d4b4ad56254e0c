from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response

from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import Panel, PanelRoute, redirect_to_panel
from dev.time_skips import skip_time
from kervan.transfers.models import TransferType
from kervan.transfers.terms import get_execution_date, must_wait_for_eft_hours

MINUTES_PER_DAY = 24 * 60
MAX_STEP_MINUTES = 366 * MINUTES_PER_DAY
STEP_MINUTES = {
    "10 minutes": 10,
    "1 hour": 60,
    "8 hours": 8 * 60,
    "1 day": MINUTES_PER_DAY,
    "1 week": 7 * MINUTES_PER_DAY,
    "31 days": 31 * MINUTES_PER_DAY,
}

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    run = services.run_in_transaction_sync
    return {
        "steps": STEP_MINUTES,
        "max_step_minutes": MAX_STEP_MINUTES,
        "is_eft_closed": run(must_wait_for_eft_hours, TransferType.EFT),
        "eft_date": run(get_execution_date, TransferType.EFT),
    }


@router.post("/advance")
def advance_simulator_clock(
    minutes: Annotated[int, Form(ge=1, le=MAX_STEP_MINUTES)],
    request: Request,
    services: DevAppServices,
) -> Response:
    skip_time(services, minutes * 60)
    return redirect_to_panel(request, f"The clock moved forward by {minutes:,} minutes.")


PANEL = Panel("Clock", order=90, load_context=load_context)
