"""Answers the core service, which asks for each card purchase and reports each refund."""

from typing import Literal

from pydantic import Field
from sqlalchemy import bindparam, select

from kervan.cards.categories import get_spending_category
from kervan.cards.models import (
    Card,
    CardChannel,
    CardKind,
    CardTransaction,
    CardTransactionKind,
    DeclineReason,
)
from kervan.cards.notices import notify_card_transaction
from kervan.cards.purchases import Charge, build_card_transaction, post_purchase, refund_purchase
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ConflictError, NotFoundError
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id, Name, Schema
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.models import Account, AccountStatus

HOME_COUNTRY_CODE = "TR"

LOCK_CARD_BY_TOKEN = select(Card).where(Card.card_token == bindparam("token")).with_for_update()
SELECT_BY_CORE_REFERENCE = select(CardTransaction).where(
    CardTransaction.core_reference == bindparam("reference")
)


class CardAuthorizationRequest(Schema):
    reference: Id
    card_token: Id
    amount: PositiveAmount
    merchant_name: Name
    merchant_category_code: str = Field(pattern="^[0-9]{4}$")
    country_code: str = Field(HOME_COUNTRY_CODE, pattern="^[A-Z]{2}$")
    channel: Literal["chip", "contactless", "online"]
    installment_count: int = Field(1, ge=1, le=99)


class CardAuthorizationResponse(Schema):
    status: Literal["approved", "declined"]
    decline_reason: DeclineReason | None


class CardRefundRequest(Schema):
    reference: Id
    purchase_reference: Id
    amount: PositiveAmount


def authorize_purchase(
    transaction: Transaction, request: CardAuthorizationRequest
) -> CardAuthorizationResponse:
    """A repeated `request.reference` gets its first answer, even if the card has changed since."""
    card = transaction.fetch_one(LOCK_CARD_BY_TOKEN, token=request.card_token)
    if card is None:
        raise NotFoundError("Card", request.card_token)
    record = transaction.fetch_one(SELECT_BY_CORE_REFERENCE, reference=request.reference)
    if record is None:
        record = _decide_purchase(transaction, card, request)
        notify_card_transaction(transaction, record)
    elif (record.card_id, record.amount) != (card.id, request.amount) or record.channel is None:
        raise ConflictError(f"reference={request.reference} belongs to another transaction")
    return CardAuthorizationResponse(
        status="declined" if record.decline_reason else "approved",
        decline_reason=record.decline_reason,
    )


def apply_refund(transaction: Transaction, request: CardRefundRequest) -> None:
    purchase = transaction.fetch_one(SELECT_BY_CORE_REFERENCE, reference=request.purchase_reference)
    if purchase is None:
        raise NotFoundError("CardTransaction", request.purchase_reference)
    # The lock makes a parallel repeat wait, and then find the first refund.
    transaction.get_record(Card, purchase.card_id, lock=True)
    refund = transaction.fetch_one(SELECT_BY_CORE_REFERENCE, reference=request.reference)
    if refund is None:
        refund = refund_purchase(transaction, purchase.id, request.amount, request.reference)
        notify_card_transaction(transaction, refund)
    elif (refund.kind, refund.amount) != (CardTransactionKind.REFUND, request.amount):
        raise ConflictError(f"reference={request.reference} belongs to another transaction")


def _decide_purchase(
    transaction: Transaction, card: Card, request: CardAuthorizationRequest
) -> CardTransaction:
    charge = Charge(
        amount=request.amount,
        merchant_name=request.merchant_name,
        category=get_spending_category(int(request.merchant_category_code)),
        channel=CardChannel(request.channel),
        installment_count=request.installment_count,
        core_reference=request.reference,
    )
    decline_reason = _find_decline_reason(transaction, card, request)
    if decline_reason is None:
        return post_purchase(transaction, card, charge)
    declined = build_card_transaction(transaction, card, charge, CardTransactionKind.DECLINED)
    declined.decline_reason = decline_reason
    return transaction.insert_record(declined)


def _find_decline_reason(
    transaction: Transaction, card: Card, request: CardAuthorizationRequest
) -> DeclineReason | None:
    account = transaction.get_record(Account, card.account_id, lock=True)
    is_credit = card.kind is CardKind.CREDIT
    max_installment_count = transaction.settings.max_card_installment_count if is_credit else 1
    if account.status is not AccountStatus.OPEN:
        return DeclineReason.ACCOUNT_CLOSED
    if card.is_frozen:
        return DeclineReason.CARD_FROZEN
    if request.channel == "online" and not card.is_online_enabled:
        return DeclineReason.ONLINE_DISABLED
    if request.channel == "contactless" and not card.is_contactless_enabled:
        return DeclineReason.CONTACTLESS_DISABLED
    if request.country_code != HOME_COUNTRY_CODE and not card.is_abroad_enabled:
        return DeclineReason.ABROAD_DISABLED
    if request.installment_count > max_installment_count:
        return DeclineReason.INSTALLMENTS_UNAVAILABLE
    if request.amount > get_available_balance(account):
        return DeclineReason.INSUFFICIENT_FUNDS
    return None
