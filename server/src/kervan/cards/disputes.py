"""Disputes of purchases. Each is a support case; upholding it refunds the unrefunded amount."""

from datetime import timedelta

from kervan.auth.actor import Actor, record_user_action
from kervan.cards.access import get_card_record, lock_card
from kervan.cards.errors import NotDisputableError
from kervan.cards.models import CardTransaction, DisputeStatus
from kervan.cards.notices import notify_card_transaction
from kervan.cards.purchases import refund_purchase
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import BankAccount
from kervan.support_cases.models import CaseTopic, SupportCase
from kervan.support_cases.queries import build_case_response
from kervan.support_cases.schemas import SupportCaseResponse, SupportMessageRequest
from kervan.support_cases.service import open_case


def is_disputable(transaction: Transaction, record: CardTransaction) -> bool:
    """Returns whether `record` is a recent, undisputed merchant purchase with an amount to refund.

    A purchase from the bank itself, such as gold, is cancelled through its order instead.
    """
    max_age = timedelta(days=transaction.settings.card_dispute_days)
    return (
        record.bank_account is BankAccount.CARD_SETTLEMENT
        and record.dispute_status is None
        and record.refunded_amount < record.amount
        and transaction.now - record.created_at <= max_age
    )


def open_dispute(
    transaction: Transaction, actor: Actor, purchase_id: str, request: SupportMessageRequest
) -> SupportCaseResponse:
    lock_card(
        transaction, get_card_record(transaction, actor, CardTransaction, purchase_id).card_id
    )
    purchase = transaction.get_record(CardTransaction, purchase_id)
    if not is_disputable(transaction, purchase):
        raise NotDisputableError(f"purchase_id={purchase_id} cannot be disputed")
    case = open_case(
        transaction,
        actor,
        topic=CaseTopic.CARD_DISPUTE,
        message=request.message,
        due_at=transaction.now + timedelta(days=transaction.settings.card_dispute_answer_days),
        subject_id=purchase_id,
    )
    transaction.update_record(
        CardTransaction, purchase, dispute_status=DisputeStatus.OPEN, dispute_case_id=case.id
    )
    record_user_action(transaction, actor, "card.disputed", purchase_id)
    return build_case_response(transaction, case)


def get_disputed_purchase(transaction: Transaction, case: SupportCase) -> CardTransaction:
    return transaction.get_record(CardTransaction, str(case.subject_id))


def uphold_dispute(transaction: Transaction, case: SupportCase) -> None:
    lock_card(transaction, get_disputed_purchase(transaction, case).card_id)
    purchase = get_disputed_purchase(transaction, case)
    transaction.update_record(CardTransaction, purchase, dispute_status=DisputeStatus.UPHELD)
    if amount := purchase.amount - purchase.refunded_amount:
        notify_card_transaction(transaction, refund_purchase(transaction, purchase.id, amount))


def decline_dispute(transaction: Transaction, case: SupportCase) -> None:
    purchase = get_disputed_purchase(transaction, case)
    transaction.update_record(CardTransaction, purchase, dispute_status=DisputeStatus.DECLINED)
