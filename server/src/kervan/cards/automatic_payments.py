"""Pays a statement automatically on its due date, or later once the account has enough funds."""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, Select, case, delete, false, func, select, true

from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.cards import statement_notices
from kervan.cards.access import get_credit_card_access, get_lira_payment_access
from kervan.cards.arrears import find_latest_statement, get_remaining_debt, get_remaining_minimum
from kervan.cards.debt_payments import execute_payment
from kervan.cards.models import Card, DebtPayment
from kervan.cards.notices import notify_card_users
from kervan.cards.statement_models import (
    AutomaticPaymentMode,
    CardPaymentInstruction,
    CardStatement,
)
from kervan.cards.statement_schemas import PaymentInstructionRequest
from kervan.common.database.savepoints import roll_back_on_api_error
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ApiError
from kervan.common.jobs.record_errors import FailedRecords
from kervan.common.references import derive_reference
from kervan.ledger.accounts import get_available_balance, lock_accounts, lock_open_account
from kervan.ledger.models import Account
from kervan.payment_controls.automatic_payments import AutomaticPayments

_is_full = CardPaymentInstruction.mode == AutomaticPaymentMode.FULL
_target_amount = case((_is_full, CardStatement.closing_debt), else_=CardStatement.minimum_payment)
# The previous statement's overdue amount: its unpaid minimum, or its unpaid debt in FULL mode.
_carried_amount = case(
    (
        _is_full & (CardStatement.carried_arrears > 0),
        func.greatest(
            CardStatement.carried_arrears, CardStatement.opening_debt - CardStatement.credit_total
        ),
    ),
    else_=CardStatement.carried_arrears,
)


def save_instruction(
    transaction: Transaction, actor: Actor, card_id: str, request: PaymentInstructionRequest
) -> None:
    get_credit_card_access(transaction, actor, card_id)
    get_lira_payment_access(transaction, actor, request.account_id)
    lock_open_account(transaction, request.account_id)
    remove_instruction(transaction, card_id)
    transaction.insert_record(
        CardPaymentInstruction(
            id=card_id, user_id=actor.user_id, account_id=request.account_id, mode=request.mode
        )
    )
    record_user_action(transaction, actor, "card.updated", card_id, automatic_payment=request.mode)


def cancel_instruction(transaction: Transaction, actor: Actor, card_id: str) -> None:
    get_credit_card_access(transaction, actor, card_id)
    remove_instruction(transaction, card_id)
    record_user_action(transaction, actor, "card.updated", card_id, automatic_payment="off")


def remove_instruction(transaction: Transaction, card_id: str) -> None:
    transaction.execute(delete(CardPaymentInstruction).where(CardPaymentInstruction.id == card_id))


def get_instructions(
    transaction: Transaction, card_ids: list[str]
) -> dict[str, CardPaymentInstruction]:
    query = select(CardPaymentInstruction).where(CardPaymentInstruction.id.in_(card_ids))
    return {instruction.id: instruction for instruction in transaction.fetch_all(query)}


def get_instructed_amount(instruction: CardPaymentInstruction, statement: CardStatement) -> Decimal:
    is_full = instruction.mode is AutomaticPaymentMode.FULL
    return get_remaining_debt(statement) if is_full else get_remaining_minimum(statement)


def _build_due_amount(latest_due_date: date) -> ColumnElement[Decimal]:
    is_due = CardStatement.due_date <= latest_due_date
    return case((is_due, _target_amount), else_=_carried_amount) - CardStatement.paid_amount


def _select_due_account_ids(latest_due_date: date) -> Select[str]:
    due_amount = _build_due_amount(latest_due_date)
    return (
        select(CardPaymentInstruction.account_id)
        .join(CardStatement, CardStatement.card_id == CardPaymentInstruction.id)
        .join(Account, Account.id == CardPaymentInstruction.account_id)
        .where(
            CardStatement.is_latest == true(),
            due_amount > 0,
            (CardStatement.has_automatic_payment_failed == false())
            | (due_amount <= Account.balance - Account.blocked),
        )
    )


def _collect_statements(
    transaction: Transaction, account_id: str, latest_due_date: date, failures: FailedRecords
) -> None:
    card_ids = transaction.execute(
        _select_due_account_ids(latest_due_date)
        .with_only_columns(CardPaymentInstruction.id)
        .where(CardPaymentInstruction.account_id == account_id)
        .where(CardPaymentInstruction.id.not_in(failures.ids))
        .order_by(CardStatement.due_date, CardStatement.id)
    )
    for card_id in card_ids.scalars().all():
        with failures.track_error(card_id):
            _collect_card(transaction, card_id, latest_due_date)


CARD_STATEMENTS = AutomaticPayments(_select_due_account_ids, _collect_statements)


def _collect_card(transaction: Transaction, card_id: str, latest_due_date: date) -> None:
    card = transaction.get_record(Card, card_id, lock=True)
    try:
        with roll_back_on_api_error(transaction):
            _collect_statement(transaction, card, latest_due_date)
    except ApiError:
        remove_instruction(transaction, card_id)
        notify_card_users(transaction, card, statement_notices.AUTOMATIC_PAYMENT_CANCELLED)


def _collect_statement(transaction: Transaction, card: Card, latest_due_date: date) -> None:
    """Pays the due amount if the account covers it, and otherwise notifies the holder once.

    Raises ApiError if the instruction's user could not make the same payment manually.
    """
    instruction = get_instructions(transaction, [card.id]).get(card.id)
    statement = find_latest_statement(transaction, card.id)
    if instruction is None or statement is None:
        return
    amount = transaction.execute(
        select(_build_due_amount(latest_due_date))
        .join_from(
            CardStatement,
            CardPaymentInstruction,
            CardPaymentInstruction.id == CardStatement.card_id,
        )
        .where(CardStatement.id == statement.id)
    ).scalar_one()
    if amount <= 0:
        return
    accounts = lock_accounts(transaction, [card.account_id, instruction.account_id])
    if amount <= get_available_balance(accounts[instruction.account_id]):
        _pay_statement(transaction, card, instruction, statement, amount)
    elif not statement.has_automatic_payment_failed:
        transaction.update_record(CardStatement, statement, has_automatic_payment_failed=True)
        statement_notices.notify_amount(
            transaction, card, statement_notices.AUTOMATIC_PAYMENT_SHORT, amount
        )


def _pay_statement(
    transaction: Transaction,
    card: Card,
    instruction: CardPaymentInstruction,
    statement: CardStatement,
    amount: Decimal,
) -> None:
    payment = DebtPayment(
        user_id=instruction.user_id,
        card_id=card.id,
        from_account_id=instruction.account_id,
        reference=derive_reference(
            statement.due_date, card.id, str(statement.cut_off_date), str(statement.paid_amount)
        ),
        amount=amount,
        created_at=transaction.now,
    )
    actor = load_actor(transaction, instruction.user_id)
    execute_payment(transaction, actor, transaction.insert_record(payment))
    statement_notices.notify_amount(
        transaction, card, statement_notices.AUTOMATIC_PAYMENT_MADE, amount
    )
