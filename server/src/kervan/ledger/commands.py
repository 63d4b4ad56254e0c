import typer

from kervan.common.database.engines import create_database_engine
from kervan.common.settings.runtime import DatabaseSettings
from kervan.ledger.verification import find_ledger_violations

commands = typer.Typer()


@commands.command()
def verify_ledger() -> None:
    """Exit with status 1 if an entry does not balance or a balance differs from its postings."""
    with create_database_engine(DatabaseSettings()).connect() as connection:
        violations = find_ledger_violations(connection)
    for violation in violations:
        typer.echo(violation, err=True)
    if violations:
        raise typer.Exit(1)
    typer.echo("The ledger balances.")
