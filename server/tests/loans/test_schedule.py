from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from kervan.loans.schedule import Pricing, build_schedule

principals = st.decimals("0.01", "999999999999999.99", places=2)
terms = st.integers(1, 120)
tax_rates = st.sampled_from([Decimal(0), Decimal("0.05"), Decimal("0.15")])
pricings = st.builds(Pricing, st.decimals(0, "0.2", places=6), tax_rates, tax_rates)
market_pricings = st.builds(Pricing, st.decimals(0, "0.04", places=4), tax_rates, tax_rates)


@given(principals, terms, pricings)
def test_schedule_repays_exactly_its_principal(principal, term_months, pricing):
    schedule = build_schedule(principal, term_months, pricing)

    assert sum(row.principal for row in schedule) == principal
    assert schedule[-1].remaining == 0


@given(principals, terms, pricings)
def test_installment_is_the_sum_of_its_parts(principal, term_months, pricing):
    for row in build_schedule(principal, term_months, pricing):
        assert row.amount == row.principal + row.profit + row.kkdf + row.bsmv


@given(principals, terms, pricings)
def test_schedule_has_no_negative_amount(principal, term_months, pricing):
    for row in build_schedule(principal, term_months, pricing):
        assert min(row.principal, row.profit, row.kkdf, row.bsmv, row.remaining) >= 0


@given(st.decimals(1000, 50_000_000, places=2), st.integers(2, 60), market_pricings)
def test_only_the_last_installment_differs(principal, term_months, pricing):
    schedule = build_schedule(principal, term_months, pricing)

    assert len({row.amount for row in schedule[:-1]}) == 1
