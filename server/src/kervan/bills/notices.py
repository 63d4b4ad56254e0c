from dataclasses import dataclass
from datetime import date

from sqlalchemy import select

from kervan.auth.models import User
from kervan.auth.policy import ROLE_CAPABILITIES, Capability
from kervan.bills.models import Bill, BillInstruction, BillPayment, BillSubscription
from kervan.common.database.transaction import Transaction
from kervan.common.money import ZERO, Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_account_users, notify_users


@dataclass(frozen=True, slots=True)
class BillNotice:
    """`body` is a template, which can use `{name}`, `{amount}`, `{date}` and `{cap}`."""

    title: LocalizedText
    body: LocalizedText


NEW_BILL_TITLE = LocalizedText(tr="Yeni faturanız var", en="You have a new bill")
NOT_PAID_TITLE = LocalizedText(tr="Faturanız ödenemedi", en="Your bill could not be paid")
NEW_BILL = BillNotice(
    NEW_BILL_TITLE,
    LocalizedText(tr="{name}: {amount}, son ödeme {date}.", en="{name}: {amount}, due on {date}."),
)
NEW_AUTOMATIC_BILL = BillNotice(
    NEW_BILL_TITLE,
    LocalizedText(
        tr="{name}: {amount}. {date} tarihinde otomatik ödenecek.",
        en="{name}: {amount}. It will be paid automatically on {date}.",
    ),
)
ABOVE_CAP = BillNotice(
    LocalizedText(tr="Faturanız üst limiti aşıyor", en="A bill is above your cap"),
    LocalizedText(
        tr="{name}: {amount}. {cap} limitinizi aştığı için otomatik ödenmeyecek. Son ödeme {date}.",
        en="{name}: {amount}. That is above your cap of {cap}, so pay it yourself by {date}.",
    ),
)
REMINDER = BillNotice(
    LocalizedText(tr="Son ödeme günü yaklaşıyor", en="A bill is due soon"),
    LocalizedText(
        tr="{name}: {amount}, son ödeme {date}. Bu fatura otomatik ödenmeyecek.",
        en="{name}: {amount}, due on {date}. It will not be paid automatically.",
    ),
)
INSUFFICIENT_FUNDS = BillNotice(
    NOT_PAID_TITLE,
    LocalizedText(
        tr="{name}: {amount} için bakiyeniz yetmedi. Hesaba para geldiğinde ödeyeceğiz.",
        en="{name}: your balance does not cover {amount}. We will pay it once money arrives.",
    ),
)
BILLER_UNAVAILABLE = BillNotice(
    NOT_PAID_TITLE,
    LocalizedText(
        tr="{name}: kuruma ulaşamıyoruz, denemeyi sürdüreceğiz. {amount}, son ödeme {date}.",
        en="{name}: we cannot reach the biller and will keep trying. {amount} is due on {date}.",
    ),
)
NOT_PAID = BillNotice(
    NOT_PAID_TITLE,
    LocalizedText(
        tr="{name}: {amount} otomatik ödenemedi. Lütfen kendiniz ödeyin. Son ödeme {date}.",
        en="{name}: {amount} could not be paid automatically. Please pay it yourself by {date}.",
    ),
)
PAID = BillNotice(
    LocalizedText(tr="Faturanız ödendi", en="Your bill was paid"),
    LocalizedText(
        tr="{name}: {amount} otomatik ödendi.", en="{name}: {amount} paid automatically."
    ),
)
REFUNDED = BillNotice(
    LocalizedText(tr="Ödemeniz iade edildi", en="Your payment was refunded"),
    LocalizedText(
        tr="{name} için ödemeniz tamamlanamadı. {amount} iade edildi.",
        en="Your payment to {name} did not go through. {amount} was refunded.",
    ),
)


def notify_about_bill(
    transaction: Transaction,
    subscription: BillSubscription,
    instruction: BillInstruction | None,
    bill: Bill,
    template: BillNotice,
) -> None:
    """Notifies the users of `instruction.account_id`.

    If `instruction` is None, notifies every user who can pay.
    """
    body = template.body.fill_template(
        name=subscription.name,
        amount=localize_money(bill.amount, Currency.TRY),
        date=_localize_date(bill.due_date),
        cap=localize_money(instruction.cap if instruction else ZERO, Currency.TRY),
    )
    notice = Notice(template.title, body, NotificationTarget.BILL_SUBSCRIPTION, subscription.id)
    if instruction is not None:
        notify_account_users(transaction, instruction.account_id, notice)
        return
    users = transaction.fetch_all(
        select(User).where(User.customer_id == subscription.customer_id, User.is_active)
    )
    payer_ids = [user.id for user in users if Capability.PAY in ROLE_CAPABILITIES[user.role]]
    notify_users(transaction, payer_ids, notice)


def notify_about_payment(
    transaction: Transaction, payment: BillPayment, template: BillNotice
) -> None:
    amount = localize_money(payment.amount, Currency.TRY)
    body = template.body.fill_template(name=payment.biller_name, amount=amount)
    notice = Notice(template.title, body, NotificationTarget.BILL_PAYMENT, payment.id)
    notify_account_users(transaction, payment.account_id, notice)


def _localize_date(day: date) -> LocalizedText:
    return LocalizedText(tr=f"{day:%d.%m.%Y}", en=f"{day.day} {day:%b %Y}")
