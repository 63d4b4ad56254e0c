"""PIN changes. The PIN is sent to the core service; neither it nor its hash is stored here."""

from anyio import to_thread

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.caller import Caller
from kervan.auth.challenges import consume_challenge, restore_challenge, send_challenge
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import require_no_security_period
from kervan.cards.access import get_card_access
from kervan.cards.errors import CardFeatureUnavailableError, WeakPinError
from kervan.cards.models import Card, CardStatus
from kervan.cards.notices import PIN_CHANGED, notify_card_users
from kervan.cards.schemas import CardPinRequest
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.gateways.http import GatewayError

CHALLENGE_PURPOSE = "card_pin"
CHALLENGE_ACTION = LocalizedText(
    tr="{digits} ile biten kartınızın şifre değişikliği",
    en="change the PIN of your card ending in {digits}",
)
# The string ends in 0 so that 7890, a sequence on a keyboard, also counts as a weak PIN.
ASCENDING_DIGITS = "01234567890"


def is_weak_pin(pin: str) -> bool:
    return len(set(pin)) == 1 or pin in ASCENDING_DIGITS or pin in ASCENDING_DIGITS[::-1]


def send_pin_challenge(transaction: Transaction, actor: Actor, card_id: str) -> ChallengeResponse:
    card = _get_card_with_pin(transaction, actor, card_id)
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=card.id,
        action=CHALLENGE_ACTION.fill_template(digits=card.last_four_digits),
    )


async def change_pin(caller: Caller, card_id: str, request: CardPinRequest) -> None:
    services = caller.services
    actor, card = await caller.run_action(
        Capability.MANAGE_CARDS, _authorize_pin_change, card_id, request
    )
    try:
        await to_thread.run_sync(services.gateways.cards.set_pin, card.card_token, request.pin)
    except GatewayError:
        await services.run_in_transaction(restore_challenge, request)
        raise
    # The PIN has changed by now, so it is recorded even if the session has ended meanwhile.
    await services.run_in_transaction(_record_pin_change, actor, card)


def _get_card_with_pin(transaction: Transaction, actor: Actor, card_id: str) -> Card:
    card = get_card_access(transaction, actor, card_id).card
    if card.status is not CardStatus.ACTIVE or card.primary_card_id is not None:
        raise CardFeatureUnavailableError(f"card_id={card_id} is not an active physical card")
    # A thief who has the card can use its digits to reset the password. A new PIN would then allow
    # purchases, to which the security period's limit does not apply.
    require_no_security_period(transaction, actor)
    return card


def _authorize_pin_change(
    transaction: Transaction, actor: Actor, card_id: str, request: CardPinRequest
) -> tuple[Actor, Card]:
    card = _get_card_with_pin(transaction, actor, card_id)
    if is_weak_pin(request.pin):
        raise WeakPinError("pin has four equal or consecutive digits", field="pin")
    consume_challenge(
        transaction, request, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=card.id
    )
    return actor, card


def _record_pin_change(transaction: Transaction, actor: Actor, card: Card) -> None:
    record_user_action(transaction, actor, "card.pin_changed", card.id)
    notify_card_users(transaction, card, PIN_CHANGED)
