from sqlalchemy import select

from kervan.auth.actor import load_actor
from kervan.auth.models import Customer, CustomerKind, PreviousPassword, SecurityPeriodReason, User
from kervan.auth.policy import ROLE_CAPABILITIES, Capability, list_account_access
from kervan.auth.schemas import UserResponse
from kervan.auth.security_period import start_security_period
from kervan.auth.sessions import revoke_access
from kervan.common.crypto import generate_digits, hash_with_key
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import mask_phone
from kervan.common.settings import Settings

NATIONAL_ID_LENGTH = 11


def create_customer(
    transaction: Transaction, kind: CustomerKind, name: str, national_id: str | None = None
) -> Customer:
    return transaction.insert_record(
        Customer(
            kind=kind,
            customer_number=_generate_customer_number(transaction),
            name=name,
            national_id=national_id,
            created_at=transaction.now,
        )
    )


def hash_id_card_serial(settings: Settings, serial: str) -> str:
    return hash_with_key(settings, "id_card_serial", serial)


def change_phone(transaction: Transaction, user: User, phone: str) -> User:
    """Change the user's phone at the request of an admin or staff.

    Reset codes keep going to `recovery_phone`, so the requester cannot reset the password.
    """
    revoke_access(transaction, user.id)
    # The old number counts as verified only once the user has chosen a password. An unverified
    # number is not stored as `recovery_phone`.
    has_verified_phone = has_chosen_password(transaction, user)
    recovery_phone = (user.recovery_phone or user.phone) if has_verified_phone else None
    if has_verified_phone:
        start_security_period(transaction, user.id, SecurityPeriodReason.PHONE_CHANGE)
    return transaction.update_record(
        User, user, phone=phone, phone_confirmed_at=transaction.now, recovery_phone=recovery_phone
    )


def find_user(transaction: Transaction, identifier: str, company_number: str | None) -> User | None:
    """Find an active user by national ID or customer number, and `company_number` if given."""
    statement = select(User).join(Customer).where(User.is_active)
    if company_number is not None:
        statement = statement.where(
            Customer.kind == CustomerKind.CORPORATE,
            Customer.customer_number == company_number,
            User.national_id == identifier,
        )
    elif len(identifier) == NATIONAL_ID_LENGTH:
        statement = statement.where(Customer.national_id == identifier)
    else:
        statement = statement.where(
            Customer.kind == CustomerKind.INDIVIDUAL, Customer.customer_number == identifier
        )
    return transaction.fetch_one(statement)


def build_user_response(transaction: Transaction, user_id: str) -> UserResponse:
    user = transaction.get_record(User, user_id)
    customer = transaction.get_record(Customer, user.customer_id)
    is_corporate = customer.kind is CustomerKind.CORPORATE
    return UserResponse(
        id=user.id,
        kind=customer.kind,
        customer_number=customer.customer_number,
        national_id=user.national_id,
        name=user.name,
        masked_phone=mask_phone(user.phone),
        company_id=customer.id if is_corporate else None,
        company_name=customer.name if is_corporate else None,
        role=user.role,
        photo_url=user.photo_file_id and f"/profile/photo?version={user.photo_file_id}",
        must_change_password=user.temporary_password_issued_at is not None,
        language=user.language,
        capabilities=_list_usable_capabilities(transaction, user),
    )


def has_chosen_password(transaction: Transaction, user: User) -> bool:
    if user.password_hash is not None and user.temporary_password_issued_at is None:
        return True
    previous = select(PreviousPassword).where(PreviousPassword.user_id == user.id).limit(1)
    return transaction.fetch_one(previous) is not None


def _list_usable_capabilities(transaction: Transaction, user: User) -> list[Capability]:
    """Return the role's capabilities, without PAY and APPROVE if no account permits them."""
    capabilities = set(ROLE_CAPABILITIES[user.role])
    accesses = list_account_access(transaction, load_actor(transaction, user.id))
    if not any(access.can_initiate for access in accesses):
        capabilities.discard(Capability.PAY)
    if not any(access.can_approve for access in accesses):
        capabilities.discard(Capability.APPROVE)
    return sorted(capabilities)


def _generate_customer_number(transaction: Transaction) -> str:
    while True:
        number = f"1{generate_digits(8)}"
        if not transaction.fetch_one(select(Customer).where(Customer.customer_number == number)):
            return number
