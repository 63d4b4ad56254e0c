"""The fake core service's list of movements, and the reconciliation at the end of a run."""

import asyncio
import subprocess
from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal

from dev.gateways.movements import MovementStandIn
from kervan.common.calendar import get_local_date
from kervan.common.clock import SystemClock
from kervan.gateways.movements import MovementChannel
from tests.faults.processes import KERVAN_COMMAND


class MemoryStore:
    """An in-memory subset of StandInStore, which stays available while MySQL is killed."""

    def __init__(self):
        self._collections = defaultdict(dict)

    def add_value(self, collection, name, value):
        return self._collections[collection].setdefault(name, value)

    def save_value(self, collection, name, value):
        self._collections[collection][name] = value

    def find_value(self, collection, name):
        return self._collections[collection].get(name)

    def list_values(self, collection):
        return list(self._collections[collection].values())


class CoreMovements(MovementStandIn):
    def __init__(self):
        super().__init__(MemoryStore(), SystemClock())
        self.first_day = get_local_date(self.clock.get_time())

    def record_request(self, path, body, result):
        """Record the movement of a payment or terminal order if `result` accepted it."""
        if path == "/payments" and result["status"] == "accepted":
            self.record_payment(
                body["reference"], MovementChannel.INTERBANK, Decimal(body["amount"])
            )
        elif path == "/terminal-orders" and result["status"] == "accepted":
            self.record_order(body["reference"], body["kind"], Decimal(body["amount"]))

    def handle_query(self, day_or_search, body):
        if day_or_search == "search":
            movements = self.search_movements(body["references"])
        else:
            movements = self.list_movements(date.fromisoformat(day_or_search))
        return {"items": [movement.model_dump(mode="json") for movement in movements]}


async def find_reconciliation_differences(cluster):
    """Run `kervan reconcile` for each day of the run, and return the output of each failure."""
    movements, failures = cluster.core.movements, []
    day = movements.first_day
    while day <= get_local_date(movements.clock.get_time()):
        result = await asyncio.to_thread(
            subprocess.run,
            [*KERVAN_COMMAND, "reconcile", f"--day={day}"],
            env=cluster.environment | {"GATEWAY_TIMEOUT_SECONDS": "60"},
            capture_output=True,
            text=True,
        )
        if result.returncode != 0:
            failures += [f"kervan reconcile: {result.stdout}{result.stderr}"]
        day += timedelta(days=1)
    return failures
