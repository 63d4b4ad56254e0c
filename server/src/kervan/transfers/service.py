"""Creates a transfer draft, sends its challenge and submits it."""

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import AccountAccess, get_payment_access
from kervan.auth.schemas import ChallengeResponse
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.payment_controls.approval_requests import require_eligible_approvers
from kervan.payment_controls.drafts import DraftKind, get_default_expiry_time, lock_draft
from kervan.payment_controls.errors import DraftChangedError
from kervan.payment_controls.limits import exceeds_limit
from kervan.transfers import terms
from kervan.transfers.approval import dispatch_transfer
from kervan.transfers.banks import get_bank_name
from kervan.transfers.daily_limits import require_transfer_within_daily_limit
from kervan.transfers.drafts import insert_draft
from kervan.transfers.errors import TransferStatusError
from kervan.transfers.execution import get_audit_details
from kervan.transfers.holder_names import require_holder_name
from kervan.transfers.known_recipients import is_above_period_limit, require_within_period_limit
from kervan.transfers.models import WAITING_STATUSES, Transfer, TransferStatus
from kervan.transfers.scanned_codes import attach_code, claim_code, find_scanned_code
from kervan.transfers.schemas import (
    NewTransferRequest,
    TransferDetailResponse,
    TransferSubmitRequest,
)

CHALLENGE_PURPOSE = "transfer"
CHALLENGE_ACTION = LocalizedText(
    tr="{name} (···{iban}) adlı alıcıya {amount} transferi",
    en="send {amount} to {name} (···{iban})",
)

TRANSFER_DRAFTS = DraftKind(
    Transfer,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is TransferStatus.DRAFT,
    get_expiry_time=get_default_expiry_time,
    status_error_type=TransferStatusError,
)


def create_draft(
    transaction: Transaction, actor: Actor, request: NewTransferRequest
) -> TransferDetailResponse:
    """Validates and stores a draft. The caller must first pass `request` to `resolve_recipient`."""
    access = get_payment_access(transaction, actor, request.from_account_id)
    if request.easy_address is None:
        require_holder_name(transaction, actor, request.to_iban, request.to_name, field="toName")
    draft = insert_draft(transaction, actor, access.account, request)
    if code := find_scanned_code(transaction, actor, request):
        draft = attach_code(transaction, draft, code)
    require_transfer_within_daily_limit(transaction, actor, draft)
    require_within_period_limit(transaction, actor, draft)
    response = build_draft_response(transaction, actor, access, draft)
    if response.will_need_approval:
        require_eligible_approvers(transaction, actor, draft.from_account_id, draft.amount)
    return response


def send_draft_challenge(
    transaction: Transaction, actor: Actor, draft_id: str
) -> ChallengeResponse:
    draft, _ = _lock_submittable_draft(transaction, actor, draft_id)
    action = CHALLENGE_ACTION.fill_template(
        name=draft.to_name,
        iban=draft.to_iban[-4:],
        amount=localize_money(draft.amount, draft.currency),
    )
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=draft.id,
        action=action,
    )


def submit_draft(
    transaction: Transaction, actor: Actor, request: TransferSubmitRequest
) -> TransferDetailResponse:
    draft, access = _lock_submittable_draft(transaction, actor, request.draft_id)
    consume_challenge(
        transaction, request, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=draft.id
    )
    require_transfer_within_daily_limit(transaction, actor, draft)
    claim_code(transaction, draft)
    transfer = dispatch_transfer(transaction, actor, access, draft)
    record_transfer_action(transaction, actor, transfer)
    response = build_transfer_response(transaction, transfer)
    response.can_cancel = transfer.status in WAITING_STATUSES
    response.maker_name = actor.name if actor.is_corporate else None
    return response


def record_transfer_action(transaction: Transaction, actor: Actor, transfer: Transfer) -> None:
    """Records an audit event whose action is named after the current status of `transfer`."""
    action = f"transfer.{transfer.status}"
    record_user_action(transaction, actor, action, transfer.id, **get_audit_details(transfer))


def build_transfer_response(transaction: Transaction, transfer: Transfer) -> TransferDetailResponse:
    response = TransferDetailResponse.model_validate(transfer)
    response.to_bank_name = get_bank_name(transaction.settings, transfer.to_iban)
    response.is_accepted = transfer.status is TransferStatus.SENT and not transfer.is_awaiting_core
    return response


def build_draft_response(
    transaction: Transaction, actor: Actor, access: AccountAccess, draft: Transfer
) -> TransferDetailResponse:
    response = build_transfer_response(transaction, draft)
    response.will_be_queued = terms.must_wait_for_eft_hours(transaction, draft.type)
    response.will_need_approval = exceeds_limit(transaction, actor, access, draft.amount)
    response.will_need_approval |= actor.is_corporate and is_above_period_limit(
        transaction, actor, draft
    )
    return response


def _lock_submittable_draft(
    transaction: Transaction, actor: Actor, draft_id: str
) -> tuple[Transfer, AccountAccess]:
    settings = transaction.settings
    draft = lock_draft(transaction, actor, TRANSFER_DRAFTS, draft_id)
    access = get_payment_access(transaction, actor, draft.from_account_id)
    fee = terms.calculate_transfer_fee(
        settings, draft.type, draft.amount, draft.currency, draft.is_own_account
    )
    execution_date = terms.get_execution_date(transaction, draft.type)
    if (fee, execution_date) != (draft.fee, draft.execution_date):
        raise DraftChangedError(
            f"draft_id={draft_id} now has fee={fee}, execution_date={execution_date}"
        )
    return draft, access
