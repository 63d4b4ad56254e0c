from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import select

from kervan.approvals.schemas import (
    ApprovalResponse,
    ApprovalTrade,
    ApprovalTransfer,
    SignatureResponse,
)
from kervan.approvals.signatures import fetch_signatures
from kervan.auth.actor import Actor
from kervan.auth.models import User
from kervan.bulk_payments.models import BulkPayment
from kervan.bulk_payments.payment_dates import is_dated_ahead
from kervan.common.database.transaction import EntityT, Transaction
from kervan.ledger.accounts import get_available_balance
from kervan.ledger.corrections import fetch_correction_times
from kervan.ledger.models import Account
from kervan.payment_controls.approval_rules import ApprovalObstacle, ApprovalRules
from kervan.payment_controls.models import ApprovalRequest, ApprovalSignature, ApprovalStatus
from kervan.payment_controls.signers import load_signers_by_account
from kervan.trading.models import FxTrade
from kervan.transfers.models import Transfer


@dataclass(frozen=True, slots=True)
class _Progress:
    signatures: list[ApprovalSignature]
    required_count: int
    obstacle: ApprovalObstacle | None = None
    is_last_approval: bool = False


def get_current_status(transaction: Transaction, request: ApprovalRequest) -> ApprovalStatus:
    """Returns EXPIRED from `expires_at` on, even before the worker has stored that status."""
    is_overdue = request.status is ApprovalStatus.PENDING and request.expires_at <= transaction.now
    return ApprovalStatus.EXPIRED if is_overdue else request.status


def build_approval_responses(
    transaction: Transaction, actor: Actor, requests: Sequence[ApprovalRequest]
) -> list[ApprovalResponse]:
    accounts = _fetch_by_id(transaction, Account, {item.account_id for item in requests})
    signers = load_signers_by_account(transaction, accounts)
    subject_ids = {item.subject_id for item in requests}
    transfers = _fetch_transfer_summaries(transaction, subject_ids)
    trades = _fetch_by_id(transaction, FxTrade, subject_ids)
    files = _fetch_by_id(transaction, BulkPayment, subject_ids)
    # A bulk payment with a future `payment_date` needs no funds until that date.
    dated_ids = {item.id for item in files.values() if is_dated_ahead(transaction, item)}
    signatures = fetch_signatures(transaction, [item.id for item in requests])
    users = transaction.fetch_all(select(User).where(User.customer_id == actor.customer_id))
    names = {user.id: user.name for user in users}

    def build_response(request: ApprovalRequest) -> ApprovalResponse:
        status = get_current_status(transaction, request)
        account_signers = signers[request.account_id]
        rules = ApprovalRules(transaction, account_signers, request.maker_id, request.amount)
        progress = _get_progress(actor, status, rules, signatures[request.id])
        trade = trades.get(request.subject_id)
        available_balance = get_available_balance(accounts[request.account_id])
        return ApprovalResponse(
            id=request.id,
            kind=request.kind,
            subject_id=request.subject_id,
            status=status,
            amount=request.amount,
            fee=request.fee,
            currency=request.currency,
            counterparty=request.counterparty,
            transfer=transfers.get(request.subject_id),
            trade=ApprovalTrade.model_validate(trade) if trade else None,
            account_id=request.account_id,
            available_balance=available_balance,
            has_sufficient_funds=request.subject_id in dated_ids
            or request.amount + request.fee <= available_balance,
            maker_id=request.maker_id,
            maker_name=names[request.maker_id],
            required_approval_count=progress.required_count,
            signatures=[
                SignatureResponse(name=names[item.user_id], signed_at=item.signed_at)
                for item in progress.signatures
            ],
            obstacle=progress.obstacle,
            is_last_approval=progress.is_last_approval,
            approver_name=names[request.approver_id] if request.approver_id else None,
            reject_reason=request.reject_reason,
            created_at=request.created_at,
            expires_at=request.expires_at,
            decided_at=request.decided_at,
        )

    return [build_response(request) for request in requests]


def _get_progress(
    actor: Actor, status: ApprovalStatus, rules: ApprovalRules, signatures: list[ApprovalSignature]
) -> _Progress:
    if status is not ApprovalStatus.PENDING:
        return _Progress(signatures, required_count=2 if signatures else 1)
    valid_ids = rules.list_valid_signer_ids([item.user_id for item in signatures])
    return _Progress(
        [item for item in signatures if item.user_id in valid_ids],
        rules.required_count,
        rules.find_obstacle(actor.user_id, valid_ids),
        rules.is_last_approval(actor.user_id, valid_ids),
    )


def _fetch_transfer_summaries(
    transaction: Transaction, subject_ids: Collection[str]
) -> dict[str, ApprovalTransfer]:
    transfers = _fetch_by_id(transaction, Transfer, subject_ids).values()
    correction_times = fetch_correction_times(transaction, [item.entry_id for item in transfers])
    summaries = {}
    for transfer in transfers:
        summary = ApprovalTransfer.model_validate(transfer)
        summary.corrected_at = correction_times.get(transfer.entry_id)
        summaries[transfer.id] = summary
    return summaries


def _fetch_by_id(
    transaction: Transaction, model: type[EntityT], record_ids: Collection[str]
) -> dict[str, EntityT]:
    records = transaction.fetch_all(select(model).where(model.id.in_(record_ids)))
    return {record.id: record for record in records}
