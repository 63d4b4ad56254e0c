"""A credit card's point redemptions, payments from other banks and positive balance transfers."""

from decimal import Decimal

from sqlalchemy import select

from kervan.accounts.service import can_take_payments
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.errors import AccountNotUsableError
from kervan.auth.policy import get_account_access
from kervan.cards.access import get_credit_card_access
from kervan.cards.balances import apply_credit, get_credit_balance, insert_credit, post_card_credit
from kervan.cards.debt_payments import get_card_label, require_debt
from kervan.cards.errors import NoCreditBalanceError, NotEnoughPointsError
from kervan.cards.installments import get_current_month
from kervan.cards.models import Card, CardTransaction, CardTransactionKind
from kervan.cards.notices import notify_card_transaction
from kervan.cards.periods import get_billing_date
from kervan.cards.schemas import CardTransactionResponse
from kervan.cards.statement_schemas import BalanceTransferRequest, PointRedemptionRequest
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.ledger.accounts import lock_accounts
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, AccountType, BankAccount, PostingKind, SubjectType


def redeem_points(
    transaction: Transaction, actor: Actor, card_id: str, request: PointRedemptionRequest
) -> CardTransactionResponse:
    access = get_credit_card_access(transaction, actor, card_id)
    card, amount = access.card, request.amount
    if amount > card.reward_points:
        raise NotEnoughPointsError(
            f"amount={amount} exceeds reward_points={card.reward_points}", field="amount"
        )
    require_debt(card, access.account_access.account, amount)
    transaction.update_record(Card, card, reward_points=card.reward_points - amount)
    source = Line(BankAccount.CARD_REWARDS, -amount, Currency.TRY, PostingKind.CARD_PAYMENT)
    record = post_card_credit(transaction, card, CardTransactionKind.POINT_REDEMPTION, source)
    record_user_action(
        transaction, actor, "card.debt_paid", card.id, amount=str(amount), currency="TRY"
    )
    return CardTransactionResponse.model_validate(record)


def transfer_credit_balance(
    transaction: Transaction, actor: Actor, card_id: str, request: BalanceTransferRequest
) -> CardTransactionResponse:
    card, amount = get_credit_card_access(transaction, actor, card_id).card, request.amount
    target = get_account_access(transaction, actor, request.to_account_id).account
    if target.currency is not Currency.TRY or not can_take_payments(target):
        raise AccountNotUsableError(f"account_id={target.id} is not an open TRY current account")
    account = lock_accounts(transaction, [card.account_id, target.id])[card.account_id]
    if amount > get_credit_balance(account):
        raise NoCreditBalanceError(f"amount={amount} exceeds the card's positive balance")
    record = CardTransaction(
        card_id=card.id,
        kind=CardTransactionKind.BALANCE_TRANSFER,
        amount=amount,
        billed_amount=amount,
        billing_date=get_billing_date(transaction, card),
        month=get_current_month(transaction),
        created_at=transaction.now,
    )
    kind = PostingKind.CARD_REFUND
    lines = [
        Line(card.account_id, -amount, Currency.TRY, kind),
        Line(target.id, amount, Currency.TRY, kind, get_card_label(card)),
    ]
    post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, record.id, lines)
    record_user_action(
        transaction, actor, "card.balance_moved", card.id, amount=str(amount), currency="TRY"
    )
    return CardTransactionResponse.model_validate(transaction.insert_record(record))


def is_payable_card_account(account: Account) -> bool:
    """Returns whether `account` belongs to a credit card that is open or still has a debt."""
    is_in_use = account.credit_limit > 0 or account.balance < 0
    return account.type is AccountType.CREDIT_CARD and is_in_use


def record_incoming_payment(
    transaction: Transaction, account_id: str, amount: Decimal, sender_name: str
) -> None:
    """Records a payment from another bank that the caller has posted to a credit card's account."""
    card = transaction.fetch_one(
        select(Card)
        .where(Card.account_id == account_id, Card.primary_card_id.is_(None))
        .with_for_update()
    )
    if card is None:
        return
    record = insert_credit(transaction, card, CardTransactionKind.DEBT_PAYMENT, amount, sender_name)
    apply_credit(transaction, card, record)
    notify_card_transaction(transaction, record)
