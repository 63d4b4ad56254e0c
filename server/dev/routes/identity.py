"""Creates a temporary password, a notification or a SIM change for a test's customer."""

from fastapi import APIRouter

from dev.gateways.sms import record_sim_change
from dev.routes import DevAppServices
from kervan.auth.models import User
from kervan.auth.passwords import generate_temporary_password, issue_temporary_password
from kervan.auth.users import find_user
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.identifiers import Phone
from kervan.common.schemas import Schema
from kervan.login.password_change import CHANGED_NOTICE
from kervan.login.schemas import Identity
from kervan.notifications.sending import notify_users

router = APIRouter()


class SimChangeRequest(Schema):
    phone: Phone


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


@router.post("/sim-changes", status_code=204)
def change_sim(body: SimChangeRequest, services: DevAppServices) -> None:
    record_sim_change(services.store, body.phone, services.clock.get_time())


def _get_user(transaction: Transaction, identity: Identity) -> User:
    user = find_user(transaction, identity.identifier, identity.company_number)
    if user is None:
        raise NotFoundError("User", identity.identifier)
    return user
