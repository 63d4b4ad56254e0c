"""The card list and a card's controls."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import Capability, has_capability
from kervan.cards.access import (
    CardAccess,
    get_card_access,
    is_primary_credit_card,
    list_card_access,
)
from kervan.cards.arrears import get_latest_statements
from kervan.cards.automatic_payments import get_instructions
from kervan.cards.balances import get_credit_balance, get_credit_limit
from kervan.cards.installments import get_debt, get_upcoming_totals
from kervan.cards.lifecycle_models import CardOrder
from kervan.cards.lifecycle_schemas import CardOrderResponse
from kervan.cards.models import Card, CardKind
from kervan.cards.orders import IS_OPEN
from kervan.cards.periods import get_open_period
from kervan.cards.restrictions import find_restriction, get_monthly_totals
from kervan.cards.schemas import CardControlsRequest, CardResponse, VirtualCardResponse
from kervan.cards.statement_models import CardPaymentInstruction, CardStatement
from kervan.cards.statement_schemas import CardBillingResponse, PaymentInstructionResponse
from kervan.cards.statements import build_statement_response
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance


@dataclass(frozen=True, slots=True)
class _CardRecords:
    """The related records of a list of cards. Each is keyed by card id and loaded in one query."""

    today: date
    upcoming_totals: dict[str, Decimal]
    monthly_totals: dict[str, Decimal]
    statements: dict[str, CardStatement]
    instructions: dict[str, CardPaymentInstruction]
    orders: dict[str | None, CardOrder]


def list_cards(transaction: Transaction, actor: Actor) -> Page[CardResponse]:
    accesses = list_card_access(transaction, actor)
    return Page[CardResponse](items=build_card_responses(transaction, actor, accesses))


def list_unissued_orders(transaction: Transaction, actor: Actor) -> Page[CardOrderResponse]:
    orders = transaction.fetch_all(
        select(CardOrder)
        .with_hint(CardOrder, "FORCE INDEX (ix_card_orders_customer_id_status)")
        .where(CardOrder.customer_id == actor.customer_id, CardOrder.card_id.is_(None), IS_OPEN)
        .order_by(CardOrder.id)
    )
    return Page[CardOrderResponse](
        items=[CardOrderResponse.model_validate(item) for item in orders]
    )


def update_card_controls(
    transaction: Transaction, actor: Actor, card_id: str, request: CardControlsRequest
) -> CardResponse:
    access = get_card_access(transaction, actor, card_id, lock=True)
    changes = request.model_dump(by_alias=False, exclude_none=True)
    if changes:
        card = transaction.update_record(Card, access.card, **changes)
        access = CardAccess(card, access.account_access)
        details = {name: str(value).lower() for name, value in changes.items()}
        record_user_action(transaction, actor, "card.updated", card_id, **details)
    return build_card_responses(transaction, actor, [access])[0]


def build_card_responses(
    transaction: Transaction, actor: Actor, accesses: Sequence[CardAccess]
) -> list[CardResponse]:
    cards = [access.card for access in accesses]
    primary_ids = [card.primary_card_id or card.id for card in cards]
    virtual_ids = [card.id for card in cards if card.primary_card_id]
    open_orders = select(CardOrder).where(CardOrder.card_id.in_(primary_ids), IS_OPEN)
    records = _CardRecords(
        today=get_local_date(transaction.now),
        upcoming_totals=get_upcoming_totals(transaction, primary_ids),
        monthly_totals=get_monthly_totals(transaction, virtual_ids),
        statements=get_latest_statements(transaction, primary_ids),
        instructions=get_instructions(transaction, primary_ids),
        orders={order.card_id: order for order in transaction.fetch_all(open_orders)},
    )
    return [_build_card_response(transaction, actor, access, records) for access in accesses]


def _build_card_response(
    transaction: Transaction, actor: Actor, access: CardAccess, records: _CardRecords
) -> CardResponse:
    card, account = access.card, access.account_access.account
    has_credit_line = is_primary_credit_card(card)
    debt = get_debt(account)
    due_debt = max(ZERO, debt - records.upcoming_totals.get(card.id, ZERO))
    statement = records.statements.get(card.primary_card_id or card.id)
    order = records.orders.get(card.id)
    virtual = _build_virtual_response(card, records)
    available = get_available_balance(account)
    if virtual is not None:
        available = min(available, max(ZERO, virtual.monthly_limit - virtual.monthly_spending))
    return CardResponse(
        id=card.id,
        kind=card.kind,
        status=card.status,
        restriction=find_restriction(transaction.settings, card, statement, records.today),
        account_id=None if card.kind is CardKind.CREDIT else account.id,
        holder_name=card.holder_name,
        masked_pan=f"•••• •••• •••• {card.last_four_digits}",
        last_four_digits=card.last_four_digits,
        expiry_month=card.expiry_month,
        expiry_year=card.expiry_year,
        limit=get_credit_limit(card, account) if has_credit_line else None,
        available=available,
        debt=debt if has_credit_line else None,
        due_debt=due_debt if has_credit_line else None,
        is_online_enabled=card.is_online_enabled,
        is_abroad_enabled=card.is_abroad_enabled,
        is_contactless_enabled=card.is_contactless_enabled,
        is_frozen=card.is_frozen,
        reward_points=card.reward_points,
        billing=_build_billing_response(access, records) if has_credit_line else None,
        virtual=virtual,
        order=CardOrderResponse.model_validate(order) if order else None,
        can_pay=access.account_access.can_initiate,
        can_manage=has_capability(actor, Capability.MANAGE_CARDS),
    )


def _build_billing_response(access: CardAccess, records: _CardRecords) -> CardBillingResponse:
    card, account = access.card, access.account_access.account
    statement, instruction = records.statements.get(card.id), records.instructions.get(card.id)
    _, next_cut_off_date = get_open_period(card, records.today)
    return CardBillingResponse(
        iban=account.iban,
        cut_off_day=card.cut_off_day,
        next_cut_off_date=next_cut_off_date,
        credit_balance=get_credit_balance(account),
        latest_statement=build_statement_response(statement, records.today) if statement else None,
        automatic_payment=(
            PaymentInstructionResponse.model_validate(instruction) if instruction else None
        ),
    )


def _build_virtual_response(card: Card, records: _CardRecords) -> VirtualCardResponse | None:
    if card.primary_card_id is None:
        return None
    return VirtualCardResponse(
        primary_card_id=card.primary_card_id,
        name=card.name or "",
        monthly_limit=card.monthly_spending_limit or ZERO,
        monthly_spending=records.monthly_totals.get(card.id, ZERO),
    )
