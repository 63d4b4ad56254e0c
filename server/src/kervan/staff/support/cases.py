"""Lists, shows and answers support cases."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from sqlalchemy import select

from kervan.auth.access_blocks import list_access_blocks
from kervan.auth.models import Customer, User
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Schema
from kervan.common.text import LocalizedText
from kervan.ledger.models import Posting
from kervan.staff.approvals.kinds import DetailRows
from kervan.staff.audit import record_staff_action
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffUser
from kervan.staff.names import get_actor_names
from kervan.staff.support import disputes
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import find_pending_approval
from kervan.support_cases.answers import answer_case, send_reply
from kervan.support_cases.models import CaseStatus, SupportCase, SupportMessage
from kervan.support_cases.queries import find_case_posting, list_messages
from kervan.support_cases.schemas import MessageText

MAX_QUEUE_LENGTH = 200
NEW_MESSAGE = LocalizedText(
    "Siz yazarken talebe yeni bir mesaj eklendi. Okuyun ve gerekiyorsa yeniden gönderin.",
    "A new message arrived while you were writing. Read it, and send again if needed.",
)
DISPUTE_NEEDS_DECISION = LocalizedText(
    "Bir itiraz, kabul veya ret kararıyla kapanır.", "A dispute ends by being upheld or declined."
)


class ReplyForm(Schema):
    # `update` leaves the case open.
    intent: Literal["answer", "update", "uphold", "decline"]
    message: MessageText
    # The number of messages that the page showed, which detects a stale form.
    message_count: int


@dataclass(frozen=True, slots=True)
class CaseList:
    cases: Sequence[SupportCase]
    user_names: dict[str | None, str]
    next_cursor: str | None
    now: datetime


@dataclass(frozen=True, slots=True)
class CaseOverview:
    case: SupportCase
    customer: Customer
    user: User
    is_blocked: bool
    posting: Posting | None
    messages: Sequence[SupportMessage]
    staff_names: dict[str | None, str]
    dispute_rows: DetailRows
    is_undecided_dispute: bool
    pending_upholding: StaffApproval | None
    now: datetime


def list_cases(transaction: Transaction, status: CaseStatus, page: PageRequest) -> CaseList:
    """Return open cases by deadline, the earliest first, or a page of answered ones."""
    statement = select(SupportCase).where(SupportCase.status == status)
    if status is CaseStatus.OPEN:
        queue = statement.order_by(SupportCase.due_at, SupportCase.id).limit(MAX_QUEUE_LENGTH)
        cases, next_cursor = transaction.fetch_all(queue), None
    else:
        cases, next_cursor = fetch_page(transaction, SupportCase, statement, page)
    user_names = get_actor_names(transaction, {case.user_id for case in cases})
    return CaseList(cases, user_names, next_cursor, transaction.now)


def view_case(transaction: Transaction, staff_user: StaffUser, case_id: str) -> CaseOverview:
    case = transaction.get_record(SupportCase, case_id)
    _record_action(transaction, staff_user, case, "staff.case_viewed")
    messages = list_messages(transaction, case_id)
    return CaseOverview(
        case=case,
        customer=transaction.get_record(Customer, case.customer_id),
        user=transaction.get_record(User, case.user_id),
        is_blocked=bool(list_access_blocks(transaction, [case.user_id])),
        posting=find_case_posting(transaction, case),
        messages=messages,
        staff_names=get_actor_names(transaction, {item.staff_user_id for item in messages}),
        dispute_rows=disputes.list_dispute_rows(transaction, case),
        is_undecided_dispute=disputes.is_undecided_dispute(case),
        pending_upholding=find_pending_approval(
            transaction, disputes.DISPUTE_UPHOLDING.name, case_id
        ),
        now=transaction.now,
    )


def submit_reply(
    transaction: Transaction, staff_user: StaffUser, case_id: str, form: ReplyForm
) -> StaffApproval | None:
    """Send the reply and return None. For `uphold`, return a pending approval request instead."""
    case = transaction.get_record(SupportCase, case_id, lock=True)
    if len(list_messages(transaction, case_id)) != form.message_count:
        raise ActionConflictError(f"message_count={form.message_count} is stale", NEW_MESSAGE)
    if form.intent == "uphold":
        return disputes.request_upholding(transaction, staff_user, case, form.message)

    if form.intent == "decline":
        disputes.decline_dispute(transaction, staff_user, case, form.message)
    elif form.intent == "update":
        send_reply(transaction, case, staff_user.id, form.message)
    elif disputes.is_undecided_dispute(case):
        raise ActionConflictError(f"case_id={case_id} has no outcome", DISPUTE_NEEDS_DECISION)
    else:
        answer_case(transaction, case, staff_user.id, form.message)
    _record_action(transaction, staff_user, case, "staff.case_answered", intent=form.intent)
    return None


def _record_action(
    transaction: Transaction, staff_user: StaffUser, case: SupportCase, action: str, **details: str
) -> None:
    record_staff_action(
        transaction,
        staff_user,
        action,
        case.id,
        customer_id=case.customer_id,
        details={"reference": case.reference, **details},
    )
