"""Orders debit cards, reports lost cards, renews and closes cards, and lowers credit limits."""

from datetime import timedelta

from sqlalchemy import Select, exists, select, update

from kervan.auth.actor import Actor, record_user_action
from kervan.cards import errors, notices, orders
from kervan.cards.access import (
    get_card_access,
    get_credit_card_access,
    get_lira_payment_access,
    is_primary_credit_card,
)
from kervan.cards.automatic_payments import remove_instruction
from kervan.cards.balances import get_credit_limit
from kervan.cards.lifecycle_models import (
    CardApplication,
    CardApplicationStatus,
    CardOrder,
    CardOrderReason,
)
from kervan.cards.lifecycle_schemas import (
    CardLimitRequest,
    CardLossRequest,
    CardOrderResponse,
    DebitCardOrderRequest,
)
from kervan.cards.models import Card, CardStatus
from kervan.cards.restrictions import require_open_card
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import enqueue_message
from kervan.common.money import ZERO
from kervan.ledger.accounts import lock_open_account
from kervan.ledger.models import Account


def order_debit_card(
    transaction: Transaction, actor: Actor, request: DebitCardOrderRequest
) -> CardOrderResponse:
    """Orders a debit card. Raises if `actor` has a physical card or an order for the account."""
    get_lira_payment_access(transaction, actor, request.account_id)
    account = lock_open_account(transaction, request.account_id)
    has_card = exists().where(
        Card.account_id == account.id,
        Card.holder_name == actor.name,
        Card.primary_card_id.is_(None),
        Card.status != CardStatus.CLOSED,
    )
    has_order = exists().where(
        CardOrder.account_id == account.id, CardOrder.holder_name == actor.name, orders.IS_OPEN
    )
    if transaction.execute(select(has_card | has_order)).scalar_one():
        raise errors.CardAlreadyExistsError(f"account_id={account.id} already has a card")
    order = orders.order_new_card(transaction, account, actor.name)
    record_user_action(transaction, actor, "card.ordered", order.id)
    return CardOrderResponse.model_validate(order)


def report_loss(
    transaction: Transaction, actor: Actor, card_id: str, request: CardLossRequest
) -> CardOrderResponse:
    """Closes the card's number, cancels any open order for it and orders a replacement."""
    card = get_card_access(transaction, actor, card_id, lock=True).card
    require_open_card(card)
    if card.primary_card_id is not None:
        raise errors.CardFeatureUnavailableError(f"card_id={card_id} is virtual")
    _close_card_number(transaction, card, CardStatus.LOST)
    order = orders.order_replacement(transaction, card, CardOrderReason(request.reason))
    record_user_action(transaction, actor, "card.reported_lost", card.id, reason=request.reason)
    return CardOrderResponse.model_validate(order)


def close_card(transaction: Transaction, actor: Actor, card_id: str) -> None:
    """Closes the card and its virtual cards. Does nothing if it is already closed."""
    card = get_card_access(transaction, actor, card_id, lock=True).card
    if card.status is CardStatus.CLOSED:
        return
    if is_primary_credit_card(card):
        _close_credit_line(transaction, card)
    virtual_cards = transaction.fetch_all(
        select(Card).where(Card.primary_card_id == card.id, Card.status != CardStatus.CLOSED)
    )
    for closed_card in (*virtual_cards, card):
        _close_card_number(transaction, closed_card, CardStatus.CLOSED)
    record_user_action(transaction, actor, "card.closed", card.id)


def lower_limit(
    transaction: Transaction, actor: Actor, card_id: str, request: CardLimitRequest
) -> None:
    card = get_credit_card_access(transaction, actor, card_id).card
    account = transaction.get_record(Account, card.account_id, lock=True)
    used_amount = max(ZERO, account.blocked - account.balance)
    current_limit = get_credit_limit(card, account)
    if not used_amount <= request.limit <= current_limit:
        raise errors.LimitOutOfRangeError(
            f"limit={request.limit} is not between {used_amount} and {current_limit}",
            field="limit",
        )
    transaction.update_record(Account, account, credit_limit=request.limit)
    record_user_action(
        transaction, actor, "card.limit_lowered", card.id, amount=str(request.limit), currency="TRY"
    )


def select_renewable_card_ids(transaction: Transaction) -> Select[str]:
    """Selects the physical cards that expire within `card_renewal_days` and have no open order."""
    renewal_days = timedelta(days=transaction.settings.card_renewal_days + 1)
    limit_date = get_local_date(transaction.now) + renewal_days
    return select(Card.id).where(
        (Card.expiry_year < limit_date.year)
        | ((Card.expiry_year == limit_date.year) & (Card.expiry_month < limit_date.month)),
        Card.status == CardStatus.ACTIVE,
        Card.primary_card_id.is_(None),
        ~exists().where(CardOrder.card_id == Card.id, orders.IS_OPEN),
    )


def renew_card(transaction: Transaction, card_id: str) -> None:
    """Orders a renewal. The old card works until it expires or the new one is activated."""
    card = transaction.get_record(Card, card_id, lock=True)
    if transaction.execute(
        select_renewable_card_ids(transaction).where(Card.id == card_id)
    ).first():
        orders.order_replacement(transaction, card, CardOrderReason.RENEWAL)


def _close_credit_line(transaction: Transaction, card: Card) -> None:
    """Sets the credit limit to zero. The account stays open for a late capture or refund."""
    account = transaction.get_record(Account, card.account_id, lock=True)
    if account.balance or account.blocked:
        raise errors.CardNotSettledError(
            f"card_id={card.id} has balance={account.balance} and blocked={account.blocked}"
        )
    transaction.update_record(Account, account, credit_limit=ZERO)
    remove_instruction(transaction, card.id)
    transaction.execute(
        update(CardApplication)
        .where(
            CardApplication.card_id == card.id,
            CardApplication.status == CardApplicationStatus.PENDING,
        )
        .values(status=CardApplicationStatus.WITHDRAWN, decided_at=transaction.now)
    )


def _close_card_number(transaction: Transaction, card: Card, status: CardStatus) -> None:
    orders.cancel_open_order(transaction, card)
    transaction.update_record(Card, card, status=status, last_six_digits_hash="")
    enqueue_message(transaction, orders.CLOSE_TOPIC, card_token=card.card_token)
    notices.notify_card_users(transaction, card, notices.CARD_CLOSED)
