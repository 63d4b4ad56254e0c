"""Two API processes, the internal app and two workers on one database, with a fake core service."""

import asyncio
import os
from contextlib import asynccontextmanager, suppress
from random import Random

from sqlalchemy.exc import OperationalError

from benchmarks.servers import SECRET_NAMES
from dev.databases import create_databases, get_stand_in_url
from dev.services import UNLIMITED, DevServices
from dev.store import StandInStore
from kervan.common.clock import SystemClock
from kervan.common.database.migrations import migrate_database
from tests.faults.fake_core import FakeCore
from tests.faults.processes import WebProcess, WorkerProcess
from tests.faults.waiting import wait_until

API_FACTORY = "kervan.api:create_production_api"
INTERNAL_FACTORY = "kervan.internal_api:create_production_internal_api"
DISABLED_LIMITS = (
    "ADDRESS_REQUESTS_PER_SECOND",
    "HOURLY_SIGNED_IN_SMS_LIMIT",
    "HOURLY_SIGNED_OUT_SMS_LIMIT",
    "HOURLY_ADDRESS_SMS_LIMIT",
    "MAX_QUOTES_PER_MINUTE",
    "MAX_QR_SCANS_PER_MINUTE",
    "MAX_SAVING_ORDER_COUNT",
    "MAX_SCHEDULED_TRANSFER_COUNT",
    "SESSION_IDLE_SECONDS",
    "SESSION_MAX_SECONDS",
    "DEFAULT_DAILY_TRANSFER_LIMIT",
    "DAILY_CASH_LIMIT",
    "BILL_LOOKUPS_PER_HOUR",
    "MAX_BILL_SUBSCRIPTIONS",
)
# Setting these times to one value queues every EFT, whatever the day and hour of the run.
EFT_TIMES = ("EFT_OPENING_TIME", "EFT_CLOSING_TIME", "EFT_HALF_DAY_CLOSING_TIME")


class Cluster:
    def __init__(self, url, core, log_directory):
        self.core = core
        # The test's direct database access, for setup and assertions.
        self.services = DevServices(url, StandInStore(get_stand_in_url(url)), SystemClock())
        self.environment = environment = _build_environment(self.services.settings, core.url)
        self.apis = [
            WebProcess(name, API_FACTORY, environment, log_directory) for name in ("api1", "api2")
        ]
        self.internal_app = WebProcess("internal", INTERNAL_FACTORY, environment, log_directory)
        self.workers = [
            WorkerProcess(f"worker{index}", core, environment, log_directory) for index in (1, 2)
        ]
        self.processes = [*self.apis, self.internal_app, *self.workers]

    async def fetch_rows(self, statement):
        return await self._run_with_retry(lambda transaction: transaction.execute(statement).all())

    async def execute_statement(self, statement):
        await self._run_with_retry(lambda transaction: transaction.execute(statement))

    async def _run_with_retry(self, function):
        async def run_once():
            with suppress(OperationalError):
                return [await asyncio.to_thread(self.services.run_in_transaction_sync, function)]

        [result] = await wait_until(run_once, "the database responds")
        return result


@asynccontextmanager
async def create_cluster(url, seed, log_directory):
    """Yield a cluster whose processes are not started yet."""
    create_databases(url, drop_existing=True)
    core = FakeCore(Random(f"{seed}/core"))
    await core.start()
    cluster = Cluster(url, core, log_directory)
    migrate_database(cluster.services.engine)
    try:
        yield cluster
    finally:
        await asyncio.gather(*(process.stop() for process in cluster.processes))
        core.server.close()
        cluster.services.engine.dispose()


@asynccontextmanager
async def run_cluster(url, seed, log_directory):
    async with create_cluster(url, seed, log_directory) as cluster:
        await asyncio.gather(*(process.start() for process in cluster.processes))
        yield cluster


def _build_environment(settings, core_url):
    return {
        **os.environ,
        **{name: getattr(settings, name.lower()).get_secret_value() for name in SECRET_NAMES},
        **{f"{name}_URL": core_url for name in ("SMS", "PUSH", "CORE")},
        **{f"{name}_API_KEY": "unused" for name in ("SMS", "PUSH", "CORE")},
        **dict.fromkeys(DISABLED_LIMITS, str(UNLIMITED)),
        **dict.fromkeys(EFT_TIMES, "00:00"),
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "GATEWAY_TIMEOUT_SECONDS": "1",
        "OTP_RESEND_COOLDOWN_SECONDS": "0",
    }
