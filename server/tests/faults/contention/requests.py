"""Measures the effect of CPU-heavy requests on one API process."""

import asyncio
import io
import os
import time
from decimal import Decimal
from functools import partial
from pathlib import Path

import httpx2
from PIL import Image

from dev import factories
from kervan.accounts.service import create_account
from kervan.auth.models import Role, User
from kervan.common.money import Currency
from kervan.companies.schemas import PermissionGrant
from kervan.companies.users import replace_permissions
from tests.faults.payroll import upload_payroll
from tests.support.bank import OTHER_BANK_IBAN
from tests.support.bulk_payments import build_payroll, build_workbook

ACCOUNT_COUNT = 30
USER_COUNT = 300
ROW_COUNT = 5000
ROUND_COUNT = 3
PROBE_INTERVAL_SECONDS = 0.005
PHOTO_COUNT = 8
PHOTO_SIZE = (4000, 3000)


async def measure_slow_requests(client):
    """Measure another customer's slowest `GET /accounts` during each CPU-heavy request."""
    cluster, company = client.cluster, client.customers.employer
    admin, reader = company.users[Role.ADMIN], client.customers.individuals[0].user
    cluster.services.run_in_transaction_sync(_enlarge_company, company)
    await cluster.apis[0].start()
    rows = [
        [f"Çalışan {index}", OTHER_BANK_IBAN, index + 1, *"abcde"] for index in range(ROW_COUNT)
    ]
    workbook = build_workbook([["ad", "iban", "tutar", *"vwxyz"], *rows])

    async def read_path(user, path):
        headers = {"Authorization": f"Bearer {client.customers.tokens[user.id]}"}
        response = await cluster.apis[0].pool.send_request("GET", path, headers)
        assert response.status == 200, response

    async def measure_slowest_read(send_slow_request):
        slow_request, durations = asyncio.create_task(send_slow_request()), []
        while not slow_request.done():
            start_time = time.perf_counter()
            await read_path(reader, "/accounts")
            durations.append(time.perf_counter() - start_time)
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
        await slow_request
        return round(max(durations) * 1000)

    await asyncio.gather(*(read_path(reader, "/accounts") for _ in range(3)))
    upload_file = partial(upload_payroll, client, admin, company.account)
    slow_requests = {
        "asset_chart_ms": partial(read_path, admin, "/assets?period=year"),
        "csv_preview_ms": partial(upload_file, build_payroll(ROW_COUNT)),
        "xlsx_preview_ms": partial(upload_file, workbook),
        "user_list_ms": partial(read_path, admin, "/company/users"),
    }
    return {
        name: [await measure_slowest_read(send) for _ in range(ROUND_COUNT)]
        for name, send in slow_requests.items()
    }


async def measure_photos(client):
    """Measure the API process's peak memory (VmHWM, Linux only) during parallel photo uploads."""
    api, user, figures = client.cluster.apis[0], client.customers.individuals[0].user, {}
    photo = Image.frombytes("RGB", (40, 30), os.urandom(3600)).resize(
        PHOTO_SIZE, Image.Resampling.NEAREST
    )
    for image_format in ("JPEG", "PNG", "WEBP"):
        content = io.BytesIO()
        photo.save(content, image_format)
        form = httpx2.Request("POST", "/", files={"photo": content.getvalue()})
        headers = {"Content-Type": form.headers["Content-Type"]}
        upload = partial(client.send_as_user, user, "/profile/photo", form.read(), headers)
        await api.start()
        responses = await asyncio.gather(*(upload() for _ in range(PHOTO_COUNT)))
        assert {response.status for response in responses} == {200}, responses
        status = Path(f"/proc/{api.process.pid}/status").read_text()
        peak_kilobytes = int(status.partition("VmHWM:")[2].split()[0])
        figures[f"{image_format.lower()}_megabytes"] = round(peak_kilobytes * 1024 / 1e6)
        await api.stop()
    return figures


def _enlarge_company(transaction, company):
    customer_id = company.customer.id
    accounts = [
        create_account(transaction, customer_id, Currency.TRY)
        for _ in range(ACCOUNT_COUNT - len(company.accounts))
    ]
    for account in accounts:
        factories.deposit_cash(transaction, account, Decimal(100))
        factories.grant_role_permissions(transaction, company.users, account, Decimal(1))
    grants = [PermissionGrant(account_id=account.id) for account in accounts]
    for _ in range(USER_COUNT):
        user = User(
            customer_id=customer_id,
            national_id=factories.generate_national_id(),
            name="Selin Kaya",
            phone=factories.generate_phone(),
            role=Role.VIEWER,
            created_at=transaction.now,
        )
        transaction.insert_record(user)
        replace_permissions(transaction, user, [account.id for account in accounts], grants)
