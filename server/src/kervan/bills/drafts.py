"""Creates a bill payment draft, sends its challenge and submits it."""

from decimal import Decimal

from sqlalchemy import exists, select

from kervan.auth.actor import Actor
from kervan.auth.caller import Caller
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.policy import AccountAccess, Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.bills import errors
from kervan.bills.billers import FoundSubscriber, fetch_biller, fetch_subscriber
from kervan.bills.execution import build_limited_payment, dispatch_payment
from kervan.bills.history import build_payment_response
from kervan.bills.models import ACTIVE_STATUSES, BillPayment, BillPaymentStatus, derive_bill_id
from kervan.bills.schemas import (
    BillPaymentDraftRequest,
    BillPaymentResponse,
    BillPaymentSubmitRequest,
)
from kervan.cards.access import get_card_payment_access, get_lira_payment_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError
from kervan.common.money import MINOR_UNIT, Currency, localize_money, round_amount
from kervan.common.references import generate_reference
from kervan.common.text import LocalizedText
from kervan.gateways.billers import Biller, BillerKind, OpenBill
from kervan.ledger.accounts import require_funds
from kervan.payment_controls.approval_requests import require_eligible_approvers
from kervan.payment_controls.drafts import DraftKind, get_default_expiry_time, lock_draft
from kervan.payment_controls.limits import exceeds_limit
from kervan.payment_controls.personal_limits import exceeds_security_period, require_personal_limits

CHALLENGE_PURPOSE = "bill_payment"
CHALLENGE_ACTION = LocalizedText(tr="{biller} için {amount} ödemesi", en="pay {amount} to {biller}")

BILL_PAYMENT_DRAFTS = DraftKind(
    BillPayment,
    get_owner_id=lambda draft: draft.maker_id,
    is_unsubmitted=lambda draft: draft.status is BillPaymentStatus.DRAFT,
    get_expiry_time=get_default_expiry_time,
    status_error_type=errors.BillPaymentStatusError,
)


async def request_draft(caller: Caller, request: BillPaymentDraftRequest) -> BillPaymentResponse:
    """Creates a draft. A bill's amount is read from the biller, never from `request`."""
    biller = await fetch_biller(caller, request.biller_id)
    subscriber = None
    if biller.kind is not BillerKind.DONATION:
        subscriber = await fetch_subscriber(caller, biller, request.subscriber_number or "")
    return await caller.run_action(Capability.PAY, create_draft, request, biller, subscriber)


def create_draft(
    transaction: Transaction,
    actor: Actor,
    request: BillPaymentDraftRequest,
    biller: Biller,
    subscriber: FoundSubscriber | None,
) -> BillPaymentResponse:
    access = get_source_access(transaction, actor, request.account_id, request.card_id)
    bill = _get_open_bill(subscriber, request) if biller.kind is BillerKind.BILL else None
    draft = BillPayment(
        customer_id=actor.customer_id,
        maker_id=actor.user_id,
        account_id=access.account.id,
        card_id=request.card_id,
        biller_id=biller.id,
        biller_name=biller.name,
        category=biller.category,
        kind=biller.kind,
        amount=round_amount(bill.amount) if bill else _get_chosen_amount(biller, request),
        is_zakat=request.is_zakat and biller.kind is BillerKind.DONATION,
        reference=generate_reference(transaction.now),
        created_at=transaction.now,
    )
    if subscriber is not None:
        draft.subscriber_number = subscriber.number
        draft.masked_holder_name = subscriber.masked_holder_name
        if bill is not None:
            draft.bill_number, draft.due_date = bill.bill_number, bill.due_date
            draft.bill_id = derive_bill_id(
                actor.customer_id, biller.id, subscriber.number, bill.bill_number
            )
    _require_no_active_payment(transaction, draft)
    require_funds(access.account, draft.amount)
    draft.will_need_approval = _check_limits(transaction, actor, access, draft)
    return build_payment_response(actor, transaction.insert_record(draft))


