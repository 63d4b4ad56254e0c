"""Looks up subscriber numbers, and saves, renames and deletes subscriptions."""

from collections.abc import Sequence

from sqlalchemy import delete, func, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.models import Customer
from kervan.auth.policy import AccountAccess, Capability, has_capability, list_account_access
from kervan.bills.billers import FoundSubscriber
from kervan.bills.checks import build_bill, record_check, store_open_bills
from kervan.bills.errors import SubscriptionLimitError
from kervan.bills.models import Bill, BillInstruction, BillSubscription
from kervan.bills.open_bills import (
    build_bill_response,
    fetch_bills,
    fetch_instructions,
    load_bill_states,
)
from kervan.bills.schemas import (
    BillerResponse,
    BillInstructionResponse,
    BillSubscriptionResponse,
    SubscriberResponse,
)
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.schemas import Page
from kervan.gateways.billers import BillerKind


def record_lookup(
    transaction: Transaction, actor: Actor, subscriber: FoundSubscriber
) -> SubscriberResponse:
    """Builds the lookup response. If the number is a subscription, also stores its open bills."""
    saved = _find_subscription(transaction, actor, subscriber)
    if saved is None:
        unsaved = _build_subscription(transaction, actor, subscriber, subscriber.biller.name)
        states = load_bill_states(
            transaction, [build_bill(unsaved, item) for item in subscriber.bills], {}
        )
        bills = [build_bill_response(state) for state in states]
    else:
        if saved.kind is BillerKind.BILL:
            record_check(transaction, saved.id, subscriber.bills)
        bills = build_subscription_response(transaction, actor, saved).bills
    return SubscriberResponse(
        biller=BillerResponse.model_validate(subscriber.biller),
        subscriber_number=subscriber.number,
        masked_holder_name=subscriber.masked_holder_name,
        bills=bills,
        subscription_id=saved.id if saved else None,
    )


def save_subscription(
    transaction: Transaction, actor: Actor, subscriber: FoundSubscriber, name: str
) -> BillSubscriptionResponse:
    """Saves the number, or renames it if it is already saved. Idempotent."""
    # The lock serializes concurrent requests for the duplicate check and the count limit.
    transaction.get_record(Customer, actor.customer_id, lock=True)
    if saved := _find_subscription(transaction, actor, subscriber):
        return rename_subscription(transaction, actor, saved.id, name)
    _require_below_subscription_limit(transaction, actor)
    subscription = transaction.insert_record(
        _build_subscription(transaction, actor, subscriber, name)
    )
    if subscription.kind is BillerKind.BILL:
        store_open_bills(transaction, subscription, subscriber.bills)
    record_subscription_action(transaction, actor, "saved", subscription)
    return build_subscription_response(transaction, actor, subscription)


def rename_subscription(
    transaction: Transaction, actor: Actor, subscription_id: str, name: str
) -> BillSubscriptionResponse:
    subscription = lock_managed_subscription(transaction, actor, subscription_id)
    renamed = transaction.update_record(BillSubscription, subscription, name=name)
    return build_subscription_response(transaction, actor, renamed)


def remove_subscription(transaction: Transaction, actor: Actor, subscription_id: str) -> None:
    """Deletes the subscription with its instruction and bills, but not its payments."""
    subscription = lock_managed_subscription(transaction, actor, subscription_id)
    transaction.execute(delete(BillInstruction).where(BillInstruction.id == subscription_id))
    transaction.execute(delete(Bill).where(Bill.subscription_id == subscription_id))
    transaction.execute(delete(BillSubscription).where(BillSubscription.id == subscription_id))
    record_subscription_action(transaction, actor, "removed", subscription)


def list_subscriptions(transaction: Transaction, actor: Actor) -> Page[BillSubscriptionResponse]:
    return Page(items=_build_responses(transaction, actor, fetch_subscriptions(transaction, actor)))


def get_subscription(
    transaction: Transaction, actor: Actor, subscription_id: str
) -> BillSubscriptionResponse:
    subscription = get_own_subscription(transaction, actor, subscription_id)
    return build_subscription_response(transaction, actor, subscription)


def fetch_subscriptions(transaction: Transaction, actor: Actor) -> Sequence[BillSubscription]:
    statement = select(BillSubscription).where(BillSubscription.customer_id == actor.customer_id)
    return sorted(transaction.fetch_all(statement), key=lambda subscription: subscription.id)


