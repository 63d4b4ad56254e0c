"""Fetches billers and subscribers from the biller gateway, outside any transaction."""

import re
from dataclasses import dataclass
from datetime import timedelta

from anyio import to_thread

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.bills.errors import SubscriberNotFoundError, SubscriberNumberError
from kervan.bills.schemas import BillerListRequest, BillerResponse
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.schemas import Page, normalize_line
from kervan.common.text import fold_for_search, mask_name
from kervan.gateways.billers import Biller, OpenBill, SubscriberNumberKind

CATEGORY_KEYWORDS = {
    "electricity": "elektrik",
    "gas": "doğalgaz",
    "water": "su",
    "phone": "telefon cep mobile",
    "internet": "internet",
    "toll": "hgs otoyol köprü road",
    "social_security": "sgk sosyal güvenlik prim",
    "charity": "bağış zekat donation zakat",
}


@dataclass(frozen=True, slots=True)
class FoundSubscriber:
    biller: Biller
    number: str
    masked_holder_name: str
    bills: list[OpenBill]


async def list_billers(caller: Caller, request: BillerListRequest) -> Page[BillerResponse]:
    await caller.run_action(Capability.VIEW, lambda _transaction, _actor: None)
    billers = await to_thread.run_sync(caller.services.gateways.billers.list_billers)
    words = fold_for_search(request.search_text).split()
    return Page(
        items=[
            BillerResponse.model_validate(biller)
            for biller in billers
            if request.category in (None, biller.category) and _matches_words(biller, words)
        ]
    )


async def fetch_biller(caller: Caller, biller_id: str) -> Biller:
    """Returns the biller, after authorizing the caller and consuming their lookup rate limit."""
    await caller.run_action(Capability.PAY, _count_lookup)
    billers = await to_thread.run_sync(caller.services.gateways.billers.list_billers)
    biller = next((item for item in billers if item.id == biller_id), None)
    if biller is None:
        raise NotFoundError("Biller", biller_id)
    return biller


async def fetch_subscriber(caller: Caller, biller: Biller, typed_number: str) -> FoundSubscriber:
    number = normalize_subscriber_number(biller, typed_number)
    find_subscriber = caller.services.gateways.billers.find_subscriber
    subscriber = await to_thread.run_sync(find_subscriber, biller.id, number)
    if subscriber is None:
        raise SubscriberNotFoundError(
            f"biller_id={biller.id} has no such subscriber", field="subscriberNumber"
        )
    return FoundSubscriber(biller, number, mask_name(subscriber.holder_name), subscriber.bills)


def normalize_subscriber_number(biller: Biller, text: str) -> str:
    """Returns the digits of `text`, without separators or a phone's country or trunk prefix.

    Raises if the result does not match the biller's number format.
    """
    number_format = biller.subscriber_number_format
    if number_format is None:
        raise SubscriberNumberError(f"biller_id={biller.id} has no subscribers", field="billerId")
    number = re.sub(r"[ ()./\-]", "", normalize_line(text))
    if number_format.kind is SubscriberNumberKind.PHONE:
        number = re.sub(r"^(?:(?:\+|00)?90)?0?(?=[0-9]{10}$)", "", number)
    lengths = f"{number_format.min_length},{number_format.max_length}"
    if not re.fullmatch(f"[0-9]{{{lengths}}}", number):
        raise SubscriberNumberError(
            f"subscriber_number must match [0-9]{{{lengths}}}", field="subscriberNumber"
        )
    return number


def _matches_words(biller: Biller, words: list[str]) -> bool:
    text = fold_for_search(f"{biller.name} {biller.category} {CATEGORY_KEYWORDS[biller.category]}")
    return all(word in text for word in words)


def _count_lookup(transaction: Transaction, actor: Actor) -> None:
    limit = transaction.settings.bill_lookups_per_hour
    consume_rate_limit(transaction, "bill_lookup", actor.user_id, limit, timedelta(hours=1))
