"""Runs the API, the internal app and the worker in one process, on stand-in gateways."""

import logging
from pathlib import Path
from threading import Event, Thread
from typing import Annotated

import typer
import uvicorn

from dev.apps import create_dev_api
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


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = LOOPBACK,
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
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
    if audit_log:
        for app in (api, internal_api):
            app.add_middleware(RecordingMiddleware, store)
    internal_config = uvicorn.Config(
        internal_api, host=LOOPBACK, port=internal_port, log_level="warning"
    )
    Thread(target=uvicorn.Server(internal_config).run, daemon=True).start()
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
