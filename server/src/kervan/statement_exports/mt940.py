"""Writes SWIFT MT940: one message for each account, in the SWIFT character set."""

import re
import unicodedata
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from kervan.common.calendar import get_local_date
from kervan.ledger.models import PostingKind
from kervan.statement_exports.queries import AccountStatement, Export, Movement
from kervan.statement_exports.tables import get_kind_names
from kervan.statement_exports.writers import StatementWriter

LINE_LENGTH = 65
MAX_DETAIL_LINE_COUNT = 6
MAX_REFERENCE_LENGTH = 16
OUTSIDE_CHARACTER_SET = re.compile(r"[^A-Za-z0-9/\-?:().,'+ ]")
COMBINING_MARKS = re.compile("[\u0300-\u036f]")
# Matches the first slash of text such as `/NAME/`, which a parser would read as a :86: code.
CODE_START = re.compile("/(?=[A-Z]{4}/)")
TRANSACTION_TYPES = {
    PostingKind.HAVALE: "NTRF",
    PostingKind.EFT: "NTRF",
    PostingKind.FAST: "NTRF",
    PostingKind.PAYROLL: "NTRF",
    PostingKind.PAYROLL_REFUND: "NRTI",
    PostingKind.REVERSAL: "NRTI",
    PostingKind.FEE: "NCHG",
    PostingKind.TAX: "NTAX",
    PostingKind.FX_TRADE: "NFEX",
}


class Mt940Writer(StatementWriter):
    media_type = "text/plain"
    extension = "sta"

    def __init__(self, export: Export) -> None:
        super().__init__(export)
        self._kind_names = get_kind_names(export)

    def start_account(self, statement: AccountStatement) -> bytes:
        first_day, last_day = self.export.first_day, self.export.last_day
        iban = statement.account.iban
        return _encode_lines(
            [
                f":20:{first_day:%y%m%d}{last_day:%y%m%d}{iban[-4:]}",
                f":25:{iban}",
                f":28C:{last_day:%y%j}/1",
                f":60F:{_format_balance(statement, first_day, statement.opening_balance)}",
            ]
        )

    def write_movements(self, statement: AccountStatement, movements: Sequence[Movement]) -> bytes:
        return _encode_lines(list(map(self._format_movement, movements)))

    def end_account(self, statement: AccountStatement) -> bytes:
        balance = _format_balance(statement, self.export.last_day, statement.closing_balance)
        return _encode_lines([f":62F:{balance}", "-"])

    def _format_movement(self, movement: Movement) -> str:
        day = f"{get_local_date(movement.posted_at):%y%m%d}"
        mark, amount = _split_amount(movement.amount)
        transaction_type = TRANSACTION_TYPES.get(movement.kind, "NMSC")
        reference = re.sub("[^A-Za-z0-9]", "", movement.reference)[:MAX_REFERENCE_LENGTH]
        values = {
            "NAME": movement.counterparty,
            "IBAN": movement.counterparty_iban,
            "EREF": movement.reference,
            "REMI": movement.description or self._kind_names[movement.kind],
        }
        details = "".join(
            f"/{code}/{_convert_to_swift_text(text)}" for code, text in values.items() if text
        )
        return (
            f":61:{day}{day[2:]}{mark}{amount}{transaction_type}{reference or 'NONREF'}"
            f"//{movement.id}\r\n:86:{_wrap_details(details)}"
        )


def _convert_to_swift_text(text: str) -> str:
    """Remove diacritics (`Işık` becomes `Isik`) and replace other non-SWIFT characters with `.`."""
    decomposed = unicodedata.normalize("NFKD", text.replace("ı", "i"))
    return CODE_START.sub(".", OUTSIDE_CHARACTER_SET.sub(".", COMBINING_MARKS.sub("", decomposed)))


def _wrap_details(details: str) -> str:
    """Wrap `details`. No line may start with `:` (a new field) or `-` (the end of the message)."""
    lines: list[str] = []
    while details and len(lines) < MAX_DETAIL_LINE_COUNT:
        if details[0] in ":-":
            details = f".{details}"
        # Parsers drop trailing spaces, so a trailing space moves to the next line.
        line = details[:LINE_LENGTH].rstrip() or "."
        lines.append(line)
        details = details[len(line) :]
    return "\r\n".join(lines)


def _split_amount(amount: Decimal) -> tuple[str, str]:
    return "D" if amount < 0 else "C", f"{abs(amount):.2f}".replace(".", ",")


def _format_balance(statement: AccountStatement, day: date, balance: Decimal) -> str:
    mark, amount = _split_amount(balance)
    return f"{mark}{day:%y%m%d}{statement.account.currency}{amount}"


def _encode_lines(lines: Sequence[str]) -> bytes:
    return "".join(f"{line}\r\n" for line in lines).encode("ascii")
