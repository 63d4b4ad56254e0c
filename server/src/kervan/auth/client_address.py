"""The network address of the request in progress."""

from contextvars import ContextVar

from starlette.types import ASGIApp, Receive, Scope, Send

MAX_ADDRESS_LENGTH = 45

# None outside a request, as in the worker.
client_address: ContextVar[str | None] = ContextVar("client_address", default=None)


class ClientAddressMiddleware:
    """Sets `client_address` for each request.

    Behind a proxy, uvicorn's FORWARDED_ALLOW_IPS decides which X-Forwarded-For is trusted.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        client_address.set(client[0][:MAX_ADDRESS_LENGTH] if client else None)
        await self.app(scope, receive, send)
