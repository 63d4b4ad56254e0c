"""Overload, outage and shutdown of one API process. Times are reported and never asserted."""

import asyncio
import json
import signal
import subprocess
import time
from contextlib import suppress

from sqlalchemy import select, text

from dev.factories import PASSWORD, generate_national_id
from kervan.ledger.models import Account
from tests.faults.http_client import CONNECTION_ERRORS, LOOPBACK, encode_head, read_message
from tests.faults.load import Samples, run_closed_loop, run_open_loop
from tests.faults.waiting import wait_until

CLIENT_COUNT = 8
PHASE_SECONDS = 5
OVERLOAD_FACTOR = 10
SIGN_INS_PER_SECOND = 200
UPLOAD_COUNT = 50
STALLED_BODY_COUNT = 400
CHUNK = b"10000\r\n" + b" " * 0x10000 + b"\r\n"
# Each body is 64 MiB.
CHUNK_COUNT = 1024
MAX_MEMORY_GROWTH_MEGABYTES = 32
SELECT_LOCK_WAIT_COUNT = text(
    "SELECT COUNT(*) FROM information_schema.innodb_trx WHERE trx_state = 'LOCK WAIT'"
)


class ResilienceChecks:
    def __init__(self, cluster, customers, mysql):
        self.cluster = cluster
        self.mysql = mysql
        self.api = cluster.apis[0]
        self.owner = customers.individuals[0]
        self.headers = {"Authorization": f"Bearer {customers.tokens[self.owner.user.id]}"}

    async def check_overload(self):
        await run_closed_loop(self._read_accounts, CLIENT_COUNT, 1)
        baseline = await run_closed_loop(self._read_accounts, CLIENT_COUNT, PHASE_SECONDS)
        rate = baseline.count_responses() / PHASE_SECONDS
        # The `onset` phase opens the connections, and `overload` reuses them as a proxy would.
        onset = await run_open_loop(self._read_accounts, rate * OVERLOAD_FACTOR, PHASE_SECONDS)
        overload = await run_open_loop(self._read_accounts, rate * OVERLOAD_FACTOR, PHASE_SECONDS)
        recovery = await run_closed_loop(self._read_accounts, CLIENT_COUNT, 1)
        onset.require_statuses(200, 503)
        overload.require_statuses(200, 503)
        recovery.require_statuses(200)
        return {
            "sustainable_per_second": round(rate),
            "offered_per_second": round(overload.count_responses() / PHASE_SECONDS),
            "before": baseline.summarize_durations(),
            "onset": onset.summarize_durations(),
            "during": overload.summarize_durations(),
            "after": recovery.summarize_durations(),
        }

    async def check_sign_in_burst(self):
        sign_ins, signed_in = await asyncio.gather(
            run_open_loop(self._sign_in_as_unknown_user, SIGN_INS_PER_SECOND, PHASE_SECONDS),
            run_closed_loop(self._read_accounts, CLIENT_COUNT, PHASE_SECONDS),
        )
        signed_in.require_statuses(200)
        sign_ins.require_statuses(401, 503)
        return {
            "sign_ins": sign_ins.summarize_durations(),
            "signed_in": signed_in.summarize_durations(),
        }

    async def check_database_outage(self):
        await self.mysql.stop()
        return await self._measure_outage(self.mysql.start)

    async def check_frozen_database(self):
        """Suspend MySQL, so that it accepts connections but never responds."""

        async def resume_database():
            self.mysql.process.send_signal(signal.SIGCONT)

        self.mysql.process.send_signal(signal.SIGSTOP)
        return await self._measure_outage(resume_database)

    async def check_oversized_bodies(self):
        await self._send_oversized_body()
        memory_before = self._get_memory_megabytes()
        statuses = await asyncio.gather(*(self._send_oversized_body() for _ in range(UPLOAD_COUNT)))
        memory_after = self._get_memory_megabytes()
        assert set(statuses) == {413}, f"statuses={statuses}"
        growth = memory_after - memory_before
        assert growth <= MAX_MEMORY_GROWTH_MEGABYTES, f"memory grew by megabytes={growth}"
        return {"megabytes_before": memory_before, "megabytes_after": memory_after}

    async def check_stalled_bodies(self):
        start_time, stalled = time.monotonic(), []
        for _ in range(STALLED_BODY_COUNT):
            reader, writer = await asyncio.open_connection(LOOPBACK, self.api.pool.port)
            headers = {"Host": LOOPBACK, "Content-Type": "application/json", "Content-Length": 100}
            writer.write(encode_head("POST /auth/login HTTP/1.1", headers) + b"{")
            stalled.append((reader, writer))
        sign_in, read = await self._sign_in_as_unknown_user(), await self._read_accounts()
        assert (sign_in.status, read.status) == (401, 200), (sign_in, read)
        for reader, writer in stalled:
            (_, status, *_), _, _ = await read_message(reader)
            writer.close()
            assert status == "408", f"a stalled body got status={status}"
        return {"timeout_seconds": round(time.monotonic() - start_time)}

    async def check_graceful_shutdown(self):
        """Check that a request waiting for a row lock at SIGTERM still gets its response."""
        account, pool = self.owner.account, self.api.pool
        body = json.dumps({"name": "Birikim"}).encode()
        engine = self.cluster.services.engine
        # The pool may hold connections from before an outage.
        engine.dispose()
        with engine.connect() as connection:
            connection.execute(select(Account.id).where(Account.id == account.id).with_for_update())
            request = asyncio.create_task(
                pool.send_request("PATCH", f"/accounts/{account.id}", self.headers, body)
            )
            await wait_until(self._count_lock_waits, "the request waits for the lock")
            shutdown = asyncio.create_task(self.api.stop(signal.SIGTERM))
            await wait_until(lambda: "Shutting down" in self.api.log_path.read_text(), "shutdown")
        start_time = time.monotonic()
        response = await request
        await shutdown
        assert response.status == 200, response
        return {"status": response.status, "exit_seconds": round(time.monotonic() - start_time, 1)}

    async def _measure_outage(self, restore_database):
        outage = await run_closed_loop(self._read_accounts, CLIENT_COUNT, PHASE_SECONDS)
        await restore_database()
        start_time = time.monotonic()

        async def is_serving():
            return await Samples().measure_request(self._read_accounts) == 200

        await wait_until(is_serving, "the API recovers")
        outage.require_statuses(503)
        recovery_seconds = round(time.monotonic() - start_time, 2)
        return {"during": outage.summarize_durations(), "recovery_seconds": recovery_seconds}

    async def _read_accounts(self):
        return await self.api.pool.send_request("GET", "/accounts", self.headers)

    async def _sign_in_as_unknown_user(self):
        """Sign in with a new national ID, which costs a password hash and avoids the lockout."""
        body = json.dumps({"identifier": generate_national_id(), "password": PASSWORD}).encode()
        return await self.api.pool.send_request("POST", "/auth/login", body=body)

    async def _send_oversized_body(self):
        """Send the whole body even after the 413, and return the response status."""
        reader, writer = await asyncio.open_connection(LOOPBACK, self.api.pool.port)
        headers = {"Host": LOOPBACK, "Content-Type": "application/json", **self.headers}
        head = encode_head("POST /quotes HTTP/1.1", headers | {"Transfer-Encoding": "chunked"})
        response = asyncio.create_task(read_message(reader))
        writer.write(head)
        with suppress(*CONNECTION_ERRORS):
            for _ in range(CHUNK_COUNT):
                writer.write(CHUNK)
                await writer.drain()
        (_, status, *_), _, _ = await response
        writer.close()
        return int(status)

    async def _count_lock_waits(self):
        # InnoDB refreshes this table only after 0.1 s without a read.
        await asyncio.sleep(0.1)
        [(wait_count,)] = await self.cluster.fetch_rows(SELECT_LOCK_WAIT_COUNT)
        return wait_count

    def _get_memory_megabytes(self):
        command = ["ps", "-o", "rss=", "-p", str(self.api.process.pid)]
        return int(subprocess.check_output(command)) // 1024
