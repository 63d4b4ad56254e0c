"""A user's access: blocks, sessions and the sign-in lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from pydantic import BaseModel
from sqlalchemy import select

from kervan.auth.access_blocks import (
    AccessBlock,
    BlockOrigin,
    find_access_block,
    list_access_blocks,
)
from kervan.auth.attempt_counters import LOGIN, AttemptCounter
from kervan.auth.blocking import block_access, unblock_access
from kervan.auth.models import Customer, Device, User, UserSession
from kervan.auth.sessions import revoke_access
from kervan.common.database.paging import PageRequest
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.devices.service import find_device
from kervan.login.attempts import clear_attempts, get_user_counter_id
from kervan.login.models import SignInEvent
from kervan.password_reset.codes import PASSWORD_RESET
from kervan.payment_controls.waiting_payments import WaitingPayment
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.audit import record_staff_action
from kervan.staff.customers import list_sign_ins
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.names import get_actor_names
from kervan.staff.support import labels
from kervan.staff.support.notices import notify_by_app_and_sms
from kervan.staff.support.waiting_payments import list_stoppable_payments
from kervan.staff_approvals.models import StaffApproval

NOTICE_TITLE = LocalizedText("Mobil erişiminizde değişiklik", "A change to your mobile access")
BLOCKED = LocalizedText(
    "Güvenliğiniz için mobil erişiminizi kapattık. Açtırmak için bize ulaşın.",
    "We blocked your mobile access to protect you. Contact us to reopen it.",
)
UNBLOCKED = LocalizedText(
    "Mobil erişiminize koyduğumuz engeli kaldırdık.", "We lifted our block on your mobile access."
)
REOPENED = LocalizedText(
    "Mobil erişiminiz isteğiniz üzerine yeniden açıldı. Siz istemediyseniz hemen bize ulaşın.",
    "Your mobile access was reopened at your request. If you did not ask, contact us at once.",
)
SESSIONS_ENDED = LocalizedText(
    "Güvenliğiniz için açık oturumunuzu kapattık.", "We ended your open session to protect you."
)
LOCK_CLEARED = LocalizedText(
    "Giriş kilidinizi kaldırdık. Siz istemediyseniz hemen bize ulaşın.",
    "We cleared your sign-in lock. If you did not ask, contact us at once.",
)
ACCESS_CHANGED = LocalizedText(
    "Kullanıcının erişimi bu arada değişti. Güncel durumu kontrol edin.",
    "The user's access changed in the meantime. Check its current state.",
)
CHANNEL_NAMES = {
    "branch": LocalizedText("Şubede, kimliğiyle", "At a branch, with their ID"),
    "phone": LocalizedText("Telefonda, kimlik doğrulamasıyla", "By phone, after an identity check"),
}


class AccessForm(ReasonForm):
    intent: Literal["block", "unblock", "end_sessions", "clear_lock"]


class ReopeningForm(ReasonForm):
    # The channel through which the customer requested the reopening.
    channel: Literal["branch", "phone"]


class AccessReopening(BaseModel):
    user_id: str
    # The request covers only this block, not one that the customer creates later.
    block_id: str
    channel: str


@dataclass(frozen=True, slots=True)
class UserOverview:
    user: User
    customer: Customer
    blocks: dict[BlockOrigin, AccessBlock]
    actor_names: dict[str | None, str]
    locked_until: datetime | None
    has_session: bool
    device: Device | None
    stoppable_payments: list[WaitingPayment]
    sign_ins: Sequence[SignInEvent]
    next_cursor: str | None


def view_user(
    transaction: Transaction, staff_user: StaffUser, user_id: str, page: PageRequest
) -> UserOverview:
    user = transaction.get_record(User, user_id)
    record_staff_action(
        transaction, staff_user, "staff.user_viewed", user_id, customer_id=user.customer_id
    )
    blocks = list_access_blocks(transaction, [user_id])
    sign_ins, next_cursor = list_sign_ins(transaction, user_id, page)
    idle_cutoff = transaction.now - timedelta(seconds=transaction.settings.session_idle_seconds)
    session = transaction.fetch_one(select(UserSession).where(UserSession.user_id == user_id))
    return UserOverview(
        user=user,
        customer=transaction.get_record(Customer, user.customer_id),
        blocks={block.origin: block for block in blocks},
        actor_names=get_actor_names(transaction, {block.actor_id for block in blocks}),
        locked_until=_find_lock_end(transaction, user),
        has_session=session is not None and session.renewed_at > idle_cutoff,
        device=find_device(transaction, user_id),
        stoppable_payments=list_stoppable_payments(transaction, user),
        sign_ins=sign_ins,
        next_cursor=next_cursor,
    )


def change_access(
    transaction: Transaction, staff_user: StaffUser, user_id: str, form: AccessForm
) -> None:
    user = transaction.get_record(User, user_id, lock=True)
    if form.intent in ("block", "unblock"):
        is_blocking = form.intent == "block"
        change = block_access if is_blocking else unblock_access
        if not change(
            transaction, user, BlockOrigin.STAFF, actor_id=staff_user.id, reason=form.reason
        ):
            raise ActionConflictError(f"intent={form.intent} changes nothing", ACCESS_CHANGED)
        body = BLOCKED if is_blocking else UNBLOCKED
    elif form.intent == "end_sessions":
        revoke_access(transaction, user_id)
        _record_action(transaction, staff_user, user, "access.sessions_ended", form.reason)
        body = SESSIONS_ENDED
    else:
        if _find_lock_end(transaction, user) is None:
            raise ActionConflictError(f"user_id={user_id} is not locked", ACCESS_CHANGED)
        for counter_id in _list_counter_ids(transaction, user):
            clear_attempts(transaction, counter_id)
        _record_action(transaction, staff_user, user, "access.lock_cleared", form.reason)
        body = LOCK_CLEARED
    notify_by_app_and_sms(transaction, user, NOTICE_TITLE, body)


def request_reopening(
    transaction: Transaction, staff_user: StaffUser, user_id: str, form: ReopeningForm
) -> StaffApproval:
    user = transaction.get_record(User, user_id)
    block = find_access_block(transaction, user_id, BlockOrigin.CUSTOMER)
    if block is None:
        raise ActionConflictError(f"user_id={user_id} did not close access", ACCESS_CHANGED)
    return ACCESS_REOPENING.request_approval(
        transaction,
        staff_user,
        AccessReopening(user_id=user_id, block_id=block.id, channel=form.channel),
        subject_id=user_id,
        customer_id=user.customer_id,
        reason=form.reason,
    )


def _list_reopening_rows(transaction: Transaction, payload: AccessReopening) -> DetailRows:
    return [
        (labels.NAME, transaction.get_record(User, payload.user_id).name),
        (LocalizedText("Müşterinin talebi", "The customer asked"), CHANNEL_NAMES[payload.channel]),
    ]


def _reopen_access(transaction: Transaction, decision: Decision[AccessReopening]) -> None:
    user = transaction.get_record(User, decision.payload.user_id, lock=True)
    block = find_access_block(transaction, user.id, BlockOrigin.CUSTOMER)
    if block is None or block.id != decision.payload.block_id:
        raise ActionConflictError(
            f"block_id={decision.payload.block_id} no longer exists", ACCESS_CHANGED
        )
    unblock_access(
        transaction,
        user,
        block.origin,
        actor_id=decision.decider.id,
        reason=decision.approval.reason,
    )
    notify_by_app_and_sms(transaction, user, NOTICE_TITLE, REOPENED)


def _list_counter_ids(transaction: Transaction, user: User) -> list[str]:
    flows = (LOGIN, PASSWORD_RESET)
    return [get_user_counter_id(transaction.settings, flow, user.id) for flow in flows]


def _find_lock_end(transaction: Transaction, user: User) -> datetime | None:
    locks = transaction.fetch_all(
        select(AttemptCounter).where(
            AttemptCounter.id.in_(_list_counter_ids(transaction, user)),
            AttemptCounter.locked_until > transaction.now,
        )
    )
    return max((lock.locked_until for lock in locks if lock.locked_until), default=None)


def _record_action(
    transaction: Transaction, staff_user: StaffUser, user: User, action: str, reason: str
) -> None:
    record_staff_action(
        transaction,
        staff_user,
        action,
        user.id,
        customer_id=user.customer_id,
        details={"counterparty": user.name, "staff_reason": reason},
    )


ACCESS_REOPENING = ApprovalKind(
    name="access_reopening",
    title=LocalizedText("Erişimin yeniden açılması", "Reopening access"),
    role=StaffRole.SUPPORT,
    payload_type=AccessReopening,
    list_rows=_list_reopening_rows,
    apply=_reopen_access,
)
