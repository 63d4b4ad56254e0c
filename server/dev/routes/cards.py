"""Creates credit cards for tests, and lists the sample QR payloads for the preview's scanner."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from dev.factories import generate_issued_card
from dev.merchants import MERCHANTS, build_authorization
from dev.qr_codes import list_sample_codes
from dev.routes import DevAppServices
from dev.time_skips import close_periods_on_time
from kervan.auth.models import Customer
from kervan.cards.authorizations import authorize_purchase
from kervan.cards.issuing import create_credit_card
from kervan.cards.messages import CardAuthorizationRequest
from kervan.cards.models import Card
from kervan.cards.periods import MAX_CUT_OFF_DAY
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id, Name, Schema
from kervan.gateways.cards import IssuedCard

# Each tuple is (merchant, amount, installment_count). The first statement totals 10,000.00.
STATEMENT_PURCHASES = [
    ("market", "1840.50", 1),
    ("electronics", "9000.00", 3),
    ("hotel_abroad", "4260.00", 1),
    ("restaurant", "899.50", 1),
]

router = APIRouter()


class CreditCardRequest(Schema):
    customer_no: Id
    limit: PositiveAmount = Decimal(50_000)
    # If set, STATEMENT_PURCHASES are billed on a statement whose cut-off was this many days ago.
    statement_age_days: int | None = Field(None, ge=2, le=27)
    address: Name | None = None


class CreditCardResponse(Schema):
    card_token: str


@router.post("/credit-cards")
def issue_credit_card(body: CreditCardRequest, services: DevAppServices) -> CreditCardResponse:
    def insert_card(transaction: Transaction) -> CreditCardResponse:
        statement = select(Customer).where(Customer.customer_number == body.customer_no)
        customer = transaction.fetch_one(statement)
        if customer is None:
            raise NotFoundError("Customer", body.customer_no)
        if body.address is not None:
            transaction.update_record(Customer, customer, address=body.address)
        if body.statement_age_days is None:
            issued = generate_issued_card("119034")
            card = create_credit_card(transaction, customer.id, body.limit, customer.name, issued)
        else:
            card = _create_billed_card(transaction, customer, body.limit, body.statement_age_days)
        return CreditCardResponse.model_validate(card)

    return services.run_in_transaction_sync(insert_card)


@router.get("/issued-cards/{order_id}")
def get_issued_card(order_id: Id, services: DevAppServices) -> IssuedCard:
    """Returns the card issued for `order_id`, whose last six digits activate it."""
    card = services.store.find_value("cards", order_id)
    if card is None:
        raise NotFoundError("IssuedCard", order_id)
    return IssuedCard.model_validate(card)


@router.get("/qr-codes")
def list_qr_codes(services: DevAppServices) -> dict[str, str]:
    return list_sample_codes(services.store)


def _create_billed_card(
    transaction: Transaction, customer: Customer, limit: Decimal, statement_age_days: int
) -> Card:
    cut_off_time = transaction.now - timedelta(days=statement_age_days)
    past = replace(transaction, now=cut_off_time - timedelta(days=12))
    card = create_credit_card(
        past, customer.id, limit, customer.name, generate_issued_card("119034")
    )
    cut_off_date = get_local_date(cut_off_time)
    past.update_record(
        Card,
        card,
        is_abroad_enabled=True,
        cut_off_day=min(cut_off_date.day, MAX_CUT_OFF_DAY),
        next_cut_off_date=cut_off_date,
    )
    for merchant, amount, installment_count in STATEMENT_PURCHASES:
        past.now += timedelta(days=2)
        payload = build_authorization(
            card.card_token, MERCHANTS[merchant], Decimal(amount), installment_count
        )
        authorize_purchase(past, CardAuthorizationRequest.model_validate(payload))
    close_periods_on_time(transaction, card.id, transaction.now)
    return card
