"""Changes a schedule's amount, or accepts the new holder of its Kolay Adres.

Both changes require a one-time code.
"""

from dataclasses import dataclass
from decimal import Decimal

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import AccountAccess, get_payment_access
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.payment_controls.approval_requests import require_eligible_approvers
from kervan.payment_controls.limits import always_exceeds_limit
from kervan.scheduled_transfers.errors import ScheduleChangedError
from kervan.scheduled_transfers.models import ScheduledTransfer, ScheduleStatus
from kervan.scheduled_transfers.queries import build_schedule_detail_response, lock_schedule
from kervan.scheduled_transfers.schemas import (
    ScheduleChange,
    ScheduleChangeRequest,
    ScheduleDetailResponse,
)
from kervan.scheduled_transfers.service import record_schedule_action
from kervan.transfers.drafts import plan_transfer
from kervan.transfers.schemas import TransferPreviewRequest

CHALLENGE_PURPOSE = "scheduled_transfer_change"
CHALLENGE_ACTION = LocalizedText(
    tr="talimatınızla {name} (···{iban}) adlı alıcıya bundan sonra {amount} gönderimi",
    en="change a scheduled transfer to {amount} for {name} (···{iban})",
)


@dataclass(frozen=True, slots=True)
class ChangePlan:
    schedule: ScheduledTransfer
    access: AccountAccess
    to_iban: str
    to_name: str
    amount: Decimal
    fee: Decimal

    @property
    def challenge_subject(self) -> str:
        """The text that the one-time code is bound to.

        It includes `schedule.amount`, so that a concurrent amount change invalidates the code.
        """
        return f"{self.schedule.id} {self.schedule.amount} {self.to_iban} {self.amount:.2f}"


def send_change_challenge(
    transaction: Transaction, actor: Actor, schedule_id: str, change: ScheduleChange
) -> ChallengeResponse:
    plan = _plan_change(transaction, actor, schedule_id, change)
    action = CHALLENGE_ACTION.fill_template(
        name=plan.to_name,
        iban=plan.to_iban[-4:],
        amount=localize_money(plan.amount, plan.schedule.currency),
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=plan.challenge_subject,
        action=action,
    )


def change_schedule(
    transaction: Transaction, actor: Actor, schedule_id: str, request: ScheduleChangeRequest
) -> ScheduleDetailResponse:
    plan = _plan_change(transaction, actor, schedule_id, request)
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=plan.challenge_subject,
    )
    schedule = transaction.update_record(
        ScheduledTransfer, plan.schedule, amount=plan.amount, estimated_fee=plan.fee
    )
    if plan.to_iban != schedule.to_iban:
        schedule = transaction.update_record(
            ScheduledTransfer,
            schedule,
            to_iban=plan.to_iban,
            to_name=plan.to_name,
            address_problem=None,
            new_holder_iban=None,
            new_holder_name=None,
        )
    if plan.amount > plan.schedule.amount or plan.to_iban != plan.schedule.to_iban:
        # Personal limits treat the schedule as new from now on, so a change cannot bypass them.
        schedule = transaction.update_record(
            ScheduledTransfer,
            schedule,
            extended_at=transaction.now,
            is_exempt_from_default_limit=False,
        )
    record_schedule_action(transaction, actor, "changed", schedule)
    return build_schedule_detail_response(transaction, actor, plan.access, schedule)


def _plan_change(
    transaction: Transaction, actor: Actor, schedule_id: str, change: ScheduleChange
) -> ChangePlan:
    """Validates `change`.

    Only the maker can change a schedule, because its runs use their limits.
    """
    schedule, _ = lock_schedule(transaction, actor, schedule_id)
    if schedule.maker_id != actor.user_id:
        raise ForbiddenError(
            f"user_id={actor.user_id} is not the maker of schedule_id={schedule_id}"
        )
    access = get_payment_access(transaction, actor, schedule.from_account_id)
    if schedule.status is not ScheduleStatus.ACTIVE:
        raise ScheduleChangedError(f"schedule_id={schedule_id} has status={schedule.status}")
    to_iban, to_name = schedule.to_iban, schedule.to_name
    if change.new_holder_iban is not None:
        if change.new_holder_iban != schedule.new_holder_iban or not schedule.new_holder_name:
            raise ScheduleChangedError(
                f"new_holder_iban does not match that of schedule_id={schedule_id}"
            )
        to_iban, to_name = change.new_holder_iban, schedule.new_holder_name
    amount = change.amount or schedule.amount
    if always_exceeds_limit(transaction, actor, schedule.from_account_id, amount):
        require_eligible_approvers(transaction, actor, schedule.from_account_id, amount)
    request = TransferPreviewRequest(
        from_account_id=schedule.from_account_id, to_iban=to_iban, amount=amount
    )
    fee = plan_transfer(transaction, access.account, request).fee
    return ChangePlan(schedule, access, to_iban, to_name, amount, fee)
