"""Moves a customer's Kolay Adres to another account when the registered account is closed."""

from sqlalchemy import select

from kervan.accounts.service import can_take_payments, list_open_accounts
from kervan.auth.models import Customer, CustomerKind, User
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import Queue, Topic, enqueue_message
from kervan.common.money import Currency
from kervan.common.services import Services
from kervan.ledger.models import Account
from kervan.transfers.notices import notify_easy_address_moved

MOVE_EASY_ADDRESS_TOPIC = Topic("easy_address.move", Queue.BATCH_PAYMENTS)


def enqueue_easy_address_move(
    transaction: Transaction, account: Account, _replacement: Account | None = None
) -> None:
    """Enqueues MOVE_EASY_ADDRESS_TOPIC if `account` belongs to an individual.

    The address directory is in the core service, so the worker checks whether `account` is the
    registered one.
    """
    if transaction.get_record(Customer, account.customer_id).kind is CustomerKind.INDIVIDUAL:
        enqueue_message(transaction, MOVE_EASY_ADDRESS_TOPIC, account_id=account.id)


def move_easy_address(services: Services, payload: JsonObject) -> None:
    """Re-registers the address to the customer's oldest open TRY account.

    The account is selected when the job runs, because the replacement named at closing may have
    been closed since.
    """
    user, closed, replacement = services.run_in_transaction_sync(
        _load_user_and_accounts, payload["account_id"]
    )
    gateway = services.gateways.payments
    entry = gateway.resolve_easy_address(user.phone)
    if entry is None or entry.iban != closed.iban or replacement.id == closed.id:
        return
    result = gateway.register_easy_address(entry.model_copy(update={"iban": replacement.iban}))
    if result.status == "registered":
        services.run_in_transaction_sync(notify_easy_address_moved, closed, replacement)


def _load_user_and_accounts(
    transaction: Transaction, account_id: str
) -> tuple[User, Account, Account]:
    closed = transaction.get_record(Account, account_id)
    [user] = transaction.fetch_all(select(User).where(User.customer_id == closed.customer_id))
    accounts = list_open_accounts(transaction, closed.customer_id)
    candidates = [
        item for item in accounts if item.currency is Currency.TRY and can_take_payments(item)
    ]
    return user, closed, min(candidates, key=lambda account: account.id)