def send_draft_challenge(
    transaction: Transaction, actor: Actor, draft_id: str
) -> ChallengeResponse:
    draft, _ = _lock_submittable_draft(transaction, actor, draft_id)
    number = f" (···{draft.subscriber_number[-4:]})" if draft.subscriber_number else ""
    action = CHALLENGE_ACTION.fill_template(
        biller=f"{draft.biller_name}{number}", amount=localize_money(draft.amount, Currency.TRY)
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
    transaction: Transaction, actor: Actor, request: BillPaymentSubmitRequest
) -> BillPaymentResponse:
    draft, access = _lock_submittable_draft(transaction, actor, request.draft_id)
    consume_challenge(
        transaction, request, purpose=CHALLENGE_PURPOSE, owner_id=actor.user_id, subject=draft.id
    )
    return build_payment_response(actor, dispatch_payment(transaction, actor, access, draft))


def get_source_access(
    transaction: Transaction, actor: Actor, account_id: str | None, card_id: str | None
) -> AccountAccess:
    if card_id is not None:
        return get_card_payment_access(transaction, actor, card_id).account_access
    return get_lira_payment_access(transaction, actor, str(account_id))


def _lock_submittable_draft(
    transaction: Transaction, actor: Actor, draft_id: str
) -> tuple[BillPayment, AccountAccess]:
    draft = lock_draft(transaction, actor, BILL_PAYMENT_DRAFTS, draft_id)
    access = get_source_access(transaction, actor, draft.account_id, draft.card_id)
    _require_no_active_payment(transaction, draft)
    return draft, access


def _get_open_bill(
    subscriber: FoundSubscriber | None, request: BillPaymentDraftRequest
) -> OpenBill:
    if request.bill_number is None or request.amount is not None:
        raise InvalidRequestError(
            "kind=bill requires bill_number and forbids amount", field="billNumber"
        )
    for bill in subscriber.bills if subscriber else []:
        if bill.bill_number == request.bill_number:
            return bill
    raise errors.BillNotOpenError(f"biller_id={request.biller_id} no longer lists the bill")


def _get_chosen_amount(biller: Biller, request: BillPaymentDraftRequest) -> Decimal:
    amount = request.amount
    if amount is None:
        raise InvalidRequestError(f"kind={biller.kind} requires amount", field="amount")
    minimum = biller.min_amount or MINOR_UNIT
    maximum = biller.max_amount or max(amount, minimum)
    if not minimum <= amount <= maximum:
        raise errors.BillerAmountError(
            f"amount={amount} is not between minimum={minimum} and maximum={maximum}",
            field="amount",
            values={
                "nearest": str(round_amount(minimum if amount < minimum else maximum)),
                "currency": Currency.TRY,
            },
        )
    return amount


def _require_no_active_payment(transaction: Transaction, draft: BillPayment) -> None:
    """Raises if the bill already has an active payment.

    This check takes no lock: the unique index on `BillPayment.debited_bill_id` prevents two
    concurrent debits.
    """
    if draft.bill_id is None:
        return
    has_payment = exists().where(
        BillPayment.bill_id == draft.bill_id, BillPayment.status.in_(ACTIVE_STATUSES)
    )
    if transaction.execute(select(has_payment)).scalar_one():
        raise errors.BillHasPaymentError(f"bill_id={draft.bill_id} already has a payment")


def _check_limits(
    transaction: Transaction, actor: Actor, access: AccountAccess, draft: BillPayment
) -> bool:
    """Returns whether `draft` will need approval. Raises if it could not be submitted at all."""
    payment = build_limited_payment(draft)
    if not actor.is_corporate:
        require_personal_limits(transaction, actor, Currency.TRY, payment)
        return False
    is_above_limit = exceeds_limit(transaction, actor, access, draft.amount)
    if is_above_limit or exceeds_security_period(transaction, actor, Currency.TRY, payment):
        require_eligible_approvers(transaction, actor, draft.account_id, draft.amount)
        return True
    return False
