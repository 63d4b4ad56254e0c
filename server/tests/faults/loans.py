"""Manual repayments that race the collection of overdue installments."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import func, select, update

from dev import financing_factories as factories
from kervan.financing.seller_payments import SETTLEMENT_ACCOUNT_ID
from kervan.loans.models import Loan, LoanRepayment, RepaymentKind, RepaymentStatus

PRINCIPAL = Decimal("1000.00")
REQUEST = factories.build_request(PRINCIPAL, 36)
# A third of the installments are overdue, and the rest can be paid ahead.
LOAN_AGE = timedelta(days=370)
IS_PAID = LoanRepayment.status == RepaymentStatus.PAID


def create_overdue_loans(services, customers, history):
    def create_old_loan(transaction, user_id):
        earlier = replace(transaction, now=transaction.now - LOAN_AGE)
        return factories.create_loan(earlier, user_id, REQUEST, has_collection=False)

    for owner in customers.individuals:
        loan = services.run_in_transaction_sync(create_old_loan, owner.user.id)
        history.record_change(loan.id, SETTLEMENT_ACCOUNT_ID, PRINCIPAL)
        history.record_change(loan.reference, SETTLEMENT_ACCOUNT_ID, -PRINCIPAL)
        history.interbank_payments[loan.reference] = (REQUEST.seller_iban, PRINCIPAL)


async def repay_loan(client):
    """Repay an installment manually, after enabling collection so that the workers race it."""
    owner = client.random.choice(client.customers.individuals)
    is_own = Loan.customer_id == owner.customer.id
    [(loan_id,)] = await client.cluster.fetch_rows(select(Loan.id).where(is_own))
    collection = {"collection_account_id": owner.account.id, "collection_user_id": owner.user.id}
    await client.cluster.execute_statement(
        update(Loan).where(Loan.id == loan_id).values(collection)
    )
    body = {"loanId": loan_id, "accountId": owner.account.id}
    draft = await client.post(owner.user, "/loan-repayments/drafts", body)
    await client.post_idempotent(owner.user, "/loan-repayments", {"draftId": draft["id"]})
    client.history.record_change(draft["id"], owner.account.id, -Decimal(draft["amount"]))


async def stop_collection(cluster):
    await cluster.execute_statement(update(Loan).values(collection_account_id=None))


def record_collections(connection, history):
    """Record the workers' collections, and a violation for each loan with inconsistent totals."""
    is_collection = LoanRepayment.kind == RepaymentKind.COLLECTION
    for repayment in connection.execute(select(LoanRepayment).where(is_collection)):
        history.record_change(repayment.id, repayment.account_id, -repayment.amount)

    totals = (
        select(
            Loan.id,
            Loan.paid_installment_count - func.sum(LoanRepayment.installment_count),
            Loan.principal - Loan.remaining_principal - func.sum(LoanRepayment.principal),
        )
        .join(LoanRepayment, (LoanRepayment.loan_id == Loan.id) & IS_PAID)
        .group_by(Loan.id, Loan.paid_installment_count, Loan.principal, Loan.remaining_principal)
    )
    for loan_id, *differences in connection.execute(totals):
        if any(differences):
            history.violations.append(f"loan_id={loan_id} has differences={differences}")
