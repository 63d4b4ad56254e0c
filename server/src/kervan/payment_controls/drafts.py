"""Locks and validates the draft that a user reviewed, before it is paid."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, Protocol

from kervan.auth.actor import Actor
from kervan.common.database.transaction import EntityT, Transaction
from kervan.common.errors import ApiError, NotFoundError
from kervan.common.settings import Settings
from kervan.payment_controls.errors import DraftExpiredError


class HasCreationTime(Protocol):
    @property
    def created_at(self) -> datetime: ...


def get_default_expiry_time(draft: HasCreationTime, settings: Settings) -> datetime:
    return draft.created_at + timedelta(seconds=settings.draft_ttl_seconds)


@dataclass(frozen=True)
class DraftKind(Generic[EntityT]):
    """Describes how one model stores a draft's owner, status and expiry."""

    model: type[EntityT]
    get_owner_id: Callable[[EntityT], str]
    is_unsubmitted: Callable[[EntityT], bool]
    get_expiry_time: Callable[[EntityT, Settings], datetime]
    status_error_type: type[ApiError]
    expiry_error_type: type[ApiError] = DraftExpiredError


def lock_draft(
    transaction: Transaction, actor: Actor, kind: DraftKind[EntityT], draft_id: str
) -> EntityT:
    """Returns the locked draft. Raises unless it is `actor`'s, unsubmitted and unexpired."""
    draft = transaction.get_record(kind.model, draft_id, lock=True)
    if kind.get_owner_id(draft) != actor.user_id:
        raise NotFoundError(kind.model.__name__, draft_id)
    if not kind.is_unsubmitted(draft):
        raise kind.status_error_type(f"draft_id={draft_id} is already submitted")
    expiry_time = kind.get_expiry_time(draft, transaction.settings)
    if expiry_time <= transaction.now:
        raise kind.expiry_error_type(f"draft_id={draft_id} expired at {expiry_time}")
    return draft
