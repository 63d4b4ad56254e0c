"""Sends signed callbacks to the internal app, as the core service does."""

import json

import httpx2

from dev.gateways.movements import MovementStandIn
from dev.services import DevServices
from kervan.common.database.models import JsonObject
from kervan.common.http.callbacks import sign_callback


def post_signed_callback(
    services: DevServices, client: httpx2.Client, path: str, payload: JsonObject
) -> httpx2.Response:
    """Posts `payload` to the internal app through `client`, and records the resulting movement."""
    body = json.dumps(payload).encode()
    timestamp = int(services.clock.get_time().timestamp())
    headers = {
        "Content-Type": "application/json",
        "X-Timestamp": str(timestamp),
        "X-Signature": sign_callback(services.settings, timestamp, path, body),
    }
    response = client.post(path, content=body, headers=headers)
    if response.is_success:
        result = response.json() if response.content else {}
        MovementStandIn(services.store, services.clock).record_callback(path, payload, result)
    return response
