"""Creates a company with its first admin, or adds an admin to an existing company."""

from decimal import Decimal
from typing import Self

from pydantic import BaseModel

from kervan.accounts.service import create_account, list_open_accounts
from kervan.auth.models import Customer, CustomerKind, Role, User
from kervan.auth.passwords import TemporaryPassword, issue_temporary_password
from kervan.auth.users import create_customer, hash_id_card_serial
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import ZERO, Currency, localize_money
from kervan.common.schemas import Name
from kervan.common.settings import Settings
from kervan.common.text import LocalizedText
from kervan.companies.schemas import NewUserDetails, PermissionGrant
from kervan.companies.states import build_unapplied_state, load_user_state
from kervan.companies.users import list_company_users, replace_permissions
from kervan.profiles.schemas import ContactDetails
from kervan.staff.approvals.kinds import (
    ApprovalKind,
    Decision,
    DetailRows,
    prepare_temporary_password,
    set_approval_customer,
)
from kervan.staff.audit import record_decision
from kervan.staff.customers import get_customer
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import ReasonForm, TypedAmount
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.support import labels
from kervan.staff.support.company_users import apply_bank_change
from kervan.staff.support.contact_details import (
    TaxNumber,
    require_unused_tax_number,
)
from kervan.staff.templating import format_phone
from kervan.staff_approvals.models import StaffApproval

USER_EXISTS = LocalizedText(
    "Şirkette bu kimlik numarasına veya telefona sahip bir kullanıcı var.",
    "The company already has a user with this national ID or phone.",
)


class AdminDetails(NewUserDetails):
    transaction_limit: TypedAmount


class AdminForm(AdminDetails, ReasonForm):
    pass


class CompanyForm(AdminDetails, ContactDetails):
    company_name: Name
    tax_number: TaxNumber
    has_usd_account: bool = False
    has_eur_account: bool = False
    has_xau_account: bool = False
    has_xag_account: bool = False

    def list_currencies(self) -> list[Currency]:
        choices = {
            Currency.TRY: True,
            Currency.USD: self.has_usd_account,
            Currency.EUR: self.has_eur_account,
            Currency.XAU: self.has_xau_account,
            Currency.XAG: self.has_xag_account,
        }
        return [currency for currency, is_chosen in choices.items() if is_chosen]


class NewAdmin(BaseModel):
    national_id: str
    name: str
    phone: str
    id_card_serial_hash: str
    # The limit on each TRY account. Accounts in other currencies start with a limit of zero.
    transaction_limit: Decimal

    @classmethod
    def from_form(cls, settings: Settings, form: AdminDetails) -> Self:
        serial_hash = hash_id_card_serial(settings, form.id_card_serial)
        return cls.model_validate(dict(form, id_card_serial_hash=serial_hash))


class NewCompany(BaseModel):
    company_name: str
    tax_number: str
    address: str
    email: str | None
    currencies: list[Currency]
    admin: NewAdmin


def request_company(
    transaction: Transaction, staff_user: StaffUser, form: CompanyForm
) -> StaffApproval:
    require_unused_tax_number(transaction, form.tax_number)
    admin = NewAdmin.from_form(transaction.settings, form)
    payload = NewCompany.model_validate(dict(form, currencies=form.list_currencies(), admin=admin))
    return NEW_COMPANY.request_approval(
        transaction, staff_user, payload, subject_id=form.tax_number, customer_id=None
    )


def request_admin(
    transaction: Transaction, staff_user: StaffUser, company_id: str, form: AdminForm
) -> StaffApproval:
    admin = NewAdmin.from_form(transaction.settings, form)
    _require_new_user(transaction, get_company(transaction, company_id), admin)
    return NEW_ADMIN.request_approval(
        transaction,
        staff_user,
        admin,
        subject_id=f"{company_id}/{admin.national_id}",
        customer_id=company_id,
        reason=form.reason,
    )


