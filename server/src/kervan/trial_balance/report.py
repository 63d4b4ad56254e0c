"""Builds one day's trial balance: the bank's accounts and the customers' totals, by currency."""

import csv
import io
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import Connection, bindparam, case, func, select, union_all

from kervan.common.money import ZERO, Currency
from kervan.ledger.models import Posting
from kervan.trial_balance.daily_totals import select_posting_totals
from kervan.trial_balance.models import AggregationCursor, DailyTotal

CSV_HEADER = (
    "day",
    "currency",
    "owner",
    "account",
    "opening_balance",
    "debit_total",
    "credit_total",
    "closing_balance",
)

_last_posting_id = select(
    func.coalesce(func.max(AggregationCursor.last_posting_id), 0)
).scalar_subquery()
_totals = (
    union_all(select(DailyTotal.__table__), select_posting_totals(Posting.id > _last_posting_id))
    .subquery()
    .c
)
_is_on_day = _totals.day == bindparam("day")
_keys = (_totals.currency, _totals.is_customer_total, _totals.ledger_account)
# A single statement reads the stored totals and the newer postings from the same snapshot.
SELECT_LINES = (
    select(
        *_keys,
        func.sum(case((_is_on_day, 0), else_=_totals.credit_total - _totals.debit_total)),
        func.sum(case((_is_on_day, _totals.debit_total), else_=0)),
        func.sum(case((_is_on_day, _totals.credit_total), else_=0)),
    )
    .where(_totals.day <= bindparam("day"))
    .group_by(*_keys)
    .order_by(*_keys)
)


@dataclass(frozen=True, slots=True)
class Balance:
    """A credit balance is positive, and a debit balance is negative."""

    opening_balance: Decimal
    debit_total: Decimal
    credit_total: Decimal

    @property
    def closing_balance(self) -> Decimal:
        return self.opening_balance + self.credit_total - self.debit_total


@dataclass(frozen=True, slots=True)
class CurrencySection:
    # `bank_accounts` and `customer_totals` are keyed by `DailyTotal.ledger_account`.
    bank_accounts: dict[str, Balance]
    customer_totals: dict[str, Balance]

    @property
    def total(self) -> Balance:
        balances = [*self.bank_accounts.values(), *self.customer_totals.values()]
        return Balance(
            sum((item.opening_balance for item in balances), ZERO),
            sum((item.debit_total for item in balances), ZERO),
            sum((item.credit_total for item in balances), ZERO),
        )

    @property
    def is_balanced(self) -> bool:
        return self.total.opening_balance == self.total.closing_balance == 0


@dataclass(frozen=True, slots=True)
class TrialBalance:
    day: date
    sections: dict[Currency, CurrencySection]


def build_trial_balance(connection: Connection, day: date) -> TrialBalance:
    sections: dict[Currency, CurrencySection] = {}
    for currency, is_customer_total, name, *amounts in connection.execute(
        SELECT_LINES, {"day": day}
    ):
        section = sections.setdefault(currency, CurrencySection({}, {}))
        balances = section.customer_totals if is_customer_total else section.bank_accounts
        balances[name] = Balance(*amounts)
    return TrialBalance(day, {item: sections[item] for item in Currency if item in sections})


def format_csv(trial_balance: TrialBalance) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(CSV_HEADER)
    for currency, section in trial_balance.sections.items():
        groups = {
            "bank": section.bank_accounts,
            "customers": section.customer_totals,
            "all": {"total": section.total},
        }
        for owner, balances in groups.items():
            for name, item in balances.items():
                amounts = (
                    item.opening_balance,
                    item.debit_total,
                    item.credit_total,
                    item.closing_balance,
                )
                writer.writerow([trial_balance.day, currency, owner, name, *amounts])
    return output.getvalue()
