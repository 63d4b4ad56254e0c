"""A correction that races a duplicate approval and the other bank's return of the same payment."""

import asyncio
from decimal import Decimal
from urllib.parse import urlencode

from sqlalchemy import select

from kervan.common.crypto import hash_with_key
from kervan.staff.console import CSRF_HEADER, SESSION_COOKIE
from kervan.staff_approvals.models import StaffApproval, StaffApprovalStatus
from kervan.transfers.models import Transfer
from tests.faults.fake_core import RETURNED_IBAN


async def correct_transfer(client, transfer):
    """Correct `transfer`, an interbank payment's API response that is already in the history."""
    requester, approver = client.customers.staff_tokens
    fetch_rows = client.cluster.fetch_rows
    [(entry_id,)] = await fetch_rows(select(Transfer.entry_id).where(Transfer.id == transfer["id"]))
    await _submit_form(client, requester, f"/staff/entries/{entry_id}/correction", reason="Fraud")

    select_approval = select(StaffApproval).where(StaffApproval.subject_id == entry_id)
    for approval in await fetch_rows(select_approval):
        path = f"/staff/approvals/{approval.id}/approve"
        await asyncio.gather(*(_submit_form(client, approver, path) for _ in range(2)))

    statuses = [approval.status for approval in await fetch_rows(select_approval)]
    is_returned = transfer["toIban"] == RETURNED_IBAN
    total, account_id = (
        Decimal(transfer["amount"]) + Decimal(transfer["fee"]),
        transfer["fromAccountId"],
    )
    # The other bank's return prevents the correction only if it arrives first. A return that
    # arrives after the correction must not refund the payment again.
    if statuses == [StaffApprovalStatus.APPROVED] or not is_returned:
        client.history.record_change(entry_id, account_id, total)
        if is_returned:
            client.history.record_change(transfer["reference"], account_id, -total)


async def _submit_form(client, session_token, path, **fields):
    headers = {
        "Content-Type": "application/x-www-form-urlencoded",
        "Cookie": f"{SESSION_COOKIE}={session_token}",
        CSRF_HEADER: hash_with_key(client.cluster.services.settings, "staff_csrf", session_token),
    }
    response = await client.send_to_internal_app(path, headers, urlencode(fields).encode())
    assert response.status in (303, 409), response
