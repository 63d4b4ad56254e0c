"""Staff sign-in with a password and a one-time code. The customers' lockout rules apply."""

from typing import Annotated

from pydantic import StringConstraints

from kervan.auth.attempt_counters import AttemptCounter
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.passwords import verify_password
from kervan.auth.schemas import ChallengeResponse, OtpProof
from kervan.common.database.transaction import Transaction
from kervan.common.schemas import Schema
from kervan.common.services import Services
from kervan.common.text import Language, LocalizedText
from kervan.login.attempts import clear_attempts, reserve_attempt
from kervan.login.errors import InvalidCredentialsError, LoginLockedError
from kervan.staff.audit import record_staff_action
from kervan.staff.models import StaffUser
from kervan.staff.sessions import end_staff_sessions, start_staff_session
from kervan.staff.users import Username, find_staff_user, get_staff_counter_id

PURPOSE = "staff_login"
LOGIN_ACTION = LocalizedText(tr="Personel konsolu girişi", en="sign in to the staff console")


class StaffCredentials(Schema):
    username: Username
    password: Annotated[str, StringConstraints(max_length=256)]


async def start_staff_login(
    services: Services, credentials: StaffCredentials, language: Language
) -> ChallengeResponse:
    user, counter = await services.run_in_transaction(_reserve_attempt, credentials.username)
    password_hash = user.password_hash if user and user.is_active else None
    if not await verify_password(services, password_hash, credentials.password) or user is None:
        if user is not None:
            await services.run_in_transaction(
                record_staff_action, user, "staff_session.refused", None
            )
        if counter.locked_until is not None:
            raise LoginLockedError("too many failed attempts", locked_until=counter.locked_until)
        raise InvalidCredentialsError("username or password is wrong")
    await services.run_in_transaction(clear_attempts, counter.id)
    return await services.run_in_transaction(_send_code, user, language)


def complete_staff_login(transaction: Transaction, proof: OtpProof) -> str:
    """Verify the one-time code, start a session and return its token."""
    challenge = consume_challenge(
        transaction, proof, purpose=PURPOSE, owner_id=None, subject=PURPOSE
    )
    user = transaction.get_record(StaffUser, challenge.owner_id)
    record_staff_action(transaction, user, "staff_session.started", None)
    return start_staff_session(transaction, user)


def log_out_staff_user(transaction: Transaction, user: StaffUser) -> None:
    end_staff_sessions(transaction, user)
    record_staff_action(transaction, user, "staff_session.ended", None)


def _reserve_attempt(
    transaction: Transaction, username: str
) -> tuple[StaffUser | None, AttemptCounter]:
    counter = reserve_attempt(transaction, get_staff_counter_id(transaction.settings, username))
    return find_staff_user(transaction, username), counter


def _send_code(transaction: Transaction, user: StaffUser, language: Language) -> ChallengeResponse:
    user = transaction.update_record(StaffUser, user, language=language)
    return send_challenge(
        transaction, user, purpose=PURPOSE, owner_id=user.id, subject=PURPOSE, action=LOGIN_ACTION
    )
