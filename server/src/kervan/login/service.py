from dataclasses import replace
from datetime import timedelta

from kervan.auth.access_blocks import require_open_access
from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.auth.attempt_counters import LOGIN, AttemptCounter
from kervan.auth.challenges import SmsRecipient, consume_challenge, send_challenge
from kervan.auth.errors import OtpExpiredError, OtpInvalidError
from kervan.auth.models import Challenge, User
from kervan.auth.passwords import verify_password
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.sessions import end_sessions, start_session
from kervan.auth.users import build_user_response, find_user
from kervan.common.database.transaction import Transaction
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.devices.service import find_device, handle_sms_sign_in
from kervan.login.attempts import (
    clear_attempts,
    get_attempts_left,
    get_counter_id,
    reserve_attempt,
)
from kervan.login.errors import InvalidCredentialsError, TemporaryPasswordExpiredError
from kervan.login.history import record_sign_in, summarize_sign_ins
from kervan.login.models import SignInOutcome
from kervan.login.schemas import LoginRequest, SessionResponse
from kervan.onboarding.cases import revoke_decided_case_tokens

LOGIN_ACTION = LocalizedText(tr="Mobil şube girişi", en="sign in")


async def start_login(services: Services, request: LoginRequest) -> ChallengeResponse:
    user, counter = await services.run_in_transaction(_reserve_login_attempt, request)
    is_correct = await verify_password(
        services, user.password_hash if user else None, request.password
    )
    if user is None or not is_correct:
        await services.run_in_transaction(
            record_sign_in, user.id if user else None, SignInOutcome.WRONG_PASSWORD
        )
        raise InvalidCredentialsError(
            "identifier or password is wrong",
            attempts_left=get_attempts_left(services.settings, counter),
        )
    await services.run_in_transaction(clear_attempts, counter.id)
    return await services.run_in_transaction(_send_login_challenge, user, request.device_id)


def complete_login(transaction: Transaction, proof: OtpProof) -> SessionResponse:
    challenge = _consume_login_challenge(transaction, proof)
    user = transaction.get_record(User, challenge.owner_id, lock=True)
    if not user.is_active:
        raise OtpExpiredError(f"challenge_id={proof.challenge_id} is not usable", field="otpCode")
    if challenge.device_id is None:
        handle_sms_sign_in(transaction, user.id)
    if challenge.device_id is None and user.recovery_phone is not None:
        # The password and the SMS code together verify that the new number belongs to the user.
        transaction.update_record(User, user, recovery_phone=None)

    revoke_decided_case_tokens(transaction, user.national_id)
    last_sign_in_at, failed_attempt_count = summarize_sign_ins(transaction, user.id)
    record_sign_in(transaction, user.id, SignInOutcome.SUCCEEDED)
    record_user_action(transaction, load_actor(transaction, user.id), "session.started", None)
    return SessionResponse(
        token=start_session(transaction, user.id, challenge.device_id),
        user=build_user_response(transaction, user.id),
        last_sign_in_at=last_sign_in_at,
        failed_attempt_count=failed_attempt_count,
    )


def log_out(transaction: Transaction, actor: Actor) -> None:
    end_sessions(transaction, actor.user_id)


def _reserve_login_attempt(
    transaction: Transaction, request: LoginRequest
) -> tuple[User | None, AttemptCounter]:
    user = find_user(transaction, request.identifier, request.company_number)
    counter_id = get_counter_id(transaction.settings, LOGIN, request, user)
    return user, reserve_attempt(transaction, counter_id)


def _send_login_challenge(
    transaction: Transaction, verified_user: User, device_id: str | None
) -> ChallengeResponse:
    user = transaction.get_record(User, verified_user.id, lock=True)
    if user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError("the password changed while it was being verified")
    require_open_access(transaction, user.id)
    issued_at = user.temporary_password_issued_at
    lifetime = timedelta(hours=transaction.settings.temporary_password_ttl_hours)
    if issued_at is not None and issued_at + lifetime <= transaction.now:
        raise TemporaryPasswordExpiredError(f"the password expired at {issued_at + lifetime}")
    device = find_device(transaction, user.id) if device_id else None
    recipient: SmsRecipient = user
    if device is not None and device.id == device_id:
        recipient = replace(load_actor(transaction, user.id), device_id=device.id)
    return send_challenge(
        transaction, recipient, purpose=LOGIN, owner_id=user.id, subject=LOGIN, action=LOGIN_ACTION
    )


def _consume_login_challenge(transaction: Transaction, proof: OtpProof) -> Challenge:
    try:
        return consume_challenge(transaction, proof, purpose=LOGIN, owner_id=None, subject=LOGIN)
    except OtpInvalidError:
        user_id = transaction.get_record(Challenge, proof.challenge_id).owner_id
        record_sign_in(transaction, user_id, SignInOutcome.WRONG_CODE)
        raise
