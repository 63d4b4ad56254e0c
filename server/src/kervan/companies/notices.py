from collections.abc import Sequence

from sqlalchemy import select

from kervan.auth.models import Customer, Role, User
from kervan.common.database.transaction import Transaction
from kervan.common.identifiers import mask_phone
from kervan.common.text import LocalizedText
from kervan.companies.models import CompanyChange, CompanyChangeKind, CompanyChangeStatus
from kervan.companies.states import UserState
from kervan.ledger.models import Account
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice, enqueue_sms, notify_users

TITLE = LocalizedText(tr="Şirket kullanıcılarında değişiklik", en="A company user was changed")
BANK_NAME = "Kervan"
UPDATED_BODY = LocalizedText(
    tr="{editor}, {name} adlı kullanıcının bilgilerini veya yetkilerini güncelledi.",
    en="{editor} changed the details or permissions of {name}.",
)
USER_BODIES = {
    "added": LocalizedText(
        tr="{editor}, {name} adlı kullanıcıyı ekledi.", en="{editor} added the user {name}."
    ),
    "deactivated": LocalizedText(
        tr="{editor}, {name} adlı kullanıcının erişimini kapattı.",
        en="{editor} deactivated {name}.",
    ),
    "reactivated": LocalizedText(
        tr="{editor}, {name} adlı kullanıcının erişimini yeniden açtı.",
        en="{editor} reactivated {name}.",
    ),
}
USER_SUBJECT = LocalizedText(tr="{name} adlı kullanıcı", en="the user {name}")
RULE_SUBJECT = LocalizedText(
    tr="···{iban} hesabının çift onay kuralı", en="the signing rule of the account ···{iban}"
)
RULE_TITLE = LocalizedText(tr="Çift onay kuralı değişti", en="A signing rule was changed")
RULE_BODY = LocalizedText(
    tr="{editor}, {subject} üzerinde değişiklik yaptı.", en="{editor} changed {subject}."
)
REQUEST_TITLE = LocalizedText(
    tr="Onayınızı bekleyen yetki değişikliği var", en="A change of rights needs your approval"
)
REQUEST_BODY = LocalizedText(
    tr="{editor}, {subject} ile ilgili bir değişiklik istedi.",
    en="{editor} asked for a change to {subject}.",
)
OUTCOME_TITLES = {
    CompanyChangeStatus.APPLIED: LocalizedText(
        tr="Değişiklik talebiniz onaylandı", en="Your change was approved"
    ),
    CompanyChangeStatus.REJECTED: LocalizedText(
        tr="Değişiklik talebiniz reddedildi", en="Your change was rejected"
    ),
    CompanyChangeStatus.CANCELLED: LocalizedText(
        tr="Değişiklik talebiniz geçersiz kaldı", en="Your change no longer applies"
    ),
    CompanyChangeStatus.EXPIRED: LocalizedText(
        tr="Değişiklik talebinizin süresi doldu", en="Your change was not approved in time"
    ),
}
OUTCOME_BODY = LocalizedText(
    tr="{subject} ile ilgili talebinizin ayrıntılarını görmek için dokunun.",
    en="Tap to see your request about {subject}.",
)
INVITATION_SMS = LocalizedText(
    tr="Kervan: {company} kullanıcınız açıldı. Firma numaranız {number}. Şifrenizi uygulamada "
    "Şifre Al / Şifremi Unuttum adımından belirleyin.",
    en="Kervan: your {company} user is ready. Your company number is {number}. Choose your "
    "password in the app, under Get / forgot password.",
)
PHONE_CHANGED_SMS = LocalizedText(
    tr="Kervan: {company} kullanıcınızın telefonu {phone} olarak değiştirildi. "
    "Bilginiz yoksa hemen bankanızı arayın.",
    en="Kervan: the phone of your {company} user was changed to {phone}. "
    "If you did not expect this, call your bank now.",
)
DEACTIVATED_SMS = LocalizedText(
    tr="Kervan: {company} hesaplarına erişiminiz kapatıldı.",
    en="Kervan: your access to the accounts of {company} was closed.",
)


def get_subject_text(transaction: Transaction, change: CompanyChange) -> LocalizedText:
    if change.kind is CompanyChangeKind.USER:
        return USER_SUBJECT.fill_template(name=UserState.model_validate(change.new_values).name)
    iban = transaction.get_record(Account, change.subject_id).iban
    return RULE_SUBJECT.fill_template(iban=iban[-4:])


def notify_user_change(transaction: Transaction, change: CompanyChange, action: str) -> None:
    """Notifies the user and every active admin but the requester."""
    user = transaction.get_record(User, change.subject_id)
    body = USER_BODIES.get(action, UPDATED_BODY).fill_template(
        editor=_get_requester_name(transaction, change), name=user.name
    )
    notice = Notice(TITLE, body, NotificationTarget.COMPANY_USER, user.id)
    notify_users(transaction, _list_other_admin_ids(transaction, change), notice)
    # This notice has no target, because only an admin can open the user detail screen.
    notify_users(transaction, [user.id], Notice(TITLE, body))


def notify_rule_change(transaction: Transaction, change: CompanyChange) -> None:
    notice = _build_change_notice(transaction, change, RULE_TITLE, RULE_BODY)
    notify_users(transaction, _list_other_admin_ids(transaction, change), notice)


def notify_change_request(
    transaction: Transaction, change: CompanyChange, approvers: Sequence[User]
) -> None:
    notice = _build_change_notice(transaction, change, REQUEST_TITLE, REQUEST_BODY)
    notify_users(transaction, [admin.id for admin in approvers], notice)


def notify_change_outcome(transaction: Transaction, change: CompanyChange) -> None:
    notice = _build_change_notice(transaction, change, OUTCOME_TITLES[change.status], OUTCOME_BODY)
    notify_users(transaction, [str(change.requester_id)], notice)


def notify_invitation(transaction: Transaction, user: User, company: Customer) -> None:
    text = INVITATION_SMS.fill_template(company=company.name, number=company.customer_number)
    enqueue_sms(transaction, user.phone, text.get_text(user.language))


def notify_old_phone(transaction: Transaction, user: User, company: str, new_phone: str) -> None:
    text = PHONE_CHANGED_SMS.fill_template(company=company, phone=mask_phone(new_phone))
    enqueue_sms(transaction, user.phone, text.get_text(user.language))


def notify_deactivation(transaction: Transaction, user: User, company: str) -> None:
    """Notifies `user` by SMS, since a deactivated user cannot read notifications in the app."""
    text = DEACTIVATED_SMS.fill_template(company=company)
    enqueue_sms(transaction, user.phone, text.get_text(user.language))


def _build_change_notice(
    transaction: Transaction, change: CompanyChange, title: LocalizedText, template: LocalizedText
) -> Notice:
    body = template.fill_template(
        editor=_get_requester_name(transaction, change),
        subject=get_subject_text(transaction, change),
    )
    return Notice(title, body, NotificationTarget.COMPANY_CHANGE, change.id)


def _get_requester_name(transaction: Transaction, change: CompanyChange) -> str:
    if change.requester_id is None:
        return BANK_NAME
    return transaction.get_record(User, change.requester_id).name


def _list_other_admin_ids(transaction: Transaction, change: CompanyChange) -> Sequence[str]:
    statement = select(User.id).where(
        User.customer_id == change.customer_id,
        User.role == Role.ADMIN,
        User.is_active,
        User.id != change.requester_id,
        User.id != change.subject_id,
    )
    return transaction.execute(statement).scalars().all()
