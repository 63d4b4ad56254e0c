"""Resolves and registers Kolay Adres entries in the core service's directory."""

from typing import TypeVar

from anyio import to_thread

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability, get_payment_access, list_account_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.identifiers import mask_phone
from kervan.common.money import Currency
from kervan.common.text import mask_name
from kervan.gateways.payments import EasyAddressEntry
from kervan.ledger.models import Account, AccountStatus
from kervan.transfers import errors
from kervan.transfers.account_closing import enqueue_easy_address_move
from kervan.transfers.banks import get_bank_name
from kervan.transfers.easy_address_holders import has_same_holder, store_holder
from kervan.transfers.holder_names import count_name_lookup
from kervan.transfers.schemas import (
    EasyAddressRegistrationResponse,
    PaymentParties,
    RecipientResponse,
)

RequestT = TypeVar("RequestT", bound=PaymentParties)


async def look_up_address(caller: Caller, address: str) -> RecipientResponse:
    await caller.run_action(Capability.PAY, count_name_lookup)
    services = caller.services
    entry = await to_thread.run_sync(services.gateways.payments.resolve_easy_address, address)
    if entry is None:
        raise errors.EasyAddressNotFoundError("easy_address has no entry", field="easyAddress")
    await services.run_in_transaction(store_holder, entry)
    return RecipientResponse(
        iban=entry.iban,
        name=mask_name(entry.holder_name),
        bank_name=get_bank_name(services.settings, entry.iban),
        currency=Currency.TRY,
        easy_address=address,
    )


async def resolve_recipient(caller: Caller, request: RequestT) -> RequestT:
    """Returns `request` with the current IBAN and masked holder name of its Kolay Adres."""
    if request.easy_address is None:
        return request
    await caller.run_action(Capability.PAY, get_payment_access, request.from_account_id)
    resolve_address = caller.services.gateways.payments.resolve_easy_address
    entry = await to_thread.run_sync(resolve_address, request.easy_address)
    entry = await caller.run_action(Capability.PAY, _require_same_holder, entry, request.to_iban)
    return request.model_copy(
        update={"to_iban": entry.iban, "to_name": mask_name(entry.holder_name)}
    )


async def get_registration(caller: Caller) -> EasyAddressRegistrationResponse:
    phone, account_ids = await caller.run_action(Capability.PAY, _get_phone_and_account_ids)
    entry = await to_thread.run_sync(caller.services.gateways.payments.resolve_easy_address, phone)
    account_id = account_ids.get(entry.iban) if entry else None
    return EasyAddressRegistrationResponse(
        masked_phone=mask_phone(phone),
        account_id=account_id,
        is_registered_elsewhere=entry is not None and account_id is None,
    )


async def register_phone(caller: Caller, account_id: str) -> EasyAddressRegistrationResponse:
    entry = await caller.run_action(Capability.PAY, _build_entry, account_id)
    gateway = caller.services.gateways.payments
    result = await to_thread.run_sync(gateway.register_easy_address, entry)
    if result.status == "taken":
        raise errors.EasyAddressTakenError("the phone is registered at another bank")
    await caller.run_action(Capability.PAY, _record_registration, account_id)
    return EasyAddressRegistrationResponse(
        masked_phone=mask_phone(entry.address), account_id=account_id, is_registered_elsewhere=False
    )


async def unregister_phone(caller: Caller) -> None:
    phone = await caller.run_action(Capability.PAY, lambda _, actor: _get_own_phone(actor))
    await to_thread.run_sync(caller.services.gateways.payments.delete_easy_address, phone)
    await caller.run_action(Capability.PAY, _record_deletion)


def _require_same_holder(
    transaction: Transaction, actor: Actor, entry: EasyAddressEntry | None, previous_iban: str
) -> EasyAddressEntry:
    """Returns `entry`, or raises if it is missing or its holder is not that of `previous_iban`.

    Either error reveals information about the address, so it counts against the lookup rate limit.
    """
    if entry is not None and has_same_holder(transaction, entry, previous_iban):
        store_holder(transaction, entry)
        return entry
    count_name_lookup(transaction, actor)
    if entry is None:
        raise errors.EasyAddressNotFoundError("easy_address has no entry", field="easyAddress")
    raise errors.EasyAddressHolderChangedError(
        "the holder of easy_address is not the holder of to_iban", field="easyAddress"
    )


def _record_registration(transaction: Transaction, actor: Actor, account_id: str) -> None:
    record_user_action(transaction, actor, "easy_address.registered", account_id)
    # The account may have been closed during the gateway call.
    account = transaction.get_record(Account, account_id, lock=True)
    if account.status is AccountStatus.CLOSED:
        enqueue_easy_address_move(transaction, account)


def _record_deletion(transaction: Transaction, actor: Actor) -> None:
    record_user_action(transaction, actor, "easy_address.deleted", None)


def _get_own_phone(actor: Actor) -> str:
    """Returns the phone number that sign-in verified.

    Raises for a company user, whose phone number does not belong to the company.
    """
    if actor.is_corporate:
        raise ForbiddenError("only an individual can register a Kolay Adres")
    return actor.phone


def _get_phone_and_account_ids(
    transaction: Transaction, actor: Actor
) -> tuple[str, dict[str, str]]:
    """Returns the actor's phone number and a mapping from IBAN to account id."""
    phone = _get_own_phone(actor)
    accounts = [access.account for access in list_account_access(transaction, actor)]
    return phone, {account.iban: account.id for account in accounts}


def _build_entry(transaction: Transaction, actor: Actor, account_id: str) -> EasyAddressEntry:
    phone = _get_own_phone(actor)
    account = get_payment_access(transaction, actor, account_id).account
    if account.currency is not Currency.TRY:
        raise errors.InterbankCurrencyError(
            f"account_id={account_id} has currency={account.currency}", field="accountId"
        )
    return EasyAddressEntry(address=phone, iban=account.iban, holder_name=actor.customer_name)
