"""The day that a report covers, as a page's query parameter and as a command's option."""

from datetime import date
from typing import Annotated

import typer
from pydantic import Field, TypeAdapter

ReportDay = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2999, 12, 31))]
DayOption = Annotated[
    date | None,
    typer.Option(
        parser=TypeAdapter(ReportDay).validate_python,
        metavar="YYYY-MM-DD",
        help="A day in Istanbul time.",
    ),
]
