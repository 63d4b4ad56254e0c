"""Writes the statement as one flat table, in CSV and in XLSX."""

from collections.abc import Sequence

from kervan.common.calendar import ISTANBUL
from kervan.common.files.csv_output import BYTE_ORDER_MARK, format_csv_rows
from kervan.common.files.xlsx_output import OutputCell, XlsxStream
from kervan.common.text import LocalizedText
from kervan.ledger.models import PostingKind
from kervan.statement_exports.queries import AccountStatement, Export, Movement
from kervan.statement_exports.writers import StatementWriter

SHEET_NAME = LocalizedText("Hareketler", "Transactions")
# Each item is a heading and the column's width in characters.
COLUMNS = [
    (LocalizedText("Tarih", "Date"), 12),
    (LocalizedText("Saat", "Time"), 10),
    (LocalizedText("Hesap IBAN", "Account IBAN"), 30),
    (LocalizedText("İşlem türü", "Type"), 20),
    (LocalizedText("Karşı taraf", "Counterparty"), 30),
    (LocalizedText("Karşı IBAN", "Counterparty IBAN"), 30),
    (LocalizedText("Açıklama", "Description"), 40),
    (LocalizedText("Referans", "Reference"), 21),
    (LocalizedText("Tutar", "Amount"), 18),
    (LocalizedText("Bakiye", "Balance"), 18),
    (LocalizedText("Para birimi", "Currency"), 12),
    (LocalizedText("Hareket no", "Line number"), 13),
]
KIND_NAMES = {
    PostingKind.HAVALE: LocalizedText("Havale", "Havale"),
    PostingKind.EFT: LocalizedText("EFT", "EFT"),
    PostingKind.FAST: LocalizedText("FAST", "FAST"),
    PostingKind.PAYROLL: LocalizedText("Maaş ödemesi", "Payroll"),
    PostingKind.PAYROLL_REFUND: LocalizedText("Maaş iadesi", "Payroll refund"),
    PostingKind.FEE: LocalizedText("İşlem ücreti", "Fee"),
    PostingKind.TAX: LocalizedText("Vergi", "Tax"),
    PostingKind.REVERSAL: LocalizedText("İade", "Reversal"),
    PostingKind.CASH_DEPOSIT: LocalizedText("Para yatırma", "Cash deposit"),
    PostingKind.CASH_WITHDRAWAL: LocalizedText("Para çekme", "Cash withdrawal"),
    PostingKind.CARD_PURCHASE: LocalizedText("Kart harcaması", "Card purchase"),
    PostingKind.CARD_REFUND: LocalizedText("Kart iadesi", "Card refund"),
    PostingKind.CARD_PAYMENT: LocalizedText("Kart borcu ödemesi", "Credit card payment"),
    PostingKind.BILL_PAYMENT: LocalizedText("Kurum ödemesi", "Bill payment"),
    PostingKind.DONATION: LocalizedText("Bağış", "Donation"),
    PostingKind.QR_PAYMENT: LocalizedText("Karekod", "QR payment"),
    PostingKind.FX_TRADE: LocalizedText("Alım satım", "Trade"),
    PostingKind.GOLD_ORDER: LocalizedText("Fiziki altın", "Physical gold"),
    PostingKind.PARTICIPATION_DEPOSIT: LocalizedText(
        "Katılma hesabı açılışı", "Participation deposit"
    ),
    PostingKind.PARTICIPATION_WITHDRAWAL: LocalizedText(
        "Katılma hesabı kapanışı", "Participation withdrawal"
    ),
    PostingKind.PARTICIPATION_LOSS: LocalizedText("Zarar payı", "Share of loss"),
    PostingKind.PROFIT_SHARE: LocalizedText("Kâr payı", "Profit share"),
    PostingKind.FINANCING: LocalizedText("Finansman", "Financing"),
    PostingKind.LOAN_REPAYMENT: LocalizedText("Taksit ödemesi", "Installment payment"),
}


class CsvWriter(StatementWriter):
    media_type = "text/csv"
    extension = "csv"

    def start_file(self) -> bytes:
        language = self.export.language
        headings = [heading.get_text(language) for heading, _ in COLUMNS]
        return (BYTE_ORDER_MARK + format_csv_rows([headings], language)).encode()

    def write_movements(self, statement: AccountStatement, movements: Sequence[Movement]) -> bytes:
        rows = _build_rows(self.export, statement, movements)
        return format_csv_rows(rows, self.export.language).encode()


class XlsxWriter(StatementWriter):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    extension = "xlsx"

    def __init__(self, export: Export) -> None:
        super().__init__(export)
        widths = {heading.get_text(export.language): width for heading, width in COLUMNS}
        self._stream = XlsxStream(SHEET_NAME.get_text(export.language), widths)

    def write_movements(self, statement: AccountStatement, movements: Sequence[Movement]) -> bytes:
        return self._stream.write_rows(_build_rows(self.export, statement, movements))

    def end_file(self) -> bytes:
        return self._stream.close()


def get_kind_names(export: Export) -> dict[PostingKind, str]:
    """Return each kind's localized name, or its enum value if KIND_NAMES lacks it."""
    names = {kind: name.get_text(export.language) for kind, name in KIND_NAMES.items()}
    return {kind: kind.value for kind in PostingKind} | names


def _build_rows(
    export: Export, statement: AccountStatement, movements: Sequence[Movement]
) -> list[list[OutputCell]]:
    kind_names = get_kind_names(export)
    iban, currency = statement.account.iban, statement.account.currency.value

    def build_row(movement: Movement) -> list[OutputCell]:
        local_time = movement.posted_at.astimezone(ISTANBUL)
        return [
            local_time.date(),
            local_time.time().isoformat("seconds"),
            iban,
            kind_names[movement.kind],
            movement.counterparty,
            movement.counterparty_iban,
            movement.description,
            movement.reference,
            movement.amount,
            movement.balance_after,
            currency,
            str(movement.id),
        ]

    return list(map(build_row, movements))
