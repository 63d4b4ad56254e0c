"""Posts purchases and refunds. Every write locks the card first and its account second."""

from dataclasses import dataclass, field
from decimal import ROUND_DOWN, Decimal

from kervan.accounts.closing import reopen_account
from kervan.auth.actor import Actor
from kervan.cards import balances, installments
from kervan.cards.access import get_card_payment_access, get_primary_card, lock_card
from kervan.cards.categories import SpendingCategory
from kervan.cards.errors import RefundExceedsPurchaseError, SpendingLimitExceededError
from kervan.cards.models import Card, CardChannel, CardKind, CardTransaction, CardTransactionKind
from kervan.cards.periods import get_billing_date
from kervan.cards.restrictions import exceeds_spending_limit
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency, round_amount
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.payment_controls.limits import release_limit, require_within_limit
from kervan.payment_controls.payments import Payment, PaymentKind


@dataclass(frozen=True, slots=True)
class Charge:
    """`amount` is in TRY and goes to `bank_account`. `merchant_name` appears on the statement."""

    amount: Decimal
    merchant_name: str
    category: SpendingCategory
    channel: CardChannel = CardChannel.APP
    bank_account: BankAccount = BankAccount.CARD_SETTLEMENT
    posting_kind: PostingKind = PostingKind.CARD_PURCHASE
    installment_count: int = 1
    core_reference: str | None = None
    original_amount: Decimal | None = None
    original_currency: str | None = None
    # Becomes the id of its CardTransaction.
    id: str = field(default_factory=generate_id)


def charge_card(
    transaction: Transaction, actor: Actor, card_id: str, charge: Charge
) -> CardTransaction:
    """Charges the card after checking `actor`'s access and its restrictions, limits and funds."""
    access = get_card_payment_access(transaction, actor, card_id)
    if exceeds_spending_limit(transaction, access.card, charge.amount):
        raise SpendingLimitExceededError(f"amount={charge.amount} exceeds monthly_spending_limit")
    payment = Payment(
        PaymentKind.CARD_PURCHASE, charge.id, charge.amount, counterparty=charge.merchant_name
    )
    require_within_limit(transaction, actor, access.account_access, payment)
    purchase = insert_card_transaction(transaction, access.card, charge)
    return post_purchase(transaction, access.card, purchase, charge)


def insert_card_transaction(
    transaction: Transaction, card: Card, charge: Charge
) -> CardTransaction:
    """Inserts `charge` as pending. The caller then posts it, holds its amount or declines it."""
    return transaction.insert_record(
        CardTransaction(
            id=charge.id,
            card_id=card.id,
            kind=CardTransactionKind.PENDING,
            core_reference=charge.core_reference,
            amount=charge.amount,
            merchant_name=charge.merchant_name,
            category=None if charge.channel is CardChannel.ATM else charge.category,
            channel=charge.channel,
            installment_count=charge.installment_count,
            original_amount=charge.original_amount,
            original_currency=charge.original_currency,
            month=installments.get_current_month(transaction),
            created_at=transaction.now,
        )
    )


def post_purchase(
    transaction: Transaction,
    card: Card,
    record: CardTransaction,
    charge: Charge,
    uncollected_amount: Decimal = ZERO,
) -> CardTransaction:
    """Debits the locked `card`, and updates `record` to a purchase with installments and points."""
    kind = charge.posting_kind
    debited_amount = charge.amount - uncollected_amount
    lines = [
        Line(card.account_id, -debited_amount, Currency.TRY, kind, charge.merchant_name),
        Line(BankAccount.CARD_RECEIVABLE, -uncollected_amount, Currency.TRY, kind),
        Line(charge.bank_account, charge.amount, Currency.TRY, kind),
    ]
    post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, record.id, lines)
    is_cash = charge.channel is CardChannel.ATM
    purchase = transaction.update_record(
        CardTransaction,
        record,
        kind=CardTransactionKind.CASH_WITHDRAWAL if is_cash else CardTransactionKind.PURCHASE,
        amount=charge.amount,
        bank_account=charge.bank_account,
        uncollected_amount=uncollected_amount,
    )
    if card.kind is CardKind.DEBIT:
        return purchase
    return _bill_purchase(transaction, get_primary_card(transaction, card), purchase)


