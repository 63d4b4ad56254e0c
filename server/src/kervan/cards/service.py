"""The card list and a card's controls."""

from collections.abc import Sequence
from decimal import Decimal

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import Capability, has_capability
from kervan.cards.access import CardAccess, get_card_access, list_card_access
from kervan.cards.installments import get_debt, get_upcoming_totals
from kervan.cards.models import Card, CardKind
from kervan.cards.schemas import CardControlsRequest, CardResponse
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.schemas import Page
from kervan.ledger.accounts import get_available_balance


def list_cards(transaction: Transaction, actor: Actor) -> Page[CardResponse]:
    accesses = list_card_access(transaction, actor)
    return Page[CardResponse](items=_describe_cards(transaction, actor, accesses))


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
    return _describe_cards(transaction, actor, [access])[0]


def _describe_cards(
    transaction: Transaction, actor: Actor, accesses: Sequence[CardAccess]
) -> list[CardResponse]:
    upcoming_totals = get_upcoming_totals(transaction, (access.card.id for access in accesses))
    return [
        _describe_card(actor, access, upcoming_totals.get(access.card.id, ZERO))
        for access in accesses
    ]


def _describe_card(actor: Actor, access: CardAccess, upcoming_total: Decimal) -> CardResponse:
    card, account = access.card, access.account_access.account
    is_credit = card.kind is CardKind.CREDIT
    debt = get_debt(account)
    return CardResponse(
        id=card.id,
        kind=card.kind,
        account_id=None if is_credit else account.id,
        holder_name=card.holder_name,
        masked_pan=f"•••• •••• •••• {card.last_four_digits}",
        last_four_digits=card.last_four_digits,
        expiry_month=card.expiry_month,
        expiry_year=card.expiry_year,
        limit=account.credit_limit if is_credit else None,
        available=get_available_balance(account),
        debt=debt if is_credit else None,
        due_debt=max(ZERO, debt - upcoming_total) if is_credit else None,
        is_online_enabled=card.is_online_enabled,
        is_abroad_enabled=card.is_abroad_enabled,
        is_contactless_enabled=card.is_contactless_enabled,
        is_frozen=card.is_frozen,
        reward_points=card.reward_points,
        can_pay=access.account_access.can_initiate,
        can_manage=has_capability(actor, Capability.MANAGE_CARDS),
    )
