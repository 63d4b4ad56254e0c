from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Select, select

from kervan.auth.actor import Actor
from kervan.common.audit import AuditEvent
from kervan.common.calendar import get_start_of_day
from kervan.common.database.paging import fetch_page
from kervan.common.database.paging_by_time import fetch_page_by_time
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.companies.change_queries import get_visible_currencies
from kervan.companies.differences import list_differences
from kervan.companies.models import CompanyChange
from kervan.companies.schemas import (
    ActivityFilter,
    ActivityListRequest,
    ActivityResponse,
)
from kervan.companies.users import get_user_names


def list_activity(
    transaction: Transaction, actor: Actor, query: ActivityListRequest
) -> Page[ActivityResponse]:
    events, next_cursor = _fetch_event_page(transaction, actor, query)
    names = get_user_names(transaction, actor.customer_id)
    currencies = get_visible_currencies(transaction, actor)
    change_ids = {(event.details or {}).get("change_id") for event in events} - {None}
    changes = transaction.fetch_all(select(CompanyChange).where(CompanyChange.id.in_(change_ids)))
    differences = {change.id: list_differences(change, currencies) for change in changes}

    def build_response(event: AuditEvent) -> ActivityResponse:
        """Builds the response, with only those keys of `details` that ActivityResponse declares."""
        details = event.details or {}
        return ActivityResponse.model_validate(
            {
                **details,
                "id": event.id,
                "action": event.action,
                "actor_name": names.get(event.actor_id),
                "differences": differences.get(details.get("change_id", ""), []),
                "created_at": event.created_at,
            }
        )

    items = [build_response(event) for event in events]
    return Page[ActivityResponse](items=items, next_cursor=next_cursor)


def _fetch_event_page(
    transaction: Transaction, actor: Actor, query: ActivityListRequest
) -> tuple[Sequence[AuditEvent], str | None]:
    """Returns one page of events and the next cursor, using the index for `query`'s filters."""
    statement = _select_events(actor, query)
    if query.user_id is not None:
        index_name = "ix_audit_events_customer_id_actor_id_created_at"
    elif query.category is not None:
        index_name = "ix_audit_events_customer_id_category_created_at"
    elif query.start_date is not None or query.end_date is not None:
        index_name = "ix_audit_events_customer_id_created_at"
    else:
        index_name = "ix_audit_events_customer_id_id"
        return fetch_page(transaction, AuditEvent, statement, query, index_name)
    return fetch_page_by_time(
        transaction, AuditEvent, AuditEvent.created_at, statement, query, index_name
    )


def _select_events(actor: Actor, query: ActivityFilter) -> Select[AuditEvent]:
    statement = select(AuditEvent).where(
        AuditEvent.customer_id == actor.customer_id, AuditEvent.category.is_not(None)
    )
    if query.user_id is not None:
        statement = statement.where(AuditEvent.actor_id == query.user_id)
    if query.start_date is not None:
        statement = statement.where(AuditEvent.created_at >= get_start_of_day(query.start_date))
    if query.end_date is not None:
        end_time = get_start_of_day(query.end_date + timedelta(days=1))
        statement = statement.where(AuditEvent.created_at < end_time)
    if query.category is not None:
        statement = statement.where(AuditEvent.category == query.category)
    return statement
