"""Enforces the limits that apply to every customer: daily cash and the security period."""

from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal

from kervan.auth.actor import SELECT_ACTORS, Actor, SecurityPeriod, build_actor
from kervan.auth.models import User
from kervan.auth.security_period import get_security_period
from kervan.common.calendar import get_local_date, get_start_of_day
from kervan.common.database.transaction import Transaction
from kervan.common.errors import InvalidRequestError, ServiceUnavailableError
from kervan.common.money import ZERO, Currency, round_amount
from kervan.payment_controls.outflows import Outflow, lock_outflows, sum_outflows
from kervan.payment_controls.payments import Payment, PaymentKind
from kervan.rates.current import get_valuation_rates

# A security period exempts these kinds, whose money stays with the customer or repays a debt.
INTERNAL_KINDS = frozenset(
    {
        PaymentKind.CARD_DEBT_PAYMENT,
        PaymentKind.LOAN_REPAYMENT,
        PaymentKind.PARTICIPATION_DEPOSIT,
        PaymentKind.TRADE,
    }
)


class CashLimitError(InvalidRequestError):
    code = "cash_limit_exceeded"


class SecurityPeriodLimitError(InvalidRequestError):
    code = "security_period_limit_exceeded"


def reserve_personal_limits(
    transaction: Transaction, actor: Actor, currency: Currency, payment: Payment
) -> bool:
    """Counts `payment` against the cash and security period limits, or raises.

    Returns False if a company user exceeds the security period limit and so needs approval.
    """
    period = _get_applicable_period(transaction, actor, payment)
    is_cash = payment.kind is PaymentKind.ATM_WITHDRAWAL
    if period is None and not is_cash:
        return True
    lock_outflows(transaction, actor.customer_id)
    if actor.is_corporate and exceeds_security_period(transaction, actor, currency, payment):
        return False
    require_personal_limits(transaction, actor, currency, payment)
    _insert_outflow(transaction, actor.customer_id, actor if period else None, currency, payment)
    return True


def reserve_card_cash(
    transaction: Transaction, customer_id: str, subject_id: str, amount: Decimal
) -> None:
    """Counts a card's ATM withdrawal of `amount` TRY, which has no signed-in user, or raises."""
    payment = Payment(PaymentKind.ATM_WITHDRAWAL, subject_id, amount)
    individual = transaction.execute(
        SELECT_ACTORS.where(User.customer_id == customer_id, User.role.is_(None))
    ).one_or_none()
    if individual is not None:
        reserve_personal_limits(transaction, build_actor(individual), Currency.TRY, payment)
        return
    lock_outflows(transaction, customer_id)
    _require_cash_limit(transaction, customer_id, amount)
    _insert_outflow(transaction, customer_id, None, Currency.TRY, payment)


def require_personal_limits(
    transaction: Transaction, actor: Actor, currency: Currency, payment: Payment
) -> None:
    """Raises if `payment` exceeds a limit. Reserves nothing, so it can precede the confirmation."""
    period = get_security_period(transaction, actor)
    if period and exceeds_security_period(transaction, actor, currency, payment):
        remaining = calculate_period_remainder(transaction, actor, period)
        raise SecurityPeriodLimitError(
            f"amount={payment.amount} {currency} exceeds remaining={remaining} TRY",
            field="amount",
            locked_until=period.ends_at,
            values={
                "remaining": str(remaining),
                "currency": Currency.TRY,
                "securityReason": period.reason,
            },
        )
    if payment.kind is PaymentKind.ATM_WITHDRAWAL:
        _require_cash_limit(transaction, actor.customer_id, payment.amount)


def exceeds_security_period(
    transaction: Transaction, actor: Actor, currency: Currency, payment: Payment
) -> bool:
    period = _get_applicable_period(transaction, actor, payment)
    if period is None:
        return False
    try_value = convert_to_try(transaction, {currency: payment.amount - payment.exempt_amount})
    return try_value > calculate_period_remainder(transaction, actor, period)


def calculate_period_remainder(
    transaction: Transaction, actor: Actor, period: SecurityPeriod
) -> Decimal:
    """Returns the unused TRY limit, counting at most the last `security_period_hours`."""
    settings = transaction.settings
    window_start = transaction.now - timedelta(hours=settings.security_period_hours)
    since = max(period.started_at, window_start)
    usage = sum_outflows(transaction, actor.customer_id, since, Outflow.user_id == actor.user_id)
    return max(settings.security_period_limit - usage, ZERO)


def convert_to_try(transaction: Transaction, amounts: Mapping[Currency, Decimal]) -> Decimal:
    if amounts.keys() <= {Currency.TRY}:
        return amounts.get(Currency.TRY, ZERO)
    rates = get_valuation_rates(transaction)
    if unpriced := amounts.keys() - rates.keys():
        raise ServiceUnavailableError(f"no rate is known for currencies={sorted(unpriced)}")
    return round_amount(sum((rates[item] * amount for item, amount in amounts.items()), ZERO))


def _get_applicable_period(
    transaction: Transaction, actor: Actor, payment: Payment
) -> SecurityPeriod | None:
    period = get_security_period(transaction, actor)
    if period is None or payment.kind in INTERNAL_KINDS or payment.exempt_amount >= payment.amount:
        return None
    is_earlier_instruction = payment.instructed_at and payment.instructed_at < period.started_at
    return None if is_earlier_instruction else period


def _require_cash_limit(transaction: Transaction, customer_id: str, amount: Decimal) -> None:
    midnight = get_start_of_day(get_local_date(transaction.now))
    usage = sum_outflows(transaction, customer_id, midnight, Outflow.is_cash.is_(True))
    remaining = max(transaction.settings.daily_cash_limit - usage, ZERO)
    if amount > remaining:
        raise CashLimitError(
            f"amount={amount} exceeds remaining={remaining} TRY",
            field="amount",
            values={"remaining": str(remaining), "currency": Currency.TRY},
        )


def _insert_outflow(
    transaction: Transaction,
    customer_id: str,
    period_owner: Actor | None,
    currency: Currency,
    payment: Payment,
) -> None:
    amount = payment.amount - payment.exempt_amount
    transaction.insert_record(
        Outflow(
            id=payment.subject_id,
            customer_id=customer_id,
            user_id=period_owner.user_id if period_owner else None,
            is_cash=payment.kind is PaymentKind.ATM_WITHDRAWAL,
            amount=amount,
            try_value=convert_to_try(transaction, {currency: amount}),
            created_at=transaction.now,
        )
    )
