"""Runs the API, the internal app and the worker in one process, on stand-in gateways."""

import logging
from pathlib import Path
from threading import Event, Thread
from typing import Annotated, Any

import typer
import uvicorn
from fastapi import FastAPI

from dev.apps import create_dev_api
from dev.call_server import CallRedirectMiddleware, create_call_app, create_ssl_context
from dev.clocks import OffsetClock
from dev.databases import create_databases, get_database_url, get_stand_in_url
from dev.secrets_audit.recording import RecordingMiddleware
from dev.seed import seed_database
from dev.services import DevServices
from dev.store import StandInStore
from kervan.common.database.migrations import migrate_database
from kervan.common.logs import configure_logging
from kervan.internal_api import create_internal_api
from kervan.worker import Worker

LOOPBACK = "127.0.0.1"


def start_server_thread(app: FastAPI, **options: Any) -> None:
    config = uvicorn.Config(app, log_level="warning", **options)
    Thread(target=uvicorn.Server(config).run, daemon=True).start()


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = LOOPBACK,
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    call_port: Annotated[
        int | None, typer.Option(envvar="CALL_PORT", help="Serve the call page over HTTPS here.")
    ] = None,
    database_suffix: Annotated[str, typer.Option(help="Appended to the database's name.")] = "",
    reset: Annotated[bool, typer.Option(help="Drop the database first.")] = False,
    seed: Annotated[bool, typer.Option(help="Fill an empty database with sample data.")] = True,
    audit_log: Annotated[
        Path | None, typer.Option(help="Write the full log here and record each secret.")
    ] = None,
) -> None:
    if audit_log:
        audit_log.parent.mkdir(exist_ok=True)
        configure_logging(logging.INFO, audit_log.open("w", encoding="utf-8"))
    else:
        configure_logging(logging.WARNING)
    url = get_database_url(database_suffix)
    create_databases(url, drop_existing=reset)

    store = StandInStore(get_stand_in_url(url))
    services = DevServices(url, store, OffsetClock(store))
    migrate_database(services.engine)
    if seed:
        seed_database(url, store)

    internal_port = port + 1
    internal_url = f"http://{LOOPBACK}:{internal_port}"
    api = create_dev_api(services, internal_url)
    internal_api = create_internal_api(DevServices(url, store, services.clock))
    call_app = create_call_app(DevServices(url, store, services.clock))
    if audit_log:
        for app in (api, internal_api, call_app):
            app.add_middleware(RecordingMiddleware, store)
    start_server_thread(internal_api, host=LOOPBACK, port=internal_port)
    if call_port is not None:
        api.add_middleware(CallRedirectMiddleware, call_port)
        start_server_thread(
            call_app, host=host, port=call_port, ssl_context_factory=lambda *_: create_ssl_context()
        )
    worker = Worker(DevServices(url, store, services.clock))
    worker.run_each_job_once()
    stop_event = Event()
    Thread(target=worker.run_until_stopped, args=[stop_event], daemon=True).start()

    print(f"API            http://{LOOPBACK}:{port}")
    print(f"Simulator      http://{LOOPBACK}:{port}/dev/simulator")
    print(f"Staff console  {internal_url}/staff", flush=True)
    uvicorn.run(api, host=host, port=port, log_level="warning")
    stop_event.set()


typer.run(run_dev_server)
