"""Restores a dump taken before a batch of payments, and checks that none is paid twice."""

import asyncio
import signal
import subprocess
import time
from decimal import Decimal

from sqlalchemy import func, select

from dev.databases import create_databases
from dev.factories import deposit_cash
from kervan.ledger.models import Posting
from tests.faults.operations import schedule_transfer
from tests.faults.payroll import prepare_payroll
from tests.faults.processes import KERVAN_COMMAND
from tests.faults.settlement import backdate_schedules, wait_until_settled

DUMP_OPTIONS = ["--single-transaction", "--hex-blob", "--set-gtid-purged=OFF"]
PAYROLL_ROW_COUNT = 50
SCHEDULE_COUNT = 5
DEPOSIT_AMOUNT = Decimal("10000.00")


async def check_backup_and_restore(client, mysql):
    cluster, core, start_time = client.cluster, client.cluster.core, time.monotonic()
    dump_path = mysql.log_directory / "backup.sql"
    await _stop_processes(cluster.workers)
    await _submit_due_work(client)
    await _stop_processes([*cluster.apis, cluster.internal_app])
    await asyncio.to_thread(_dump_database, mysql, dump_path)
    earlier_references = set(core.payments)
    posting_count = await _pay_due_work(cluster)
    references = set(core.payments)
    payment_count = len(references - earlier_references)
    assert payment_count >= PAYROLL_ROW_COUNT + SCHEDULE_COUNT, f"payment_count={payment_count}"

    await asyncio.to_thread(_restore_database, mysql, dump_path)
    cluster.services.engine.dispose()
    earlier_repeat_count = core.repeated_payment_count
    restored_count = await _pay_due_work(cluster)
    assert set(core.payments) == references, f"paid twice: {set(core.payments) - references}"
    assert not core.conflicting_references, f"sent with two bodies: {core.conflicting_references}"
    assert restored_count == posting_count, f"posting_count={restored_count}, not {posting_count}"
    verify = [*KERVAN_COMMAND, "verify-ledger"]
    await asyncio.to_thread(subprocess.run, verify, env=cluster.environment, check=True)
    await asyncio.gather(*(process.start() for process in cluster.processes))
    return {
        "posting_count": posting_count,
        "payment_count": payment_count,
        "repeated_payment_count": core.repeated_payment_count - earlier_repeat_count,
        "dump_megabytes": round(dump_path.stat().st_size / 1e6),
        "duration_seconds": round(time.monotonic() - start_time),
    }


async def _submit_due_work(client):
    for individual in client.customers.individuals:
        services = client.cluster.services
        services.run_in_transaction_sync(deposit_cash, individual.account, DEPOSIT_AMOUNT)
    for _ in range(SCHEDULE_COUNT):
        await schedule_transfer(client)
    await backdate_schedules(client.cluster)
    submit_payroll = await prepare_payroll(client, client.customers.employer, PAYROLL_ROW_COUNT)
    await submit_payroll()


async def _pay_due_work(cluster):
    """Run the workers until no work is left, and return the total number of postings."""
    await asyncio.gather(*(worker.start() for worker in cluster.workers))
    await wait_until_settled(cluster)
    await _stop_processes(cluster.workers)
    [(posting_count,)] = await cluster.fetch_rows(select(func.count()).select_from(Posting))
    return posting_count


async def _stop_processes(processes):
    await asyncio.gather(*(process.stop(signal.SIGTERM) for process in processes))


def _dump_database(mysql, dump_path):
    dump = [mysql.bin_directory / "mysqldump", *mysql.client_options, *DUMP_OPTIONS]
    subprocess.run([*dump, f"--result-file={dump_path}", mysql.url.database], check=True)


def _restore_database(mysql, dump_path):
    create_databases(mysql.url, drop_existing=True)
    with dump_path.open("rb") as dump_file:
        restore = [mysql.bin_directory / "mysql", *mysql.client_options, mysql.url.database]
        subprocess.run(restore, stdin=dump_file, check=True)
