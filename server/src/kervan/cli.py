"""The `kervan` command."""

import json
import signal
from pathlib import Path
from threading import Event

import typer

from kervan.api import build_api
from kervan.common.command_errors import ErrorReportingGroup
from kervan.common.database.engines import create_database_engine
from kervan.common.database.migrations import migrate_database
from kervan.common.http.openapi import build_openapi_document
from kervan.common.logs import configure_logging
from kervan.common.services import WorkerServices, create_production_services
from kervan.common.settings.runtime import DatabaseSettings
from kervan.ledger.commands import commands as ledger_commands
from kervan.locations.commands import commands as locations_commands
from kervan.reconciliation.commands import commands as reconciliation_commands
from kervan.staff.commands import commands as staff_commands
from kervan.trial_balance.commands import commands as trial_balance_commands
from kervan.worker import Worker

cli = typer.Typer(
    cls=ErrorReportingGroup,
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(ledger_commands)
cli.add_typer(locations_commands)
cli.add_typer(reconciliation_commands)
cli.add_typer(staff_commands)
cli.add_typer(trial_balance_commands)


@cli.command("migrate")
def run_migrations() -> None:
    """Migrate the database at DATABASE_URL to the latest revision."""
    migrate_database(create_database_engine(DatabaseSettings()))


@cli.command("worker")
def run_worker() -> None:
    """Deliver the outbox and run timed jobs until SIGTERM or SIGINT."""
    configure_logging()
    stop_event = Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: stop_event.set())
    Worker(create_production_services(WorkerServices)).run_until_stopped(stop_event)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the customer API's OpenAPI document."""
    document = build_openapi_document(build_api())
    output_path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", "utf-8")
