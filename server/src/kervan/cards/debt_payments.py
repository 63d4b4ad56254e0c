"""Pays a credit card's debt from an account, through a draft that executes at most once."""

from datetime import timedelta
from decimal import Decimal

from kervan.auth.actor import Actor, record_user_action
from kervan.cards import installments
from kervan.cards.access import get_card_access, get_lira_payment_access, is_primary_credit_card
from kervan.cards.balances import post_card_credit
from kervan.cards.errors import DebtPaymentClosedError, PaymentExceedsDebtError
from kervan.cards.models import (
    Card,
    CardTransactionKind,
    DebtPayment,
    DebtPaymentStatus,
)
from kervan.cards.schemas import (
    DebtPaymentDraftRequest,
    DebtPaymentResponse,
    DebtPaymentSubmitRequest,
)
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import ZERO, Currency
from kervan.common.references import generate_reference
from kervan.ledger.accounts import lock_accounts, require_funds
from kervan.ledger.journal import Line
from kervan.ledger.models import Account, PostingKind
from kervan.payment_controls.drafts import DraftKind, lock_draft
from kervan.payment_controls.errors import LimitExceededError
from kervan.payment_controls.limits import exceeds_limit, require_within_limit
from kervan.payment_controls.payments import Payment, PaymentKind

DEBT_PAYMENT_DRAFTS = DraftKind(
    DebtPayment,
    get_owner_id=lambda draft: draft.user_id,
    is_unsubmitted=lambda draft: draft.status is DebtPaymentStatus.DRAFT,
    get_expiry_time=lambda draft, settings: (
        draft.created_at + timedelta(seconds=settings.card_payment_draft_ttl_seconds)
    ),
    status_error_type=DebtPaymentClosedError,
    expiry_error_type=DebtPaymentClosedError,
)


def create_payment_draft(
    transaction: Transaction, actor: Actor, request: DebtPaymentDraftRequest
) -> DebtPaymentResponse:
    card_access = get_card_access(transaction, actor, request.card_id)
    source = get_lira_payment_access(transaction, actor, request.from_account_id)
    if exceeds_limit(transaction, actor, source, request.amount):
        raise LimitExceededError(f"amount={request.amount} exceeds the user's limit")
    require_debt(card_access.card, card_access.account_access.account, request.amount)
    require_funds(source.account, request.amount)
    draft = DebtPayment(
        user_id=actor.user_id,
        card_id=request.card_id,
        from_account_id=request.from_account_id,
        reference=generate_reference(transaction.now),
        amount=request.amount,
        created_at=transaction.now,
    )
    return DebtPaymentResponse.model_validate(transaction.insert_record(draft))


def submit_payment(
    transaction: Transaction, actor: Actor, request: DebtPaymentSubmitRequest
) -> DebtPaymentResponse:
    draft = lock_draft(transaction, actor, DEBT_PAYMENT_DRAFTS, request.draft_id)
    return DebtPaymentResponse.model_validate(execute_payment(transaction, actor, draft))


def execute_payment(transaction: Transaction, actor: Actor, draft: DebtPayment) -> DebtPayment:
    card = get_card_access(transaction, actor, draft.card_id, lock=True).card
    source = get_lira_payment_access(transaction, actor, draft.from_account_id)
    accounts = lock_accounts(transaction, [card.account_id, draft.from_account_id])
    require_within_limit(
        transaction, actor, source, Payment(PaymentKind.CARD_DEBT_PAYMENT, draft.id, draft.amount)
    )
    require_debt(card, accounts[card.account_id], draft.amount)
    debit = Line(
        draft.from_account_id,
        -draft.amount,
        Currency.TRY,
        PostingKind.CARD_PAYMENT,
        get_card_label(card),
    )
    post_card_credit(transaction, card, CardTransactionKind.DEBT_PAYMENT, debit)
    record_user_action(
        transaction, actor, "card.debt_paid", card.id, amount=str(draft.amount), currency="TRY"
    )
    return transaction.update_record(
        DebtPayment, draft, status=DebtPaymentStatus.COMPLETED, completed_at=transaction.now
    )


def get_payment(transaction: Transaction, actor: Actor, payment_id: str) -> DebtPaymentResponse:
    # The lock blocks until a concurrent submission commits, so a client that lost its response
    # reads the final status.
    return DebtPaymentResponse.model_validate(_lock_payment(transaction, actor, payment_id))


def _lock_payment(transaction: Transaction, actor: Actor, payment_id: str) -> DebtPayment:
    payment = transaction.get_record(DebtPayment, payment_id, lock=True)
    if payment.user_id != actor.user_id:
        raise NotFoundError("DebtPayment", payment_id)
    return payment


def require_debt(card: Card, card_account: Account, amount: Decimal) -> None:
    debt = installments.get_debt(card_account) if is_primary_credit_card(card) else ZERO
    if amount > debt:
        raise PaymentExceedsDebtError(f"amount={amount} exceeds debt={debt}", field="amount")


def get_card_label(card: Card) -> str:
    return f"Kervan ···· {card.last_four_digits}"
