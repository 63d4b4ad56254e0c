from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.approval_rules import ApprovalRules
from kervan.payment_controls.errors import ApprovalNotPendingError, NoEligibleApproverError
from kervan.payment_controls.models import ApprovalKind, ApprovalRequest, ApprovalStatus
from kervan.payment_controls.payments import Payment
from kervan.payment_controls.signers import load_signers

NEW_ITEM_TITLE = LocalizedText(tr="Onayınızı bekleyen işlem var", en="An item needs your approval")
NEW_ITEM_BODY = LocalizedText(
    tr="{maker}, {amount} tutarında bir ödeme hazırladı.",
    en="{maker} prepared a payment of {amount}.",
)


def require_eligible_approvers(
    transaction: Transaction, maker: Actor, account_id: str, amount: Decimal = ZERO
) -> list[str]:
    """Returns the ids of the users who can approve the payment. Raises if there are too few."""
    rules = ApprovalRules(transaction, load_signers(transaction, account_id), maker.user_id, amount)
    if not rules.has_enough_approvers():
        raise NoEligibleApproverError(
            f"account_id={account_id} lacks required_count={rules.required_count} approvers"
            f" for amount={amount}"
        )
    return rules.list_approver_ids()


def submit_for_approval(
    transaction: Transaction, maker: Actor, account: Account, kind: ApprovalKind, payment: Payment
) -> ApprovalRequest:
    approver_ids = require_eligible_approvers(transaction, maker, account.id, payment.amount)
    request = transaction.insert_record(
        ApprovalRequest(
            customer_id=maker.customer_id,
            account_id=account.id,
            maker_id=maker.user_id,
            kind=kind,
            subject_id=payment.subject_id,
            amount=payment.amount,
            fee=payment.fee,
            currency=account.currency,
            counterparty=payment.counterparty,
            created_at=transaction.now,
            expires_at=transaction.now + timedelta(days=transaction.settings.approval_ttl_days),
        )
    )
    body = NEW_ITEM_BODY.fill_template(
        maker=maker.name, amount=localize_money(payment.amount, account.currency)
    )
    notice = Notice(NEW_ITEM_TITLE, body, NotificationTarget.APPROVAL, request.id)
    notify_users(transaction, approver_ids, notice)
    return request


def cancel_approval_request(transaction: Transaction, subject_id: str) -> None:
    """Cancels the pending approval request of `subject_id`. Raises if there is none."""
    statement = select(ApprovalRequest).where(ApprovalRequest.subject_id == subject_id)
    request = transaction.fetch_one(statement.with_for_update())
    if request is None or request.status is not ApprovalStatus.PENDING:
        raise ApprovalNotPendingError(f"subject_id={subject_id} has no pending request")
    transaction.update_record(
        ApprovalRequest, request, status=ApprovalStatus.CANCELLED, decided_at=transaction.now
    )
