"""What an approver's decision does to a bulk payment in `pending_approval`."""

from kervan.approval_requests.subjects import ApprovalSubjects
from kervan.bulk_payments.errors import BulkPaymentStatusError
from kervan.bulk_payments.execution import start_processing
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus

PENDING_BULK_PAYMENTS = ApprovalSubjects(
    BulkPayment, BulkPaymentStatus, BulkPaymentStatusError, start_processing
)
