from datetime import timedelta

from kervan.accounts.service import open_account
from kervan.approval_requests.errors import LimitExceededError
from kervan.approval_requests.limits import exceeds_limit, require_within_limit
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.policy import get_payment_access
from kervan.common.calendar import get_local_date
from kervan.common.database import Transaction
from kervan.common.errors import NotFoundError
from kervan.ledger.accounts import require_funds
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import AccountType, PostingKind, SubjectType
from kervan.locations.branches import get_branch
from kervan.participation.errors import ParticipationDraftExpiredError, ParticipationStatusError
from kervan.participation.models import Participation, ParticipationStatus
from kervan.participation.queries import describe_participation
from kervan.participation.schemas import (
    ParticipationDraftRequest,
    ParticipationOpenRequest,
    ParticipationResponse,
)
from kervan.participation.terms import start_term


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
    # The estimate in the response refuses an amount below the minimum.
    response = describe_participation(transaction, draft)
    transaction.insert_record(draft)
    return response


def open_participation(
    transaction: Transaction, actor: Actor, request: ParticipationOpenRequest
) -> ParticipationResponse:
    draft = _lock_openable_draft(transaction, actor, request.draft_id)
    amount, currency = draft.opening_amount, draft.currency
    access = get_payment_access(transaction, actor, draft.from_account_id)
    account = open_account(transaction, actor, currency, draft.branch_id, AccountType.PARTICIPATION)
    require_within_limit(transaction, actor, access, amount)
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
    return describe_participation(transaction, participation)


def _lock_openable_draft(transaction: Transaction, actor: Actor, draft_id: str) -> Participation:
    draft = transaction.get_record(Participation, draft_id, lock=True)
    if draft.maker_id != actor.user_id:
        raise NotFoundError("Participation", draft_id)
    if draft.status is not ParticipationStatus.DRAFT:
        raise ParticipationStatusError(f"draft_id={draft_id} already has status={draft.status}")
    ttl = timedelta(seconds=transaction.settings.draft_ttl_seconds)
    if draft.created_at + ttl <= transaction.now:
        raise ParticipationDraftExpiredError(f"draft_id={draft_id} has expired")
    return draft
