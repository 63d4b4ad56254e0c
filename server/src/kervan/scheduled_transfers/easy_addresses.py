"""Resolves the Kolay Adres of a schedule before each run, outside the run's transaction."""

from datetime import date, timedelta

import structlog
from sqlalchemy import bindparam, select

from kervan.common.database.transaction import Transaction
from kervan.common.jobs.record_errors import suppress_record_error
from kervan.common.services import Services
from kervan.common.text import mask_name
from kervan.gateways.http import GatewayError
from kervan.gateways.payments import EasyAddressEntry
from kervan.payment_controls.automatic_payments import get_latest_due_date
from kervan.scheduled_transfers.models import AddressProblem, ScheduledTransfer, ScheduleStatus
from kervan.transfers.easy_address_holders import has_same_holder, store_holder

# An address is resolved this long before its run is due, so that the run is not executed after the
# account's lower-priority automatic payments.
RESOLUTION_LEAD_TIME = timedelta(minutes=1)
logger = structlog.get_logger()

SELECT_DUE_SCHEDULES = (
    select(ScheduledTransfer)
    .where(
        ScheduledTransfer.status == ScheduleStatus.ACTIVE,
        ScheduledTransfer.next_date <= bindparam("due_date"),
        ScheduledTransfer.easy_address.is_not(None),
    )
    .order_by(ScheduledTransfer.address_resolved_date)
)


def resolve_due_easy_addresses(services: Services) -> None:
    """Resolves the address of each due schedule.

    After a GatewayError the run is postponed until a later attempt succeeds or the run is overdue.
    """
    due_time = services.clock.get_time() + RESOLUTION_LEAD_TIME
    due_date = get_latest_due_date(services.settings, due_time)
    schedules = services.run_in_transaction_sync(
        Transaction.fetch_all, SELECT_DUE_SCHEDULES, due_date=due_date
    )
    for schedule in schedules:
        with suppress_record_error(schedule.id):
            _resolve_address(services, schedule, due_date)


def _resolve_address(services: Services, schedule: ScheduledTransfer, due_date: date) -> None:
    try:
        entry = services.gateways.payments.resolve_easy_address(str(schedule.easy_address))
    except GatewayError as error:
        logger.warning("easy_address_unresolved", schedule_id=schedule.id, exc_info=error)
    else:
        services.run_in_transaction_sync(_apply_resolution, schedule.id, entry, due_date)


def _apply_resolution(
    transaction: Transaction, schedule_id: str, entry: EasyAddressEntry | None, due_date: date
) -> None:
    schedule = transaction.get_record(ScheduledTransfer, schedule_id, lock=True)
    to_iban, problem, new_holder = schedule.to_iban, None, None
    if entry is None:
        problem = AddressProblem.NOT_FOUND
    elif has_same_holder(transaction, entry, schedule.to_iban):
        to_iban = entry.iban
    else:
        problem, new_holder = AddressProblem.HOLDER_CHANGED, entry
    if entry is not None:
        store_holder(transaction, entry)
    transaction.update_record(
        ScheduledTransfer,
        schedule,
        to_iban=to_iban,
        address_resolved_date=due_date,
        address_problem=problem,
        new_holder_iban=new_holder.iban if new_holder else None,
        new_holder_name=mask_name(new_holder.holder_name) if new_holder else None,
    )
