"""Lists the packages that have upcoming payments."""

from datetime import date

from sqlalchemy import CompoundSelect, select, true, union

from kervan.bills import upcoming as bills
from kervan.bills.models import Bill, BillSubscription
from kervan.bulk_payments import upcoming as bulk_payments
from kervan.bulk_payments.models import BulkPayment, BulkPaymentStatus
from kervan.cards import upcoming as cards
from kervan.cards.models import Card
from kervan.cards.statement_models import CardStatement
from kervan.ledger.models import Account
from kervan.loans import upcoming as loans
from kervan.loans.models import Loan, LoanStatus
from kervan.payment_controls.upcoming_payments import UpcomingPaymentSource
from kervan.saving_orders import upcoming as saving_orders
from kervan.saving_orders.models import SavingOrder, SavingOrderStatus
from kervan.scheduled_transfers import upcoming as scheduled_transfers
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus

SOURCES: list[UpcomingPaymentSource] = [
    loans.list_upcoming_payments,
    cards.list_upcoming_payments,
    bills.list_upcoming_payments,
    scheduled_transfers.list_upcoming_payments,
    bulk_payments.list_upcoming_payments,
    saving_orders.list_upcoming_payments,
]


def select_due_customer_ids(first_date: date, last_date: date) -> CompoundSelect[str]:
    """Select every customer who may have an item due in the range, both ends included.

    Each branch reads an index of open records, so it reads no finished record.
    """
    return union(
        select(Loan.customer_id).where(
            Loan.status == LoanStatus.ACTIVE, Loan.next_due_date <= last_date
        ),
        select(Account.customer_id)
        .join(Card, Card.account_id == Account.id)
        .join(CardStatement, CardStatement.card_id == Card.id)
        .where(
            CardStatement.is_latest == true(), CardStatement.due_date.between(first_date, last_date)
        ),
        select(BillSubscription.customer_id)
        .join(Bill, Bill.subscription_id == BillSubscription.id)
        .where(Bill.due_date.between(first_date, last_date)),
        select(ScheduledTransfer.customer_id).where(
            ScheduledTransfer.status == ScheduleStatus.ACTIVE,
            ScheduledTransfer.next_date <= last_date,
        ),
        select(BulkPayment.customer_id).where(
            BulkPayment.status == BulkPaymentStatus.SCHEDULED,
            BulkPayment.payment_date.between(first_date, last_date),
        ),
        select(SavingOrder.customer_id).where(
            SavingOrder.status == SavingOrderStatus.ACTIVE, SavingOrder.next_date <= last_date
        ),
    )
