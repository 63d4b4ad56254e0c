from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from kervan.accounts.statements import TimeRange
from kervan.auth.caller import Caller, SignedInCaller
from kervan.auth.policy import Capability
from kervan.ledger.journal import TICK
from kervan.statement_exports import queries
from kervan.statement_exports.mt940 import Mt940Writer
from kervan.statement_exports.schemas import ExportFormat, StatementExportRequest
from kervan.statement_exports.tables import CsvWriter, XlsxWriter
from kervan.statement_exports.writers import StatementWriter

router = APIRouter(tags=["accounts"])

WRITER_TYPES: dict[ExportFormat, type[StatementWriter]] = {
    ExportFormat.XLSX: XlsxWriter,
    ExportFormat.CSV: CsvWriter,
    ExportFormat.MT940: Mt940Writer,
}


@router.get(
    "/statement-export",
    response_class=StreamingResponse,
    responses={200: {"content": {item.media_type: {} for item in WRITER_TYPES.values()}}},
)
async def export_statement(
    query: Annotated[StatementExportRequest, Query()], caller: SignedInCaller
) -> StreamingResponse:
    """Stream up to a year of movements, oldest first, as XLSX, CSV or MT940."""
    export = await caller.run_action(Capability.VIEW, queries.plan_export, query)
    writer = WRITER_TYPES[query.format](export)
    file_name = f"statement_{export.first_day}_{export.last_day}.{writer.extension}"
    return StreamingResponse(
        _stream_file(caller, query, writer),
        media_type=writer.media_type,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


async def _stream_file(
    caller: Caller, request: StatementExportRequest, writer: StatementWriter
) -> AsyncIterator[bytes]:
    """Read each page in its own transaction, so that none stays open while a slow client reads."""
    yield writer.start_file()
    for statement in writer.export.statements:
        yield writer.start_account(statement)
        remaining = statement.time_range
        while True:
            movements = await caller.run_long_action(
                Capability.VIEW, queries.list_movements, statement.account.id, remaining, request
            )
            yield await caller.services.spreadsheet_pool.run_function(
                writer.write_movements, statement, movements
            )
            if len(movements) < queries.PAGE_ROW_COUNT:
                break
            remaining = TimeRange(movements[-1].posted_at + TICK, remaining.end)
        yield writer.end_account(statement)
    yield writer.end_file()
