"""Confirmation challenges: an SMS code stored as a keyed hash, or a text that the phone signs."""

import hmac
import math
import re
from datetime import timedelta
from typing import Protocol

from sqlalchemy import bindparam, delete, select, update

from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.auth.client_address import client_address
from kervan.auth.code_messages import build_code_text, get_sim_check_start
from kervan.auth.errors import OtpExpiredError, OtpInvalidError
from kervan.auth.models import Challenge, Device
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.sessions import revoke_access
from kervan.auth.signatures import verify_signature
from kervan.common.crypto import generate_digits, hash_with_key
from kervan.common.database.transaction import SmsMessage, Transaction
from kervan.common.errors import RateLimitedError
from kervan.common.http.networks import get_subscriber_network
from kervan.common.identifiers import mask_phone
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.schemas import ID_PATTERN, normalize_line
from kervan.common.text import Language, LocalizedText

SMS_LIMIT_PERIOD = timedelta(hours=1)
WRONG_CODE_PERIOD = timedelta(days=1)
# The app parses these three lines and displays `action` before it signs.
SIGNING_TEMPLATE = "Kervan {purpose}\n{action}\n{challenge_id}"
NO_COOLDOWN = timedelta()

SELECT_DEVICE = select(Device).where(Device.id == bindparam("device_id"))
LOCK_CHALLENGE = (
    select(Challenge).where(Challenge.id == bindparam("challenge_id")).with_for_update()
)
LOCK_SUBJECT_CHALLENGE = (
    select(Challenge)
    .where(
        Challenge.purpose == bindparam("purpose"),
        Challenge.owner_id == bindparam("owner_id"),
        Challenge.subject_hash == bindparam("subject_hash"),
    )
    .with_for_update()
)


class SmsRecipient(Protocol):
    @property
    def phone(self) -> str: ...

    @property
    def language(self) -> Language: ...


def send_challenge(
    transaction: Transaction,
    recipient: SmsRecipient,
    *,
    purpose: str,
    owner_id: str,
    subject: str,
    action: LocalizedText,
) -> ChallengeResponse:
    """Issue a new challenge for `subject`, replacing the previous one.

    An Actor with a `device_id` gets a text to sign. Any other recipient gets an SMS code. `subject`
    is the id of an immutable record, or the full text of the values being authorised. `action`
    fills CODE_TEMPLATE and names the amount and the payee, if there are any.
    """
    if isinstance(recipient, Actor) and recipient.device_id is not None:
        return _create_signing_challenge(transaction, recipient, purpose, subject, action)
    challenge, sms = create_challenge(
        transaction, recipient, purpose=purpose, owner_id=owner_id, subject=subject, action=action
    )
    transaction.sms_messages.append(sms)
    return challenge


def create_challenge(
    transaction: Transaction,
    recipient: SmsRecipient,
    *,
    purpose: str,
    owner_id: str,
    subject: str,
    action: LocalizedText,
) -> tuple[ChallengeResponse, SmsMessage]:
    """Create a one-time code for a caller that delivers the SMS itself."""
    settings = transaction.settings
    challenge = _build_challenge(transaction, purpose, owner_id, subject)
    cooldown = timedelta(seconds=settings.otp_resend_cooldown_seconds)
    _delete_previous_challenge(transaction, challenge, cooldown)
    code = generate_digits(6)
    challenge.code_hash = hash_with_key(settings, challenge.id, code)
    transaction.insert_record(challenge)
    _consume_sms_limits(transaction, recipient, purpose)
    sms = SmsMessage(
        recipient.phone,
        build_code_text(action, code, recipient.language),
        get_sim_check_start(transaction, owner_id, recipient.phone),
    )
    return _build_response(challenge, recipient, cooldown), sms


def consume_challenge(
    transaction: Transaction, proof: OtpProof, *, purpose: str, owner_id: str | None, subject: str
) -> Challenge:
    """Verify `proof` and mark its challenge as used, or raise.

    Pass `owner_id=None` only before sign-in, where the challenge itself identifies the owner.
    """
    transaction.require_no_written_records()
    settings = transaction.settings
    challenge = transaction.fetch_one(LOCK_CHALLENGE, challenge_id=proof.challenge_id)
    if (
        challenge is None
        or challenge.purpose != purpose
        or owner_id not in (None, challenge.owner_id)
        or challenge.subject_hash != hash_with_key(settings, "challenge_subject", subject)
        or challenge.is_used
        or challenge.expires_at <= transaction.now
        or challenge.failed_attempt_count >= settings.max_otp_attempt_count
    ):
        raise OtpExpiredError(f"challenge_id={proof.challenge_id} is not usable", field="otpCode")

    if challenge.device_id is None:
        is_valid = _verify_code(transaction, challenge, proof.otp_code)
    else:
        is_valid = _verify_and_audit_signature(transaction, challenge, subject, proof.signature)
    if not is_valid:
        failed_attempt_count = challenge.failed_attempt_count + 1
        transaction.update_record(Challenge, challenge, failed_attempt_count=failed_attempt_count)
        if owner_id is not None:
            _count_wrong_code(transaction, owner_id)
        raise OtpInvalidError(
            "otp_code or signature is wrong",
            field="otpCode",
            attempts_left=settings.max_otp_attempt_count - failed_attempt_count,
        )
    return transaction.update_record(Challenge, challenge, is_used=True)


def restore_challenge(transaction: Transaction, proof: OtpProof) -> None:
    """Mark a consumed challenge as unused, after the gateway call that it authorised failed."""
    transaction.execute(update(Challenge).where(Challenge.id == proof.challenge_id), is_used=False)


