from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.common.audit import AuditEvent
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.companies.schemas import ActivityResponse

# These events record that staff looked at a record, which is the bank's own business.
BANK_ONLY_ACTION_PREFIX = "staff."


def list_activity(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[ActivityResponse]:
    statement = select(AuditEvent).where(
        AuditEvent.customer_id == actor.customer_id,
        AuditEvent.action != "confirmation.signed",
        ~AuditEvent.action.startswith(BANK_ONLY_ACTION_PREFIX),
    )
    events, next_cursor = fetch_page(
        transaction, AuditEvent, statement, page, "ix_audit_events_customer_id_id"
    )
    users = transaction.fetch_all(select(User).where(User.customer_id == actor.customer_id))
    user_names = {user.id: user.name for user in users}
    items = [_describe_event(event, user_names.get(event.actor_id or "")) for event in events]
    return Page[ActivityResponse](items=items, next_cursor=next_cursor)


def _describe_event(event: AuditEvent, actor_name: str | None) -> ActivityResponse:
    """The schema picks the details that a customer may see; the rest are for the bank."""
    return ActivityResponse.model_validate(
        {
            **(event.details or {}),
            "id": event.id,
            "action": event.action,
            "actor_name": actor_name,
            "created_at": event.created_at,
        }
    )
