from fastapi import APIRouter

from kervan.auth.caller import IdempotencyKey, SignedInCaller
from kervan.auth.policy import Capability
from kervan.common.database.paging import PageQuery
from kervan.common.schemas import Page, PathId
from kervan.common.text import Language
from kervan.loans import closure_letters, collection_accounts, repayments, service
from kervan.loans.schemas import (
    CollectionRequest,
    LegalDocument,
    LoanDetailResponse,
    LoanResponse,
    RepaymentOrWithdrawalRequest,
    RepaymentResponse,
    RepaymentSubmitRequest,
)

router = APIRouter(tags=["loans"])


@router.get("/loans")
async def list_loans(page: PageQuery, caller: SignedInCaller) -> Page[LoanResponse]:
    return await caller.run_action(Capability.VIEW, service.list_loans, page)


@router.get("/loans/{id}")
async def get_loan(loan_id: PathId, caller: SignedInCaller) -> LoanDetailResponse:
    return await caller.run_action(Capability.VIEW, service.get_loan, loan_id)


@router.put("/loans/{id}/collection")
async def change_loan_collection(
    loan_id: PathId, body: CollectionRequest, caller: SignedInCaller
) -> LoanDetailResponse:
    """Sets the account for automatic collection, or turns collection off.

    A collection needs no approval, so each installment must be within the caller's own limit.
    """
    return await caller.run_action(
        Capability.ACCEPT_FINANCING, collection_accounts.change_collection, loan_id, body
    )


@router.get("/loans/{id}/closure-letter")
async def get_loan_closure_letter(
    loan_id: PathId, caller: SignedInCaller, language: Language = Language.TR
) -> LegalDocument:
    return await caller.run_action(
        Capability.VIEW, closure_letters.get_closure_letter, loan_id, language
    )


@router.get("/loans/{id}/repayments")
async def list_loan_repayments(
    loan_id: PathId, page: PageQuery, caller: SignedInCaller
) -> Page[RepaymentResponse]:
    return await caller.run_action(Capability.VIEW, repayments.list_repayments, loan_id, page)


@router.post("/loan-repayments/drafts")
async def create_loan_repayment_draft(
    body: RepaymentOrWithdrawalRequest, caller: SignedInCaller
) -> RepaymentResponse:
    return await caller.run_action(Capability.PAY, repayments.create_draft, body)


@router.post("/loan-repayments")
async def submit_loan_repayment(
    body: RepaymentSubmitRequest, idempotency_key: IdempotencyKey, caller: SignedInCaller
) -> RepaymentResponse:
    return await caller.run_idempotent_action(
        Capability.PAY, idempotency_key, RepaymentResponse, repayments.submit_draft, body
    )


@router.get("/loan-repayments/{id}")
async def get_loan_repayment(repayment_id: PathId, caller: SignedInCaller) -> RepaymentResponse:
    return await caller.run_action(Capability.VIEW, repayments.get_repayment, repayment_id)


@router.post("/loan-repayments/{id}/cancel")
async def cancel_loan_repayment(repayment_id: PathId, caller: SignedInCaller) -> RepaymentResponse:
    return await caller.run_action(Capability.PAY, repayments.cancel_repayment, repayment_id)
