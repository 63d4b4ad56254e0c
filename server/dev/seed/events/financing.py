from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from sqlalchemy import select

from dev import financing_factories as factories
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.financing.schemas import FinancingApplicationRequest
from kervan.ledger.models import Account
from kervan.loans.models import FinancingProduct, Loan
from kervan.loans.schemas import RepaymentOrWithdrawalRequest

COMPANY_INCOME = Decimal(450_000)
MACHINERY = factories.build_request(Decimal(600_000), 24, monthly_income=COMPANY_INCOME)
VAN = factories.build_request(
    Decimal(850_000),
    36,
    FinancingProduct.VEHICLE,
    "Trakya Otomotiv Ltd. Şti.",
    build_iban("00206", "5520914467"),
    COMPANY_INCOME,
)
APPLIANCES = factories.build_request(
    Decimal(60_000),
    12,
    FinancingProduct.GENERAL_GOODS,
    "Yılmaz Beyaz Eşya",
    build_iban("00209", "3307718254"),
)
# This loan is fully repaid within the seeded period, so it has a closure letter.
BICYCLE = factories.build_request(
    Decimal(4_500),
    3,
    FinancingProduct.GENERAL_GOODS,
    "Pedal Bisiklet",
    build_iban("00205", "4409172653"),
)
CAR = factories.build_request(
    Decimal(320_000),
    36,
    FinancingProduct.VEHICLE,
    "Boğaz Otomotiv A.Ş.",
    build_iban("00210", "7740265193"),
)
FURNITURE = factories.build_request(
    Decimal(45_000),
    9,
    FinancingProduct.GENERAL_GOODS,
    "İnegöl Mobilya",
    build_iban("00203", "6618403972"),
    Decimal(38_000),
)


def repay_next_installment(
    transaction: Transaction, user: User, account: Account, seller_name: str
) -> None:
    loan_id = transaction.execute(
        select(Loan.id).where(Loan.customer_id == user.customer_id, Loan.seller_name == seller_name)
    ).scalar_one()
    request = RepaymentOrWithdrawalRequest(loan_id=loan_id, account_id=account.id)
    factories.repay_loan(transaction, user.id, request)


def list_loan_events(
    context: SeedContext,
    user: User,
    account: Account,
    request: FinancingApplicationRequest,
    age: relativedelta,
    has_collection: bool,
) -> Iterator[SeedEvent]:
    """Yields events that open a loan `age` before `end_time` and pay each installment when due."""
    opened_at = context.end_time - age
    yield context.create_event(opened_at, factories.create_loan, user.id, request, has_collection)
    for number in range(1, request.term_months + 1):
        paid_at = opened_at + relativedelta(months=number)
        yield context.create_event(
            paid_at, repay_next_installment, user, account, request.seller_name
        )


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    individual, company = context.individual, context.company
    admin, maker = company.users[Role.ADMIN], company.users[Role.MAKER]
    loans = [
        (admin, company.account, MACHINERY, relativedelta(months=6, days=24), True),
        (admin, company.account, VAN, relativedelta(months=3, days=12), True),
        (individual.user, individual.account, BICYCLE, relativedelta(months=4, days=25), True),
        # This loan's automatic collection is unset, so the app offers to enable it.
        (individual.user, individual.account, APPLIANCES, relativedelta(months=4, days=18), False),
    ]
    for user, account, request, age, has_collection in loans:
        yield from list_loan_events(context, user, account, request, age, has_collection)

    # Leaves an offer to accept, a repayment to approve and an application for staff to review.
    yesterday = context.end_time - timedelta(days=1)
    yield context.create_event(yesterday, factories.create_offer, individual.user.id, CAR)
    yield context.create_event(
        yesterday, repay_next_installment, maker, company.account, MACHINERY.seller_name
    )
    yield context.create_event(
        yesterday, factories.create_application, context.relative.user.id, FURNITURE
    )
