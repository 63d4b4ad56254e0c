from kervan.common.audit import record_audit_event
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.participation.models import Participation, ParticipationStatus
from kervan.participation.rules import Profit
from kervan.participation.terms import end_term, get_latest_term, start_term

RENEWED_TITLE = LocalizedText(
    tr="Katılma hesabınızın vadesi yenilendi", en="Your participation account has renewed"
)
PROFIT_BODY = LocalizedText(
    tr="Hesabınıza {amount} net kâr payı eklendi.",
    en="A net profit share of {amount} was added to your account.",
)
LOSS_BODY = LocalizedText(
    tr="Havuz bu vadede zarar etti. Payınıza düşen {amount} anaparanızdan düşüldü.",
    en="The pool made a loss this term. Your share, {amount}, was taken from your principal.",
)


def settle_matured_term(transaction: Transaction, participation_id: str) -> None:
    """End the running term if it is due, and start the next. A late run prices the same days."""
    participation = transaction.get_record(Participation, participation_id, lock=True)
    term = get_latest_term(transaction, participation)
    is_due = term.maturity_date <= get_local_date(transaction.now)
    if participation.status is not ParticipationStatus.OPEN or not is_due:
        return
    profit = end_term(transaction, participation, term, term.maturity_date)
    start_term(transaction, participation, term.principal + profit.net, term.maturity_date)
    record_audit_event(
        transaction,
        "participation.renewed",
        actor_id=None,
        customer_id=participation.customer_id,
        subject_id=participation_id,
        details={"amount": str(profit.net), "currency": participation.currency},
    )
    _notify_renewal(transaction, participation, profit)


def _notify_renewal(transaction: Transaction, participation: Participation, profit: Profit) -> None:
    template = LOSS_BODY if profit.net < 0 else PROFIT_BODY
    body = template.fill_template(amount=localize_money(abs(profit.net), participation.currency))
    account_id = str(participation.account_id)
    notice = Notice(RENEWED_TITLE, body, NotificationTarget.ACCOUNT, account_id)
    notify_account_users(transaction, account_id, notice)
