"""A client that retries until it gets a final response, and deliberately duplicates requests."""

import asyncio
import json
import time
from dataclasses import dataclass
from random import Random
from uuid import uuid4

from kervan.common.http.callbacks import sign_callback
from tests.faults.cluster import Cluster
from tests.faults.customers import Customers
from tests.faults.history import History
from tests.faults.http_client import CONNECTION_ERRORS
from tests.faults.waiting import wait_until

DROPPED_RESPONSE_PROBABILITY = 0.04
PARALLEL_REPEAT_PROBABILITY = 0.02


class BusinessError(Exception):
    """The server rejected the request with a business error. The argument is its error code."""


@dataclass
class Client:
    cluster: Cluster
    customers: Customers
    history: History
    random: Random
    address: str

    async def post(self, user, path, payload=None):
        return _get_body(await self.send_as_user(user, path, _encode_json(payload)))

    async def post_idempotent(self, user, path, payload):
        headers, body = {"Idempotency-Key": uuid4()}, _encode_json(payload)
        return await self._send_with_duplicates(
            lambda: self.send_as_user(user, path, body, headers)
        )

    async def post_callback(self, path, payload):
        body, settings = _encode_json(payload), self.cluster.services.settings

        def build_headers():
            timestamp = int(time.time())
            signature = sign_callback(settings, timestamp, path, body)
            return {"X-Timestamp": timestamp, "X-Signature": signature}

        response_body = await self._send_with_duplicates(
            lambda: self._send_with_retries([self.cluster.internal_app], path, build_headers, body)
        )
        self.cluster.core.movements.record_callback(path, payload, response_body)
        return response_body

    async def request_proof(self, user, path, marker=None, payload=None):
        challenge = await self.post(user, path, payload)
        code = self.cluster.core.codes.pop((user.phone, marker))
        return {"challengeId": challenge["challengeId"], "otpCode": code}

    async def send_as_user(self, user, path, body, extra_headers=None):
        headers = {
            "Authorization": f"Bearer {self.customers.tokens[user.id]}",
            "X-Forwarded-For": self.address,
            **(extra_headers or {}),
        }
        return await self._send_with_retries(self.cluster.apis, path, lambda: headers, body)

    async def send_to_internal_app(self, path, headers, body):
        processes = [self.cluster.internal_app]
        return await self._send_with_retries(processes, path, lambda: headers, body)

    async def _send_with_duplicates(self, send):
        """Sometimes drop the first response, or send the request twice at once."""
        random_value = self.random.random()
        if random_value < DROPPED_RESPONSE_PROBABILITY:
            self.history.request_counts["dropped_response"] += 1
            responses = [await send(), await send()]
        elif random_value < DROPPED_RESPONSE_PROBABILITY + PARALLEL_REPEAT_PROBABILITY:
            self.history.request_counts["parallel_repeat"] += 1
            responses = sorted(await asyncio.gather(send(), send()), key=lambda item: -item.status)
        else:
            responses = [await send()]
        first, last = responses[0], responses[-1]
        # If either response is a success, both must be equal. The exception is a first response of
        # `insufficient_funds`, because funds can arrive before the retry.
        has_success = min(first.status, last.status) < 300
        if has_success and first != last and first.body.get("errorCode") != "insufficient_funds":
            self.history.violations.append(f"a repeated request returned {last} after {first}")
        return _get_body(last)

    async def _send_with_retries(self, processes, path, build_headers, body):
        counts = self.history.request_counts

        async def send_once():
            pools = [process.pool for process in processes if process.pool]
            if not pools:
                return None
            pool = pools[counts["sent"] % len(pools)]
            counts["sent"] += 1
            try:
                response = await pool.send_request("POST", path, build_headers(), body)
            except CONNECTION_ERRORS:
                counts["connection_lost"] += 1
                return None
            if response.status < 500:
                return response
            counts[f"status_{response.status}"] += 1
            if response.status != 503:
                self.history.violations.append(f"path={path} returned {response}")
            await asyncio.sleep(response.body.get("retryAfterSeconds", 1))
            return None

        return await wait_until(send_once, f"path={path} responds")


def _encode_json(payload):
    return b"" if payload is None else json.dumps(payload, default=str).encode()


def _get_body(response):
    if response.status < 300:
        return response.body
    error_code = response.body["errorCode"]
    assert response.status in (409, 410, 422, 429), response
    assert error_code not in ("invalid_request", "idempotency_key_reused"), response
    raise BusinessError(error_code)
