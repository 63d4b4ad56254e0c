from pathlib import Path
from typing import Annotated

import typer

from kervan.common.database.engines import create_database_engine
from kervan.common.settings.runtime import DatabaseSettings
from kervan.locations.csv_format import LocationFileError, parse_locations
from kervan.locations.importing import save_locations

commands = typer.Typer()


@commands.command()
def import_locations(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    deactivate_missing: Annotated[
        bool, typer.Option("--deactivate-missing", help="Hide locations that FILE does not list.")
    ] = False,
) -> None:
    """Add or update branches and ATMs from a CSV file. One bad row leaves everything unchanged."""
    try:
        locations = parse_locations(file.read_bytes())
    except LocationFileError as error:
        typer.echo(f"{error}\nNothing was imported from {file}.", err=True)
        raise typer.Exit(1) from None
    with create_database_engine(DatabaseSettings()).begin() as connection:
        result = save_locations(connection, locations, deactivate_missing=deactivate_missing)
    typer.echo(
        f"Added {result.added_count}, updated {result.updated_count}, "
        f"deactivated {result.deactivated_count}."
    )
