from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, model_validator

from kervan.auth.models import Role
from kervan.auth.schemas import OtpProof
from kervan.common.audit import ActivityCategory
from kervan.common.database.paging import PageRequest
from kervan.common.identifiers import IdCardSerial, NationalId, Phone
from kervan.common.money import ZERO, Amount, Currency, NonNegativeAmount
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.companies.models import CompanyChangeKind, CompanyChangeStatus
from kervan.payment_controls.waiting_payments import WaitingPaymentKind

MAX_GRANT_COUNT = 200
MAX_TAKE_OVER_COUNT = 5000


class PermissionGrant(Schema):
    """A user's permission on one account. With neither flag, it allows only viewing.

    An `approvalLimit` of null means no limit. If it is omitted, an existing approver keeps the
    stored limit, and a new approver gets the granting admin's `perTxLimit`.
    """

    account_id: Id
    can_initiate: bool = False
    can_approve: bool = False
    transaction_limit: NonNegativeAmount = Field(ZERO, alias="perTxLimit")
    daily_limit: NonNegativeAmount | None = None
    approval_limit: NonNegativeAmount | None = None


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
    can_view_salaries: bool | None = None


class CompanyUserChange(Schema):
    """The user's complete new state. Omitting `idCardSerial` keeps the stored serial."""

    id_card_serial: IdCardSerial | None = None
    name: Name
    phone: Phone
    role: Role
    is_active: bool
    permissions: PermissionGrants
    # None keeps the stored value.
    can_view_salaries: bool | None = None
    # The version that the admin saw. The save is refused if the user has changed since.
    version: int | None = None
    # True if the admin attests that the user is a different person from their sponsor.
    confirms_identity: bool | None = None
    # The ids of the waiting payments to reassign to the admin. The others are stopped.
    take_over_ids: Annotated[list[Id], Field(max_length=MAX_TAKE_OVER_COUNT)] | None = None


class CompanyUserCreateRequest(NewCompanyUser, OtpProof):
    pass


class CompanyUserUpdateRequest(CompanyUserChange, OtpProof):
    pass


class UserPreviewRequest(Schema):
    """The form values that determine the effects of saving. `userId` is null for a new user."""

    user_id: Id | None = None
    phone: Phone | None = None
    role: Role
    is_active: bool
    permissions: PermissionGrants
    can_view_salaries: bool | None = None
    confirms_identity: bool | None = None


class WaitReason(StrEnum):
    HIGHER_LIMIT = "higher_limit"
    ADMIN_CHANGE = "admin_change"
    USER_HAS_MORE = "user_has_more"
    OWN_DAILY_LIMIT = "own_daily_limit"
    CONFIRMATION = "confirmation"
    SALARY_ACCESS = "salary_access"


class WaitingPaymentResponse(Schema):
    kind: WaitingPaymentKind
    subject_id: str
    account_id: str
    counterparty: str
    amount: Amount
    currency: Currency
    due_date: date | None
    can_take_over: bool


class UserPreviewResponse(Schema):
    # Empty if the change would apply at once.
    wait_reasons: list[WaitReason]
    # The admins who could approve the change. If empty, the bank decides it.
    approver_names: list[str]
    # True if the change would make the user unconfirmed, with the calling admin as sponsor.
    becomes_unconfirmed: bool
    # The payments that the change would stop.
    waiting_payments: list[WaitingPaymentResponse]


class ChangedField(StrEnum):
    NAME = "name"
    PHONE = "phone"
    ID_CARD_SERIAL = "id_card_serial"
    ROLE = "role"
    IS_ACTIVE = "is_active"
    IS_CONFIRMED = "is_confirmed"
    CAN_VIEW_SALARIES = "can_view_salaries"
    CAN_VIEW = "can_view"
    CAN_INITIATE = "can_initiate"
    TRANSACTION_LIMIT = "transaction_limit"
    DAILY_LIMIT = "daily_limit"
    CAN_APPROVE = "can_approve"
    APPROVAL_LIMIT = "approval_limit"
    DUAL_APPROVAL_THRESHOLD = "dual_approval_threshold"


class Difference(Schema):
    """One changed field.

    `before` and `after` hold text, a decimal string, `true`, `false` or `unlimited`.
    """

    field: ChangedField
    # Both are set for a field of one account.
    account_id: str | None = None
    currency: Currency | None = None
    # None if the field did not apply.
    before: str | None
    after: str


class ChangedUser(Schema):
    """The user whose identity the approver of a change confirms."""

    name: str
    national_id: str
    phone: str
    is_new: bool


class CompanyChangeResponse(Schema):
    id: str
    kind: CompanyChangeKind
    subject_id: str
    status: CompanyChangeStatus
    # Set when `kind` is `user`.
    user: ChangedUser | None
    differences: list[Difference]
    # None if bank staff made the change.
    requester_name: str | None
    # None if bank staff decided, or if nobody did.
    decider_name: str | None
    # The admins who can approve a pending change. If empty, the bank decides it.
    approver_names: list[str]
    can_decide: bool
    can_cancel: bool
    reject_reason: str | None
    created_at: datetime
    expires_at: datetime
    decided_at: datetime | None


class ChangeReference(Schema):
    """The payload of a change's StaffApproval."""

    change_id: str


class ChangeChallengeRequest(Schema):
    decision: Literal["approve", "reject"]


class ChangeDecisionRequest(ChangeChallengeRequest, OtpProof):
    reason: Description | None = None

    @model_validator(mode="after")
    def require_rejection_reason(self) -> Self:
        if self.decision == "reject" and not self.reason:
            raise ValueError("reason is required when decision=reject")
        return self


class PermissionResponse(Schema):
    account_id: str
    can_initiate: bool
    can_approve: bool
    transaction_limit: Amount = Field(alias="perTxLimit")
    daily_limit: Amount | None
    approval_limit: Amount | None


class CompanyUserResponse(Schema):
    id: str
    version: int
    national_id: str
    name: str
    phone: str
    role: Role
    is_active: bool
    has_temporary_password: bool
    can_edit: bool
    can_view_salaries: bool
    permissions: list[PermissionResponse]
    # `added_by_name` is None if bank staff added the user, and `phone_set_by_name` is None if they
    # set the phone.
    added_by_name: str | None
    phone_set_by_name: str | None
    is_confirmed: bool
    # The admins whose limits also apply to an unconfirmed user.
    sponsor_names: list[str]
    pending_change_id: str | None
    created_at: datetime


class SigningRuleChange(Schema):
    # None lets one approver release any amount.
    dual_approval_threshold: NonNegativeAmount | None


class SigningRuleUpdateRequest(SigningRuleChange, OtpProof):
    pass


class SigningRuleResponse(Schema):
    account_id: str
    dual_approval_threshold: Amount | None
    approver_count: int
    # The admins who could approve a looser rule. If empty, the bank decides it.
    approver_names: list[str]
    pending_change_id: str | None


FilterDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class ActivityFilter(Schema):
    """Both dates are inclusive, in Istanbul."""

    user_id: Id | None = None
    category: ActivityCategory | None = None
    start_date: FilterDate | None = Field(None, alias="from")
    end_date: FilterDate | None = Field(None, alias="to")


class ActivityListRequest(ActivityFilter, PageRequest):
    pass


class ActivityResponse(Schema):
    id: str
    action: str
    # None when bank staff or the system acted.
    actor_name: str | None
    amount: Amount | None = None
    currency: Currency | None = None
    counterparty: str | None = None
    # Both are set only for a change to a user or a signing rule.
    change_id: str | None = None
    differences: list[Difference]
    created_at: datetime
