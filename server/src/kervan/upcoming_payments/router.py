from fastapi import APIRouter

from kervan.auth.caller import SignedInCaller
from kervan.auth.policy import Capability
from kervan.upcoming_payments import service
from kervan.upcoming_payments.schemas import UpcomingPaymentsResponse

router = APIRouter(tags=["upcoming payments"])


@router.get("/upcoming-payments")
async def list_upcoming_payments(caller: SignedInCaller) -> UpcomingPaymentsResponse:
    """List the overdue items and those of the next 45 days, in date order and on one page."""
    return await caller.run_action(Capability.VIEW, service.list_upcoming_payments)
