"""Posts purchases and refunds. Every write locks the card first and its account second."""

from dataclasses import dataclass, field
from decimal import ROUND_DOWN, Decimal

from kervan.accounts.closing import reopen_account
from kervan.auth.actor import Actor
from kervan.cards import installments
from kervan.cards.access import get_card_payment_access
from kervan.cards.categories import SpendingCategory
from kervan.cards.errors import RefundExceedsPurchaseError
from kervan.cards.models import Card, CardChannel, CardKind, CardTransaction, CardTransactionKind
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
    # Becomes the id of its CardTransaction.
    id: str = field(default_factory=generate_id)


def charge_card(
    transaction: Transaction, actor: Actor, card_id: str, charge: Charge
) -> CardTransaction:
    """Pay as `actor`. Checks ownership, permission, freeze, company limits and funds."""
    access = get_card_payment_access(transaction, actor, card_id)
    payment = Payment(
        PaymentKind.CARD_PURCHASE, charge.id, charge.amount, counterparty=charge.merchant_name
    )
    require_within_limit(transaction, actor, access.account_access, payment)
    return post_purchase(transaction, access.card, charge)


def post_purchase(transaction: Transaction, card: Card, charge: Charge) -> CardTransaction:
    """Debit the locked `card`, and create the purchase's installments and reward points."""
    purchase = build_card_transaction(transaction, card, charge, CardTransactionKind.PURCHASE)
    purchase.reward_points = _calculate_reward_points(transaction, card, charge)
    kind = charge.posting_kind
    lines = [
        Line(card.account_id, -charge.amount, Currency.TRY, kind, charge.merchant_name),
        Line(charge.bank_account, charge.amount, Currency.TRY, kind),
    ]
    post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, purchase.id, lines)
    transaction.insert_record(purchase)
    if charge.installment_count > 1:
        installments.create_installments(transaction, purchase)
    transaction.update_record(Card, card, reward_points=card.reward_points + purchase.reward_points)
    return purchase


def refund_purchase(
    transaction: Transaction,
    purchase_id: str,
    amount: Decimal | None = None,
    core_reference: str | None = None,
) -> CardTransaction:
    """Return `amount`, by default the whole purchase, and reverse its installments and points."""
    card_id = transaction.get_record(CardTransaction, purchase_id).card_id
    card = transaction.get_record(Card, card_id, lock=True)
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
    transaction.update_record(Card, card, reward_points=card.reward_points - refund.reward_points)
    installments.cancel_installments(transaction, purchase.id, amount)
    installments.settle_prepaid_installments(transaction, card)
    return transaction.insert_record(refund)


def build_card_transaction(
    transaction: Transaction, card: Card, charge: Charge, kind: CardTransactionKind
) -> CardTransaction:
    return CardTransaction(
        id=charge.id,
        card_id=card.id,
        kind=kind,
        core_reference=charge.core_reference,
        amount=charge.amount,
        merchant_name=charge.merchant_name,
        category=charge.category,
        channel=charge.channel,
        installment_count=charge.installment_count,
        bank_account=charge.bank_account if kind is CardTransactionKind.PURCHASE else None,
        month=installments.get_current_month(transaction),
        created_at=transaction.now,
    )


def _calculate_reward_points(transaction: Transaction, card: Card, charge: Charge) -> Decimal:
    if card.kind is CardKind.DEBIT or charge.category is SpendingCategory.GOLD:
        return ZERO
    return round_amount(charge.amount * transaction.settings.card_reward_rate, ROUND_DOWN)


def _get_share_of_points(purchase: CardTransaction, amount: Decimal) -> Decimal:
    return round_amount(purchase.reward_points * amount / purchase.amount)
