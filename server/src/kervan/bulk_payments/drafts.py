"""Stores an uploaded file as a draft, with every row checked and priced."""

from decimal import Decimal

from fastapi import UploadFile
from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability, get_payment_access
from kervan.bulk_payments.file_format import MAX_NAME_LENGTH, ParsedRow, parse_payment_file
from kervan.bulk_payments.models import BulkPayment, BulkPaymentRow, RowProblem
from kervan.bulk_payments.queries import describe_bulk_payment
from kervan.bulk_payments.schemas import BulkPaymentResponse
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError, ForbiddenError
from kervan.common.files.spreadsheets import FileEmptyError
from kervan.common.money import ZERO
from kervan.common.references import generate_reference
from kervan.common.schemas import normalize_line
from kervan.ledger.models import Account
from kervan.transfers.banks import is_own_bank
from kervan.transfers.drafts import plan_transfer_to
from kervan.transfers.holder_names import find_name_mismatches
from kervan.transfers.schemas import TransferPreviewRequest


async def upload_file(
    caller: Caller, account_id: str, file_name: str, file: UploadFile
) -> BulkPaymentResponse:
    source = await caller.run_action(Capability.PAY, _get_source_account, account_id)
    rows = await caller.services.spreadsheet_pool.run_function(
        parse_payment_file, await file.read(), source.currency
    )
    if not rows:
        raise FileEmptyError("the file has only a total row")
    file_name = normalize_line(file_name)[:MAX_NAME_LENGTH]
    return await caller.run_long_action(Capability.PAY, _insert_draft, account_id, file_name, rows)


def get_row_problem(error: ApiError) -> RowProblem:
    return RowProblem(error.code) if error.code in set(RowProblem) else RowProblem.NOT_PAYABLE


def _get_source_account(transaction: Transaction, actor: Actor, account_id: str) -> Account:
    if not actor.is_corporate:
        raise ForbiddenError("bulk payments are for companies only")
    return get_payment_access(transaction, actor, account_id).account


def _insert_draft(
    transaction: Transaction, actor: Actor, account_id: str, file_name: str, parsed: list[ParsedRow]
) -> BulkPaymentResponse:
    source = _get_source_account(transaction, actor, account_id)
    bulk_payment_id = generate_id()
    rows = _price_rows(transaction, source, bulk_payment_id, parsed)
    _mark_name_mismatches(transaction, actor, rows)
    valid_rows = [row for row in rows if row.problem is None]
    _mark_repeated_rows(valid_rows)
    bulk_payment = transaction.insert_record(
        BulkPayment(
            id=bulk_payment_id,
            customer_id=actor.customer_id,
            account_id=source.id,
            maker_id=actor.user_id,
            file_name=file_name,
            reference=generate_reference(transaction.now),
            currency=source.currency,
            payment_count=len(valid_rows),
            invalid_count=len(rows) - len(valid_rows),
            repeated_count=sum(row.repeated_row_number is not None for row in valid_rows),
            amount=sum((row.amount or ZERO for row in valid_rows), ZERO),
            fee=sum((row.fee for row in valid_rows), ZERO),
            created_at=transaction.now,
        )
    )
    transaction.insert_records(rows)
    return describe_bulk_payment(transaction, actor, bulk_payment)


def _price_rows(
    transaction: Transaction, source: Account, bulk_payment_id: str, parsed: list[ParsedRow]
) -> list[BulkPaymentRow]:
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


def _mark_repeated_rows(rows: list[BulkPaymentRow]) -> None:
    first_numbers: dict[tuple[str, Decimal | None], int] = {}
    for row in rows:
        first_number = first_numbers.setdefault((row.iban, row.amount), row.number)
        if first_number != row.number:
            row.repeated_row_number = first_number
