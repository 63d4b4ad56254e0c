"""Reads the schedules of the accounts that a user can see."""

from sqlalchemy import Select, bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.policy import (
    AccountAccess,
    Capability,
    get_account_access,
    has_capability,
    list_account_access,
)
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.ledger.corrections import fetch_correction_times
from kervan.payment_controls.limits import always_exceeds_limit
from kervan.scheduled_transfers.models import ScheduledRun, ScheduledTransfer, ScheduleStatus
from kervan.scheduled_transfers.recurrence import list_upcoming_dates
from kervan.scheduled_transfers.schemas import (
    ScheduleDetailResponse,
    ScheduledRunResponse,
    ScheduleResponse,
)
from kervan.transfers.banks import get_bank_name, is_own_bank
from kervan.transfers.models import Transfer, TransferType
from kervan.transfers.terms import list_transfer_types

UPCOMING_DATE_COUNT = 3
LISTED_RUN_COUNT = 24

SELECT_LATEST_RUNS = (
    select(
        ScheduledRun,
        Transfer.status.label("transfer_status"),
        Transfer.is_awaiting_core,
        Transfer.entry_id,
    )
    .outerjoin(Transfer)
    .where(ScheduledRun.schedule_id == bindparam("schedule_id"))
    .order_by(ScheduledRun.due_date.desc())
    .limit(LISTED_RUN_COUNT)
)


def list_active_schedules(transaction: Transaction, actor: Actor) -> Page[ScheduleResponse]:
    """Returns all active schedules by `next_date`. Their count is capped, so there is one page."""
    statement = select_visible_schedules(transaction, actor, [ScheduleStatus.ACTIVE])
    schedules = transaction.fetch_all(
        statement.order_by(ScheduledTransfer.next_date, ScheduledTransfer.id)
    )
    return Page[ScheduleResponse](
        items=[_build_schedule_response(transaction, item) for item in schedules]
    )


def list_ended_schedules(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[ScheduleResponse]:
    statuses = [ScheduleStatus.COMPLETED, ScheduleStatus.CANCELLED]
    statement = select_visible_schedules(transaction, actor, statuses)
    schedules, next_cursor = fetch_page(
        transaction, ScheduledTransfer, statement, page, "ix_scheduled_transfers_customer_id_id"
    )
    items = [_build_schedule_response(transaction, item) for item in schedules]
    return Page[ScheduleResponse](items=items, next_cursor=next_cursor)


def get_schedule(
    transaction: Transaction, actor: Actor, schedule_id: str
) -> ScheduleDetailResponse:
    schedule, access = lock_schedule(transaction, actor, schedule_id)
    return build_schedule_detail_response(transaction, actor, access, schedule)


def lock_schedule(
    transaction: Transaction, actor: Actor, schedule_id: str
) -> tuple[ScheduledTransfer, AccountAccess]:
    schedule = transaction.get_record(ScheduledTransfer, schedule_id, lock=True)
    if schedule.customer_id != actor.customer_id:
        raise NotFoundError("ScheduledTransfer", schedule_id)
    return schedule, get_account_access(transaction, actor, schedule.from_account_id)


def can_manage_schedule(actor: Actor, access: AccountAccess, schedule: ScheduledTransfer) -> bool:
    is_maker = schedule.maker_id == actor.user_id and has_capability(actor, Capability.PAY)
    return is_maker or access.can_approve


def build_schedule_detail_response(
    transaction: Transaction, actor: Actor, access: AccountAccess, schedule: ScheduledTransfer
) -> ScheduleDetailResponse:
    is_maker = schedule.maker_id == actor.user_id
    is_internal = is_own_bank(transaction.settings, schedule.to_iban)
    suggested_type = list_transfer_types(transaction.settings, schedule.amount, is_internal)[0]
    is_active = schedule.status is ScheduleStatus.ACTIVE
    return ScheduleDetailResponse(
        **dict(_build_schedule_response(transaction, schedule)),
        can_manage=is_active and can_manage_schedule(actor, access, schedule),
        can_change=is_active and is_maker and access.can_initiate,
        will_need_approval=is_maker
        and always_exceeds_limit(transaction, actor, schedule.from_account_id, schedule.amount),
        waits_for_business_day=suggested_type is TransferType.EFT,
        upcoming_dates=list_upcoming_dates(schedule, UPCOMING_DATE_COUNT),
        runs=_list_latest_runs(transaction, schedule.id),
    )


def select_visible_schedules(
    transaction: Transaction, actor: Actor, statuses: list[ScheduleStatus]
) -> Select[ScheduledTransfer]:
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    return select(ScheduledTransfer).where(
        ScheduledTransfer.customer_id == actor.customer_id,
        ScheduledTransfer.status.in_(statuses),
        ScheduledTransfer.from_account_id.in_(account_ids),
    )


def _list_latest_runs(transaction: Transaction, schedule_id: str) -> list[ScheduledRunResponse]:
    rows = transaction.execute(SELECT_LATEST_RUNS, schedule_id=schedule_id).all()
    correction_times = fetch_correction_times(transaction, [row.entry_id for row in rows])
    runs = []
    for row in rows:
        run = ScheduledRunResponse.model_validate(row)
        run.corrected_at = correction_times.get(row.entry_id)
        runs.append(run)
    return runs


def _build_schedule_response(
    transaction: Transaction, schedule: ScheduledTransfer
) -> ScheduleResponse:
    response = ScheduleResponse.model_validate(schedule)
    response.to_bank_name = get_bank_name(transaction.settings, schedule.to_iban)
    return response
