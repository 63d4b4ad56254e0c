from datetime import timedelta

from sqlalchemy import select

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_jobs import DueRecords, Job, RecordJob
from kervan.common.jobs.timed_jobs import TimedJob
from kervan.financing.models import FinancingApplication, FinancingStatus
from kervan.financing.parked_sales import announce_parked_seller_payments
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


def _select_expired_offers(transaction: Transaction) -> DueRecords:
    return select(FinancingApplication.id).where(
        FinancingApplication.status == FinancingStatus.APPROVED,
        FinancingApplication.offer_expires_at <= transaction.now,
    )


def _expire_offer(transaction: Transaction, application_id: str) -> None:
    offer = transaction.get_record(FinancingApplication, application_id, lock=True)
    if offer.status is FinancingStatus.APPROVED:
        change_status(
            transaction, None, offer, FinancingStatus.EXPIRED, closed_at=offer.offer_expires_at
        )


def _cancel_unpaid_sale(transaction: Transaction, application_id: str) -> None:
    """Cancels the loan of an accepted application whose payment to the seller failed."""
    sale = transaction.get_record(FinancingApplication, application_id, lock=True)
    if sale.status is FinancingStatus.ACCEPTED and sale.loan_id is not None:
        cancel_loan(transaction, sale.loan_id)
        reclaim_failed_payment(transaction, sale.loan_id, sale.principal)
        change_status(
            transaction, None, sale, FinancingStatus.PAYMENT_FAILED, closed_at=transaction.now
        )


TIMED_JOBS: list[Job] = [
    TimedJob(announce_parked_seller_payments, timedelta(seconds=30)),
    RecordJob(
        "financing.expire_offer", _select_expired_offers, _expire_offer, timedelta(minutes=1)
    ),
    RecordJob(
        "financing.cancel_unpaid_sale",
        lambda _: SELECT_FAILED_PAYMENT_IDS,
        _cancel_unpaid_sale,
        timedelta(seconds=15),
    ),
]
