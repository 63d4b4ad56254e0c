from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from kervan.auth.models import Role
from kervan.auth.schemas import OtpProof
from kervan.common.identifiers import IdCardSerial, NationalId, Phone
from kervan.common.money import ZERO, Amount, Currency, NonNegativeAmount
from kervan.common.schemas import Id, Name, Schema

MAX_GRANT_COUNT = 200


class PermissionGrant(Schema):
    """A grant with neither flag lets the user see the account."""

    account_id: Id
    can_initiate: bool = False
    can_approve: bool = False
    transaction_limit: NonNegativeAmount = Field(ZERO, alias="perTxLimit")
    daily_limit: NonNegativeAmount | None = None


def _require_distinct_accounts(grants: list[PermissionGrant]) -> list[PermissionGrant]:
    if len({grant.account_id for grant in grants}) < len(grants):
        raise ValueError("permissions must name each account_id once")
    return grants


PermissionGrants = Annotated[
    list[PermissionGrant],
    Field(max_length=MAX_GRANT_COUNT),
    AfterValidator(_require_distinct_accounts),
]


class NewUserDetails(Schema):
    national_id: NationalId
    id_card_serial: IdCardSerial
    name: Name
    phone: Phone


class NewCompanyUser(NewUserDetails):
    role: Role
    permissions: PermissionGrants


class CompanyUserChange(Schema):
    """The user's whole new state. Without `id_card_serial` the stored one stays."""

    id_card_serial: IdCardSerial | None = None
    name: Name
    phone: Phone
    role: Role
    is_active: bool
    permissions: PermissionGrants


class CompanyUserCreateRequest(NewCompanyUser, OtpProof):
    pass


class CompanyUserUpdateRequest(CompanyUserChange, OtpProof):
    pass


class PermissionResponse(Schema):
    account_id: str
    can_initiate: bool
    can_approve: bool
    transaction_limit: Amount = Field(alias="perTxLimit")
    daily_limit: Amount | None


class CompanyUserResponse(Schema):
    id: str
    national_id: str
    name: str
    phone: str
    role: Role
    is_active: bool
    has_temporary_password: bool
    can_edit: bool
    permissions: list[PermissionResponse]
    created_at: datetime


class ActivityResponse(Schema):
    id: str
    action: str
    # None when bank staff or the system acted.
    actor_name: str | None
    amount: Amount | None = None
    currency: Currency | None = None
    counterparty: str | None = None
    created_at: datetime
