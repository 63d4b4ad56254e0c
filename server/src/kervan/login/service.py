from datetime import timedelta

from kervan.auth.actor import Actor, load_actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.models import User
from kervan.auth.passwords import verify_password
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.auth.sessions import end_sessions, start_session
from kervan.auth.users import describe_user, find_user
from kervan.common.database import Transaction
from kervan.common.services import Services
from kervan.common.text import LocalizedText
from kervan.login.attempts import clear_attempts, get_counter_id, reserve_attempt
from kervan.login.errors import (
    InvalidCredentialsError,
    LoginLockedError,
    TemporaryPasswordExpiredError,
)
from kervan.login.models import AttemptCounter
from kervan.login.schemas import LoginRequest, SessionResponse

LOGIN = "login"
LOGIN_ACTION = LocalizedText(tr="Mobil şube girişi", en="sign in")


async def start_login(services: Services, request: LoginRequest) -> ChallengeResponse:
    user, counter = await services.run_in_transaction(_reserve_login_attempt, request)
    is_correct = await verify_password(
        services, user.password_hash if user else None, request.password
    )
    if user is None or not is_correct:
        if counter.locked_until is not None:
            raise LoginLockedError("too many failed attempts", locked_until=counter.locked_until)
        raise InvalidCredentialsError(
            "identifier or password is wrong",
            attempts_left=services.settings.max_failed_login_count - counter.attempt_count,
        )
    await services.run_in_transaction(clear_attempts, counter.id)
    return await services.run_in_transaction(_send_login_challenge, user)


def complete_login(transaction: Transaction, proof: OtpProof) -> SessionResponse:
    challenge = consume_challenge(transaction, proof, purpose=LOGIN, owner_id=None, subject=LOGIN)
    actor = load_actor(transaction, challenge.owner_id)
    token = start_session(transaction, actor.user_id)
    record_user_action(transaction, actor, "session.started", None)
    return SessionResponse(token=token, user=describe_user(transaction, actor.user_id))


def log_out(transaction: Transaction, actor: Actor) -> None:
    end_sessions(transaction, actor.user_id)


def _reserve_login_attempt(
    transaction: Transaction, request: LoginRequest
) -> tuple[User | None, AttemptCounter]:
    user = find_user(transaction, request.identifier, request.company_number)
    counter_id = get_counter_id(transaction.settings, LOGIN, request, user)
    return user, reserve_attempt(transaction, counter_id)


def _send_login_challenge(transaction: Transaction, user: User) -> ChallengeResponse:
    issued_at = user.temporary_password_issued_at
    lifetime = timedelta(hours=transaction.settings.temporary_password_ttl_hours)
    if issued_at is not None and issued_at + lifetime <= transaction.now:
        raise TemporaryPasswordExpiredError(f"the password expired at {issued_at + lifetime}")
    transaction.get_record(User, user.id, lock=True)
    return send_challenge(
        transaction, user, purpose=LOGIN, owner_id=user.id, subject=LOGIN, action=LOGIN_ACTION
    )
