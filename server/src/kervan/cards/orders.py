"""Orders of physical cards, with the statuses requested, shipped and activated."""

import hmac
from datetime import timedelta

from sqlalchemy import bindparam, exists, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.models import Customer
from kervan.cards import errors, notices
from kervan.cards.access import get_card_access
from kervan.cards.company_limits import get_limit_user_id
from kervan.cards.issuing import build_card, get_card_kind, hash_card_digits
from kervan.cards.lifecycle_models import CardOrder, CardOrderReason, CardOrderStatus
from kervan.cards.lifecycle_schemas import CardActivationRequest
from kervan.cards.models import Card, CardStatus
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import Queue, Topic, enqueue_message
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.services import Services
from kervan.gateways.cards import CardIssueRequest, IssuedCard
from kervan.ledger.models import Account

ISSUE_TOPIC = Topic("card.issue", Queue.PAYMENTS)
CLOSE_TOPIC = Topic("card.close", Queue.PAYMENTS)

IS_OPEN = CardOrder.status.in_([CardOrderStatus.REQUESTED, CardOrderStatus.SHIPPED])
IS_UNADDRESSED = (CardOrder.status == CardOrderStatus.REQUESTED) & CardOrder.address.is_(None)
LOCK_OPEN_ORDER = (
    select(CardOrder).where(CardOrder.card_id == bindparam("card_id"), IS_OPEN).with_for_update()
)


def order_new_card(transaction: Transaction, account: Account, holder_name: str) -> CardOrder:
    order = _insert_order(transaction, account, holder_name, CardOrderReason.NEW)
    return _dispatch_order(transaction, order)


def order_replacement(transaction: Transaction, card: Card, reason: CardOrderReason) -> CardOrder:
    """Orders a replacement for `card`.

    If the customer has no address, the order stays `requested` and the holder is asked for one.
    """
    account = transaction.get_record(Account, card.account_id)
    order = _insert_order(transaction, account, card.holder_name, reason, card.id)
    order = _dispatch_order(transaction, order)
    if order.address is None:
        notices.notify_card_users(transaction, card, notices.ADDRESS_NEEDED)
    return order


def dispatch_addressed_order(transaction: Transaction, order_id: str) -> None:
    order = transaction.get_record(CardOrder, order_id, lock=True)
    if order.status is CardOrderStatus.REQUESTED and order.address is None:
        _dispatch_order(transaction, order)
        _update_unaddressed_flag(transaction, order.customer_id)


def find_open_order(transaction: Transaction, card: Card) -> CardOrder | None:
    return transaction.fetch_one(LOCK_OPEN_ORDER, card_id=card.id)


def cancel_open_order(transaction: Transaction, card: Card) -> None:
    if order := find_open_order(transaction, card):
        transaction.update_record(CardOrder, order, status=CardOrderStatus.CANCELLED)
        if order.address is None:
            _update_unaddressed_flag(transaction, order.customer_id)
        if order.card_token not in (None, card.card_token):
            enqueue_message(transaction, CLOSE_TOPIC, card_token=str(order.card_token))


def activate_card(
    transaction: Transaction, actor: Actor, card_id: str, request: CardActivationRequest
) -> None:
    """Activates the shipped card if `last_six_digits` match. A repeated activation succeeds."""
    card = get_card_access(transaction, actor, card_id, lock=True).card
    digits_hash = hash_card_digits(transaction.settings, request.last_six_digits)
    order = find_open_order(transaction, card)
    max_count = transaction.settings.max_daily_card_activation_count
    consume_rate_limit(transaction, "card_activation", card.id, max_count, timedelta(days=1))
    expected_hash = card.last_six_digits_hash if order is None else order.last_six_digits_hash
    if not hmac.compare_digest(digits_hash, expected_hash):
        raise errors.WrongCardDigitsError("last_six_digits is wrong", field="lastSixDigits")
    if order is None or order.card_token is None:
        return
    if order.card_token != card.card_token:
        transaction.update_record(CardOrder, order, replaced_card_token=card.card_token)
        enqueue_message(transaction, CLOSE_TOPIC, card_token=card.card_token)
    transaction.update_record(CardOrder, order, status=CardOrderStatus.ACTIVATED)
    transaction.update_record(
        Card,
        card,
        status=CardStatus.ACTIVE,
        is_frozen=False,
        limit_user_id=get_limit_user_id(actor, card),
        card_token=order.card_token,
        last_four_digits=order.last_four_digits,
        last_six_digits_hash=order.last_six_digits_hash,
        expiry_month=order.expiry_month,
        expiry_year=order.expiry_year,
    )
    record_user_action(transaction, actor, "card.activated", card.id)


