"""Lists saved and recent recipients, and looks up the holder of an IBAN."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from kervan.accounts.service import can_take_payments, find_account_by_iban
from kervan.auth.actor import Actor
from kervan.auth.models import Customer, User
from kervan.auth.policy import list_account_access
from kervan.common.database.paging import force_index
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.common.text import fold_for_search, mask_name
from kervan.ledger.corrections import fetch_corrected_subject_ids
from kervan.transfers.banks import get_bank_name, is_own_bank
from kervan.transfers.errors import TooManyRecipientsError
from kervan.transfers.holder_names import count_name_lookup
from kervan.transfers.models import RecipientEntry, Transfer, TransferStatus
from kervan.transfers.schemas import IbanLookupResponse, KeptRecipientRequest, RecipientResponse

RECENT_TRANSFER_WINDOW_SIZE = 200
MAX_RECENT_COUNT = 20
MAX_KEPT_COUNT = 200

SELECT_RECENT_TRANSFERS = (
    force_index(select(Transfer), Transfer, "ix_transfers_customer_id")
    .where(
        Transfer.customer_id == bindparam("customer_id"),
        Transfer.from_account_id.in_(bindparam("account_ids", expanding=True)),
        Transfer.status.in_([TransferStatus.SENT, TransferStatus.QUEUED]),
        Transfer.id.not_in(bindparam("corrected_ids", expanding=True)),
        ~Transfer.is_own_account,
        ~Transfer.is_payroll,
    )
    .order_by(Transfer.id.desc())
    .limit(RECENT_TRANSFER_WINDOW_SIZE)
)
SELECT_ENTRIES = select(RecipientEntry).where(RecipientEntry.user_id == bindparam("user_id"))


def list_recipients(transaction: Transaction, actor: Actor) -> Page[RecipientResponse]:
    """Returns the saved recipients sorted by name, then the recent ones, newest first."""
    entries = transaction.fetch_all(SELECT_ENTRIES, user_id=actor.user_id)
    kept = [_build_kept_response(transaction, item) for item in entries if item.removed_at is None]
    kept.sort(key=lambda recipient: fold_for_search(recipient.label or recipient.name))
    return Page[RecipientResponse](
        items=kept + _list_recent_recipients(transaction, actor, entries)
    )


def keep_recipient(
    transaction: Transaction, actor: Actor, request: KeptRecipientRequest
) -> RecipientResponse:
    """Saves a recipient, replacing any entry for the same IBAN.

    The name is not checked against the holder until a transfer is drafted.
    """
    entries = _lock_entries(transaction, actor)
    entry = entries.pop(request.iban, None)
    if sum(item.removed_at is None for item in entries.values()) >= MAX_KEPT_COUNT:
        raise TooManyRecipientsError(
            f"user_id={actor.user_id} has max_count={MAX_KEPT_COUNT} recipients"
        )
    if entry is None:
        entry = transaction.insert_record(RecipientEntry(user_id=actor.user_id, **dict(request)))
    else:
        entry = transaction.update_record(RecipientEntry, entry, **dict(request), removed_at=None)
    return _build_kept_response(transaction, entry)


def remove_recipient(transaction: Transaction, actor: Actor, iban: str) -> None:
    """Hides a saved or recent recipient until the next transfer to it. Idempotent."""
    entries = _lock_entries(transaction, actor)
    if entry := entries.get(iban):
        transaction.update_record(RecipientEntry, entry, label=None, removed_at=transaction.now)
        return
    for recipient in _list_recent_recipients(transaction, actor, list(entries.values())):
        if recipient.iban == iban:
            values = dict(KeptRecipientRequest.model_validate(recipient))
            transaction.insert_record(
                RecipientEntry(user_id=actor.user_id, **values, removed_at=transaction.now)
            )


def look_up_iban(transaction: Transaction, actor: Actor, iban: str) -> IbanLookupResponse:
    """Returns the bank name and, for a payable Kervan IBAN, the masked holder name.

    An unknown Kervan IBAN is not an error, because an error would roll back the lookup counter.
    """
    bank_name = get_bank_name(transaction.settings, iban)
    if not is_own_bank(transaction.settings, iban):
        return IbanLookupResponse(bank_name=bank_name, is_own_bank=False, masked_name=None)
    count_name_lookup(transaction, actor)
    account = find_account_by_iban(transaction, iban)
    masked_name = None
    if account is not None and can_take_payments(account):
        masked_name = mask_name(transaction.get_record(Customer, account.customer_id).name)
    return IbanLookupResponse(bank_name=bank_name, is_own_bank=True, masked_name=masked_name)


def _list_recent_recipients(
    transaction: Transaction, actor: Actor, entries: Sequence[RecipientEntry]
) -> list[RecipientResponse]:
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    transfers = transaction.fetch_all(
        SELECT_RECENT_TRANSFERS,
        customer_id=actor.customer_id,
        account_ids=account_ids,
        corrected_ids=fetch_corrected_subject_ids(transaction, account_ids),
    )
    entries_by_iban = {entry.iban: entry for entry in entries}
    latest_transfers: dict[str, Transfer] = {}
    for transfer in transfers:
        entry = entries_by_iban.get(transfer.to_iban)
        if entry is None or (entry.removed_at and entry.removed_at < transfer.created_at):
            latest_transfers.setdefault(transfer.to_iban, transfer)
    return [
        RecipientResponse(
            iban=transfer.to_iban,
            name=transfer.to_name,
            bank_name=get_bank_name(transaction.settings, transfer.to_iban),
            currency=transfer.currency,
            easy_address=transfer.easy_address,
        )
        for transfer in list(latest_transfers.values())[:MAX_RECENT_COUNT]
    ]


def _lock_entries(transaction: Transaction, actor: Actor) -> dict[str, RecipientEntry]:
    """Returns the user's entries keyed by IBAN.

    It locks the user's row, because there may be no entry to lock.
    """
    transaction.get_record(User, actor.user_id, lock=True)
    entries = transaction.fetch_all(SELECT_ENTRIES, user_id=actor.user_id)
    return {entry.iban: entry for entry in entries}


def _build_kept_response(transaction: Transaction, entry: RecipientEntry) -> RecipientResponse:
    return RecipientResponse(
        **dict(KeptRecipientRequest.model_validate(entry)),
        bank_name=get_bank_name(transaction.settings, entry.iban),
        is_kept=True,
    )
