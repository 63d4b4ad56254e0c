"""Serves the simulator page and mounts the routes of its panels."""

from datetime import datetime
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.templating import Jinja2Templates

from dev.discovery import import_submodules
from dev.routes import DevAppServices
from dev.simulator.panel import SIMULATOR_PATH, Panel
from kervan.common.calendar import ISTANBUL
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency, format_money
from kervan.common.text import Language

router = APIRouter(prefix="/simulator")
templates = Jinja2Templates(Path(__file__).parents[1] / "simulator" / "templates")


def format_local_time(moment: datetime) -> str:
    return f"{moment.astimezone(ISTANBUL):%a %d %b %Y, %H:%M}"


templates.env.filters["local_time"] = format_local_time
templates.env.filters["money"] = lambda amount, currency=Currency.TRY: format_money(
    amount, currency, Language.EN
)

panels: dict[str, Panel] = {}
for module in sorted(import_submodules("dev.simulator.panels"), key=lambda item: item.PANEL.order):
    module_name = module.__name__.rpartition(".")[2]
    panels[module_name] = module.PANEL
    router.include_router(module.router, prefix=f"/{module_name}")


@router.get("")
def show_simulator(
    request: Request, services: DevAppServices, panel: str = "", message: str = "", error: str = ""
) -> Response:
    panel_name = panel or next(iter(panels))
    if panel_name not in panels:
        raise NotFoundError("Panel", panel_name)
    context = {
        "panels": panels,
        "panel_name": panel_name,
        "panel_path": f"{SIMULATOR_PATH}/{panel_name}",
        "now": services.clock.get_time(),
        "message": message,
        "error": error,
        **panels[panel_name].load_context(services),
    }
    return templates.TemplateResponse(request, "page.html", context)
