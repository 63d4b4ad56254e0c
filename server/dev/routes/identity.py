"""Gives a test customer a temporary password or a notification."""

from fastapi import APIRouter

from dev.routes import DevAppServices
from kervan.auth.models import User
from kervan.auth.passwords import generate_temporary_password, issue_temporary_password
from kervan.auth.users import find_user
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Schema
from kervan.login.password_change import CHANGED_NOTICE
from kervan.login.schemas import Identity
from kervan.notifications.sending import notify_users

router = APIRouter()


class TemporaryPasswordResponse(Schema):
    password: str


@router.post("/temporary-passwords")
async def create_temporary_password(
    body: Identity, services: DevAppServices
) -> TemporaryPasswordResponse:
    temporary = await generate_temporary_password(services)
    user = await services.run_in_transaction(_get_user, body)
    await services.run_in_transaction(issue_temporary_password, user, body.identifier, temporary)
    return TemporaryPasswordResponse(password=temporary.password)


@router.post("/notifications", status_code=204)
async def create_notification(body: Identity, services: DevAppServices) -> None:
    user = await services.run_in_transaction(_get_user, body)
    await services.run_in_transaction(notify_users, [user.id], CHANGED_NOTICE)


def _get_user(transaction: Transaction, identity: Identity) -> User:
    user = find_user(transaction, identity.identifier, identity.company_number)
    if user is None:
        raise NotFoundError("User", identity.identifier)
    return user
