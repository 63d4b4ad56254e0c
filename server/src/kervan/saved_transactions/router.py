from fastapi import APIRouter

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.schemas import PathId
from kervan.saved_transactions import service
from kervan.saved_transactions.schemas import (
    SavedNameRequest,
    SavedTransactionList,
    SavedTransactionRequest,
    SavedTransactionResponse,
)

router = APIRouter(prefix="/saved-transactions", tags=["saved transactions"])


@router.get("")
async def list_saved_transactions(caller: SignedInCaller) -> SavedTransactionList:
    return await caller.run_action(Capability.PAY, service.list_saved_transactions)


@router.post("")
async def save_transaction(
    body: SavedTransactionRequest, caller: SignedInCaller
) -> SavedTransactionResponse:
    return await caller.run_action(Capability.PAY, service.save_transaction, body)


@router.patch("/{id}")
async def rename_saved_transaction(
    saved_id: PathId, body: SavedNameRequest, caller: SignedInCaller
) -> SavedTransactionResponse:
    return await caller.run_action(
        Capability.PAY, service.rename_saved_transaction, saved_id, body.name
    )


@router.delete("/{id}", status_code=204)
async def delete_saved_transaction(saved_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.PAY, service.delete_saved_transaction, saved_id)