def has_unused_challenge(
    transaction: Transaction, *, purpose: str, owner_id: str, subject: str
) -> bool:
    """Return whether an unused challenge exists for `subject`, expired or not."""
    subject_hash = hash_with_key(transaction.settings, "challenge_subject", subject)
    challenge = transaction.fetch_one(
        LOCK_SUBJECT_CHALLENGE, purpose=purpose, owner_id=owner_id, subject_hash=subject_hash
    )
    return challenge is not None and not challenge.is_used


def _build_challenge(
    transaction: Transaction, purpose: str, owner_id: str, subject: str
) -> Challenge:
    return Challenge(
        purpose=purpose,
        owner_id=owner_id,
        subject_hash=hash_with_key(transaction.settings, "challenge_subject", subject),
        created_at=transaction.now,
        expires_at=transaction.now + timedelta(seconds=transaction.settings.otp_ttl_seconds),
    )


def _build_response(
    challenge: Challenge, recipient: SmsRecipient, cooldown: timedelta
) -> ChallengeResponse:
    return ChallengeResponse(
        challenge_id=challenge.id,
        expires_at=challenge.expires_at,
        resend_at=challenge.created_at + cooldown,
        masked_phone=mask_phone(recipient.phone),
        signing_text=challenge.signing_text,
    )


def _delete_previous_challenge(
    transaction: Transaction, challenge: Challenge, cooldown: timedelta
) -> None:
    """Delete the previous challenge with the same purpose, owner and subject.

    Raise RateLimitedError instead if it is an unused SMS code that is newer than `cooldown`.
    """
    previous = transaction.fetch_one(
        LOCK_SUBJECT_CHALLENGE,
        purpose=challenge.purpose,
        owner_id=challenge.owner_id,
        subject_hash=challenge.subject_hash,
    )
    if previous is None:
        return
    wait_seconds = math.ceil((previous.created_at + cooldown - transaction.now).total_seconds())
    if cooldown and wait_seconds > 0 and previous.code_hash and not previous.is_used:
        raise RateLimitedError(
            f"the resend cooldown ends in wait_seconds={wait_seconds}",
            retry_after_seconds=wait_seconds,
        )
    transaction.execute(delete(Challenge).where(Challenge.id == previous.id))


def _create_signing_challenge(
    transaction: Transaction, actor: Actor, purpose: str, subject: str, action: LocalizedText
) -> ChallengeResponse:
    challenge = _build_challenge(transaction, purpose, actor.user_id, subject)
    _delete_previous_challenge(transaction, challenge, NO_COOLDOWN)
    challenge.device_id = actor.device_id
    challenge.signing_text = SIGNING_TEMPLATE.format(
        purpose=purpose,
        action=normalize_line(action.get_text(actor.language)).removesuffix(","),
        challenge_id=challenge.id,
    )
    transaction.insert_record(challenge)
    return _build_response(challenge, actor, NO_COOLDOWN)


def _verify_code(transaction: Transaction, challenge: Challenge, code: str | None) -> bool:
    if code is None or challenge.code_hash is None:
        return False
    code_hash = hash_with_key(transaction.settings, challenge.id, code)
    return hmac.compare_digest(challenge.code_hash, code_hash)


def _verify_and_audit_signature(
    transaction: Transaction, challenge: Challenge, subject: str, signature: str | None
) -> bool:
    """Verify `signature` and, if it is valid, record it in an audit event.

    The event includes the public key, so it stays verifiable after the device is removed.
    """
    device = transaction.fetch_one(SELECT_DEVICE, device_id=challenge.device_id)
    if device is None or challenge.signing_text is None:
        raise OtpExpiredError(f"device_id={challenge.device_id} is not active", field="otpCode")
    text = challenge.signing_text
    if signature is None or not verify_signature(device.public_key, text, signature):
        return False
    record_user_action(
        transaction,
        load_actor(transaction, device.user_id),
        "confirmation.signed",
        subject if re.fullmatch(ID_PATTERN, subject) else None,
        deviceId=device.id,
        publicKey=device.public_key,
        signingText=text,
        signature=signature,
    )
    return True


def _count_wrong_code(transaction: Transaction, owner_id: str) -> None:
    """Count a wrong code, and end the owner's session above `daily_wrong_otp_limit`.

    Each new code has its own attempts, so a stolen session could otherwise guess indefinitely.
    """
    limit = transaction.settings.daily_wrong_otp_limit
    try:
        consume_rate_limit(transaction, "wrong_otp", owner_id, limit, WRONG_CODE_PERIOD)
    except RateLimitedError:
        revoke_access(transaction, owner_id)


def _consume_sms_limits(transaction: Transaction, recipient: SmsRecipient, purpose: str) -> None:
    """Count the SMS per `purpose`, so that a flood of reset codes cannot block sign-in."""
    settings = transaction.settings
    phone_limit = (
        settings.hourly_signed_in_sms_limit
        if isinstance(recipient, Actor)
        else settings.hourly_signed_out_sms_limit
    )
    consume_rate_limit(
        transaction, "sms_per_phone", f"{purpose}/{recipient.phone}", phone_limit, SMS_LIMIT_PERIOD
    )
    if address := client_address.get():
        consume_rate_limit(
            transaction,
            "sms_per_address",
            f"{purpose}/{get_subscriber_network(address)}",
            settings.hourly_address_sms_limit,
            SMS_LIMIT_PERIOD,
        )
