"""The full fault test: `python -m tests.faults --seed N`. See docs/fault-testing.md."""

import json
import shutil
import tempfile
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer
import uvloop

from tests.faults.backup import check_backup_and_restore
from tests.faults.bank_run import BankRun, Plan
from tests.faults.cluster import run_cluster
from tests.faults.customers import create_customers
from tests.faults.mysql_server import MysqlServer
from tests.faults.resilience import ResilienceChecks


class Stage(StrEnum):
    BANK = "bank"
    RESILIENCE = "resilience"


def print_figures(name, figures):
    print(json.dumps({name: figures}, indent=2), flush=True)


async def run_bank_stage(cluster, customers, mysql, plan):
    run = BankRun(cluster, customers, plan, [mysql, *cluster.processes])
    figures = await run.execute()
    print_figures("bank", figures)
    if figures["violations"]:
        raise typer.Exit(1)
    print_figures("backup", await check_backup_and_restore(run.create_client(0), mysql))


async def run_resilience_stage(cluster, customers, mysql):
    checks = ResilienceChecks(cluster, customers, mysql)
    for check in (
        checks.check_oversized_bodies,
        checks.check_stalled_bodies,
        checks.check_overload,
        checks.check_sign_in_burst,
        checks.check_database_outage,
        checks.check_frozen_database,
        checks.check_graceful_shutdown,
    ):
        print_figures(check.__name__, await check())


async def run_stages(stages, mysql, plan):
    mysql.initialize_data()
    try:
        await mysql.start()
        async with run_cluster(mysql.url, plan.seed, mysql.log_directory) as cluster:
            customers = create_customers(cluster.services)
            if Stage.BANK in stages:
                await run_bank_stage(cluster, customers, mysql, plan)
            if Stage.RESILIENCE in stages:
                await run_resilience_stage(cluster, customers, mysql)
    finally:
        await mysql.stop()


def run_fault_tests(
    mysql_bin_directory: Annotated[
        Path, typer.Option(envvar="MYSQL_BIN_DIRECTORY", exists=True, help="Directory of mysqld")
    ],
    seed: int = 1,
    operation_count: int = 20_000,
    kill_count: int = 30,
    stage: Annotated[Stage | None, typer.Option(help="Run only this stage")] = None,
):
    plan = Plan(seed, 64, operation_count, kill_count, payroll_row_count=1000)
    output_directory = Path(tempfile.mkdtemp(prefix="kervan-faults-"))
    print(f"A failed run leaves its logs and database in {output_directory}", flush=True)
    mysql = MysqlServer(mysql_bin_directory, output_directory)
    uvloop.run(run_stages([stage] if stage else list(Stage), mysql, plan))
    shutil.rmtree(output_directory)


if __name__ == "__main__":
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
    cli.command()(run_fault_tests)
    cli()
