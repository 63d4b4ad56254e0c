"""Applies the security period's limit to transfers.

Recipients that were paid before the period started are exempt.
"""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import select

from kervan.auth.actor import Actor
from kervan.auth.security_period import get_security_period
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.payment_controls.personal_limits import (
    exceeds_security_period,
    require_personal_limits,
)
from kervan.transfers.corrections import IS_CORRECTED
from kervan.transfers.models import Transfer, TransferStatus


def list_known_ibans(transaction: Transaction, actor: Actor, ibans: Collection[str]) -> set[str]:
    """Returns the `ibans` that were paid before the current security period, if there is one.

    An IBAN is excluded if staff reversed any of those transfers, because it may be a fraudster's.
    """
    period = get_security_period(transaction, actor)
    if period is None:
        return set()
    statement = select(Transfer.to_iban, IS_CORRECTED.label("is_corrected")).where(
        Transfer.customer_id == actor.customer_id,
        Transfer.to_iban.in_(ibans),
        Transfer.status == TransferStatus.SENT,
        Transfer.sent_at < period.started_at,
    )
    rows = transaction.execute(statement.distinct()).all()
    return {row.to_iban for row in rows} - {row.to_iban for row in rows if row.is_corrected}


def build_transfer_payment(
    transaction: Transaction, actor: Actor, draft: Transfer, instructed_at: datetime | None = None
) -> Payment:
    is_exempt = draft.is_own_account or list_known_ibans(transaction, actor, [draft.to_iban])
    return Payment(
        PaymentKind.TRANSFER,
        draft.id,
        draft.amount,
        draft.fee,
        draft.to_name,
        exempt_amount=draft.amount if is_exempt else ZERO,
        instructed_at=instructed_at,
    )


def is_above_period_limit(transaction: Transaction, actor: Actor, draft: Transfer) -> bool:
    payment = build_transfer_payment(transaction, actor, draft)
    return exceeds_security_period(transaction, actor, draft.currency, payment)


def require_within_period_limit(transaction: Transaction, actor: Actor, draft: Transfer) -> None:
    """Raises if an individual's draft exceeds the security period's limit.

    A company user's draft is not checked here, because it goes to approval instead.
    """
    if not actor.is_corporate:
        payment = build_transfer_payment(transaction, actor, draft)
        require_personal_limits(transaction, actor, draft.currency, payment)
