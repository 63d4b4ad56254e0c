"""The FastAPI dependency that runs a service function for the signed-in user."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kervan.auth.actor import Actor
from kervan.auth.policy import Capability
from kervan.auth.sessions import authorize_token
from kervan.common.database.transaction import Transaction
from kervan.common.errors import UnauthenticatedError
from kervan.common.idempotency import ResponseT, execute_once, serialize_request
from kervan.common.schemas import Schema
from kervan.common.services import Services

P = ParamSpec("P")
ResultT = TypeVar("ResultT")
ActorFunction = Callable[Concatenate[Transaction, Actor, P], ResultT]

IdempotencyKey = Annotated[str, Header(alias="Idempotency-Key", pattern="^[!-~]{1,128}$")]


@dataclass(frozen=True, slots=True)
class Caller:
    services: Services
    request: Request
    token: str

    async def run_action(
        self,
        capability: Capability,
        function: ActorFunction[P, ResultT],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> ResultT:
        """Authenticate, require `capability` and run `function`, all in one transaction."""

        def run_as_actor(transaction: Transaction) -> ResultT:
            actor = authorize_token(transaction, self.token, capability)
            return function(transaction, actor, *args, **kwargs)

        return await self.services.run_in_transaction(run_as_actor)

    async def run_long_action(
        self,
        capability: Capability,
        function: ActorFunction[P, ResultT],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> ResultT:
        """Like `run_action`, but for a slow `function` that would block the event loop."""
        return await self.services.run_long_transaction(
            lambda transaction: function(
                transaction, authorize_token(transaction, self.token, capability), *args, **kwargs
            )
        )

    async def run_idempotent_action(
        self,
        capability: Capability,
        idempotency_key: str,
        response_type: type[ResponseT],
        function: ActorFunction[P, ResponseT],
        /,
        *args: P.args,
        **kwargs: P.kwargs,
    ) -> ResponseT:
        """Like `run_action`, but run `function` at most once for each `idempotency_key`.

        The path and the first Schema in `args`, which is the request body, identify the request.
        """
        body = next((argument for argument in args if isinstance(argument, Schema)), None)
        serialized_request = serialize_request(self.request.scope["path"], body)

        def run_once(transaction: Transaction, actor: Actor) -> ResponseT:
            return execute_once(
                transaction,
                actor.user_id,
                idempotency_key,
                serialized_request,
                response_type,
                lambda: function(transaction, actor, *args, **kwargs),
            )

        return await self.run_action(capability, run_once)


SESSION_BEARER = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def get_caller(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(SESSION_BEARER)],
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return Caller(request.app.state.services, request, credentials.credentials)


SignedInCaller = Annotated[Caller, Depends(get_caller)]
