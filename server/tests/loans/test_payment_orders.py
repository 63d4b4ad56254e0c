"""Any order of payments repays the principal exactly, and costs no more than the schedule."""

from dataclasses import asdict
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from types import SimpleNamespace

from dateutil.relativedelta import relativedelta
from hypothesis import given, settings
from hypothesis import strategies as st

from kervan.loans.early_payment import LoanQuote
from kervan.loans.products import build_agreed_schedule

OPENING_DATE = date(2027, 1, 31)
TAX_RATES = st.sampled_from([("0.15", "0.15"), ("0", "0.05"), ("0", "0")])
# Each payment is (days since the previous payment, installment count).
PAYMENTS = st.tuples(st.sampled_from([0, 1, 15, 28, 30, 31, 75, 400]), st.integers(1, 40))


@st.composite
def draw_loan(draw):
    principal = draw(st.decimals(1000, 10**8, places=2))
    kkdf_rate, bsmv_rate = map(Decimal, draw(TAX_RATES))
    return SimpleNamespace(
        principal=principal,
        remaining_principal=principal,
        term_months=draw(st.integers(1, 120)),
        monthly_profit_rate=draw(st.decimals(0, "0.05", places=6)),
        kkdf_rate=kkdf_rate,
        bsmv_rate=bsmv_rate,
        paid_installment_count=0,
        created_at=datetime(2027, 1, 31, 9, tzinfo=UTC),
    )


def apply_payments(loan, payments):
    """Returns the schedule and the price of each payment, with a final payoff of any remainder."""
    schedule = [
        SimpleNamespace(due_date=OPENING_DATE + relativedelta(months=row.number), **asdict(row))
        for row in build_agreed_schedule(loan)
    ]
    day, prices = OPENING_DATE, []
    for day_count, installment_count in [*payments, (10, loan.term_months)]:
        day += timedelta(days=day_count)
        if count := min(installment_count, loan.term_months - loan.paid_installment_count):
            prices.append(LoanQuote(loan, schedule, day).price_repayment(count))
            loan.paid_installment_count += count
            loan.remaining_principal -= prices[-1].principal
    return schedule, prices


any_order = given(draw_loan(), st.lists(PAYMENTS, max_size=12))


@settings(max_examples=300)
@any_order
def test_payments_repay_exactly_the_principal(loan, payments):
    _, prices = apply_payments(loan, payments)

    assert sum(price.principal for price in prices) == loan.principal


@settings(max_examples=300)
@any_order
def test_payments_cost_no_more_than_the_schedule(loan, payments):
    schedule, prices = apply_payments(loan, payments)

    assert sum(price.amount for price in prices) <= sum(row.amount for row in schedule)


@settings(max_examples=300)
@any_order
def test_no_part_of_a_payment_is_negative(loan, payments):
    _, prices = apply_payments(loan, payments)

    assert min(min(price.principal, price.profit, price.tax) for price in prices) >= 0
