"""Builds customers and companies for the seed, the /dev routes and the tests."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import delete
from stdnum.tr import tckimlik

from kervan.accounts.service import create_account
from kervan.auth.models import Customer, CustomerKind, Permission, Role, User
from kervan.auth.passwords import hash_password_sync
from kervan.auth.users import create_customer, hash_id_card_serial
from kervan.cards.issuing import create_debit_card
from kervan.cards.models import Card
from kervan.common.crypto import generate_digits
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.services import Services
from kervan.gateways.cards import IssuedCard
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, BankAccount, PostingKind, SubjectType

PASSWORD = "147258"
ID_CARD_SERIAL = "A12B34567"
CARD_LAST_SIX_DIGITS = "574821"
BIRTH_DATE = date(1990, 4, 23)
ADMIN_LIMIT = Decimal("1000000.00")
COMPANY_USER_NAMES = {
    Role.ADMIN: "Zeynep Arslan",
    Role.MAKER: "Can Öztürk",
    Role.APPROVER: "Murat Demir",
    Role.VIEWER: "Selin Kaya",
}

# Caches the hash of each password, because Argon2 would otherwise dominate a test run's time.
_password_hashes: dict[str, str] = {}


@dataclass(frozen=True, slots=True)
class Individual:
    customer: Customer
    user: User
    accounts: dict[Currency, Account]
    debit_card: Card

    @property
    def account(self) -> Account:
        return self.accounts[Currency.TRY]


@dataclass(frozen=True, slots=True)
class Company:
    customer: Customer
    users: dict[Role, User]
    accounts: dict[Currency, Account]

    @property
    def account(self) -> Account:
        return self.accounts[Currency.TRY]


def generate_national_id() -> str:
    first_digits = f"2{generate_digits(8)}"
    return f"{first_digits}{tckimlik.calc_check_digits(first_digits)}"


def generate_phone() -> str:
    return f"53{generate_digits(8)}"


def generate_issued_card(last_six_digits: str = CARD_LAST_SIX_DIGITS) -> IssuedCard:
    return IssuedCard(
        card_token=generate_id(), last_six_digits=last_six_digits, expiry_month=9, expiry_year=2035
    )


def deposit_cash(transaction: Transaction, account: Account, amount: Decimal) -> None:
    kind = PostingKind.CASH_DEPOSIT
    lines = [
        Line(account.id, amount, account.currency, kind),
        Line(BankAccount.CASH, -amount, account.currency, kind),
    ]
    post_journal_entry(transaction, SubjectType.BRANCH_DEPOSIT, generate_id(), lines)


def create_individual(
    services: Services, balance: Decimal, name: str = "Elif Yıldız"
) -> Individual:
    """Creates a customer with a funded TRY account, empty USD and XAU accounts and a debit card."""

    def insert_rows(transaction: Transaction) -> Individual:
        national_id = generate_national_id()
        customer = create_customer(transaction, CustomerKind.INDIVIDUAL, name, national_id)
        user = _insert_user(transaction, customer, name, national_id, None)
        currencies = (Currency.TRY, Currency.USD, Currency.XAU)
        accounts = {item: create_account(transaction, customer.id, item) for item in currencies}
        deposit_cash(transaction, accounts[Currency.TRY], balance)
        card = create_debit_card(transaction, accounts[Currency.TRY], name, generate_issued_card())
        return Individual(customer, user, accounts, card)

    return services.run_in_transaction_sync(insert_rows)


def create_company(
    services: Services, balance: Decimal, maker_limit: Decimal, name: str = "Anadolu Tekstil A.Ş."
) -> Company:
    """Creates a company with one user per role and TRY, USD and EUR accounts. TRY has `balance`."""

    def insert_rows(transaction: Transaction) -> Company:
        customer = create_customer(transaction, CustomerKind.CORPORATE, name)
        currencies = (Currency.TRY, Currency.USD, Currency.EUR)
        accounts = {item: create_account(transaction, customer.id, item) for item in currencies}
        deposit_cash(transaction, accounts[Currency.TRY], balance)
        users = {
            role: _insert_user(transaction, customer, user_name, generate_national_id(), role)
            for role, user_name in COMPANY_USER_NAMES.items()
        }
        for account in accounts.values():
            grant_role_permissions(transaction, users, account, maker_limit)
        return Company(customer, users, accounts)

    return services.run_in_transaction_sync(insert_rows)


def grant_role_permissions(
    transaction: Transaction, users: dict[Role, User], account: Account, maker_limit: Decimal
) -> None:
    limits = {Role.ADMIN: ADMIN_LIMIT, Role.MAKER: maker_limit}
    transaction.execute(delete(Permission).where(Permission.account_id == account.id))
    transaction.insert_records(
        [
            Permission(
                user_id=user.id,
                account_id=account.id,
                can_initiate=role in limits,
                can_approve=role in (Role.ADMIN, Role.APPROVER),
                transaction_limit=limits.get(role, Decimal(0)),
            )
            for role, user in users.items()
        ]
    )


def _insert_user(
    transaction: Transaction, customer: Customer, name: str, national_id: str, role: Role | None
) -> User:
    if PASSWORD not in _password_hashes:
        _password_hashes[PASSWORD] = hash_password_sync(transaction.settings, PASSWORD)
    return transaction.insert_record(
        User(
            customer_id=customer.id,
            national_id=national_id,
            name=name,
            phone=generate_phone(),
            role=role,
            birth_date=BIRTH_DATE,
            id_card_serial_hash=hash_id_card_serial(transaction.settings, ID_CARD_SERIAL),
            password_hash=_password_hashes[PASSWORD],
            created_at=transaction.now,
        )
    )
