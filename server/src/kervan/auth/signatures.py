"""ECDSA over P-256 and SHA-256. Keys are SPKI DER and signatures DER, both in base64."""

from base64 import b64decode

from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import load_der_public_key

BASE64_PATTERN = "^([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"


def load_public_key(public_key: str) -> ec.EllipticCurvePublicKey:
    """Raise ValueError unless `public_key` is a P-256 key."""
    try:
        key = load_der_public_key(b64decode(public_key))
    except UnsupportedAlgorithm:
        raise ValueError("public_key has an unsupported algorithm") from None
    if not isinstance(key, ec.EllipticCurvePublicKey) or not isinstance(key.curve, ec.SECP256R1):
        raise ValueError("public_key must be a P-256 key")
    return key


def verify_signature(public_key: str, text: str, signature: str) -> bool:
    try:
        load_public_key(public_key).verify(b64decode(signature), text.encode(), ec.ECDSA(SHA256()))
    except InvalidSignature:
        return False
    return True
