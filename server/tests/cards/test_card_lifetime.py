"""Runs long event sequences on one card and checks the invariants of its statements."""

from collections import Counter
from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from kervan.cards.statement_cycle import close_ended_periods
from tests.support import cards


def list_statement_details(client, card):
    """Returns the card's statement details, oldest first."""
    items = client.get(f"/cards/{card.id}/statements", limit=200).json()["items"]
    return [client.get(f"/card-statements/{item['id']}").json() for item in reversed(items)]


def test_statements_stay_consistent_over_fourteen_months(bank):
    cards.set_date(bank, "2027-02-02")
    holder = bank.create_individual("50000.00")
    cards.set_address(bank, holder.customer)
    card = cards.create_credit_card(bank, holder.customer, "20000.00")
    cards.authorize_purchase(bank, card, "12000.00", reference="SOFA", installmentCount=12)
    decline_reasons = []

    for month in range(1, 15):
        cut_off_date = date(2027, 2, 1) + relativedelta(months=month)
        cards.set_date(bank, cut_off_date - timedelta(days=5))
        decline_reasons.append(
            cards.get_decline_reason(bank, card, "500.00", reference=f"M{month}")
        )
        if month == 2:
            cards.send_refund(bank, "M1", "200.00")
        if month == 4:
            cards.send_refund(bank, "SOFA", "1500.00")
        cards.run_worker_on(bank, cut_off_date + timedelta(days=1))
        client = bank.sign_in(holder.user)
        if month == 9:
            client.post(f"/cards/{card.id}/loss-reports", {"reason": "lost"})
            bank.run_worker()
            card = cards.activate_newest_card(bank, client, card.id)
        total_due = cards.list_statements(client, card)[0]["totalDue"]
        if month != 7:
            cards.pay_card(client, card, holder.account, "600.00" if month == 5 else total_due)

    totals = [Decimal(item["totalDue"]) for item in list_statement_details(client, card)]
    assert totals[:7] == [1500, 1300, 1500, 1500, 1500, 2400, 1500]
    assert totals[7:] == [2500, 1500, 1500, 1000, 500, 500, 500]
    assert decline_reasons == [None] * 7 + ["payment_overdue"] + [None] * 6
    assert cards.get_card(client, card)["debt"] == "0.00"
    assert bank.get_balance(holder.account) == "33200.00"


amounts = st.integers(1, 300_000).map(lambda kurus: Decimal(kurus).scaleb(-2))
events = st.one_of(
    st.tuples(st.just("purchase"), amounts, st.sampled_from([1, 1, 2, 3, 6])),
    st.tuples(st.just("refund"), amounts, st.integers(0, 20)),
    st.tuples(st.just("payment"), amounts, st.none()),
    st.tuples(st.just("cut_off_day"), st.none(), st.integers(1, 28)),
)
# Each step is (days since the previous event, whether the worker runs first, event).
histories = st.lists(st.tuples(st.integers(0, 25), st.booleans(), events), min_size=4, max_size=14)


def apply_events(bank, holder, card, history):
    """Returns each purchase's amount less its refunds, by reference, and the total paid."""
    net_amounts, paid_amount = {}, Decimal(0)
    for day_count, has_worker_run, (kind, amount, number) in history:
        bank.clock.advance_time(days=day_count)
        if has_worker_run:
            bank.run_function(close_ended_periods, card.id)
        if kind == "purchase":
            reference = uuid4().hex
            fields = {"merchantName": reference, "installmentCount": number}
            cards.send_capture(bank, card, str(amount), reference, **fields).raise_for_status()
            net_amounts[reference] = amount
        elif kind == "refund" and net_amounts:
            reference = list(net_amounts)[number % len(net_amounts)]
            if cards.send_refund(bank, reference, str(amount)).is_success:
                net_amounts[reference] -= amount
        elif kind == "payment":
            cards.pay_from_other_bank(bank, card, str(amount))
            paid_amount += amount
        elif kind == "cut_off_day":
            bank.sign_in(holder.user).put(f"/cards/{card.id}/cut-off-day", {"cutOffDay": number})
    return net_amounts, paid_amount


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(history=histories)
def test_statements_add_up_and_bill_each_purchase_once(bank, holder, history):
    cards.set_date(bank, "2027-01-30")
    card = cards.create_credit_card(bank, holder.customer)
    net_amounts, paid_amount = apply_events(bank, holder, card, history)

    bank.clock.advance_time(days=230)
    bank.run_function(close_ended_periods, card.id)

    statements = list_statement_details(bank.sign_in(holder.user), card)
    billed_amounts = Counter()
    for statement in statements:
        opening, charges, credited, closing = (
            Decimal(statement[name])
            for name in ("openingDebt", "charges", "credits", "closingDebt")
        )
        assert opening + charges - credited == closing
        assert sum(Decimal(line["amount"]) for line in statement["lines"]) == charges - credited
        for line in statement["lines"]:
            billed_amounts[line["merchantName"]] += Decimal(line["amount"])
    assert statements[0]["openingDebt"] == "0.00"
    assert all(last["closingDebt"] == next_["openingDebt"] for last, next_ in pairwise(statements))
    assert {reference: billed_amounts[reference] for reference in net_amounts} == net_amounts
    assert closing == sum(net_amounts.values()) - paid_amount
