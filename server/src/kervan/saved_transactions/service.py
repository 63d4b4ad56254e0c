from collections.abc import Sequence

from pydantic import TypeAdapter
from sqlalchemy import bindparam, delete, select

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.auth.policy import (
    AccountAccess,
    get_account_access,
    get_payment_access,
    list_account_access,
)
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.ledger.accounts import require_open_account
from kervan.ledger.models import AccountStatus
from kervan.loans.queries import get_own_loan
from kervan.saved_transactions.errors import SavedNameTakenError, TooManySavedTransactionsError
from kervan.saved_transactions.models import SavedKind, SavedTransaction
from kervan.saved_transactions.schemas import (
    SavedAvailability,
    SavedTransactionList,
    SavedTransactionRequest,
    SavedTransactionResponse,
)

REQUEST_ADAPTER: TypeAdapter[SavedTransactionRequest] = TypeAdapter(SavedTransactionRequest)
RESPONSE_ADAPTER: TypeAdapter[SavedTransactionResponse] = TypeAdapter(SavedTransactionResponse)
SELECT_SAVED = (
    select(SavedTransaction)
    .where(SavedTransaction.user_id == bindparam("user_id"))
    .order_by(SavedTransaction.id)
)


def list_saved_transactions(transaction: Transaction, actor: Actor) -> SavedTransactionList:
    records = transaction.fetch_all(SELECT_SAVED, user_id=actor.user_id)
    accesses = _get_access_by_account_id(transaction, actor)
    return SavedTransactionList(
        items=[_build_saved_response(record, accesses) for record in records]
    )


def save_transaction(
    transaction: Transaction, actor: Actor, request: SavedTransactionRequest
) -> SavedTransactionResponse:
    """Save `request`, or return the existing record that has the same name and payload."""
    source_id, *other_account_ids = request.list_account_ids()
    get_payment_access(transaction, actor, source_id)
    for account_id in other_account_ids:
        require_open_account(get_account_access(transaction, actor, account_id).account)
    if request.kind is SavedKind.LOAN_REPAY:
        get_own_loan(transaction, actor, request.payload.loan_id)

    payload = request.payload.model_dump(mode="json")
    records = _lock_saved_transactions(transaction, actor)
    record = next(
        (item for item in records if (item.name, item.payload) == (request.name, payload)), None
    )
    if record is None:
        _require_unused_name(records, request.name)
        if len(records) >= transaction.settings.max_saved_transaction_count:
            raise TooManySavedTransactionsError(f"the user already has count={len(records)}")
        record = transaction.insert_record(
            SavedTransaction(
                user_id=actor.user_id,
                name=request.name,
                kind=request.kind,
                payload=payload,
                created_at=transaction.now,
            )
        )
    return _build_saved_response(record, _get_access_by_account_id(transaction, actor))


def rename_saved_transaction(
    transaction: Transaction, actor: Actor, saved_id: str, name: str
) -> SavedTransactionResponse:
    records = {item.id: item for item in _lock_saved_transactions(transaction, actor)}
    record = records.pop(saved_id, None)
    if record is None:
        raise NotFoundError("SavedTransaction", saved_id)
    _require_unused_name(list(records.values()), name)
    renamed = transaction.update_record(SavedTransaction, record, name=name)
    return _build_saved_response(renamed, _get_access_by_account_id(transaction, actor))


def delete_saved_transaction(transaction: Transaction, actor: Actor, saved_id: str) -> None:
    statement = delete(SavedTransaction).where(
        SavedTransaction.id == saved_id, SavedTransaction.user_id == actor.user_id
    )
    if transaction.execute(statement).rowcount == 0:
        raise NotFoundError("SavedTransaction", saved_id)


def _lock_saved_transactions(transaction: Transaction, actor: Actor) -> Sequence[SavedTransaction]:
    """Return the user's saved transactions under a lock on the user's row.

    The user's row is locked because there may be no SavedTransaction row to lock.
    """
    transaction.get_record(User, actor.user_id, lock=True)
    return transaction.fetch_all(SELECT_SAVED, user_id=actor.user_id)


def _require_unused_name(records: Sequence[SavedTransaction], name: str) -> None:
    if any(record.name == name for record in records):
        raise SavedNameTakenError("another saved transaction has this name", field="name")


def _get_access_by_account_id(transaction: Transaction, actor: Actor) -> dict[str, AccountAccess]:
    return {access.account.id: access for access in list_account_access(transaction, actor)}


def _build_saved_response(
    record: SavedTransaction, accesses: dict[str, AccountAccess]
) -> SavedTransactionResponse:
    request = REQUEST_ADAPTER.validate_python(record, from_attributes=True)
    source, *others = [accesses.get(account_id) for account_id in request.list_account_ids()]
    return RESPONSE_ADAPTER.validate_python(
        {
            **request.model_dump(),
            "id": record.id,
            "user_id": record.user_id,
            "availability": _get_availability(source, others),
            "currency": source.account.currency if source else None,
            "to_currency": others[0].account.currency if others and others[0] else None,
        }
    )


def _get_availability(
    source: AccountAccess | None, others: list[AccountAccess | None]
) -> SavedAvailability:
    if any(item and item.account.status is AccountStatus.CLOSED for item in [source, *others]):
        return SavedAvailability.ACCOUNT_CLOSED
    if source is None or not source.can_initiate or None in others:
        return SavedAvailability.NO_PERMISSION
    return SavedAvailability.AVAILABLE