def refund_purchase(
    transaction: Transaction,
    purchase_id: str,
    amount: Decimal | None = None,
    core_reference: str | None = None,
) -> CardTransaction:
    """Refunds `amount` (default: the whole purchase) and reverses its installments and points."""
    card = lock_card(transaction, transaction.get_record(CardTransaction, purchase_id).card_id)
    purchase = transaction.get_record(CardTransaction, purchase_id, lock=True)
    amount = purchase.amount if amount is None else amount
    refunded_amount = purchase.refunded_amount + amount
    if purchase.bank_account is None or refunded_amount > purchase.amount:
        raise RefundExceedsPurchaseError(
            f"refunded_amount={refunded_amount} exceeds the charge of purchase_id={purchase_id}"
        )

    points_before = _get_share_of_points(purchase, purchase.refunded_amount)
    refund = CardTransaction(
        card_id=card.id,
        kind=CardTransactionKind.REFUND,
        core_reference=core_reference,
        amount=amount,
        merchant_name=purchase.merchant_name,
        category=purchase.category,
        reward_points=_get_share_of_points(purchase, refunded_amount) - points_before,
        month=installments.get_current_month(transaction),
        created_at=transaction.now,
    )
    reopen_account(transaction, card.account_id)
    kind = PostingKind.CARD_REFUND
    lines = [
        Line(card.account_id, amount, Currency.TRY, kind, purchase.merchant_name),
        Line(purchase.bank_account, -amount, Currency.TRY, kind),
    ]
    post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, refund.id, lines)
    release_limit(transaction, purchase.id, amount)
    transaction.update_record(CardTransaction, purchase, refunded_amount=refunded_amount)
    if card.kind is CardKind.CREDIT:
        _bill_refund(transaction, get_primary_card(transaction, card), purchase, refund)
    elif purchase.uncollected_amount:
        balances.collect_shortfalls(transaction, card.account_id)
    return transaction.insert_record(refund)


def _bill_purchase(
    transaction: Transaction, card: Card, purchase: CardTransaction
) -> CardTransaction:
    billing_date = get_billing_date(transaction, card)
    has_installments = purchase.installment_count > 1
    if has_installments:
        installments.create_installments(transaction, card, purchase, billing_date)
        # A positive balance on the card pays the earliest installments.
        installments.settle_prepaid_installments(transaction, card, billing_date)
    points = _calculate_reward_points(transaction, purchase)
    transaction.update_record(Card, card, reward_points=card.reward_points + points)
    return transaction.update_record(
        CardTransaction,
        purchase,
        reward_points=points,
        billing_date=billing_date,
        billed_amount=ZERO if has_installments else purchase.amount,
    )


def _bill_refund(
    transaction: Transaction, card: Card, purchase: CardTransaction, refund: CardTransaction
) -> None:
    """Cancels upcoming installments with `refund`, and bills the remainder as a credit."""
    refund.billing_date = get_billing_date(transaction, card)
    refund.purchase_date = purchase.billing_date
    cancelled_amount = installments.cancel_installments(
        transaction, purchase.id, refund.amount, refund.billing_date
    )
    refund.billed_amount = cancelled_amount - refund.amount
    transaction.update_record(Card, card, reward_points=card.reward_points - refund.reward_points)
    balances.apply_credit(transaction, card, refund)


def _calculate_reward_points(transaction: Transaction, purchase: CardTransaction) -> Decimal:
    if purchase.category is SpendingCategory.GOLD:
        return ZERO
    return round_amount(purchase.amount * transaction.settings.card_reward_rate, ROUND_DOWN)


def _get_share_of_points(purchase: CardTransaction, amount: Decimal) -> Decimal:
    return round_amount(purchase.reward_points * amount / purchase.amount)
