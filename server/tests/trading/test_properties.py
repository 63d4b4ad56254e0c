from collections import defaultdict
from decimal import Decimal
from fractions import Fraction
from itertools import pairwise
from random import Random

from hypothesis import given, settings
from hypothesis import strategies as st

from kervan.common.money import MINOR_UNIT, Currency
from kervan.ledger.models import Posting, SubjectType
from kervan.rates.prices import QUOTED_CURRENCIES
from kervan.trading import pricing
from tests.support.markets import confirm_quote, open_account, request_quote

amounts = st.decimals("0.01", "999999999999.99", places=2)
currency_pairs = st.permutations(list(Currency)).map(lambda currencies: currencies[:2])


@st.composite
def price_tables(draw):
    """Generate prices for each currency, including zero spreads, which isolate the rounding."""
    table = {Currency.TRY: pricing.TRY_PRICE}
    for currency in QUOTED_CURRENCIES:
        buy = draw(st.decimals("1", "20000", places=6))
        spread = draw(st.just(Decimal(0)) | st.decimals("0", "50", places=6))
        table[currency] = pricing.Price(currency, buy, buy + spread)
    return table


def build_pair(table, currencies):
    return pricing.build_pair(*(table[currency] for currency in currencies))


@settings(max_examples=500)
@given(price_tables(), st.lists(st.sampled_from(Currency), min_size=2, max_size=8), amounts)
def test_no_sequence_of_trades_at_fixed_rates_gains_money(table, route, start_amount):
    holdings = defaultdict(Decimal, {route[0]: start_amount})
    for source, target in pairwise([*route, route[0]]):
        if source is not target:
            pair = build_pair(table, (source, target))
            legs = pricing.calculate_legs_for_payment(pair, source, holdings[source])
            holdings[source] -= legs.from_amount
            holdings[target] += legs.to_amount

    # The final value includes the remainders left in intermediate currencies.
    final_value = sum(Fraction(held) * Fraction(table[item].buy) for item, held in holdings.items())
    assert final_value <= Fraction(start_amount) * Fraction(table[route[0]].buy)


@settings(max_examples=500)
@given(price_tables(), currency_pairs, amounts, st.booleans())
def test_rounding_favours_the_bank_by_less_than_one_minor_unit(table, currencies, amount, is_paid):
    pair = build_pair(table, currencies)
    calculate_legs = (
        pricing.calculate_legs_for_payment if is_paid else pricing.calculate_legs_for_proceeds
    )

    legs = calculate_legs(pair, currencies[0], amount)

    paid, received = Fraction(legs.from_amount), Fraction(legs.to_amount)
    if currencies[0] is pair.base:
        rounding_gain = paid * Fraction(pair.buy) - received
    else:
        rounding_gain = paid - received * Fraction(pair.sell)
    assert 0 <= rounding_gain < MINOR_UNIT


@given(price_tables(), currency_pairs, amounts)
def test_payment_never_exceeds_the_amount_offered(table, currencies, amount):
    legs = pricing.calculate_legs_for_payment(build_pair(table, currencies), currencies[0], amount)

    assert legs.from_amount <= amount


@given(price_tables(), currency_pairs, amounts)
def test_proceeds_never_fall_below_the_amount_requested(table, currencies, amount):
    legs = pricing.calculate_legs_for_proceeds(build_pair(table, currencies), currencies[0], amount)

    assert legs.to_amount >= amount


@given(amounts, st.decimals("0", "0.05", places=4))
def test_amount_before_tax_and_its_tax_fit_in_the_total(total, tax_rate):
    amount = pricing.calculate_amount_before_tax(total, tax_rate)

    assert amount + pricing.calculate_tax(amount, tax_rate) <= total


def test_every_trade_balances_per_currency(bank, trader, client):
    random = Random(8)
    accounts = [open_account(bank, trader.customer, item, "900000000") for item in Currency]
    for _ in range(40):
        leg = random.choice(["fromAmount", "toAmount"])
        amount = str(random.randrange(10_000, 1_000_000) * MINOR_UNIT)
        quote = request_quote(client, *random.sample(accounts, 2), **{leg: amount})
        assert confirm_quote(client, quote).status_code == 200

    totals = defaultdict(Decimal)
    for posting in bank.list_records(Posting, Posting.subject_type == SubjectType.FX_TRADE):
        totals[posting.entry_id, posting.currency] += posting.amount
    assert list(totals.values()) == [0] * 80
