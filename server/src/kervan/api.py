"""The customer API."""

from fastapi import FastAPI

from kervan.auth.client_address import ClientAddressMiddleware
from kervan.common.logs import configure_logging
from kervan.common.services import Services, create_production_services
from kervan.common.web import create_web_app


def build_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI document needs."""
    app = create_web_app("Kervan API", "router")
    app.add_middleware(ClientAddressMiddleware)
    return app


def create_api(services: Services) -> FastAPI:
    app = build_api()
    app.state.services = services
    return app


def create_production_api() -> FastAPI:
    configure_logging()
    return create_api(create_production_services())
