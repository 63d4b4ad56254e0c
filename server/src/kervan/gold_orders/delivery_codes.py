"""The code that the customer presents at delivery. It is derived from the order and not stored."""

import hmac
from datetime import timedelta

from kervan.common.crypto import hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.settings import Settings
from kervan.gold_orders.errors import DeliveryCodeInvalidError
from kervan.gold_orders.models import GoldOrder

DIGIT_COUNT = 6
ATTEMPT_PERIOD = timedelta(hours=1)


def derive_delivery_code(settings: Settings, order: GoldOrder) -> str:
    digest = hash_with_key(settings, "gold_delivery_code", order.id)
    return f"{int(digest, 16) % 10**DIGIT_COUNT:0{DIGIT_COUNT}}"


def verify_delivery_code(transaction: Transaction, order: GoldOrder, delivery_code: str) -> None:
    """Raise if `delivery_code` is wrong.

    Call it before any other write, because a wrong code commits the transaction to count the
    attempt.
    """
    settings = transaction.settings
    attempt_limit = settings.max_delivery_code_attempt_count
    consume_rate_limit(transaction, "gold_delivery", order.id, attempt_limit, ATTEMPT_PERIOD)
    if not hmac.compare_digest(derive_delivery_code(settings, order), delivery_code):
        raise DeliveryCodeInvalidError(f"delivery_code of order_id={order.id} is wrong")
