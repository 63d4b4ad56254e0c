from fastapi import APIRouter

from kervan.accounts import closing
from kervan.accounts.schemas import AccountDetailResponse
from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.schemas import PathId


def create_closing_router(rules: closing.ClosingRules) -> APIRouter:
    router = APIRouter(tags=["accounts"])

    @router.post("/accounts/{id}/close")
    async def close_account(account_id: PathId, caller: SignedInCaller) -> AccountDetailResponse:
        return await caller.run_action(
            Capability.MANAGE_ACCOUNTS, closing.close_account, account_id, rules
        )

    return router
