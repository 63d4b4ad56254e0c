from fastapi import APIRouter

from kervan.common.money import Amount
from kervan.common.schemas import Schema
from kervan.common.web import AppServices

router = APIRouter(tags=["configuration"])


class ConfigurationResponse(Schema):
    """The settings that the app needs."""

    bank_code: str
    fast_limit: Amount
    atm_note_size: int
    session_idle_seconds: int


@router.get("/configuration")
async def get_configuration(services: AppServices) -> ConfigurationResponse:
    return ConfigurationResponse.model_validate(services.settings)
