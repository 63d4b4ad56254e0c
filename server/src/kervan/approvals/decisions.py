"""Moves a locked, pending item to its final status and tells its maker."""

from kervan.approvals.errors import MakerNotPermittedError
from kervan.approvals.handlers import HANDLERS
from kervan.approvals.queries import get_current_status
from kervan.auth.actor import Actor, load_actor
from kervan.auth.policy import get_payment_access
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, NotFoundError
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.errors import ApprovalNotPendingError
from kervan.payment_controls.models import ApprovalRequest, ApprovalStatus

TITLES = {
    ApprovalStatus.APPROVED: LocalizedText(tr="İşleminiz onaylandı", en="Your item was approved"),
    ApprovalStatus.REJECTED: LocalizedText(tr="İşleminiz reddedildi", en="Your item was rejected"),
    ApprovalStatus.EXPIRED: LocalizedText(tr="Onay süresi doldu", en="Your item expired"),
}
BODIES = {
    ApprovalStatus.APPROVED: LocalizedText(
        tr="{approver}, {counterparty} için hazırladığınız {amount} tutarındaki ödemeyi onayladı.",
        en="{approver} approved your payment of {amount} for {counterparty}.",
    ),
    ApprovalStatus.REJECTED: LocalizedText(
        tr="{approver}, {counterparty} için hazırladığınız {amount} tutarındaki ödemeyi reddetti. "
        "Gerekçe: {reason}",
        en="{approver} rejected your payment of {amount} for {counterparty}. Reason: {reason}",
    ),
    ApprovalStatus.EXPIRED: LocalizedText(
        tr="{counterparty} için hazırladığınız {amount} tutarındaki ödeme zamanında onaylanmadı.",
        en="Your payment of {amount} for {counterparty} was not approved in time.",
    ),
}


def require_pending(transaction: Transaction, request: ApprovalRequest) -> None:
    status = get_current_status(transaction, request)
    if status is not ApprovalStatus.PENDING:
        raise ApprovalNotPendingError(f"approval_id={request.id} has status={status}")


def approve_request(
    transaction: Transaction, approver: Actor, request: ApprovalRequest
) -> ApprovalRequest:
    """Pay the item. If that is no longer possible, raise: the item stays pending."""
    _require_maker_permission(transaction, request)
    subjects = HANDLERS[request.kind].subjects
    subjects.approve_subject(transaction, request.subject_id, approver.user_id)
    # Executing a repayment prices it again, which changes the request's amount.
    request = transaction.get_record(ApprovalRequest, request.id)
    return _close_request(transaction, request, ApprovalStatus.APPROVED, approver)


def reject_request(
    transaction: Transaction, approver: Actor, request: ApprovalRequest, reason: str
) -> ApprovalRequest:
    subjects = HANDLERS[request.kind].subjects
    subjects.reject_subject(transaction, request.subject_id, approver.user_id, reason)
    return _close_request(transaction, request, ApprovalStatus.REJECTED, approver, reason)


def expire_request(transaction: Transaction, request: ApprovalRequest) -> None:
    subjects = HANDLERS[request.kind].subjects
    subjects.expire_subject(transaction, request.subject_id)
    _close_request(transaction, request, ApprovalStatus.EXPIRED)


def _require_maker_permission(transaction: Transaction, request: ApprovalRequest) -> None:
    maker = load_actor(transaction, request.maker_id)
    try:
        get_payment_access(transaction, maker, request.account_id)
    except (ForbiddenError, NotFoundError) as error:
        raise MakerNotPermittedError(
            f"maker_id={maker.user_id} can no longer pay from account_id={request.account_id}"
        ) from error


def _close_request(
    transaction: Transaction,
    request: ApprovalRequest,
    status: ApprovalStatus,
    approver: Actor | None = None,
    reason: str | None = None,
) -> ApprovalRequest:
    approver_id = approver.user_id if approver else None
    body = BODIES[status].fill_template(
        approver=approver.name if approver else "",
        counterparty=request.counterparty,
        amount=localize_money(request.amount, request.currency),
        reason=reason or "",
    )
    handler = HANDLERS[request.kind]
    target_id = handler.get_target_id(transaction, request.subject_id)
    notice = Notice(TITLES[status], body, handler.target, target_id)
    notify_users(transaction, [request.maker_id], notice)
    record_audit_event(
        transaction,
        f"approval.{status}",
        actor_id=approver_id,
        customer_id=request.customer_id,
        subject_id=request.id,
        details={
            "amount": str(request.amount),
            "currency": request.currency,
            "counterparty": request.counterparty,
        },
    )
    return transaction.update_record(
        ApprovalRequest,
        request,
        status=status,
        approver_id=approver_id,
        reject_reason=reason,
        decided_at=transaction.now,
    )
