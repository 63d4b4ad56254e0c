"""Gives a test a credit card, and the browser's scanner the simulator's codes."""

from decimal import Decimal

from fastapi import APIRouter
from sqlalchemy import select

from dev.factories import generate_issued_card
from dev.qr_codes import list_sample_codes
from dev.routes import DevAppServices
from kervan.auth.models import Customer
from kervan.cards.issuing import create_credit_card
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Id, Schema

router = APIRouter()


class CreditCardRequest(Schema):
    customer_no: Id
    limit: PositiveAmount = Decimal(50_000)


class CreditCardResponse(Schema):
    card_token: str


@router.post("/credit-cards")
def issue_credit_card(body: CreditCardRequest, services: DevAppServices) -> CreditCardResponse:
    def insert_card(transaction: Transaction) -> CreditCardResponse:
        statement = select(Customer).where(Customer.customer_number == body.customer_no)
        customer = transaction.fetch_one(statement)
        if customer is None:
            raise NotFoundError("Customer", body.customer_no)
        issued = generate_issued_card("119034")
        card = create_credit_card(transaction, customer.id, body.limit, customer.name, issued)
        return CreditCardResponse.model_validate(card)

    return services.run_in_transaction_sync(insert_card)


@router.get("/qr-codes")
def list_qr_codes(services: DevAppServices) -> dict[str, str]:
    return list_sample_codes(services.store)
