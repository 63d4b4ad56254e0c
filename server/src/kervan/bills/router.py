from typing import Annotated

from fastapi import APIRouter, Query

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.auth.schemas import ChallengeResponse
from kervan.bills import billers, drafts, history, instructions, subscriptions
from kervan.bills.schemas import (
    BillerListRequest,
    BillerResponse,
    BillInstructionRequest,
    BillInstructionSubmitRequest,
    BillPaymentDraftRequest,
    BillPaymentListRequest,
    BillPaymentResponse,
    BillPaymentSubmitRequest,
    BillSubscriptionResponse,
    NewSubscriptionRequest,
    SubscriberRequest,
    SubscriberResponse,
    SubscriptionNameRequest,
)
from kervan.common.schemas import Page, PathId

router = APIRouter(tags=["bills"])


@router.get("/billers")
async def list_billers(
    query: Annotated[BillerListRequest, Query()], caller: SignedInCaller
) -> Page[BillerResponse]:
    return await billers.list_billers(caller, query)


@router.post("/bills/lookup")
async def look_up_bills(body: SubscriberRequest, caller: SignedInCaller) -> SubscriberResponse:
    """Returns a subscriber's open bills. It is a POST so that the number is not in the URL."""
    biller = await billers.fetch_biller(caller, body.biller_id)
    subscriber = await billers.fetch_subscriber(caller, biller, body.subscriber_number)
    return await caller.run_action(Capability.PAY, subscriptions.record_lookup, subscriber)


@router.get("/bill-subscriptions")
async def list_bill_subscriptions(caller: SignedInCaller) -> Page[BillSubscriptionResponse]:
    return await caller.run_action(Capability.VIEW, subscriptions.list_subscriptions)


@router.post("/bill-subscriptions")
async def save_bill_subscription(
    body: NewSubscriptionRequest, caller: SignedInCaller
) -> BillSubscriptionResponse:
    biller = await billers.fetch_biller(caller, body.biller_id)
    subscriber = await billers.fetch_subscriber(caller, biller, body.subscriber_number)
    return await caller.run_action(
        Capability.PAY, subscriptions.save_subscription, subscriber, body.name
    )


@router.get("/bill-subscriptions/{id}")
async def get_bill_subscription(
    subscription_id: PathId, caller: SignedInCaller
) -> BillSubscriptionResponse:
    return await caller.run_action(Capability.VIEW, subscriptions.get_subscription, subscription_id)


@router.patch("/bill-subscriptions/{id}")
async def rename_bill_subscription(
    subscription_id: PathId, body: SubscriptionNameRequest, caller: SignedInCaller
) -> BillSubscriptionResponse:
    return await caller.run_action(
        Capability.PAY, subscriptions.rename_subscription, subscription_id, body.name
    )


@router.delete("/bill-subscriptions/{id}", status_code=204)
async def remove_bill_subscription(subscription_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.PAY, subscriptions.remove_subscription, subscription_id)


@router.post("/bill-subscriptions/{id}/automatic-payment/challenge")
async def send_bill_instruction_challenge(
    subscription_id: PathId, body: BillInstructionRequest, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(
        Capability.PAY, instructions.send_instruction_challenge, subscription_id, body
    )


@router.post("/bill-subscriptions/{id}/automatic-payment")
async def submit_bill_instruction(
    subscription_id: PathId,
    body: BillInstructionSubmitRequest,
    idempotency_key: IdempotencyKey,
    caller: SignedInCaller,
) -> BillSubscriptionResponse:
    return await caller.run_idempotent_action(
        Capability.PAY,
        idempotency_key,
        BillSubscriptionResponse,
        instructions.submit_instruction,
        subscription_id,
        body,
    )


@router.delete("/bill-subscriptions/{id}/automatic-payment", status_code=204)
async def stop_bill_instruction(subscription_id: PathId, caller: SignedInCaller) -> None:
    await caller.run_action(Capability.PAY, instructions.stop_instruction, subscription_id)


@router.get("/bill-payments")
async def list_bill_payments(
    query: Annotated[BillPaymentListRequest, Query()], caller: SignedInCaller
) -> Page[BillPaymentResponse]:
    return await caller.run_action(Capability.VIEW, history.list_payments, query)


@router.post("/bill-payments")
async def submit_bill_payment(
    body: BillPaymentSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> BillPaymentResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, BillPaymentResponse, drafts.submit_draft, body
    )


@router.post("/bill-payments/drafts")
async def create_bill_payment_draft(
    body: BillPaymentDraftRequest, caller: SignedInCaller
) -> BillPaymentResponse:
    return await drafts.request_draft(caller, body)


@router.post("/bill-payments/drafts/{id}/challenge")
async def send_bill_payment_challenge(
    draft_id: PathId, caller: SignedInCaller
) -> ChallengeResponse:
    return await caller.run_action(Capability.PAY, drafts.send_draft_challenge, draft_id)


@router.get("/bill-payments/{id}")
async def get_bill_payment(payment_id: PathId, caller: SignedInCaller) -> BillPaymentResponse:
    return await caller.run_action(Capability.VIEW, history.get_payment, payment_id)


@router.post("/bill-payments/{id}/cancel")
async def cancel_bill_payment(payment_id: PathId, caller: SignedInCaller) -> BillPaymentResponse:
    return await caller.run_action(Capability.PAY, history.cancel_payment, payment_id)
