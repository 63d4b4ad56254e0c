"""Queries for the staff console's financing pages."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from kervan.accounts.service import find_account_by_iban
from kervan.auth.models import Customer
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.financing.models import FinancingApplication, FinancingDocument, FinancingStatus
from kervan.financing.service import OFFER_APPROVAL_KIND, SELECT_DOCUMENTS
from kervan.financing.terms import get_annual_cost_rate, get_max_amount
from kervan.loans.models import Loan
from kervan.loans.queries import SELECT_NEXT_INSTALLMENTS
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import find_pending_approval
from kervan.transfers.banks import get_bank_name


@dataclass(frozen=True, slots=True)
class ApplicationPage:
    applications: Sequence[FinancingApplication]
    customer_names: dict[str, str]
    next_cursor: str | None


@dataclass(frozen=True, slots=True)
class ApplicationOverview:
    application: FinancingApplication
    customer: Customer
    seller_bank_name: str | None
    # Known only for an account at Kervan.
    seller_account_holder: str | None
    # The sum of the next installments of the customer's other active loans.
    other_installments_amount: Decimal
    overdue_loan_count: int
    max_amount: Decimal
    annual_cost_rate: Decimal
    documents: Sequence[FinancingDocument]
    # The proposed offer that is pending a second employee's approval.
    pending_approval: StaffApproval | None

    @property
    def installments_to_income_ratio(self) -> Decimal:
        monthly_amount = self.application.installment_amount + self.other_installments_amount
        return monthly_amount / self.application.monthly_income


def list_applications_by_status(
    transaction: Transaction, statuses: Sequence[FinancingStatus], page: PageRequest
) -> ApplicationPage:
    statement = select(FinancingApplication).where(FinancingApplication.status.in_(statuses))
    applications, next_cursor = fetch_page(transaction, FinancingApplication, statement, page)
    customers = transaction.fetch_all(
        select(Customer).where(Customer.id.in_([item.customer_id for item in applications]))
    )
    return ApplicationPage(applications, {item.id: item.name for item in customers}, next_cursor)


def get_application_overview(transaction: Transaction, application_id: str) -> ApplicationOverview:
    application = transaction.get_record(FinancingApplication, application_id)
    other_loan_ids = transaction.execute(
        select(Loan.id).where(
            Loan.customer_id == application.customer_id, Loan.id != application.loan_id
        )
    )
    installments = transaction.fetch_all(
        SELECT_NEXT_INSTALLMENTS, loan_ids=other_loan_ids.scalars().all()
    )
    seller_account = find_account_by_iban(transaction, application.seller_iban)
    seller = seller_account and transaction.get_record(Customer, seller_account.customer_id)
    today = get_local_date(transaction.now)
    return ApplicationOverview(
        application=application,
        customer=transaction.get_record(Customer, application.customer_id),
        seller_bank_name=get_bank_name(transaction.settings, application.seller_iban),
        seller_account_holder=seller.name if seller else None,
        other_installments_amount=sum((row.amount for row in installments), ZERO),
        overdue_loan_count=sum(row.due_date < today for row in installments),
        max_amount=get_max_amount(transaction.settings, application),
        annual_cost_rate=get_annual_cost_rate(application),
        documents=transaction.fetch_all(SELECT_DOCUMENTS, application_id=application.id),
        pending_approval=find_pending_approval(transaction, OFFER_APPROVAL_KIND, application.id),
    )
