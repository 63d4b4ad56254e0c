"""Simulates cash deposits and withdrawals at a branch."""

from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import select

from dev.callbacks import post_signed_callback
from dev.routes import DevAppServices
from dev.services import DevServices
from dev.simulator.panel import InternalClient, Panel, PanelRoute, redirect_to_panel
from kervan.accounts.service import PAYABLE_TYPES, find_account_by_iban
from kervan.auth.models import Customer
from kervan.branch_cash.models import BranchCashKind
from kervan.common.database.models import generate_id
from kervan.common.errors import NotFoundError
from kervan.common.identifiers import Iban
from kervan.common.money import METALS, PositiveAmount
from kervan.common.schemas import Schema
from kervan.ledger.models import Account

BRANCH_NAME = "Kadıköy Şubesi"

SELECT_CASH_ACCOUNTS = (
    select(Account.iban, Account.currency, Customer.name)
    .join(Customer)
    .where(Account.currency.not_in(METALS), Account.type.in_(PAYABLE_TYPES))
    .order_by(Account.id)
    .limit(30)
)

router = APIRouter(route_class=PanelRoute)


class CashForm(Schema):
    iban: Iban
    kind: BranchCashKind
    amount: PositiveAmount


def load_context(services: DevServices) -> dict[str, Any]:
    with services.engine.connect() as connection:
        return {"accounts": connection.execute(SELECT_CASH_ACCOUNTS).all()}


@router.post("/cash")
def send_branch_cash(
    form: Annotated[CashForm, Form()],
    request: Request,
    services: DevAppServices,
    client: InternalClient,
) -> Response:
    account = services.run_in_transaction_sync(find_account_by_iban, form.iban)
    if account is None:
        raise NotFoundError("Account", form.iban)
    payload = {
        **form.model_dump(mode="json"),
        "reference": generate_id(),
        "currency": account.currency,
        "branchName": BRANCH_NAME,
    }
    result = post_signed_callback(services, client, "/core/branch-cash", payload).json()
    if result["status"] == "accepted":
        return redirect_to_panel(request, f"The {form.kind} of {form.amount:,} was posted.")
    cause = result.get("reason") or result["detail"]
    return redirect_to_panel(request, f"Kervan refused the {form.kind}: {cause}", is_error=True)


PANEL = Panel("Branch cash", order=45, load_context=load_context)
