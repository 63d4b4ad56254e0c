"""A customer's address, e-mail and tax number."""

from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from sqlalchemy import select
from stdnum.tr import tckimlik, vkn

from kervan.auth.models import Customer, CustomerKind, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, notify_users
from kervan.profiles.schemas import ContactDetails
from kervan.staff.audit import record_staff_action
from kervan.staff.customers import get_customer
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffUser

NOTICE_TITLE = LocalizedText("Bilgileriniz güncellendi", "Your details were updated")
NOTICE_BODY = LocalizedText(
    "Bankada kayıtlı iletişim bilgileriniz güncellendi. Bilginiz yoksa hemen bize ulaşın.",
    "Your contact details at the bank were updated. If you did not ask, contact us at once.",
)
STALE_FORM = LocalizedText(
    "Bilgiler bu arada değişti. Müşteri sayfasından kontrol edip yeniden kaydedin.",
    "The details changed in the meantime. Check them on the customer page, and save again.",
)
TAX_NUMBER_TAKEN = LocalizedText(
    "Bu vergi numarası başka bir müşteriye ait.", "This tax number belongs to another customer."
)


def normalize_tax_number(text: str) -> str:
    """Return a valid tax number: a company's 10-digit VKN or a sole trader's national ID."""
    number = "".join(text.split())
    if not number.isascii() or not (vkn.is_valid(number) or tckimlik.is_valid(number)):
        raise ValueError("tax number must be a valid VKN or national ID")
    return number


TaxNumber = Annotated[str, StringConstraints(max_length=64), AfterValidator(normalize_tax_number)]


class ContactForm(ContactDetails, ReasonForm):
    tax_number: TaxNumber | None = None
    # The address and e-mail that the page showed, which detect a stale form.
    shown_address: str | None = None
    shown_email: str | None = None


def require_unused_tax_number(
    transaction: Transaction, tax_number: str, customer_id: str | None = None
) -> None:
    holder = transaction.fetch_one(select(Customer).where(Customer.tax_number == tax_number))
    if holder is not None and holder.id != customer_id:
        raise ActionConflictError(f"customer_id={holder.id} has this tax_number", TAX_NUMBER_TAKEN)


def update_contact_details(
    transaction: Transaction, staff_user: StaffUser, customer_id: str, form: ContactForm
) -> None:
    customer = get_customer(transaction, customer_id, lock=True)
    if (customer.address, customer.email) != (form.shown_address, form.shown_email):
        raise ActionConflictError(f"the details of customer_id={customer_id} changed", STALE_FORM)
    tax_number = customer.tax_number
    if form.tax_number and customer.kind is CustomerKind.CORPORATE:
        require_unused_tax_number(transaction, form.tax_number, customer_id)
        tax_number = form.tax_number
    transaction.update_record(
        Customer, customer, address=form.address, email=form.email, tax_number=tax_number
    )
    record_staff_action(
        transaction,
        staff_user,
        "contact_details.changed",
        customer_id,
        customer_id=customer_id,
        details={
            "staff_reason": form.reason,
            "previous_address": customer.address or "",
            "previous_email": customer.email or "",
            "previous_tax_number": customer.tax_number or "",
        },
    )
    users = transaction.fetch_all(
        select(User).where(User.customer_id == customer_id, User.is_active)
    )
    notify_users(
        transaction,
        [user.id for user in users if user.role in (None, Role.ADMIN)],
        Notice(NOTICE_TITLE, NOTICE_BODY, NotificationTarget.HELP, customer_id),
    )
