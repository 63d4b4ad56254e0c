from dev.factories import generate_phone
from kervan.auth.access_blocks import BlockOrigin
from kervan.auth.blocking import unblock_access
from kervan.auth.models import User
from kervan.devices.service import delete_device

CONTACT_DETAILS = {"address": "Moda Cad. 12/4, Kadıköy, İstanbul", "email": "elif@example.com"}


def prepare_new_phone_code(client):
    """Return the body of POST /profile/phone/verification for a new number."""
    body = {"phone": generate_phone()}
    return body | {"proof": client.request_proof("/profile/phone/challenge", body)}


def prepare_phone_change(client):
    """Return the body of PUT /profile/phone for a new number."""
    body = prepare_new_phone_code(client)
    challenge = client.post("/profile/phone/verification", body)
    return {"phone": body["phone"], **client.bank.build_proof(challenge, body["phone"])}


def prepare_contact_change(client, details=CONTACT_DETAILS):
    return details | client.request_proof("/profile/contact/challenge", details)


def restore_user_access(bank, user):
    """Undo a new number, an active phone, a security period and closed access."""
    bank.update_record(User, user, phone=user.phone, security_period_reason=None)
    bank.run_function(delete_device, user.id)
    bank.run_function(unblock_access, user, BlockOrigin.CUSTOMER, actor_id=user.id)
