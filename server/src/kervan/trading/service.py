from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import list_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.ledger.accounts import lock_accounts, require_funds
from kervan.ledger.corrections import fetch_subject_correction_time
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.payment_controls.dispatch import execute_or_request_approval
from kervan.payment_controls.drafts import lock_draft
from kervan.trading.approval import PENDING_TRADES, build_payment
from kervan.trading.execution import get_audit_details
from kervan.trading.models import FxTrade, FxTradeStatus
from kervan.trading.quotes import QUOTES, get_trade_accounts
from kervan.trading.schemas import FxTradeRequest, FxTradeResponse
from kervan.trading.terms import build_trade_terms


def submit_trade(
    transaction: Transaction, actor: Actor, request: FxTradeRequest
) -> FxTradeResponse:
    quote = lock_draft(transaction, actor, QUOTES, request.quote_id)
    # Locks both accounts in id order to avoid a deadlock. The limit check would otherwise lock the
    # source account first.
    lock_accounts(transaction, [quote.from_account_id, quote.to_account_id])
    access, _ = get_trade_accounts(transaction, actor, quote.from_account_id, quote.to_account_id)
    require_funds(access.account, quote.from_amount + quote.tax)
    trade = execute_or_request_approval(
        transaction, actor, access, PENDING_TRADES, quote, build_payment(quote)
    )
    if trade.status is FxTradeStatus.PENDING_APPROVAL:
        # Expires the maker's price, so that even an immediate approval needs a new quote.
        trade = transaction.update_record(FxTrade, trade, expires_at=transaction.now)
        _record_trade_action(transaction, actor, trade)
    return _build_trade_response(actor, trade)


def get_trade(transaction: Transaction, actor: Actor, trade_id: str) -> FxTradeResponse:
    # The lock waits for a submission in progress, so a client that lost the response reads the
    # final status.
    trade = transaction.get_record(FxTrade, trade_id, lock=True)
    _require_visible(transaction, actor, trade)
    response = _build_trade_response(actor, trade)
    response.corrected_at = fetch_subject_correction_time(transaction, trade_id)
    return response


def cancel_trade(transaction: Transaction, actor: Actor, trade_id: str) -> FxTradeResponse:
    """Cancel a pending trade. It is idempotent: an already cancelled trade is returned as is."""
    trade = transaction.get_record(FxTrade, trade_id)
    _require_visible(transaction, actor, trade)
    if trade.user_id != actor.user_id:
        raise ForbiddenError(f"user_id={actor.user_id} did not make trade_id={trade_id}")
    if trade.status is not FxTradeStatus.CANCELLED:
        cancel_approval_request(transaction, trade_id)
        trade = PENDING_TRADES.cancel_subject(transaction, trade_id)
        _record_trade_action(transaction, actor, trade)
    return _build_trade_response(actor, trade)


def _require_visible(transaction: Transaction, actor: Actor, trade: FxTrade) -> None:
    visible_ids = {access.account.id for access in list_account_access(transaction, actor)}
    if visible_ids.isdisjoint({trade.from_account_id, trade.to_account_id}):
        raise NotFoundError("FxTrade", trade.id)


def _record_trade_action(transaction: Transaction, actor: Actor, trade: FxTrade) -> None:
    action = f"fx_trade.{trade.status}"
    record_user_action(transaction, actor, action, trade.id, **get_audit_details(trade))


def _build_trade_response(actor: Actor, trade: FxTrade) -> FxTradeResponse:
    is_pending = trade.status is FxTradeStatus.PENDING_APPROVAL
    return FxTradeResponse(
        **dict(build_trade_terms(trade)),
        id=trade.id,
        status=trade.status,
        reference=trade.reference,
        reject_reason=trade.reject_reason,
        can_cancel=is_pending and trade.user_id == actor.user_id,
        completed_at=trade.completed_at,
    )
