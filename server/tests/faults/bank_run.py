"""The bank test: clients contend for a few accounts while processes are killed."""

import asyncio
import time
from collections import Counter
from dataclasses import dataclass
from itertools import chain, cycle, islice
from random import Random

from tests.faults import card_statements
from tests.faults.bills import record_bill_payments, stop_bill_instructions
from tests.faults.client import BusinessError, Client
from tests.faults.core_movements import find_reconciliation_differences
from tests.faults.history import History
from tests.faults.invariants import find_violations
from tests.faults.loans import create_overdue_loans, record_collections, stop_collection
from tests.faults.operations import OPERATION_WEIGHTS
from tests.faults.payroll import interrupt_payroll
from tests.faults.settlement import backdate_schedules, settle_work, wait_until_settled
from tests.faults.waiting import wait_until

CALLBACK_SENDER_COUNT = 8
# The payment gateway hangs during every fifth interval between kills. The push gateway hangs during
# every interval.
HUNG_PAYMENT_PERIOD_COUNT = 5


@dataclass(frozen=True)
class Plan:
    seed: int
    client_count: int
    operation_count: int
    # `kill_count` excludes the two worker kills during the payroll.
    kill_count: int
    payroll_row_count: int


class BankRun:
    def __init__(self, cluster, customers, plan, kill_targets):
        self.cluster = cluster
        self.customers = customers
        self.plan = plan
        self.history = History()
        self.kill_counts = Counter()
        random = Random(plan.seed)
        self._kill_targets = list(islice(cycle(kill_targets), plan.kill_count))
        random.shuffle(self._kill_targets)
        # Each shuffled round contains every kind of operation exactly OPERATION_WEIGHTS times.
        operations = list(Counter(OPERATION_WEIGHTS).elements())
        self._operations = chain.from_iterable(
            iter(lambda: random.sample(operations, len(operations)), None)
        )

    async def execute(self):
        """Return the run's figures. `violations` is empty if no invariant was broken."""
        start_time, core = time.monotonic(), self.cluster.core
        create_overdue_loans(self.cluster.services, self.customers, self.history)
        card_statements.create_overdue_cards(self.cluster.services, self.customers, self.history)
        core.injects_faults = True
        async with asyncio.TaskGroup() as tasks:
            senders = [
                tasks.create_task(self._send_callbacks()) for _ in range(CALLBACK_SENDER_COUNT)
            ]
            kill_task = tasks.create_task(self._kill_processes())
            clients = [self.create_client(index) for index in range(self.plan.client_count)]
            await asyncio.wait([tasks.create_task(self._run_client(item)) for item in clients])
            paid_count = await kill_task
            await stop_collection(self.cluster)
            await stop_bill_instructions(self.cluster)
            await settle_work(self.cluster)
            await card_statements.stop_automatic_payments(self.cluster)
            await wait_until_settled(self.cluster)
            for sender in senders:
                sender.cancel()
        # The pool may hold connections to a killed server.
        self.cluster.services.engine.dispose()
        with self.cluster.services.engine.connect() as connection:
            record_collections(connection, self.history)
            card_statements.record_automatic_payments(connection, self.history)
            record_bill_payments(connection, self.history, core)
            violations = find_violations(connection, self.history, core)
        violations += await find_reconciliation_differences(self.cluster)
        return {
            "duration_seconds": round(time.monotonic() - start_time),
            "operation_count": self.history.operation_count,
            "acknowledged": dict(self.history.acknowledged_counts),
            "refused": dict(self.history.business_error_counts),
            "requests": dict(self.history.request_counts),
            "kills": dict(self.kill_counts),
            "gateway_faults": dict(core.fault_counts),
            "interbank_payment_count": len(core.payments),
            "repeated_payment_count": core.repeated_payment_count,
            "payroll_rows_paid_at_kill": paid_count,
            "violations": violations,
        }

    def create_client(self, index):
        random = Random(f"{self.plan.seed}/{index}")
        return Client(self.cluster, self.customers, self.history, random, f"192.0.2.{index + 1}")

    async def _run_client(self, client):
        while self.history.operation_count < self.plan.operation_count or self._kill_targets:
            operation = next(self._operations)
            try:
                await operation(client)
            except BusinessError as error:
                self.history.business_error_counts[str(error)] += 1
            else:
                self.history.acknowledged_counts[operation.__name__] += 1

    async def _send_callbacks(self):
        client, callbacks = self.create_client(0), self.cluster.core.callbacks
        while True:
            await client.post_callback(*await callbacks.get())
            callbacks.task_done()

    async def _kill_processes(self):
        """Kill processes at even intervals of operations. Clients run until the last kill."""
        paid_count = await interrupt_payroll(self.create_client(0), self.plan.payroll_row_count)
        self.kill_counts.update(worker.name for worker in self.cluster.workers)
        for index in range(1, self.plan.kill_count + 1):
            hung_paths = ["/payments"] if index % HUNG_PAYMENT_PERIOD_COUNT == 1 else []
            self.cluster.core.hung_paths = {"/notifications", *hung_paths}
            await self._wait_for_operations(
                self.plan.operation_count * index // (self.plan.kill_count + 1)
            )
            await backdate_schedules(self.cluster)
            target = self._kill_targets[-1]
            await target.stop()
            self.kill_counts[target.name] += 1
            await target.start()
            self._kill_targets.pop()
        return paid_count

    async def _wait_for_operations(self, operation_count):
        # Require new operations after each restart, so that every kill hits in-flight requests.
        minimum = max(operation_count, self.history.operation_count + self.plan.client_count)
        await wait_until(
            lambda: self.history.operation_count >= minimum, f"operation_count={minimum}"
        )
