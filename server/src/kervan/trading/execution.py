"""Posts a trade to the ledger. The caller must hold the trade's row lock."""

from kervan.auth.actor import load_actor, record_user_action
from kervan.common.database.transaction import Transaction
from kervan.common.references import generate_reference
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.trading.errors import QuoteExpiredError
from kervan.trading.models import FxTrade, FxTradeStatus
from kervan.trading.quotes import get_trade_accounts
from kervan.trading.terms import build_trade_terms


def execute_trade(transaction: Transaction, trade: FxTrade) -> FxTrade:
    now = transaction.now
    if trade.expires_at <= now:
        raise QuoteExpiredError(f"the price of trade_id={trade.id} expired at {trade.expires_at}")
    lock_accounts(transaction, [trade.from_account_id, trade.to_account_id])
    maker = load_actor(transaction, trade.user_id)
    get_trade_accounts(transaction, maker, trade.from_account_id, trade.to_account_id)
    post_journal_entry(transaction, SubjectType.FX_TRADE, trade.id, _build_lines(trade))
    record_user_action(
        transaction, maker, "fx_trade.completed", trade.id, **get_audit_details(trade)
    )
    return transaction.update_record(
        FxTrade,
        trade,
        status=FxTradeStatus.COMPLETED,
        reference=trade.reference or generate_reference(now),
        completed_at=now,
    )


def get_audit_details(trade: FxTrade) -> dict[str, str]:
    return {
        "amount": str(trade.from_amount),
        "currency": trade.from_currency,
        "counterparty": build_trade_terms(trade).pair,
    }


def _build_lines(trade: FxTrade) -> list[Line]:
    """Build the journal lines. FX_POSITION offsets each leg, so each currency sums to zero."""
    kind, paid, received = PostingKind.FX_TRADE, trade.from_currency, trade.to_currency
    pair = build_trade_terms(trade).pair
    return [
        Line(trade.from_account_id, -trade.from_amount, paid, kind, pair),
        Line(BankAccount.FX_POSITION, trade.from_amount, paid, kind),
        Line(trade.from_account_id, -trade.tax, paid, PostingKind.TAX, pair),
        Line(BankAccount.TAX, trade.tax, paid, PostingKind.TAX),
        Line(BankAccount.FX_POSITION, -trade.to_amount, received, kind),
        Line(trade.to_account_id, trade.to_amount, received, kind, pair),
    ]
