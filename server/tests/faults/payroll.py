"""A bulk payment whose workers are both killed part-way."""

import asyncio
from functools import partial

import httpx2
from sqlalchemy import select

from kervan.auth.models import Role
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow
from tests.faults.waiting import wait_until
from tests.support.bulk_payments import build_payroll


async def interrupt_payroll(client, row_count):
    """Kill both workers during a payroll, and return the number of rows paid by then."""
    cluster = client.cluster
    submit_payroll = await prepare_payroll(
        client, client.customers.employer, row_count, is_payroll=True
    )

    async def get_paid_count():
        [(paid_count,)] = await cluster.fetch_rows(select(BulkPayment.processed_count))
        return paid_count

    async def is_quarter_paid():
        return await get_paid_count() >= row_count // 4

    select_ids = select(BulkPaymentRow.id).order_by(BulkPaymentRow.number)
    (last_row_id,) = (await cluster.fetch_rows(select_ids))[-1]
    with cluster.services.engine.connect() as connection:
        # Locking the last row keeps the workers from finishing the payroll before they are killed.
        connection.execute(select_ids.where(BulkPaymentRow.id == last_row_id).with_for_update())
        await submit_payroll()
        await wait_until(is_quarter_paid, "a quarter of the payroll is paid")
        await asyncio.gather(*(worker.stop() for worker in cluster.workers))
    paid_count = await get_paid_count()
    await asyncio.gather(*(worker.start() for worker in cluster.workers))
    return paid_count


async def prepare_payroll(client, company, row_count, is_payroll=False):
    """Upload a file and get its code. Return the function that submits it."""
    admin = company.users[Role.ADMIN]
    draft = await upload_payroll(
        client, admin, company.account, build_payroll(row_count), is_payroll
    )
    path = f"/bulk-payments/{draft['id']}"
    proof = await client.request_proof(admin, f"{path}/challenge")
    return partial(client.post_idempotent, admin, f"{path}/submit", proof)


async def upload_payroll(client, user, account, content, is_payroll=False):
    form = httpx2.Request(
        "POST",
        "/",
        data={"accountId": account.id, "isPayroll": is_payroll},
        files={"file": ("payroll.csv", content)},
    )
    headers = {"Content-Type": form.headers["Content-Type"]}
    response = await client.send_as_user(user, "/bulk-payments/drafts", form.read(), headers)
    return response.body
