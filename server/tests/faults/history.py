"""The responses that the clients received. The database is compared with them after the run."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from decimal import Decimal

from tests.faults.fake_core import REJECTED_IBAN, RETURNED_IBAN


@dataclass
class History:
    # The net change by reference and account id.
    changes: dict = field(default_factory=lambda: defaultdict(Decimal))
    # The amount on hold by account id.
    holds: dict = field(default_factory=lambda: defaultdict(Decimal))
    # IBAN and amount by reference.
    interbank_payments: dict = field(default_factory=dict)
    # (account id, balance change) by reference. The fake core service decides their outcome.
    atm_sessions: dict = field(default_factory=dict)
    merchant_payments: dict = field(default_factory=dict)
    schedule_ids: list = field(default_factory=list)
    acknowledged_counts: Counter = field(default_factory=Counter)
    business_error_counts: Counter = field(default_factory=Counter)
    request_counts: Counter = field(default_factory=Counter)
    violations: list = field(default_factory=list)

    @property
    def operation_count(self):
        return self.acknowledged_counts.total() + self.business_error_counts.total()

    def record_change(self, reference, account_id, amount):
        self.changes[reference, account_id] += Decimal(amount)

    def record_sent_transfer(self, transfer, recipient=None):
        """Record the API response `transfer`. `recipient` is the credited account of a Havale."""
        reference, amount = transfer["reference"], Decimal(transfer["amount"])
        if recipient:
            self.record_change(reference, recipient.id, amount)
        else:
            self.interbank_payments[reference] = (transfer["toIban"], amount)
        if transfer["toIban"] not in (REJECTED_IBAN, RETURNED_IBAN):
            total = amount + Decimal(transfer["fee"])
            self.record_change(reference, transfer["fromAccountId"], -total)
