"""Applications for a credit card or a higher limit. Each needs two staff users' approval."""

from decimal import Decimal

from dateutil.relativedelta import relativedelta
from sqlalchemy import exists, select

from kervan.auth.actor import Actor, record_user_action
from kervan.auth.models import Customer, CustomerKind, Role, User
from kervan.auth.security_period import require_no_security_period
from kervan.cards import errors, orders
from kervan.cards.access import get_credit_card_access
from kervan.cards.arrears import find_latest_statement, is_suspended
from kervan.cards.balances import get_credit_limit
from kervan.cards.issuing import create_credit_account
from kervan.cards.lifecycle_models import CardApplication, CardApplicationStatus
from kervan.cards.lifecycle_schemas import CardApplicationRequest, CardApplicationResponse
from kervan.cards.models import Card
from kervan.cards.restrictions import require_open_card
from kervan.common.calendar import get_local_date
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.common.money import ZERO, Currency, localize_money
from kervan.common.schemas import Page
from kervan.common.text import LocalizedText
from kervan.ledger.models import Account, AccountType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.staff_approvals.queue import withdraw_pending_approval

APPROVAL_KIND_NAME = "card_limit"

DECISION_TITLE = LocalizedText(
    tr="Kart başvurunuz sonuçlandı", en="Your card application was decided"
)
APPROVED_BODY = LocalizedText(
    tr="Başvurunuz {limit} limitle onaylandı.", en="It was approved with a limit of {limit}."
)
REJECTED_BODY = LocalizedText(
    tr="Başvurunuz onaylanmadı: {reason}", en="It was not approved: {reason}"
)


def submit_application(
    transaction: Transaction, actor: Actor, request: CardApplicationRequest
) -> CardApplicationResponse:
    require_no_security_period(transaction, actor)
    if request.card_id is not None:
        get_credit_card_access(transaction, actor, request.card_id)
    application = insert_application(transaction, actor.customer_id, actor.name, request)
    record_user_action(
        transaction,
        actor,
        "card.applied",
        application.id,
        amount=str(request.requested_limit),
        currency="TRY",
    )
    return CardApplicationResponse.model_validate(application)


def insert_application(
    transaction: Transaction, customer_id: str, holder_name: str, request: CardApplicationRequest
) -> CardApplication:
    """Inserts the application. Raises if the customer already has a pending one."""
    transaction.get_record(Customer, customer_id, lock=True)
    has_pending = exists().where(
        CardApplication.customer_id == customer_id,
        CardApplication.status == CardApplicationStatus.PENDING,
    )
    if transaction.execute(select(has_pending)).scalar_one():
        raise errors.CardApplicationPendingError(
            f"customer_id={customer_id} already has a pending application"
        )
    application = CardApplication(
        customer_id=customer_id,
        card_id=request.card_id,
        holder_name=holder_name,
        requested_limit=request.requested_limit,
        monthly_income=request.monthly_income,
        created_at=transaction.now,
    )
    require_grantable_limit(
        transaction, application, request.requested_limit, request.monthly_income
    )
    return transaction.insert_record(application)


def list_applications(
    transaction: Transaction, actor: Actor, page: PageRequest
) -> Page[CardApplicationResponse]:
    query = select(CardApplication).where(CardApplication.customer_id == actor.customer_id)
    records, next_cursor = fetch_page(
        transaction, CardApplication, query, page, "ix_card_applications_customer_id"
    )
    items = [CardApplicationResponse.model_validate(record) for record in records]
    return Page[CardApplicationResponse](items=items, next_cursor=next_cursor)


def withdraw_application(transaction: Transaction, actor: Actor, application_id: str) -> None:
    """Withdraws a pending application. Does nothing if it is already withdrawn."""
    application = transaction.get_record(CardApplication, application_id, lock=True)
    if application.customer_id != actor.customer_id:
        raise NotFoundError("CardApplication", application_id)
    if application.status is not CardApplicationStatus.WITHDRAWN:
        close_application(transaction, application_id, actor.user_id, rejection_reason=None)


def close_application(
    transaction: Transaction, application_id: str, actor_id: str, rejection_reason: str | None
) -> CardApplication:
    """Rejects the application, or withdraws it if `rejection_reason` is None."""
    application = lock_pending_application(transaction, application_id)
    withdraw_pending_approval(transaction, APPROVAL_KIND_NAME, application_id, actor_id)
    if rejection_reason:
        body = REJECTED_BODY.fill_template(reason=rejection_reason)
        _notify_decision(transaction, application, body)
    statuses = CardApplicationStatus
    return transaction.update_record(
        CardApplication,
        application,
        status=statuses.REJECTED if rejection_reason else statuses.WITHDRAWN,
        rejection_reason=rejection_reason,
        decided_at=transaction.now,
    )


