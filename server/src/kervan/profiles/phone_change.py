"""Phone number change: the user confirms it, then enters a code sent to the new number."""

from dataclasses import replace

from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.auth.challenges import consume_challenge, has_unused_challenge, send_challenge
from kervan.auth.errors import OtpExpiredError
from kervan.auth.models import SecurityPeriodReason, User
from kervan.auth.schemas import ChallengeResponse, UserResponse
from kervan.auth.security_period import require_no_security_period, start_security_period
from kervan.auth.sessions import cancel_challenges
from kervan.auth.users import build_user_response
from kervan.common.database.transaction import Transaction
from kervan.common.errors import ForbiddenError, InvalidRequestError
from kervan.common.jobs.outbox import enqueue_message
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, enqueue_sms, notify_users
from kervan.profiles.jobs import DELETE_EASY_ADDRESS_TOPIC
from kervan.profiles.schemas import NewPhoneCodeRequest, PhoneChangeRequest

CHANGE_PURPOSE = "phone_change"
NEW_PHONE_PURPOSE = "new_phone"
CHANGE_ACTION = LocalizedText(
    tr="Telefon numaranızı 0{phone} yapmak", en="change your phone number to 0{phone}"
)
VERIFY_ACTION = LocalizedText(tr="Yeni numaranızı doğrulamak", en="verify your new number")
CHANGED_NOTICE = Notice(
    title=LocalizedText(tr="Telefon numaranız değişti", en="Your phone number changed"),
    body=LocalizedText(
        tr="Kayıtlı telefon numaranız değiştirildi. Bu işlemi siz yapmadıysanız hemen bize ulaşın.",
        en="Your registered phone number was changed. If this was not you, contact us at once.",
    ),
    target=NotificationTarget.HELP,
    target_id="security",
)


class PhoneUnchangedError(InvalidRequestError):
    code = "phone_unchanged"


def send_change_challenge(transaction: Transaction, actor: Actor, phone: str) -> ChallengeResponse:
    _require_individual(actor)
    require_no_security_period(transaction, actor)
    if phone == actor.phone:
        raise PhoneUnchangedError("phone is the user's current number", field="phone")
    return send_challenge(
        transaction,
        actor,
        purpose=CHANGE_PURPOSE,
        owner_id=actor.user_id,
        subject=phone,
        action=CHANGE_ACTION.fill_template(phone=phone),
    )


def send_new_phone_code(
    transaction: Transaction, actor: Actor, request: NewPhoneCodeRequest
) -> ChallengeResponse:
    """Verify `request.proof` and send a code to the new number.

    A resend needs no proof, because an unused code for that number shows that a proof was already
    verified.
    """
    _require_individual(actor)
    user_id, phone = actor.user_id, request.phone
    if not has_unused_challenge(
        transaction, purpose=NEW_PHONE_PURPOSE, owner_id=user_id, subject=phone
    ):
        if request.proof is None:
            raise OtpExpiredError("the change to phone is not confirmed", field="otpCode")
        consume_challenge(
            transaction, request.proof, purpose=CHANGE_PURPOSE, owner_id=user_id, subject=phone
        )
    return send_challenge(
        transaction,
        replace(actor, phone=phone, device_id=None),
        purpose=NEW_PHONE_PURPOSE,
        owner_id=user_id,
        subject=phone,
        action=VERIFY_ACTION,
    )


def complete_phone_change(
    transaction: Transaction, actor: Actor, request: PhoneChangeRequest
) -> UserResponse:
    """Verify the new number's code and store the number. A repeated request also succeeds."""
    _require_individual(actor)
    user = transaction.get_record(User, actor.user_id, lock=True)
    if user.phone != request.phone:
        consume_challenge(
            transaction, request, purpose=NEW_PHONE_PURPOSE, owner_id=user.id, subject=request.phone
        )
        set_verified_phone(transaction, user, request.phone)
    return build_user_response(transaction, user.id)


def set_verified_phone(transaction: Transaction, user: User, phone: str) -> None:
    """Store a verified `phone` for the locked `user`. It may be the same number on a new SIM."""
    transaction.update_record(
        User, user, phone=phone, phone_confirmed_at=transaction.now, recovery_phone=None
    )
    cancel_challenges(transaction, user.id)
    start_security_period(transaction, user.id, SecurityPeriodReason.PHONE_CHANGE)
    record_user_action(transaction, load_actor(transaction, user.id), "phone.changed", user.id)
    if phone == user.phone:
        return
    notify_users(transaction, [user.id], CHANGED_NOTICE)
    enqueue_sms(transaction, user.phone, f"Kervan: {CHANGED_NOTICE.body.get_text(user.language)}")
    enqueue_message(
        transaction, DELETE_EASY_ADDRESS_TOPIC, phone=user.phone, customer_id=user.customer_id
    )


def _require_individual(actor: Actor) -> None:
    if actor.is_corporate:
        raise ForbiddenError("a company user's phone is set by an admin")
