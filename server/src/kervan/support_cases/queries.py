from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select

from kervan.auth.actor import Actor
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.ledger.models import Posting
from kervan.support_cases.models import CaseStatus, SupportCase, SupportMessage
from kervan.support_cases.schemas import (
    CaseTransactionResponse,
    SupportCaseResponse,
    SupportCaseSummary,
    SupportMessageResponse,
)


def list_own_cases(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[SupportCaseSummary]:
    statement = select(SupportCase).where(SupportCase.user_id == actor.user_id)
    cases, next_cursor = fetch_page(
        transaction, SupportCase, statement, page, "ix_support_cases_user_id_id"
    )
    items = [SupportCaseSummary.model_validate(case) for case in cases]
    return Page[SupportCaseSummary](items=items, next_cursor=next_cursor)


def get_own_case(
    transaction: Transaction, actor: Actor, case_id: str, *, lock: bool = False
) -> SupportCase:
    case = transaction.get_record(SupportCase, case_id, lock=lock)
    if case.user_id != actor.user_id:
        raise NotFoundError("SupportCase", case_id)
    return case


def get_case_response(transaction: Transaction, actor: Actor, case_id: str) -> SupportCaseResponse:
    return build_case_response(transaction, get_own_case(transaction, actor, case_id))


def build_case_response(transaction: Transaction, case: SupportCase) -> SupportCaseResponse:
    posting = find_case_posting(transaction, case)
    return SupportCaseResponse(
        **dict(SupportCaseSummary.model_validate(case)),
        transaction=CaseTransactionResponse.model_validate(posting) if posting else None,
        messages=[
            SupportMessageResponse(
                id=message.id,
                author="bank" if message.staff_user_id else "customer",
                text=message.text,
                created_at=message.created_at,
            )
            for message in list_messages(transaction, case.id)
        ],
    )


def count_open_cases(transaction: Transaction, due_before: datetime | None = None) -> int:
    statement = select(func.count()).where(SupportCase.status == CaseStatus.OPEN)
    if due_before is not None:
        statement = statement.where(SupportCase.due_at < due_before)
    return int(transaction.execute(statement).scalar_one())


def find_case_posting(transaction: Transaction, case: SupportCase) -> Posting | None:
    if case.posting_id is None:
        return None
    return transaction.fetch_one(select(Posting).where(Posting.id == case.posting_id))


def list_messages(transaction: Transaction, case_id: str) -> Sequence[SupportMessage]:
    statement = select(SupportMessage).where(SupportMessage.case_id == case_id)
    return transaction.fetch_all(statement.order_by(SupportMessage.id))
