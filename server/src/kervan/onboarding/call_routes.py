"""Serves the applicant's call page and its requests. Only a browser calls these routes."""

from typing import Annotated

from fastapi import APIRouter, Header, Response

from kervan.common.http.app import AppServices
from kervan.common.text import Language
from kervan.onboarding import calls
from kervan.onboarding.call_page import CallAssetName, get_call_asset, render_call_page
from kervan.onboarding.models import CallRole
from kervan.onboarding.schemas import CallJoinResponse, CallSignal

CallToken = Annotated[str, Header(alias="X-Call-Token", max_length=128)]

router = APIRouter()


@router.get("")
async def show_applicant_call(language: Language = Language.TR) -> Response:
    return render_call_page(CallRole.APPLICANT, language, calls.CALL_PATH)


@router.get("/assets/{name}")
async def get_applicant_call_asset(name: CallAssetName) -> Response:
    return get_call_asset(name)


@router.post("/join")
async def join_applicant_call(token: CallToken, services: AppServices) -> CallJoinResponse:
    return await services.run_in_transaction(calls.join_as_applicant, token)


@router.post("/signal")
async def exchange_applicant_signal(
    body: CallSignal, token: CallToken, services: AppServices
) -> CallSignal:
    return await services.run_in_transaction(calls.exchange_applicant_signal, token, body)
