from datetime import timedelta

from sqlalchemy import select

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.timed_jobs import TimedJob, process_each_record
from kervan.common.services import Services
from kervan.financing.models import FinancingApplication, FinancingStatus
from kervan.financing.review import change_status
from kervan.financing.seller_payments import SETTLEMENT_ACCOUNT_ID, reclaim_failed_payment
from kervan.loans.lifecycle import cancel_loan
from kervan.transfers.models import Transfer, TransferStatus

SELECT_FAILED_PAYMENT_IDS = (
    select(FinancingApplication.id)
    .join(Transfer, Transfer.id == FinancingApplication.transfer_id)
    .where(
        Transfer.from_account_id == SETTLEMENT_ACCOUNT_ID,
        Transfer.status == TransferStatus.FAILED,
        FinancingApplication.status == FinancingStatus.ACCEPTED,
    )
)


def expire_offers(services: Services) -> None:
    expired_ids = select(FinancingApplication.id).where(
        FinancingApplication.status == FinancingStatus.APPROVED,
        FinancingApplication.offer_expires_at <= services.clock.get_time(),
    )
    process_each_record(services, expired_ids, _expire_offer)


def cancel_unpaid_sales(services: Services) -> None:
    """A sale whose seller was not paid did not take place, so the customer owes nothing."""
    process_each_record(services, SELECT_FAILED_PAYMENT_IDS, _cancel_unpaid_sale)


def _expire_offer(transaction: Transaction, application_id: str) -> None:
    offer = transaction.get_record(FinancingApplication, application_id, lock=True)
    if offer.status is FinancingStatus.APPROVED:
        change_status(
            transaction, None, offer, FinancingStatus.EXPIRED, closed_at=offer.offer_expires_at
        )


def _cancel_unpaid_sale(transaction: Transaction, application_id: str) -> None:
    sale = transaction.get_record(FinancingApplication, application_id, lock=True)
    if sale.status is FinancingStatus.ACCEPTED and sale.loan_id is not None:
        cancel_loan(transaction, sale.loan_id)
        reclaim_failed_payment(transaction, sale.loan_id, sale.principal)
        change_status(
            transaction, None, sale, FinancingStatus.PAYMENT_FAILED, closed_at=transaction.now
        )


TIMED_JOBS = [
    TimedJob(expire_offers, timedelta(minutes=1)),
    TimedJob(cancel_unpaid_sales, timedelta(seconds=15)),
]
