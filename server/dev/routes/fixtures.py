"""Creates customers and companies for tests, lists sent SMS messages and advances the clock."""

from datetime import datetime
from decimal import Decimal

from fastapi import APIRouter
from pydantic import Field

from dev import factories
from dev.gateways.sms import SentSms, list_sent_sms
from dev.routes import DevAppServices
from dev.time_skips import skip_time
from kervan.auth.models import Role, User
from kervan.common.identifiers import Phone
from kervan.common.money import NonNegativeAmount
from kervan.common.schemas import Name, Page, Schema

router = APIRouter()


class CustomerRequest(Schema):
    balance: NonNegativeAmount = Decimal(0)
    name: Name = "Elif Yıldız"


class CompanyRequest(Schema):
    balance: NonNegativeAmount = Decimal(0)
    maker_limit: NonNegativeAmount = Decimal(0)


class ClockRequest(Schema):
    advance_seconds: int = Field(ge=0)


class Credentials(Schema):
    national_id: str
    password: str = factories.PASSWORD
    phone: str
    id_card_serial: str = factories.ID_CARD_SERIAL


class CustomerResponse(Credentials):
    customer_number: str = Field(alias="customerNo")
    iban: str
    card_last_six_digits: str = factories.CARD_LAST_SIX_DIGITS


class CompanyResponse(Schema):
    company_number: str = Field(alias="companyNo")
    iban: str
    users: dict[Role, Credentials]


class ClockResponse(Schema):
    now: datetime


@router.post("/customers")
def create_customer(body: CustomerRequest, services: DevAppServices) -> CustomerResponse:
    individual = factories.create_individual(services, body.balance, body.name)
    return CustomerResponse(
        customer_number=individual.customer.customer_number,
        national_id=individual.user.national_id,
        phone=individual.user.phone,
        iban=individual.account.iban,
    )


@router.post("/companies")
def create_company(body: CompanyRequest, services: DevAppServices) -> CompanyResponse:
    company = factories.create_company(services, body.balance, body.maker_limit)
    return CompanyResponse(
        company_number=company.customer.customer_number,
        iban=company.account.iban,
        users={role: _get_credentials(user) for role, user in company.users.items()},
    )


@router.get("/sms")
def list_sms(services: DevAppServices, phone: Phone | None = None) -> Page[SentSms]:
    return Page[SentSms](items=list_sent_sms(services.store, phone))


@router.post("/clock")
def advance_clock(body: ClockRequest, services: DevAppServices) -> ClockResponse:
    skip_time(services, body.advance_seconds)
    return ClockResponse(now=services.clock.get_time())


def _get_credentials(user: User) -> Credentials:
    return Credentials(national_id=user.national_id, phone=user.phone)
