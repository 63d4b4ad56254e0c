"""Customer actions on an order: place it with a confirmation, and cancel it."""

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import get_payment_access
from kervan.auth.schemas import ChallengeResponse
from kervan.cards.categories import SpendingCategory
from kervan.cards.purchases import Charge, charge_card, refund_purchase
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.gold_orders.drafts import get_payment_source
from kervan.gold_orders.errors import GoldOrderStatusError
from kervan.gold_orders.models import GoldOrder, GoldOrderStatus
from kervan.gold_orders.queries import (
    build_gold_order_response,
    can_manage_order,
    lock_visible_order,
)
from kervan.gold_orders.schemas import GoldOrderResponse, GoldOrderSubmitRequest
from kervan.ledger.journal import Line, post_journal_entry, reverse_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.payment_controls.drafts import DraftKind, lock_draft
from kervan.payment_controls.limits import release_limit, require_within_limit
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.trading.errors import QuoteExpiredError

SELLER_NAME = "Kervan Katılım"
CHALLENGE_PURPOSE = "gold_order"
CHALLENGE_ACTION = LocalizedText(
    tr="{amount} karşılığı {bars} gr külçe siparişi (teslimat: {destination})",
    en="order {bars} g of gold bars for {amount} (delivery: {destination})",
)
# Keeps the address recognisable while the text still fits in an SMS.
MAX_DESTINATION_LENGTH = 48

GOLD_ORDER_DRAFTS = DraftKind(
    GoldOrder,
    get_owner_id=lambda draft: draft.user_id,
    is_unsubmitted=lambda draft: draft.status is GoldOrderStatus.DRAFT,
    get_expiry_time=lambda draft, _: draft.expires_at,
    status_error_type=GoldOrderStatusError,
    expiry_error_type=QuoteExpiredError,
)


def send_order_challenge(
    transaction: Transaction, actor: Actor, draft_id: str
) -> ChallengeResponse:
    draft = _lock_placeable_draft(transaction, actor, draft_id)
    action = CHALLENGE_ACTION.fill_template(
        amount=localize_money(draft.amount, draft.currency),
        bars=f"{draft.quantity} x {draft.bar_grams}",
        destination=f"{draft.city}, {draft.branch_name or draft.address}"[:MAX_DESTINATION_LENGTH],
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=draft.id,
        action=action,
    )


def submit_draft(
    transaction: Transaction, actor: Actor, request: GoldOrderSubmitRequest
) -> GoldOrderResponse:
    draft = _lock_placeable_draft(transaction, actor, request.draft_id)
    consume_challenge(
        transaction, request, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=draft.id
    )
    return build_gold_order_response(actor, place_order(transaction, actor, draft))


def place_order(transaction: Transaction, actor: Actor, draft: GoldOrder) -> GoldOrder:
    order = transaction.update_record(
        GoldOrder,
        draft,
        status=GoldOrderStatus.PLACED,
        placed_at=transaction.now,
        payment_id=_collect_payment(transaction, actor, draft),
    )
    _record_action(transaction, actor, order)
    return order


def cancel_order(transaction: Transaction, actor: Actor, order_id: str) -> GoldOrderResponse:
    order = lock_visible_order(transaction, actor, order_id)
    if not can_manage_order(actor, order):
        raise ForbiddenError(f"user_id={actor.user_id} cannot cancel order_id={order_id}")
    if order.status is not GoldOrderStatus.PLACED:
        raise GoldOrderStatusError(f"order_id={order_id} has status={order.status}")
    order = refund_order(transaction, order)
    _record_action(transaction, actor, order)
    return build_gold_order_response(actor, order)


def refund_order(transaction: Transaction, order: GoldOrder) -> GoldOrder:
    """Cancel a locked, open order and refund the amount paid, regardless of the current price."""
    if order.card_id:
        refund_purchase(transaction, str(order.payment_id))
    else:
        reverse_journal_entry(transaction, str(order.payment_id))
        release_limit(transaction, order.id)
    return transaction.update_record(
        GoldOrder, order, status=GoldOrderStatus.CANCELLED, cancelled_at=transaction.now
    )


def _lock_placeable_draft(transaction: Transaction, actor: Actor, draft_id: str) -> GoldOrder:
    draft = lock_draft(transaction, actor, GOLD_ORDER_DRAFTS, draft_id)
    get_payment_source(transaction, actor, draft.source, draft.card_id or draft.account_id)
    return draft


def _collect_payment(transaction: Transaction, actor: Actor, order: GoldOrder) -> str:
    kind, stock = PostingKind.GOLD_ORDER, BankAccount.GOLD_STOCK
    if order.card_id:
        charge = Charge(
            order.amount, SELLER_NAME, SpendingCategory.GOLD, bank_account=stock, posting_kind=kind
        )
        return charge_card(transaction, actor, order.card_id, charge).id
    access = get_payment_access(transaction, actor, order.account_id)
    payment = Payment(PaymentKind.GOLD_ORDER, order.id, order.amount)
    require_within_limit(transaction, actor, access, payment)
    lines = [
        Line(order.account_id, -order.amount, Currency.XAU, kind, SELLER_NAME),
        Line(stock, order.amount, Currency.XAU, kind),
    ]
    return post_journal_entry(transaction, SubjectType.GOLD_ORDER, order.id, lines)


def _record_action(transaction: Transaction, actor: Actor, order: GoldOrder) -> None:
    record_user_action(
        transaction,
        actor,
        f"gold_order.{order.status}",
        order.id,
        amount=str(order.amount),
        currency=order.currency,
    )
