"""Sends the core service's side of a callback."""

import json

import httpx2

from kervan.common.database.models import JsonObject
from kervan.common.http.callbacks import sign_callback
from kervan.common.services import Services


def post_signed_callback(
    services: Services, client: httpx2.Client, path: str, payload: JsonObject
) -> httpx2.Response:
    """`client` addresses the internal app."""
    body = json.dumps(payload).encode()
    timestamp = int(services.clock.get_time().timestamp())
    headers = {
        "Content-Type": "application/json",
        "X-Timestamp": str(timestamp),
        "X-Signature": sign_callback(services.settings, timestamp, path, body),
    }
    return client.post(path, content=body, headers=headers)
