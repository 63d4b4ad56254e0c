"""Applies staff changes to a company's users. The caller has authorised the staff user."""

from collections.abc import Sequence

from kervan.auth.models import Customer, User
from kervan.common.database.transaction import Transaction
from kervan.common.errors import NotFoundError
from kervan.companies import changes, users
from kervan.companies.lost_rights import WaitingKinds
from kervan.companies.models import CompanyChange
from kervan.companies.schemas import PermissionGrant
from kervan.companies.states import load_user_state, restrict_grants
from kervan.companies.user_plans import complete_approval_limit


def lock_change(transaction: Transaction, change_id: str) -> CompanyChange:
    """Locks the company's row, which guards all of its changes, and reads the change again."""
    customer_id = transaction.get_record(CompanyChange, change_id).customer_id
    transaction.get_record(Customer, customer_id, lock=True)
    return transaction.get_record(CompanyChange, change_id)


def set_user_permissions(
    transaction: Transaction, kinds: WaitingKinds, user_id: str, grants: Sequence[PermissionGrant]
) -> None:
    """Replace the user's permissions on all of the company's open accounts."""
    customer_id = transaction.get_record(User, user_id).customer_id
    transaction.get_record(Customer, customer_id, lock=True)
    user = transaction.get_record(User, user_id)
    if user.role is None:
        raise NotFoundError("CompanyUser", user_id)
    accounts = users.list_company_accounts(transaction, customer_id)
    users.require_grants_within({account.id for account in accounts}, grants)
    old = load_user_state(transaction, user)
    completed = [complete_approval_limit(item, old.grants.get(item.account_id)) for item in grants]
    new = old.model_copy(update={"grants": restrict_grants(completed, user.role)})
    change = changes.insert_change(transaction, customer_id, None, user_id, old, new)
    changes.apply_change(transaction, kinds, change)
