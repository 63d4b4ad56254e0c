from collections.abc import Sequence

from kervan.statement_exports.queries import AccountStatement, Export, Movement


class StatementWriter:
    """Builds one format. Each method returns the file's next bytes and stores no movement."""

    media_type: str
    extension: str

    def __init__(self, export: Export) -> None:
        self.export = export

    def start_file(self) -> bytes:
        return b""

    def start_account(self, statement: AccountStatement) -> bytes:
        return b""

    def write_movements(self, statement: AccountStatement, movements: Sequence[Movement]) -> bytes:
        raise NotImplementedError

    def end_account(self, statement: AccountStatement) -> bytes:
        return b""

    def end_file(self) -> bytes:
        return b""
