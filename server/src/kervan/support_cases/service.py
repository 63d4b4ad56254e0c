"""Customer actions on a support case. Staff actions are in `answers.py`."""

from datetime import datetime, timedelta

from kervan.accounts.statements import get_posting
from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.references import generate_reference
from kervan.support_cases.models import CaseStatus, CaseTopic, SupportCase, SupportMessage
from kervan.support_cases.queries import build_case_response, get_own_case
from kervan.support_cases.schemas import (
    SupportCaseRequest,
    SupportCaseResponse,
    SupportMessageRequest,
)


def submit_case(
    transaction: Transaction, actor: Actor, request: SupportCaseRequest
) -> SupportCaseResponse:
    posting_id = None
    if line := request.transaction:
        posting_id = get_posting(transaction, actor, line.account_id, line.line_id).id
    case = open_case(
        transaction,
        actor,
        topic=CaseTopic(request.topic),
        message=request.message,
        posting_id=posting_id,
    )
    return build_case_response(transaction, case)


def open_case(
    transaction: Transaction,
    actor: Actor,
    *,
    topic: CaseTopic,
    message: str,
    due_at: datetime | None = None,
    subject_id: str | None = None,
    posting_id: int | None = None,
) -> SupportCase:
    """Create a case. The caller must check that `actor` can see `subject_id` and `posting_id`."""
    case = transaction.insert_record(
        SupportCase(
            reference=generate_reference(transaction.now),
            customer_id=actor.customer_id,
            user_id=actor.user_id,
            topic=topic,
            posting_id=posting_id,
            subject_id=subject_id,
            created_at=transaction.now,
            due_at=due_at or _calculate_deadline(transaction, topic),
        )
    )
    _add_customer_message(transaction, case, message)
    return case


def reply_to_case(
    transaction: Transaction, actor: Actor, case_id: str, request: SupportMessageRequest
) -> SupportCaseResponse:
    """Add the user's message. An answered case reopens with a new `due_at`."""
    case = get_own_case(transaction, actor, case_id, lock=True)
    _add_customer_message(transaction, case, request.message)
    if case.status is CaseStatus.ANSWERED:
        case = transaction.update_record(
            SupportCase,
            case,
            status=CaseStatus.OPEN,
            due_at=_calculate_deadline(transaction, case.topic),
            answered_at=None,
        )
    return build_case_response(transaction, case)


def _add_customer_message(transaction: Transaction, case: SupportCase, text: str) -> None:
    limit = transaction.settings.daily_support_message_limit
    consume_rate_limit(transaction, "support_message", case.user_id, limit, timedelta(days=1))
    transaction.insert_record(
        SupportMessage(case_id=case.id, staff_user_id=None, text=text, created_at=transaction.now)
    )


def _calculate_deadline(transaction: Transaction, topic: CaseTopic) -> datetime:
    settings = transaction.settings
    is_fraud = topic is CaseTopic.FRAUD
    hours = settings.fraud_case_answer_hours if is_fraud else settings.support_case_answer_hours
    return transaction.now + timedelta(hours=hours)
