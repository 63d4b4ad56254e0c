"""The FastAPI setup that the customer API and the internal app share."""

import gc
import sys
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request
from sqlalchemy import literal, select

from kervan.common.database.transaction import Transaction
from kervan.common.http.admission import AdmissionMiddleware
from kervan.common.http.problems import add_problem_handlers
from kervan.common.http.request_middleware import RequestMiddleware
from kervan.common.services import Services

# The longest that a CPU-bound thread holds the GIL while the event loop waits. Python's default is
# 0.005.
THREAD_SWITCH_SECONDS = 0.0005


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
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    sys.setswitchinterval(THREAD_SWITCH_SECONDS)
    # Exclude the objects created at import from garbage collection, which pauses all requests.
    gc.freeze()
    yield
    await app.state.services.request_engine.dispose()


def create_web_app(title: str, routers: Sequence[APIRouter]) -> FastAPI:
    app = FastAPI(
        title=title,
        version="1.5.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
    )
    add_problem_handlers(app)
    app.add_middleware(AdmissionMiddleware)
    app.add_middleware(RequestMiddleware)
    app.add_api_route("/health", check_health, status_code=204, tags=["operations"])
    app.add_api_route("/ready", check_readiness, status_code=204, tags=["operations"])
    for router in routers:
        app.include_router(router)
    return app
