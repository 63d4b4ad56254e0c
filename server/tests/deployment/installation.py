"""Runs the "First installation" section of docs/deployment.md against a fake core service."""

import asyncio
import os
import re
import secrets
import shlex
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from random import Random
from types import SimpleNamespace

import httpx2
from anyio.from_thread import start_blocking_portal
from pydantic import SecretStr
from sqlalchemy import NullPool, create_engine

from kervan.common.clock import SystemClock
from tests.faults.fake_core import FakeCore
from tests.faults.http_client import LOOPBACK
from tests.faults.processes import KERVAN_COMMAND, WebProcess, WorkerProcess
from tests.faults.waiting import wait_until
from tests.support.bank import Bank

GUIDE = (Path(__file__).parents[3] / "docs" / "deployment.md").read_text("utf-8")
INSTALLATION_SECTION = GUIDE.partition("\n## First installation\n")[2].partition("\n## ")[0]
STAFF_PASSWORD = "a long pass phrase 42"


@dataclass
class InstalledBank(Bank):
    """A Bank whose clients call real processes. `services` only signs callbacks and CSRF tokens."""

    core: FakeCore
    environment: dict
    directory: Path

    def get_holder_name(self, iban):
        """Return a fixed name, because the recipient is at another bank."""
        return "Mehmet Işık"

    def read_code(self, phone):
        """Wait for the SMS, because a password reset sends its code after the response."""
        return asyncio.run(wait_until(lambda: self.core.codes.pop((phone, None), None), "an SMS"))

    def build_proof(self, challenge_response, phone):
        assert challenge_response.status_code == 200, challenge_response.text
        challenge_id = challenge_response.json()["challengeId"]
        return {"challengeId": challenge_id, "otpCode": self.read_code(phone)}


def list_code_blocks(language):
    return re.findall(f"```{language}\n(.*?)```", INSTALLATION_SECTION, re.DOTALL)


def run_commands(script, environment, directory):
    """Run each line, answer its password prompts, and return each line's output."""
    outputs = []
    for line in script.splitlines():
        result = subprocess.run(
            ["sh", "-c", line.replace("kervan", shlex.join(KERVAN_COMMAND), 1)],
            env=environment,
            cwd=directory,
            input=f"{STAFF_PASSWORD}\n" * 2,
            capture_output=True,
            encoding="utf-8",
            # A new session has no controlling terminal, so the prompt reads standard input.
            start_new_session=True,
        )
        assert result.returncode == 0, f"{line}: {result.stdout}{result.stderr}"
        outputs.append(result.stdout)
    return outputs


@contextmanager
def install_bank(url, directory):
    """Follow steps 1 to 4, and yield the running bank."""
    with ExitStack() as stack:
        portal = stack.enter_context(start_blocking_portal())
        core = FakeCore(Random(0))
        portal.call(core.start)
        stack.callback(portal.call, core.server.close)

        _create_database(url)
        environment = _build_environment(url, core.url)
        (directory / "locations.csv").write_text(list_code_blocks("csv")[0], "utf-8")
        run_commands(list_code_blocks("sh")[0], environment, directory)

        web_processes = _build_web_processes(environment, directory)
        for process in [*web_processes, WorkerProcess("worker", core, environment, directory)]:
            stack.callback(portal.call, process.stop)
            portal.call(process.start)
        client, internal_client = (
            stack.enter_context(_create_client(process)) for process in web_processes
        )
        services = _build_signing_services(environment, core)
        yield InstalledBank(
            services, services.clock, client, internal_client, core, environment, directory
        )


def _create_database(url):
    """Run the guide's CREATE DATABASE only, since the test user may lack CREATE USER."""
    statement = list_code_blocks("sql")[0].splitlines()[0]
    with create_engine(url._replace(database=None), poolclass=NullPool).connect() as connection:
        name = connection.dialect.identifier_preparer.quote_identifier(url.database)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name}")
        connection.exec_driver_sql(statement.replace("kervan", name))


def _build_environment(url, core_url):
    """Set only the guide's variables, so that the test fails if it omits a required one."""
    environment = {"PATH": os.environ["PATH"]}
    for name in re.findall(r"^(\w+)=", list_code_blocks("ini")[0], re.MULTILINE):
        environment[name] = core_url if name.endswith("_URL") else secrets.token_hex(32)
    database_url = url.set(drivername="mysql").render_as_string(hide_password=False)
    return environment | {"DATABASE_URL": database_url}


def _build_web_processes(environment, directory):
    """Build a process for each uvicorn command of the guide, on a free loopback port."""
    options = shlex.split(re.search('OPTIONS="(.*)"', GUIDE)[1])
    processes = []
    for index, factory in enumerate(re.findall(r"`uvicorn (\S+) \$OPTIONS", GUIDE)):
        process = WebProcess(f"web{index}", factory, environment, directory)
        arguments = [factory, *options, f"--host={LOOPBACK}", "--port=0"]
        process.command = [sys.executable, "-m", "uvicorn", *arguments]
        processes.append(process)
    return processes


def _create_client(process):
    base_url = f"http://{LOOPBACK}:{process.pool.port}"
    return httpx2.Client(base_url=base_url, trust_env=False, timeout=None)


def _build_signing_services(environment, core):
    settings = SimpleNamespace(
        hash_key=SecretStr(environment["HASH_KEY"]),
        core_callback_secret=SecretStr(environment["CORE_CALLBACK_SECRET"]),
    )
    return SimpleNamespace(settings=settings, clock=SystemClock(), store=core.movements.store)