def get_company(transaction: Transaction, company_id: str) -> Customer:
    company = get_customer(transaction, company_id, lock=True)
    if company.kind is not CustomerKind.CORPORATE:
        raise NotFoundError("Company", company_id)
    return company


def _list_admin_rows(transaction: Transaction, admin: NewAdmin) -> DetailRows:
    return [
        (LocalizedText("Yönetici", "Admin"), admin.name),
        (labels.NATIONAL_ID, admin.national_id),
        (labels.PHONE, format_phone(admin.phone)),
        (labels.TRANSACTION_LIMIT, localize_money(admin.transaction_limit, Currency.TRY)),
    ]


def _list_company_rows(transaction: Transaction, payload: NewCompany) -> DetailRows:
    return [
        (LocalizedText("Unvan", "Company name"), payload.company_name),
        (LocalizedText("Vergi no", "Tax number"), payload.tax_number),
        (labels.ADDRESS, payload.address),
        (labels.EMAIL, payload.email or labels.NO_VALUE),
        (LocalizedText("Hesaplar", "Accounts"), ", ".join(payload.currencies)),
        *_list_admin_rows(transaction, payload.admin),
    ]


def _create_company(transaction: Transaction, decision: Decision[NewCompany]) -> None:
    payload = decision.payload
    require_unused_tax_number(transaction, payload.tax_number)
    company = create_customer(transaction, CustomerKind.CORPORATE, payload.company_name)
    transaction.update_record(
        Customer,
        company,
        tax_number=payload.tax_number,
        address=payload.address,
        email=payload.email,
    )
    for currency in payload.currencies:
        create_account(transaction, company.id, currency)
    admin = _insert_admin(transaction, company, payload.admin, decision.prepared)
    decision = set_approval_customer(transaction, decision, company.id)
    record_decision(transaction, decision, "company.created", company.id, counterparty=admin.name)


def _add_admin(transaction: Transaction, decision: Decision[NewAdmin]) -> None:
    company = get_company(transaction, str(decision.approval.customer_id))
    _require_new_user(transaction, company, decision.payload)
    admin = _insert_admin(transaction, company, decision.payload, decision.prepared)
    old = build_unapplied_state(admin.name, admin.phone)
    apply_bank_change(transaction, admin, old, load_user_state(transaction, admin))


def _insert_admin(
    transaction: Transaction, company: Customer, details: NewAdmin, temporary: TemporaryPassword
) -> User:
    admin = transaction.insert_record(
        User(
            **details.model_dump(exclude={"transaction_limit"}),
            customer_id=company.id,
            role=Role.ADMIN,
            created_at=transaction.now,
        )
    )
    grants = [
        PermissionGrant(
            account_id=account.id,
            can_initiate=True,
            can_approve=True,
            transaction_limit=details.transaction_limit
            if account.currency is Currency.TRY
            else ZERO,
        )
        for account in list_open_accounts(transaction, company.id)
    ]
    replace_permissions(transaction, admin, {grant.account_id for grant in grants}, grants)
    issue_temporary_password(transaction, admin, company.customer_number, temporary)
    return admin


def _require_new_user(transaction: Transaction, company: Customer, admin: NewAdmin) -> None:
    for user in list_company_users(transaction, company.id):
        if user.national_id == admin.national_id or (user.is_active and user.phone == admin.phone):
            raise ActionConflictError(
                f"user_id={user.id} has this national_id or phone", USER_EXISTS
            )


NEW_COMPANY = ApprovalKind(
    name="new_company",
    title=LocalizedText("Yeni şirket", "New company"),
    role=StaffRole.ONBOARDING,
    payload_type=NewCompany,
    list_rows=_list_company_rows,
    prepare=prepare_temporary_password,
    apply=_create_company,
)
NEW_ADMIN = ApprovalKind(
    name="new_admin",
    title=LocalizedText("Yeni şirket yöneticisi", "New company admin"),
    role=StaffRole.ONBOARDING,
    payload_type=NewAdmin,
    list_rows=_list_admin_rows,
    prepare=prepare_temporary_password,
    apply=_add_admin,
)
