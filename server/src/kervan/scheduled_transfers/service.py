"""Drafts, submits, skips and cancels schedules.

The one-time code that is entered at submission authorizes every run.
"""

from datetime import date, timedelta

from sqlalchemy import bindparam, func, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import AccountAccess, get_payment_access
from kervan.auth.schemas import ChallengeResponse
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import lock_open_account
from kervan.payment_controls.approval_requests import require_eligible_approvers
from kervan.payment_controls.drafts import DraftKind, get_default_expiry_time, lock_draft
from kervan.scheduled_transfers import errors
from kervan.scheduled_transfers.models import (
    ScheduledRunStatus,
    ScheduledTransfer,
    ScheduleFrequency,
    ScheduleStatus,
)
from kervan.scheduled_transfers.queries import (
    build_schedule_detail_response,
    can_manage_schedule,
    lock_schedule,
)
from kervan.scheduled_transfers.runs import record_run
from kervan.scheduled_transfers.schemas import (
    ScheduleDetailResponse,
    ScheduleDraftRequest,
    ScheduleSubmitRequest,
)
from kervan.transfers.drafts import plan_transfer
from kervan.transfers.errors import TransferStatusError
from kervan.transfers.holder_names import require_holder_name
from kervan.transfers.schemas import TransferPreviewRequest

MAX_START_DELAY = timedelta(days=366)
MAX_DURATION = timedelta(days=10 * 366)

CHALLENGE_PURPOSE = "scheduled_transfer"
CHALLENGE_ACTION = LocalizedText(
    tr="{name} (···{iban}) adlı alıcıya {when} {amount} transfer talimatı",
    en="send {amount} to {name} (···{iban}) {when}",
)
FREQUENCY_PHRASES = {
    ScheduleFrequency.ONCE: LocalizedText(tr="{date} tarihinde", en="on {date}"),
    ScheduleFrequency.WEEKLY: LocalizedText(
        tr="{date} tarihinden itibaren her hafta", en="every week from {date}"
    ),
    ScheduleFrequency.MONTHLY: LocalizedText(
        tr="{date} tarihinden itibaren her ay", en="every month from {date}"
    ),
}

COUNT_ACTIVE_SCHEDULES = select(func.count()).where(
    ScheduledTransfer.customer_id == bindparam("customer_id"),
    ScheduledTransfer.status == ScheduleStatus.ACTIVE,
)

SCHEDULE_DRAFTS = DraftKind(
    ScheduledTransfer,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is ScheduleStatus.DRAFT,
    get_expiry_time=get_default_expiry_time,
    status_error_type=TransferStatusError,
)


def create_draft(
    transaction: Transaction, actor: Actor, request: ScheduleDraftRequest
) -> ScheduleDetailResponse:
    """Validates and stores a draft. Funds are checked at each run, not here."""
    access = get_payment_access(transaction, actor, request.from_account_id)
    end_date = None if request.frequency is ScheduleFrequency.ONCE else request.end_date
    _require_valid_dates(transaction, request.start_date, end_date)
    _require_schedule_capacity(transaction, actor)
    plan = plan_transfer(
        transaction, access.account, TransferPreviewRequest.model_validate(request)
    )
    if request.easy_address is None:
        require_holder_name(transaction, actor, request.to_iban, request.to_name, field="toName")
    draft = transaction.insert_record(
        ScheduledTransfer(
            customer_id=actor.customer_id,
            maker_id=actor.user_id,
            from_account_id=access.account.id,
            to_iban=request.to_iban,
            to_name=request.to_name,
            easy_address=request.easy_address,
            amount=request.amount,
            currency=access.account.currency,
            estimated_fee=plan.fee,
            purpose=request.purpose,
            description=request.description or "",
            frequency=request.frequency,
            start_date=request.start_date,
            end_date=end_date,
            next_date=request.start_date,
            created_at=transaction.now,
        )
    )
    response = build_schedule_detail_response(transaction, actor, access, draft)
    if response.will_need_approval:
        require_eligible_approvers(transaction, actor, draft.from_account_id, draft.amount)
    return response


