"""Lets a test issue a bill at the biller stand-in."""

from datetime import date

from fastapi import APIRouter

from dev import bill_factories
from dev.routes import DevAppServices
from kervan.bills.schemas import SubscriberRequest
from kervan.common.money import PositiveAmount

router = APIRouter()


class DevBillRequest(SubscriberRequest):
    amount: PositiveAmount
    due_date: date


@router.post("/bills", status_code=204)
def issue_bill(body: DevBillRequest, services: DevAppServices) -> None:
    bill_factories.issue_bill(
        services, body.biller_id, body.subscriber_number, body.amount, body.due_date
    )
