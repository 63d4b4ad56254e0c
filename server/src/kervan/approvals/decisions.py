"""Applies decisions to locked, pending approval requests and notifies their makers."""

from dataclasses import replace

from sqlalchemy import delete

from kervan.approvals.errors import OBSTACLE_ERRORS
from kervan.approvals.handlers import HANDLERS
from kervan.approvals.responses import get_current_status
from kervan.approvals.signatures import list_signed_ids, load_rules
from kervan.auth.actor import Actor, load_actor
from kervan.auth.security_period import get_security_period, require_no_security_period
from kervan.common.audit import record_audit_event
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.ledger.accounts import lock_open_account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.payment_controls.approval_requests import NEW_ITEM_TITLE
from kervan.payment_controls.approval_rules import ApprovalRules
from kervan.payment_controls.errors import ApprovalNotPendingError, DraftChangedError
from kervan.payment_controls.limits import record_usage
from kervan.payment_controls.models import ApprovalRequest, ApprovalSignature, ApprovalStatus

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
SECOND_APPROVAL_BODY = LocalizedText(
    tr="{approver}, {amount} tutarındaki ödemeyi imzaladı. İkinci onay bekleniyor.",
    en="{approver} signed a payment of {amount}. It needs a second approval.",
)


def require_pending(transaction: Transaction, request: ApprovalRequest) -> None:
    status = get_current_status(transaction, request)
    if status is not ApprovalStatus.PENDING:
        raise ApprovalNotPendingError(f"approval_id={request.id} has status={status}")


def require_no_obstacle(rules: ApprovalRules, approver: Actor, signed_ids: list[str]) -> None:
    if obstacle := rules.find_obstacle(approver.user_id, signed_ids):
        raise OBSTACLE_ERRORS[obstacle](
            f"user_id={approver.user_id} cannot approve amount={rules.amount}"
            f" of maker_id={rules.maker_id}: {obstacle}"
        )
    # If maker and approver are both in a security period, one attacker may control both users, so
    # the approval is refused.
    transaction = rules.transaction
    if get_security_period(transaction, approver) and get_security_period(
        transaction, load_actor(transaction, rules.maker_id)
    ):
        require_no_security_period(transaction, approver)


def approve_request(
    transaction: Transaction, approver: Actor, request: ApprovalRequest, quote_id: str | None = None
) -> ApprovalRequest:
    """Records the approval, and executes the payment if it is the last required one.

    An error rolls back both, so the request stays pending.
    """
    handler = HANDLERS[request.kind]
    if handler.apply_quote is not None and quote_id is not None:
        payment = handler.apply_quote(transaction, approver, request.subject_id, quote_id)
        request = transaction.update_record(
            ApprovalRequest, request, amount=payment.amount, fee=payment.fee
        )
    # Locking the account serialises the approval with concurrent payments and permission changes.
    lock_open_account(transaction, request.account_id)
    rules, signed_ids = load_rules(transaction, request), list_signed_ids(transaction, request)
    require_no_obstacle(rules, approver, signed_ids)
    earlier_ids = [
        item for item in rules.list_valid_signer_ids(signed_ids) if item != approver.user_id
    ]
    _delete_signatures_except(transaction, request, earlier_ids)
    if not rules.is_last_approval(approver.user_id, signed_ids):
        _add_signature(transaction, approver, request, rules)
        return request
    handler.subjects.approve_subject(transaction, request.subject_id, approver.user_id)
    if handler.after_execution is not None:
        handler.after_execution(transaction, request.subject_id)
    # Executing a repayment recalculates its amount, so the rules are checked again for the new one.
    request = transaction.get_record(ApprovalRequest, request.id)
    rules = replace(rules, amount=request.amount)
    require_no_obstacle(rules, approver, earlier_ids)
    if not rules.is_last_approval(approver.user_id, earlier_ids):
        raise DraftChangedError(f"amount={request.amount} now needs a second approver")
    if rules.list_shared_identity_ids(request.maker_id, approver.user_id):
        record_usage(
            transaction, request.subject_id, approver.user_id, request.account_id, request.amount
        )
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


def _delete_signatures_except(
    transaction: Transaction, request: ApprovalRequest, user_ids: list[str]
) -> None:
    transaction.execute(
        delete(ApprovalSignature).where(
            ApprovalSignature.approval_id == request.id, ApprovalSignature.user_id.not_in(user_ids)
        )
    )


def _add_signature(
    transaction: Transaction, approver: Actor, request: ApprovalRequest, rules: ApprovalRules
) -> None:
    transaction.insert_record(
        ApprovalSignature(
            approval_id=request.id, user_id=approver.user_id, signed_at=transaction.now
        )
    )
    body = SECOND_APPROVAL_BODY.fill_template(
        approver=approver.name, amount=localize_money(request.amount, request.currency)
    )
    notice = Notice(NEW_ITEM_TITLE, body, NotificationTarget.APPROVAL, request.id)
    notify_users(transaction, rules.list_approver_ids([approver.user_id]), notice)
    _record_decision(transaction, request, "approval.signed", approver.user_id)


def _record_decision(
    transaction: Transaction, request: ApprovalRequest, action: str, approver_id: str | None
) -> None:
    record_audit_event(
        transaction,
        action,
        actor_id=approver_id,
        customer_id=request.customer_id,
        subject_id=request.id,
        details={
            "amount": str(request.amount),
            "currency": request.currency,
            "counterparty": request.counterparty,
        },
    )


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
    _record_decision(transaction, request, f"approval.{status}", approver_id)
    return transaction.update_record(
        ApprovalRequest,
        request,
        status=status,
        approver_id=approver_id,
        reject_reason=reason,
        decided_at=transaction.now,
    )
