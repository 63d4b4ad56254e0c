"""Sending and confirming a reset code. Responses must not reveal whether an identifier exists."""

from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import delete, select

from kervan.auth.challenges import SMS_LIMIT_PERIOD, consume_challenge, create_challenge
from kervan.auth.errors import OtpExpiredError
from kervan.auth.models import User
from kervan.auth.schemas import OtpProof
from kervan.auth.users import find_user
from kervan.common.crypto import generate_token, hash_token
from kervan.common.database.transaction import SmsMessage, Transaction
from kervan.common.errors import ServiceUnavailableError
from kervan.common.rate_limits import consume_rate_limit
from kervan.common.services import Services
from kervan.common.text import Language, LocalizedText
from kervan.gateways.http import GatewayError
from kervan.login.attempts import get_counter_id
from kervan.login.schemas import Identity
from kervan.password_reset.models import PasswordReset
from kervan.password_reset.schemas import PasswordResetChallengeResponse, PasswordResetResponse

PASSWORD_RESET = "password_reset"
RESET_ACTION = LocalizedText(tr="Yeni şifre belirleme", en="set a new password")
logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class Recipient:
    phone: str
    language: Language


def get_reset_phone(user: User) -> str:
    return user.recovery_phone or user.phone


def create_reset_challenge(
    transaction: Transaction, identity: Identity
) -> tuple[PasswordResetChallengeResponse, SmsMessage | None]:
    """Create the challenge and its SMS. An unknown `identity` gets a challenge but no SMS."""
    settings = transaction.settings
    user = find_user(transaction, identity.identifier, identity.company_number)
    identity_hash = get_counter_id(settings, PASSWORD_RESET, identity, user)
    limit = settings.hourly_password_reset_limit
    consume_rate_limit(transaction, "reset_per_identity", identity_hash, limit, SMS_LIMIT_PERIOD)
    recipient = (
        Recipient(get_reset_phone(user), user.language)
        if user
        else Recipient(identity_hash, Language.TR)
    )
    challenge, sms = create_challenge(
        transaction,
        recipient,
        purpose=PASSWORD_RESET,
        owner_id=user.id if user else identity_hash,
        subject=PASSWORD_RESET,
        action=RESET_ACTION,
    )
    return PasswordResetChallengeResponse.model_validate(challenge), sms if user else None


async def deliver_reset_code(services: Services, sms: SmsMessage | None) -> None:
    """Send `sms` after the response, so a gateway delay or error cannot reveal a known user."""
    if sms is None:
        return
    try:
        await services.sms_pool.run_function(
            services.gateways.sms.send_sms, sms.phone, sms.text, sms.sim_unchanged_since
        )
    except (GatewayError, ServiceUnavailableError) as error:
        logger.error("reset_code_not_sent", exc_info=error)


def confirm_reset_code(transaction: Transaction, proof: OtpProof) -> PasswordResetResponse:
    challenge = consume_challenge(
        transaction, proof, purpose=PASSWORD_RESET, owner_id=None, subject=PASSWORD_RESET
    )
    user = transaction.fetch_one(
        select(User).where(User.id == challenge.owner_id, User.is_active).with_for_update()
    )
    if user is None:
        raise OtpExpiredError(f"challenge_id={proof.challenge_id} is not usable", field="otpCode")

    token = generate_token()
    lifetime = timedelta(seconds=transaction.settings.password_reset_ttl_seconds)
    transaction.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    reset = transaction.insert_record(
        PasswordReset(
            id=hash_token(token),
            user_id=user.id,
            phone=get_reset_phone(user),
            expires_at=transaction.now + lifetime,
        )
    )
    return PasswordResetResponse(reset_token=token, expires_at=reset.expires_at)
