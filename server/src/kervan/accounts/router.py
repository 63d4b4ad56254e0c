from fastapi import APIRouter

from kervan.accounts import service
from kervan.accounts.schemas import (
    AccountDetailResponse,
    AccountOpenRequest,
    AccountRenameRequest,
    AccountResponse,
    HoldResponse,
)
from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.ledger.models import AccountStatus

router = APIRouter(tags=["accounts"])


@router.get("/accounts")
async def list_accounts(caller: SignedInCaller) -> Page[AccountResponse]:
    return await caller.run_action(Capability.VIEW, service.list_accounts)


@router.post("/accounts")
async def open_current_account(
    body: AccountOpenRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> AccountResponse:
    return await caller.run_idempotent_action(
        Capability.MANAGE_ACCOUNTS,
        idempotency_key,
        AccountResponse,
        service.open_current_account,
        body,
    )


@router.get("/accounts/{id}")
async def get_account(account_id: PathId, caller: SignedInCaller) -> AccountDetailResponse:
    return await caller.run_action(Capability.VIEW, service.get_account, account_id)


@router.patch("/accounts/{id}")
async def rename_account(
    account_id: PathId, body: AccountRenameRequest, caller: SignedInCaller
) -> AccountDetailResponse:
    return await caller.run_action(
        Capability.MANAGE_ACCOUNTS, service.rename_account, account_id, body
    )


@router.get("/accounts/{id}/holds")
async def list_holds(
    account_id: PathId, page: PageQuery, caller: SignedInCaller
) -> Page[HoldResponse]:
    return await caller.run_action(Capability.VIEW, service.list_holds, account_id, page)


@router.get("/closed-accounts")
async def list_closed_accounts(caller: SignedInCaller) -> Page[AccountResponse]:
    return await caller.run_action(Capability.VIEW, service.list_accounts, AccountStatus.CLOSED)
