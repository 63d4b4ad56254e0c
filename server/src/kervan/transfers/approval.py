"""What an approver's decision does to a transfer in `pending_approval`."""

from kervan.approval_requests.subjects import ApprovalSubjects
from kervan.transfers.errors import TransferStatusError
from kervan.transfers.execution import execute_transfer
from kervan.transfers.models import Transfer, TransferStatus

PENDING_TRANSFERS = ApprovalSubjects(
    Transfer, TransferStatus, TransferStatusError, execute_transfer
)
