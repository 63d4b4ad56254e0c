"""Calls the ASGI app directly, because the test client always sends a whole body."""

import asyncio
from threading import Event

import httpx2
import pytest

from kervan.common.errors import ServiceUnavailableError
from kervan.common.http import admission
from kervan.common.thread_pools import ThreadPool

HEADERS = {"Content-Type": "application/json"}


def create_client(bank):
    return httpx2.AsyncClient(
        transport=httpx2.ASGITransport(bank.client.app), base_url="http://testserver"
    )


async def stall_body(started):
    yield b"{"
    started.set()
    await asyncio.Event().wait()


def test_stalled_body_times_out(bank, monkeypatch):
    monkeypatch.setattr(bank.services.settings, "request_body_timeout_seconds", 0.05)

    async def send_request():
        body = stall_body(asyncio.Event())
        return await create_client(bank).post("/auth/login", content=body, headers=HEADERS)

    assert bank.client.portal.call(send_request).status_code == 408


@pytest.mark.parametrize(
    ("method", "path", "expected"), [("POST", "/auth/login", 422), ("GET", "/health", 204)]
)
def test_stalled_body_does_not_count_against_the_concurrency_limit(
    bank, monkeypatch, method, path, expected
):
    for name in ("max_in_flight_requests", "max_in_flight_password_requests"):
        monkeypatch.setattr(bank.services.settings, name, 1)

    async def send_while_body_is_stalled():
        client, started = create_client(bank), asyncio.Event()
        stalled = asyncio.create_task(
            client.post("/auth/login", content=stall_body(started), headers=HEADERS)
        )
        await started.wait()
        response = await client.request(method, path, json={})
        stalled.cancel()
        return response

    assert bank.client.portal.call(send_while_body_is_stalled).status_code == expected


def test_upload_beyond_the_memory_bound_gets_503(bank, monkeypatch):
    client = bank.sign_in(bank.create_individual().user)
    monkeypatch.setattr(admission, "MAX_BUFFERED_UPLOAD_BYTE_COUNT", 1000)

    response = client.post("/profile/photo", files={"photo": b"x" * 2000})

    assert (response.status_code, response.json()["errorCode"]) == (503, "service_unavailable")


def test_full_thread_pool_raises_service_unavailable():
    async def call_beyond_the_bound():
        pool, released = ThreadPool("test", thread_count=1, max_waiting_count=1), Event()
        calls = [asyncio.create_task(pool.run_function(released.wait)) for _ in range(3)]
        await asyncio.wait([calls[-1]])
        released.set()
        return await asyncio.gather(*calls, return_exceptions=True)

    results = asyncio.run(call_beyond_the_bound())

    assert [type(result) for result in results] == [bool, bool, ServiceUnavailableError]
