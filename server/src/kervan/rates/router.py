from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.http.app import AppServices
from kervan.common.http.public_responses import render_public_json
from kervan.common.schemas import Page, PathId
from kervan.rates import alerts, current, history
from kervan.rates.models import RateRange
from kervan.rates.schemas import (
    QuotedCurrency,
    RateAlertRequest,
    RateAlertResponse,
    RatePointResponse,
    RateResponse,
)

router = APIRouter(tags=["rates"])


@router.get("/rates", response_model=Page[RateResponse])
async def list_rates(request: Request, services: AppServices) -> Response:
    """Return the latest stored rates, or 304 if `If-None-Match` has the current ETag."""
    return render_public_json(request, await services.run_in_transaction(current.list_rates))


@router.get("/rates/{currency}/history", response_model=Page[RatePointResponse])
async def list_rate_history(
    currency: QuotedCurrency,
    chart_range: Annotated[RateRange, Query(alias="range")],
    request: Request,
    services: AppServices,
) -> Response:
    """Return the price history for `range`, oldest first."""
    points = await services.run_in_transaction(history.list_rate_points, currency, chart_range)
    return render_public_json(request, points)


@router.get("/rate-alerts")
async def list_rate_alerts(caller: SignedInCaller) -> Page[RateAlertResponse]:
    return await caller.run_action(Capability.VIEW, alerts.list_alerts)


@router.post("/rate-alerts")
async def create_rate_alert(body: RateAlertRequest, caller: SignedInCaller) -> RateAlertResponse:
    """Create an alert. A repeated request returns the existing alert."""
    return await caller.run_action(Capability.MANAGE_PROFILE, alerts.create_alert, body)


@router.delete("/rate-alerts/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_rate_alert(alert_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.MANAGE_PROFILE, alerts.delete_alert, alert_id)
