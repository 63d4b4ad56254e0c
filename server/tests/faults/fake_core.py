"""The core service and the SMS gateway, over HTTP, with failures, timeouts and callbacks."""

import asyncio
import json
import re
import time
from collections import Counter
from contextlib import suppress
from datetime import UTC, datetime

from dev.gateways.billers import BillerStandIn
from dev.gateways.rates import simulate_rates
from kervan.common.identifiers import build_iban
from kervan.gateways.billers import BillerPayment
from tests.faults.core_movements import CoreMovements
from tests.faults.http_client import CONNECTION_ERRORS, LOOPBACK, encode_head, read_message

REJECTED_IBAN = build_iban("00062", "1000000001")
RETURNED_IBAN = build_iban("00062", "1000000002")
ATM = {"terminalId": "34001", "name": "Kadıköy ATM", "acceptsDeposit": True}
# A transfer's SMS contains the recipient's name. A unique marker in that name matches the SMS to
# its transfer when one user has several transfers in progress.
MARKER_PATTERN = re.compile(r"Payee-\d+")
# A Havale must use the holder's real name, so its amount is the marker instead.
AMOUNT_PATTERN = re.compile(r"\d+,\d\d")
FAULT_WEIGHTS = {
    None: 95.7,
    "error_before_effect": 1.5,
    "error_after_effect": 1.5,
    "disconnect_after_effect": 1,
    "timeout_after_effect": 0.3,
}
ORDER_REJECTION_PROBABILITY = 0.1


class FakeCore:
    def __init__(self, random):
        self.random = random
        self.injects_faults = False
        # A request to a path in this set has no effect and gets no response.
        self.hung_paths = set()
        self.latency_seconds = 0
        self.fault_counts = Counter()
        self.authorizations = set()
        self.codes = {}
        # The next four dicts are keyed by reference.
        self.payments = {}
        self.payment_times = {}
        self.merchant_results = {}
        self.atm_outcomes = {}
        self.conflicting_references = []
        self.movements = CoreMovements()
        self.billers = BillerStandIn(self.movements.store, self.movements.clock)
        self.repeated_payment_count = 0
        # The (path, payload) callbacks that are still to be sent to the internal app.
        self.callbacks = asyncio.Queue()

    async def start(self):
        self.server = await asyncio.start_server(self._serve_connection, LOOPBACK, 0)
        self.url = f"http://{LOOPBACK}:{self.server.sockets[0].getsockname()[1]}"

    async def _serve_connection(self, reader, writer):
        with suppress(*CONNECTION_ERRORS):
            while await self._serve_request(reader, writer):
                pass
        writer.close()

    async def _serve_request(self, reader, writer):
        """Return whether the connection stays open."""
        (_, path, _), headers, body = await read_message(reader)
        self.authorizations.add(headers["authorization"])
        if path in self.hung_paths:
            self.fault_counts["hang"] += 1
            await reader.read()
            return False
        await asyncio.sleep(self.latency_seconds)
        fault = self._choose_fault(path)
        if fault != "error_before_effect":
            payload = json.loads(body or "{}")
            result = self._handle_request(path, payload)
            self.movements.record_request(path, payload, result)
        if fault == "timeout_after_effect":
            await reader.read()
        if fault in ("timeout_after_effect", "disconnect_after_effect") or writer.is_closing():
            return False
        status, content = (500, b"") if fault else (200, json.dumps(result).encode())
        writer.write(encode_head(f"HTTP/1.1 {status} -", {"Content-Length": len(content)}))
        writer.write(content)
        return True

    def _choose_fault(self, path):
        if not self.injects_faults or path == "/rates":
            return None
        [fault] = self.random.choices(list(FAULT_WEIGHTS), list(FAULT_WEIGHTS.values()))
        if fault:
            self.fault_counts[fault] += 1
        return fault

    def _handle_request(self, path, body):
        match path.strip("/").split("/"):
            case ["messages"]:
                return self._store_code(body)
            case ["notifications"]:
                return {"status": "accepted"}
            case ["payments"]:
                return self._submit_payment(body)
            case ["terminal-orders"]:
                return {"status": self._submit_order(body)}
            case ["atm-sessions", reference, "cancel"]:
                return {"status": self.atm_outcomes.setdefault(reference, "cancelled")}
            case ["atm-codes", "resolve"]:
                return {"atm": ATM}
            case ["movements", day_or_search]:
                return self.movements.handle_query(day_or_search, body)
            case ["billers"]:
                billers = self.billers.list_billers()
                return {"items": [biller.model_dump(mode="json") for biller in billers]}
            case ["subscribers", "resolve"]:
                found = self.billers.find_subscriber(body["billerId"], body["subscriberNumber"])
                return {"subscriber": found.model_dump(mode="json")}
            case ["bill-payments"]:
                return self.billers.submit_payment(BillerPayment.model_validate(body)).model_dump()
            case ["rates"]:
                rates = simulate_rates(datetime.now(UTC))
                return {"items": [rate.model_dump(mode="json") for rate in rates]}
            case ["unit-values", _]:
                return {"items": []}
        raise NotImplementedError(f"path={path}")

    def _store_code(self, sms):
        marker = MARKER_PATTERN.search(sms["text"])
        if codes := re.findall(r"\b\d{6}\b", sms["text"]):
            for key in [marker and marker[0], *AMOUNT_PATTERN.findall(sms["text"])]:
                self.codes[sms["to"].removeprefix("+90"), key] = codes[-1]
        return {}

    def _submit_payment(self, payment):
        reference = payment["reference"]
        self.payment_times.setdefault(reference, time.monotonic())
        self.repeated_payment_count += reference in self.payments
        if self.payments.setdefault(reference, payment) != payment:
            self.conflicting_references.append(reference)
        if payment["toIban"] == RETURNED_IBAN:
            self._enqueue_callback_twice("/core/payments/returns", {"reference": reference})
        return {"status": "rejected" if payment["toIban"] == REJECTED_IBAN else "accepted"}

    def _submit_order(self, order):
        reference = order["reference"]
        if order["kind"] == "merchant":
            is_rejected = self.random.random() < ORDER_REJECTION_PROBABILITY
            result = "rejected" if is_rejected else "accepted"
            return self.merchant_results.setdefault(reference, result)
        if self.atm_outcomes.setdefault(reference, "completed") == "cancelled":
            return "rejected"
        path = f"/core/atm-sessions/{reference}/completed"
        self._enqueue_callback_twice(path, {"amount": order["amount"]})
        return "accepted"

    def _enqueue_callback_twice(self, path, payload):
        for _ in range(2):
            self.callbacks.put_nowait((path, payload))
