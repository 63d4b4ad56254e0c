import asyncio
import sys
from collections.abc import Coroutine
from threading import Thread, current_thread
from typing import TypeVar

# `uvicorn[standard]` installs uvloop, which does not run on Windows.
if sys.platform == "win32":
    from asyncio import new_event_loop
else:
    from uvloop import new_event_loop

ResultT = TypeVar("ResultT")


class BackgroundLoop:
    """An event loop on its own thread, through which blocking code makes async calls."""

    def __init__(self) -> None:
        self._loop = new_event_loop()
        self._thread = Thread(target=self._loop.run_forever, daemon=True)
        self._thread.start()

    def run_coroutine(self, coroutine: Coroutine[object, object, ResultT]) -> ResultT:
        if current_thread() is self._thread:
            raise RuntimeError("run_coroutine would deadlock on the event loop's own thread")
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()
