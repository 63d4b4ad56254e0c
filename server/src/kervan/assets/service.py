"""Calculates the TRY value of the accounts that a user can see, now and over a period."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal

from kervan.accounts.balance_history import get_balances_before
from kervan.assets.schemas import AccountValue, AssetHistoryPoint, AssetPeriod, AssetsResponse
from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency, round_amount
from kervan.gold_orders.holdings import list_undelivered_grams
from kervan.ledger.models import Account, AccountStatus, AccountType
from kervan.rates.current import get_valuation_rates
from kervan.rates.history import get_daily_valuation_rates

SAMPLE_COUNT = 30
PERIOD_DAY_COUNTS = {AssetPeriod.MONTH: 30, AssetPeriod.QUARTER: 90, AssetPeriod.YEAR: 365}


def get_assets(transaction: Transaction, actor: Actor, period: AssetPeriod) -> AssetsResponse:
    accesses = list_account_access(transaction, actor, with_credit_cards=True)
    accounts = [access.account for access in accesses]
    rates = get_valuation_rates(transaction)
    values = [
        AccountValue(account_id=account.id, value=_calculate_value(account, account.balance, rates))
        for account in accounts
        if account.status is AccountStatus.OPEN
        and account.currency in rates
        and (account.type is not AccountType.CREDIT_CARD or account.balance > 0)
    ]
    [gold_grams] = list_undelivered_grams(transaction, accounts, [transaction.now])
    total = sum((item.value for item in values), _calculate_gold_value(gold_grams, rates))
    today = get_local_date(transaction.now)
    history = _list_past_totals(transaction, accounts, _list_sample_days(today, period), rates)
    return AssetsResponse(
        total=total,
        unpriced_currencies=sorted({item.currency for item in accounts if item.balance} - {*rates}),
        accounts=values,
        undelivered_gold_grams=gold_grams,
        history=[*history, AssetHistoryPoint(day=today, total=total)],
    )


def _list_sample_days(today: date, period: AssetPeriod) -> list[date]:
    """Return evenly spaced days before `today`, oldest first."""
    return [
        today - timedelta(days=PERIOD_DAY_COUNTS[period] * index // SAMPLE_COUNT)
        for index in range(SAMPLE_COUNT, 0, -1)
    ]


def _list_past_totals(
    transaction: Transaction,
    accounts: Sequence[Account],
    days: Sequence[date],
    current_rates: dict[Currency, Decimal],
) -> list[AssetHistoryPoint]:
    day_ends = [get_start_of_day(day + timedelta(days=1)) for day in days]
    balances = get_balances_before(transaction, accounts, day_ends)
    daily_rates = get_daily_valuation_rates(transaction, days)
    gold_grams = list_undelivered_grams(transaction, accounts, day_ends)
    points = []
    for index, day in enumerate(days):
        # A day before a currency's first recorded rate uses the current rate.
        rates = current_rates | daily_rates[day]
        values = (_calculate_value(item, balances[item.id][index], rates) for item in accounts)
        total = sum(values, _calculate_gold_value(gold_grams[index], rates))
        points.append(AssetHistoryPoint(day=day, total=total))
    return points


def _calculate_gold_value(grams: Decimal, rates: Mapping[Currency, Decimal]) -> Decimal:
    return round_amount(grams * rates.get(Currency.XAU, ZERO))


def _calculate_value(
    account: Account, balance: Decimal, rates: Mapping[Currency, Decimal]
) -> Decimal:
    """Return the TRY value of `balance`. A negative balance, which is card debt, counts as zero."""
    return round_amount(max(balance, ZERO) * rates.get(account.currency, ZERO))
