from datetime import timedelta

import typer

from kervan.common.calendar import get_local_date
from kervan.common.report_days import DayOption
from kervan.common.services import create_production_services
from kervan.gateways.http import GatewayError
from kervan.reconciliation.service import reconcile_day

commands = typer.Typer()


@commands.command("reconcile")
def print_reconciliation(day: DayOption = None) -> None:
    """Match a day, by default yesterday, with the core service's movements.

    Exits with status 1 on a difference, and with 2 if the core service does not answer.
    """
    services = create_production_services()
    yesterday = get_local_date(services.clock.get_time()) - timedelta(days=1)
    try:
        result = reconcile_day(services, day or yesterday)
    except GatewayError as error:
        typer.echo(f"Nothing was reconciled: {error}.", err=True)
        raise typer.Exit(2) from None
    for item in result.differences:
        typer.echo(
            f"{item.difference_kind} reference={item.reference} channel={item.channel} "
            f"currency={item.currency} ledger_amount={item.ledger_amount} "
            f"core_amount={item.core_amount}"
        )
    typer.echo(
        f"day={result.day} reference_count={result.reference_counts.total()} "
        f"difference_count={len(result.differences)}"
    )
    if result.differences:
        raise typer.Exit(1)
