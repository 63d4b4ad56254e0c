"""The `kervan` command. A package adds its own commands in `commands.py`."""

import json
import signal
from pathlib import Path
from threading import Event

import typer

from kervan.api import build_api
from kervan.common.discovery import import_domain_modules
from kervan.common.engines import create_database_engine
from kervan.common.logs import configure_logging
from kervan.common.migrations import migrate_database
from kervan.common.openapi import build_openapi_document
from kervan.common.services import create_production_services
from kervan.common.settings.runtime import DatabaseSettings
from kervan.worker import Worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for module in import_domain_modules("commands"):
    cli.add_typer(module.commands)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the latest revision."""
    migrate_database(create_database_engine(DatabaseSettings()))


@cli.command("worker")
def run_worker() -> None:
    """Deliver the outbox and run timed jobs until SIGTERM or SIGINT."""
    configure_logging()
    stop_event = Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: stop_event.set())
    Worker(create_production_services()).run_until_stopped(stop_event)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the customer API's OpenAPI document."""
    document = build_openapi_document(build_api())
    output_path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")
