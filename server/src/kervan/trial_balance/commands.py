import typer

from kervan.common.calendar import get_local_date
from kervan.common.clock import SystemClock
from kervan.common.database.engines import create_database_engine
from kervan.common.report_days import DayOption
from kervan.common.settings.runtime import DatabaseSettings
from kervan.trial_balance.report import build_trial_balance, format_csv

commands = typer.Typer()


@commands.command("trial-balance")
def print_trial_balance(day: DayOption = None) -> None:
    """Print a day's trial balance as CSV, by default today's.

    Exits with status 1 if a currency does not balance.
    """
    day = day or get_local_date(SystemClock().get_time())
    with create_database_engine(DatabaseSettings()).connect() as connection:
        trial_balance = build_trial_balance(connection, day)
    typer.echo(format_csv(trial_balance), nl=False)
    if not all(section.is_balanced for section in trial_balance.sections.values()):
        typer.echo(f"The ledger does not balance on day={day}.", err=True)
        raise typer.Exit(1)
