"""A customer's applications: submitting, reading and cancelling them."""

from sqlalchemy import func, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.models import Customer
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import ZERO, Currency
from kervan.common.references import generate_reference
from kervan.common.schemas import Page
from kervan.common.settings import Settings
from kervan.financing import errors
from kervan.financing.models import OPEN_STATUSES, FinancingApplication, FinancingStatus
from kervan.financing.schemas import (
    FinancingApplicationDetailResponse,
    FinancingApplicationRequest,
    FinancingApplicationResponse,
)
from kervan.financing.seller_payments import require_payable_seller
from kervan.loans.products import build_agreed_schedule, get_max_term_months, get_published_pricing
from kervan.loans.queries import sum_customer_arrears
from kervan.loans.schedule import build_schedule
from kervan.loans.schemas import ScheduleRowResponse
from kervan.transfers.holder_names import require_holder_name
from kervan.transfers.models import Transfer, TransferStatus


def submit_application(
    transaction: Transaction, actor: Actor, request: FinancingApplicationRequest
) -> FinancingApplicationDetailResponse:
    """Store the application at today's published rate, which its offer keeps."""
    if arrears := sum_customer_arrears(transaction, actor.customer_id):
        raise errors.ArrearsError(f"the customer has overdue_amount={arrears}")
    _require_valid_terms(transaction.settings, request, actor.is_corporate)
    require_payable_seller(transaction, actor.customer_id, request.seller_iban)
    require_holder_name(
        transaction, actor, request.seller_iban, request.seller_name, field="sellerName"
    )
    _require_below_open_application_limit(transaction, actor.customer_id)

    pricing = get_published_pricing(transaction, request.product, actor.is_corporate)
    schedule = build_schedule(request.amount, request.term_months, pricing)
    application = transaction.insert_record(
        FinancingApplication(
            customer_id=actor.customer_id,
            applicant_id=actor.user_id,
            reference=generate_reference(transaction.now),
            product=request.product,
            is_commercial=actor.is_corporate,
            price=request.price,
            seller_iban=request.seller_iban,
            seller_name=request.seller_name,
            principal=request.amount,
            term_months=request.term_months,
            monthly_income=request.monthly_income,
            monthly_profit_rate=pricing.monthly_profit_rate,
            kkdf_rate=pricing.kkdf_rate,
            bsmv_rate=pricing.bsmv_rate,
            installment_amount=schedule[0].amount,
            total_amount=sum((row.amount for row in schedule), ZERO),
            created_at=transaction.now,
        )
    )
    record_application_action(transaction, actor, application)
    return describe_application(transaction, application)


def list_applications(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[FinancingApplicationResponse]:
    statement = select(FinancingApplication).where(
        FinancingApplication.customer_id == actor.customer_id
    )
    applications, next_cursor = fetch_page(
        transaction, FinancingApplication, statement, page, "ix_financing_applications_customer_id"
    )
    items = [FinancingApplicationResponse.model_validate(item) for item in applications]
    return Page[FinancingApplicationResponse](items=items, next_cursor=next_cursor)


def get_application(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplicationDetailResponse:
    # The lock waits for an acceptance in progress, so a client that lost its response learns the
    # outcome rather than the state before it.
    application = lock_own_application(transaction, actor, application_id)
    return describe_application(transaction, application)


def cancel_application(
    transaction: Transaction, actor: Actor, application_id: str
) -> FinancingApplicationDetailResponse:
    """Withdraw an undecided application, or decline an offer."""
    application = lock_own_application(transaction, actor, application_id)
    require_status(application, *OPEN_STATUSES)
    cancelled = transaction.update_record(
        FinancingApplication,
        application,
        status=FinancingStatus.CANCELLED,
        closed_at=transaction.now,
    )
    record_application_action(transaction, actor, cancelled)
    return describe_application(transaction, cancelled)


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


def describe_application(
    transaction: Transaction, application: FinancingApplication
) -> FinancingApplicationDetailResponse:
    response = FinancingApplicationDetailResponse.model_validate(application)
    response.schedule = [
        ScheduleRowResponse.model_validate(row) for row in build_agreed_schedule(application)
    ]
    if application.transfer_id is not None:
        transfer = transaction.get_record(Transfer, application.transfer_id)
        if transfer.status is TransferStatus.QUEUED:
            response.seller_payment_date = transfer.execution_date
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


def _require_valid_terms(
    settings: Settings, request: FinancingApplicationRequest, is_commercial: bool
) -> None:
    amount, price = request.amount, request.price
    if amount < settings.min_financing_amount:
        raise errors.AmountTooLowError(
            f"amount={amount} is below min_amount={settings.min_financing_amount}", field="amount"
        )
    if amount > price:
        raise errors.AmountAbovePriceError(f"amount={amount} exceeds price={price}", field="amount")
    max_term_months = get_max_term_months(
        settings, request.product, is_commercial, amount=amount, price=price
    )
    if max_term_months == 0:
        raise errors.PriceTooHighError(f"price={price} is above every term tier", field="price")
    if request.term_months > max_term_months:
        raise errors.TermTooLongError(
            f"term_months={request.term_months} exceeds max_term_months={max_term_months}",
            field="termMonths",
            values={"maxTermMonths": str(max_term_months)},
        )


def _require_below_open_application_limit(transaction: Transaction, customer_id: str) -> None:
    # The lock makes parallel submissions count each other.
    transaction.get_record(Customer, customer_id, lock=True)
    open_count = transaction.execute(
        select(func.count()).where(
            FinancingApplication.customer_id == customer_id,
            FinancingApplication.status.in_(OPEN_STATUSES),
        )
    ).scalar_one()
    if open_count >= transaction.settings.max_open_application_count:
        raise errors.TooManyApplicationsError(f"the customer already has open_count={open_count}")
