from datetime import date
from decimal import Decimal

from sqlalchemy import or_, select

from kervan.auth.models import Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency, localize_money
from kervan.common.text import LocalizedText
from kervan.loans.document_texts import localize_date
from kervan.loans.models import Loan
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users

UPCOMING_TITLE = LocalizedText(tr="Taksit gününüz yaklaşıyor", en="An installment is due soon")
UPCOMING_COLLECTION_BODY = LocalizedText(
    tr="{seller} finansmanının {amount} tutarındaki taksiti {date} günü hesabınızdan alınacak.",
    en="The installment of {amount} for {seller} will be collected from your account on {date}.",
)
UPCOMING_MANUAL_BODY = LocalizedText(
    tr="{seller} finansmanının {amount} tutarındaki taksitinin son ödeme günü {date}.",
    en="The installment of {amount} for {seller} is due on {date}.",
)
COLLECTED_TITLE = LocalizedText(tr="Taksitiniz ödendi", en="Your installment was paid")
COLLECTED_BODY = LocalizedText(
    tr="{seller} finansmanının {number}. taksiti için hesabınızdan {amount} alındı.",
    en="{amount} was collected from your account for installment {number} for {seller}.",
)
MISSED_TITLE = LocalizedText(tr="Ödenmemiş taksitiniz var", en="An installment is unpaid")
MISSED_COLLECTION_BODY = LocalizedText(
    tr="{seller} finansmanı için {amount} hesabınızdan alınamadı. Hesaba para geldiğinde "
    "yeniden denenecek. Gecikme ücreti alınmaz.",
    en="{amount} for {seller} could not be collected. We will try again when money arrives in "
    "the account. There is no late fee.",
)
MISSED_MANUAL_BODY = LocalizedText(
    tr="{seller} finansmanında {amount} gecikmiş borcunuz var. Gecikme ücreti alınmaz.",
    en="{amount} for {seller} is overdue. There is no late fee.",
)
CLOSED_TITLE = LocalizedText(tr="Finansmanınız kapandı", en="Your financing is closed")
CLOSED_BODY = LocalizedText(
    tr="{seller} finansmanı için borcunuz kalmadı. Kapanış yazınız hazır.",
    en="You owe nothing more for {seller}. Your closure letter is ready.",
)


def notify_upcoming_installment(
    transaction: Transaction, loan: Loan, amount: Decimal, due_date: date
) -> None:
    body = UPCOMING_COLLECTION_BODY if loan.collection_account_id else UPCOMING_MANUAL_BODY
    _notify_payers(
        transaction,
        loan,
        UPCOMING_TITLE,
        body,
        amount=localize_money(amount, Currency.TRY),
        date=localize_date(due_date),
    )


def notify_collected_installment(
    transaction: Transaction, loan: Loan, amount: Decimal, number: int
) -> None:
    money = localize_money(amount, Currency.TRY)
    _notify_payers(
        transaction, loan, COLLECTED_TITLE, COLLECTED_BODY, amount=money, number=str(number)
    )


def notify_unpaid_amount(transaction: Transaction, loan: Loan, unpaid_amount: Decimal) -> None:
    body = MISSED_COLLECTION_BODY if loan.collection_account_id else MISSED_MANUAL_BODY
    money = localize_money(unpaid_amount, Currency.TRY)
    _notify_payers(transaction, loan, MISSED_TITLE, body, amount=money)


def notify_loan_closed(transaction: Transaction, loan: Loan) -> None:
    _notify_payers(transaction, loan, CLOSED_TITLE, CLOSED_BODY)


def _notify_payers(
    transaction: Transaction,
    loan: Loan,
    title: LocalizedText,
    template: LocalizedText,
    **values: str | LocalizedText,
) -> None:
    """Notifies the individual customer, or every active company user who is not a viewer."""
    user_ids = transaction.execute(
        select(User.id).where(
            User.customer_id == loan.customer_id,
            User.is_active,
            or_(User.role.is_(None), User.role != Role.VIEWER),
        )
    )
    body = template.fill_template(seller=loan.seller_name, **values)
    notice = Notice(title, body, NotificationTarget.LOAN, loan.id)
    notify_users(transaction, user_ids.scalars().all(), notice)
