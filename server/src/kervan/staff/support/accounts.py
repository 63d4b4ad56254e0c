"""An account's statement and holds, and the holds that staff place on it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta

from sqlalchemy import select

from kervan.accounts.balance_history import STATEMENT_INDEX_HINT
from kervan.accounts.service import can_take_payments
from kervan.auth.models import Customer
from kervan.common.calendar import get_start_of_day
from kervan.common.database.paging import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from kervan.common.database.transaction import Transaction
from kervan.common.money import localize_money
from kervan.common.schemas import Id
from kervan.common.text import LocalizedText
from kervan.ledger.holds import place_hold, release_hold
from kervan.ledger.models import Account, Hold, HoldStatus, Posting, SubjectType
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users
from kervan.staff.audit import record_staff_action
from kervan.staff.customers import get_customer
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import ReasonForm, TypedPositiveAmount, consume_form_id
from kervan.staff.models import StaffUser

HOLD_COUNTERPARTY = "Kervan Katılım"
PLACED_TITLE = LocalizedText("Hesabınıza bloke kondu", "A hold was placed on your account")
PLACED_BODY = LocalizedText(
    "···{iban} hesabınızda {amount} bloke edildi. Ayrıntılar için bize ulaşın.",
    "We placed a hold of {amount} on your account ···{iban}. Contact us for details.",
)
RELEASED_TITLE = LocalizedText("Bloke kaldırıldı", "A hold was released")
RELEASED_BODY = LocalizedText(
    "···{iban} hesabınızdaki {amount} tutarındaki bloke kaldırıldı.",
    "We released the hold of {amount} on your account ···{iban}.",
)
CANNOT_HOLD = LocalizedText(
    "Yalnızca açık bir cari veya maden hesabına bloke konabilir.",
    "A hold can be placed only on an open current or metal account.",
)
NOT_STAFF_HOLD = LocalizedText(
    "Yalnızca personelin koyduğu ve süren bir bloke kaldırılabilir.",
    "Only an active hold that staff placed can be released.",
)


class HoldForm(ReasonForm):
    form_id: Id
    amount: TypedPositiveAmount


@dataclass(frozen=True, slots=True)
class AccountOverview:
    account: Account
    customer: Customer
    holds: Sequence[Hold]
    can_place_hold: bool
    postings: Sequence[Posting]
    # The id of the last posting, if older ones exist.
    next_cursor: int | None


def view_account(
    transaction: Transaction,
    staff_user: StaffUser,
    account_id: str,
    last_day: date | None,
    cursor: int | None,
) -> AccountOverview:
    account = transaction.get_record(Account, account_id)
    customer = get_customer(transaction, account.customer_id)
    record_staff_action(
        transaction, staff_user, "staff.account_viewed", account_id, customer_id=customer.id
    )
    holds = select(Hold).where(Hold.account_id == account_id, Hold.status == HoldStatus.ACTIVE)
    postings = _list_postings(transaction, account_id, last_day, cursor)
    has_next_page = len(postings) > DEFAULT_PAGE_SIZE
    return AccountOverview(
        account=account,
        customer=customer,
        holds=transaction.fetch_all(holds.order_by(Hold.id.desc()).limit(MAX_PAGE_SIZE)),
        can_place_hold=can_take_payments(account),
        postings=postings[:DEFAULT_PAGE_SIZE],
        next_cursor=postings[DEFAULT_PAGE_SIZE - 1].id if has_next_page else None,
    )


def place_staff_hold(
    transaction: Transaction, staff_user: StaffUser, account_id: str, form: HoldForm
) -> None:
    consume_form_id(transaction, form.form_id)
    account = transaction.get_record(Account, account_id, lock=True)
    if not can_take_payments(account):
        raise ActionConflictError(
            f"account_id={account_id} does not allow a staff hold", CANNOT_HOLD
        )
    hold_id = place_hold(
        transaction,
        SubjectType.STAFF_HOLD,
        form.form_id,
        account_id,
        form.amount,
        HOLD_COUNTERPARTY,
    )
    hold = transaction.get_record(Hold, hold_id)
    notice = Notice(PLACED_TITLE, PLACED_BODY, NotificationTarget.HELP, account_id)
    _audit_and_notify(transaction, staff_user, hold, "account.hold_placed", form.reason, notice)


def release_staff_hold(
    transaction: Transaction, staff_user: StaffUser, account_id: str, hold_id: str, reason: str
) -> None:
    hold = transaction.get_record(Hold, hold_id, lock=True)
    is_staff_hold = hold.account_id == account_id and hold.subject_type is SubjectType.STAFF_HOLD
    if not is_staff_hold or hold.status is not HoldStatus.ACTIVE:
        raise ActionConflictError(f"hold_id={hold_id} is not an active staff hold", NOT_STAFF_HOLD)
    release_hold(transaction, hold_id)
    notice = Notice(RELEASED_TITLE, RELEASED_BODY, NotificationTarget.ACCOUNT, account_id)
    _audit_and_notify(transaction, staff_user, hold, "account.hold_released", reason, notice)


def _list_postings(
    transaction: Transaction, account_id: str, last_day: date | None, cursor: int | None
) -> Sequence[Posting]:
    statement = select(Posting).where(Posting.account_id == account_id)
    if last_day is not None:
        statement = statement.where(
            Posting.posted_at < get_start_of_day(last_day + timedelta(days=1))
        )
    if cursor and (last := transaction.fetch_one(select(Posting).where(Posting.id == cursor))):
        statement = statement.where(Posting.posted_at < last.posted_at)
    statement = statement.with_hint(Posting, STATEMENT_INDEX_HINT)
    return transaction.fetch_all(
        statement.order_by(Posting.posted_at.desc()).limit(DEFAULT_PAGE_SIZE + 1)
    )


def _audit_and_notify(
    transaction: Transaction,
    staff_user: StaffUser,
    hold: Hold,
    action: str,
    reason: str,
    template: Notice,
) -> None:
    account = transaction.get_record(Account, hold.account_id)
    record_staff_action(
        transaction,
        staff_user,
        action,
        hold.id,
        customer_id=account.customer_id,
        details={"amount": str(hold.amount), "currency": account.currency, "staff_reason": reason},
    )
    amount = localize_money(hold.amount, account.currency)
    body = template.body.fill_template(iban=account.iban[-4:], amount=amount)
    notify_account_users(transaction, account.id, replace(template, body=body))
