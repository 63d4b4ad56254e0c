"""The app for the bank's own network: core-service callbacks, the staff console and metrics."""

from fastapi import FastAPI

from kervan.auth.client_address import ClientAddressMiddleware
from kervan.common.logs import configure_logging
from kervan.common.services import Services, create_production_services
from kervan.common.web import create_web_app


def create_internal_api(services: Services) -> FastAPI:
    app = create_web_app("Kervan internal API", "internal_router")
    app.add_middleware(ClientAddressMiddleware)
    app.state.services = services
    return app


def create_production_internal_api() -> FastAPI:
    configure_logging()
    return create_internal_api(create_production_services())
