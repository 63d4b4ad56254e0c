from base64 import b64encode
from dataclasses import dataclass, field

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from tests.support.bank import UserClient
from tests.support.identity import post_login


@dataclass
class Phone:
    """A phone with a P-256 key. `id` is set once it is activated."""

    key: object = field(default_factory=lambda: ec.generate_private_key(ec.SECP256R1()))
    id: str | None = None

    @property
    def registration(self):
        der = self.key.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
        return {"name": "iPhone 17", "publicKey": b64encode(der).decode()}

    def sign_challenge(self, response):
        assert response.status_code == 200, response.text
        challenge = response.json()
        signature = self.key.sign(challenge["signingText"].encode(), ec.ECDSA(SHA256()))
        return {"challengeId": challenge["challengeId"], "signature": b64encode(signature).decode()}


def prepare_activation(client, phone):
    return phone.registration | client.request_proof("/devices/challenge", phone.registration)


def activate_phone(client):
    """Activate and return a new phone, and bind the session of `client` to it."""
    phone = Phone()
    response = client.post("/devices", prepare_activation(client, phone))
    assert response.status_code == 200, response.text
    phone.id = response.json()["id"]
    return phone


def sign_in_with_phone(bank, user, phone, **fields):
    challenge = post_login(bank, user.national_id, deviceId=phone.id, **fields)
    response = bank.client.post("/auth/otp", json=phone.sign_challenge(challenge))
    return UserClient(bank, user, response.json()["token"])


def sign_in_with_sms(bank, user, **fields):
    proof = bank.build_proof(post_login(bank, user.national_id, **fields), user.phone)
    return UserClient(bank, user, bank.client.post("/auth/otp", json=proof).json()["token"])


def request_transfer_challenge(client, account, amount):
    """Return the id of a new draft, and the response with its challenge."""
    draft_id = client.create_draft(account, amount).json()["id"]
    return draft_id, client.post(f"/transfers/drafts/{draft_id}/challenge")
