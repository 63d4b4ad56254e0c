"""Builds the responses for a customer's participation accounts."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import bindparam, select

from kervan.auth.actor import Actor
from kervan.auth.policy import get_account_access, list_account_access
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.schemas import Page
from kervan.participation import rules, schemas
from kervan.participation.estimates import estimate_profit_share
from kervan.participation.models import (
    Participation,
    ParticipationStatus,
    ParticipationTerm,
    ParticipationTermStatus,
)
from kervan.participation.pools import get_latest_unit_value, list_unit_values
from kervan.participation.rules import ParticipationTermMonths, Profit
from kervan.participation.terms import calculate_term_profit, get_latest_term, get_pool

SELECT_BY_ACCOUNT = select(Participation).where(Participation.account_id == bindparam("account_id"))
SELECT_MATURITIES = (
    select(Participation.account_id, ParticipationTerm.maturity_date)
    .join(ParticipationTerm)
    .where(
        Participation.account_id.in_(bindparam("account_ids", expanding=True)),
        ParticipationTerm.status == ParticipationTermStatus.ACTIVE,
    )
)


def get_account_participation(
    transaction: Transaction, actor: Actor, account_id: str, *, lock: bool = False
) -> Participation:
    get_account_access(transaction, actor, account_id)
    statement = SELECT_BY_ACCOUNT.with_for_update() if lock else SELECT_BY_ACCOUNT
    participation = transaction.fetch_one(statement, account_id=account_id)
    if participation is None:
        raise NotFoundError("Participation", account_id)
    return participation


def get_participation(
    transaction: Transaction, actor: Actor, participation_id: str
) -> schemas.ParticipationResponse:
    # The lock blocks until a concurrent opening or withdrawal commits, so a client that lost its
    # response reads the final status.
    participation = transaction.get_record(Participation, participation_id, lock=True)
    if participation.customer_id != actor.customer_id:
        raise NotFoundError("Participation", participation_id)
    get_account_access(
        transaction, actor, participation.account_id or participation.from_account_id
    )
    return build_participation_response(transaction, participation)


def build_participation_response(
    transaction: Transaction, participation: Participation
) -> schemas.ParticipationResponse:
    response = schemas.ParticipationResponse.model_validate(participation)
    if participation.status is ParticipationStatus.DRAFT:
        request = schemas.ProfitShareRequest(
            amount=participation.opening_amount,
            currency=participation.currency,
            term_months=ParticipationTermMonths(participation.term_months),
        )
        response.estimate = estimate_profit_share(transaction, request)
    return response


def list_maturities(transaction: Transaction, actor: Actor) -> Page[schemas.ParticipationMaturity]:
    account_ids = [access.account.id for access in list_account_access(transaction, actor)]
    return Page[schemas.ParticipationMaturity](
        items=[
            schemas.ParticipationMaturity(
                account_id=account_id,
                maturity_date=maturity_date,
                days_to_maturity=_count_days_until(transaction, maturity_date),
            )
            for account_id, maturity_date in transaction.execute(
                SELECT_MATURITIES, account_ids=account_ids
            )
        ]
    )


def get_participation_detail(
    transaction: Transaction, actor: Actor, account_id: str
) -> schemas.ParticipationDetailResponse:
    participation = get_account_participation(transaction, actor, account_id)
    pool = get_pool(participation)
    term = get_latest_term(transaction, participation)
    if term.status is ParticipationTermStatus.ACTIVE:
        day = min(get_local_date(transaction.now), term.maturity_date)
        latest = get_latest_unit_value(transaction, pool, day)
        profit = calculate_term_profit(term, latest.value)
        current_term = _build_term_response(term, latest.day, latest.value, profit)
    else:
        current_term = _build_ended_term_response(term)

    # The range covers at least the rate window, so that a new term's chart has more than one point.
    last_day = current_term.valuation_date
    window = timedelta(days=transaction.settings.pool_rate_window_days)
    values = list_unit_values(transaction, pool, min(term.start_date, last_day - window), last_day)
    return schemas.ParticipationDetailResponse(
        **dict(build_participation_response(transaction, participation)),
        days_to_maturity=_count_days_until(transaction, term.maturity_date),
        current_term=current_term,
        unit_values=[schemas.UnitValuePoint.model_validate(item) for item in values],
    )


def list_payouts(
    transaction: Transaction, actor: Actor, account_id: str, page: PageRequest
) -> Page[schemas.ParticipationTermResponse]:
    participation = get_account_participation(transaction, actor, account_id)
    statement = select(ParticipationTerm).where(
        ParticipationTerm.participation_id == participation.id,
        ParticipationTerm.status != ParticipationTermStatus.ACTIVE,
    )
    terms, next_cursor = fetch_page(
        transaction,
        ParticipationTerm,
        statement,
        page,
        "ix_participation_terms_participation_id_id",
    )
    return Page[schemas.ParticipationTermResponse](
        items=[_build_ended_term_response(term) for term in terms], next_cursor=next_cursor
    )


def _count_days_until(transaction: Transaction, day: date) -> int:
    return max((day - get_local_date(transaction.now)).days, 0)


def _build_ended_term_response(term: ParticipationTerm) -> schemas.ParticipationTermResponse:
    if term.closing_date is None or term.closing_unit_value is None:
        raise ValueError(f"term_id={term.id} has not ended")
    profit = Profit(term.gross_profit, term.withholding)
    return _build_term_response(term, term.closing_date, term.closing_unit_value, profit)


def _build_term_response(
    term: ParticipationTerm, valuation_date: date, unit_value: Decimal, profit: Profit
) -> schemas.ParticipationTermResponse:
    return schemas.ParticipationTermResponse(
        id=term.id,
        status=term.status,
        start_date=term.start_date,
        maturity_date=term.maturity_date,
        principal=term.principal,
        sharing_ratio=term.sharing_ratio,
        withholding_rate=term.withholding_rate,
        opening_unit_value=term.opening_unit_value,
        units=term.units,
        valuation_date=valuation_date,
        unit_value=unit_value,
        claim=rules.calculate_claim(term.units, unit_value),
        gross_profit=profit.gross,
        withholding=profit.withholding,
        net_profit=profit.net,
    )
