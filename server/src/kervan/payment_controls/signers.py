"""Loads the users who can pay or approve on a company's account, with their sponsors."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import Row, bindparam, select

from kervan.auth.models import Permission, User
from kervan.auth.policy import ROLE_CAPABILITIES, Capability
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.payment_controls.models import SigningRule, UserSponsor

SELECT_SIGNERS = (
    select(Permission, User.role, UserSponsor.sponsor_id, SigningRule.dual_approval_threshold)
    .join(User, User.id == Permission.user_id)
    .outerjoin(UserSponsor, UserSponsor.user_id == Permission.user_id)
    .outerjoin(SigningRule, SigningRule.account_id == Permission.account_id)
    .where(Permission.account_id.in_(bindparam("account_ids", expanding=True)), User.is_active)
)


@dataclass(frozen=True, slots=True)
class Signer:
    """One user's rights on one account. A limit of None means no limit."""

    user_id: str
    sponsor_ids: frozenset[str] = frozenset()
    can_initiate: bool = False
    can_approve: bool = False
    transaction_limit: Decimal = ZERO
    daily_limit: Decimal | None = None
    approval_limit: Decimal | None = None

    @property
    def identity_ids(self) -> frozenset[str]:
        """The ids of everyone who could sign in as this user: the user and their sponsors."""
        return self.sponsor_ids | {self.user_id}

    def can_pay_amount(self, amount: Decimal) -> bool:
        return self.can_initiate and amount <= self.transaction_limit

    def can_approve_amount(self, amount: Decimal) -> bool:
        return self.can_approve and (self.approval_limit is None or amount <= self.approval_limit)


@dataclass(frozen=True, slots=True)
class AccountSigners:
    account_id: str
    signers_by_id: dict[str, Signer]
    dual_approval_threshold: Decimal | None

    def get_signer(self, user_id: str) -> Signer:
        """Returns a Signer without rights for a user who is inactive or cannot see the account."""
        return self.signers_by_id.get(user_id) or Signer(user_id)

    def get_required_approval_count(self, amount: Decimal) -> int:
        threshold = self.dual_approval_threshold
        return 2 if threshold is not None and amount > threshold else 1


def load_signers(transaction: Transaction, account_id: str) -> AccountSigners:
    return load_signers_by_account(transaction, [account_id])[account_id]


def load_signers_by_account(
    transaction: Transaction, account_ids: Collection[str]
) -> dict[str, AccountSigners]:
    rows = transaction.execute(SELECT_SIGNERS, account_ids=list(account_ids)).all()
    return {
        account_id: _build_signers(
            account_id, [row for row in rows if row.account_id == account_id]
        )
        for account_id in account_ids
    }


def _build_signers(account_id: str, rows: Sequence[Row[*tuple[Any, ...]]]) -> AccountSigners:
    """Builds the signers from the `rows` of SELECT_SIGNERS: one row per user and sponsor."""
    sponsor_ids: dict[str, set[str]] = defaultdict(set)
    for row in rows:
        if row.sponsor_id is not None:
            sponsor_ids[row.user_id].add(row.sponsor_id)
    signers_by_id = {
        row.user_id: Signer(
            user_id=row.user_id,
            sponsor_ids=frozenset(sponsor_ids[row.user_id]),
            can_initiate=row.can_initiate and Capability.PAY in ROLE_CAPABILITIES[row.role],
            can_approve=row.can_approve and Capability.APPROVE in ROLE_CAPABILITIES[row.role],
            transaction_limit=row.transaction_limit,
            daily_limit=row.daily_limit,
            approval_limit=row.approval_limit,
        )
        for row in rows
    }
    threshold = rows[0].dual_approval_threshold if rows else None
    return AccountSigners(account_id, signers_by_id, threshold)
