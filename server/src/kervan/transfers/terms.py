"""Calculates a transfer's valid types, fee and execution date."""

from datetime import date, time
from decimal import Decimal

from kervan.common.business_days import BusinessCalendar, load_business_calendar
from kervan.common.calendar import ISTANBUL
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency, round_amount
from kervan.common.settings import Settings
from kervan.transfers.models import TransferType


def list_transfer_types(
    settings: Settings, amount: Decimal, is_internal: bool
) -> list[TransferType]:
    """Returns the valid types, the suggested one first."""
    if is_internal:
        return [TransferType.HAVALE]
    if amount <= settings.fast_limit:
        return [TransferType.FAST, TransferType.EFT]
    return [TransferType.EFT]


def calculate_transfer_fee(
    settings: Settings,
    transfer_type: TransferType,
    amount: Decimal,
    currency: Currency,
    is_own_account: bool,
) -> Decimal:
    if is_own_account or currency is not Currency.TRY:
        return ZERO
    tier_fees = (fee for largest, fee in settings.transfer_fee_tiers if amount <= largest)
    fee = next(tier_fees, settings.transfer_top_fee)
    return round_amount(fee / 2 if transfer_type is TransferType.HAVALE else fee)


def must_wait_for_eft_hours(transaction: Transaction, transfer_type: TransferType) -> bool:
    if transfer_type is not TransferType.EFT:
        return False
    calendar, settings = load_business_calendar(transaction), transaction.settings
    local = transaction.now.astimezone(ISTANBUL)
    closing_time = _get_eft_closing_time(settings, calendar, local.date())
    is_within_hours = settings.eft_opening_time <= local.time() < closing_time
    return not (calendar.is_business_day(local.date()) and is_within_hours)


def get_execution_date(transaction: Transaction, transfer_type: TransferType) -> date:
    local = transaction.now.astimezone(ISTANBUL)
    today = local.date()
    if transfer_type is not TransferType.EFT:
        return today
    calendar = load_business_calendar(transaction)
    if local.time() < _get_eft_closing_time(transaction.settings, calendar, today):
        return calendar.get_business_day_on_or_after(today)
    return calendar.get_next_business_day(today)


def _get_eft_closing_time(settings: Settings, calendar: BusinessCalendar, day: date) -> time:
    is_half_day = calendar.is_half_day(day)
    return settings.eft_half_day_closing_time if is_half_day else settings.eft_closing_time
