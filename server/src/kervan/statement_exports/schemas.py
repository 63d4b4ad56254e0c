from enum import StrEnum
from typing import Self

from pydantic import model_validator

from kervan.accounts.schemas import StatementFilter
from kervan.common.schemas import Id


class ExportFormat(StrEnum):
    XLSX = "xlsx"
    CSV = "csv"
    MT940 = "mt940"


class StatementExportRequest(StatementFilter):
    """An export covers every visible account without `accountId`, and one year without `from`."""

    format: ExportFormat
    account_id: Id | None = None

    @model_validator(mode="after")
    def require_complete_mt940(self) -> Self:
        if self.format is ExportFormat.MT940 and (self.kind or self.search_text):
            raise ValueError(
                "format=mt940 takes no kind or searchText, because it needs every line"
            )
        return self
