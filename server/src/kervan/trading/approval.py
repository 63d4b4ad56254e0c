"""Approval of trades. A pending trade has no valid price; the last approver confirms a new one."""

from collections.abc import Sequence
from dataclasses import replace

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.gateways.rates import FeedRate
from kervan.ledger.models import Account
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.drafts import lock_draft
from kervan.payment_controls.models import ApprovalKind
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.trading.errors import QuoteUsedError
from kervan.trading.execution import execute_trade
from kervan.trading.models import FxTrade, FxTradeStatus
from kervan.trading.quotes import QUOTES, build_quote, build_quote_response
from kervan.trading.schemas import QuoteRequest, QuoteResponse
from kervan.trading.terms import build_trade_terms

PENDING_TRADES = ApprovalSubjects(
    ApprovalKind.TRADE, FxTrade, FxTradeStatus, QuoteUsedError, execute_trade, maker_field="user_id"
)


def build_payment(trade: FxTrade) -> Payment:
    pair = build_trade_terms(trade).pair
    return Payment(PaymentKind.TRADE, trade.id, trade.from_amount, trade.tax, pair)


def create_approver_quote(
    transaction: Transaction, approver: Actor, trade_id: str, rates: Sequence[FeedRate]
) -> QuoteResponse:
    """Create a quote for the approver, keeping the amount that the maker entered."""
    trade = transaction.get_record(FxTrade, trade_id)
    request = QuoteRequest(
        from_account_id=trade.from_account_id,
        to_account_id=trade.to_account_id,
        from_amount=None if trade.is_to_amount_fixed else trade.from_amount,
        to_amount=trade.to_amount if trade.is_to_amount_fixed else None,
    )
    source = transaction.get_record(Account, trade.from_account_id)
    quote = build_quote(transaction, approver, request, source, trade.to_currency, rates)
    quote.pending_trade_id = trade_id
    return build_quote_response(transaction.insert_record(quote), source, is_above_limit=False)


def apply_approver_quote(
    transaction: Transaction, approver: Actor, trade_id: str, quote_id: str
) -> Payment:
    """Copy the terms of `approver`'s quote `quote_id` to the pending trade."""
    quotes_of_trade = replace(
        QUOTES, is_unsubmitted=lambda quote: quote.pending_trade_id == trade_id
    )
    quote = lock_draft(transaction, approver, quotes_of_trade, quote_id)
    repriced = PENDING_TRADES.update_subject(
        transaction,
        trade_id,
        base_currency=quote.base_currency,
        buy=quote.buy,
        sell=quote.sell,
        from_amount=quote.from_amount,
        to_amount=quote.to_amount,
        tax=quote.tax,
        tax_rate=quote.tax_rate,
        quoted_at=quote.quoted_at,
        expires_at=quote.expires_at,
    )
    return build_payment(repriced)
