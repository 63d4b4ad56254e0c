"""A customer's applications: submitting, reading and cancelling them."""

from dataclasses import asdict

from sqlalchemy import bindparam, func, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.models import Customer
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import Currency
from kervan.common.references import generate_reference
from kervan.common.schemas import Page
from kervan.financing import errors, terms
from kervan.financing.models import (
    OPEN_STATUSES,
    FinancingApplication,
    FinancingDocument,
    FinancingStatus,
)
from kervan.financing.schemas import (
    FinancingApplicationDetailResponse,
    FinancingApplicationRequest,
    FinancingApplicationResponse,
    FinancingDocumentResponse,
)
from kervan.financing.seller_payments import require_payable_seller
from kervan.loans.models import FinancingProduct
from kervan.loans.products import build_agreed_schedule, get_published_pricing
from kervan.loans.queries import sum_customer_arrears
from kervan.loans.schemas import ScheduleRowResponse
from kervan.staff_approvals.queue import withdraw_pending_approval
from kervan.transfers.holder_names import require_holder_name
from kervan.transfers.models import Transfer, TransferStatus

# The staff approval kind with which a second employee confirms an offer.
OFFER_APPROVAL_KIND = "financing_offer"
SELECT_DOCUMENTS = (
    select(FinancingDocument)
    .where(FinancingDocument.application_id == bindparam("application_id"))
    .order_by(FinancingDocument.id)
)


def submit_application(
    transaction: Transaction, actor: Actor, request: FinancingApplicationRequest
) -> FinancingApplicationDetailResponse:
    """Stores the application with today's published rate, which also applies to its offer."""
    if arrears := sum_customer_arrears(transaction, actor.customer_id):
        raise errors.ArrearsError(f"the customer has overdue_amount={arrears}")
    application = _build_application(transaction, actor, request)
    terms.require_valid_terms(
        transaction.settings, application, request.amount, request.term_months
    )
    require_payable_seller(transaction, actor.customer_id, request.seller_iban)
    require_holder_name(
        transaction, actor, request.seller_iban, request.seller_name, field="sellerName"
    )
    _require_below_open_application_limit(transaction, actor.customer_id)
    transaction.insert_record(application)
    record_application_action(transaction, actor, application)
    return build_application_response(transaction, application)


def list_applications(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[FinancingApplicationResponse]:
    statement = select(FinancingApplication).where(
        FinancingApplication.customer_id == actor.customer_id
    )
    applications, next_cursor = fetch_page(
        transaction, FinancingApplication, statement, page, "ix_financing_applications_customer_id"
    )
    items = [_build_summary(application) for application in applications]
    return Page[FinancingApplicationResponse](items=items, next_cursor=next_cursor)


def get_application(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplicationDetailResponse:
    # The lock blocks until a concurrent acceptance commits, so a client that lost its response
    # reads the final status.
    application = lock_own_application(transaction, actor, application_id)
    return build_application_response(transaction, application)


def cancel_application(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplicationDetailResponse:
    """Withdraws an undecided application, or declines an offer."""
    application = lock_own_application(transaction, actor, application_id)
    require_status(application, *OPEN_STATUSES)
    withdraw_pending_approval(transaction, OFFER_APPROVAL_KIND, application.id, actor.user_id)
    cancelled = transaction.update_record(
        FinancingApplication,
        application,
        status=FinancingStatus.CANCELLED,
        closed_at=transaction.now,
        requested_document_kind=None,
    )
    record_application_action(transaction, actor, cancelled)
    return build_application_response(transaction, cancelled)


def lock_own_application(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplication:
    application = transaction.get_record(FinancingApplication, application_id, lock=True)
    if application.customer_id != actor.customer_id:
        raise NotFoundError("FinancingApplication", application_id)
    return application


def require_status(application: FinancingApplication, *expected: FinancingStatus) -> None:
    if application.status not in expected:
        raise errors.ApplicationStatusError(
            f"application_id={application.id} has status={application.status}"
        )


def build_application_response(
    transaction: Transaction, application: FinancingApplication
) -> FinancingApplicationDetailResponse:
    response = FinancingApplicationDetailResponse(**dict(_build_summary(application)))
    response.documents = [
        FinancingDocumentResponse.model_validate(document)
        for document in transaction.fetch_all(SELECT_DOCUMENTS, application_id=application.id)
    ]
    response.schedule = [
        ScheduleRowResponse.model_validate(row) for row in build_agreed_schedule(application)
    ]
    if application.transfer_id is not None:
        transfer = transaction.get_record(Transfer, application.transfer_id)
        if transfer.status is TransferStatus.QUEUED:
            response.seller_payment_date = transfer.execution_date
        response.is_seller_payment_pending = transfer.is_awaiting_core
    return response


def record_application_action(
    transaction: Transaction, actor: Actor, application: FinancingApplication
) -> None:
    record_user_action(
        transaction,
        actor,
        f"financing.{application.status}",
        application.id,
        amount=str(application.principal),
        currency=Currency.TRY,
        counterparty=application.seller_name,
    )


def _build_application(
    transaction: Transaction, actor: Actor, request: FinancingApplicationRequest
) -> FinancingApplication:
    pricing = get_published_pricing(transaction, request.product, actor.is_corporate)
    is_home = request.product is FinancingProduct.HOUSING and not actor.is_corporate
    return FinancingApplication(
        customer_id=actor.customer_id,
        applicant_id=actor.user_id,
        reference=generate_reference(transaction.now),
        product=request.product,
        is_commercial=actor.is_corporate,
        price=request.price,
        goods_description=request.goods_description or None,
        energy_class=request.energy_class if is_home else None,
        owns_home=request.owns_home if is_home else None,
        seller_iban=request.seller_iban,
        seller_name=request.seller_name,
        principal=request.amount,
        term_months=request.term_months,
        monthly_income=request.monthly_income,
        created_at=transaction.now,
        **asdict(pricing),
        **asdict(terms.calculate_totals(request.amount, request.term_months, pricing)),
    )


def _build_summary(application: FinancingApplication) -> FinancingApplicationResponse:
    response = FinancingApplicationResponse.model_validate(application)
    response.annual_cost_rate = terms.get_annual_cost_rate(application)
    return response


def _require_below_open_application_limit(transaction: Transaction, customer_id: str) -> None:
    # The lock serialises concurrent submissions, so that `open_count` is accurate.
    transaction.get_record(Customer, customer_id, lock=True)
    open_count = transaction.execute(
        select(func.count()).where(
            FinancingApplication.customer_id == customer_id,
            FinancingApplication.status.in_(OPEN_STATUSES),
        )
    ).scalar_one()
    if open_count >= transaction.settings.max_open_application_count:
        raise errors.TooManyApplicationsError(f"the customer already has open_count={open_count}")
