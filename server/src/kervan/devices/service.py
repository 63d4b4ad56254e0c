"""Activation and removal of a user's active phone. A user has at most one."""

from dataclasses import replace

from sqlalchemy import bindparam, delete, select, update

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.challenges import consume_challenge, send_challenge
from kervan.auth.models import Device, SecurityPeriodReason, User, UserSession
from kervan.auth.schemas import ChallengeResponse
from kervan.auth.security_period import start_security_period
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.common.text import LocalizedText
from kervan.devices import notices
from kervan.devices.schemas import DeviceActivationRequest, DeviceResponse, NewDevice
from kervan.notifications.sending import notify_users

CHALLENGE_PURPOSE = "device_activation"
ACTIVATE_ACTION = LocalizedText(
    tr="{name} adlı telefonu etkinleştirmek", en="activate the phone {name}"
)
SELECT_USER_DEVICE = select(Device).where(Device.user_id == bindparam("user_id"))


def find_device(transaction: Transaction, user_id: str) -> Device | None:
    return transaction.fetch_one(SELECT_USER_DEVICE, user_id=user_id)


def list_devices(transaction: Transaction, actor: Actor) -> Page[DeviceResponse]:
    device = find_device(transaction, actor.user_id)
    return Page(items=[_build_response(device, actor.device_id)] if device else [])


def send_activation_challenge(
    transaction: Transaction, actor: Actor, request: NewDevice
) -> ChallengeResponse:
    """Send the activation code by SMS, even if the session is from the active phone."""
    return send_challenge(
        transaction,
        replace(actor, device_id=None),
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=request.public_key,
        action=ACTIVATE_ACTION.fill_template(name=request.name),
    )


def activate_device(
    transaction: Transaction, actor: Actor, request: DeviceActivationRequest
) -> DeviceResponse:
    """Activate the phone and bind the session to it. A repeated request returns the same device."""
    transaction.get_record(User, actor.user_id, lock=True)
    previous = find_device(transaction, actor.user_id)
    if previous and previous.id == actor.device_id and previous.public_key == request.public_key:
        return _build_response(previous, actor.device_id)
    consume_challenge(
        transaction,
        request,
        purpose=CHALLENGE_PURPOSE,
        owner_id=actor.user_id,
        subject=request.public_key,
    )
    if previous is not None:
        delete_device(transaction, actor.user_id)
        start_security_period(transaction, actor.user_id, SecurityPeriodReason.OTHER_DEVICE)
    device = transaction.insert_record(
        Device(
            user_id=actor.user_id,
            name=request.name,
            public_key=request.public_key,
            activated_at=transaction.now,
        )
    )
    _set_session_device(transaction, actor.user_id, device.id)
    record_user_action(transaction, actor, "device.activated", device.id, name=device.name)
    notify_users(transaction, [actor.user_id], notices.ACTIVATED)
    return _build_response(device, device.id)


def remove_device(transaction: Transaction, actor: Actor, device_id: str) -> None:
    transaction.get_record(User, actor.user_id, lock=True)
    device = find_device(transaction, actor.user_id)
    if device is None or device.id != device_id:
        raise NotFoundError("Device", device_id)
    delete_device(transaction, actor.user_id)
    record_user_action(transaction, actor, "device.removed", device.id, name=device.name)
    notify_users(transaction, [actor.user_id], notices.REMOVED)


def delete_device(transaction: Transaction, user_id: str) -> None:
    """Delete the user's active phone. Its session stays valid and falls back to SMS codes."""
    transaction.execute(delete(Device).where(Device.user_id == user_id))
    _set_session_device(transaction, user_id, None)


def handle_sms_sign_in(transaction: Transaction, user_id: str) -> None:
    """Start a security period and notify the user, if they have an active phone."""
    if find_device(transaction, user_id) is not None:
        start_security_period(transaction, user_id, SecurityPeriodReason.OTHER_DEVICE)
        notify_users(transaction, [user_id], notices.OTHER_DEVICE_SIGN_IN)


def _set_session_device(transaction: Transaction, user_id: str, device_id: str | None) -> None:
    statement = update(UserSession).where(UserSession.user_id == user_id)
    transaction.execute(statement, device_id=device_id)


def _build_response(device: Device, session_device_id: str | None) -> DeviceResponse:
    return DeviceResponse(
        id=device.id,
        name=device.name,
        activated_at=device.activated_at,
        is_current=device.id == session_device_id,
    )
