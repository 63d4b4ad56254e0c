"""Links a transfer to the QR code that it pays, and ensures a single-use code is paid once."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency
from kervan.transfers import errors
from kervan.transfers.models import (
    WAITING_STATUSES,
    CodeClaim,
    ScannedTransferCode,
    Transfer,
    TransferStatus,
)
from kervan.transfers.schemas import NewTransferRequest

# A cancelled, rejected or returned transfer leaves its code payable.
PAYING_STATUSES = (*WAITING_STATUSES, TransferStatus.SENT)

# A draft without `qr_session_id` or `sale_reference` is matched to a code that was scanned within
# this period.
IMPLICIT_MATCH_PERIOD = timedelta(minutes=10)

SELECT_LATEST_SCAN = (
    select(ScannedTransferCode)
    .where(
        ScannedTransferCode.user_id == bindparam("user_id"),
        ScannedTransferCode.to_iban == bindparam("to_iban"),
    )
    .order_by(ScannedTransferCode.id.desc())
    .limit(1)
)
SELECT_SCAN_BY_SALE = SELECT_LATEST_SCAN.where(
    ScannedTransferCode.sale_reference == bindparam("sale_reference")
)
SELECT_RECENT_SINGLE_USE_SCAN = SELECT_LATEST_SCAN.where(
    ScannedTransferCode.payload_hash.is_not(None),
    ScannedTransferCode.amount == bindparam("amount"),
    ScannedTransferCode.created_at > bindparam("scan_cutoff"),
)
INSERT_CLAIM_ONCE = insert(CodeClaim).on_duplicate_key_update(id=CodeClaim.id)
SELECT_PAYING_TRANSFER = (
    select(Transfer)
    .join(CodeClaim, CodeClaim.transfer_id == Transfer.id)
    .where(CodeClaim.id == bindparam("payload_hash"), Transfer.status.in_(PAYING_STATUSES))
)


def find_scanned_code(
    transaction: Transaction, actor: Actor, request: NewTransferRequest
) -> ScannedTransferCode | None:
    """Returns the code that `request` pays, identified by `qr_session_id` or `sale_reference`.

    If both are absent, returns a recently scanned single-use code with the same IBAN and amount, or
    None.
    """
    if request.qr_session_id is not None:
        named_code = transaction.get_record(ScannedTransferCode, request.qr_session_id)
        if named_code.user_id != actor.user_id:
            raise NotFoundError("QrSession", request.qr_session_id)
        return named_code
    if not request.sale_reference:
        return _find_recent_unpaid_code(transaction, actor, request)
    code = transaction.fetch_one(
        SELECT_SCAN_BY_SALE,
        user_id=actor.user_id,
        to_iban=request.to_iban,
        sale_reference=request.sale_reference,
    )
    if code is None:
        raise errors.QrCodeMismatchError(
            "the user scanned no code with this sale_reference and to_iban", field="saleReference"
        )
    return code


def attach_code(transaction: Transaction, draft: Transfer, code: ScannedTransferCode) -> Transfer:
    if (draft.to_iban, draft.currency) != (code.to_iban, Currency.TRY):
        raise errors.QrCodeMismatchError(
            f"to_iban or currency does not match qr_session_id={code.id}", field="toIban"
        )
    if code.payload_hash is not None and code.amount not in (None, draft.amount):
        raise errors.QrCodeMismatchError(
            f"amount={draft.amount} differs from code_amount={code.amount}", field="amount"
        )
    _require_payable(transaction, code)
    return transaction.update_record(
        Transfer,
        draft,
        qr_session_id=code.id,
        sale_reference=code.sale_reference,
        invoice_reference=code.invoice_reference,
    )


def claim_code(transaction: Transaction, draft: Transfer) -> None:
    """Checks that the code of `draft` is payable and, if it is single-use, claims it.

    Call it while submitting `draft`. The lock on the claim serializes concurrent payments of one
    code.
    """
    if draft.qr_session_id is None:
        return
    code = transaction.get_record(ScannedTransferCode, draft.qr_session_id)
    if code.payload_hash is None:
        _require_payable(transaction, code)
        return
    transaction.execute(INSERT_CLAIM_ONCE, id=code.payload_hash, transfer_id=draft.id)
    claim = transaction.get_record(CodeClaim, code.payload_hash, lock=True)
    _require_payable(transaction, code)
    transaction.update_record(CodeClaim, claim, transfer_id=draft.id)


def require_unpaid_code(transaction: Transaction, payload_hash: str) -> None:
    if transaction.fetch_one(SELECT_PAYING_TRANSFER, payload_hash=payload_hash):
        raise errors.QrCodeUsedError(f"payload_hash={payload_hash} already has a transfer")


def _find_recent_unpaid_code(
    transaction: Transaction, actor: Actor, request: NewTransferRequest
) -> ScannedTransferCode | None:
    """Returns the latest matching scan, or None if it is paid or expired.

    Such a code must not block an ordinary transfer with the same IBAN and amount.
    """
    code = transaction.fetch_one(
        SELECT_RECENT_SINGLE_USE_SCAN,
        user_id=actor.user_id,
        to_iban=request.to_iban,
        amount=request.amount,
        scan_cutoff=transaction.now - IMPLICIT_MATCH_PERIOD,
    )
    if code is None or _is_expired(transaction, code):
        return None
    is_paid = transaction.fetch_one(SELECT_PAYING_TRANSFER, payload_hash=code.payload_hash)
    return None if is_paid else code


def _is_expired(transaction: Transaction, code: ScannedTransferCode) -> bool:
    return code.expires_at is not None and code.expires_at <= transaction.now


def _require_payable(transaction: Transaction, code: ScannedTransferCode) -> None:
    if _is_expired(transaction, code):
        raise errors.QrCodeExpiredError(f"qr_session_id={code.id} expired at {code.expires_at}")
    if code.payload_hash is not None:
        require_unpaid_code(transaction, code.payload_hash)
