"""Builds the person-to-person code that others scan to pay into an account."""

from decimal import Decimal

from kervan.accounts.service import can_take_payments
from kervan.auth.actor import Actor
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import get_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import get_bank_code
from kervan.common.money import Currency
from kervan.qr.intents import encode_amount
from kervan.qr.karekod import encode_code, encode_fields
from kervan.qr.schemas import ReceiveCodeQuery, ReceiveCodeResponse

FORMAT_VERSION = "10"
STATIC_CODE = "11"
PERSON_TO_PERSON_FLOW = "03"
# TR Karekod's limit for tag 61.07.
MAX_NAME_LENGTH = 26


def create_receive_code(
    transaction: Transaction, actor: Actor, query: ReceiveCodeQuery
) -> ReceiveCodeResponse:
    account = get_account_access(transaction, actor, query.account_id).account
    if account.currency is not Currency.TRY or not can_take_payments(account):
        raise AccountNotUsableError(f"account_id={account.id} cannot receive a TRY transfer")
    return ReceiveCodeResponse(
        payload=encode_person_code(account.iban, actor.customer_name, query.amount),
        name=actor.customer_name,
        iban=account.iban,
        amount=query.amount,
    )


def encode_person_code(iban: str, name: str, amount: Decimal | None) -> str:
    recipient = {"01": iban, "07": name[:MAX_NAME_LENGTH], "10": PERSON_TO_PERSON_FLOW}
    return encode_code(
        {
            "75": FORMAT_VERSION,
            "01": STATIC_CODE,
            "02": get_bank_code(iban)[-4:],
            "54": encode_amount(amount),
            "61": encode_fields(recipient),
        }
    )
