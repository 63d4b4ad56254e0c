from datetime import date, timedelta
from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response

from dev import bill_factories
from dev.gateways.billers import BILLERS, PAYMENTS, SUBSCRIBERS
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import Panel, PanelRoute, redirect_to_panel
from kervan.common.calendar import get_local_date
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id
from kervan.gateways.billers import BillerKind

MAX_ROW_COUNT = 20
FormId = Annotated[Id, Form()]

router = APIRouter(route_class=PanelRoute)


def load_context(services: DevServices) -> dict[str, Any]:
    stand_in = bill_factories.get_stand_in(services)
    subscribers = services.store.list_values(SUBSCRIBERS)[:MAX_ROW_COUNT]
    return {
        "biller_names": {biller.id: biller.name for biller in BILLERS},
        "billers": [biller for biller in BILLERS if biller.kind is BillerKind.BILL],
        "due_date": get_local_date(services.clock.get_time()) + timedelta(days=7),
        "subscribers": [item | {"bills": stand_in.list_open_bills(item)} for item in subscribers],
        "payments": services.store.list_values(PAYMENTS)[:MAX_ROW_COUNT],
    }


@router.post("/bills")
def issue_bill(
    biller_id: FormId,
    subscriber_number: FormId,
    amount: Annotated[PositiveAmount, Form()],
    due_date: Annotated[date, Form()],
    request: Request,
    services: DevAppServices,
) -> Response:
    bill = bill_factories.issue_bill(services, biller_id, subscriber_number, amount, due_date)
    return redirect_to_panel(request, f"Bill {bill.bill_number} was issued.")


@router.post("/settlements")
def pay_bill_elsewhere(
    biller_id: FormId,
    subscriber_number: FormId,
    bill_number: FormId,
    request: Request,
    services: DevAppServices,
) -> Response:
    bill_factories.get_stand_in(services).settle_bill(biller_id, subscriber_number, bill_number)
    return redirect_to_panel(request, "Paid elsewhere. The next bill check will detect it.")


@router.post("/outages")
def set_outage(
    biller_id: FormId,
    subscriber_number: FormId,
    is_down: Annotated[bool, Form()],
    request: Request,
    services: DevAppServices,
) -> Response:
    stand_in = bill_factories.get_stand_in(services)
    stand_in.update_subscriber(biller_id, subscriber_number, isDown=is_down)
    return redirect_to_panel(request, "Lookups now fail." if is_down else "Lookups work again.")


PANEL = Panel("Billers", order=45, load_context=load_context)
