"""The approval of a company's trade."""

import asyncio
from contextlib import suppress
from decimal import Decimal
from itertools import count

from sqlalchemy import select

from kervan.auth.models import Role
from kervan.common.money import Currency
from kervan.payment_controls.models import ApprovalRequest
from tests.faults.client import BusinessError

_marker_numbers = count()


async def race_trade_approval(client):
    """Two approvers confirm one trade at once, each at their own quote. At most one succeeds."""
    company = client.customers.company
    maker, dollars = company.users[Role.MAKER], company.accounts[Currency.USD]
    # The amount identifies the SMS with this trade's code. Its range, 0.10 to 1.99, is below that
    # of transfers.
    amount = Decimal(10 + next(_marker_numbers) % 190).scaleb(-2)
    body = {"fromAccountId": company.account.id, "toAccountId": dollars.id, "toAmount": amount}
    maker_quote = await client.post(maker, "/quotes", body)
    trade = await client.post_idempotent(maker, "/fx-trades", {"quoteId": maker_quote["quoteId"]})
    select_id = select(ApprovalRequest.id).where(ApprovalRequest.subject_id == trade["id"])
    [(approval_id,)] = await client.cluster.fetch_rows(select_id)
    path, decision, successes = f"/approvals/{approval_id}", {"decision": "approve"}, []

    async def prepare_approval(role):
        user, marker = company.users[role], str(amount).replace(".", ",")
        proof = await client.request_proof(user, f"{path}/challenge", marker, decision)
        return user, proof, await client.post(user, f"{path}/quote")

    async def approve_trade(user, proof, quote):
        with suppress(BusinessError):
            body = decision | proof | {"quoteId": quote["quoteId"]}
            successes.append(await client.post_idempotent(user, f"{path}/decision", body))
            client.history.record_change(trade["id"], company.account.id, -Decimal(quote["total"]))
            client.history.record_change(trade["id"], dollars.id, quote["toAmount"])

    approvals = [await prepare_approval(role) for role in (Role.APPROVER, Role.ADMIN)]
    await asyncio.gather(*(approve_trade(*approval) for approval in approvals))
    if len(successes) > 1:
        client.history.violations.append(f"trade_id={trade['id']} was approved twice")
