"""Prices a repayment on a given day, charging profit only for the elapsed days. No I/O."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from kervan.common.calendar import get_local_date
from kervan.common.money import ZERO, round_amount
from kervan.loans.models import Loan, LoanInstallment
from kervan.loans.products import get_agreed_pricing

# An installment's profit, two taxes and discount are each rounded by up to half a kuruş.
MAX_ROUNDING_PER_INSTALLMENT = Decimal("0.02")


@dataclass(frozen=True, slots=True)
class Period:
    """The days up to the due date of installment `number`."""

    number: int
    elapsed_day_count: int
    day_count: int


@dataclass(frozen=True, slots=True)
class RepaymentPrice:
    """The price of a repayment. Each field is a column of LoanRepayment."""

    amount: Decimal
    principal: Decimal
    profit: Decimal
    tax: Decimal
    rebate: Decimal
    due_amount: Decimal
    elapsed_day_count: int
    period_day_count: int
    priced_on: date


class LoanQuote:
    """The prices of an active loan's unpaid installments on `day`."""

    def __init__(self, loan: Loan, schedule: Sequence[LoanInstallment], day: date) -> None:
        self._loan = loan
        self._schedule = schedule
        self._day = day
        self._pricing = get_agreed_pricing(loan)
        self._period = _find_running_period(get_local_date(loan.created_at), schedule, day)
        self.unpaid_installments = schedule[loan.paid_installment_count :]

    def price_installment(self, row: LoanInstallment) -> Decimal:
        """Returns today's price of `row`, which is its scheduled amount once it is due.

        Before that it is amount × (1 + i × d ÷ D) ÷ (1 + i)^m, where i is the monthly rate with
        taxes, d of the running period's D days have elapsed, and m is the number of due dates from
        today up to and including `row`'s.
        """
        period = self._period
        if period is None or row.number < period.number:
            return row.amount
        rate = self._pricing.monthly_rate_with_tax
        accrual = 1 + rate * period.elapsed_day_count / period.day_count
        return round_amount(row.amount * accrual / (1 + rate) ** (row.number - period.number + 1))

    def price_payoff(self) -> Decimal:
        loan, period = self._loan, self._period
        if period is not None and loan.paid_installment_count >= period.number:
            amount = sum(map(self.price_installment, self.unpaid_installments), ZERO)
            max_rounding = MAX_ROUNDING_PER_INSTALLMENT * loan.term_months
            is_rounding = abs(amount - loan.remaining_principal) <= max_rounding
            return loan.remaining_principal if is_rounding else amount
        due_amount = sum(
            (row.amount for row in self._filter_due_installments(self.unpaid_installments)), ZERO
        )
        amount = due_amount + self._get_period_principal() + sum(self._get_accrued_charges())
        return max(amount, loan.remaining_principal)

    def price_repayment(self, installment_count: int) -> RepaymentPrice:
        """Prices the first `installment_count` unpaid installments, as a payoff if that is all.

        The amount pays the profit and taxes accrued so far, and the rest repays principal.
        """
        rows = self.unpaid_installments[:installment_count]
        due_rows = self._filter_due_installments(rows)
        period = self._period if len(due_rows) < len(rows) else None
        owed_principal = self._loan.remaining_principal
        if len(rows) == len(self.unpaid_installments):
            amount, principal = self.price_payoff(), owed_principal
        else:
            amount = sum(map(self.price_installment, rows), ZERO)
            debt_after = self.price_payoff() - amount if period else rows[-1].remaining
            principal = min(max(owed_principal - debt_after, ZERO), amount, owed_principal)
        profit = self._get_profit_part(amount - principal, due_rows, is_ahead=period is not None)
        return RepaymentPrice(
            amount=amount,
            principal=principal,
            profit=profit,
            tax=amount - principal - profit,
            rebate=max(sum((row.amount for row in rows), ZERO) - amount, ZERO),
            due_amount=sum((row.amount for row in due_rows), ZERO),
            elapsed_day_count=period.elapsed_day_count if period else 0,
            period_day_count=period.day_count if period else 0,
            priced_on=self._day,
        )

    def _filter_due_installments(self, rows: Sequence[LoanInstallment]) -> list[LoanInstallment]:
        return [row for row in rows if row.due_date <= self._day]

    def _get_period_principal(self) -> Decimal:
        """Returns the scheduled principal at the start of the running period."""
        if self._period is None:
            return ZERO
        row = self._schedule[self._period.number - 1]
        return row.principal + row.remaining

    def _get_accrued_charges(self) -> tuple[Decimal, Decimal]:
        """Returns the profit and the taxes for the elapsed days of the running period."""
        period, pricing = self._period, self._pricing
        if period is None:
            return ZERO, ZERO
        monthly_profit = self._get_period_principal() * pricing.monthly_profit_rate
        profit = round_amount(monthly_profit * period.elapsed_day_count / period.day_count)
        kkdf = round_amount(profit * pricing.kkdf_rate)
        return profit, kkdf + round_amount(profit * pricing.bsmv_rate)

    def _get_profit_part(
        self, charges: Decimal, due_rows: Sequence[LoanInstallment], *, is_ahead: bool
    ) -> Decimal:
        """Returns the profit in `charges`, which is the sum of profit and taxes.

        If a prepayment has made `charges` differ from the schedule, the tax rates determine the
        split.
        """
        profit, tax = self._get_accrued_charges() if is_ahead else (ZERO, ZERO)
        profit += sum(row.profit for row in due_rows)
        tax += sum(row.kkdf + row.bsmv for row in due_rows)
        if profit + tax == charges:
            return profit
        return round_amount(charges / (1 + self._pricing.kkdf_rate + self._pricing.bsmv_rate))


def _find_running_period(
    opening_date: date, schedule: Sequence[LoanInstallment], day: date
) -> Period | None:
    """Returns the period that contains `day`, or None on and after the last due date."""
    start_date = opening_date
    for row in schedule:
        if day < row.due_date:
            elapsed_day_count = max((day - start_date).days, 0)
            return Period(row.number, elapsed_day_count, (row.due_date - start_date).days)
        start_date = row.due_date
    return None
