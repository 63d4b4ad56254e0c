"""The kinds of pending payment that are stopped or reassigned when a user loses payment rights."""

from kervan.approvals.waiting_payments import PENDING_APPROVALS
from kervan.bills.instructions import BILL_INSTRUCTIONS
from kervan.bulk_payments.waiting_payments import WAITING_BULK_PAYMENTS
from kervan.payment_controls.waiting_payments import WaitingPayments
from kervan.saving_orders.waiting_payments import ACTIVE_SAVING_ORDERS
from kervan.scheduled_transfers.waiting_payments import ACTIVE_SCHEDULES
from kervan.transfers.waiting_payments import QUEUED_TRANSFERS

WAITING_PAYMENTS: list[WaitingPayments] = [
    PENDING_APPROVALS,
    QUEUED_TRANSFERS,
    ACTIVE_SCHEDULES,
    WAITING_BULK_PAYMENTS,
    ACTIVE_SAVING_ORDERS,
    BILL_INSTRUCTIONS,
]
