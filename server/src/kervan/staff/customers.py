"""What staff do to customers: companies, their admins' permissions, and credit cards."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import or_, select

from kervan.accounts.service import create_account
from kervan.auth.models import Customer, Permission, Role, User
from kervan.auth.passwords import TemporaryPassword
from kervan.cards.issuing import create_credit_card
from kervan.cards.models import Card
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency
from kervan.common.schemas import Id, Name, Schema
from kervan.companies import users as company_users
from kervan.companies.bank_changes import set_user_permissions
from kervan.companies.schemas import NewUserDetails, PermissionGrant
from kervan.financing.seller_payments import BANK_CUSTOMER_ID
from kervan.gateways.cards import IssuedCard
from kervan.ledger.models import Account
from kervan.staff.audit import record_staff_action
from kervan.staff.forms import TypedAmount, TypedPositiveAmount, consume_form_id
from kervan.staff.models import StaffUser
from kervan.waiting_payments import WAITING_PAYMENTS


class CompanyForm(NewUserDetails):
    form_id: Id
    company_name: Name
    transaction_limit: TypedAmount
    has_usd_account: bool = False
    has_eur_account: bool = False
    has_xau_account: bool = False
    has_xag_account: bool = False

    def list_extra_currencies(self) -> list[Currency]:
        choices = {
            Currency.USD: self.has_usd_account,
            Currency.EUR: self.has_eur_account,
            Currency.XAU: self.has_xau_account,
            Currency.XAG: self.has_xag_account,
        }
        return [currency for currency, is_chosen in choices.items() if is_chosen]


class PermissionForm(Schema):
    can_initiate: bool = False
    can_approve: bool = False
    transaction_limit: TypedAmount
    daily_limit: TypedAmount | None = None


class CreditCardForm(Schema):
    form_id: Id
    holder_name: Name
    limit: TypedPositiveAmount


@dataclass(frozen=True, slots=True)
class CustomerOverview:
    customer: Customer
    users: Sequence[User]
    accounts: Sequence[Account]
    # Each card with its credit limit, which is zero for a debit card.
    cards: list[tuple[Card, Decimal]]


@dataclass(frozen=True, slots=True)
class AdminOverview:
    admin: User
    company: Customer
    accounts: Sequence[Account]
    permissions_by_account_id: dict[str, Permission]


def list_customers(
    transaction: Transaction, search_text: str, page: PageRequest
) -> tuple[Sequence[Customer], str | None]:
    statement = select(Customer).where(Customer.id != BANK_CUSTOMER_ID)
    if number := "".join(search_text.split()):
        statement = statement.where(
            or_(Customer.customer_number == number, Customer.national_id == number)
        )
    return fetch_page(transaction, Customer, statement, page)


def get_customer(transaction: Transaction, customer_id: str) -> Customer:
    """The bank's own row, which owns its settlement account, is not a customer to staff."""
    if customer_id == BANK_CUSTOMER_ID:
        raise NotFoundError("Customer", customer_id)
    return transaction.get_record(Customer, customer_id)


def view_customer(
    transaction: Transaction, staff_user: StaffUser, customer_id: str
) -> CustomerOverview:
    customer = get_customer(transaction, customer_id)
    record_staff_action(transaction, staff_user, "staff.customer_viewed", customer_id)
    accounts = transaction.fetch_all(select(Account).where(Account.customer_id == customer_id))
    credit_limits = {account.id: account.credit_limit for account in accounts}
    cards = transaction.fetch_all(
        select(Card).where(Card.customer_id == customer_id).order_by(Card.id)
    )
    return CustomerOverview(
        customer=customer,
        users=transaction.fetch_all(
            select(User).where(User.customer_id == customer_id, User.is_active).order_by(User.id)
        ),
        accounts=company_users.list_company_accounts(transaction, customer_id),
        cards=[(card, credit_limits[card.account_id]) for card in cards],
    )


def create_company(
    transaction: Transaction, staff_user: StaffUser, form: CompanyForm, temporary: TemporaryPassword
) -> Customer:
    consume_form_id(transaction, form.form_id)
    company, admin = company_users.create_company(transaction, form.company_name, form, temporary)
    [lira_account] = company_users.list_company_accounts(transaction, company.id)
    grant = PermissionGrant(
        account_id=lira_account.id,
        can_initiate=True,
        can_approve=True,
        transaction_limit=form.transaction_limit,
    )
    company_users.replace_permissions(transaction, admin, {lira_account.id}, [grant])
    for currency in form.list_extra_currencies():
        create_account(transaction, company.id, currency)
    record_staff_action(
        transaction,
        staff_user,
        "company.created",
        company.id,
        customer_id=company.id,
        details={"counterparty": admin.name, "transaction_limit": str(form.transaction_limit)},
    )
    return company


def get_admin_overview(transaction: Transaction, user_id: str) -> AdminOverview:
    admin = transaction.get_record(User, user_id)
    if admin.role is not Role.ADMIN:
        raise NotFoundError("Admin", user_id)
    permissions = company_users.list_permissions(transaction, [user_id])
    return AdminOverview(
        admin=admin,
        company=transaction.get_record(Customer, admin.customer_id),
        accounts=company_users.list_company_accounts(transaction, admin.customer_id),
        permissions_by_account_id={item.account_id: item for item in permissions},
    )


def set_admin_permission(
    transaction: Transaction,
    staff_user: StaffUser,
    user_id: str,
    account_id: str,
    form: PermissionForm,
) -> None:
    """Change the permission on one account, and keep those on the others."""
    customer_id = transaction.get_record(User, user_id).customer_id
    transaction.get_record(Customer, customer_id, lock=True)
    overview = get_admin_overview(transaction, user_id)
    grants = [
        PermissionGrant.model_validate(overview.permissions_by_account_id[account.id])
        for account in overview.accounts
        if account.id != account_id and account.id in overview.permissions_by_account_id
    ]
    grants.append(PermissionGrant(account_id=account_id, **dict(form)))
    set_user_permissions(transaction, WAITING_PAYMENTS, user_id, grants)
    details = {name: str(value) for name, value in form}
    record_staff_action(
        transaction,
        staff_user,
        "company_user.permissions_set",
        user_id,
        customer_id=customer_id,
        details={"counterparty": overview.admin.name, "account_id": account_id, **details},
    )


def record_credit_card(
    transaction: Transaction,
    staff_user: StaffUser,
    customer_id: str,
    form: CreditCardForm,
    issued: IssuedCard,
) -> None:
    consume_form_id(transaction, form.form_id)
    card = create_credit_card(transaction, customer_id, form.limit, form.holder_name, issued)
    record_staff_action(
        transaction,
        staff_user,
        "card.issued",
        card.id,
        customer_id=customer_id,
        details={"amount": str(form.limit), "currency": Currency.TRY},
    )
