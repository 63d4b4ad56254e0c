"""Simulates other banks: incoming payments, returned payments and Kolay Adres registrations."""

from typing import Annotated, Any, Literal

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import select

from dev.callbacks import post_signed_callback
from dev.gateways.payments import REJECTED_IBAN_ENDING
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import InternalClient, Panel, PanelRoute, redirect_to_panel
from kervan.accounts.service import PAYABLE_TYPES
from kervan.auth.models import Customer
from kervan.common.crypto import generate_digits
from kervan.common.database.models import generate_id
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import Iban, build_iban
from kervan.common.money import Currency, PositiveAmount
from kervan.common.schemas import Description, Id, Name, Schema
from kervan.gateways.payments import EasyAddressEntry
from kervan.ledger.models import Account
from kervan.transfers.easy_address_format import EasyAddress
from kervan.transfers.models import Transfer, TransferStatus

OTHER_BANK_CODE = "00064"
LISTED_ROW_COUNT = 20

SELECT_ACCOUNTS = (
    select(Account.iban, Account.status, Customer.name)
    .join(Customer)
    .where(Account.currency == Currency.TRY, Account.type.in_(PAYABLE_TYPES))
    .order_by(Account.id)
    .limit(LISTED_ROW_COUNT)
)
SELECT_OUTGOING_PAYMENTS = (
    select(Transfer)
    .where(
        Transfer.to_account_id.is_(None),
        Transfer.status.in_([TransferStatus.SENT, TransferStatus.FAILED]),
    )
    .order_by(Transfer.id.desc())
    .limit(LISTED_ROW_COUNT)
)

router = APIRouter(route_class=PanelRoute)


class IncomingPaymentForm(Schema):
    to_iban: Iban
    from_name: Name
    amount: PositiveAmount
    type: Literal["eft", "fast"]
    description: Description = ""


class PaymentReturnForm(Schema):
    reference: Id
    reason: Description


class EasyAddressForm(Schema):
    address: EasyAddress
    holder_name: Name


def load_context(services: DevServices) -> dict[str, Any]:
    def load_rows(transaction: Transaction) -> dict[str, Any]:
        return {
            "accounts": transaction.execute(SELECT_ACCOUNTS).all(),
            "payments": transaction.fetch_all(SELECT_OUTGOING_PAYMENTS),
        }

    return {
        **services.run_in_transaction_sync(load_rows),
        "easy_addresses": list(filter(None, services.store.list_values("easy_addresses"))),
        "rejected_iban": build_iban(OTHER_BANK_CODE, f"1{REJECTED_IBAN_ENDING}"),
    }


@router.post("/incoming")
def send_incoming_payment(
    form: Annotated[IncomingPaymentForm, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
) -> Response:
    payload = {
        **form.model_dump(mode="json"),
        "reference": generate_id(),
        "fromIban": _generate_other_bank_iban(),
    }
    result = post_signed_callback(services, client, "/core/payments/incoming", payload).json()
    if result["status"] == "accepted":
        return redirect_to_panel(request, f"{form.amount:,} TRY was credited to {form.to_iban}.")
    cause = result.get("reason") or result["detail"]
    return redirect_to_panel(request, f"Kervan refused the payment: {cause}", is_error=True)


@router.post("/return")
def return_outgoing_payment(
    form: Annotated[PaymentReturnForm, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
) -> Response:
    response = post_signed_callback(services, client, "/core/payments/returns", form.model_dump())
    if response.is_error:
        return redirect_to_panel(request, response.json()["detail"], is_error=True)
    return redirect_to_panel(request, f"Payment {form.reference} was returned.")


@router.post("/easy-address")
def register_other_bank_address(
    form: Annotated[EasyAddressForm, Form()], request: Request, services: DevAppServices
) -> Response:
    entry = EasyAddressEntry(**dict(form), iban=_generate_other_bank_iban())
    if services.gateways.payments.register_easy_address(entry).status == "taken":
        return redirect_to_panel(request, f"{form.address} is already registered.", is_error=True)
    return redirect_to_panel(request, f"{form.address} now leads to {entry.iban}.")


def _generate_other_bank_iban() -> str:
    return build_iban(OTHER_BANK_CODE, f"{generate_digits(9)}1")


PANEL = Panel("Payments", order=10, load_context=load_context)
