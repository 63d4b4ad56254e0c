"""The call page. The customer API serves it to the applicant, the internal app to the agent."""

from pathlib import Path
from typing import Literal

from fastapi import Response
from fastapi.responses import FileResponse, HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from kervan.common.text import Language, LocalizedText
from kervan.onboarding.models import CallRole

FontName = Literal["Inter-Regular.ttf", "Inter-SemiBold.ttf"]
CallAssetName = Literal["call.css", "call.js", "negotiation.js", FontName]

DIRECTORY = Path(__file__).parent
ENVIRONMENT = Environment(
    loader=FileSystemLoader(DIRECTORY), autoescape=True, undefined=StrictUndefined
)
HEADERS = {
    # The console shows the agent's page in a frame, beside the case.
    "Content-Security-Policy": "default-src 'none'; script-src 'self'; style-src 'self'; "
    "font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
    "frame-ancestors 'self'",
    "Permissions-Policy": "camera=(self), microphone=(self)",
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def render_call_page(
    role: CallRole, language: Language, base_path: str, csrf_token: str = ""
) -> Response:
    """Render the page, which requests `join`, `signal` and `assets/{name}` under `base_path`."""
    html = ENVIRONMENT.get_template("call.html").render(
        role=role,
        language=language,
        base_path=base_path,
        csrf_token=csrf_token,
        t=lambda tr, en: LocalizedText(tr, en).get_text(language),
    )
    return HTMLResponse(html, headers=HEADERS)


def get_call_asset(name: CallAssetName) -> Response:
    return FileResponse(DIRECTORY / name, headers={"Cache-Control": "no-cache"})
