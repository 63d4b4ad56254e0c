import asyncio
import inspect
import time

POLL_INTERVAL_SECONDS = 0.1
TIMEOUT_SECONDS = 600


async def wait_until(condition, description):
    """Poll `condition`, which may be a coroutine function, and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        result = condition()
        if result := await result if inspect.isawaitable(result) else result:
            return result
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"waited timeout_seconds={TIMEOUT_SECONDS} until {description}")