def issue_ordered_card(services: Services, payload: JsonObject) -> None:
    order = services.run_in_transaction_sync(Transaction.get_record, CardOrder, payload["order_id"])
    if order.status is not CardOrderStatus.REQUESTED:
        return
    request = CardIssueRequest(
        reference=order.id,
        kind=order.kind,
        holder_name=order.holder_name,
        delivery_address=order.address,
    )
    issued = services.gateways.cards.issue_card(request)
    services.run_in_transaction_sync(_record_shipment, order.id, issued)


def close_card_token(services: Services, payload: JsonObject) -> None:
    services.gateways.cards.close_card(payload["card_token"])


def _insert_order(
    transaction: Transaction,
    account: Account,
    holder_name: str,
    reason: CardOrderReason,
    card_id: str | None = None,
) -> CardOrder:
    return transaction.insert_record(
        CardOrder(
            customer_id=account.customer_id,
            account_id=account.id,
            card_id=card_id,
            kind=get_card_kind(account),
            holder_name=holder_name,
            reason=reason,
            created_at=transaction.now,
        )
    )


def _dispatch_order(transaction: Transaction, order: CardOrder) -> CardOrder:
    address = transaction.get_record(Customer, order.customer_id).address
    if not address:
        _update_unaddressed_flag(transaction, order.customer_id)
        return order
    enqueue_message(transaction, ISSUE_TOPIC, order_id=order.id)
    return transaction.update_record(CardOrder, order, address=address)


def _update_unaddressed_flag(transaction: Transaction, customer_id: str) -> None:
    """Locks the customer first, so that the later of two concurrent calls sees both orders."""
    customer = transaction.get_record(Customer, customer_id, lock=True)
    statement = select(exists().where(CardOrder.customer_id == customer_id, IS_UNADDRESSED))
    has_order = transaction.execute(statement).scalar_one()
    transaction.update_record(Customer, customer, has_unaddressed_card_order=has_order)


def _record_shipment(transaction: Transaction, order_id: str, issued: IssuedCard) -> None:
    order = transaction.get_record(CardOrder, order_id, lock=True)
    if order.status is CardOrderStatus.CANCELLED:
        enqueue_message(transaction, CLOSE_TOPIC, card_token=issued.card_token)
    if order.status is not CardOrderStatus.REQUESTED:
        return
    if order.card_id is None:
        account = transaction.get_record(Account, order.account_id)
        card = transaction.insert_record(
            build_card(transaction, account, order.holder_name, issued, CardStatus.INACTIVE)
        )
    else:
        card = transaction.get_record(Card, order.card_id)
    transaction.update_record(
        CardOrder,
        order,
        status=CardOrderStatus.SHIPPED,
        card_id=card.id,
        card_token=issued.card_token,
        last_four_digits=issued.last_six_digits[-4:],
        last_six_digits_hash=hash_card_digits(transaction.settings, issued.last_six_digits),
        expiry_month=issued.expiry_month,
        expiry_year=issued.expiry_year,
    )
    notices.notify_card_users(transaction, card, notices.CARD_SHIPPED)
