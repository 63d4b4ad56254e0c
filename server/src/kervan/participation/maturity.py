from decimal import Decimal

from kervan.common.audit import record_audit_event
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.participation.models import MaturityInstruction, Participation, ParticipationStatus
from kervan.participation.payouts import close_participation, post_payout
from kervan.participation.terms import end_term, get_latest_term, start_term

RENEWED_TITLE = LocalizedText(
    tr="Katılma hesabınızın vadesi yenilendi", en="Your participation account has renewed"
)
PROFIT_BODY = LocalizedText(
    tr="Hesabınıza {amount} net kâr payı eklendi.",
    en="A net profit share of {amount} was added to your account.",
)
PAID_OUT_BODY = LocalizedText(
    tr="{amount} net kâr payı cari hesabınıza aktarıldı; anaparanız yeni vadeye başladı.",
    en="A net profit share of {amount} went to your current account. Your principal has renewed.",
)
CLOSED_TITLE = LocalizedText(
    tr="Katılma hesabınız vadesinde kapandı", en="Your participation account closed at maturity"
)
CLOSED_BODY = LocalizedText(
    tr="Talimatınız üzerine {amount} cari hesabınıza aktarıldı.",
    en="As you instructed, {amount} went to your current account.",
)
LOSS_BODY = LocalizedText(
    tr="Havuz bu vadede zarar etti. Payınıza düşen {amount} anaparanızdan düşüldü.",
    en="The pool made a loss this term. Your share, {amount}, was taken from your principal.",
)


def settle_matured_term(transaction: Transaction, participation_id: str) -> None:
    """Ends the running term if it is due, and applies the maturity instruction.

    The term is priced at its maturity date, so a late run gives the same result.
    """
    participation = transaction.get_record(Participation, participation_id, lock=True)
    term = get_latest_term(transaction, participation)
    is_due = term.maturity_date <= get_local_date(transaction.now)
    if participation.status is not ParticipationStatus.OPEN or not is_due:
        return
    profit = end_term(transaction, participation, term, term.maturity_date).net
    balance = term.principal + profit
    instruction, to_account_id = participation.maturity_instruction, participation.payout_account_id

    if to_account_id and instruction is MaturityInstruction.CLOSE:
        close_participation(transaction, participation, to_account_id, balance)
        notice = _build_notice(participation, CLOSED_TITLE, CLOSED_BODY, balance, to_account_id)
        action = "participation.closed"
    elif to_account_id and profit > 0:
        post_payout(transaction, participation, to_account_id, profit)
        start_term(transaction, participation, term.principal, term.maturity_date)
        notice = _build_notice(participation, RENEWED_TITLE, PAID_OUT_BODY, profit, to_account_id)
        action = "participation.renewed"
    else:
        start_term(transaction, participation, balance, term.maturity_date)
        body = LOSS_BODY if profit < 0 else PROFIT_BODY
        notice = _build_notice(
            participation, RENEWED_TITLE, body, abs(profit), participation.account_id
        )
        action = "participation.renewed"

    notify_account_users(transaction, str(participation.account_id), notice)
    record_audit_event(
        transaction,
        action,
        actor_id=None,
        customer_id=participation.customer_id,
        subject_id=participation_id,
        details={"amount": str(profit), "currency": participation.currency},
    )


def _build_notice(
    participation: Participation,
    title: LocalizedText,
    template: LocalizedText,
    amount: Decimal,
    account_id: str | None,
) -> Notice:
    body = template.fill_template(amount=localize_money(amount, participation.currency))
    return Notice(title, body, NotificationTarget.ACCOUNT, account_id)
