from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.discovery import import_submodules
from dev.services import DevServices
from kervan.api import create_api

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:[0-9]+)?"


def create_dev_api(services: DevServices, internal_url: str) -> FastAPI:
    """Creates the customer API with the /dev routes and with CORS for the browser preview."""
    app = create_api(services)
    app.state.internal_url = internal_url
    for module in import_submodules("dev.routes"):
        app.include_router(module.router, prefix="/dev", include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
