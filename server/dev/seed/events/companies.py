"""Seeds the company's second admin, a dual-approval rule and a pending user change."""

from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal

from dev import factories
from dev.seed.context import SeedContext, SeedEvent
from kervan.auth.actor import load_actor
from kervan.auth.models import Role, User
from kervan.common.database.models import JsonObject, generate_id
from kervan.common.database.transaction import Transaction
from kervan.companies import changes, users
from kervan.companies.schemas import PermissionGrant
from kervan.companies.states import SigningRuleState, load_grants, load_user_state
from kervan.companies.user_plans import plan_user_change

DUAL_APPROVAL_THRESHOLD = Decimal("1000000.00")
REQUESTED_APPROVAL_LIMIT = Decimal("1500000.00")


def list_events(context: SeedContext) -> Iterator[SeedEvent]:
    company, end_time, admin_id = context.company, context.end_time, generate_id()
    login = context.logins["company"]["secondAdmin"]
    yield context.create_event(context.start_time, _add_second_admin, company, admin_id, login)
    yield context.create_event(end_time - timedelta(days=6), _set_signing_rule, company, admin_id)
    yield context.create_event(end_time - timedelta(hours=3), _request_promotion, company, admin_id)


def _add_second_admin(
    transaction: Transaction, company: factories.Company, admin_id: str, login: JsonObject
) -> None:
    first_admin = company.users[Role.ADMIN]
    admin = transaction.insert_record(
        User(
            id=admin_id,
            customer_id=company.customer.id,
            national_id=login["nationalId"],
            name="Hakan Aksoy",
            phone=login["phone"],
            role=Role.ADMIN,
            id_card_serial_hash=first_admin.id_card_serial_hash,
            password_hash=first_admin.password_hash,
            can_view_salaries=True,
            created_at=transaction.now,
        )
    )
    grants = load_grants(transaction, first_admin.id, Role.ADMIN)
    users.replace_permissions(transaction, admin, grants, grants.values())


def _set_signing_rule(transaction: Transaction, company: factories.Company, admin_id: str) -> None:
    old = SigningRuleState(dual_approval_threshold=None)
    new = SigningRuleState(dual_approval_threshold=DUAL_APPROVAL_THRESHOLD)
    change = changes.insert_change(
        transaction, company.customer.id, admin_id, company.account.id, old, new
    )
    changes.apply_change(transaction, (), change)


def _request_promotion(transaction: Transaction, company: factories.Company, admin_id: str) -> None:
    viewer = transaction.get_record(User, company.users[Role.VIEWER].id)
    old = load_user_state(transaction, viewer)
    grants = {
        account.id: PermissionGrant(account_id=account.id) for account in company.accounts.values()
    }
    grants[company.account.id] = PermissionGrant(
        account_id=company.account.id, can_approve=True, approval_limit=REQUESTED_APPROVAL_LIMIT
    )
    requested = old.model_copy(update={"role": Role.APPROVER})
    admin = load_actor(transaction, admin_id)
    plan = plan_user_change(transaction, admin, viewer, old, requested, list(grants.values()))
    change = changes.insert_change(
        transaction, company.customer.id, admin_id, viewer.id, plan.old, plan.new
    )
    changes.request_approval(transaction, change)
