"""The bank's overdue loans, grouped by the age of their oldest unpaid installment."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from typing import Literal

from sqlalchemy import ColumnElement, and_, func, select

from kervan.auth.models import Customer
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.loans.models import Loan, LoanInstallment, LoanStatus
from kervan.loans.queries import IS_UNPAID_INSTALLMENT, Arrears, get_arrears

AgeGroup = Literal["all", "1-30", "31-60", "61-90", "over-90"]
# The minimum and maximum days overdue, both inclusive.
AGE_RANGES: dict[AgeGroup, tuple[int, int | None]] = {
    "1-30": (1, 30),
    "31-60": (31, 60),
    "61-90": (61, 90),
    "over-90": (91, None),
    "all": (1, None),
}


@dataclass(frozen=True, slots=True)
class AgeGroupTotal:
    loan_count: int
    amount: Decimal


@dataclass(frozen=True, slots=True)
class ArrearsReport:
    today: date
    totals: dict[AgeGroup, AgeGroupTotal]
    # One page of the chosen group.
    loans: Sequence[Loan]
    arrears: dict[str, Arrears]
    customer_names: dict[str, str]
    next_cursor: str | None


def get_arrears_report(transaction: Transaction, age: AgeGroup, page: PageRequest) -> ArrearsReport:
    today = get_local_date(transaction.now)
    statement = select(Loan).where(_build_age_condition(age, today))
    loans, next_cursor = fetch_page(
        transaction, Loan, statement, page, "ix_loans_status_next_due_date"
    )
    customers = transaction.fetch_all(
        select(Customer).where(Customer.id.in_([loan.customer_id for loan in loans]))
    )
    return ArrearsReport(
        today=today,
        totals={group: _sum_age_group(transaction, group, today) for group in AGE_RANGES},
        loans=loans,
        arrears=get_arrears(transaction, loans),
        customer_names={customer.id: customer.name for customer in customers},
        next_cursor=next_cursor,
    )


def _sum_age_group(transaction: Transaction, age: AgeGroup, today: date) -> AgeGroupTotal:
    loan_count, amount = transaction.execute(
        select(func.count(Loan.id.distinct()), func.sum(LoanInstallment.amount))
        .join(LoanInstallment, IS_UNPAID_INSTALLMENT)
        .where(_build_age_condition(age, today), LoanInstallment.due_date < today)
    ).one()
    return AgeGroupTotal(loan_count, amount or ZERO)


def _build_age_condition(age: AgeGroup, today: date) -> ColumnElement[bool]:
    min_day_count, max_day_count = AGE_RANGES[age]
    first_date = date.min if max_day_count is None else today - timedelta(days=max_day_count)
    return and_(
        Loan.status == LoanStatus.ACTIVE,
        Loan.next_due_date.between(first_date, today - timedelta(days=min_day_count)),
    )
