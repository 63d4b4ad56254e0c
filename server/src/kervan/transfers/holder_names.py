"""Checks a typed name against the holder of a Kervan IBAN, without revealing the holder.

A mismatch error commits the transaction in order to persist the rate limit counters, so run the
check before writing any record.
"""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import bindparam, select

from kervan.accounts.service import PAYABLE_TYPES
from kervan.auth.actor import Actor
from kervan.auth.models import Customer, CustomerKind
from kervan.common.database.transaction import Transaction
from kervan.common.errors import RateLimitedError
from kervan.common.rate_limits import consume_rate_limit, require_unused_rate_limit
from kervan.ledger.models import Account, AccountStatus
from kervan.transfers.banks import is_own_bank
from kervan.transfers.errors import NameCheckLimitError, RecipientNameMismatchError
from kervan.transfers.name_matching import is_holder_name

LOOKUP_PERIOD = timedelta(hours=1)
MISMATCH_LIMIT_NAME = "recipient_name_mismatch"

SELECT_HOLDERS = (
    select(Account.iban, Customer.id, Customer.name, Customer.kind)
    .join_from(Account, Customer)
    .where(
        Account.iban.in_(bindparam("ibans", expanding=True)),
        Account.status == AccountStatus.OPEN,
        Account.type.in_(PAYABLE_TYPES),
    )
)

# A tuple of an IBAN and the name that was typed for it.
NamedIban = tuple[str, str]


def require_holder_name(
    transaction: Transaction, actor: Actor, iban: str, name: str, *, field: str
) -> None:
    """Raises unless `name` matches the holder. `field` names the request field in the error."""
    if find_name_mismatches(transaction, actor, [(iban, name)]):
        raise RecipientNameMismatchError(f"{field} is not the holder's name", field=field)


def find_name_mismatches(
    transaction: Transaction, actor: Actor, recipients: Collection[NamedIban]
) -> set[NamedIban]:
    """Returns the `recipients` whose name does not match.

    Only payable Kervan IBANs are checked. A call with any number of mismatches counts as one
    lookup.
    """
    ibans = {iban for iban, _ in recipients if is_own_bank(transaction.settings, iban)}
    if not ibans:
        return set()
    transaction.require_no_written_records()
    holders = {row.iban: row for row in transaction.execute(SELECT_HOLDERS, ibans=list(ibans))}
    if any(holder.id != actor.customer_id for holder in holders.values()):
        # Once the mismatch limit is reached the correct name fails too. Otherwise a success would
        # confirm a guess.
        limit = transaction.settings.recipient_lookup_limit
        require_unused_rate_limit(transaction, MISMATCH_LIMIT_NAME, actor.user_id, limit)
    mismatches = {
        (iban, name)
        for iban, name in recipients
        if (holder := holders.get(iban))
        and not is_holder_name(name, holder.name, is_company=holder.kind is CustomerKind.CORPORATE)
    }
    if mismatches:
        _count_mismatch(transaction, actor)
    return mismatches


def count_name_lookup(transaction: Transaction, actor: Actor) -> None:
    limit = transaction.settings.recipient_lookup_limit
    consume_rate_limit(transaction, "recipient_lookup", actor.user_id, limit, LOOKUP_PERIOD)


def _count_mismatch(transaction: Transaction, actor: Actor) -> None:
    """Increments the mismatch counter and the lookup counter.

    Only the mismatch counter blocks a correct name, so that lookups alone never block a payment.
    """
    limit = transaction.settings.recipient_lookup_limit
    consume_rate_limit(transaction, MISMATCH_LIMIT_NAME, actor.user_id, limit, LOOKUP_PERIOD)
    try:
        count_name_lookup(transaction, actor)
    except RateLimitedError as error:
        raise NameCheckLimitError(error.detail, **error.extensions) from error
