"""The production entry points as child processes that can be killed and started again."""

import asyncio
import re
import signal
import subprocess
import sys
from pathlib import Path

from tests.faults.http_client import LOOPBACK, ConnectionPool
from tests.faults.waiting import wait_until

KERVAN_COMMAND = [sys.executable, str(Path(sys.executable).with_name("kervan"))]
UVICORN_OPTIONS = [
    "--factory",
    "--no-access-log",
    "--timeout-keep-alive=600",
    "--port=0",
]


class ChildProcess:
    """Each start writes a new log file. A subclass defines `is_ready`."""

    def __init__(self, name, command, environment, log_directory):
        self.name = name
        self.command = command
        self.environment = environment
        self.log_directory = log_directory
        self.start_count = 0
        self.process = None

    @property
    def instance_name(self):
        return f"{self.name}.{self.start_count}"

    @property
    def log_path(self):
        return self.log_directory / f"{self.instance_name}.log"

    async def start(self):
        self.start_count += 1
        # The fake core service identifies each process by this API key.
        environment = self.environment | {"CORE_API_KEY": self.instance_name}
        with self.log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                self.command, env=environment, stdout=log_file, stderr=log_file
            )
        await wait_until(self._check_startup, f"{self.name} is ready")

    async def stop(self, signal_number=signal.SIGKILL):
        if self.process is None:
            return None
        self.process.send_signal(signal_number)
        return await asyncio.to_thread(self.process.wait)

    def _check_startup(self):
        assert self.process.poll() is None, f"{self.name} exited: {self.log_path.read_text()}"
        return self.is_ready()


class WebProcess(ChildProcess):
    """`pool` is None while the process is down."""

    def __init__(self, name, factory, environment, log_directory):
        command = [sys.executable, "-m", "uvicorn", factory, *UVICORN_OPTIONS, f"--host={LOOPBACK}"]
        super().__init__(name, command, environment, log_directory)
        self.pool = None

    def is_ready(self):
        if match := re.search(r"running on http://[\d.]+:(\d+) ", self.log_path.read_text()):
            self.pool = ConnectionPool(int(match[1]))
        return match is not None

    async def stop(self, signal_number=signal.SIGKILL):
        pool, self.pool = self.pool, None
        exit_status = await super().stop(signal_number)
        if pool:
            pool.close()
        return exit_status


class WorkerProcess(ChildProcess):
    def __init__(self, name, core, environment, log_directory):
        super().__init__(name, [*KERVAN_COMMAND, "worker"], environment, log_directory)
        self._core = core

    def is_ready(self):
        """Return whether the worker has called the core service, which it does on start-up."""
        return f"Bearer {self.instance_name}" in self._core.authorizations
