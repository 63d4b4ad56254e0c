"""A financing offer, which one employee proposes and a second confirms."""

from decimal import Decimal

from pydantic import BaseModel

from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.financing import errors, review
from kervan.financing.models import FinancingApplication
from kervan.financing.service import OFFER_APPROVAL_KIND
from kervan.financing.terms import calculate_totals
from kervan.loans.products import get_agreed_pricing
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff_approvals.models import StaffApproval

TERMS = LocalizedText("{amount}, {term} ay", "{amount} over {term} months")
AMOUNT_ABOVE_REQUEST = LocalizedText(
    "Teklif, başvurulan tutarı aşamaz.", "An offer cannot exceed the amount applied for."
)
ERROR_TEXTS = {
    errors.ApplicationStatusError.code: LocalizedText(
        "Başvurunun durumu bu arada değişti.", "The application's status changed in the meantime."
    ),
    errors.AmountTooLowError.code: LocalizedText(
        "Tutar, finansman alt sınırının altında.", "The amount is below the minimum for financing."
    ),
    errors.AmountAboveShareError.code: LocalizedText(
        "Tutar, bedelin finanse edilebilecek payını aşıyor. Daha düşük bir tutar teklif edin.",
        "The amount exceeds the share of the price that can be financed. Offer a smaller one.",
    ),
    errors.PriceTooHighError.code: LocalizedText(
        "Bu fiyattaki bir taşıt finanse edilemez.", "A vehicle at this price cannot be financed."
    ),
    errors.TermTooLongError.code: LocalizedText(
        "Vade, bu ürün ve tutar için çok uzun.", "The term is too long for this product and amount."
    ),
}


class OfferPayload(BaseModel):
    application_id: str
    amount: Decimal
    term_months: int


def propose_offer(
    transaction: Transaction,
    staff_user: StaffUser,
    application_id: str,
    amount: Decimal | None,
    term_months: int | None,
) -> StaffApproval:
    """Request approval of an offer. `amount` and `term_months` default to the application's."""
    application = transaction.get_record(FinancingApplication, application_id)
    payload = OfferPayload(
        application_id=application.id,
        amount=amount or application.principal,
        term_months=term_months or application.term_months,
    )
    if payload.amount > application.principal:
        raise ActionConflictError(
            f"amount={amount} exceeds principal={application.principal}", AMOUNT_ABOVE_REQUEST
        )
    review.lock_offerable_application(
        transaction, application.id, payload.amount, payload.term_months
    )
    return FINANCING_OFFER.request_approval(
        transaction,
        staff_user,
        payload,
        subject_id=application.id,
        customer_id=application.customer_id,
    )


def _list_offer_rows(transaction: Transaction, payload: OfferPayload) -> DetailRows:
    application = transaction.get_record(FinancingApplication, payload.application_id)
    totals = calculate_totals(payload.amount, payload.term_months, get_agreed_pricing(application))
    requested_terms = _localize_terms(
        application.requested_principal or application.principal,
        application.requested_term_months or application.term_months,
    )
    amounts = [
        (LocalizedText("Aylık taksit", "Monthly installment"), totals.installment_amount),
        (LocalizedText("Mal bedeli", "Purchase price"), application.price),
        (LocalizedText("Beyan edilen gelir", "Declared income"), application.monthly_income),
    ]
    return [
        (LocalizedText("Başvuru no", "Application"), application.reference),
        (LocalizedText("Satıcı", "Seller"), application.seller_name),
        (LocalizedText("Başvurulan", "Applied for"), requested_terms),
        (LocalizedText("Teklif", "Offer"), _localize_terms(payload.amount, payload.term_months)),
        *((label, localize_money(amount, Currency.TRY)) for label, amount in amounts),
    ]


def _localize_terms(amount: Decimal, term_months: int) -> LocalizedText:
    return TERMS.fill_template(amount=localize_money(amount, Currency.TRY), term=str(term_months))


def _make_offer(transaction: Transaction, decision: Decision[OfferPayload]) -> None:
    payload = decision.payload
    review.approve_application(
        transaction,
        decision.decider.id,
        payload.application_id,
        payload.amount,
        payload.term_months,
    )


FINANCING_OFFER = ApprovalKind(
    name=OFFER_APPROVAL_KIND,
    title=LocalizedText("Finansman teklifi", "Financing offer"),
    role=StaffRole.CREDIT,
    payload_type=OfferPayload,
    list_rows=_list_offer_rows,
    apply=_make_offer,
    error_texts=ERROR_TEXTS,
)
