from sqlalchemy import select

from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.outbox import Queue, Topic
from kervan.common.services import Services
from kervan.ledger.models import Account

DELETE_EASY_ADDRESS_TOPIC = Topic("profile.delete_easy_address", Queue.PAYMENTS)


def delete_easy_address(services: Services, payload: JsonObject) -> None:
    """Delete the Kolay Adres of a customer's former number, which the operator may reassign."""
    entry = services.gateways.payments.resolve_easy_address(payload["phone"])
    if entry is None:
        return
    statement = select(Account).where(
        Account.iban == entry.iban, Account.customer_id == payload["customer_id"]
    )
    if services.run_in_transaction_sync(Transaction.fetch_one, statement):
        services.gateways.payments.delete_easy_address(payload["phone"])


OUTBOX_HANDLERS = {DELETE_EASY_ADDRESS_TOPIC: delete_easy_address}
