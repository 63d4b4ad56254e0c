"""Builds subscriptions, bills and payments for the seed, the /dev routes and the tests."""

from datetime import date
from decimal import Decimal

from sqlalchemy import select

from dev.gateways.billers import DEFAULT_HOLDER_NAME, BillerStandIn, get_biller
from dev.services import DevServices
from kervan.auth.actor import load_actor
from kervan.bills.billers import FoundSubscriber
from kervan.bills.checks import check_subscription
from kervan.bills.instructions import save_instruction
from kervan.bills.models import BillSubscription
from kervan.bills.schemas import BillInstructionRequest
from kervan.bills.subscriptions import save_subscription
from kervan.common.database.transaction import Transaction
from kervan.common.text import mask_name
from kervan.gateways.billers import OpenBill


def get_stand_in(services: DevServices) -> BillerStandIn:
    return BillerStandIn(services.store, services.clock)


def create_subscription(
    services: DevServices,
    user_id: str,
    biller_id: str,
    subscriber_number: str,
    name: str,
    instruction: BillInstructionRequest | None = None,
    holder_name: str = DEFAULT_HOLDER_NAME,
) -> BillSubscription:
    """Creates a subscriber without bills at the biller stand-in, and a subscription to it."""
    get_stand_in(services).update_subscriber(biller_id, subscriber_number, holderName=holder_name)
    subscriber = FoundSubscriber(
        get_biller(biller_id), subscriber_number, mask_name(holder_name), []
    )

    def insert_rows(transaction: Transaction) -> BillSubscription:
        actor = load_actor(transaction, user_id)
        subscription_id = save_subscription(transaction, actor, subscriber, name).id
        subscription = transaction.get_record(BillSubscription, subscription_id)
        if instruction is not None:
            save_instruction(transaction, actor, subscription, instruction)
        return subscription

    return services.run_in_transaction_sync(insert_rows)


def issue_bill(
    services: DevServices, biller_id: str, subscriber_number: str, amount: Decimal, due_date: date
) -> OpenBill:
    """Issues a bill at the biller stand-in and runs the daily subscription check immediately."""
    bill = get_stand_in(services).issue_bill(biller_id, subscriber_number, amount, due_date)
    check_subscriptions(services, biller_id, subscriber_number)
    return bill


def check_subscriptions(services: DevServices, biller_id: str, subscriber_number: str) -> None:
    statement = select(BillSubscription).where(
        BillSubscription.biller_id == biller_id,
        BillSubscription.subscriber_number == subscriber_number,
    )
    for subscription in services.run_in_transaction_sync(Transaction.fetch_all, statement):
        check_subscription(services, subscription)
