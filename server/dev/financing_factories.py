"""Builds financing applications, offers and loans for the seed, the /dev routes and the tests."""

from decimal import Decimal

from kervan.auth.actor import load_actor
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import build_iban
from kervan.financing import offers, review, service
from kervan.financing.models import FinancingApplication
from kervan.financing.schemas import CollectionChoice, FinancingApplicationRequest
from kervan.loans import repayments
from kervan.loans.models import FinancingProduct, Loan
from kervan.loans.schemas import RepaymentOrWithdrawalRequest, RepaymentSubmitRequest

STAFF_ID = "development"
SELLER_IBAN = build_iban("00205", "8841207735")
SELLER_NAME = "Ege Makine A.Ş."


def build_request(
    amount: Decimal,
    term_months: int,
    product: FinancingProduct = FinancingProduct.GENERAL_GOODS,
    seller_name: str = SELLER_NAME,
    seller_iban: str = SELLER_IBAN,
    monthly_income: Decimal = Decimal(94_250),
) -> FinancingApplicationRequest:
    return FinancingApplicationRequest(
        product=product,
        price=_calculate_price(product, amount),
        seller_iban=seller_iban,
        seller_name=seller_name,
        amount=amount,
        term_months=term_months,
        monthly_income=monthly_income,
    )


def _calculate_price(product: FinancingProduct, amount: Decimal) -> Decimal:
    """Returns a price high enough that `amount` is within the product's maximum financed share."""
    if product is FinancingProduct.GENERAL_GOODS:
        return amount * Decimal("1.25") // 1
    return amount * (Decimal("1.5") if amount <= 250_000 else 2) // 1


def create_application(
    transaction: Transaction, user_id: str, request: FinancingApplicationRequest
) -> FinancingApplication:
    response = service.submit_application(transaction, load_actor(transaction, user_id), request)
    return transaction.get_record(FinancingApplication, response.id)


def decide_application(
    transaction: Transaction, application_id: str, reject_reason: str | None = None
) -> FinancingApplication:
    """Approves the application, or rejects it if `reject_reason` is given."""
    review.start_review(transaction, STAFF_ID, application_id)
    if reject_reason is None:
        application = transaction.get_record(FinancingApplication, application_id)
        review.approve_application(
            transaction, STAFF_ID, application_id, application.principal, application.term_months
        )
    else:
        review.reject_application(transaction, STAFF_ID, application_id, reject_reason)
    return transaction.get_record(FinancingApplication, application_id)


def create_offer(
    transaction: Transaction, user_id: str, request: FinancingApplicationRequest
) -> FinancingApplication:
    return decide_application(transaction, create_application(transaction, user_id, request).id)


def create_loan(
    transaction: Transaction,
    user_id: str,
    request: FinancingApplicationRequest,
    has_collection: bool = True,
) -> Loan:
    """Creates a loan. If `has_collection` is False, its automatic collection is left unset."""
    offer = create_offer(transaction, user_id, request)
    actor = load_actor(transaction, user_id)
    accepted = offers.execute_offer(transaction, actor, offer, CollectionChoice())
    loan = transaction.get_record(Loan, str(accepted.loan_id))
    if has_collection:
        return loan
    return transaction.update_record(
        Loan, loan, collection_account_id=None, collection_user_id=None
    )


def repay_loan(
    transaction: Transaction, user_id: str, request: RepaymentOrWithdrawalRequest
) -> None:
    actor = load_actor(transaction, user_id)
    draft = repayments.create_draft(transaction, actor, request)
    repayments.submit_draft(transaction, actor, RepaymentSubmitRequest(draft_id=draft.id))
