"""Handles ATM sessions. Only the core service's result posts an entry or releases a hold."""

from decimal import Decimal

from anyio import to_thread
from sqlalchemy import bindparam, select

from kervan.accounts.closing import reopen_account
from kervan.auth.actor import Actor, record_user_action
from kervan.auth.caller import Caller
from kervan.auth.policy import Capability
from kervan.cards.access import get_lira_payment_access
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError, NotFoundError
from kervan.common.jobs.outbox import enqueue_message
from kervan.common.money import Currency
from kervan.common.services import Services
from kervan.ledger.holds import capture_hold, place_hold, release_hold
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import BankAccount, PostingKind, SubjectType
from kervan.payment_controls.limits import release_limit, require_within_limit
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.qr import errors, sessions
from kervan.qr.confirmation import require_confirmation
from kervan.qr.models import QrSession, QrSessionKind, QrSessionStatus
from kervan.qr.notices import notify_cash_transaction
from kervan.qr.schemas import AtmConfirmationRequest, QrSessionResponse

LOCK_ATM_SESSION = (
    select(QrSession)
    .where(
        QrSession.reference == bindparam("reference"),
        QrSession.kind.in_([QrSessionKind.ATM_WITHDRAW, QrSessionKind.ATM_DEPOSIT]),
    )
    .with_for_update()
)


def confirm_session(
    transaction: Transaction, actor: Actor, session_id: str, request: AtmConfirmationRequest
) -> QrSessionResponse:
    session = sessions.lock_confirmable_session(
        transaction, actor, session_id, QrSessionKind.ATM_WITHDRAW
    )
    access = get_lira_payment_access(transaction, actor, request.account_id)
    kind, amount, hold_id = QrSessionKind(request.kind), request.amount, None
    if kind is QrSessionKind.ATM_WITHDRAW:
        _require_whole_notes(transaction, amount)
        require_confirmation(transaction, actor, session, amount, request.proof)
        payment = Payment(PaymentKind.ATM_WITHDRAWAL, session.id, amount, counterparty=session.name)
        require_within_limit(transaction, actor, access, payment)
        hold_id = place_hold(
            transaction, SubjectType.QR_SESSION, session.id, access.account.id, amount, session.name
        )
    elif not session.accepts_deposit:
        raise errors.DepositUnavailableError(f"terminal_id={session.terminal_id} takes no deposit")

    session = transaction.update_record(
        QrSession,
        session,
        kind=kind,
        status=QrSessionStatus.CONFIRMED,
        account_id=access.account.id,
        amount=amount,
        hold_id=hold_id,
    )
    enqueue_message(transaction, sessions.SUBMIT_ORDER_TOPIC, session_id=session.id)
    record_user_action(
        transaction,
        actor,
        f"{kind}.confirmed",
        session.id,
        amount=str(amount),
        currency="TRY",
        counterparty=session.name,
    )
    return QrSessionResponse.model_validate(session)


async def cancel_session(caller: Caller, session_id: str) -> QrSessionResponse:
    """Asks the core service to cancel. The session is unchanged if the ATM has already finished."""
    session = await caller.run_action(Capability.PAY, sessions.lock_session, session_id)
    if session.status is QrSessionStatus.CONFIRMED:
        await to_thread.run_sync(request_cancellation, caller.services, session.reference)
    return await caller.run_action(Capability.PAY, sessions.get_session, session_id)


def request_cancellation(services: Services, reference: str) -> None:
    """Asks the core service to cancel the session, and applies a confirmed cancellation.

    If the ATM has already finished, its completion callback settles the session instead.
    """
    if services.gateways.terminals.cancel_atm_session(reference).status == "cancelled":
        services.run_in_transaction_sync(apply_cancellation, reference)


def apply_cancellation(transaction: Transaction, reference: str) -> None:
    session = _lock_atm_session(transaction, reference)
    if session.status is not QrSessionStatus.CONFIRMED:
        return
    if session.hold_id is not None:
        release_hold(transaction, session.hold_id)
        release_limit(transaction, session.id)
    has_expired = session.expires_at <= transaction.now
    status = QrSessionStatus.EXPIRED if has_expired else QrSessionStatus.CANCELLED
    transaction.update_record(QrSession, session, status=status, hold_id=None)


def apply_completion(transaction: Transaction, reference: str, amount: Decimal) -> None:
    """Posts the amount that the ATM counted, once, even if the session has expired."""
    session = _lock_atm_session(transaction, reference)
    if session.status is QrSessionStatus.COMPLETED:
        return
    if session.account_id is None or session.amount is None:
        raise errors.QrSessionStatusError(f"reference={reference} was never confirmed")

    account_id = session.account_id
    if session.kind is QrSessionKind.ATM_DEPOSIT:
        reopen_account(transaction, account_id)
        lines = _build_cash_lines(account_id, amount, PostingKind.CASH_DEPOSIT, session.name)
    elif amount <= session.amount:
        lines = _build_cash_lines(account_id, -amount, PostingKind.CASH_WITHDRAWAL, session.name)
    else:
        raise InvalidRequestError(f"amount={amount} exceeds confirmed amount={session.amount}")

    if session.hold_id is None:
        post_journal_entry(transaction, SubjectType.QR_SESSION, session.id, lines)
    else:
        capture_hold(transaction, session.hold_id, lines)
        release_limit(transaction, session.id, session.amount - amount)
    session = transaction.update_record(
        QrSession,
        session,
        status=QrSessionStatus.COMPLETED,
        amount=amount,
        completed_at=transaction.now,
    )
    notify_cash_transaction(transaction, session, account_id, amount)


def _lock_atm_session(transaction: Transaction, reference: str) -> QrSession:
    session = transaction.fetch_one(LOCK_ATM_SESSION, reference=reference)
    if session is None:
        raise NotFoundError("QrSession", reference)
    return session


def _require_whole_notes(transaction: Transaction, amount: Decimal) -> None:
    note_size = transaction.settings.atm_note_size
    if amount % note_size:
        raise errors.NoteSizeError(
            f"amount={amount} is not a multiple of note_size={note_size}",
            field="amount",
            values={"noteSize": str(note_size)},
        )


def _build_cash_lines(
    account_id: str, change: Decimal, kind: PostingKind, atm_name: str
) -> list[Line]:
    return [
        Line(account_id, change, Currency.TRY, kind, atm_name),
        Line(BankAccount.CASH, -change, Currency.TRY, kind),
    ]
