"""Reads the transfers of the accounts that a user can see."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, Select, String, func, or_, select

from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.auth.policy import list_account_access
from kervan.common.calendar import get_start_of_day
from kervan.common.database.paging import fetch_page
from kervan.common.database.paging_by_time import fetch_page_by_time
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Page
from kervan.common.searched_amounts import build_amount_match
from kervan.ledger.corrections import fetch_corrected_subject_ids, fetch_correction_times
from kervan.transfers.cancellation import can_cancel_transfer, get_transfer_access
from kervan.transfers.models import WAITING_STATUSES, Transfer, TransferStatus
from kervan.transfers.schemas import (
    TransferDetailResponse,
    TransferHistoryRequest,
    TransferResponse,
    TransferStatusGroup,
)
from kervan.transfers.service import build_draft_response, build_transfer_response

UNSUCCESSFUL_STATUSES = (
    TransferStatus.REJECTED,
    TransferStatus.FAILED,
    TransferStatus.CANCELLED,
    TransferStatus.EXPIRED,
)

# This collation ignores case and diacritics, and equates the four Turkish forms of `i`.
SEARCHED_TEXT = func.concat_ws(
    " ", Transfer.to_name, Transfer.description, Transfer.reference, type_=String
).collate("utf8mb4_general_ci")
# A shorter digit string, such as an amount, would match many IBANs by chance.
MIN_IBAN_SEARCH_LENGTH = 8


def list_transfers(
    transaction: Transaction, actor: Actor, request: TransferHistoryRequest
) -> Page[TransferResponse]:
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    statement = select(Transfer).where(
        Transfer.customer_id == actor.customer_id,
        Transfer.from_account_id.in_(account_ids),
        ~Transfer.is_payroll,
        _build_group_filter(transaction, account_ids, request.group),
        *_build_filters(request),
    )
    transfers, next_cursor = _fetch_history_page(transaction, statement, request)
    correction_times = fetch_correction_times(transaction, [item.entry_id for item in transfers])
    items: list[TransferResponse] = []
    for transfer in transfers:
        response = build_transfer_response(transaction, transfer)
        response.corrected_at = correction_times.get(transfer.entry_id)
        items.append(response)
    return Page[TransferResponse](items=items, next_cursor=next_cursor)


def get_transfer(
    transaction: Transaction, actor: Actor, transfer_id: str
) -> TransferDetailResponse:
    # The lock waits for a submission that is still committing, so that a client whose response was
    # lost reads the result and not the draft.
    transfer = transaction.get_record(Transfer, transfer_id, lock=True)
    access = get_transfer_access(transaction, actor, transfer)
    response = (
        build_draft_response(transaction, actor, access, transfer)
        if transfer.status is TransferStatus.DRAFT
        else build_transfer_response(transaction, transfer)
    )
    correction_times = fetch_correction_times(transaction, [transfer.entry_id])
    response.corrected_at = correction_times.get(transfer.entry_id)
    names = _get_user_names(transaction, transfer) if actor.is_corporate else {}
    is_waiting = transfer.status in WAITING_STATUSES
    response.can_cancel = is_waiting and can_cancel_transfer(actor, access, transfer)
    response.maker_name = names.get(transfer.maker_id)
    response.approver_name = names.get(transfer.approver_id)
    return response


def _fetch_history_page(
    transaction: Transaction, statement: Select[Transfer], request: TransferHistoryRequest
) -> tuple[Sequence[Transfer], str | None]:
    """Returns one page of `statement`, using the index that fits the filters of `request`."""
    # Most transfers are `sent`, so the status index plus a sort is faster for the other groups.
    if request.group not in (None, TransferStatusGroup.SENT):
        index_name = "ix_transfers_from_account_id_status"
        return fetch_page(transaction, Transfer, statement, request, index_name)
    if request.first_day is None and request.last_day is None:
        index_name = "ix_transfers_search" if request.search_text else "ix_transfers_customer_id"
        return fetch_page(transaction, Transfer, statement, request, index_name)
    index_name = "ix_transfers_customer_id_created_at"
    return fetch_page_by_time(
        transaction, Transfer, Transfer.created_at, statement, request, index_name
    )


def _build_group_filter(
    transaction: Transaction, account_ids: Sequence[str], group: TransferStatusGroup | None
) -> ColumnElement[bool]:
    """Matches the transfers of `group`. A corrected one is unsuccessful, although it is `sent`."""
    if group is None:
        return Transfer.status != TransferStatus.DRAFT
    if group is TransferStatusGroup.WAITING:
        return Transfer.status.in_(WAITING_STATUSES)
    is_sent = Transfer.status == TransferStatus.SENT
    is_corrected = Transfer.id.in_(fetch_corrected_subject_ids(transaction, account_ids))
    if group is TransferStatusGroup.SENT:
        return is_sent & ~is_corrected
    return Transfer.status.in_(UNSUCCESSFUL_STATUSES) | (is_sent & is_corrected)


def _build_filters(request: TransferHistoryRequest) -> list[ColumnElement[bool]]:
    filters = []
    if request.first_day is not None:
        filters.append(Transfer.created_at >= get_start_of_day(request.first_day))
    if request.last_day is not None:
        filters.append(Transfer.created_at < get_start_of_day(request.last_day + timedelta(days=1)))
    if request.search_text:
        filters.append(_build_search_filter(request.search_text))
    return filters


def _build_search_filter(text: str) -> ColumnElement[bool]:
    """Every column in this condition must be in `ix_transfers_search`."""
    matches = [
        SEARCHED_TEXT.contains(text, autoescape=True),
        build_amount_match(Transfer.amount, text),
    ]
    if len(compact := text.replace(" ", "").upper()) >= MIN_IBAN_SEARCH_LENGTH:
        matches.append(Transfer.to_iban.contains(compact, autoescape=True))
    return or_(*matches)


def _get_user_names(transaction: Transaction, transfer: Transfer) -> dict[str | None, str]:
    user_ids = filter(None, [transfer.maker_id, transfer.approver_id])
    rows = transaction.execute(select(User.id, User.name).where(User.id.in_(list(user_ids))))
    return {row.id: row.name for row in rows}
