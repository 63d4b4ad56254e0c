from datetime import date, timedelta

from kervan.auth.actor import Actor
from kervan.auth.policy import list_account_access
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.ledger.models import AccountStatus, AccountType
from kervan.upcoming_payments.projection import project_account, project_payments
from kervan.upcoming_payments.schemas import AccountProjection, UpcomingPaymentsResponse
from kervan.upcoming_payments.sources import SOURCES

LISTED_PERIOD = timedelta(days=45)


def list_upcoming_payments(transaction: Transaction, actor: Actor) -> UpcomingPaymentsResponse:
    return project_upcoming_payments(
        transaction, actor, get_local_date(transaction.now) + LISTED_PERIOD
    )


def project_upcoming_payments(
    transaction: Transaction, actor: Actor, end_date: date
) -> UpcomingPaymentsResponse:
    today = get_local_date(transaction.now)
    accounts = [
        access.account
        for access in list_account_access(transaction, actor, with_credit_cards=True)
        if access.account.status is AccountStatus.OPEN
    ]
    payments = [payment for source in SOURCES for payment in source(transaction, actor, end_date)]
    items = project_payments(payments, accounts, today)
    paying_ids = {item.account_id for item in items}
    projections = [
        project_account(account, items, today, end_date)
        for account in accounts
        if account.id in paying_ids and account.type is not AccountType.CREDIT_CARD
    ]
    return UpcomingPaymentsResponse(
        items=items, accounts=sorted(projections, key=_get_shortfall_date)
    )


def _get_shortfall_date(projection: AccountProjection) -> date:
    return projection.first_shortfall.day if projection.first_shortfall else date.max
