"""Defines how approval decisions apply to a bulk payment in `pending_approval`."""

from kervan.bulk_payments.errors import BulkPaymentStatusError
from kervan.bulk_payments.execution import start_file
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.payment_controls.approval_subjects import ApprovalSubjects
from kervan.payment_controls.models import ApprovalKind

PENDING_BULK_PAYMENTS = ApprovalSubjects(
    ApprovalKind.BULK_PAYMENT,
    BulkPayment,
    BulkPaymentStatus,
    BulkPaymentStatusError,
    start_file,
)
