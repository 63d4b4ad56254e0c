"""One-time codes, sent by SMS and stored only as keyed hashes."""

import hmac
import math
from datetime import timedelta
from typing import Protocol

from sqlalchemy import bindparam, delete, select

from kervan.auth.actor import Actor
from kervan.auth.client_address import client_address
from kervan.auth.errors import OtpExpiredError, OtpInvalidError
from kervan.auth.models import Challenge
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.sessions import revoke_access
from kervan.common.crypto import generate_digits, hash_with_key
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import SmsMessage, Transaction
from kervan.common.errors import RateLimitedError
from kervan.common.http.networks import get_subscriber_network
from kervan.common.identifiers import mask_phone
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.text import Language, LocalizedText

SMS_LIMIT_PERIOD = timedelta(hours=1)
WRONG_CODE_PERIOD = timedelta(days=1)
SMS_TEMPLATE = LocalizedText(
    tr="Kervan: {action} için onay kodunuz {code}. Bu kodu kimseyle paylaşmayın.",
    en="Kervan: your code to {action} is {code}. Never share it.",
)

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
    """Send a new code for `subject`, replacing the previous one.

    `subject` is the id of an immutable record, or the full text of what is being authorised.
    `action` completes SMS_TEMPLATE, and names the amount and recipient where there are any.
    """
    challenge, sms = create_challenge(
        transaction, recipient, purpose=purpose, owner_id=owner_id, subject=subject, action=action
    )
    transaction.send_sms_after_commit(sms.phone, sms.text)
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
    """`send_challenge` for a caller that delivers the SMS itself."""
    settings = transaction.settings
    subject_hash = hash_with_key(settings, "challenge_subject", subject)
    previous = transaction.fetch_one(
        LOCK_SUBJECT_CHALLENGE, purpose=purpose, owner_id=owner_id, subject_hash=subject_hash
    )
    cooldown = timedelta(seconds=settings.otp_resend_cooldown_seconds)
    if previous is not None:
        wait_seconds = math.ceil((previous.created_at + cooldown - transaction.now).total_seconds())
        if wait_seconds > 0 and not previous.is_used:
            raise RateLimitedError("the last code is too recent", retry_after_seconds=wait_seconds)
        transaction.execute(delete(Challenge).where(Challenge.id == previous.id))

    challenge_id = generate_id()
    code = generate_digits(6)
    challenge = transaction.insert_record(
        Challenge(
            id=challenge_id,
            purpose=purpose,
            owner_id=owner_id,
            subject_hash=subject_hash,
            code_hash=hash_with_key(settings, challenge_id, code),
            created_at=transaction.now,
            expires_at=transaction.now + timedelta(seconds=settings.otp_ttl_seconds),
        )
    )
    _consume_sms_limits(transaction, recipient, purpose)
    text = SMS_TEMPLATE.fill_template(action=action, code=code).get_text(recipient.language)
    response = ChallengeResponse(
        challenge_id=challenge_id,
        expires_at=challenge.expires_at,
        resend_at=transaction.now + cooldown,
        masked_phone=mask_phone(recipient.phone),
    )
    return response, SmsMessage(recipient.phone, text)


def consume_challenge(
    transaction: Transaction, proof: OtpProof, *, purpose: str, owner_id: str | None, subject: str
) -> Challenge:
    """Use up the code, or raise. `owner_id` is None only when the code identifies the owner."""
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

    code_hash = hash_with_key(settings, challenge.id, proof.otp_code)
    if not hmac.compare_digest(challenge.code_hash, code_hash):
        failed_attempt_count = challenge.failed_attempt_count + 1
        transaction.update_record(Challenge, challenge, failed_attempt_count=failed_attempt_count)
        if owner_id is not None:
            _count_wrong_code(transaction, owner_id)
        raise OtpInvalidError(
            "otp_code is wrong",
            field="otpCode",
            attempts_left=settings.max_otp_attempt_count - failed_attempt_count,
        )
    return transaction.update_record(Challenge, challenge, is_used=True)


def _count_wrong_code(transaction: Transaction, owner_id: str) -> None:
    """Each new code brings new attempts, so a stolen session could otherwise guess without end."""
    limit = transaction.settings.daily_wrong_otp_limit
    try:
        consume_rate_limit(transaction, "wrong_otp", owner_id, limit, WRONG_CODE_PERIOD)
    except RateLimitedError:
        revoke_access(transaction, owner_id)


def _consume_sms_limits(transaction: Transaction, recipient: SmsRecipient, purpose: str) -> None:
    """Each purpose is counted apart, so that a flood of reset codes cannot block sign-in."""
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
