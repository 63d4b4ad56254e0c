from datetime import timedelta

from sqlalchemy import delete

from kervan.auth.models import Customer
from kervan.bills.checks import check_due_subscriptions, request_bill_check
from kervan.bills.execution import SUBMIT_BILL_PAYMENT_TOPIC, accept_payment, refund_payment
from kervan.bills.models import BillPayment, BillPaymentStatus
from kervan.common.database.models import JsonObject
from kervan.common.database.transaction import Transaction
from kervan.common.jobs.timed_jobs import UNUSED_DRAFT_RETENTION, TimedJob, delete_in_batches
from kervan.common.services import Services
from kervan.gateways.billers import BillerPayment


def submit_bill_payment(services: Services, payload: JsonObject) -> None:
    """Submits a payment to the biller and records the result.

    After a GatewayError the status remains `in_progress`, and the outbox retries with the same
    reference.
    """
    payment_id = payload["payment_id"]
    message = services.run_in_transaction_sync(_load_biller_payment, payment_id)
    result = services.gateways.billers.submit_payment(message)
    if result.status == "rejected":
        services.run_in_transaction_sync(refund_payment, payment_id, result.reason)
        services.run_in_transaction_sync(request_bill_check, payment_id)
    else:
        services.run_in_transaction_sync(accept_payment, payment_id)


def delete_unused_bill_payment_drafts(services: Services) -> None:
    statement = delete(BillPayment).where(
        BillPayment.status == BillPaymentStatus.DRAFT,
        BillPayment.created_at < services.clock.get_time() - UNUSED_DRAFT_RETENTION,
    )
    delete_in_batches(services, statement)


def _load_biller_payment(transaction: Transaction, payment_id: str) -> BillerPayment:
    payment = transaction.get_record(BillPayment, payment_id)
    return BillerPayment(
        reference=payment.reference,
        biller_id=payment.biller_id,
        subscriber_number=payment.subscriber_number,
        bill_number=payment.bill_number,
        amount=payment.amount,
        is_zakat=payment.is_zakat,
        payer_name=transaction.get_record(Customer, payment.customer_id).name,
    )


OUTBOX_HANDLERS = {SUBMIT_BILL_PAYMENT_TOPIC: submit_bill_payment}
TIMED_JOBS = [TimedJob(delete_unused_bill_payment_drafts, timedelta(hours=1))]
# The worker runs this before the collection job, which pays only bills that a check has confirmed.
BILL_CHECK_JOB = TimedJob(check_due_subscriptions, timedelta(seconds=20))
