"""Concurrent card callbacks, which the server can process in any order."""

import asyncio
from decimal import Decimal

from dev.merchants import MERCHANTS, build_authorization
from kervan.common.database.models import generate_id
from tests.faults.client import BusinessError


async def race_capture_and_reversal(client):
    """Send a capture and a reversal concurrently. In either order, the capture must be posted."""
    owner = client.random.choice(client.customers.individuals)
    amount = Decimal(client.random.randrange(200, 20_000)).scaleb(-2)
    hold = build_authorization(owner.debit_card.card_token, MERCHANTS["hotel"], amount)
    result = await client.post_callback(
        "/core/card-authorizations", hold | {"isPreAuthorization": True}
    )
    if result["status"] == "declined":
        raise BusinessError(result["declineReason"])
    final_amount = amount - 1
    reversal = {"reference": generate_id(), "purchaseReference": hold["reference"]}
    await asyncio.gather(
        client.post_callback("/core/card-captures", hold | {"amount": final_amount}),
        client.post_callback("/core/card-reversals", hold | reversal),
    )
    client.history.record_change(hold["reference"], owner.account.id, -final_amount)
