"""Measures how one customer's load delays others: `python -m tests.faults.contention [name ...]`.

Times are reported and never asserted. docs/performance.md has the current figures.
"""

import json
import tempfile
from pathlib import Path
from random import Random
from typing import Annotated

import typer
import uvloop

from dev.databases import get_database_url
from tests.faults.client import Client
from tests.faults.cluster import create_cluster
from tests.faults.contention import due_records, ledger_check, payments, requests
from tests.faults.customers import create_customers
from tests.faults.history import History

SCENARIOS = {
    "hung-gateways": payments.measure_hung_gateways,
    "payroll": payments.measure_payroll,
    "due-records": due_records.measure_due_records,
    "locked-account": due_records.measure_locked_account,
    "slow-requests": requests.measure_slow_requests,
    "photos": requests.measure_photos,
    "ledger-check": ledger_check.measure_ledger_check,
}


async def run_scenario(name, log_directory):
    async with create_cluster(get_database_url("_contention"), 1, log_directory) as cluster:
        del cluster.environment["GATEWAY_TIMEOUT_SECONDS"]
        customers = create_customers(cluster.services)
        return await SCENARIOS[name](Client(cluster, customers, History(), Random(1), "192.0.2.1"))


def run_scenarios(
    names: Annotated[list[str] | None, typer.Argument(help=", ".join(SCENARIOS))] = None,
):
    for name in names or SCENARIOS:
        with tempfile.TemporaryDirectory(prefix="kervan-contention-") as log_directory:
            figures = uvloop.run(run_scenario(name, Path(log_directory)))
        print(json.dumps({name: figures}), flush=True)


if __name__ == "__main__":
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    cli.command()(run_scenarios)
    cli()
