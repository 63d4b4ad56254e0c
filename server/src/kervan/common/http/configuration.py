from fastapi import APIRouter, Request, Response

from kervan.common.http.app import AppServices
from kervan.common.http.public_responses import render_public_json
from kervan.common.money import Amount
from kervan.common.schemas import Schema

router = APIRouter(tags=["configuration"])


class ConfigurationResponse(Schema):
    """The settings that the app needs."""

    bank_code: str
    support_phone: str | None
    fast_limit: Amount
    atm_note_size: int
    session_idle_seconds: int
    max_daily_transfer_limit: Amount
    qr_confirmation_threshold: Amount
    min_app_version: str | None


@router.get("/configuration", response_model=ConfigurationResponse)
async def get_configuration(request: Request, services: AppServices) -> Response:
    return render_public_json(request, ConfigurationResponse.model_validate(services.settings))
