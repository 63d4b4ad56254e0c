"""Card credits, over-limit amounts, and the collection of captures that exceeded a balance."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import Select, select

from kervan.cards import installments
from kervan.cards.arrears import (
    find_latest_statement,
    is_statement_credit,
    record_statement_payment,
)
from kervan.cards.models import Card, CardKind, CardTransaction, CardTransactionKind
from kervan.cards.periods import get_billing_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, BankAccount, PostingKind, SubjectType
from kervan.payment_controls.automatic_payments import AutomaticPayments


def get_credit_limit(card: Card, account: Account) -> Decimal:
    return account.credit_limit - card.over_limit_amount


def get_credit_balance(account: Account) -> Decimal:
    """Returns a credit card account's positive balance minus its holds."""
    return max(ZERO, account.balance - account.blocked)


def post_card_credit(
    transaction: Transaction, card: Card, kind: CardTransactionKind, source: Line
) -> CardTransaction:
    """Credits the locked primary credit `card` with the amount that `source` debits."""
    amount = -source.amount
    record = insert_credit(transaction, card, kind, amount)
    lines = [source, Line(card.account_id, amount, Currency.TRY, PostingKind.CARD_PAYMENT)]
    post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, record.id, lines)
    apply_credit(transaction, card, record)
    return record


def insert_credit(
    transaction: Transaction,
    card: Card,
    kind: CardTransactionKind,
    amount: Decimal,
    sender_name: str = "",
) -> CardTransaction:
    return transaction.insert_record(
        CardTransaction(
            card_id=card.id,
            kind=kind,
            amount=amount,
            merchant_name=sender_name,
            billed_amount=-amount,
            billing_date=get_billing_date(transaction, card),
            month=installments.get_current_month(transaction),
            created_at=transaction.now,
        )
    )


def apply_credit(transaction: Transaction, card: Card, credit: CardTransaction) -> None:
    """Applies `credit` to the latest statement, the installments and the over-limit amount.

    The caller has already posted `credit` to the account of the primary credit `card`.
    """
    billing_date = get_billing_date(transaction, card)
    statement = find_latest_statement(transaction, card.id)
    if statement and is_statement_credit(statement, credit.purchase_date):
        record_statement_payment(transaction, statement, -credit.billed_amount, billing_date)
    installments.settle_prepaid_installments(transaction, card, billing_date)
    reduce_over_limit_amount(transaction, card)


def cover_shortfall(transaction: Transaction, card: Card, amount: Decimal) -> Decimal:
    """Returns the part of a capture of `amount` that the primary `card`'s account cannot pay.

    The bank cannot decline a capture. For a credit card, the shortfall is added to
    `over_limit_amount` and the result is zero.
    """
    account = transaction.get_record(Account, card.account_id, lock=True)
    shortfall = max(ZERO, amount - get_available_balance(account))
    if card.kind is CardKind.DEBIT:
        return shortfall
    if shortfall:
        _change_over_limit_amount(transaction, card, account, shortfall)
    return ZERO


def reduce_over_limit_amount(transaction: Transaction, card: Card) -> None:
    """Reduces `over_limit_amount` by the available balance, up to all of it.

    The holder could otherwise spend above the granted limit. Call this after a credit or a released
    hold on the primary `card`'s account.
    """
    if card.over_limit_amount:
        account = transaction.get_record(Account, card.account_id, lock=True)
        reduction = min(card.over_limit_amount, get_available_balance(account))
        _change_over_limit_amount(transaction, card, account, -reduction)


def collect_shortfalls(transaction: Transaction, account_id: str) -> None:
    """Debits the available balance for the account's uncollected captures, oldest first."""
    account = transaction.get_record(Account, account_id, lock=True)
    available_amount = get_available_balance(account)
    for purchase in _list_uncollected_purchases(transaction, account_id):
        amount = min(available_amount, purchase.uncollected_amount)
        if not amount:
            return
        kind = PostingKind.CARD_PURCHASE
        lines = [
            Line(account_id, -amount, Currency.TRY, kind, purchase.merchant_name),
            Line(BankAccount.CARD_RECEIVABLE, amount, Currency.TRY, kind),
        ]
        post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, purchase.id, lines)
        remaining_amount = purchase.uncollected_amount - amount
        transaction.update_record(CardTransaction, purchase, uncollected_amount=remaining_amount)
        available_amount -= amount


def _select_collectable_account_ids(_: date) -> Select[str]:
    return (
        select(Card.account_id)
        .join(CardTransaction)
        .join(Account)
        .where(CardTransaction.uncollected_amount > 0, Account.balance > Account.blocked)
    )


# An account's shortfalls are one debt, so they are collected or fail together.
CARD_SHORTFALLS = AutomaticPayments(
    _select_collectable_account_ids,
    lambda transaction, account_id, *_: collect_shortfalls(transaction, account_id),
)


def _list_uncollected_purchases(
    transaction: Transaction, account_id: str
) -> Sequence[CardTransaction]:
    return transaction.fetch_all(
        select(CardTransaction)
        .join(Card)
        .where(Card.account_id == account_id, CardTransaction.uncollected_amount > 0)
        .order_by(CardTransaction.created_at)
    )


def _change_over_limit_amount(
    transaction: Transaction, card: Card, account: Account, change: Decimal
) -> None:
    transaction.update_record(Account, account, credit_limit=account.credit_limit + change)
    transaction.update_record(Card, card, over_limit_amount=card.over_limit_amount + change)
