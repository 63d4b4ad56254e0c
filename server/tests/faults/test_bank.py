import asyncio

from dev.databases import get_database_url
from tests.faults.bank_run import BankRun, Plan
from tests.faults.cluster import run_cluster
from tests.faults.customers import create_customers
from tests.faults.operations import OPERATION_WEIGHTS

QUICK_PLAN = Plan(seed=1, client_count=16, operation_count=500, kill_count=2, payroll_row_count=60)


async def run_quick_plan(log_directory):
    async with run_cluster(get_database_url("_faults"), QUICK_PLAN.seed, log_directory) as cluster:
        customers = create_customers(cluster.services)
        kill_targets = [cluster.apis[0], cluster.internal_app]
        return await BankRun(cluster, customers, QUICK_PLAN, kill_targets).execute()


def test_no_money_is_lost_when_processes_are_killed(tmp_path):
    figures = asyncio.run(run_quick_plan(tmp_path))

    assert figures["violations"] == []
    assert set(figures["acknowledged"]) == {operation.__name__ for operation in OPERATION_WEIGHTS}
