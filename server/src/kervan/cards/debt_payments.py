"""Paying a credit card's debt from an account: a draft, then its one execution."""

from datetime import timedelta
from decimal import Decimal

from kervan.auth.actor import Actor, record_user_action
from kervan.cards import installments
from kervan.cards.access import get_card_access, get_lira_payment_access
from kervan.cards.errors import DebtPaymentClosedError, PaymentExceedsDebtError
from kervan.cards.models import (
    Card,
    CardKind,
    CardTransaction,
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
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, PostingKind, SubjectType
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
    _require_debt(card_access.card, card_access.account_access.account, request.amount)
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
    card = get_card_access(transaction, actor, draft.card_id, lock=True).card
    source = get_lira_payment_access(transaction, actor, draft.from_account_id)
    accounts = lock_accounts(transaction, [card.account_id, draft.from_account_id])
    require_within_limit(
        transaction, actor, source, Payment(PaymentKind.CARD_DEBT_PAYMENT, draft.id, draft.amount)
    )
    _require_debt(card, accounts[card.account_id], draft.amount)
    _post_payment(transaction, card, draft)
    record_user_action(
        transaction, actor, "card.debt_paid", card.id, amount=str(draft.amount), currency="TRY"
    )
    payment = transaction.update_record(
        DebtPayment, draft, status=DebtPaymentStatus.COMPLETED, completed_at=transaction.now
    )
    return DebtPaymentResponse.model_validate(payment)


def get_payment(transaction: Transaction, actor: Actor, payment_id: str) -> DebtPaymentResponse:
    # The lock waits for a submission in progress, so a client that lost its response learns the
    # outcome rather than the state before it.
    return DebtPaymentResponse.model_validate(_lock_payment(transaction, actor, payment_id))


def _lock_payment(transaction: Transaction, actor: Actor, payment_id: str) -> DebtPayment:
    payment = transaction.get_record(DebtPayment, payment_id, lock=True)
    if payment.user_id != actor.user_id:
        raise NotFoundError("DebtPayment", payment_id)
    return payment


def _require_debt(card: Card, card_account: Account, amount: Decimal) -> None:
    debt = installments.get_debt(card_account) if card.kind is CardKind.CREDIT else ZERO
    if amount > debt:
        raise PaymentExceedsDebtError(f"amount={amount} exceeds debt={debt}", field="amount")


def _post_payment(transaction: Transaction, card: Card, payment: DebtPayment) -> None:
    record = transaction.insert_record(
        CardTransaction(
            card_id=card.id,
            kind=CardTransactionKind.DEBT_PAYMENT,
            amount=payment.amount,
            month=installments.get_current_month(transaction),
            created_at=transaction.now,
        )
    )
    kind, card_label = PostingKind.CARD_PAYMENT, f"Kervan ···· {card.last_four_digits}"
    lines = [
        Line(payment.from_account_id, -payment.amount, Currency.TRY, kind, card_label),
        Line(card.account_id, payment.amount, Currency.TRY, kind),
    ]
    post_journal_entry(transaction, SubjectType.CARD_TRANSACTION, record.id, lines)
    installments.settle_prepaid_installments(transaction, card)
