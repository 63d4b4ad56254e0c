"""Changes a user's phone. Password-reset codes still go to the last verified phone."""

from pydantic import BaseModel

from kervan.auth.models import Customer, User
from kervan.auth.passwords import issue_temporary_password
from kervan.auth.users import change_phone, has_chosen_password
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import Phone, mask_phone
from kervan.common.jobs.outbox import enqueue_message
from kervan.common.text import LocalizedText
from kervan.companies.errors import PhoneInUseError
from kervan.companies.states import load_user_state
from kervan.notifications.sending import enqueue_sms
from kervan.profiles.jobs import DELETE_EASY_ADDRESS_TOPIC
from kervan.staff.approvals.kinds import (
    ApprovalKind,
    Decision,
    DetailRows,
    prepare_temporary_password,
)
from kervan.staff.audit import record_decision
from kervan.staff.errors import ActionConflictError
from kervan.staff.forms import ReasonForm
from kervan.staff.models import StaffRole, StaffUser
from kervan.staff.support import labels
from kervan.staff.support.company_users import apply_bank_change
from kervan.staff.support.notices import notify_by_app_and_sms
from kervan.staff.templating import format_phone
from kervan.staff_approvals.models import StaffApproval

NOTICE_TITLE = LocalizedText("Telefon numaranız değişti", "Your phone number was changed")
NOTICE_BODY = LocalizedText(
    "Bankada kayıtlı telefonunuz {phone} olarak değiştirildi. Bilginiz yoksa hemen bize ulaşın.",
    "Your phone at the bank was changed to {phone}. If you did not ask, contact us at once.",
)
SAME_PHONE = LocalizedText("Bu numara zaten kayıtlı.", "This is already the user's number.")
PHONE_CHANGED = LocalizedText(
    "Kullanıcının telefonu bu arada değişti. Talebi reddedin.",
    "The user's phone changed in the meantime. Reject the request.",
)


class PhoneForm(ReasonForm):
    phone: Phone


class PhoneChange(BaseModel):
    user_id: str
    previous_phone: str
    phone: str


def request_phone_change(
    transaction: Transaction, staff_user: StaffUser, user_id: str, form: PhoneForm
) -> StaffApproval:
    user = transaction.get_record(User, user_id)
    if form.phone == user.phone:
        raise ActionConflictError(f"user_id={user_id} already has this phone", SAME_PHONE)
    return PHONE_CHANGE.request_approval(
        transaction,
        staff_user,
        PhoneChange(user_id=user_id, previous_phone=user.phone, phone=form.phone),
        subject_id=user_id,
        customer_id=user.customer_id,
        reason=form.reason,
    )


def _list_phone_change_rows(transaction: Transaction, payload: PhoneChange) -> DetailRows:
    return [
        (labels.NAME, transaction.get_record(User, payload.user_id).name),
        (LocalizedText("Eski numara", "Previous number"), format_phone(payload.previous_phone)),
        (LocalizedText("Yeni numara", "New number"), format_phone(payload.phone)),
    ]


def _apply_change(transaction: Transaction, decision: Decision[PhoneChange]) -> None:
    payload = decision.payload
    customer = transaction.get_record(Customer, str(decision.approval.customer_id), lock=True)
    user = transaction.get_record(User, payload.user_id, lock=True)
    if user.phone != payload.previous_phone:
        raise ActionConflictError(f"the phone of user_id={user.id} changed", PHONE_CHANGED)

    body = NOTICE_BODY.fill_template(phone=mask_phone(payload.phone))
    if user.role is None:
        change_phone(transaction, user, payload.phone)
        enqueue_sms(transaction, user.phone, f"Kervan: {body.get_text(user.language)}")
        enqueue_message(
            transaction, DELETE_EASY_ADDRESS_TOPIC, phone=user.phone, customer_id=customer.id
        )
    else:
        old = load_user_state(transaction, user)
        apply_bank_change(transaction, user, old, old.model_copy(update={"phone": payload.phone}))
    user = transaction.get_record(User, user.id)
    notify_by_app_and_sms(transaction, user, NOTICE_TITLE, body)
    if user.temporary_password_issued_at and not has_chosen_password(transaction, user):
        # The user has not chosen a password, and the temporary one was sent to `previous_phone`.
        issue_temporary_password(transaction, user, customer.customer_number, decision.prepared)
    record_decision(transaction, decision, "access.phone_changed", user.id, counterparty=user.name)


PHONE_CHANGE = ApprovalKind(
    name="phone_change",
    title=LocalizedText("Telefon değişikliği", "Phone change"),
    role=StaffRole.SUPPORT,
    payload_type=PhoneChange,
    list_rows=_list_phone_change_rows,
    prepare=prepare_temporary_password,
    apply=_apply_change,
    error_texts={
        PhoneInUseError.code: LocalizedText(
            "Bu telefon şirketin başka bir kullanıcısına ait. Talebi reddedin.",
            "Another user of the company has this phone. Reject the request.",
        )
    },
)
