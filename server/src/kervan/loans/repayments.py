"""A customer's repayment, from the draft to its submission."""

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
from kervan.common.money import ZERO, Currency
from kervan.common.references import generate_reference
from kervan.common.schemas import Page
from kervan.ledger.accounts import require_funds
from kervan.loans import errors, execution, queries
from kervan.loans.approval import PENDING_REPAYMENTS, withdraw_repayment
from kervan.loans.models import Loan, LoanRepayment, RepaymentStatus
from kervan.loans.schemas import RepaymentDraftRequest, RepaymentResponse, RepaymentSubmitRequest
from kervan.payment_controls.approval_requests import (
    require_eligible_approvers,
)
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
    transaction: Transaction, actor: Actor, request: RepaymentDraftRequest
) -> RepaymentResponse:
    loan = queries.get_own_loan(transaction, actor, request.loan_id)
    access = get_payment_access(transaction, actor, request.account_id)
    if access.account.currency is not Currency.TRY:
        raise errors.RepaymentCurrencyError(
            f"the account has currency={access.account.currency}", field="accountId"
        )
    execution.require_active_loan(loan)
    _require_no_pending_repayment(transaction, loan)

    draft = _build_draft(transaction, actor, loan, request)
    require_funds(access.account, draft.amount)
    response = _describe_repayment(transaction, actor, access, transaction.insert_record(draft))
    if response.will_need_approval:
        require_eligible_approvers(transaction, actor, draft.account_id)
    return response


def submit_draft(
    transaction: Transaction, actor: Actor, request: RepaymentSubmitRequest
) -> RepaymentResponse:
    """Pay the draft, or leave it for approval if it is above the maker's limit."""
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
    _get_repayment_access(transaction, actor, repayment)
    if repayment.maker_id != actor.user_id:
        raise ForbiddenError(f"only its maker can cancel repayment_id={repayment_id}")
    cancelled = withdraw_repayment(transaction, repayment_id)
    loan = transaction.get_record(Loan, repayment.loan_id)
    _record_repayment_action(transaction, actor, loan, cancelled)
    return RepaymentResponse.model_validate(cancelled)


def get_repayment(transaction: Transaction, actor: Actor, repayment_id: str) -> RepaymentResponse:
    # The lock waits for a submission in progress, so a client that lost its response learns the
    # outcome rather than the state before it.
    repayment = transaction.get_record(LoanRepayment, repayment_id, lock=True)
    access = _get_repayment_access(transaction, actor, repayment)
    return _describe_repayment(transaction, actor, access, repayment)


def list_repayments(
    transaction: Transaction, actor: Actor, loan_id: str, page: PageRequest
) -> Page[RepaymentResponse]:
    """List the submitted repayments from the accounts that `actor` can see."""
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


def _get_repayment_access(
    transaction: Transaction, actor: Actor, repayment: LoanRepayment
) -> AccountAccess:
    try:
        return get_account_access(transaction, actor, repayment.account_id)
    except NotFoundError:
        # The account's own error would reveal its id, and that the repayment exists.
        raise NotFoundError("LoanRepayment", repayment.id) from None


def _build_draft(
    transaction: Transaction, actor: Actor, loan: Loan, request: RepaymentDraftRequest
) -> LoanRepayment:
    schedule = transaction.fetch_all(queries.SELECT_SCHEDULE, loan_id=loan.id)
    unpaid = schedule[loan.paid_installment_count :]
    if request.installment_count > len(unpaid):
        raise errors.InstallmentCountError(
            f"installment_count={request.installment_count} exceeds unpaid_count={len(unpaid)}",
            field="installmentCount",
            values={"unpaidCount": str(len(unpaid))},
        )
    rows = unpaid[: request.installment_count]
    return LoanRepayment(
        loan_id=loan.id,
        account_id=request.account_id,
        maker_id=actor.user_id,
        first_installment_number=rows[0].number,
        installment_count=len(rows),
        amount=sum((row.amount for row in rows), ZERO),
        principal=sum((row.principal for row in rows), ZERO),
        profit=sum((row.profit for row in rows), ZERO),
        tax=sum((row.kkdf + row.bsmv for row in rows), ZERO),
        reference=generate_reference(transaction.now),
        created_at=transaction.now,
    )


def _require_no_pending_repayment(transaction: Transaction, loan: Loan) -> None:
    if queries.find_pending_repayment(transaction, loan.id) is not None:
        raise errors.RepaymentPendingError(f"loan_id={loan.id} has a repayment pending approval")


def _describe_repayment(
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
