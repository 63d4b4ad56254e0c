"""Captures, reversals and refunds. Their result does not depend on the order of their arrival."""

from dataclasses import replace
from decimal import Decimal

import structlog
from sqlalchemy import delete, select

from kervan.accounts.closing import reopen_account
from kervan.cards import balances
from kervan.cards.access import get_primary_card, lock_card
from kervan.cards.messages import (
    SELECT_BY_CORE_REFERENCE,
    SELECT_EARLY_MESSAGES,
    CardPurchaseMessage,
    CardRefundRequest,
    CardReversalRequest,
    build_charge,
    build_reference_conflict,
    find_card_transaction,
    lock_card_by_token,
)
from kervan.cards.models import Card, CardTransaction, CardTransactionKind, EarlyCardMessage
from kervan.cards.notices import notify_card_transaction
from kervan.cards.purchases import insert_card_transaction, post_purchase, refund_purchase
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError, NotFoundError
from kervan.ledger.holds import release_hold
from kervan.payment_controls.limits import release_limit

logger = structlog.get_logger()


def apply_capture(transaction: Transaction, message: CardPurchaseMessage) -> None:
    """Posts the captured amount, even if the hold was released: the card network has settled it."""
    card = lock_card_by_token(transaction, message.card_token)
    record = find_card_transaction(transaction, card, message.reference)
    charge = build_charge(message)
    if record is None:
        record = insert_card_transaction(transaction, card, charge)
    elif record.bank_account is not None or record.channel is None:
        if record.amount != message.amount or record.channel is None:
            raise build_reference_conflict(message.reference)
        return
    elif record.hold_id is not None:
        release_hold(transaction, record.hold_id)

    record = transaction.update_record(
        CardTransaction,
        record,
        is_captured=True,
        hold_id=None,
        hold_expires_at=None,
        decline_reason=None,
        original_amount=charge.original_amount,
        original_currency=charge.original_currency,
    )
    reopen_account(transaction, card.account_id)
    uncollected_amount = balances.cover_shortfall(
        transaction, get_primary_card(transaction, card), charge.amount
    )
    charge = replace(charge, merchant_name=record.merchant_name)
    purchase = post_purchase(transaction, card, record, charge, uncollected_amount)
    balances.reduce_over_limit_amount(transaction, get_primary_card(transaction, card))
    notify_card_transaction(transaction, purchase)
    apply_early_refunds(transaction, purchase)


def apply_reversal(transaction: Transaction, request: CardReversalRequest) -> None:
    """Reverses an authorisation. A captured purchase is unchanged: only a refund reverses it."""
    card = lock_card_by_token(transaction, request.card_token)
    record = find_card_transaction(transaction, card, request.purchase_reference)
    if record is None:
        _store_early_message(transaction, request, refund_amount=None)
    elif record.hold_id is not None:
        _release_purchase(transaction, card, record)
    elif record.bank_account and not record.is_captured and record.refunded_amount < record.amount:
        amount = record.amount - record.refunded_amount
        _refund_idempotently(transaction, card, record, request.reference, amount)


def apply_refund(transaction: Transaction, request: CardRefundRequest) -> None:
    card = _lock_refunded_card(transaction, request)
    purchase = find_card_transaction(transaction, card, request.purchase_reference)
    is_awaiting_capture = purchase and purchase.authorized_amount and not purchase.is_captured
    if purchase is None or is_awaiting_capture:
        _store_early_message(transaction, request, request.amount)
    else:
        _refund_idempotently(transaction, card, purchase, request.reference, request.amount)


def apply_early_refunds(transaction: Transaction, purchase: CardTransaction) -> None:
    """Posts the refunds that arrived before `purchase`.

    A refund that exceeds the purchase stays stored, and the daily reconciliation reports it.
    """
    if purchase.bank_account is None:
        return
    refundable_amount = purchase.amount
    for message in transaction.fetch_all(SELECT_EARLY_MESSAGES, reference=purchase.core_reference):
        amount = message.refund_amount
        if amount is None:
            continue
        if amount > refundable_amount:
            logger.error("early_card_refund_exceeds_purchase", reference=message.reference)
            continue
        refund = refund_purchase(transaction, purchase.id, amount, message.reference)
        notify_card_transaction(transaction, refund)
        transaction.execute(delete(EarlyCardMessage).where(EarlyCardMessage.id == message.id))
        refundable_amount -= amount


def expire_hold(transaction: Transaction, record_id: str) -> None:
    card = lock_card(transaction, transaction.get_record(CardTransaction, record_id).card_id)
    _release_purchase(transaction, card, transaction.get_record(CardTransaction, record_id))


def _release_purchase(transaction: Transaction, card: Card, record: CardTransaction) -> None:
    if record.hold_id is None:
        return
    release_hold(transaction, record.hold_id)
    release_limit(transaction, record.id)
    balances.reduce_over_limit_amount(transaction, get_primary_card(transaction, card))
    released = transaction.update_record(
        CardTransaction,
        record,
        kind=CardTransactionKind.RELEASED,
        hold_id=None,
        hold_expires_at=None,
    )
    notify_card_transaction(transaction, released)


def _lock_refunded_card(transaction: Transaction, request: CardRefundRequest) -> Card:
    if request.card_token is not None:
        return lock_card_by_token(transaction, request.card_token)
    purchase = transaction.fetch_one(SELECT_BY_CORE_REFERENCE, reference=request.purchase_reference)
    if purchase is None:
        raise NotFoundError("CardTransaction", request.purchase_reference)
    return lock_card(transaction, purchase.card_id)


def _refund_idempotently(
    transaction: Transaction, card: Card, purchase: CardTransaction, reference: str, amount: Decimal
) -> None:
    refund = find_card_transaction(transaction, card, reference)
    if refund is None:
        refund = refund_purchase(transaction, purchase.id, amount, reference)
        notify_card_transaction(transaction, refund)
    elif (refund.kind, refund.amount) != (CardTransactionKind.REFUND, amount):
        raise build_reference_conflict(reference)


def _store_early_message(
    transaction: Transaction,
    request: CardRefundRequest | CardReversalRequest,
    refund_amount: Decimal | None,
) -> None:
    stored = transaction.fetch_one(
        select(EarlyCardMessage).where(EarlyCardMessage.reference == request.reference)
    )
    if stored is None:
        transaction.insert_record(
            EarlyCardMessage(
                reference=request.reference,
                purchase_reference=request.purchase_reference,
                refund_amount=refund_amount,
                created_at=transaction.now,
            )
        )
    elif stored.refund_amount != refund_amount:
        raise ConflictError(f"reference={request.reference} was stored with another amount")
