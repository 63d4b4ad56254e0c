import hashlib
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Receive, Scope, Send

from kervan.common.schemas import Schema

COMPRESSION_LEVEL = 5


class _CompressedJsonResponse(Response):
    media_type = "application/json"

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        compress = GZipMiddleware(super().__call__, compresslevel=COMPRESSION_LEVEL)
        await compress(scope, receive, send)


def render_public_json(request: Request, content: Schema) -> Response:
    """Return `content` with an ETag and gzip, or a 304 if `If-None-Match` has that ETag.

    Use it only for public data, because the compressed size of a response can reveal a secret in
    it.
    """
    body = content.model_dump_json().encode()
    entity_tag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": "public, no-cache"}
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return _CompressedJsonResponse(body, headers=headers)
