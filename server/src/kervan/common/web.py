"""What the customer app and the internal app share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request
from sqlalchemy import literal, select

from kervan.common.admission import AdmissionMiddleware
from kervan.common.database import Transaction
from kervan.common.discovery import import_domain_modules
from kervan.common.problems import add_problem_handlers
from kervan.common.request_middleware import RequestMiddleware
from kervan.common.services import Services


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def check_health() -> None:
    """Answer 204 while the process is up."""


async def check_readiness(services: AppServices) -> None:
    """Answer 204 while the database is reachable, and 503 otherwise."""
    await services.run_in_transaction(Transaction.execute, select(literal(1)))


@asynccontextmanager
async def close_connections_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.services.request_engine.dispose()


def create_web_app(title: str, router_module_name: str) -> FastAPI:
    """Build an app from the `router` of each domain package's `router_module_name` module."""
    app = FastAPI(
        title=title,
        version="1.2.0",
        openapi_url=None,
        lifespan=close_connections_on_shutdown,
        generate_unique_id_function=lambda route: route.name,
    )
    add_problem_handlers(app)
    app.add_middleware(AdmissionMiddleware)
    app.add_middleware(RequestMiddleware)
    app.add_api_route("/health", check_health, status_code=204, tags=["operations"])
    app.add_api_route("/ready", check_readiness, status_code=204, tags=["operations"])
    for module in import_domain_modules(router_module_name):
        app.include_router(module.router)
    return app
