"""Credit cards and limits, which one employee proposes and a second approves."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import func, select

from kervan.auth.models import Customer
from kervan.cards import applications, errors
from kervan.cards.balances import get_credit_limit
from kervan.cards.lifecycle_models import CardApplication, CardApplicationStatus
from kervan.cards.lifecycle_schemas import CardApplicationRequest
from kervan.cards.models import Card
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.money import Amount, Currency, localize_money
from kervan.common.schemas import Name, Schema
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows
from kervan.staff.audit import record_staff_action
from kervan.staff.card_arrears import OverdueCard, list_overdue_cards
from kervan.staff.forms import TypedPositiveAmount
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff_approvals.models import StaffApproval
from kervan.staff_approvals.queue import find_pending_approval

ERROR_TEXTS = {
    errors.CardApplicationClosedError.code: LocalizedText(
        "Başvuru bu arada sonuçlandı ya da geri çekildi.",
        "The application was decided or withdrawn in the meantime.",
    ),
    errors.CardApplicationPendingError.code: LocalizedText(
        "Müşterinin bekleyen bir başvurusu var.", "The customer already has a pending application."
    ),
    errors.LimitAboveIncomeError.code: LocalizedText(
        "Müşterinin toplam kart limiti, gelirinin izin verdiği yasal sınırı aşıyor.",
        "The customer's card limits together would exceed the legal cap for this income.",
    ),
    errors.LimitOutOfRangeError.code: LocalizedText(
        "Limit, müşterinin istediğinden yüksek olamaz.",
        "The limit cannot be higher than the customer asked for.",
    ),
    errors.LimitNotHigherError.code: LocalizedText(
        "Yeni limit mevcut limitten yüksek olmalı.", "The new limit must be above the current one."
    ),
    errors.CardSuspendedError.code: LocalizedText(
        "Kart, ödenmeyen asgari tutarlar nedeniyle kullanıma kapalı; limiti artırılamaz.",
        "The card is suspended for missed minimums, so its limit cannot rise.",
    ),
    errors.CardClosedError.code: LocalizedText("Kart kapatılmış.", "The card is closed."),
}


class LimitForm(Schema):
    limit: TypedPositiveAmount
    verified_income: TypedPositiveAmount


class BranchApplicationForm(LimitForm):
    holder_name: Name


class LimitPayload(Schema):
    application_id: str
    limit: Amount
    verified_income: Amount


@dataclass(frozen=True, slots=True)
class ApplicationOverview:
    application: CardApplication
    customer: Customer
    current_limit: Decimal | None
    # The highest legal limit for the declared income, or None for a company.
    max_limit: Decimal | None
    pending_approval: StaffApproval | None
    overdue_cards: list[OverdueCard]


def count_pending_applications(transaction: Transaction) -> int:
    query = select(func.count()).where(CardApplication.status == CardApplicationStatus.PENDING)
    return int(transaction.execute(query).scalar_one())


def list_applications(
    transaction: Transaction, is_pending: bool, page: PageRequest
) -> tuple[Sequence[CardApplication], str | None]:
    has_pending_status = CardApplication.status == CardApplicationStatus.PENDING
    query = select(CardApplication).where(has_pending_status if is_pending else ~has_pending_status)
    return fetch_page(transaction, CardApplication, query, page)


def view_application(
    transaction: Transaction, staff_user: StaffUser, application_id: str
) -> ApplicationOverview:
    application = transaction.get_record(CardApplication, application_id)
    customer_id = application.customer_id
    record_staff_action(
        transaction,
        staff_user,
        "staff.card_application_viewed",
        application_id,
        customer_id=customer_id,
    )
    current_limit = None
    if application.card_id is not None:
        card = transaction.get_record(Card, application.card_id)
        current_limit = get_credit_limit(card, transaction.get_record(Account, card.account_id))
    return ApplicationOverview(
        application=application,
        customer=transaction.get_record(Customer, customer_id),
        current_limit=current_limit,
        max_limit=applications.calculate_max_limit(
            transaction, application, application.monthly_income
        ),
        pending_approval=find_pending_approval(transaction, CARD_LIMIT.name, application_id),
        overdue_cards=list_overdue_cards(transaction, PageRequest(), customer_id)[0],
    )


def propose_limit(
    transaction: Transaction, staff_user: StaffUser, application_id: str, form: LimitForm
) -> StaffApproval:
    application = applications.lock_pending_application(transaction, application_id)
    applications.require_grantable_limit(transaction, application, form.limit, form.verified_income)
    payload = LimitPayload(
        application_id=application_id, limit=form.limit, verified_income=form.verified_income
    )
    return CARD_LIMIT.request_approval(
        transaction,
        staff_user,
        payload,
        subject_id=application_id,
        customer_id=application.customer_id,
    )


def propose_branch_card(
    transaction: Transaction, staff_user: StaffUser, customer_id: str, form: BranchApplicationForm
) -> StaffApproval:
    """Create the application of a customer who applies at a branch, and propose its limit."""
    request = CardApplicationRequest(
        requested_limit=form.limit, monthly_income=form.verified_income
    )
    application = applications.insert_application(
        transaction, customer_id, form.holder_name, request
    )
    return propose_limit(transaction, staff_user, application.id, form)


def reject_application(
    transaction: Transaction, staff_user: StaffUser, application_id: str, reason: str
) -> None:
    application = applications.close_application(transaction, application_id, staff_user.id, reason)
    record_staff_action(
        transaction,
        staff_user,
        "card.application_rejected",
        application_id,
        customer_id=application.customer_id,
        details={"reason": reason},
    )


def _list_detail_rows(transaction: Transaction, payload: LimitPayload) -> DetailRows:
    application = transaction.get_record(CardApplication, payload.application_id)
    amounts = [
        (LocalizedText("İstenen limit", "Requested limit"), application.requested_limit),
        (LocalizedText("Önerilen limit", "Proposed limit"), payload.limit),
        (LocalizedText("Beyan edilen aylık gelir", "Declared income"), application.monthly_income),
        (LocalizedText("Doğrulanan aylık gelir", "Verified income"), payload.verified_income),
    ]
    kind = (
        LocalizedText("Limit artışı", "Higher limit")
        if application.card_id
        else LocalizedText("Yeni kredi kartı", "New credit card")
    )
    return [
        (LocalizedText("Başvuru", "Application"), kind),
        (LocalizedText("Kart sahibi", "Card holder"), application.holder_name),
        *((label, localize_money(amount, Currency.TRY)) for label, amount in amounts),
    ]


def _grant_limit(transaction: Transaction, decision: Decision[LimitPayload]) -> None:
    payload = decision.payload
    applications.approve_application(
        transaction, payload.application_id, payload.limit, payload.verified_income
    )
    record_staff_action(
        transaction,
        decision.decider,
        "card.limit_granted",
        payload.application_id,
        customer_id=decision.approval.customer_id,
        details={"amount": str(payload.limit), "currency": Currency.TRY},
    )


CARD_LIMIT = ApprovalKind(
    name=applications.APPROVAL_KIND_NAME,
    title=LocalizedText("Kredi kartı limiti", "Credit card limit"),
    role=StaffRole.CREDIT,
    payload_type=LimitPayload,
    list_rows=_list_detail_rows,
    apply=_grant_limit,
    error_texts=ERROR_TEXTS,
)
