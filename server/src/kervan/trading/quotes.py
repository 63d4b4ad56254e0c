from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from kervan.accounts.service import can_take_payments
from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import AccountAccess, Capability, get_account_access, get_payment_access
from kervan.common.database.transaction import Transaction
from kervan.common.money import MINOR_UNIT, ZERO, Currency
from kervan.common.settings import Settings
from kervan.gateways.rates import FeedRate
from kervan.ledger.accounts import get_available_balance, require_open_account
from kervan.ledger.models import Account
from kervan.payment_controls.drafts import DraftKind
from kervan.payment_controls.limits import exceeds_limit
from kervan.rates.live import consume_quote_limit, fetch_live_rates, get_fresh_rate
from kervan.trading import pricing
from kervan.trading.errors import (
    QuoteExpiredError,
    QuoteUsedError,
    SameCurrencyError,
    TradeTooLargeError,
    TradeTooSmallError,
)
from kervan.trading.models import FxTrade, FxTradeStatus
from kervan.trading.schemas import QuoteRequest, QuoteResponse
from kervan.trading.terms import build_trade_terms

MAX_LEG_AMOUNT = Decimal(10**15)

QUOTES = DraftKind(
    FxTrade,
    get_owner_id=lambda quote: quote.user_id,
    is_unsubmitted=lambda quote: (
        quote.status is FxTradeStatus.QUOTED and quote.pending_trade_id is None
    ),
    get_expiry_time=lambda quote, _: quote.expires_at,
    status_error_type=QuoteUsedError,
    expiry_error_type=QuoteExpiredError,
)


async def request_quote(caller: Caller, request: QuoteRequest) -> QuoteResponse:
    await caller.run_action(Capability.PAY, _authorize_quote, request)
    rates = await fetch_live_rates(caller.services)
    return await caller.run_action(Capability.PAY, create_quote, request, rates)


def create_quote(
    transaction: Transaction, actor: Actor, request: QuoteRequest, rates: Sequence[FeedRate]
) -> QuoteResponse:
    access, target = get_trade_accounts(
        transaction, actor, request.from_account_id, request.to_account_id
    )
    quote = build_quote(transaction, actor, request, access.account, target.currency, rates)
    is_above_limit = exceeds_limit(transaction, actor, access, quote.from_amount)
    return build_quote_response(transaction.insert_record(quote), access.account, is_above_limit)


def build_quote(
    transaction: Transaction,
    actor: Actor,
    request: QuoteRequest,
    source: Account,
    to_currency: Currency,
    rates: Sequence[FeedRate],
) -> FxTrade:
    settings, now = transaction.settings, transaction.now
    pair = pricing.build_pair(
        _get_price(transaction, rates, source.currency), _get_price(transaction, rates, to_currency)
    )
    tax_rate = get_tax_rate(settings, source.currency, to_currency)
    legs = _calculate_legs(request, source, pair, tax_rate)
    return FxTrade(
        user_id=actor.user_id,
        from_account_id=source.id,
        to_account_id=request.to_account_id,
        from_currency=source.currency,
        to_currency=to_currency,
        base_currency=pair.base,
        buy=pair.buy,
        sell=pair.sell,
        from_amount=legs.from_amount,
        to_amount=legs.to_amount,
        tax=pricing.calculate_tax(legs.from_amount, tax_rate),
        tax_rate=tax_rate,
        is_to_amount_fixed=request.to_amount is not None,
        quoted_at=now,
        expires_at=now + timedelta(seconds=settings.quote_ttl_seconds),
    )


def get_tax_rate(settings: Settings, from_currency: Currency, to_currency: Currency) -> Decimal:
    is_taxed = from_currency is Currency.TRY and to_currency in settings.fx_tax_currencies
    return settings.fx_tax_rate if is_taxed else ZERO


def build_quote_response(quote: FxTrade, source: Account, is_above_limit: bool) -> QuoteResponse:
    terms = build_trade_terms(quote)
    shortfall = terms.total - get_available_balance(source)
    return QuoteResponse(
        **dict(terms), shortfall=shortfall if shortfall > 0 else None, exceeds_limit=is_above_limit
    )


def get_trade_accounts(
    transaction: Transaction, actor: Actor, from_account_id: str, to_account_id: str
) -> tuple[AccountAccess, Account]:
    """Return the access to the account that pays, and the account that receives."""
    access = get_payment_access(transaction, actor, from_account_id)
    target = get_account_access(transaction, actor, to_account_id).account
    require_open_account(target)
    if not can_take_payments(target):
        raise AccountNotUsableError(f"account_id={target.id} has type={target.type}")
    if target.currency is access.account.currency:
        raise SameCurrencyError(f"both accounts are in {target.currency}", field="toAccountId")
    return access, target


def _authorize_quote(transaction: Transaction, actor: Actor, request: QuoteRequest) -> None:
    get_trade_accounts(transaction, actor, request.from_account_id, request.to_account_id)
    consume_quote_limit(transaction, actor)


def _get_price(
    transaction: Transaction, rates: Sequence[FeedRate], currency: Currency
) -> pricing.Price:
    if currency is Currency.TRY:
        return pricing.TRY_PRICE
    rate = get_fresh_rate(transaction, rates, currency)
    return pricing.Price(currency, rate.buy, rate.sell)


def _calculate_legs(
    request: QuoteRequest, source: Account, pair: pricing.Pair, tax_rate: Decimal
) -> pricing.Legs:
    if request.to_amount is not None:
        legs = pricing.calculate_legs_for_proceeds(pair, source.currency, request.to_amount)
    else:
        payment = request.from_amount or pricing.calculate_amount_before_tax(
            get_available_balance(source), tax_rate
        )
        legs = pricing.calculate_legs_for_payment(pair, source.currency, payment)

    field = "fromAmount" if request.to_amount is None else "toAmount"
    if not legs.to_amount:
        minimum = pricing.calculate_legs_for_proceeds(pair, source.currency, MINOR_UNIT).from_amount
        raise TradeTooSmallError(
            f"{field} is below minimum={minimum}",
            field=field,
            values={"minimum": str(minimum), "currency": source.currency},
        )
    if max(legs.from_amount, legs.to_amount) >= MAX_LEG_AMOUNT:
        raise TradeTooLargeError(f"{field} gives a leg of {MAX_LEG_AMOUNT} or more", field=field)
    return legs