def get_own_subscription(
    transaction: Transaction, actor: Actor, subscription_id: str, *, lock: bool = False
) -> BillSubscription:
    subscription = transaction.get_record(BillSubscription, subscription_id, lock=lock)
    if subscription.customer_id != actor.customer_id:
        raise NotFoundError("BillSubscription", subscription_id)
    return subscription


def lock_managed_subscription(
    transaction: Transaction, actor: Actor, subscription_id: str
) -> BillSubscription:
    subscription = get_own_subscription(transaction, actor, subscription_id, lock=True)
    instruction = fetch_instructions(transaction, [subscription_id]).get(subscription_id)
    if not _can_manage_subscription(
        actor, instruction, _get_access_by_account_id(transaction, actor)
    ):
        raise ForbiddenError(
            f"user_id={actor.user_id} cannot manage subscription_id={subscription_id}"
        )
    return subscription


def build_subscription_response(
    transaction: Transaction, actor: Actor, subscription: BillSubscription
) -> BillSubscriptionResponse:
    return _build_responses(transaction, actor, [subscription])[0]


def record_subscription_action(
    transaction: Transaction,
    actor: Actor,
    action: str,
    subscription: BillSubscription,
    **details: str,
) -> None:
    record_user_action(
        transaction,
        actor,
        f"bill_subscription.{action}",
        subscription.id,
        counterparty=subscription.biller_name,
        **details,
    )


def _build_responses(
    transaction: Transaction, actor: Actor, subscriptions: Sequence[BillSubscription]
) -> list[BillSubscriptionResponse]:
    subscription_ids = [subscription.id for subscription in subscriptions]
    instructions = fetch_instructions(transaction, subscription_ids)
    states = load_bill_states(transaction, fetch_bills(transaction, subscription_ids), instructions)
    accesses = _get_access_by_account_id(transaction, actor)

    def build_instruction_response(instruction: BillInstruction) -> BillInstructionResponse:
        account_id = instruction.account_id if instruction.account_id in accesses else None
        return BillInstructionResponse(account_id=account_id, cap=instruction.cap)

    def build_response(subscription: BillSubscription) -> BillSubscriptionResponse:
        instruction = instructions.get(subscription.id)
        return BillSubscriptionResponse(
            id=subscription.id,
            name=subscription.name,
            biller_id=subscription.biller_id,
            biller_name=subscription.biller_name,
            category=subscription.category,
            kind=subscription.kind,
            subscriber_number=subscription.subscriber_number,
            masked_holder_name=subscription.masked_holder_name,
            bills=[
                build_bill_response(state)
                for state in states
                if state.bill.subscription_id == subscription.id
            ],
            automatic_payment=build_instruction_response(instruction) if instruction else None,
            can_manage=_can_manage_subscription(actor, instruction, accesses),
        )

    return [build_response(subscription) for subscription in subscriptions]


def _can_manage_subscription(
    actor: Actor, instruction: BillInstruction | None, accesses: dict[str, AccountAccess]
) -> bool:
    if instruction is None:
        return has_capability(actor, Capability.PAY)
    access = accesses.get(instruction.account_id)
    return access is not None and (access.can_initiate or access.can_approve)


def _get_access_by_account_id(transaction: Transaction, actor: Actor) -> dict[str, AccountAccess]:
    return {access.account.id: access for access in list_account_access(transaction, actor)}


def _find_subscription(
    transaction: Transaction, actor: Actor, subscriber: FoundSubscriber
) -> BillSubscription | None:
    return transaction.fetch_one(
        select(BillSubscription).where(
            BillSubscription.customer_id == actor.customer_id,
            BillSubscription.biller_id == subscriber.biller.id,
            BillSubscription.subscriber_number == subscriber.number,
        )
    )


def _build_subscription(
    transaction: Transaction, actor: Actor, subscriber: FoundSubscriber, name: str
) -> BillSubscription:
    return BillSubscription(
        customer_id=actor.customer_id,
        name=name,
        biller_id=subscriber.biller.id,
        biller_name=subscriber.biller.name,
        category=subscriber.biller.category,
        kind=subscriber.biller.kind,
        subscriber_number=subscriber.number,
        masked_holder_name=subscriber.masked_holder_name,
        created_at=transaction.now,
    )


def _require_below_subscription_limit(transaction: Transaction, actor: Actor) -> None:
    limit = transaction.settings.max_bill_subscriptions
    statement = select(func.count()).where(BillSubscription.customer_id == actor.customer_id)
    if transaction.execute(statement).scalar_one() >= limit:
        raise SubscriptionLimitError(
            f"customer_id={actor.customer_id} has limit={limit} subscriptions",
            values={"maxCount": str(limit)},
        )
