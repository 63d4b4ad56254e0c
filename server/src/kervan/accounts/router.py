from fastapi import APIRouter

from kervan.accounts import service
from kervan.accounts.schemas import AccountResponse
from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.schemas import Page, PathId

router = APIRouter(tags=["accounts"])


@router.get("/accounts")
async def list_accounts(caller: SignedInCaller) -> Page[AccountResponse]:
    return await caller.run_action(Capability.VIEW, service.list_accounts)


@router.get("/accounts/{id}")
async def get_account(account_id: PathId, caller: SignedInCaller) -> AccountResponse:
    return await caller.run_action(Capability.VIEW, service.get_account, account_id)
