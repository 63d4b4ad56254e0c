"""Reports a settings or database error of a `kervan` command as a hint, without a traceback."""

from typing import Any

import typer
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from pymysql.constants import ER
from sqlalchemy.exc import OperationalError, ProgrammingError
from typer.core import TyperGroup

# Exit status 1 is reserved for a check that ran and found a violation.
ENVIRONMENT_ERROR_STATUS = 2
DATABASE_ERROR_HINTS = {
    ER.BAD_DB_ERROR: "Create the database first, as docs/deployment.md shows.",
    ER.NO_SUCH_TABLE: "Run `kervan migrate` first.",
}


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except (OperationalError, ProgrammingError) as error:
            code = error.orig.args[0] if error.orig else 0
            hint = DATABASE_ERROR_HINTS.get(code, "Check DATABASE_URL.")
            message = f"MySQL returned {error.orig}. {hint}"
        except ValidationError as error:
            if not error.title.endswith("Settings"):
                raise
            lines = [_format_setting_error(item) for item in error.errors()]
            message = "\n".join([*lines, "docs/settings.md lists every variable."])
        typer.echo(message, err=True)
        raise typer.Exit(ENVIRONMENT_ERROR_STATUS)


def _format_setting_error(error: ErrorDetails) -> str:
    # An error from a validator of several settings has no location.
    if not error["loc"]:
        return error["msg"]
    return f"{str(error['loc'][0]).upper()}: {error['msg']}"
