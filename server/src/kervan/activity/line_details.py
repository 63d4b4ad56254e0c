"""Reads one statement line and, for a transfer, adds the counterparty's details."""

from sqlalchemy import bindparam, select

from kervan.accounts.service import can_take_payments
from kervan.activity.schemas import StatementLine, StatementLineDetailResponse
from kervan.activity.statements import get_statement_line
from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.ledger.corrections import fetch_line_correction_time
from kervan.ledger.models import Account, PostingKind, SubjectType
from kervan.transfers.banks import get_bank_name
from kervan.transfers.models import IncomingPayment, Transfer

TRANSFER_KINDS = {PostingKind.HAVALE, PostingKind.EFT, PostingKind.FAST}

SELECT_TRANSFER = select(Transfer).where(Transfer.id == bindparam("subject_id"))
SELECT_PAYMENT = select(IncomingPayment).where(IncomingPayment.id == bindparam("subject_id"))


def get_line_detail(
    transaction: Transaction, actor: Actor, account_id: str, line_id: str
) -> StatementLineDetailResponse:
    line = get_statement_line(transaction, actor, account_id, line_id)
    response = StatementLineDetailResponse.model_validate(line)
    if line.kind in TRANSFER_KINDS:
        _add_counterparty(transaction, line, response)
    response.corrected_at = fetch_line_correction_time(transaction, line_id)
    if response.corrected_at is not None:
        # Sending a reversed credit back would return its amount a second time.
        response.is_counterparty_payable = False
    if response.counterparty_iban is not None:
        response.counterparty_bank_name = get_bank_name(
            transaction.settings, response.counterparty_iban
        )
    return response


def _add_counterparty(
    transaction: Transaction, line: StatementLine, response: StatementLineDetailResponse
) -> None:
    if line.subject_type is SubjectType.INCOMING_PAYMENT:
        payment = transaction.fetch_one(SELECT_PAYMENT, subject_id=line.subject_id)
        response.counterparty_iban = payment.from_iban if payment else None
        response.is_counterparty_payable = payment is not None
        return
    transfer = transaction.fetch_one(SELECT_TRANSFER, subject_id=line.subject_id)
    if transfer is None:
        return
    response.sale_reference = transfer.sale_reference
    response.invoice_reference = transfer.invoice_reference
    response.is_awaiting_core = transfer.is_awaiting_core
    is_outgoing = transfer.from_account_id == line.account_id
    response.counterparty_iban = transfer.to_iban if is_outgoing else transfer.from_iban
    other_account_id = transfer.to_account_id if is_outgoing else transfer.from_account_id
    response.is_counterparty_payable = other_account_id is None or can_take_payments(
        transaction.get_record(Account, other_account_id)
    )
