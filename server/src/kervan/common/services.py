"""The dependencies of a process, and the methods that run every database transaction."""

import asyncio
from collections.abc import Callable
from typing import Concatenate, ParamSpec, TypeVar

from anyio import CapacityLimiter
from sqlalchemy import Connection
from sqlalchemy.exc import DBAPIError

from kervan.common.clock import Clock, SystemClock
from kervan.common.database.engines import create_database_engine, create_request_engine
from kervan.common.database.transaction import SmsMessage, Transaction, is_deadlock
from kervan.common.errors import FailedAttemptError, SimChangedError
from kervan.common.settings import Settings
from kervan.common.settings.runtime import GatewaySettings
from kervan.common.thread_pools import ThreadPool
from kervan.gateways import Gateways, create_http_gateways
from kervan.gateways.background_loop import BackgroundLoop
from kervan.gateways.http import HttpService
from kervan.gateways.sms import SimCheckError

P = ParamSpec("P")
ResultT = TypeVar("ResultT")
TransactionFunction = Callable[Concatenate[Transaction, P], ResultT]

MAX_DEADLOCK_RETRY_COUNT = 4
PASSWORD_THREAD_COUNT = 2
# A short timeout frees the job's thread for other records. The locked record is retried later.
JOB_LOCK_TIMEOUT_SECONDS = 2


class Services:
    def __init__(self, settings: Settings, clock: Clock, gateways: Gateways) -> None:
        self.settings = settings
        self.clock = clock
        self.gateways = gateways
        self.engine = create_database_engine(settings, JOB_LOCK_TIMEOUT_SECONDS)
        # The lock timeout is below `database_timeout_seconds`. Otherwise MySQL would keep waiting
        # for a lock after the request has timed out.
        request_lock_timeout_seconds = max(1, int(settings.database_timeout_seconds) - 1)
        self.request_engine = create_request_engine(settings, request_lock_timeout_seconds)
        self._transaction_pool = ThreadPool("transaction", thread_count=4, max_waiting_count=32)
        self.image_pool = ThreadPool("image", thread_count=1, max_waiting_count=15)
        self.spreadsheet_pool = ThreadPool("spreadsheet", thread_count=1, max_waiting_count=15)
        self.sms_pool = ThreadPool("SMS", thread_count=32, max_waiting_count=64)
        self.password_limiter = CapacityLimiter(PASSWORD_THREAD_COUNT)

    async def run_in_transaction(
        self, function: TransactionFunction[P, ResultT], /, *args: P.args, **kwargs: P.kwargs
    ) -> ResultT:
        """Run `function`, commit, and only then return its result.

        `function` runs on the event loop, which serves other requests during each SQL statement,
        and is retried after a deadlock. It must therefore not call a gateway or hash a password.
        """
        timeout_seconds = self.settings.database_timeout_seconds
        async with asyncio.timeout(timeout_seconds):
            connection = await self.request_engine.connect()
        # The transaction has its own timeout, because cancelling a statement closes its connection.
        # With a shared timeout, requests that had queued for long would close one connection after
        # another.
        async with asyncio.timeout(timeout_seconds):
            result, sms_messages = await connection.run_sync(
                self._commit_and_close,
                lambda transaction: function(transaction, *args, **kwargs),
            )
        if sms_messages:
            await self.sms_pool.run_function(self._send_sms_messages, sms_messages)
        return result

    async def run_long_transaction(
        self, function: TransactionFunction[P, ResultT], /, *args: P.args, **kwargs: P.kwargs
    ) -> ResultT:
        """Run a transaction in a thread, for a CPU-heavy `function` that would block the loop."""
        return await self._transaction_pool.run_function(
            self.run_in_transaction_sync, function, *args, **kwargs
        )

    def run_in_transaction_sync(
        self, function: TransactionFunction[P, ResultT], /, *args: P.args, **kwargs: P.kwargs
    ) -> ResultT:
        """Run a transaction from blocking code, such as a job or a command. It has no timeout."""
        result, sms_messages = self._commit_blocking(
            lambda transaction: function(transaction, *args, **kwargs)
        )
        self._send_sms_messages(sms_messages)
        return result

    def _commit_blocking(
        self, function: Callable[[Transaction], ResultT]
    ) -> tuple[ResultT, list[SmsMessage]]:
        return self._commit_and_close(self.engine.connect(), function)

    def _commit_and_close(
        self, connection: Connection, function: Callable[[Transaction], ResultT]
    ) -> tuple[ResultT, list[SmsMessage]]:
        """Run `function` and commit, retrying after a deadlock.

        `connection` is closed here because `async with` would create an extra asyncio task.
        """
        with connection:
            for _ in range(MAX_DEADLOCK_RETRY_COUNT):
                try:
                    return self._commit_once(connection, function)
                except DBAPIError as error:
                    if not is_deadlock(error):
                        raise
                    connection.rollback()
            return self._commit_once(connection, function)

    def _commit_once(
        self, connection: Connection, function: Callable[[Transaction], ResultT]
    ) -> tuple[ResultT, list[SmsMessage]]:
        transaction = Transaction(connection, self.settings, self.clock.get_time())
        try:
            result = function(transaction)
        except FailedAttemptError:
            connection.commit()
            raise
        connection.commit()
        return result, transaction.sms_messages

    def _send_sms_messages(self, sms_messages: list[SmsMessage]) -> None:
        for message in sms_messages:
            try:
                self.gateways.sms.send_sms(message.phone, message.text, message.sim_unchanged_since)
            except SimCheckError as error:
                raise SimChangedError("the SMS was not sent because the SIM changed") from error


class WorkerServices(Services):
    """Runs the transactions of all threads on one event loop.

    Threads that each drive a blocking connection lose a third of their time waiting for the GIL.
    """

    def __init__(self, settings: Settings, clock: Clock, gateways: Gateways) -> None:
        super().__init__(settings, clock, gateways)
        self._async_engine = create_request_engine(settings, JOB_LOCK_TIMEOUT_SECONDS)
        self._loop = BackgroundLoop()

    def _commit_blocking(
        self, function: Callable[[Transaction], ResultT]
    ) -> tuple[ResultT, list[SmsMessage]]:
        async def commit() -> tuple[ResultT, list[SmsMessage]]:
            connection = await self._async_engine.connect()
            return await connection.run_sync(self._commit_and_close, function)

        return self._loop.run_coroutine(commit())


def create_production_services(services_type: type[Services] = Services) -> Services:
    """Build the services from the environment. A missing URL or secret raises an error."""
    settings = GatewaySettings()
    timeout = settings.gateway_timeout_seconds
    core = HttpService(settings.core_url, settings.core_api_key, timeout)
    billers = core
    if settings.biller_url and settings.biller_api_key:
        billers = HttpService(settings.biller_url, settings.biller_api_key, timeout)
    gateways = create_http_gateways(
        sms=HttpService(settings.sms_url, settings.sms_api_key, timeout),
        push=HttpService(settings.push_url, settings.push_api_key, timeout),
        core=core,
        billers=billers,
    )
    return services_type(Settings(), SystemClock(), gateways)
