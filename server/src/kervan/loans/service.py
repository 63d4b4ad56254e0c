"""Reads a customer's loans."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Literal

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.common.schemas import Page
from kervan.loans import queries
from kervan.loans.early_payment import LoanQuote
from kervan.loans.models import Loan, LoanInstallment, LoanStatus
from kervan.loans.schemas import LoanDetailResponse, LoanInstallmentResponse, LoanResponse


def list_loans(transaction: Transaction, actor: Actor, page: PageRequest) -> Page[LoanResponse]:
    statement = select(Loan).where(Loan.customer_id == actor.customer_id)
    loans, next_cursor = fetch_page(transaction, Loan, statement, page, "ix_loans_customer_id")
    items = _build_loan_responses(transaction, loans)
    return Page[LoanResponse](items=items, next_cursor=next_cursor)


def get_loan(transaction: Transaction, actor: Actor, loan_id: str) -> LoanDetailResponse:
    loan = queries.get_own_loan(transaction, actor, loan_id)
    schedule = transaction.fetch_all(queries.SELECT_SCHEDULE, loan_id=loan.id)
    today = get_local_date(transaction.now)
    quote = LoanQuote(loan, schedule, today)
    unpaid = quote.unpaid_installments if loan.status is LoanStatus.ACTIVE else []
    visible_ids = [access.account.id for access in list_account_access(transaction, actor)]
    account_id = loan.collection_account_id
    return LoanDetailResponse(
        **dict(_build_loan_responses(transaction, [loan])[0]),
        total_amount=sum((row.amount for row in schedule), ZERO),
        unpaid_amount=sum((row.amount for row in unpaid), ZERO),
        financing_id=loan.contract_id,
        payoff_amount=quote.price_payoff() if unpaid else ZERO,
        collection_account_id=account_id if account_id in visible_ids else None,
        withdrawal_deadline=find_withdrawal_deadline(transaction, loan),
        schedule=[_build_installment_response(loan, row, quote, today) for row in schedule],
    )


def find_withdrawal_deadline(transaction: Transaction, loan: Loan) -> date | None:
    """Returns the last day on which the customer can withdraw, or None if they cannot today."""
    period = timedelta(days=transaction.settings.financing_withdrawal_days)
    deadline = get_local_date(loan.created_at) + period
    has_right = loan.status is LoanStatus.ACTIVE and not loan.is_commercial
    return deadline if has_right and get_local_date(transaction.now) <= deadline else None


def _build_loan_responses(transaction: Transaction, loans: Sequence[Loan]) -> list[LoanResponse]:
    loan_ids = [loan.id for loan in loans]
    installments = transaction.fetch_all(queries.SELECT_NEXT_INSTALLMENTS, loan_ids=loan_ids)
    next_amounts = {installment.loan_id: installment.amount for installment in installments}
    pending_ids = set(
        transaction.execute(queries.SELECT_PENDING_LOAN_IDS, loan_ids=loan_ids).scalars()
    )
    arrears = queries.get_arrears(transaction, loans)
    return [
        LoanResponse(
            id=loan.id,
            reference=loan.reference,
            company_id=loan.customer_id if loan.is_commercial else None,
            product=loan.product,
            is_commercial=loan.is_commercial,
            seller_name=loan.seller_name,
            status=loan.status,
            principal=loan.principal,
            remaining=loan.remaining_principal,
            term_months=loan.term_months,
            paid_installment_count=loan.paid_installment_count,
            monthly_profit_rate=loan.monthly_profit_rate,
            next_due_date=loan.next_due_date,
            next_amount=next_amounts.get(loan.id),
            is_overdue=loan.id in arrears,
            overdue_amount=arrears.get(loan.id, queries.Arrears()).amount,
            overdue_installment_count=arrears.get(loan.id, queries.Arrears()).installment_count,
            has_pending_repayment=loan.id in pending_ids,
            collection_status=_get_collection_status(loan),
            is_withdrawn=loan.is_withdrawn,
            created_at=loan.created_at,
            closed_at=loan.closed_at,
        )
        for loan in loans
    ]


def _get_collection_status(loan: Loan) -> Literal["on", "off", "undecided"]:
    if loan.collection_account_id is not None:
        return "on"
    return "undecided" if loan.collection_user_id is None else "off"


def _build_installment_response(
    loan: Loan, row: LoanInstallment, quote: LoanQuote, today: date
) -> LoanInstallmentResponse:
    response = LoanInstallmentResponse.model_validate(row)
    if loan.status is LoanStatus.CANCELLED:
        response.status = "cancelled"
    elif row.number <= loan.paid_installment_count:
        response.status = "paid"
    else:
        response.status = "overdue" if row.due_date < today else "upcoming"
        response.amount_today = quote.price_installment(row)
    return response
