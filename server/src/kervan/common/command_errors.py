"""Turns a wrong environment into one line of advice, for every `kervan` command."""

from typing import Any

import typer
from pydantic import ValidationError
from pymysql.constants import ER
from sqlalchemy.exc import OperationalError, ProgrammingError
from typer.core import TyperGroup

# Status 1 means that a check ran and found a fault.
ENVIRONMENT_ERROR_STATUS = 2
DATABASE_ADVICE = {
    ER.BAD_DB_ERROR: "Create the database first, as docs/deployment.md shows.",
    ER.NO_SUCH_TABLE: "Run `kervan migrate` first.",
}


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except (OperationalError, ProgrammingError) as error:
            code = error.orig.args[0] if error.orig else 0
            advice = DATABASE_ADVICE.get(code, "Check DATABASE_URL.")
            message = f"MySQL answered {error.orig}. {advice}"
        except ValidationError as error:
            if not error.title.endswith("Settings"):
                raise
            lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
            message = "\n".join([*lines, "docs/settings.md lists every variable."])
        typer.echo(message, err=True)
        raise typer.Exit(ENVIRONMENT_ERROR_STATUS)
