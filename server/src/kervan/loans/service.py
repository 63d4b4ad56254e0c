"""Reads a customer's loans."""

from datetime import date

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.schemas import Page
from kervan.loans import queries
from kervan.loans.models import Loan, LoanInstallment, LoanStatus
from kervan.loans.schemas import LoanDetailResponse, LoanInstallmentResponse, LoanResponse


def list_loans(transaction: Transaction, actor: Actor, page: PageRequest) -> Page[LoanResponse]:
    statement = select(Loan).where(Loan.customer_id == actor.customer_id)
    loans, next_cursor = fetch_page(transaction, Loan, statement, page, "ix_loans_customer_id")
    loan_ids = [loan.id for loan in loans]
    installments = transaction.fetch_all(queries.SELECT_NEXT_INSTALLMENTS, loan_ids=loan_ids)
    pending_ids = set(
        transaction.execute(queries.SELECT_PENDING_LOAN_IDS, loan_ids=loan_ids).scalars()
    )
    next_installments = {installment.loan_id: installment for installment in installments}
    today = get_local_date(transaction.now)
    items = [
        _describe_loan(loan, next_installments.get(loan.id), today, loan.id in pending_ids)
        for loan in loans
    ]
    return Page[LoanResponse](items=items, next_cursor=next_cursor)


def get_loan(transaction: Transaction, actor: Actor, loan_id: str) -> LoanDetailResponse:
    loan = queries.get_own_loan(transaction, actor, loan_id)
    schedule = transaction.fetch_all(queries.SELECT_SCHEDULE, loan_id=loan.id)
    unpaid = schedule[loan.paid_installment_count :] if loan.status is LoanStatus.ACTIVE else []
    today = get_local_date(transaction.now)
    has_pending_repayment = queries.find_pending_repayment(transaction, loan.id) is not None
    return LoanDetailResponse(
        **dict(_describe_loan(loan, unpaid[0] if unpaid else None, today, has_pending_repayment)),
        total_amount=sum((row.amount for row in schedule), ZERO),
        unpaid_amount=sum((row.amount for row in unpaid), ZERO),
        schedule=[_describe_installment(loan, row, today) for row in schedule],
    )


def _describe_loan(
    loan: Loan, next_row: LoanInstallment | None, today: date, has_pending_repayment: bool
) -> LoanResponse:
    return LoanResponse(
        id=loan.id,
        reference=loan.reference,
        company_id=loan.customer_id if loan.is_commercial else None,
        product=loan.product,
        is_commercial=loan.is_commercial,
        seller_name=loan.seller_name,
        status=loan.status,
        principal=loan.principal,
        remaining=next_row.principal + next_row.remaining if next_row else ZERO,
        term_months=loan.term_months,
        paid_installment_count=loan.paid_installment_count,
        monthly_profit_rate=loan.monthly_profit_rate,
        next_due_date=next_row.due_date if next_row else None,
        next_amount=next_row.amount if next_row else None,
        is_overdue=next_row is not None and next_row.due_date < today,
        has_pending_repayment=has_pending_repayment,
        created_at=loan.created_at,
    )


def _describe_installment(loan: Loan, row: LoanInstallment, today: date) -> LoanInstallmentResponse:
    response = LoanInstallmentResponse.model_validate(row)
    if loan.status is LoanStatus.CANCELLED:
        response.status = "cancelled"
    elif row.number <= loan.paid_installment_count:
        response.status = "paid"
    elif row.due_date < today:
        response.status = "overdue"
    return response
