"""Creates customers with account history, for tests of statements and participation accounts."""

from datetime import timedelta
from decimal import Decimal
from itertools import cycle

from fastapi import APIRouter
from pydantic import Field

from dev import factories
from dev.clocks import FrozenClock
from dev.routes import DevAppServices
from dev.routes.fixtures import Credentials
from dev.seed.events.participation import open_deposit
from dev.services import DevServices
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.schemas import Name, Schema
from kervan.ledger.holds import place_hold
from kervan.ledger.journal import Line, post_journal_entry
from kervan.ledger.models import Account, BankAccount, PostingKind, SubjectType
from kervan.participation.maturity import settle_matured_term
from kervan.participation.rules import ParticipationTermMonths

router = APIRouter()

ACCOUNT_AGE = timedelta(days=79)
# Shorter than any month, so that the app's default date filter includes every statement line.
STATEMENT_AGE = timedelta(days=27)
PAYMENTS = [
    ("-386.50", PostingKind.QR_PAYMENT, "Çınar Market", ""),
    ("-2400.00", PostingKind.FAST, "Mehmet Işık", "İstanbul aidatı"),
    ("9425.00", PostingKind.EFT, "Marmara Yazılım A.Ş.", "<b>A&B</b><!--"),
    ("-70.00", PostingKind.HAVALE, "Ayşe Yıldız", "=1+1"),
    ("-1184.90", PostingKind.CARD_PURCHASE, "Iğdır Kuruyemiş", ""),
    ("-4000.00", PostingKind.CASH_WITHDRAWAL, "Kadıköy Çarşı ATM", ""),
]


class SaverRequest(Schema):
    line_count: int = Field(24, ge=1, le=1000)
    name: Name = "Elif Yıldız"


class SaverResponse(Credentials):
    account_id: str
    participation_account_id: str | None


@router.post("/savers")
def create_saver(body: SaverRequest, services: DevAppServices) -> SaverResponse:
    """Creates a customer with statement lines, a hold, gold and a deposit that matured twice."""
    now = services.clock.get_time()
    clock = FrozenClock(now - ACCOUNT_AGE)
    past_services = DevServices(services.engine.url, services.store, clock)
    run = past_services.run_in_transaction_sync
    saver = factories.create_individual(past_services, Decimal(286_000), body.name)
    run(factories.deposit_cash, saver.accounts[Currency.XAU], Decimal("32.50"))
    term_months = ParticipationTermMonths.ONE
    deposit = run(open_deposit, saver.user, saver.account, Decimal(250_000), term_months)
    for _ in range(2):
        clock.advance_time(days=31)
        run(settle_matured_term, deposit.id)

    clock.time = now - STATEMENT_AGE
    for _, payment in zip(range(body.line_count), cycle(PAYMENTS), strict=False):
        clock.time += STATEMENT_AGE / body.line_count
        run(_post_payment, saver.account, *payment)
    hold_amount = Decimal(1250)
    run(
        place_hold, SubjectType.QR_SESSION, generate_id(), saver.account.id, hold_amount, "Moda ATM"
    )
    past_services.engine.dispose()
    return SaverResponse(
        national_id=saver.user.national_id,
        phone=saver.user.phone,
        account_id=saver.account.id,
        participation_account_id=deposit.account_id,
    )


def _post_payment(
    transaction: Transaction,
    account: Account,
    amount: str,
    kind: PostingKind,
    counterparty: str,
    description: str,
) -> None:
    lines = [
        Line(account.id, Decimal(amount), account.currency, kind, counterparty, description),
        Line(BankAccount.CLEARING, -Decimal(amount), account.currency, kind),
    ]
    post_journal_entry(transaction, SubjectType.BRANCH_DEPOSIT, generate_id(), lines)
