"""Grants a company's admins their initial permissions on a new account."""

from decimal import ROUND_FLOOR, Decimal

from sqlalchemy import select

from kervan.auth.models import Permission, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency, round_amount
from kervan.ledger.models import Account, AccountStatus, AccountType
from kervan.payment_controls.models import SigningRule
from kervan.rates.current import get_valuation_rates


def grant_new_account(transaction: Transaction, account: Account) -> None:
    """Copies the admins' permissions and the signing rule from the company's TRY accounts.

    Each admin's limits come from the oldest TRY account that they can see, and the rule is the
    strictest one. Amounts are converted at today's rate. On a company's first account and on a
    credit card, payment limits start at zero and staff set them.
    """
    admin_ids = transaction.execute(
        select(User.id).where(User.customer_id == account.customer_id, User.role == Role.ADMIN)
    ).scalars()
    permissions = {
        admin_id: Permission(user_id=admin_id, account_id=account.id, can_initiate=True)
        for admin_id in admin_ids
    }
    if not permissions:
        return
    source_ids = _list_lira_account_ids(transaction, account)
    if account.type is AccountType.CREDIT_CARD or not source_ids:
        for permission in permissions.values():
            permission.can_approve = True
    else:
        rate = get_valuation_rates(transaction).get(account.currency)
        select_newest_first = (
            select(Permission)
            .where(Permission.account_id.in_(source_ids), Permission.user_id.in_(permissions))
            .order_by(Permission.account_id.desc())
        )
        for source in transaction.fetch_all(select_newest_first):
            permissions[source.user_id] = _convert_permission(source, account, rate)
        _copy_signing_rule(transaction, source_ids, account, rate)
    transaction.insert_records(list(permissions.values()))


def _list_lira_account_ids(transaction: Transaction, account: Account) -> list[str]:
    statement = select(Account.id).where(
        Account.customer_id == account.customer_id,
        Account.id != account.id,
        Account.currency == Currency.TRY,
        Account.type == AccountType.COMMERCIAL,
        Account.status == AccountStatus.OPEN,
    )
    return list(transaction.execute(statement).scalars())


def _convert_permission(source: Permission, account: Account, rate: Decimal | None) -> Permission:
    daily_limit, approval_limit = source.daily_limit, source.approval_limit
    return Permission(
        user_id=source.user_id,
        account_id=account.id,
        can_initiate=True,
        can_approve=source.can_approve,
        transaction_limit=_convert_amount(source.transaction_limit, rate),
        daily_limit=None if daily_limit is None else _convert_amount(daily_limit, rate),
        approval_limit=None if approval_limit is None else _convert_amount(approval_limit, rate),
    )


def _copy_signing_rule(
    transaction: Transaction, source_ids: list[str], account: Account, rate: Decimal | None
) -> None:
    rules = transaction.fetch_all(select(SigningRule).where(SigningRule.account_id.in_(source_ids)))
    if rules:
        threshold = _convert_amount(min(rule.dual_approval_threshold for rule in rules), rate)
        transaction.insert_record(
            SigningRule(account_id=account.id, dual_approval_threshold=threshold)
        )


def _convert_amount(lira_amount: Decimal, rate: Decimal | None) -> Decimal:
    """Converts `lira_amount` at `rate`. Returns zero if `rate` is None (never quoted)."""
    return ZERO if rate is None else round_amount(lira_amount / rate, ROUND_FLOOR)
