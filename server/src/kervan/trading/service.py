from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import list_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.references import generate_reference
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.payment_controls.drafts import DraftKind, lock_draft
from kervan.payment_controls.limits import require_within_limit
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.trading.errors import QuoteExpiredError, QuoteUsedError
from kervan.trading.models import FxTrade, FxTradeStatus
from kervan.trading.quotes import get_trade_accounts
from kervan.trading.schemas import FxTradeRequest, FxTradeResponse
from kervan.trading.terms import describe_terms

QUOTES = DraftKind(
    FxTrade,
    get_owner_id=lambda quote: quote.user_id,
    is_unsubmitted=lambda quote: quote.status is FxTradeStatus.QUOTED,
    get_expiry_time=lambda quote, _: quote.expires_at,
    status_error_type=QuoteUsedError,
    expiry_error_type=QuoteExpiredError,
)


def execute_trade(
    transaction: Transaction, actor: Actor, request: FxTradeRequest
) -> FxTradeResponse:
    now = transaction.now
    quote = lock_draft(transaction, actor, QUOTES, request.quote_id)
    # Both at once, in id order: the limit check would otherwise lock the source first.
    lock_accounts(transaction, [quote.from_account_id, quote.to_account_id])
    access, _ = get_trade_accounts(transaction, actor, quote.from_account_id, quote.to_account_id)
    payment = Payment(PaymentKind.TRADE, quote.id, quote.from_amount)
    require_within_limit(transaction, actor, access, payment)
    pair = describe_terms(quote).pair
    post_journal_entry(transaction, SubjectType.FX_TRADE, quote.id, _build_lines(quote, pair))
    trade = transaction.update_record(
        FxTrade,
        quote,
        status=FxTradeStatus.COMPLETED,
        reference=generate_reference(now),
        completed_at=now,
    )
    record_user_action(
        transaction,
        actor,
        "fx_trade.completed",
        trade.id,
        amount=str(trade.from_amount),
        currency=trade.from_currency,
        counterparty=pair,
    )
    return _describe_trade(trade)


def get_trade(transaction: Transaction, actor: Actor, trade_id: str) -> FxTradeResponse:
    # The lock waits for a trade in progress, so a client that lost its response learns the outcome.
    trade = transaction.get_record(FxTrade, trade_id, lock=True)
    visible_ids = {access.account.id for access in list_account_access(transaction, actor)}
    if visible_ids.isdisjoint({trade.from_account_id, trade.to_account_id}):
        raise NotFoundError("FxTrade", trade_id)
    return _describe_trade(trade)


def _describe_trade(trade: FxTrade) -> FxTradeResponse:
    return FxTradeResponse(
        **dict(describe_terms(trade)),
        id=trade.id,
        status=trade.status,
        reference=trade.reference,
        completed_at=trade.completed_at,
    )


def _build_lines(trade: FxTrade, pair: str) -> list[Line]:
    """The bank's position takes the other side of each leg, so each currency balances alone."""
    kind, paid, received = PostingKind.FX_TRADE, trade.from_currency, trade.to_currency
    return [
        Line(trade.from_account_id, -trade.from_amount, paid, kind, pair),
        Line(BankAccount.FX_POSITION, trade.from_amount, paid, kind),
        Line(trade.from_account_id, -trade.tax, paid, PostingKind.TAX, pair),
        Line(BankAccount.TAX, trade.tax, paid, PostingKind.TAX),
        Line(BankAccount.FX_POSITION, -trade.to_amount, received, kind),
        Line(trade.to_account_id, trade.to_amount, received, kind, pair),
    ]
