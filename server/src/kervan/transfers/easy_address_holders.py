"""Checks whether a Kolay Adres still belongs to the same holder after its IBAN has changed."""

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.accounts.service import find_account_by_iban
from kervan.auth.models import Customer
from kervan.common.crypto import hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.gateways.payments import EasyAddressEntry
from kervan.transfers.models import IbanHolder
from kervan.transfers.name_matching import split_name

SELECT_HOLDER = select(IbanHolder).where(IbanHolder.id == bindparam("iban"))


def store_holder(transaction: Transaction, entry: EasyAddressEntry) -> None:
    name_hash = _hash_name(transaction, entry.holder_name)
    statement = insert(IbanHolder).values(id=entry.iban, name_hash=name_hash)
    transaction.execute(statement.on_duplicate_key_update(name_hash=name_hash))


def has_same_holder(transaction: Transaction, entry: EasyAddressEntry, previous_iban: str) -> bool:
    """Returns whether `entry.iban` and `previous_iban` have the same holder.

    Returns False if no name hash is stored for another bank's `previous_iban`, because different
    holders can have the same masked name.
    """
    if entry.iban == previous_iban:
        return True
    name_hash = _hash_name(transaction, entry.holder_name)
    previous_account = find_account_by_iban(transaction, previous_iban)
    if previous_account is None:
        holder = transaction.fetch_one(SELECT_HOLDER, iban=previous_iban)
        return holder is not None and holder.name_hash == name_hash
    if account := find_account_by_iban(transaction, entry.iban):
        return account.customer_id == previous_account.customer_id
    previous_name = transaction.get_record(Customer, previous_account.customer_id).name
    return _hash_name(transaction, previous_name) == name_hash


def _hash_name(transaction: Transaction, name: str) -> str:
    return hash_with_key(transaction.settings, "holder_name", "".join(split_name(name)))
