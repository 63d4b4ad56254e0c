"""Stores each secret and national ID of a request or response in the stand-ins' database."""

import re
from collections.abc import Iterator
from urllib.parse import unquote_plus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.secrets_audit.fields import JSON_STRING_FIELD, NATIONAL_ID_FIELD_NAMES, SECRET_FIELD_NAMES
from dev.store import StandInStore
from kervan.common.crypto import hash_token
from kervan.staff.console import SESSION_COOKIE

COLLECTION = "recorded_fields"
RECORDED_FIELD_NAMES = SECRET_FIELD_NAMES | NATIONAL_ID_FIELD_NAMES
# Matches a token in a header, a cookie or the URL fragment of a call link.
TOKEN = re.compile(rf"(?:Bearer |x-case-token: |x-call-token: |{SESSION_COOKIE}=|#)([\w-]{{40,}})")
FORM_PASSWORD = re.compile(r"(?:^|[&\n])password=([^&\n]+)")


class RecordingMiddleware:
    def __init__(self, app: ASGIApp, store: StandInStore) -> None:
        self.app = app
        self.store = store
        self._recorded_fields: set[tuple[str, str]] = set()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        parts = [b"%s: %s" % header for header in scope.get("headers", [])]

        async def receive_and_record() -> Message:
            message = await receive()
            parts.append(message.get("body", b""))
            return message

        async def record_and_send(message: Message) -> None:
            parts.append(message.get("body", b""))
            await send(message)

        await self.app(scope, receive_and_record, record_and_send)
        fields = set(_find_fields(b"\n".join(parts).decode(errors="replace")))
        for name, value in fields - self._recorded_fields:
            self.store.add_value(COLLECTION, hash_token(name + value), {name: value})
        self._recorded_fields |= fields


def _find_fields(text: str) -> Iterator[tuple[str, str]]:
    yield from (item for item in JSON_STRING_FIELD.findall(text) if item[0] in RECORDED_FIELD_NAMES)
    yield from (("token", token) for token in TOKEN.findall(text))
    yield from (("password", unquote_plus(password)) for password in FORM_PASSWORD.findall(text))
