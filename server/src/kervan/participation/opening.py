from kervan.accounts.service import open_account
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import get_payment_access
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.ledger.accounts import require_funds
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import AccountType, PostingKind, SubjectType
from kervan.locations.branches import get_branch
from kervan.participation.errors import ParticipationDraftExpiredError, ParticipationStatusError
from kervan.participation.models import Participation, ParticipationStatus
from kervan.participation.queries import build_participation_response
from kervan.participation.schemas import (
    ParticipationDraftRequest,
    ParticipationOpenRequest,
    ParticipationResponse,
)
from kervan.participation.terms import start_term
from kervan.payment_controls.drafts import DraftKind, get_default_expiry_time, lock_draft
from kervan.payment_controls.errors import LimitExceededError
from kervan.payment_controls.limits import exceeds_limit, require_within_limit
from kervan.payment_controls.payments import Payment, PaymentKind

PARTICIPATION_DRAFTS = DraftKind(
    Participation,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is ParticipationStatus.DRAFT,
    get_expiry_time=get_default_expiry_time,
    status_error_type=ParticipationStatusError,
    expiry_error_type=ParticipationDraftExpiredError,
)


def create_draft(
    transaction: Transaction, actor: Actor, request: ParticipationDraftRequest
) -> ParticipationResponse:
    access = get_payment_access(transaction, actor, request.from_account_id)
    if exceeds_limit(transaction, actor, access, request.amount):
        raise LimitExceededError(
            f"amount={request.amount} exceeds the limit of user_id={actor.user_id}", field="amount"
        )
    require_funds(access.account, request.amount)
    draft = Participation(
        customer_id=actor.customer_id,
        maker_id=actor.user_id,
        from_account_id=access.account.id,
        branch_id=request.branch_id and get_branch(transaction, request.branch_id).id,
        currency=access.account.currency,
        term_months=request.term_months.value,
        opening_amount=request.amount,
        created_at=transaction.now,
    )
    # Building the response's estimate raises BelowMinimumError for an amount below the minimum.
    response = build_participation_response(transaction, draft)
    transaction.insert_record(draft)
    return response


def open_participation(
    transaction: Transaction, actor: Actor, request: ParticipationOpenRequest
) -> ParticipationResponse:
    draft = lock_draft(transaction, actor, PARTICIPATION_DRAFTS, request.draft_id)
    amount, currency = draft.opening_amount, draft.currency
    access = get_payment_access(transaction, actor, draft.from_account_id)
    account = open_account(transaction, actor, currency, draft.branch_id, AccountType.PARTICIPATION)
    payment = Payment(PaymentKind.PARTICIPATION_DEPOSIT, draft.id, amount)
    require_within_limit(transaction, actor, access, payment)
    kind = PostingKind.PARTICIPATION_DEPOSIT
    lines = [
        Line(draft.from_account_id, -amount, currency, kind),
        Line(account.id, amount, currency, kind),
    ]
    post_journal_entry(transaction, SubjectType.PARTICIPATION, draft.id, lines)
    participation = transaction.update_record(
        Participation, draft, status=ParticipationStatus.OPEN, account_id=account.id
    )
    start_term(transaction, participation, amount, get_local_date(transaction.now))
    record_user_action(
        transaction, actor, "participation.opened", draft.id, amount=str(amount), currency=currency
    )
    return build_participation_response(transaction, participation)
