from typing import Annotated

from fastapi import APIRouter, Path, Query

from kervan.accounts.schemas import StatementFilter, StatementPageRequest, StatementSummaryResponse
from kervan.activity import line_details, service, statements
from kervan.activity.schemas import (
    ActivityLine,
    ActivityRequest,
    StatementLine,
    StatementLineDetailResponse,
)
from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.schemas import Page, PathId

router = APIRouter(tags=["accounts"])

PathLineId = Annotated[str, Path(alias="lineId", pattern="^[0-9]{1,18}$")]


@router.get("/transactions")
async def list_transactions(
    query: Annotated[ActivityRequest, Query()], caller: SignedInCaller
) -> Page[ActivityLine]:
    """List the statement lines of all accounts and credit cards, newest first, with no date limit.

    A search reads a bounded number of lines, so a short or empty page can have a `nextCursor`.
    """
    return await caller.run_action(Capability.VIEW, service.list_activity, query)


@router.get("/accounts/{id}/statements")
async def list_statement_lines(
    account_id: PathId, query: Annotated[StatementPageRequest, Query()], caller: SignedInCaller
) -> Page[StatementLine]:
    return await caller.run_action(
        Capability.VIEW, statements.list_statement_lines, account_id, query
    )


@router.get("/accounts/{id}/statement-summary")
async def summarize_statement(
    account_id: PathId, query: Annotated[StatementFilter, Query()], caller: SignedInCaller
) -> StatementSummaryResponse:
    """Return the balances and line count for an export. A range with too many lines returns 422."""
    return await caller.run_action(
        Capability.VIEW, statements.summarize_statement, account_id, query
    )


@router.get("/accounts/{id}/statements/{lineId}")
async def get_statement_line(
    account_id: PathId, line_id: PathLineId, caller: SignedInCaller
) -> StatementLineDetailResponse:
    return await caller.run_action(
        Capability.VIEW, line_details.get_line_detail, account_id, line_id
    )
