"""Serves the applicant's call page over HTTPS, for a phone on the development network.

Browsers allow the camera only over HTTPS or on loopback. The rest of the API stays on plain HTTP,
because the app's requests cannot accept an untrusted certificate, while a browser can.
"""

import ssl
from datetime import UTC, datetime, timedelta

import trustme
from fastapi import APIRouter, FastAPI
from starlette.datastructures import URL
from starlette.responses import RedirectResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from kervan.common.http.app import create_web_app
from kervan.common.services import Services
from kervan.onboarding import call_routes
from kervan.onboarding.calls import CALL_PATH

LOOPBACK_HOSTS = ("localhost", "127.0.0.1")
# iOS rejects a certificate that is valid for more than 825 days.
CERTIFICATE_LIFETIME = timedelta(days=30)


def create_call_app(services: Services) -> FastAPI:
    router = APIRouter()
    router.include_router(call_routes.router, prefix=CALL_PATH)
    app = create_web_app("Kervan call page", [router])
    app.state.services = services
    return app


def create_ssl_context() -> ssl.SSLContext:
    """Return a context with a new certificate, whose issuer's key is discarded."""
    # The certificate is backdated, because a phone's clock can be behind this machine's.
    valid_from = datetime.now(UTC) - timedelta(days=1)
    certificate = trustme.CA(organization_name="Kervan development").issue_cert(
        *LOOPBACK_HOSTS, not_before=valid_from, not_after=valid_from + CERTIFICATE_LIFETIME
    )
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    return context


class CallRedirectMiddleware:
    """Redirects the call page to `https_port` of the same host, unless that host is loopback.

    The browser keeps the URL's fragment, which holds the call token, across the redirect.
    """

    def __init__(self, app: ASGIApp, https_port: int) -> None:
        self.app = app
        self.https_port = https_port

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] == "http" and scope["path"] == CALL_PATH:
            url = URL(scope=scope)
            if url.hostname not in LOOPBACK_HOSTS:
                handler = RedirectResponse(url.replace(scheme="https", port=self.https_port))
        await handler(scope, receive, send)
