from datetime import datetime

from sqlalchemy import bindparam, func, select

from kervan.auth.actor import Actor
from kervan.auth.client_address import client_address
from kervan.common.database.paging import PageRequest, fetch_page, force_index
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.login.models import SignInEvent, SignInOutcome
from kervan.login.schemas import SignInEventResponse

SELECT_LAST_SIGN_IN = (
    force_index(select(SignInEvent), SignInEvent, "ix_sign_in_events_user_id_id")
    .where(
        SignInEvent.user_id == bindparam("user_id"), SignInEvent.outcome == SignInOutcome.SUCCEEDED
    )
    .order_by(SignInEvent.id.desc())
    .limit(1)
)
COUNT_LATER_EVENTS = select(func.count()).where(
    SignInEvent.user_id == bindparam("user_id"), SignInEvent.id > bindparam("event_id")
)


def record_sign_in(transaction: Transaction, user_id: str | None, outcome: SignInOutcome) -> None:
    transaction.insert_record(
        SignInEvent(
            user_id=user_id,
            outcome=outcome,
            client_address=client_address.get(),
            created_at=transaction.now,
        )
    )


def summarize_sign_ins(transaction: Transaction, user_id: str) -> tuple[datetime | None, int]:
    """Return the time of the last sign-in and the number of failed attempts since."""
    last = transaction.fetch_one(SELECT_LAST_SIGN_IN, user_id=user_id)
    failed_attempt_count = transaction.execute(
        COUNT_LATER_EVENTS, user_id=user_id, event_id=last.id if last else ""
    ).scalar_one()
    return last.created_at if last else None, failed_attempt_count


def list_sign_ins(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[SignInEventResponse]:
    statement = select(SignInEvent).where(SignInEvent.user_id == actor.user_id)
    events, next_cursor = fetch_page(
        transaction, SignInEvent, statement, page, "ix_sign_in_events_user_id_id"
    )
    items = [SignInEventResponse.model_validate(event) for event in events]
    return Page(items=items, next_cursor=next_cursor)
