"""Generates load on one API process and summarises the responses."""

import asyncio
import time
from collections import defaultdict
from statistics import median

from tests.faults.http_client import CONNECTION_ERRORS

TICK_SECONDS = 0.01
MAX_CONNECTION_COUNT = 1000


class Samples:
    """Response times by status. A lost connection has the status 0."""

    def __init__(self):
        self.durations = defaultdict(list)

    async def measure_request(self, send):
        start_time = time.perf_counter()
        try:
            status = (await send()).status
        except CONNECTION_ERRORS:
            status = 0
        self.durations[status].append(time.perf_counter() - start_time)
        return status

    def count_responses(self):
        return sum(map(len, self.durations.values()))

    def require_statuses(self, *expected):
        assert set(self.durations) == set(expected), (
            f"expected={expected}, got {self.summarize_durations()}"
        )

    def summarize_durations(self):
        return {
            status: {
                "count": len(durations),
                "median_ms": round(median(durations) * 1000),
                "p99_ms": round(sorted(durations)[len(durations) * 99 // 100] * 1000),
            }
            for status, durations in self.durations.items()
        }


async def run_closed_loop(send, client_count, seconds):
    """Run `client_count` clients, each of which sends a request after its previous response."""
    samples, deadline = Samples(), time.monotonic() + seconds

    async def run_client():
        while time.monotonic() < deadline:
            await samples.measure_request(send)

    await asyncio.gather(*(run_client() for _ in range(client_count)))
    return samples


async def run_open_loop(send, requests_per_second, seconds):
    """Send at a fixed rate without awaiting responses, up to MAX_CONNECTION_COUNT at once."""
    samples, start_time, sent_count = Samples(), time.monotonic(), 0
    async with asyncio.TaskGroup() as tasks:
        while (elapsed := time.monotonic() - start_time) < seconds:
            limit = samples.count_responses() + MAX_CONNECTION_COUNT
            while sent_count < min(elapsed * requests_per_second, limit):
                tasks.create_task(samples.measure_request(send))
                sent_count += 1
            await asyncio.sleep(TICK_SECONDS)
    return samples
