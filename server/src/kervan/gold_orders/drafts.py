"""Order drafts, which fix the terms and, for a card payment, the price."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import AccountAccess, Capability, get_payment_access
from kervan.cards.access import get_card_payment_access
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, round_amount
from kervan.common.references import generate_reference
from kervan.gateways.rates import FeedRate
from kervan.gold_orders.errors import GoldQuantityError
from kervan.gold_orders.models import GoldDelivery, GoldOrder, GoldOrderSource
from kervan.gold_orders.queries import build_gold_order_response
from kervan.gold_orders.schemas import GoldOrderDraftRequest, GoldOrderResponse
from kervan.ledger.accounts import require_funds
from kervan.locations.branches import get_branch
from kervan.payment_controls.errors import LimitExceededError
from kervan.payment_controls.limits import exceeds_limit
from kervan.rates.live import consume_quote_limit, fetch_live_rates, get_fresh_rate
from kervan.trading.pricing import calculate_cost


@dataclass(frozen=True, slots=True)
class PaymentSource:
    access: AccountAccess
    last_digits: str


async def request_draft(caller: Caller, request: GoldOrderDraftRequest) -> GoldOrderResponse:
    await caller.run_action(Capability.PAY, _authorize_draft, request)
    is_card = request.source is GoldOrderSource.CARD
    rates = await fetch_live_rates(caller.services) if is_card else []
    return await caller.run_action(Capability.PAY, create_draft, request, rates)


def create_draft(
    transaction: Transaction,
    actor: Actor,
    request: GoldOrderDraftRequest,
    rates: Sequence[FeedRate],
) -> GoldOrderResponse:
    settings, now = transaction.settings, transaction.now
    source = get_payment_source(transaction, actor, request.source, request.source_id)
    if request.quantity > settings.max_gold_bar_quantity:
        raise GoldQuantityError(f"qty exceeds {settings.max_gold_bar_quantity}", field="qty")

    is_card = request.source is GoldOrderSource.CARD
    grams = round_amount(Decimal(request.bar_grams * request.quantity))
    gram_price = get_fresh_rate(transaction, rates, Currency.XAU).sell if is_card else None
    amount = grams if gram_price is None else calculate_cost(grams, gram_price)
    if exceeds_limit(transaction, actor, source.access, amount):
        raise LimitExceededError(f"amount={amount} exceeds the limit of user_id={actor.user_id}")
    require_funds(source.access.account, amount)

    is_to_branch = request.delivery is GoldDelivery.BRANCH
    branch = get_branch(transaction, str(request.branch_id)) if is_to_branch else None
    draft = GoldOrder(
        customer_id=actor.customer_id,
        user_id=actor.user_id,
        recipient_name=actor.name,
        reference=generate_reference(now),
        source=request.source,
        account_id=source.access.account.id,
        card_id=request.source_id if is_card else None,
        source_last_digits=source.last_digits,
        bar_grams=request.bar_grams,
        quantity=request.quantity,
        amount=amount,
        currency=source.access.account.currency,
        gram_price=gram_price,
        delivery=request.delivery,
        branch_id=branch.id if branch else None,
        branch_name=branch.name if branch else None,
        city=branch.city if branch else str(request.city),
        address=branch.address if branch else str(request.address),
        created_at=now,
        expires_at=now + timedelta(seconds=settings.gold_draft_ttl_seconds),
    )
    return build_gold_order_response(actor, transaction.insert_record(draft))


def get_payment_source(
    transaction: Transaction, actor: Actor, source: GoldOrderSource, source_id: str
) -> PaymentSource:
    """Return the XAU account or the unfrozen card that `actor` may pay from, or raise."""
    if source is GoldOrderSource.CARD:
        card_access = get_card_payment_access(transaction, actor, source_id)
        return PaymentSource(card_access.account_access, card_access.card.last_four_digits)
    access = get_payment_access(transaction, actor, source_id)
    if access.account.currency is not Currency.XAU:
        raise AccountNotUsableError(f"account_id={source_id} is not in XAU")
    return PaymentSource(access, access.account.iban[-4:])


def _authorize_draft(
    transaction: Transaction, actor: Actor, request: GoldOrderDraftRequest
) -> None:
    get_payment_source(transaction, actor, request.source, request.source_id)
    consume_quote_limit(transaction, actor)
