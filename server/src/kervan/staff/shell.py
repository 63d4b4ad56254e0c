"""The console's common routes: sign-in, sign-out, language and static files."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse
from pydantic import StringConstraints

from kervan.auth.schemas import OtpProof
from kervan.common.schemas import Schema
from kervan.common.text import Language, LocalizedText
from kervan.onboarding.call_page import FontName, get_call_asset
from kervan.staff import login
from kervan.staff.console import (
    LANGUAGE_COOKIE,
    ROOT_PATH,
    SESSION_COOKIE,
    AnonymousRequest,
    SignedInStaff,
    set_cookie,
)
from kervan.staff.routing import SIGN_IN_PATH, ConsoleRoute

STATIC_DIRECTORY = Path(__file__).parent / "static"
LANGUAGE_COOKIE_SECONDS = 365 * 24 * 3600
SIGNED_OUT = LocalizedText("Güvenli çıkış yaptınız.", "You have signed out.")
ERROR_TEXTS = {
    "invalid_credentials": LocalizedText(
        "Kullanıcı adı veya parola hatalı.", "The username or password is wrong."
    ),
    "login_locked": LocalizedText(
        "Hatalı denemeler nedeniyle giriş kilitlendi. Sistem yöneticinize başvurun.",
        "Sign-in is locked after failed attempts. Contact your system administrator.",
    ),
    "otp_invalid": LocalizedText("Kod hatalı.", "The code is wrong."),
    "otp_expired": LocalizedText(
        "Bu kod artık geçerli değil. Yeniden giriş yapın.",
        "This code is no longer valid. Sign in again.",
    ),
}

router = APIRouter(prefix=ROOT_PATH, route_class=ConsoleRoute)


class LanguageForm(Schema):
    language: Language
    return_path: Annotated[str, StringConstraints(pattern="^/staff(/[0-9A-Za-z_-]+)*$")]


@router.get("")
async def open_first_page(staff: SignedInStaff) -> Response:
    return staff.redirect_to(staff.list_pages()[0].path)


@router.get("/sign-in")
async def show_sign_in(console: AnonymousRequest) -> Response:
    return console.render_page("sign_in.html")


@router.post("/sign-in")
async def submit_password(console: AnonymousRequest) -> Response:
    with console.capture_errors(ERROR_TEXTS):
        credentials = console.parse_form(login.StaffCredentials)
        challenge = await login.start_staff_login(console.services, credentials, console.language)
        return console.render_page("sign_in_code.html", challenge_id=challenge.challenge_id)
    return await show_sign_in(console)


@router.post("/sign-in/code")
async def submit_code(console: AnonymousRequest) -> Response:
    with console.capture_errors(ERROR_TEXTS):
        proof = console.parse_form(OtpProof)
        token = await console.services.run_in_transaction(login.complete_staff_login, proof)
        response = console.redirect_to(ROOT_PATH)
        set_cookie(response, SESSION_COOKIE, token)
        return response
    challenge_id = console.form.values.get("challenge_id", "")
    return console.render_page("sign_in_code.html", challenge_id=challenge_id)


@router.post("/sign-out")
async def sign_out(staff: SignedInStaff) -> Response:
    await staff.run_action(login.log_out_staff_user)
    return staff.redirect_to(SIGN_IN_PATH, SIGNED_OUT)


@router.post("/language")
async def change_language(console: AnonymousRequest) -> Response:
    form = console.parse_form(LanguageForm)
    response = console.redirect_to(form.return_path)
    set_cookie(response, LANGUAGE_COOKIE, form.language, LANGUAGE_COOKIE_SECONDS)
    return response


@router.get("/static/{name}")
async def get_static_file(name: Literal["console.css", "components.css", "mark.svg"]) -> Response:
    return FileResponse(STATIC_DIRECTORY / name, headers={"Cache-Control": "max-age=3600"})


@router.get("/static/fonts/{name}")
async def get_font(name: FontName) -> Response:
    """Serve a font from the video call page's assets."""
    return get_call_asset(name)