def approve_application(
    transaction: Transaction, application_id: str, limit: Decimal, verified_income: Decimal
) -> None:
    application = lock_pending_application(transaction, application_id)
    require_grantable_limit(transaction, application, limit, verified_income)
    if application.card_id is None:
        account = create_credit_account(transaction, application.customer_id, limit)
        orders.order_new_card(transaction, account, application.holder_name)
    else:
        _raise_limit(transaction, application.card_id, limit)
    transaction.update_record(
        CardApplication,
        application,
        status=CardApplicationStatus.APPROVED,
        approved_limit=limit,
        verified_income=verified_income,
        decided_at=transaction.now,
    )
    body = APPROVED_BODY.fill_template(limit=localize_money(limit, Currency.TRY))
    _notify_decision(transaction, application, body)


def lock_pending_application(transaction: Transaction, application_id: str) -> CardApplication:
    application = transaction.get_record(CardApplication, application_id, lock=True)
    if application.status is not CardApplicationStatus.PENDING:
        raise errors.CardApplicationClosedError(f"status={application.status} is not pending")
    return application


def require_grantable_limit(
    transaction: Transaction, application: CardApplication, limit: Decimal, income: Decimal
) -> None:
    if limit > application.requested_limit:
        raise errors.LimitOutOfRangeError(
            f"limit={limit} exceeds requested_limit={application.requested_limit}"
        )
    if application.card_id is not None:
        _require_increasable_limit(transaction, application.card_id, limit)
    max_limit = calculate_max_limit(transaction, application, income)
    if max_limit is not None and limit > max_limit:
        raise errors.LimitAboveIncomeError(
            f"limit={limit} exceeds max_limit={max_limit}",
            field="requestedLimit",
            values={"limit": str(max_limit), "currency": Currency.TRY},
        )


def calculate_max_limit(
    transaction: Transaction, application: CardApplication, income: Decimal
) -> Decimal | None:
    """Returns the highest limit that can be granted, or None for a company.

    It is a multiple of `income`, minus the limits of the customer's other credit cards.
    """
    customer = transaction.get_record(Customer, application.customer_id)
    if customer.kind is CustomerKind.CORPORATE:
        return None
    accounts = transaction.fetch_all(
        select(Account).where(
            Account.customer_id == customer.id, Account.type == AccountType.CREDIT_CARD
        )
    )
    year_ago = transaction.now - relativedelta(years=1)
    settings = transaction.settings
    multiple = (
        settings.card_income_multiple
        if any(account.opened_at <= year_ago for account in accounts)
        else settings.card_first_year_income_multiple
    )
    own_id = application.card_id and transaction.get_record(Card, application.card_id).account_id
    other_limits = sum((item.credit_limit for item in accounts if item.id != own_id), ZERO)
    return max(ZERO, income * multiple - other_limits)


def _require_increasable_limit(transaction: Transaction, card_id: str, limit: Decimal) -> None:
    card = transaction.get_record(Card, card_id, lock=True)
    require_open_card(card)
    statement = find_latest_statement(transaction, card_id)
    if statement and is_suspended(transaction.settings, statement, get_local_date(transaction.now)):
        raise errors.CardSuspendedError(f"card_id={card_id} is suspended")
    current_limit = get_credit_limit(card, transaction.get_record(Account, card.account_id))
    if limit <= current_limit:
        raise errors.LimitNotHigherError(
            f"limit={limit} is not above current_limit={current_limit}", field="requestedLimit"
        )


def _raise_limit(transaction: Transaction, card_id: str, limit: Decimal) -> None:
    card = transaction.get_record(Card, card_id, lock=True)
    account = transaction.get_record(Account, card.account_id, lock=True)
    over_limit_amount = max(ZERO, account.blocked - account.balance - limit)
    transaction.update_record(Account, account, credit_limit=limit + over_limit_amount)
    transaction.update_record(Card, card, over_limit_amount=over_limit_amount)


def _notify_decision(
    transaction: Transaction, application: CardApplication, body: LocalizedText
) -> None:
    managers = select(User.id).where(
        User.customer_id == application.customer_id,
        User.is_active,
        User.role.is_(None) | (User.role == Role.ADMIN),
    )
    notice = Notice(DECISION_TITLE, body, NotificationTarget.CARD, application.card_id)
    notify_users(transaction, transaction.execute(managers).scalars().all(), notice)