def send_draft_challenge(
    transaction: Transaction, actor: Actor, draft_id: str
) -> ChallengeResponse:
    draft, _ = _lock_submittable_draft(transaction, actor, draft_id)
    action = CHALLENGE_ACTION.fill_template(
        name=draft.to_name,
        iban=draft.to_iban[-4:],
        amount=localize_money(draft.amount, draft.currency),
        when=FREQUENCY_PHRASES[draft.frequency].fill_template(date=f"{draft.start_date:%d.%m.%Y}"),
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=draft.id,
        action=action,
    )


def submit_draft(
    transaction: Transaction, actor: Actor, request: ScheduleSubmitRequest
) -> ScheduleDetailResponse:
    draft, access = _lock_submittable_draft(transaction, actor, request.draft_id)
    consume_challenge(
        transaction, request, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=draft.id
    )
    _require_schedule_capacity(transaction, actor)
    schedule = transaction.update_record(ScheduledTransfer, draft, status=ScheduleStatus.ACTIVE)
    record_schedule_action(transaction, actor, "created", schedule)
    return build_schedule_detail_response(transaction, actor, access, schedule)


def skip_run(
    transaction: Transaction, actor: Actor, schedule_id: str, due_date: date
) -> ScheduleDetailResponse:
    schedule, access = _lock_manageable_schedule(transaction, actor, schedule_id)
    if schedule.status is not ScheduleStatus.ACTIVE or schedule.next_date != due_date:
        raise errors.ScheduleChangedError(f"due_date={due_date} is not the next run's date")
    schedule = record_run(transaction, schedule, ScheduledRunStatus.SKIPPED)
    record_schedule_action(transaction, actor, "skipped", schedule)
    return build_schedule_detail_response(transaction, actor, access, schedule)


def cancel_schedule(
    transaction: Transaction, actor: Actor, schedule_id: str
) -> ScheduleDetailResponse:
    schedule, access = _lock_manageable_schedule(transaction, actor, schedule_id)
    if schedule.status is ScheduleStatus.ACTIVE:
        schedule = transaction.update_record(
            ScheduledTransfer, schedule, status=ScheduleStatus.CANCELLED, next_date=None
        )
        record_schedule_action(transaction, actor, "cancelled", schedule)
    elif schedule.status is not ScheduleStatus.CANCELLED:
        raise errors.ScheduleChangedError(f"schedule_id={schedule_id} has status={schedule.status}")
    return build_schedule_detail_response(transaction, actor, access, schedule)


def _require_valid_dates(transaction: Transaction, start_date: date, end_date: date | None) -> None:
    today = get_local_date(transaction.now)
    if not today < start_date <= today + MAX_START_DELAY:
        raise errors.ScheduleDateError(
            f"start_date={start_date} must be within the year after {today}", field="startDate"
        )
    if end_date is not None and not start_date <= end_date <= start_date + MAX_DURATION:
        raise errors.ScheduleDateError(
            f"end_date={end_date} must be within ten years from {start_date}", field="endDate"
        )


def _require_schedule_capacity(transaction: Transaction, actor: Actor) -> None:
    count = transaction.execute(COUNT_ACTIVE_SCHEDULES, customer_id=actor.customer_id).scalar_one()
    if count >= transaction.settings.max_scheduled_transfer_count:
        raise errors.TooManySchedulesError(
            f"customer_id={actor.customer_id} already has active_count={count}"
        )


def _lock_submittable_draft(
    transaction: Transaction, actor: Actor, draft_id: str
) -> tuple[ScheduledTransfer, AccountAccess]:
    draft = lock_draft(transaction, actor, SCHEDULE_DRAFTS, draft_id)
    access = get_payment_access(transaction, actor, draft.from_account_id)
    lock_open_account(transaction, draft.from_account_id)
    return draft, access


def _lock_manageable_schedule(
    transaction: Transaction, actor: Actor, schedule_id: str
) -> tuple[ScheduledTransfer, AccountAccess]:
    schedule, access = lock_schedule(transaction, actor, schedule_id)
    if not can_manage_schedule(actor, access, schedule):
        raise ForbiddenError(f"user_id={actor.user_id} cannot change schedule_id={schedule_id}")
    return schedule, access


def record_schedule_action(
    transaction: Transaction, actor: Actor, verb: str, schedule: ScheduledTransfer
) -> None:
    record_user_action(
        transaction,
        actor,
        f"scheduled_transfer.{verb}",
        schedule.id,
        amount=str(schedule.amount),
        currency=schedule.currency,
        counterparty=schedule.to_name,
    )
