"""The queries of the customer page."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import TypeVar

from sqlalchemy import select

from kervan.auth.access_blocks import list_access_blocks
from kervan.auth.models import Customer, User
from kervan.cards.balances import get_credit_limit
from kervan.cards.models import Card
from kervan.common.audit import AuditEvent
from kervan.common.database.paging import PageRequest, fetch_page
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.financing.models import FinancingApplication
from kervan.financing.seller_payments import BANK_CUSTOMER_ID
from kervan.ledger.models import Account
from kervan.loans.models import Loan
from kervan.loans.queries import sum_customer_arrears
from kervan.login.models import SignInEvent
from kervan.staff.approvals.queries import ApprovalSummary, summarize_approvals
from kervan.staff.audit import record_staff_action
from kervan.staff.models import StaffUser
from kervan.staff.names import get_actor_names
from kervan.staff_approvals.models import StaffApproval
from kervan.support_cases.models import SupportCase

OwnedT = TypeVar(
    "OwnedT", User, Account, Card, Loan, FinancingApplication, SupportCase, StaffApproval
)

RECENT_RECORDS_PAGE = PageRequest(limit=10)


@dataclass(frozen=True, slots=True)
class AuditTrail:
    events: Sequence[AuditEvent]
    actor_names: dict[str | None, str]
    next_cursor: str | None


@dataclass(frozen=True, slots=True)
class CustomerOverview:
    customer: Customer
    users: Sequence[User]
    blocked_user_ids: set[str]
    accounts: Sequence[Account]
    # Each card with its credit limit, which is zero for a debit card.
    cards: list[tuple[Card, Decimal]]
    loans: Sequence[Loan]
    overdue_amount: Decimal
    applications: Sequence[FinancingApplication]
    cases: Sequence[SupportCase]
    approvals: list[ApprovalSummary]
    sign_ins: Sequence[SignInEvent]
    trail: AuditTrail
    now: datetime

    @property
    def user_names(self) -> dict[str, str]:
        return {user.id: user.name for user in self.users}


def get_customer(transaction: Transaction, customer_id: str, *, lock: bool = False) -> Customer:
    """Return the customer. The bank's own row, which owns the settlement account, is a 404."""
    if customer_id == BANK_CUSTOMER_ID:
        raise NotFoundError("Customer", customer_id)
    return transaction.get_record(Customer, customer_id, lock=lock)


def view_customer(
    transaction: Transaction, staff_user: StaffUser, customer_id: str
) -> CustomerOverview:
    customer = view_customer_record(transaction, staff_user, customer_id)
    users = _list_all(transaction, User, customer_id)
    accounts = _list_all(transaction, Account, customer_id)
    accounts_by_id = {account.id: account for account in accounts}
    blocks = list_access_blocks(transaction, [user.id for user in users])
    return CustomerOverview(
        customer=customer,
        users=users,
        blocked_user_ids={block.user_id for block in blocks},
        accounts=accounts,
        cards=[
            (card, get_credit_limit(card, accounts_by_id[card.account_id]))
            for card in _list_all(transaction, Card, customer_id)
        ],
        loans=_list_recent(transaction, Loan, customer_id, "ix_loans_customer_id"),
        overdue_amount=sum_customer_arrears(transaction, customer_id),
        applications=_list_recent(
            transaction, FinancingApplication, customer_id, "ix_financing_applications_customer_id"
        ),
        cases=_list_recent(
            transaction, SupportCase, customer_id, "ix_support_cases_customer_id_id"
        ),
        approvals=summarize_approvals(
            transaction,
            _list_recent(
                transaction, StaffApproval, customer_id, "ix_staff_approvals_customer_id_id"
            ),
        ),
        sign_ins=_list_recent_sign_ins(transaction, users),
        trail=_get_audit_trail(transaction, customer_id, RECENT_RECORDS_PAGE, include_views=False),
        now=transaction.now,
    )


def view_audit_trail(
    transaction: Transaction, staff_user: StaffUser, customer_id: str, page: PageRequest
) -> tuple[Customer, AuditTrail]:
    customer = view_customer_record(transaction, staff_user, customer_id)
    return customer, _get_audit_trail(transaction, customer_id, page, include_views=True)


def list_sign_ins(
    transaction: Transaction, user_id: str, page: PageRequest
) -> tuple[Sequence[SignInEvent], str | None]:
    statement = select(SignInEvent).where(SignInEvent.user_id == user_id)
    return fetch_page(transaction, SignInEvent, statement, page, "ix_sign_in_events_user_id_id")


def view_customer_record(
    transaction: Transaction, staff_user: StaffUser, customer_id: str
) -> Customer:
    customer = get_customer(transaction, customer_id)
    record_staff_action(
        transaction, staff_user, "staff.customer_viewed", customer_id, customer_id=customer_id
    )
    return customer


def _list_all(transaction: Transaction, model: type[OwnedT], customer_id: str) -> Sequence[OwnedT]:
    statement = select(model).where(model.customer_id == customer_id)
    return transaction.fetch_all(statement.order_by(model.id))


def _list_recent(
    transaction: Transaction, model: type[OwnedT], customer_id: str, index_name: str
) -> Sequence[OwnedT]:
    statement = select(model).where(model.customer_id == customer_id)
    return fetch_page(transaction, model, statement, RECENT_RECORDS_PAGE, index_name)[0]


def _list_recent_sign_ins(transaction: Transaction, users: Sequence[User]) -> list[SignInEvent]:
    events = [
        event
        for user in users
        for event in list_sign_ins(transaction, user.id, RECENT_RECORDS_PAGE)[0]
    ]
    return sorted(events, key=lambda event: event.id, reverse=True)[: RECENT_RECORDS_PAGE.limit]


def _get_audit_trail(
    transaction: Transaction, customer_id: str, page: PageRequest, *, include_views: bool
) -> AuditTrail:
    statement = select(AuditEvent).where(AuditEvent.customer_id == customer_id)
    if not include_views:
        statement = statement.where(~AuditEvent.action.endswith("viewed"))
    events, next_cursor = fetch_page(
        transaction, AuditEvent, statement, page, "ix_audit_events_customer_id_id"
    )
    actor_names = get_actor_names(transaction, {event.actor_id for event in events})
    return AuditTrail(events, actor_names, next_cursor)
