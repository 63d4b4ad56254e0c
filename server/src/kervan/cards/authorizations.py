"""Approves or declines the core service's requests for card purchases and cash withdrawals."""

from datetime import timedelta

from sqlalchemy import select

from kervan.cards.company_limits import exceeds_user_limit, record_card_usage
from kervan.cards.lifecycle_models import CardOrder, CardOrderStatus
from kervan.cards.messages import (
    HOME_COUNTRY_CODE,
    SELECT_EARLY_MESSAGES,
    CardAuthorizationRequest,
    CardAuthorizationResponse,
    build_charge,
    build_reference_conflict,
    find_card_transaction,
    lock_card_by_token,
)
from kervan.cards.models import (
    Card,
    CardChannel,
    CardKind,
    CardTransaction,
    CardTransactionKind,
    DeclineReason,
)
from kervan.cards.notices import notify_card_transaction
from kervan.cards.purchases import Charge, insert_card_transaction, post_purchase
from kervan.cards.restrictions import exceeds_spending_limit, load_restriction
from kervan.cards.settlement import apply_early_refunds
from kervan.common.database.transaction import Transaction
from kervan.common.settings import Settings
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.holds import place_hold
from kervan.ledger.models import Account, AccountStatus, SubjectType
from kervan.payment_controls.personal_limits import (
    CashLimitError,
    SecurityPeriodLimitError,
    reserve_card_cash,
)


def authorize_purchase(
    transaction: Transaction, request: CardAuthorizationRequest
) -> CardAuthorizationResponse:
    """Approves or declines a purchase.

    A repeated `request.reference` returns the stored decision, even if the card has changed.
    """
    card = lock_card_by_token(transaction, request.card_token)
    record = find_card_transaction(transaction, card, request.reference)
    if record is None:
        record = _decide_purchase(transaction, card, request)
        notify_card_transaction(transaction, record)
        apply_early_refunds(transaction, record)
    elif not _is_same_purchase(record, request):
        raise build_reference_conflict(request.reference)
    return CardAuthorizationResponse(
        status="declined" if record.decline_reason else "approved",
        decline_reason=record.decline_reason,
    )


def _is_same_purchase(record: CardTransaction, request: CardAuthorizationRequest) -> bool:
    if record.is_captured and record.authorized_amount is None:
        # The capture arrived before its pre-authorisation, so no authorised amount is stored.
        return True
    authorized_amount = record.authorized_amount or record.amount
    return record.channel is not None and authorized_amount == request.amount


def _decide_purchase(
    transaction: Transaction, card: Card, request: CardAuthorizationRequest
) -> CardTransaction:
    charge = build_charge(request)
    reason = (
        _find_card_decline_reason(transaction, card, request)
        or _find_usage_decline_reason(transaction.settings, card, request)
        or _find_amount_decline_reason(transaction, card, request)
        or _reserve_cash(transaction, card, charge)
    )
    record = insert_card_transaction(transaction, card, charge)
    if request.is_pre_authorization:
        record = transaction.update_record(CardTransaction, record, authorized_amount=record.amount)
    if reason is not None:
        return transaction.update_record(
            CardTransaction, record, kind=CardTransactionKind.DECLINED, decline_reason=reason
        )
    record_card_usage(transaction, card, record.id, record.amount)
    if request.is_pre_authorization:
        return _hold_amount(transaction, card, record)
    return post_purchase(transaction, card, record, charge)


def _hold_amount(transaction: Transaction, card: Card, record: CardTransaction) -> CardTransaction:
    hold_id = place_hold(
        transaction,
        SubjectType.CARD_TRANSACTION,
        record.id,
        card.account_id,
        record.amount,
        record.merchant_name,
    )
    expires_at = transaction.now + timedelta(days=transaction.settings.card_hold_days)
    return transaction.update_record(
        CardTransaction, record, hold_id=hold_id, hold_expires_at=expires_at
    )


def _find_card_decline_reason(
    transaction: Transaction, card: Card, request: CardAuthorizationRequest
) -> DeclineReason | None:
    early_messages = transaction.fetch_all(SELECT_EARLY_MESSAGES, reference=request.reference)
    if any(message.refund_amount is None for message in early_messages):
        return DeclineReason.ALREADY_REVERSED
    if request.card_token == card.card_token:
        return load_restriction(transaction, card)
    order = transaction.fetch_one(
        select(CardOrder).where(CardOrder.card_token == request.card_token)
    )
    is_shipped = order is not None and order.status is CardOrderStatus.SHIPPED
    return DeclineReason.CARD_NOT_ACTIVATED if is_shipped else DeclineReason.CARD_CLOSED


def _find_usage_decline_reason(
    settings: Settings, card: Card, request: CardAuthorizationRequest
) -> DeclineReason | None:
    is_credit = card.kind is CardKind.CREDIT
    if request.merchant_category_code in settings.prohibited_merchant_category_codes:
        return DeclineReason.MERCHANT_NOT_PERMITTED
    if request.channel == "atm" and (is_credit or request.is_pre_authorization):
        return DeclineReason.CHANNEL_UNAVAILABLE
    if request.channel != "online" and card.primary_card_id is not None:
        return DeclineReason.CHANNEL_UNAVAILABLE
    if request.channel == "online" and not card.is_online_enabled:
        return DeclineReason.ONLINE_DISABLED
    if request.channel == "contactless" and not card.is_contactless_enabled:
        return DeclineReason.CONTACTLESS_DISABLED
    if request.country_code != HOME_COUNTRY_CODE and not card.is_abroad_enabled:
        return DeclineReason.ABROAD_DISABLED
    if request.installment_count > (settings.max_card_installment_count if is_credit else 1):
        return DeclineReason.INSTALLMENTS_UNAVAILABLE
    return None


def _find_amount_decline_reason(
    transaction: Transaction, card: Card, request: CardAuthorizationRequest
) -> DeclineReason | None:
    if exceeds_spending_limit(transaction, card, request.amount):
        return DeclineReason.SPENDING_LIMIT_EXCEEDED
    account = transaction.get_record(Account, card.account_id, lock=True)
    if account.status is not AccountStatus.OPEN:
        return DeclineReason.ACCOUNT_CLOSED
    if request.amount > get_available_balance(account):
        return DeclineReason.INSUFFICIENT_FUNDS
    if exceeds_user_limit(transaction, card, request.amount):
        return DeclineReason.USER_LIMIT_EXCEEDED
    return None


def _reserve_cash(transaction: Transaction, card: Card, charge: Charge) -> DeclineReason | None:
    """Counts a withdrawal against the daily cash limit, which ATM QR withdrawals also use."""
    if charge.channel is not CardChannel.ATM:
        return None
    try:
        reserve_card_cash(transaction, card.customer_id, charge.id, charge.amount)
    except (CashLimitError, SecurityPeriodLimitError):
        return DeclineReason.CASH_LIMIT_EXCEEDED
    return None
