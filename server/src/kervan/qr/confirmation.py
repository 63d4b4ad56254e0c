"""A merchant payment or withdrawal above the threshold needs a code or a signature."""

from decimal import Decimal

from kervan.auth.actor import Actor
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.payment_controls.drafts import lock_draft
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.payment_controls.personal_limits import require_personal_limits
from kervan.qr.models import QrSession, QrSessionKind
from kervan.qr.sessions import SCANNED_SESSIONS

CHALLENGE_PURPOSE = "qr_payment"
PAY_ACTION = LocalizedText(tr="{name} işyerine {amount} ödeme", en="pay {amount} to {name}")
WITHDRAW_ACTION = LocalizedText(
    tr="{name} üzerinden {amount} nakit çekim", en="withdraw {amount} at {name}"
)


class ConfirmationRequiredError(InvalidRequestError):
    code = "confirmation_required"


def send_session_challenge(
    transaction: Transaction, actor: Actor, session_id: str, amount: Decimal
) -> ChallengeResponse:
    session = lock_draft(transaction, actor, SCANNED_SESSIONS, session_id)
    _require_limits(transaction, actor, session, amount)
    action = PAY_ACTION if session.kind is QrSessionKind.MERCHANT else WITHDRAW_ACTION
    return send_challenge(
        transaction,
        actor,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=f"{session.id}/{amount}",
        action=action.fill_template(name=session.name, amount=localize_money(amount, Currency.TRY)),
    )


def require_confirmation(
    transaction: Transaction,
    actor: Actor,
    session: QrSession,
    amount: Decimal,
    proof: OtpProof | None,
) -> None:
    threshold = transaction.settings.qr_confirmation_threshold
    if amount <= threshold:
        return
    if proof is None:
        _require_limits(transaction, actor, session, amount)
        raise ConfirmationRequiredError(f"amount={amount} exceeds threshold={threshold}")
    consume_challenge(
        transaction,
        proof,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=f"{session.id}/{amount}",
    )


def _require_limits(
    transaction: Transaction, actor: Actor, session: QrSession, amount: Decimal
) -> None:
    """Raises if `amount` exceeds a personal limit, so that no challenge is sent for it."""
    is_merchant = session.kind is QrSessionKind.MERCHANT
    kind = PaymentKind.CARD_PURCHASE if is_merchant else PaymentKind.ATM_WITHDRAWAL
    require_personal_limits(transaction, actor, Currency.TRY, Payment(kind, session.id, amount))
