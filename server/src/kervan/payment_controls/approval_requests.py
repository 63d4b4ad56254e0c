from datetime import timedelta

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.models import Permission, User
from kervan.auth.policy import ROLE_CAPABILITIES, Capability
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.errors import ApprovalNotPendingError, NoEligibleApproverError
from kervan.payment_controls.models import ApprovalKind, ApprovalRequest, ApprovalStatus
from kervan.payment_controls.payments import Payment

APPROVING_ROLES = [role for role, items in ROLE_CAPABILITIES.items() if Capability.APPROVE in items]
NEW_ITEM_TITLE = LocalizedText(tr="Onayınızı bekleyen işlem var", en="An item needs your approval")
NEW_ITEM_BODY = LocalizedText(
    tr="{maker}, {amount} tutarında bir ödeme hazırladı.",
    en="{maker} prepared a payment of {amount}.",
)


def require_eligible_approvers(
    transaction: Transaction, maker: Actor, account_id: str
) -> list[str]:
    """Return the ids of the users who can approve what `maker` prepares on the account."""
    statement = (
        select(User.id)
        .join(Permission)
        .where(
            Permission.account_id == account_id,
            Permission.can_approve,
            User.role.in_(APPROVING_ROLES),
            User.is_active,
            User.id != maker.user_id,
        )
    )
    approver_ids = list(transaction.execute(statement).scalars())
    if not approver_ids:
        raise NoEligibleApproverError(f"nobody else can approve on account_id={account_id}")
    return approver_ids


def submit_for_approval(
    transaction: Transaction, maker: Actor, account: Account, kind: ApprovalKind, payment: Payment
) -> ApprovalRequest:
    approver_ids = require_eligible_approvers(transaction, maker, account.id)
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
    """Withdraw the request of a subject that its maker cancels."""
    statement = select(ApprovalRequest).where(ApprovalRequest.subject_id == subject_id)
    request = transaction.fetch_one(statement.with_for_update())
    if request is None or request.status is not ApprovalStatus.PENDING:
        raise ApprovalNotPendingError(f"subject_id={subject_id} has no pending request")
    transaction.update_record(
        ApprovalRequest, request, status=ApprovalStatus.CANCELLED, decided_at=transaction.now
    )
