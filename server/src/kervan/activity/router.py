from typing import Annotated

from fastapi import APIRouter, Query

from kervan.activity import service
from kervan.activity.schemas import ActivityLine, ActivityRequest
from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.schemas import Page

router = APIRouter(tags=["accounts"])


@router.get("/transactions")
async def list_transactions(
    query: Annotated[ActivityRequest, Query()], caller: SignedInCaller
) -> Page[ActivityLine]:
    """List the statement lines of all accounts and credit cards, newest first, with no date limit.

    A search reads a bounded number of lines, so a short or empty page can have a `nextCursor`.
    """
    return await caller.run_action(Capability.VIEW, service.list_activity, query)
