"""Estimates zakat from the customer's holdings. All values are in TRY."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import ROUND_UP, Decimal

from sqlalchemy import bindparam, func, select

from kervan.accounts.balance_history import get_balances_before
from kervan.auth.actor import Actor
from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.money import ZERO, Currency, round_amount
from kervan.gold_orders.holdings import list_undelivered_grams
from kervan.ledger.models import Account
from kervan.loans.models import Loan, LoanInstallment, LoanStatus
from kervan.rates.current import get_current_rates, get_valuation_rates
from kervan.rates.errors import RatesUnavailableError
from kervan.rates.history import get_daily_valuation_rates
from kervan.zakat.schemas import ZakatHolding, ZakatRequest, ZakatResponse, ZakatYearAgo

ZAKAT_RATE = Decimal("0.025")
LUNAR_YEAR = timedelta(days=354)

SELECT_ALL_ACCOUNTS = select(Account).where(Account.customer_id == bindparam("customer_id"))
SUM_DUE_INSTALLMENTS = (
    select(func.sum(LoanInstallment.amount))
    .join(Loan)
    .where(
        Loan.customer_id == bindparam("customer_id"),
        Loan.status == LoanStatus.ACTIVE,
        LoanInstallment.number > Loan.paid_installment_count,
        LoanInstallment.due_date <= bindparam("last_day"),
    )
)


def estimate_zakat(transaction: Transaction, actor: Actor, request: ZakatRequest) -> ZakatResponse:
    if actor.is_corporate:
        raise ForbiddenError("zakat is estimated for individuals only")
    rates = get_valuation_rates(transaction)
    if rates.keys() != set(Currency):
        raise RatesUnavailableError(f"currencies={sorted(set(Currency) - set(rates))} have no rate")

    today = get_local_date(transaction.now)
    accounts = transaction.fetch_all(SELECT_ALL_ACCOUNTS, customer_id=actor.customer_id)
    [gold_grams] = list_undelivered_grams(transaction, accounts, [transaction.now])
    holdings = _list_holdings(accounts, gold_grams, rates)
    # Only a credit card's account can be negative.
    card_debt = sum((-account.balance for account in accounts if account.balance < 0), ZERO)
    due_installments = transaction.execute(
        SUM_DUE_INSTALLMENTS, customer_id=actor.customer_id, last_day=today + LUNAR_YEAR
    )
    financing_debt = due_installments.scalar() or ZERO
    outside_gold = round_amount(request.outside_gold_grams * rates[Currency.XAU])
    outside_assets = request.outside_money + request.outside_trade_assets + outside_gold

    assets = sum((holding.value for holding in holdings), outside_assets)
    net_assets = assets - card_debt - financing_debt - request.outside_debts
    nisab = _calculate_nisab(transaction, rates)
    meets_nisab = net_assets >= nisab
    return ZakatResponse(
        holdings=holdings,
        outside_assets=outside_assets,
        card_debt=card_debt,
        financing_debt=financing_debt,
        outside_debts=request.outside_debts,
        net_assets=net_assets,
        nisab_gold_grams=transaction.settings.nisab_gold_grams,
        nisab=nisab,
        meets_nisab=meets_nisab,
        year_ago=_calculate_year_ago_position(transaction, accounts, today - LUNAR_YEAR),
        rates_at=min(rate.quoted_at for rate in get_current_rates(transaction).values()),
        rate=ZAKAT_RATE,
        # Rounded up, so that the estimate never falls short of the obligation.
        amount=round_amount(net_assets * ZAKAT_RATE, ROUND_UP) if meets_nisab else ZERO,
    )


def _list_holdings(
    accounts: Sequence[Account], undelivered_gold_grams: Decimal, rates: dict[Currency, Decimal]
) -> list[ZakatHolding]:
    balances: dict[Currency, Decimal] = defaultdict(Decimal)
    balances[Currency.XAU] = undelivered_gold_grams
    for account in accounts:
        balances[account.currency] += max(account.balance, ZERO)
    return [
        ZakatHolding(
            currency=item, balance=balances[item], value=round_amount(balances[item] * rates[item])
        )
        for item in Currency
        if balances[item]
    ]


def _calculate_nisab(transaction: Transaction, rates: dict[Currency, Decimal]) -> Decimal:
    return round_amount(transaction.settings.nisab_gold_grams * rates[Currency.XAU])


def _calculate_year_ago_position(
    transaction: Transaction, accounts: Sequence[Account], day: date
) -> ZakatYearAgo | None:
    rates = get_daily_valuation_rates(transaction, [day])[day]
    if rates.keys() != set(Currency):
        return None
    day_end = get_start_of_day(day + timedelta(days=1))
    balances = get_balances_before(transaction, accounts, [day_end])
    [gold_grams] = list_undelivered_grams(transaction, accounts, [day_end])
    values = (round_amount(balances[item.id][0] * rates[item.currency]) for item in accounts)
    net_assets = sum(values, round_amount(gold_grams * rates[Currency.XAU]))
    nisab = _calculate_nisab(transaction, rates)
    return ZakatYearAgo(
        day=day, net_assets=net_assets, nisab=nisab, meets_nisab=net_assets >= nisab
    )
