"""Creates loans and applications for tests, and decides applications without the staff console."""

from decimal import Decimal

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import or_, select

from dev import financing_factories as factories
from dev.routes import DevAppServices
from kervan.auth.models import Customer, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.identifiers import Iban
from kervan.common.money import PositiveAmount
from kervan.common.schemas import Name, Schema
from kervan.financing.models import FinancingApplication, FinancingStatus
from kervan.financing.schemas import FinancingApplicationRequest
from kervan.loans.models import FinancingProduct
from kervan.loans.schemas import MonthCount

router = APIRouter()


class DevCustomerReference(Schema):
    # Accepts an individual's customer number or a company number.
    customer_number: str = Field(alias="customerNo")


class DevFinancingRequest(DevCustomerReference):
    amount: PositiveAmount = Decimal(120_000)
    term_months: MonthCount = 12
    product: FinancingProduct = FinancingProduct.GENERAL_GOODS
    seller_name: Name = factories.SELLER_NAME
    seller_iban: Iban = factories.SELLER_IBAN

    def build_application(self) -> FinancingApplicationRequest:
        return factories.build_request(
            self.amount, self.term_months, self.product, self.seller_name, self.seller_iban
        )


class DevLoanRequest(DevFinancingRequest):
    has_collection: bool = True


class DevDecisionRequest(DevCustomerReference):
    reject_reason: Name | None = None


class DevRecordResponse(Schema):
    id: str


@router.post("/loans")
def create_loan(body: DevLoanRequest, services: DevAppServices) -> DevRecordResponse:
    user = services.run_in_transaction_sync(_get_signatory, body)
    request = body.build_application()
    loan = services.run_in_transaction_sync(
        factories.create_loan, user.id, request, body.has_collection
    )
    return DevRecordResponse(id=loan.id)


@router.post("/financing")
def create_application(body: DevFinancingRequest, services: DevAppServices) -> DevRecordResponse:
    user = services.run_in_transaction_sync(_get_signatory, body)
    request = body.build_application()
    application = services.run_in_transaction_sync(factories.create_application, user.id, request)
    return DevRecordResponse(id=application.id)


@router.post("/financing/decisions", status_code=204)
def decide_applications(body: DevDecisionRequest, services: DevAppServices) -> None:
    """Approves or rejects each of the customer's submitted applications."""
    user = services.run_in_transaction_sync(_get_signatory, body)
    statement = select(FinancingApplication).where(
        FinancingApplication.customer_id == user.customer_id,
        FinancingApplication.status == FinancingStatus.SUBMITTED,
    )
    for application in services.run_in_transaction_sync(Transaction.fetch_all, statement):
        services.run_in_transaction_sync(
            factories.decide_application, application.id, body.reject_reason
        )


def _get_signatory(transaction: Transaction, reference: DevCustomerReference) -> User:
    user = transaction.fetch_one(
        select(User)
        .join(Customer)
        .where(
            Customer.customer_number == reference.customer_number,
            or_(User.role.is_(None), User.role == Role.ADMIN),
        )
        .limit(1)
    )
    if user is None:
        raise NotFoundError("Customer", reference.customer_number)
    return user
