"""A customer's repayment, from the draft to its submission."""

from dataclasses import asdict

from sqlalchemy import select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import (
    AccountAccess,
    get_account_access,
    get_payment_access,
    list_account_access,
)
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import Currency
from kervan.common.references import generate_reference
from kervan.common.schemas import Page
from kervan.ledger.accounts import require_funds
from kervan.loans import errors, execution, queries
from kervan.loans.approval import PENDING_REPAYMENTS, withdraw_repayment
from kervan.loans.collection_accounts import get_repayment_access
from kervan.loans.models import Loan, LoanRepayment, RepaymentKind, RepaymentStatus
from kervan.loans.schemas import (
    RepaymentOrWithdrawalRequest,
    RepaymentResponse,
    RepaymentSubmitRequest,
)
from kervan.loans.service import find_withdrawal_deadline
from kervan.payment_controls.approval_requests import require_eligible_approvers
from kervan.payment_controls.dispatch import execute_or_request_approval
from kervan.payment_controls.drafts import DraftKind, get_default_expiry_time, lock_draft
from kervan.payment_controls.limits import exceeds_limit
from kervan.payment_controls.payments import Payment, PaymentKind

REPAYMENT_DRAFTS = DraftKind(
    LoanRepayment,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is RepaymentStatus.DRAFT,
    get_expiry_time=get_default_expiry_time,
    status_error_type=errors.RepaymentStatusError,
)


def create_draft(
    transaction: Transaction, actor: Actor, request: RepaymentOrWithdrawalRequest
) -> RepaymentResponse:
    loan = queries.get_own_loan(transaction, actor, request.loan_id)
    access = get_repayment_access(transaction, actor, request.account_id)
    execution.require_active_loan(loan)
    _require_no_pending_repayment(transaction, loan)

    draft = _build_draft(transaction, actor, loan, request)
    require_funds(access.account, draft.amount)
    response = _build_repayment_response(
        transaction, actor, access, transaction.insert_record(draft)
    )
    if response.will_need_approval:
        require_eligible_approvers(transaction, actor, draft.account_id, draft.amount)
    return response


def submit_draft(
    transaction: Transaction, actor: Actor, request: RepaymentSubmitRequest
) -> RepaymentResponse:
    """Pays the draft, or requests approval if it exceeds the maker's limit."""
    draft = lock_draft(transaction, actor, REPAYMENT_DRAFTS, request.draft_id)
    access = get_payment_access(transaction, actor, draft.account_id)
    loan = execution.lock_payable_loan(transaction, draft)
    _require_no_pending_repayment(transaction, loan)

    counterparty = execution.format_counterparty(loan, draft)
    payment = Payment(PaymentKind.LOAN_REPAYMENT, draft.id, draft.amount, counterparty=counterparty)
    repayment = execute_or_request_approval(
        transaction, actor, access, PENDING_REPAYMENTS, draft, payment
    )
    _record_repayment_action(transaction, actor, loan, repayment)
    return RepaymentResponse.model_validate(repayment)


def cancel_repayment(
    transaction: Transaction, actor: Actor, repayment_id: str
) -> RepaymentResponse:
    repayment = transaction.get_record(LoanRepayment, repayment_id)
    _get_read_access(transaction, actor, repayment)
    if repayment.maker_id != actor.user_id:
        raise ForbiddenError(f"only its maker can cancel repayment_id={repayment_id}")
    cancelled = withdraw_repayment(transaction, repayment_id)
    loan = transaction.get_record(Loan, repayment.loan_id)
    _record_repayment_action(transaction, actor, loan, cancelled)
    return RepaymentResponse.model_validate(cancelled)


def get_repayment(transaction: Transaction, actor: Actor, repayment_id: str) -> RepaymentResponse:
    # The lock blocks until a concurrent submission commits, so a client that lost its response
    # reads the final status.
    repayment = transaction.get_record(LoanRepayment, repayment_id, lock=True)
    access = _get_read_access(transaction, actor, repayment)
    return _build_repayment_response(transaction, actor, access, repayment)


def list_repayments(
    transaction: Transaction, actor: Actor, loan_id: str, page: PageRequest
) -> Page[RepaymentResponse]:
    """Lists the submitted repayments from the accounts that `actor` can see."""
    loan = queries.get_own_loan(transaction, actor, loan_id)
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    statement = select(LoanRepayment).where(
        LoanRepayment.loan_id == loan.id,
        LoanRepayment.status != RepaymentStatus.DRAFT,
        LoanRepayment.account_id.in_(account_ids),
    )
    repayments, next_cursor = fetch_page(
        transaction, LoanRepayment, statement, page, "ix_loan_repayments_loan_id_id"
    )
    items = [RepaymentResponse.model_validate(repayment) for repayment in repayments]
    return Page[RepaymentResponse](items=items, next_cursor=next_cursor)


def _get_read_access(
    transaction: Transaction, actor: Actor, repayment: LoanRepayment
) -> AccountAccess:
    try:
        return get_account_access(transaction, actor, repayment.account_id)
    except NotFoundError:
        # The account's NotFoundError would reveal the account id, and that the repayment exists.
        raise NotFoundError("LoanRepayment", repayment.id) from None


def _build_draft(
    transaction: Transaction, actor: Actor, loan: Loan, request: RepaymentOrWithdrawalRequest
) -> LoanRepayment:
    quote = queries.quote_loan(transaction, loan)
    unpaid_count = len(quote.unpaid_installments)
    count = unpaid_count if request.is_withdrawal else request.installment_count
    if count > unpaid_count:
        raise errors.InstallmentCountError(
            f"installment_count={count} exceeds unpaid_count={unpaid_count}",
            field="installmentCount",
            values={"unpaidCount": str(unpaid_count)},
        )
    price = quote.price_repayment(count)
    if request.is_withdrawal:
        _require_withdrawal_right(transaction, loan)
        kind = RepaymentKind.WITHDRAWAL
    elif count == unpaid_count and price.period_day_count:
        kind = RepaymentKind.PAYOFF
    else:
        kind = RepaymentKind.INSTALLMENTS
    return LoanRepayment(
        loan_id=loan.id,
        account_id=request.account_id,
        maker_id=actor.user_id,
        kind=kind,
        first_installment_number=loan.paid_installment_count + 1,
        installment_count=count,
        reference=generate_reference(transaction.now),
        created_at=transaction.now,
        **asdict(price),
    )


def _require_withdrawal_right(transaction: Transaction, loan: Loan) -> None:
    if find_withdrawal_deadline(transaction, loan) is None:
        raise errors.WithdrawalUnavailableError(
            f"loan_id={loan.id} is commercial or past its withdrawal period"
        )


def _require_no_pending_repayment(transaction: Transaction, loan: Loan) -> None:
    if queries.find_pending_repayment(transaction, loan.id) is not None:
        raise errors.RepaymentPendingError(f"loan_id={loan.id} has a repayment pending approval")


def _build_repayment_response(
    transaction: Transaction, actor: Actor, access: AccountAccess, repayment: LoanRepayment
) -> RepaymentResponse:
    response = RepaymentResponse.model_validate(repayment)
    if repayment.status is RepaymentStatus.DRAFT:
        response.will_need_approval = exceeds_limit(transaction, actor, access, repayment.amount)
    return response


def _record_repayment_action(
    transaction: Transaction, actor: Actor, loan: Loan, repayment: LoanRepayment
) -> None:
    record_user_action(
        transaction,
        actor,
        f"loan_repayment.{repayment.status}",
        repayment.id,
        amount=str(repayment.amount),
        currency=Currency.TRY,
        counterparty=execution.format_counterparty(loan, repayment),
    )
