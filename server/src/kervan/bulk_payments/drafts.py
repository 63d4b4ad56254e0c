"""Validates payment rows, calculates their fees and stores them as a draft."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import TypedDict

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.policy import get_payment_access
from kervan.bulk_payments.file_format import ParsedRow
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, RowProblem
from kervan.bulk_payments.queries import build_bulk_response
from kervan.bulk_payments.schemas import BulkPaymentResponse, FileReading
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError, ForbiddenError
from kervan.common.money import ZERO
from kervan.common.references import generate_reference
from kervan.ledger.models import Account
from kervan.transfers.banks import is_own_bank
from kervan.transfers.drafts import plan_transfer_to
from kervan.transfers.holder_names import find_name_mismatches
from kervan.transfers.schemas import TransferPreviewRequest


@dataclass(frozen=True, slots=True)
class DraftContent:
    account_id: str
    file_name: str
    rows: list[ParsedRow]
    is_payroll: bool
    reading: FileReading | None = None


class Totals(TypedDict):
    payment_count: int
    invalid_count: int
    repeated_count: int
    amount: Decimal
    fee: Decimal


def get_row_problem(error: ApiError) -> RowProblem:
    return RowProblem(error.code) if error.code in set(RowProblem) else RowProblem.NOT_PAYABLE


def get_source_account(transaction: Transaction, actor: Actor, account_id: str) -> Account:
    if not actor.is_corporate:
        raise ForbiddenError("bulk payments are for companies only")
    return get_payment_access(transaction, actor, account_id).account


def insert_draft(
    transaction: Transaction, actor: Actor, content: DraftContent
) -> BulkPaymentResponse:
    source = get_source_account(transaction, actor, content.account_id)
    bulk_payment_id = generate_id()
    rows = build_rows(transaction, actor, source, bulk_payment_id, content.rows)
    repeated_numbers = find_repeated_rows(rows)
    for row in rows:
        row.repeated_row_number = repeated_numbers.get(row.number)
    bulk_payment = transaction.insert_record(
        BulkPayment(
            id=bulk_payment_id,
            customer_id=actor.customer_id,
            account_id=source.id,
            maker_id=actor.user_id,
            file_name=content.file_name,
            reference=generate_reference(transaction.now),
            currency=source.currency,
            is_payroll=content.is_payroll,
            reading=content.reading.model_dump(mode="json") if content.reading else None,
            created_at=transaction.now,
            **calculate_totals(rows),
        )
    )
    transaction.insert_records(rows)
    return build_bulk_response(transaction, actor, bulk_payment)


def calculate_totals(rows: Sequence[BulkPaymentRow]) -> Totals:
    valid_rows = [row for row in rows if row.problem is None]
    return Totals(
        payment_count=len(valid_rows),
        invalid_count=len(rows) - len(valid_rows),
        repeated_count=len(find_repeated_rows(rows)),
        amount=sum((row.amount or ZERO for row in valid_rows), ZERO),
        fee=sum((row.fee for row in valid_rows), ZERO),
    )


def find_repeated_rows(rows: Sequence[BulkPaymentRow]) -> dict[int, int]:
    """Maps each repeated row's number to the first row number with the same IBAN and amount."""
    first_numbers: dict[tuple[str, Decimal | None], int] = {}
    numbers = {
        row.number: first_numbers.setdefault((row.iban, row.amount), row.number)
        for row in rows
        if row.problem is None
    }
    return {number: first for number, first in numbers.items() if first != number}


def build_rows(
    transaction: Transaction,
    actor: Actor,
    source: Account,
    bulk_payment_id: str,
    parsed: list[ParsedRow],
) -> list[BulkPaymentRow]:
    """Validates each row and calculates its fee.

    Must be called before the transaction writes anything, as `find_name_mismatches` requires.
    """
    own_bank_ibans = {row.iban for row in parsed if is_own_bank(transaction.settings, row.iban)}
    accounts = transaction.fetch_all(select(Account).where(Account.iban.in_(own_bank_ibans)))
    accounts_by_iban = {account.iban: account for account in accounts}
    rows = []
    for item in parsed:
        fee, problem = ZERO, item.problem
        if problem is None:
            request = TransferPreviewRequest.model_construct(
                from_account_id=source.id, to_iban=item.iban, amount=item.amount or ZERO
            )
            try:
                fee = plan_transfer_to(transaction, source, request, accounts_by_iban.get).fee
            except ApiError as error:
                problem = get_row_problem(error)
        rows.append(
            BulkPaymentRow(
                # A random id would release the GIL for each row, which starves the event loop.
                id=f"{bulk_payment_id}{item.number:08}",
                bulk_payment_id=bulk_payment_id,
                number=item.number,
                name=item.name,
                iban=item.iban,
                amount=item.amount,
                description=item.description,
                fee=fee,
                problem=problem,
            )
        )
    _mark_name_mismatches(transaction, actor, rows)
    return rows


def _mark_name_mismatches(
    transaction: Transaction, actor: Actor, rows: list[BulkPaymentRow]
) -> None:
    payable_rows = [row for row in rows if row.problem is None]
    recipients = {(row.iban, row.name) for row in payable_rows}
    mismatches = find_name_mismatches(transaction, actor, recipients)
    for row in payable_rows:
        if (row.iban, row.name) in mismatches:
            row.problem, row.fee = RowProblem.RECIPIENT_NAME_MISMATCH, ZERO
