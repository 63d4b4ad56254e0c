"""Creates an individual customer at a branch. The customer sets a password with "Get password"."""

from datetime import date

from dateutil.relativedelta import relativedelta
from pydantic import BaseModel
from sqlalchemy.exc import IntegrityError

from kervan.accounts.service import create_account
from kervan.auth.models import Customer, CustomerKind, User
from kervan.auth.users import create_customer, find_user, hash_id_card_serial
from kervan.common.calendar import get_local_date
from kervan.common.database.transaction import Transaction
from kervan.common.money import Currency
from kervan.common.text import Language, LocalizedText, localize_text
from kervan.notifications.sending import enqueue_sms
from kervan.onboarding.drafts import ADULT_AGE
from kervan.onboarding.schemas import ApplicantDetails
from kervan.profiles.schemas import ContactDetails
from kervan.staff.approvals.kinds import ApprovalKind, Decision, DetailRows, set_approval_customer
from kervan.staff.audit import record_decision
from kervan.staff.errors import ActionConflictError
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.support import labels
from kervan.staff.templating import format_date, format_phone
from kervan.staff_approvals.models import StaffApproval

WELCOME_SMS = LocalizedText(
    "Kervan'a hoş geldiniz. Müşteri numaranız {customer_number}. Şifrenizi uygulamadaki Şifre Al "
    "adımından, kimlik kartınızla belirleyin.",
    "Welcome to Kervan. Your customer number is {customer_number}. Choose Get or reset "
    "password in the app, with your ID card at hand.",
)
ALREADY_CUSTOMER = LocalizedText(
    "Bu kimlik numarası zaten bir müşteriye ait.", "This national ID already belongs to a customer."
)
UNDERAGE = LocalizedText(
    f"Müşteri {ADULT_AGE} yaşını doldurmuş olmalı.", f"A customer must be {ADULT_AGE} or older."
)


class IndividualForm(ApplicantDetails, ContactDetails):
    language: Language = Language.TR


class NewIndividual(BaseModel):
    national_id: str
    name: str
    birth_date: date
    id_card_serial_hash: str
    phone: str
    language: Language
    address: str
    email: str | None


def request_individual(
    transaction: Transaction, staff_user: StaffUser, form: IndividualForm
) -> StaffApproval:
    if relativedelta(get_local_date(transaction.now), form.birth_date).years < ADULT_AGE:
        raise ActionConflictError(f"birth_date gives an age below {ADULT_AGE}", UNDERAGE)
    if find_user(transaction, form.national_id, None) is not None:
        raise ActionConflictError("national_id belongs to an existing customer", ALREADY_CUSTOMER)
    serial_hash = hash_id_card_serial(transaction.settings, form.id_card_serial)
    payload = NewIndividual.model_validate(dict(form, id_card_serial_hash=serial_hash))
    return NEW_INDIVIDUAL.request_approval(
        transaction, staff_user, payload, subject_id=form.national_id, customer_id=None
    )


def _list_individual_rows(transaction: Transaction, payload: NewIndividual) -> DetailRows:
    return [
        (labels.NAME, payload.name),
        (labels.NATIONAL_ID, payload.national_id),
        (
            LocalizedText("Doğum tarihi", "Date of birth"),
            localize_text(lambda language: format_date(payload.birth_date, language)),
        ),
        (labels.PHONE, format_phone(payload.phone)),
        (labels.ADDRESS, payload.address),
        (labels.EMAIL, payload.email or labels.NO_VALUE),
    ]


def _create_individual(transaction: Transaction, decision: Decision[NewIndividual]) -> None:
    payload = decision.payload
    try:
        customer = create_customer(
            transaction, CustomerKind.INDIVIDUAL, payload.name, payload.national_id
        )
    except IntegrityError as error:
        raise ActionConflictError(
            "national_id belongs to an existing customer", ALREADY_CUSTOMER
        ) from error
    transaction.update_record(Customer, customer, address=payload.address, email=payload.email)
    user_values = payload.model_dump(exclude={"address", "email"})
    transaction.insert_record(
        User(**user_values, customer_id=customer.id, created_at=transaction.now)
    )
    create_account(transaction, customer.id, Currency.TRY)
    decision = set_approval_customer(transaction, decision, customer.id)
    record_decision(transaction, decision, "customer.created", customer.id)
    sms = WELCOME_SMS.fill_template(customer_number=customer.customer_number)
    enqueue_sms(transaction, payload.phone, sms.get_text(payload.language))


NEW_INDIVIDUAL = ApprovalKind(
    name="new_individual",
    title=LocalizedText("Yeni bireysel müşteri", "New individual"),
    role=StaffRole.ONBOARDING,
    payload_type=NewIndividual,
    list_rows=_list_individual_rows,
    apply=_create_individual,
)
