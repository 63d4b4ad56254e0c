"""Withdraws a transfer whose money has not left yet."""

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess, Capability, get_account_access, has_capability
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.ledger.holds import release_hold
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.transfers.errors import TransferNotCancellableError
from kervan.transfers.execution import release_transfer_limit
from kervan.transfers.models import Transfer, TransferStatus
from kervan.transfers.schemas import TransferResponse
from kervan.transfers.service import describe_transfer, record_transfer_action


def may_cancel_transfer(actor: Actor, access: AccountAccess, transfer: Transfer) -> bool:
    """An approver can stop a queued EFT too, but rejects a pending item, which needs a reason."""
    if transfer.maker_id == actor.user_id:
        return has_capability(actor, Capability.PAY)
    return access.can_approve and transfer.status is not TransferStatus.PENDING_APPROVAL


def cancel_transfer(transaction: Transaction, actor: Actor, transfer_id: str) -> TransferResponse:
    transfer = transaction.get_record(Transfer, transfer_id)
    if transfer.customer_id != actor.customer_id:
        raise NotFoundError("Transfer", transfer_id)
    access = get_account_access(transaction, actor, transfer.from_account_id)
    if not may_cancel_transfer(actor, access, transfer):
        raise ForbiddenError(f"user_id={actor.user_id} cannot cancel transfer_id={transfer_id}")

    # An approval locks the request and then the transfer, so the same order is taken here.
    is_request_cancelled = transfer.status is TransferStatus.PENDING_APPROVAL
    if is_request_cancelled:
        cancel_approval_request(transaction, transfer_id)
    transfer = transaction.get_record(Transfer, transfer_id, lock=True)

    if transfer.status is TransferStatus.CANCELLED:
        return describe_transfer(transaction, transfer)
    if transfer.status is TransferStatus.QUEUED and transfer.hold_id is not None:
        release_hold(transaction, transfer.hold_id)
        release_transfer_limit(transaction, transfer)
    elif not is_request_cancelled:
        raise TransferNotCancellableError(f"transfer_id={transfer_id} has status={transfer.status}")
    cancelled = transaction.update_record(Transfer, transfer, status=TransferStatus.CANCELLED)
    record_transfer_action(transaction, actor, cancelled)
    return describe_transfer(transaction, cancelled)
