"""Seeds an individual and a company account whose balances are below their scheduled transfers."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from dev import factories
from dev.seed.context import SeedContext, SeedEvent
from dev.seed.events.transfers import schedule_monthly_transfer
from kervan.accounts.service import create_account
from kervan.auth.models import Role, User
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.common.money import Currency
from kervan.ledger.models import Account
from kervan.transfers.models import TransferPurpose
from kervan.transfers.schemas import TransferDraftRequest

TIME_TO_SHORTFALL = timedelta(days=4)
SCHOOL_IBAN = build_iban("00010", "7730114562")
WAREHOUSE_IBAN = build_iban("00015", "3309871240")


def open_named_account(transaction: Transaction, user: User, name: str, balance: int) -> Account:
    account = create_account(transaction, user.customer_id, Currency.TRY)
    factories.deposit_cash(transaction, account, Decimal(balance))
    return transaction.update_record(Account, account, name=name)


def schedule_payment(transaction: Transaction, user: User, request: TransferDraftRequest) -> None:
    due_date = get_local_date(transaction.now) + TIME_TO_SHORTFALL
    schedule_monthly_transfer(transaction, user, request, due_date.day)


def add_school_fees(transaction: Transaction, context: SeedContext) -> None:
    user = context.individual.user
    request = TransferDraftRequest(
        from_account_id=open_named_account(transaction, user, "Okul giderleri", 9_250).id,
        to_iban=SCHOOL_IBAN,
        to_name="Ufuk Eğitim Kurumları",
        amount=Decimal(14_500),
        purpose=TransferPurpose.EDUCATION,
        description="Okul taksiti",
    )
    schedule_payment(transaction, user, request)


def add_warehouse_rent(transaction: Transaction, context: SeedContext) -> None:
    admin = context.company.users[Role.ADMIN]
    account = open_named_account(transaction, admin, "Kira ödemeleri", 41_000)
    factories.grant_role_permissions(transaction, context.company.users, account, Decimal(10_000))
    request = TransferDraftRequest(
        from_account_id=account.id,
        to_iban=WAREHOUSE_IBAN,
        to_name="Uludağ Lojistik A.Ş.",
        amount=Decimal(68_000),
        description="Depo kirası",
    )
    schedule_payment(transaction, admin, request)


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    yield context.create_event(context.end_time, add_school_fees, context)
    yield context.create_event(context.end_time, add_warehouse_rent, context)
