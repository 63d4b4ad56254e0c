"""Cancels a transfer that is queued or pending approval."""

from kervan.auth.actor import Actor
from kervan.auth.policy import AccountAccess, Capability, get_account_access, has_capability
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.payment_controls.approval_requests import cancel_approval_request
from kervan.payment_controls.salaries import can_view_payroll
from kervan.transfers.errors import TransferNotCancellableError
from kervan.transfers.execution import cancel_queued_transfer
from kervan.transfers.models import Transfer, TransferStatus
from kervan.transfers.schemas import TransferResponse
from kervan.transfers.service import build_transfer_response, record_transfer_action


def can_cancel_transfer(actor: Actor, access: AccountAccess, transfer: Transfer) -> bool:
    """Returns True for the maker, and for an approver unless the status is `pending_approval`.

    An approver must reject a pending transfer instead, which requires a reason.
    """
    if transfer.maker_id == actor.user_id:
        return has_capability(actor, Capability.PAY)
    return access.can_approve and transfer.status is not TransferStatus.PENDING_APPROVAL


def get_transfer_access(
    transaction: Transaction, actor: Actor, transfer: Transfer
) -> AccountAccess:
    """Returns the access to the source account. Raises unless `actor` can view `transfer`."""
    if transfer.customer_id != actor.customer_id or (
        transfer.is_payroll
        and not can_view_payroll(
            transaction, actor, str(transfer.bulk_payment_id), transfer.maker_id
        )
    ):
        raise NotFoundError("Transfer", transfer.id)
    return get_account_access(transaction, actor, transfer.from_account_id)


def cancel_transfer(transaction: Transaction, actor: Actor, transfer_id: str) -> TransferResponse:
    transfer = transaction.get_record(Transfer, transfer_id)
    access = get_transfer_access(transaction, actor, transfer)
    if not can_cancel_transfer(actor, access, transfer):
        raise ForbiddenError(f"user_id={actor.user_id} cannot cancel transfer_id={transfer_id}")

    # An approval locks the request before the transfer. Using the same order avoids a deadlock.
    is_request_cancelled = transfer.status is TransferStatus.PENDING_APPROVAL
    if is_request_cancelled:
        cancel_approval_request(transaction, transfer_id)
    transfer = transaction.get_record(Transfer, transfer_id, lock=True)

    if transfer.status is TransferStatus.CANCELLED:
        return build_transfer_response(transaction, transfer)
    if transfer.status is TransferStatus.QUEUED:
        cancelled = cancel_queued_transfer(transaction, transfer)
    elif is_request_cancelled:
        cancelled = transaction.update_record(Transfer, transfer, status=TransferStatus.CANCELLED)
    else:
        raise TransferNotCancellableError(f"transfer_id={transfer_id} has status={transfer.status}")
    record_transfer_action(transaction, actor, cancelled)
    return build_transfer_response(transaction, cancelled)
