from collections.abc import Callable
from functools import partial
from typing import ParamSpec, TypeVar

from anyio import CapacityLimiter, to_thread

from kervan.common.errors import ServiceUnavailableError

P = ParamSpec("P")
ResultT = TypeVar("ResultT")


class ThreadPool:
    """A bounded pool for one kind of blocking work, so that a burst of it delays no other kind."""

    def __init__(self, name: str, thread_count: int, max_waiting_count: int) -> None:
        self._name = name
        self._limiter = CapacityLimiter(thread_count)
        self._max_call_count = thread_count + max_waiting_count
        self._call_count = 0

    async def run_function(
        self, function: Callable[P, ResultT], /, *args: P.args, **kwargs: P.kwargs
    ) -> ResultT:
        if self._call_count >= self._max_call_count:
            raise ServiceUnavailableError(
                f"pool={self._name} is full at call_count={self._call_count}", retry_after_seconds=1
            )
        self._call_count += 1
        try:
            call = partial(function, *args, **kwargs)
            return await to_thread.run_sync(call, limiter=self._limiter)
        finally:
            self._call_count -= 1
