from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response

from dev.routes import DevAppServices
from dev.routes.markets import RateFeedRequest, set_rate_feed
from dev.services import DevServices
from dev.simulator.panel import Panel, PanelRoute, redirect_to_panel
from kervan.rates.current import get_current_rates, list_rates
from kervan.rates.prices import round_rate

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    return {"rates": services.run_in_transaction_sync(list_rates).items}


@router.post("/move")
def move_simulator_rates(
    percent: Annotated[int, Form(ge=-10, le=10)], request: Request, services: DevAppServices
) -> Response:
    prices = {
        currency: [round_rate(price * (100 + percent) / 100) for price in (rate.buy, rate.sell)]
        for currency, rate in services.run_in_transaction_sync(get_current_rates).items()
    }
    set_rate_feed(RateFeedRequest(prices=prices), services)
    return redirect_to_panel(request, f"Prices moved by {percent}% and are held there.")


@router.post("/feed")
def set_simulator_rate_feed(
    is_down: Annotated[bool, Form()], request: Request, services: DevAppServices
) -> Response:
    set_rate_feed(RateFeedRequest(is_down=is_down), services)
    return redirect_to_panel(request, "The feed is down." if is_down else "The feed is running.")


PANEL = Panel("Rates", order=70, load_context=load_context)
