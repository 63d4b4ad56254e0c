"""Times a FAST payment during a gateway hang or a payroll, with one API process and one worker."""

import asyncio
import time
from decimal import Decimal
from statistics import median

from dev.factories import create_company
from kervan.auth.models import Role
from kervan.auth.sessions import start_session
from kervan.common.text import LocalizedText
from kervan.notifications.sending import Notice, enqueue_sms, notify_users
from tests.faults.operations import prepare_draft
from tests.faults.payroll import prepare_payroll
from tests.faults.waiting import wait_until
from tests.support.bank import OTHER_BANK_IBAN

FAST_COUNT = 10
BACKLOG_MESSAGE_COUNT = 200
CORE_LATENCY_SECONDS = 0.05
LARGE_ROW_COUNT = 5000
SMALL_ROW_COUNT = 3
TEXT = LocalizedText(tr="Duyuru", en="Announcement")


async def measure_hung_gateways(client):
    cluster, user = client.cluster, client.customers.individuals[0].user
    await asyncio.gather(cluster.apis[0].start(), cluster.workers[0].start())
    submit_functions = await _prepare_fast_payments(client)
    cluster.core.hung_paths = {"/messages", "/notifications"}

    def enqueue_backlog(transaction):
        notify_users(transaction, [user.id] * BACKLOG_MESSAGE_COUNT, Notice(TEXT, TEXT))
        for _ in range(BACKLOG_MESSAGE_COUNT):
            enqueue_sms(transaction, user.phone, TEXT.tr)

    cluster.services.run_in_transaction_sync(enqueue_backlog)
    await wait_until(lambda: cluster.core.fault_counts["hang"] >= 10, "both gateways hang")
    return await _measure_fast_payments(cluster.core, submit_functions)


async def measure_payroll(client):
    cluster, core, services = client.cluster, client.cluster.core, client.cluster.services
    await asyncio.gather(cluster.apis[0].start(), cluster.workers[0].start())
    small_company = create_company(services, Decimal(1000), Decimal(0))
    admin_id = small_company.users[Role.ADMIN].id
    client.customers.tokens[admin_id] = services.run_in_transaction_sync(start_session, admin_id)
    submit_large = await prepare_payroll(client, client.customers.employer, LARGE_ROW_COUNT)
    submit_small = await prepare_payroll(client, small_company, SMALL_ROW_COUNT)
    submit_functions = await _prepare_fast_payments(client)
    core.latency_seconds = CORE_LATENCY_SECONDS

    def count_payments(company):
        return sum(item["fromIban"] == company.account.iban for item in core.payments.values())

    async def measure_file(submit, company, row_count):
        start_time = time.monotonic()
        await submit()
        await wait_until(lambda: count_payments(company) == row_count, "the file is paid")
        return round(time.monotonic() - start_time, 1)

    large = asyncio.create_task(
        measure_file(submit_large, client.customers.employer, LARGE_ROW_COUNT)
    )
    await wait_until(lambda: len(core.payments) > LARGE_ROW_COUNT / 10, "the payroll is under way")
    return {
        "small_payroll_seconds": await measure_file(submit_small, small_company, SMALL_ROW_COUNT),
        **await _measure_fast_payments(core, submit_functions),
        "large_payroll_seconds": await large,
    }


async def _prepare_fast_payments(client):
    sender = client.customers.individuals[1]
    return [
        await prepare_draft(client, "/transfers", sender.user, sender.account, OTHER_BANK_IBAN, {})
        for _ in range(FAST_COUNT)
    ]


async def _measure_fast_payments(core, submit_functions):
    """Measure the time from each request until the core service receives its payment."""

    async def measure_payment(submit):
        start_time = time.monotonic()
        reference = (await submit())["reference"]
        return await wait_until(lambda: core.payment_times.get(reference), reference) - start_time

    durations = [await measure_payment(submit) for submit in submit_functions]
    return {
        "fast_median_seconds": round(median(durations), 2),
        "fast_max_seconds": round(max(durations), 2),
    }
