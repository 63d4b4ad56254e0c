"""Starts, changes and stops a subscription's automatic payment."""

from sqlalchemy import delete, exists, select, update

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse
from kervan.bills.errors import AccountPaysBillsError
from kervan.bills.models import Bill, BillInstruction, BillSubscription
from kervan.bills.schemas import (
    BillInstructionRequest,
    BillInstructionSubmitRequest,
    BillSubscriptionResponse,
)
from kervan.bills.subscriptions import (
    build_subscription_response,
    lock_managed_subscription,
    record_subscription_action,
)
from kervan.cards.access import get_lira_payment_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.gateways.billers import BillerKind
from kervan.ledger.accounts import lock_open_account
from kervan.ledger.models import Account
from kervan.payment_controls.waiting_payments import (
    WaitingPayment,
    WaitingPaymentKind,
    WaitingPayments,
)

CHALLENGE_PURPOSE = "bill_instruction"
CHALLENGE_ACTION = LocalizedText(
    tr="{biller} (···{number}) faturalarına {cap} limitli otomatik ödeme",
    en="pay {biller} (···{number}) bills of up to {cap} automatically",
)


def send_instruction_challenge(
    transaction: Transaction, actor: Actor, subscription_id: str, request: BillInstructionRequest
) -> ChallengeResponse:
    subscription = _lock_billed_subscription(transaction, actor, subscription_id, request)
    action = CHALLENGE_ACTION.fill_template(
        biller=subscription.biller_name,
        number=subscription.subscriber_number[-4:],
        cap=localize_money(request.cap, Currency.TRY),
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_challenge_subject(subscription_id, request),
        action=action,
    )


def submit_instruction(
    transaction: Transaction,
    actor: Actor,
    subscription_id: str,
    request: BillInstructionSubmitRequest,
) -> BillSubscriptionResponse:
    subscription = _lock_billed_subscription(transaction, actor, subscription_id, request)
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=_build_challenge_subject(subscription_id, request),
    )
    save_instruction(transaction, actor, subscription, request)
    return build_subscription_response(transaction, actor, subscription)


def save_instruction(
    transaction: Transaction,
    actor: Actor,
    subscription: BillSubscription,
    request: BillInstructionRequest,
) -> None:
    """Replaces the locked subscription's instruction.

    It also clears the `error_code` of each bill, so that failed payments are retried.
    """
    lock_open_account(transaction, request.account_id)
    _delete_instruction(transaction, subscription.id)
    transaction.insert_record(
        BillInstruction(
            id=subscription.id,
            maker_id=actor.user_id,
            account_id=request.account_id,
            cap=request.cap,
            created_at=transaction.now,
        )
    )
    record_subscription_action(
        transaction,
        actor,
        "automatic_payment_set",
        subscription,
        amount=str(request.cap),
        currency=Currency.TRY,
    )


def stop_instruction(transaction: Transaction, actor: Actor, subscription_id: str) -> None:
    subscription = lock_managed_subscription(transaction, actor, subscription_id)
    _delete_instruction(transaction, subscription_id)
    record_subscription_action(transaction, actor, "automatic_payment_stopped", subscription)


def require_no_bill_instruction(transaction: Transaction, account: Account) -> None:
    has_instruction = exists().where(BillInstruction.account_id == account.id)
    if transaction.execute(select(has_instruction)).scalar_one():
        raise AccountPaysBillsError(f"account_id={account.id} pays bills automatically")


def _lock_billed_subscription(
    transaction: Transaction, actor: Actor, subscription_id: str, request: BillInstructionRequest
) -> BillSubscription:
    subscription = lock_managed_subscription(transaction, actor, subscription_id)
    get_lira_payment_access(transaction, actor, request.account_id)
    if subscription.kind is not BillerKind.BILL:
        raise InvalidRequestError(f"subscription_id={subscription_id} has kind={subscription.kind}")
    return subscription


def _build_challenge_subject(subscription_id: str, request: BillInstructionRequest) -> str:
    return f"{subscription_id}/{request.account_id}/{request.cap}"


def _delete_instruction(transaction: Transaction, subscription_id: str) -> None:
    transaction.execute(delete(BillInstruction).where(BillInstruction.id == subscription_id))
    transaction.execute(
        update(Bill).where(Bill.subscription_id == subscription_id).values(error_code=None)
    )


def _lock_maker_instructions(transaction: Transaction, maker_id: str) -> list[WaitingPayment]:
    statement = (
        select(BillSubscription.biller_name, BillInstruction)
        .join_from(BillSubscription, BillInstruction, BillInstruction.id == BillSubscription.id)
        .where(BillInstruction.maker_id == maker_id)
    )
    return [
        WaitingPayment(
            WaitingPaymentKind.AUTOMATIC_BILL,
            row.id,
            row.account_id,
            row.biller_name,
            row.cap,
            Currency.TRY,
        )
        for row in transaction.execute(statement.with_for_update())
    ]


def _reassign_instruction(transaction: Transaction, subscription_id: str, admin_id: str) -> None:
    instruction = transaction.get_record(BillInstruction, subscription_id)
    transaction.update_record(BillInstruction, instruction, maker_id=admin_id)


BILL_INSTRUCTIONS = WaitingPayments(
    _lock_maker_instructions, _delete_instruction, _reassign_instruction
)
